import { addDays } from '@/domain/calendar';
import { countOf } from '@/domain/format';
import {
  isTombstone,
  type AnyRecord,
  type Repeat,
  type Shift,
  type Tombstone,
} from '@/domain/records/schema';
import { reversalOf, tombstoneFor } from '@/domain/records/versions';
import { Refusal } from '@/domain/refusal';
import { dayStands, repeatDay, repeatDays } from '@/domain/repeats/days';
import { describeShift } from '@/domain/shift/describe';
import { createDiary } from '@/domain/shift/diary';
import { sameHours } from '@/domain/shift/plan';
import { isOpenAt, timelineOf, type Timeline } from '@/domain/shift/timeline';
import type { RootState } from '..';
import { findRepeat, findStored, selectLocale } from './records';
import { firstRecentDate, repeatedIn, selectRota, storedFrom } from './shifts';

/** How far past the last known date two repeats are compared. */
const CLASH_HORIZON_DAYS = 366;

/** A change to repeats: its records, and what the person should know of it. */
export interface RepeatChange {
  records: AnyRecord[];
  note: string;
}

/** What a change to its repeat means for a day: as it was, to be fitted in, or not there. */
function fateOf(state: RootState, day: Shift) {
  const repeat = findRepeat(state, day.repeatId);
  const old = repeat && repeatDay(repeat, day.date);
  const stored = findStored(state.records, day);
  if (dayStands(stored))
    return old && sameHours(old, day) ? 'unchanged' : 'new';
  // A day that the person removed stays so, unless the repeat is making it afresh.
  return stored && isTombstone(stored) && (stored.leftOut || !old)
    ? 'returning'
    : undefined;
}

/**
 * Fits changed repeats into the schedule. A day that would overlap a stored shift
 * is left out; one that would overlap another repeat's day is a `Refusal`.
 */
export function fitRepeats(state: RootState, changed: Repeat[]): RepeatChange {
  if (changed.length === 0) return { records: [], note: '' };
  const rota = selectRota(state);
  const { moment } = rota;
  const from = firstRecentDate(moment);
  const stored = storedFrom(rota, from);
  const last = [
    ...stored.map(({ date }) => date),
    ...changed.flatMap(({ eras }) => eras.map((era) => era.from)),
  ].reduce((a, b) => (a > b ? a : b), from);
  const range = { from, to: addDays(last, CLASH_HORIZON_DAYS) };
  const resolve = (shifts: Shift[]) => shifts.map((s) => timelineOf(s, moment));
  const daysThatAre = (fate: ReturnType<typeof fateOf>) =>
    resolve(
      changed.flatMap((repeat) =>
        repeatDays(repeat, range, (day) => fateOf(state, day) === fate),
      ),
    );

  const repeats = rota.repeats.filter(({ id }) =>
    changed.every((r) => r.id !== id),
  );
  const shifts = createDiary(resolve(stored));
  const repeated = createDiary([
    ...resolve(repeatedIn({ ...rota, repeats }, range)),
    ...daysThatAre('unchanged'),
  ]);
  const returning = daysThatAre('returning');
  const name = (day: Timeline) => describeShift(day, selectLocale(state));

  const marks = [...daysThatAre('new'), ...returning]
    .filter((day) => isOpenAt(day, moment.now))
    .flatMap((day): Tombstone[] => {
      if (shifts.overlapping(day).length > 0) {
        return [{ ...tombstoneFor(day.shift, moment.now), leftOut: true }];
      }
      const [other] = repeated.overlapping(day);
      if (other) {
        throw new Refusal(
          `${name(day)} would overlap ${name(other)}. Change one of them, or stop its repeat in Schedule.`,
        );
      }
      repeated.add(day);
      return returning.includes(day) ? [reversalOf(day.shift, moment.now)] : [];
    });
  const leftOut = marks.filter((mark) => mark.leftOut).length;
  const note = leftOut
    ? ` It leaves out ${countOf(leftOut, 'day')} that you had already planned.`
    : '';
  return { records: [...marks, ...changed], note };
}
