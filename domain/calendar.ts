import { DateTime } from 'luxon';

/** A calendar day with no zone, as `2027-01-08`. Sorts as text. */
export type IsoDate = string;
/** A calendar month, as `2027-01`. */
export type Month = string;
/** Milliseconds since 1970. */
export type Instant = number;
/** Both ends count. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 1440;

/** The remainder that stays positive, for clock faces and cycles. */
export const wrap = (value: number, size: number) =>
  ((value % size) + size) % size;

export const dayNumber = (date: IsoDate) => Date.parse(date) / DAY;

export const dateOfDay = (day: number): IsoDate =>
  new Date(day * DAY).toISOString().slice(0, 10);

/** True for a real day from 1900 to 2199. */
export const isIsoDate = (text: string) =>
  /^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  Number.isFinite(dayNumber(text)) &&
  dateOfDay(dayNumber(text)) === text;

export const addDays = (date: IsoDate, days: number) =>
  dateOfDay(dayNumber(date) + days);

export const daysBetween = (from: IsoDate, to: IsoDate) =>
  dayNumber(to) - dayNumber(from);

/** Monday is 1 and Sunday 7. */
export const weekdayOf = (date: IsoDate) => wrap(dayNumber(date) + 3, 7) + 1;

/** The seven weekday numbers, in the order of the device's week. */
export const weekdaysFrom = (firstWeekday: number) =>
  Array.from({ length: 7 }, (_, day) => wrap(firstWeekday - 1 + day, 7) + 1);

export function weekOf(date: IsoDate, firstWeekday: number): DateRange {
  const from = addDays(date, -wrap(weekdayOf(date) - firstWeekday, 7));
  return { from, to: addDays(from, 6) };
}

export const monthOf = (date: IsoDate): Month => date.slice(0, 7);

export const addMonths = (date: IsoDate, months: number) =>
  dateOfDay(
    DateTime.fromISO(date, { zone: 'utc' }).plus({ months }).toMillis() / DAY,
  );

export function wholeMonth(date: IsoDate): DateRange {
  const from = `${monthOf(date)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export const isWithin = (date: IsoDate, { from, to }: DateRange) =>
  date >= from && date <= to;

export const datesIn = ({ from, to }: DateRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, day) =>
    addDays(from, day),
  );

export function monthsIn({ from, to }: DateRange): Month[] {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to);) {
    months.push(month);
    month = monthOf(addDays(`${month}-28`, 4));
  }
  return months;
}
