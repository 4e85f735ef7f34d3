import { MINUTES_PER_DAY, wrap } from '../../calendar';
import {
  MAX_BREAK_MINUTES,
  MAX_BREAKS,
  type Break,
  type Hours,
} from '../../records/schema';
import { orderedBreaks, planLength, planProblems } from '../../shift/plan';
import type { SkippedItem } from '../reading';
import type { Clock } from './clock';
import { note, problem, quoted } from './findings';
import { HALF_DAY } from './hours';

const USUAL_MINUTES = { meal: 30, comfort: 15 };

/** Whatever was written about one break. */
export interface WrittenBreak {
  text: string;
  type?: Break['type'];
  at?: Clock;
  minutes?: number;
  paid?: boolean;
  count?: number;
}

/** Minutes from the start of the shift until a clock first shows `time`. */
export const offsetOf = (time: Clock, startMinutes: number) =>
  wrap(
    time.minutes - startMinutes,
    time.style === 'open' ? HALF_DAY : MINUTES_PER_DAY,
  );

function faultOf(item: Break, hours: Hours, placed: Break[]) {
  if (Number.isNaN(Number(item.fixedMinutes) + item.lengthMinutes)) {
    return 'has a time that doesn’t exist';
  }
  if (item.lengthMinutes < 1 || item.lengthMinutes > MAX_BREAK_MINUTES) {
    return `must last from 1 to ${MAX_BREAK_MINUTES} minutes`;
  }
  if (placed.length === MAX_BREAKS) return `is past the limit of ${MAX_BREAKS}`;
  const [fault] = planProblems({ ...hours, breaks: [...placed, item] });
  if (!fault) return undefined;
  return fault.code === 'overlap'
    ? 'overlaps another break'
    : 'doesn’t fit inside the shift';
}

/** The breaks that fit the shift, and a word on each that doesn't. */
export function planBreaks(
  written: WrittenBreak[],
  hours: Hours,
  source: string,
) {
  const all = written.flatMap((each) =>
    Array.from({ length: each.count ?? 1 }, () => each),
  );
  const timed = all.filter(({ at }) => at);
  const untimed = all.filter(({ at, type }) => !at && type !== 'meal');
  const meals = all.filter(({ at, type }) => !at && type === 'meal');
  // Meals go in the middle, with the other breaks on either side.
  const half = Math.ceil(untimed.length / 2);
  const spread = [...untimed.slice(0, half), ...meals, ...untimed.slice(half)];
  const placed: Break[] = [];
  const skipped: SkippedItem[] = [];

  [...timed, ...spread].forEach((each, index) => {
    const { text, type = 'comfort', at, paid = type === 'comfort' } = each;
    const minutes = each.minutes ?? USUAL_MINUTES[type];
    const share = (index - timed.length + 1) / (spread.length + 1);
    const offset = at
      ? offsetOf(at, hours.startMinutes)
      : Math.round((planLength(hours) * share - minutes / 2) / 5) * 5;
    const item: Break = {
      id: '',
      type,
      positionMode: 'fixed',
      fixedMinutes: wrap(hours.startMinutes + offset, MINUTES_PER_DAY),
      lengthMinutes: minutes,
      paid,
      order: 0,
    };
    const fault = faultOf(item, hours, placed);
    const subject = `The break ${quoted(text)}`;
    if (fault) {
      skipped.push(problem(source, `${subject} ${fault}, so it was left out.`));
      return;
    }
    placed.push(item);
    if (each.minutes === undefined) {
      skipped.push(
        note(
          source,
          `${subject} has no length, so it was given ${minutes} minutes.`,
        ),
      );
    }
  });

  const breaks = orderedBreaks({ ...hours, breaks: placed }).map((item) => ({
    ...item,
    id: `b${item.order}`,
  }));
  return { breaks, skipped };
}
