import { createSelector } from '@reduxjs/toolkit';
import { MAX_PENDING_ALERTS } from '@/domain/alerts';
import {
  addDays,
  isWithin,
  monthOf,
  monthsIn,
  type DateRange,
  type IsoDate,
  type Month,
} from '@/domain/calendar';
import {
  isLive,
  type RecordOf,
  type Repeat,
  type Shift,
} from '@/domain/records/schema';
import { dayStands, repeatDays } from '@/domain/repeats/days';
import { timelineOf } from '@/domain/shift/timeline';
import { todayAt, type Moment } from '@/domain/zones';
import type { RootState } from '..';
import type { Shelves } from '../slices/records';
import {
  findStored,
  selectCleared,
  selectMoment,
  selectRepeats,
} from './records';

const REPEAT_HORIZON_DAYS = 730;

/** All that decides which shifts there are. */
export interface Rota {
  shelves: Shelves;
  repeats: Repeat[];
  cleared: RecordOf<'cleared'>[];
  moment: Moment;
}

export const selectRota = createSelector(
  (state: RootState) => state.records,
  selectRepeats,
  selectCleared,
  selectMoment,
  (shelves, repeats, cleared, moment): Rota => ({
    shelves,
    repeats,
    cleared,
    moment,
  }),
);

/** The earliest date whose shift could still be running, in any zone. */
export const firstRecentDate = (moment: Moment) => addDays(todayAt(moment), -2);

/** The month shelves from the month of `date` on. */
export const monthsFrom = (shelves: string[], date: IsoDate) =>
  shelves.filter((shelf) => /^\d/.test(shelf) && shelf >= monthOf(date));

const storedIn = ({ shelves }: Rota, months: Month[]): Shift[] =>
  months.flatMap(
    (month) => shelves[month]?.filter((r) => isLive(r, 'shift')) ?? [],
  );

export const storedFrom = (rota: Rota, from: IsoDate) =>
  storedIn(rota, monthsFrom(Object.keys(rota.shelves), from)).filter(
    ({ date }) => date >= from,
  );

export function repeatedIn(rota: Rota, range: DateRange, limit?: number) {
  const { shelves, repeats, cleared, moment } = rota;
  return repeats.flatMap((repeat) => {
    const mark = cleared.find(({ id }) => id === repeat.id);
    // A clock that once ran fast must not clear days that are still to come.
    const isCleared = (day: Shift) =>
      mark && timelineOf(day, moment).end <= Math.min(mark.through, moment.now);
    const stands = (day: Shift) =>
      dayStands(findStored(shelves, day)) && !isCleared(day);
    return repeatDays(repeat, range, stands, limit);
  });
}

function byStart(a: Shift, b: Shift) {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.startMinutes - b.startMinutes || (a.id < b.id ? -1 : 1);
}

/** Every shift that starts in `range`, in order. Its months must have been loaded. */
export function timelinesIn(rota: Rota, range: DateRange) {
  return storedIn(rota, monthsIn(range))
    .filter(({ date }) => isWithin(date, range))
    .concat(repeatedIn(rota, range))
    .sort(byStart)
    .map((shift) => timelineOf(shift, rota.moment));
}

/** The dates on which a shift that overlaps one in `range` could start. */
export const around = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, -1),
  to: addDays(to, 1),
});

export const oneDay = (date: IsoDate): DateRange => ({ from: date, to: date });

export const findTimeline = (
  rota: Rota,
  { id, date }: Pick<Shift, 'id' | 'date'>,
) => timelinesIn(rota, oneDay(date)).find(({ shift }) => shift.id === id);

/** Recent shifts, and as many coming ones as could have an alert; none cancelled. */
export const selectUpcoming = createSelector(selectRota, (rota) => {
  const from = firstRecentDate(rota.moment);
  const tomorrow = addDays(todayAt(rota.moment), 1);
  const horizon = { from, to: addDays(from, REPEAT_HORIZON_DAYS) };
  let later = 0;
  return storedFrom(rota, from)
    .filter(({ status }) => status !== 'cancelled')
    .concat(repeatedIn(rota, horizon, MAX_PENDING_ALERTS + 4))
    .sort(byStart)
    .filter(({ date }) => date <= tomorrow || ++later <= MAX_PENDING_ALERTS)
    .map((shift) => timelineOf(shift, rota.moment));
});
