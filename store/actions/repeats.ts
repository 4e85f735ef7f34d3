import { addDays, type IsoDate } from '@/domain/calendar';
import { countOf, formatDate } from '@/domain/format';
import {
  UNSAVED,
  type AnyRecord,
  type Repeat,
  type Shift,
} from '@/domain/records/schema';
import { reversalOf, tombstoneFor } from '@/domain/records/versions';
import { Refusal } from '@/domain/refusal';
import {
  firstOpenDate,
  followPattern,
  replanFrom,
  stopFrom,
  type Pattern,
} from '@/domain/repeats/eras';
import { describeShift } from '@/domain/shift/describe';
import { createDiary } from '@/domain/shift/diary';
import { copyPlan } from '@/domain/shift/plan';
import { isOpenAt, timelineOf } from '@/domain/shift/timeline';
import type { RootState, Thunk } from '..';
import { selectLocale, selectRepeats } from '../selectors/records';
import {
  firstRecentDate,
  repeatedIn,
  selectRota,
  storedFrom,
} from '../selectors/shifts';
import { readClock } from './clock';
import { commit } from './commit';
import { requireNoOverlap, requireSoundPlan } from './guards';
import { askForAlerts } from './permission';

/** How far past the last known date two repeats are compared. */
const CLASH_HORIZON_DAYS = 366;

/** A change to repeats: its records, and what the person should know of it. */
export interface RepeatChange {
  records: AnyRecord[];
  note: string;
}

export const findRepeat = (state: RootState, id: string | undefined) =>
  selectRepeats(state).find((repeat) => repeat.id === id);

export const repeatNamed = (
  state: RootState,
  id: string,
  name: string,
): Repeat => ({
  ...(findRepeat(state, id) ?? { kind: 'repeat', id, ...UNSAVED, eras: [] }),
  name,
});

/**
 * Fits changed repeats into the schedule. A day that would overlap a stored shift
 * is left out; one that would overlap another repeat's day is a `Refusal`.
 */
export function fitRepeats(state: RootState, changed: Repeat[]): RepeatChange {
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
  const daysOf = (repeats: Repeat[]) =>
    resolve(repeatedIn({ ...rota, repeats }, range));

  const shifts = createDiary(resolve(stored));
  const repeated = createDiary(
    daysOf(rota.repeats.filter(({ id }) => !changed.some((r) => r.id === id))),
  );
  const leftOut: AnyRecord[] = [];
  for (const day of daysOf(changed).filter((t) => isOpenAt(t, moment.now))) {
    if (shifts.overlapping(day).length > 0) {
      const removal = tombstoneFor(day.shift, moment.now);
      leftOut.push({ ...removal, updatedAt: day.shift.createdAt });
      continue;
    }
    const [other] = repeated.overlapping(day);
    if (other) {
      const name = (t: typeof day) => describeShift(t, selectLocale(state));
      throw new Refusal(
        `${name(day)} would overlap ${name(other)}. Change one of them, or stop its repeat in Schedule.`,
      );
    }
    repeated.add(day);
  }
  const note = leftOut.length
    ? ` It leaves out ${countOf(leftOut.length, 'day')} that you had already planned.`
    : '';
  return { records: [...leftOut, ...changed], note };
}

/** Stops a repeat, and removes the days that were changed by hand and have not begun. */
export function stoppingRecords(
  state: RootState,
  repeat: Repeat,
  date?: IsoDate,
) {
  const rota = selectRota(state);
  const { moment } = rota;
  const open = firstOpenDate(repeat, moment);
  const from = date && date > open ? date : open;
  const changedDays = storedFrom(rota, date ?? firstRecentDate(moment))
    .filter(({ repeatId }) => repeatId === repeat.id)
    .filter((shift) => timelineOf(shift, moment).start > moment.now)
    .map((shift) => reversalOf(shift, moment.now));
  return { from, records: [stopFrom(repeat, from), ...changedDays] };
}

export const startRotation =
  (name: string, pattern: Pattern): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { device } }) => {
    const moment = dispatch(readClock());
    const state = getState();
    const templates = pattern.days.filter((day) => day !== null);
    if (!templates[0]) throw new Refusal('Give at least one day a shift');
    templates.forEach((template) => requireSoundPlan(state, template));
    // The same rotation set up on two devices is one record.
    const id = `${templates[0].id.slice(0, 36)}-${pattern.anchor}`;
    const repeat = repeatNamed(state, id, name);
    const { records, note } = fitRepeats(state, [
      followPattern(repeat, pattern, moment, device.newId),
    ]);
    dispatch(askForAlerts());
    await dispatch(commit(records, `“${name}” now repeats.${note}`));
  };

export const stopRepeat =
  (repeatId: string, date?: IsoDate): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(readClock());
    const repeat = findRepeat(getState(), repeatId);
    if (!repeat) return;
    const { from, records } = stoppingRecords(getState(), repeat, date);
    const day = formatDate(from, 'short', selectLocale(getState()));
    await dispatch(commit(records, `“${repeat.name}” stops from ${day}.`));
  };

/** Gives a repeat's day, and all later ones of its template, the plan of `draft`. */
export const saveFromDayOn =
  (draft: Shift): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { device } }) => {
    const moment = dispatch(readClock());
    const state = getState();
    const { date, name, templateId } = draft;
    const repeat = findRepeat(state, draft.repeatId);
    if (
      !repeat ||
      !name ||
      !templateId ||
      date < firstOpenDate(repeat, moment)
    ) {
      throw new Refusal('This day has begun, so it can only change by itself');
    }
    requireSoundPlan(state, draft);
    requireNoOverlap(state, draft);
    const plan = { ...copyPlan(draft, device.newId), name, templateId };
    const { records, note } = fitRepeats(state, [
      replanFrom(repeat, date, plan, moment.zone),
    ]);
    const rejoin = reversalOf(draft, moment.now);
    const day = formatDate(date, 'short', selectLocale(state));
    const text = `“${name}” changed from ${day} on.${note}`;
    await dispatch(commit([...records, rejoin], text));
  };
