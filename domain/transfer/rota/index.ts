import type { IsoDate } from '../../calendar';
import type { Locale } from '../../format';
import { Refusal } from '../../refusal';
import { MAX_PASTE_CHARACTERS, type Reading } from '../reading';
import { checkShiftCount, checkSize, note } from './findings';
import { clockHabit, dateInOtherOrder, deviceDayFirst } from './habits';
import { layOut } from './layout';
import { outcomeOf, type Outcome } from './outcome';
import { withoutTeamRows } from './people';
import type { Context } from './shifts';
import { has } from './tokens';

/** "Wed off" takes Wednesday out of "Mon-Fri 9-5", but gives way to "Wed 9-5". */
function shiftsAndDaysOff(outcomes: Outcome[]) {
  const free = new Set(
    outcomes.flatMap(({ off, dates }) => (off ? dates : [])),
  );
  const isRun = ({ entry }: Outcome) => has(entry.days, 'to');
  const shifts = outcomes.flatMap((each) =>
    isRun(each)
      ? each.shifts.filter(({ date }) => !free.has(date))
      : each.shifts,
  );
  outcomes
    .filter((each) => !each.off && !isRun(each))
    .forEach(({ dates }) => dates.forEach((date) => free.delete(date)));
  return { shifts, daysOff: [...free] };
}

/** Reads the shifts in a pasted message or spreadsheet. */
export function readRota(
  text: string,
  today: IsoDate,
  locale: Locale,
): Reading {
  // One character may stand for as many as 18.
  if (
    Math.max(text.length, text.normalize('NFKC').length / 2) >
    MAX_PASTE_CHARACTERS
  ) {
    throw new Refusal(
      `That text is over ${MAX_PASTE_CHARACTERS.toLocaleString('en-GB')} characters, the most that one import can take. Paste it in parts.`,
    );
  }
  const entries = layOut(text);
  checkSize(entries.length);
  const tokens = entries.flatMap(({ week = [], days, details }) => [
    ...week,
    ...days,
    ...details,
  ]);
  const usual = deviceDayFirst(locale);
  const oddDate = dateInOtherOrder(tokens, usual);
  const dayFirst = oddDate ? !usual : usual;
  const context: Context = {
    today,
    locale,
    dayFirst,
    habit: clockHabit(tokens),
  };

  let count = 0;
  const outcomes = withoutTeamRows(
    entries.map((entry) => {
      const outcome = outcomeOf(entry, context);
      checkShiftCount((count += outcome.shifts.length));
      return outcome;
    }),
  );
  const skipped = outcomes
    .flatMap((outcome) => outcome.skipped)
    .filter(
      ({ source, reason }, at, all) =>
        source !== all[at - 1]?.source || reason !== all[at - 1]?.reason,
    );
  if (oddDate) {
    const reason = `This date has the ${dayFirst ? 'day' : 'month'} first, so every date was read that way.`;
    skipped.unshift(note(oddDate, reason));
  }
  return { ...shiftsAndDaysOff(outcomes), skipped, withdrawn: [] };
}
