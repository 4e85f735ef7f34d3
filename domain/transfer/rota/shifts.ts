import {
  addDays,
  daysBetween,
  MINUTES_PER_DAY,
  type IsoDate,
} from '../../calendar';
import { MAX_BREAKS } from '../../records/schema';
import type { FoundShift, SkippedItem } from '../reading';
import { planBreaks } from './breaks';
import { shareFacts } from './breakWords';
import { readDate, type DateContext } from './dates';
import type { Entry } from './entries';
import { named, note, problem, quoted, Unreadable } from './findings';
import type { ClockHabit } from './habits';
import { readHours } from './hours';
import { wordsIn } from './phrases';
import { stintsIn, type Stint } from './stints';
import { hintIn, type Hint } from './timeOfDay';
import { has, is, isTime, only, textOf, type Token } from './tokens';

/** Enough for the hours, and each break's kind, time, length and pay. */
const MAX_FIGURES = 4 * MAX_BREAKS + 1;

export interface Context extends DateContext {
  habit: ClockHabit;
  /** What a heading says of the hours below it, and whether weeks' headings stand under it. */
  above?: Hint & { over?: 'weeks' | 'hours' };
}

/** A plain figure such as 7.5 or 8h, most likely the hours added up. */
const isTotal = (token: Token) =>
  /^ ?\d\d?h$/i.test(token.text) ||
  !(isTime(token) || is(token, 'unused', 'count'));

/** The stints with their hours settled, none overlapping another. */
function withHours(
  stints: Stint[],
  { days, labels = [] }: Entry,
  { habit, above }: Context,
) {
  const timed: (Stint & { start: number; end: number })[] = [];
  stints.forEach((stint, at) => {
    const after = timed.at(-1)?.end;
    const { words, lead = 0 } = stint;
    // An N in a later cell may only mean "no".
    const beside = [
      words.slice(0, lead),
      is(words[lead], 'gap') ? [] : words.slice(lead),
    ];
    const own = hintIn(`${textOf(days)} ${textOf(words)}`, [
      ...beside.map(textOf),
      ...(after ? [] : labels),
    ]);
    const { start, end } = readHours(stint.range, {
      hint:
        after || (own && own.part !== above?.part) || own?.sure ? own : above,
      followed: at < stints.length - 1,
      after,
      habit,
    });
    const other = timed.find((each) => each.start < end && start < each.end);
    const hours = quoted(stint.range.text);
    if (other) {
      throw new Unreadable(
        `${quoted(other.range.text)} and ${hours} overlap. Keep one, or write “break” before a break.`,
      );
    }
    if (after && after > MINUTES_PER_DAY) {
      throw new Unreadable(
        `${hours} follows hours that pass midnight. Give it a day of its own.`,
      );
    }
    timed.push({ ...stint, start, end });
  });
  return timed;
}

function checkEndDay(
  { range }: Stint,
  date: IsoDate,
  end: number,
  context: Context,
) {
  if (!range.endDay) return;
  const last = readDate(
    { kind: 'day', day: range.endDay, text: range.text },
    { ...context, week: date, latest: date, weekUnknown: false },
  );
  const nights = daysBetween(date, last);
  const endsAtMidnight = end === MINUTES_PER_DAY && nights === 0;
  if (nights !== Math.floor(end / MINUTES_PER_DAY) && !endsAtMidnight) {
    throw new Unreadable(
      'A shift must finish after it starts, and less than 24 hours later.',
    );
  }
}

/** The shifts that an entry's hours make on each of its dates. */
export function shiftsOn(dates: IsoDate[], entry: Entry, context: Context) {
  const { source, details, days } = entry;
  const figures = only(
    details,
    'range',
    'clock',
    'length',
    'count',
    'break',
    'pay',
  ).reduce((sum, token) => sum + (is(token, 'count') ? token.count + 1 : 1), 0);
  if (figures > MAX_FIGURES) {
    throw new Unreadable(
      'There are too many hours or breaks here for one day.',
    );
  }
  const skipped: SkippedItem[][] = [];
  const plans = withHours(stintsIn(details), entry, context).map((stint) => {
    if (stint.end > MINUTES_PER_DAY && dates.length === 2 && has(days, 'to')) {
      throw new Unreadable(
        `${quoted(textOf(days))} could be one night or two. Give only the day that each night starts, with commas between.`,
      );
    }
    dates.forEach((date) => checkEndDay(stint, date, stint.end, context));
    const hours = {
      startMinutes: stint.start % MINUTES_PER_DAY,
      endMinutes: stint.end % MINUTES_PER_DAY,
    };
    const planned = planBreaks(shareFacts(stint.breaks), hours, source);
    const strays = stint.unused.map((token) =>
      (isTotal(token) ? note : problem)(
        source,
        `The shift was read without ${quoted(token.text)}.`,
      ),
    );
    skipped.push(planned.skipped, strays);
    const name = only(stint.words, 'name')[0]?.text ?? wordsIn(stint.words);
    return {
      plan: { ...hours, breaks: planned.breaks, ...named(name) },
      // A start at 24:00 is the next day's first minute.
      daysLater: Math.floor(stint.start / MINUTES_PER_DAY),
    };
  });
  if (
    /\b(every|weekly|(mon|tues|wednes|thurs|fri|satur|sun)days)\b/i.test(
      source.slice(0, 200),
    )
  ) {
    skipped.push([
      note(
        source,
        'Only one week was read. To go on, give a template a repeat.',
      ),
    ]);
  }
  const shifts = dates.flatMap((date) =>
    plans.map<FoundShift>(({ plan, daysLater }) => ({
      date: addDays(date, daysLater),
      ...plan,
    })),
  );
  return { shifts, skipped: skipped.flat() };
}
