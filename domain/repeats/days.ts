import {
  addDays,
  daysBetween,
  wrap,
  type DateRange,
  type Instant,
  type IsoDate,
} from '../calendar';
import {
  isTombstone,
  type AnyRecord,
  type Repeat,
  type Shift,
} from '../records/schema';
import { repeatDateOf, repeatDayId, tombstoneFor } from '../records/versions';

export type Era = Repeat['eras'][number];

export const eraOn = (repeat: Repeat, date: IsoDate) =>
  repeat.eras.findLast((era) => era.from <= date);

/** The shift that a repeat puts on a date. It is worked out, never stored. */
export function repeatDay(repeat: Repeat, date: IsoDate): Shift | undefined {
  const era = eraOn(repeat, date);
  if (!era) return undefined;
  const place = wrap(daysBetween(era.anchor, date), era.cycle.length);
  const plan = era.plans[era.cycle[place] ?? -1];
  return (
    plan && {
      ...plan,
      kind: 'shift',
      id: repeatDayId(repeat.id, date),
      updatedAt: repeat.updatedAt,
      deviceId: repeat.deviceId,
      createdAt: repeat.updatedAt,
      date,
      zone: era.zone,
      status: 'planned',
      repeatId: repeat.id,
    }
  );
}

/** Whether a repeat's day stands, or the record `stored` under its ID has changed or removed it. */
export const dayStands = (stored: AnyRecord | undefined) =>
  !stored || (isTombstone(stored) && stored.reverted === true);

/** The first `limit` days of a repeat in `range` that are `wanted`. */
export function repeatDays(
  repeat: Repeat,
  { from, to }: DateRange,
  wanted: (day: Shift) => boolean,
  limit = Infinity,
) {
  const days: Shift[] = [];
  const first = repeat.eras[0]?.from ?? to;
  let date = from > first ? from : first;
  while (date <= to && days.length < limit) {
    const day = repeatDay(repeat, date);
    if (day && wanted(day)) days.push(day);
    date = addDays(date, 1);
  }
  return days;
}

/** The eras that give shifts on `date` or later. */
export const erasFrom = (repeat: Repeat, date: IsoDate) =>
  repeat.eras.filter(
    (era) =>
      era.cycle.length > 0 && (era.from > date || era === eraOn(repeat, date)),
  );

/** The last date of a repeat that has been stopped. */
export function lastDateOf(repeat: Repeat) {
  const last = repeat.eras.at(-1);
  return last?.cycle.length === 0 ? addDays(last.from, -1) : undefined;
}

/**
 * The records that save a shift. A repeat's day is tied to its date, so on
 * another date it becomes a shift of its own and the day is removed.
 */
export function recordsToSave(shift: Shift, now: Instant): AnyRecord[] {
  const date = repeatDateOf(shift);
  if (!date || date === shift.date) return [shift];
  const day: Shift = { ...shift, date };
  // The same move made on two devices gives one shift.
  const id = `${shift.id.slice(-60)}-to-${shift.date}`;
  const moved: Shift = { ...shift, id, repeatId: undefined };
  return [moved, tombstoneFor(day, now)];
}
