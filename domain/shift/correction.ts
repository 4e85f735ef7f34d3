import { MINUTE, MINUTES_PER_DAY, wrap } from '../calendar';
import { formatClock, type Locale } from '../format';
import type { Break, Shift } from '../records/schema';
import { Refusal } from '../refusal';
import { instantOf, wallClock } from '../zones';
import { secondsIn, withActuals } from './adjust';
import { breakClock, orderedBreaks } from './plan';
import { timelineIn, type Timeline } from './timeline';
import { minutesOf } from './totals';

export interface BreakAccount {
  id: string;
  taken: boolean;
  /** On the clock. */
  startMinutes: number;
  lengthMinutes: number;
}

/** What happened in a past shift, as a person would tell it. */
export interface Account {
  finishMinutes: number;
  breaks: BreakAccount[];
}

export function accountOf({ shift, zone, end, breaks }: Timeline): Account {
  return {
    finishMinutes: wallClock(end, zone).minutes,
    breaks: orderedBreaks(shift).map((item) => {
      const timed = breaks.find(({ id }) => id === item.id);
      return {
        id: item.id,
        taken: timed !== undefined,
        startMinutes: timed
          ? wallClock(timed.start, zone).minutes
          : breakClock(shift, item),
        lengthMinutes: timed
          ? Math.max(1, minutesOf(timed))
          : item.lengthMinutes,
      };
    }),
  };
}

/** The shift as `account` tells it. The plan stays, and so does all that is not corrected. */
export function correctShift(
  timeline: Timeline,
  account: Account,
  locale: Locale,
): Shift {
  const { shift, zone } = timeline;
  const before = accountOf(timeline);
  const onClock = (minutes: number) =>
    instantOf(
      shift.date,
      shift.startMinutes + wrap(minutes - shift.startMinutes, MINUTES_PER_DAY),
      zone,
    );

  let { finishSec } = shift;
  if (account.finishMinutes !== before.finishMinutes) {
    finishSec = secondsIn(timeline, onClock(account.finishMinutes));
    if (finishSec <= 0) throw new Refusal('Finish must differ from start');
  }

  const actuals = new Map<string, Break['actual']>();
  const told = account.breaks.map((item) => {
    const old = before.breaks.find(({ id }) => id === item.id);
    const timed = timeline.breaks.find(({ id }) => id === item.id);
    const unmoved = timed && old?.startMinutes === item.startMinutes;
    const start = unmoved ? timed.start : onClock(item.startMinutes);
    if (!item.taken && timed) actuals.set(item.id, { skipped: true });
    // A break that the old finish cut short must not grow with a later one.
    const same = unmoved && old.lengthMinutes === item.lengthMinutes;
    if (item.taken && (!same || timed.end === timeline.end)) {
      const startSec = secondsIn(timeline, start);
      actuals.set(item.id, { startSec, lengthSec: item.lengthMinutes * 60 });
    }
    return { ...item, start, end: start + item.lengthMinutes * MINUTE };
  });

  const corrected = { ...withActuals(timeline, actuals), finishSec };
  const result = timelineIn(corrected, zone);
  for (const item of told.filter(({ taken }) => taken)) {
    const subject = `The break at ${formatClock(item.startMinutes, locale)}`;
    const timed = result.breaks.find(({ id }) => id === item.id);
    // Seconds are not shown, so a clash of less than a minute is none.
    if (item.start < result.start || item.end - result.end >= MINUTE) {
      throw new Refusal(`${subject} falls outside the shift`);
    }
    if (!timed || timed.start - item.start >= MINUTE) {
      throw new Refusal(`${subject} would overlap another`);
    }
  }
  return corrected;
}
