import {
  addDays,
  DAY,
  dayNumber,
  daysBetween,
  MINUTES_PER_DAY,
  SECOND,
  weekdaysFrom,
  wrap,
  type DateRange,
  type Instant,
  type IsoDate,
} from './calendar';
import { wallClock } from './zones';

/** The device's habits for dates and times. */
export interface Locale {
  tag: string;
  hour12: boolean;
  /** Monday is 1 and Sunday 7. */
  firstWeekday: number;
  /** The system's own name for the Gregorian calendar, where it is not the standard one. */
  gregorian?: string;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "07:00" or "7:00 AM". */
export function formatClock(
  minutes: number,
  { hour12 }: Pick<Locale, 'hour12'>,
) {
  const time = wrap(minutes, MINUTES_PER_DAY);
  const hour = Math.floor(time / 60);
  const minute = twoDigits(time % 60);
  return hour12
    ? `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`
    : `${twoDigits(hour)}:${minute}`;
}

export const formatClockRange = (from: number, to: number, locale: Locale) =>
  `${formatClock(from, locale)} – ${formatClock(to, locale)}`;

export const formatInstant = (at: Instant, zone: string, locale: Locale) =>
  formatClock(wallClock(at, zone).minutes, locale);

export const formatSpan = (
  { start, end }: { start: Instant; end: Instant },
  zone: string,
  locale: Locale,
) =>
  formatClockRange(
    wallClock(start, zone).minutes,
    wallClock(end, zone).minutes,
    locale,
  );

/** "8h 0m". */
export const formatDuration = (minutes: number) =>
  `${Math.floor(minutes / 60)}h ${minutes % 60}m`;

/** "42m", "2h" or "1h 5m", where room is short. */
export function formatShortDuration(minutes: number) {
  if (minutes < 60) return `${minutes}m`;
  return minutes % 60 ? formatDuration(minutes) : `${minutes / 60}h`;
}

/** "1:02:03" or "02:03". Rounds up, so that it reads zero only on time. */
export function formatCountdown(ms: number) {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours ? `${hours}:${rest}` : rest;
}

/** "1 shift", "2 shifts". */
export const countOf = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Building a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  date: IsoDate,
  style: keyof typeof DATE_STYLES,
  { tag, gregorian = 'gregory' }: Locale,
) {
  const key = `${tag} ${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(tag, {
      ...DATE_STYLES[style],
      calendar: gregorian,
      timeZone: 'UTC',
    });
  formatters.set(key, formatter);
  return formatter.format(dayNumber(date) * DAY);
}

export const formatDateRange = ({ from, to }: DateRange, locale: Locale) =>
  `${formatDate(from, 'dayMonth', locale)} – ${formatDate(to, 'dayMonthYear', locale)}`;

/** "Yesterday", "Today", "Tomorrow" or the date. */
export function formatDay(date: IsoDate, today: IsoDate, locale: Locale) {
  const days = daysBetween(today, date);
  return (
    ['Yesterday', 'Today', 'Tomorrow'][days + 1] ??
    formatDate(date, Math.abs(days) > 180 ? 'full' : 'short', locale)
  );
}

const A_SUNDAY = '2023-12-31';

export const formatWeekday = (
  weekday: number,
  locale: Locale,
  style: 'weekday' | 'weekdayLong' = 'weekday',
) => formatDate(addDays(A_SUNDAY, weekday), style, locale);

/** "Mon–Fri", "Mon, Wed" or "Every day". */
export function formatWeekdays(weekdays: number[], locale: Locale) {
  const week = weekdaysFrom(locale.firstWeekday);
  const days = week.filter((day) => weekdays.includes(day));
  if (days.length === 0) return 'Any day';
  if (days.length === 7) return 'Every day';
  const names = days.map((day) => formatWeekday(day, locale));
  const unbroken = week.join('').includes(days.join(''));
  return unbroken && days.length > 2
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}
