import ICAL from 'ical.js';
import { DAY, HOUR, MINUTE, wrap } from '../../calendar';
import { Refusal } from '../../refusal';
import { Unreadable } from '../rota/findings';
import type { Component } from './file';
import { dateOf, stampOf, valuesIn, type Stamp, type Wall } from './stamps';

type Time = InstanceType<typeof ICAL.Time>;
type Recur = InstanceType<typeof ICAL.Recur>;
type RecurData = Parameters<typeof ICAL.Recur.fromData>[0];

export interface Rule {
  recur: Recur;
  count?: number;
  until?: Stamp;
}

/** Counts the work done on one file's repeats, and refuses past a limit. */
export type Meter = (steps: number) => void;

const MAX_STEPS = 600_000;
const MAX_INTERVAL = 366;

/**
 * For each frequency: the parts that add dates, those that only take dates away,
 * and the rough cost of a step. ical.js gets the first kind alone, because it
 * searches without end for a date that the second kind never lets through.
 */
const FREQUENCIES: Record<
  string,
  { adds: string[]; limits: string[]; cost: number }
> = {
  DAILY: { adds: [], limits: ['BYDAY', 'BYMONTHDAY', 'BYMONTH'], cost: 1 },
  WEEKLY: { adds: ['BYDAY'], limits: ['BYMONTH'], cost: 7 },
  MONTHLY: {
    adds: ['BYDAY', 'BYMONTHDAY'],
    limits: ['BYMONTH', 'BYSETPOS'],
    cost: 60,
  },
  YEARLY: {
    adds: ['BYDAY', 'BYMONTHDAY', 'BYMONTH'],
    limits: ['BYSETPOS'],
    cost: 30,
  },
};

export function newMeter(): Meter {
  let used = 0;
  return (steps) => {
    used += steps;
    if (used <= MAX_STEPS) return;
    throw new Refusal(
      'This calendar has too many long repeats to import. Export a calendar that holds only your shifts.',
    );
  };
}

const unsupported = () =>
  new Unreadable('It repeats in a way that Kettletime can’t follow.');

export const rulesIn = (component: Component) =>
  valuesIn(component, 'rrule').map(({ value }): Rule => {
    if (typeof value !== 'object' || component.hasProperty('exrule')) {
      throw unsupported();
    }
    const { until, count, rscale, ...pattern } = value as Record<
      string,
      unknown
    >;
    if (rscale) throw unsupported();
    return {
      recur: ICAL.Recur.fromData(pattern),
      count: count === undefined ? undefined : Number(count),
      until: until === undefined ? undefined : stampOf(until),
    };
  });

function frequencyOf({ freq, interval, parts }: Recur, start: Wall) {
  if (/^(SECOND|MINUTE|HOUR)LY$/.test(freq)) {
    throw new Unreadable(
      'It repeats by the hour or faster, which no shift does.',
    );
  }
  const frequency = FREQUENCIES[freq];
  if (!frequency || interval > MAX_INTERVAL) throw unsupported();
  const ownTime: Record<string, number> = {
    BYHOUR: Math.floor(wrap(start, DAY) / HOUR),
    BYMINUTE: Math.floor(wrap(start, HOUR) / MINUTE),
    BYSECOND: 0,
  };
  const known = Object.entries(parts).every(
    ([part, values]) =>
      [...frequency.adds, ...frequency.limits].includes(part) ||
      String(values) === String(ownTime[part]),
  );
  const nth = (parts.BYDAY ?? []).join();
  // ical.js misreads each of these, or never finishes with it.
  const beyondLibrary =
    (parts.BYSETPOS && !parts.BYDAY === !parts.BYMONTHDAY) ||
    (parts.BYSETPOS && freq === 'YEARLY' && parts.BYMONTH?.length !== 1) ||
    (/\d/.test(nth) && ['DAILY', 'WEEKLY'].includes(freq)) ||
    (/5/.test(nth) && interval > 12) ||
    /\d\d|[6-9]/.test(nth) ||
    (freq === 'YEARLY' &&
      parts.BYMONTHDAY?.some((day) => day < 0 || !parts.BYMONTH));
  if (!known || beyondLibrary) throw unsupported();
  return frequency;
}

function matchesDay(parts: Recur['parts'], time: Time) {
  const fromEnd = time.day - ICAL.Time.daysInMonth(time.month, time.year) - 1;
  const weekday = () => ICAL.Recur.numericDayToIcalDay(time.dayOfWeek());
  return (
    (parts.BYMONTHDAY?.some((day) => day === time.day || day === fromEnd) ??
      true) &&
    (parts.BYDAY?.some((day) => day.endsWith(weekday())) ?? true)
  );
}

/** Outlook writes "the last weekday", and "the 30th", as a place among a month's matches. */
function hasPlace({ parts }: Recur, time: Time) {
  if (!parts.BYSETPOS) return true;
  const { year, month } = time;
  const days = Array.from(
    { length: ICAL.Time.daysInMonth(month, year) },
    (_, at) => at + 1,
  ).filter((day) =>
    matchesDay(parts, ICAL.Time.fromData({ year, month, day })),
  );
  return parts.BYSETPOS.some(
    (place) => days.at(place > 0 ? place - 1 : place) === time.day,
  );
}

/** Also drops 29 February in other years, which ical.js rolls over into March. */
function allows(recur: Recur, first: Time, time: Time) {
  const { freq, parts } = recur;
  const anniversary = freq === 'YEARLY' && !parts.BYDAY;
  const wanted = anniversary
    ? { BYMONTH: [first.month], BYMONTHDAY: [first.day], ...parts }
    : parts;
  return (
    (wanted.BYMONTH?.includes(time.month) ?? true) &&
    matchesDay(wanted, time) &&
    hasPlace(recur, time)
  );
}

/** The starts that a pattern gives after `start`, as far as `limit`. */
export function* startsAfter(
  recur: Recur,
  start: Wall,
  limit: Wall,
  meter: Meter,
) {
  const { adds, cost } = frequencyOf(recur, start);
  const { freq, interval, wkst, parts } = recur;
  // Given both weekdays and days of the month, the second only limits the first.
  const adding = Object.entries(parts).filter(
    ([part]) => adds.includes(part) && !(part === 'BYMONTHDAY' && parts.BYDAY),
  );
  const midnight = (wall: Wall) =>
    ICAL.Time.fromDateTimeString(`${dateOf(wall)}T00:00:00`);
  const first = midnight(start);
  const until = midnight(limit);
  const data = { freq, interval, wkst, until, ...Object.fromEntries(adding) };
  // A fifth weekday takes ical.js several months of searching each time.
  const step = 4 + cost * interval * (/5/.test(String(parts.BYDAY)) ? 4 : 1);
  try {
    meter(step);
    const iterator = ICAL.Recur.fromData(data as RecurData).iterator(first);
    for (let time = iterator.next(); time; time = iterator.next()) {
      meter(step);
      const wall =
        Date.UTC(time.year, time.month - 1, time.day) + wrap(start, DAY);
      if (wall > start && allows(recur, first, time)) yield wall;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : unsupported();
  }
}
