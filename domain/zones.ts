import { IANAZone } from 'luxon';
import {
  DAY,
  dateOfDay,
  dayNumber,
  MINUTE,
  wrap,
  type Instant,
  type IsoDate,
} from './calendar';

/** When and where the device is. */
export interface Moment {
  now: Instant;
  zone: string;
  /** Where and when the device last saw a shift finish. */
  lastFinish?: { zone: string; at: Instant };
}

export const isZone = (zone: string) => IANAZone.create(zone).isValid;

const lookUp = (instant: Instant, zone: string) =>
  IANAZone.create(zone).offset(instant) * MINUTE;

// A look-up formats a whole date, and nearly every day has one offset throughout.
const midnightOffsets = new Map<string, number>();

function offsetOfDay(day: number, zone: string) {
  const key = `${zone} ${day}`;
  const offset = midnightOffsets.get(key) ?? lookUp(day * DAY, zone);
  midnightOffsets.set(key, offset);
  return offset;
}

function offsetAt(instant: Instant, zone: string) {
  const day = Math.floor(instant / DAY);
  const offset = offsetOfDay(day, zone);
  return offset === offsetOfDay(day + 1, zone) ? offset : lookUp(instant, zone);
}

/**
 * The instant when clocks in `zone` show `minutes` past the midnight of `date`.
 * A repeated time is its first occurrence; a skipped one moves forward by the gap.
 */
export function instantOf(
  date: IsoDate,
  minutes: number,
  zone: string,
): Instant {
  const wall = dayNumber(date) * DAY + minutes * MINUTE;
  const before = offsetAt(wall - DAY, zone);
  if (offsetAt(wall - before, zone) === before) return wall - before;
  const after = offsetAt(wall + DAY, zone);
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}

/** What a calendar and a clock in `zone` show at `instant`. */
export function wallClock(instant: Instant, zone: string) {
  const wall = instant + offsetAt(instant, zone);
  return {
    date: dateOfDay(Math.floor(wall / DAY)),
    minutes: Math.floor(wrap(wall, DAY) / MINUTE),
  };
}

export const todayAt = ({ now, zone }: Moment) => wallClock(now, zone).date;
