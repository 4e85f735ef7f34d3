import type { IsoDate } from '@/domain/calendar';
import { formatDate } from '@/domain/format';
import { UNSAVED, type Repeat, type Shift } from '@/domain/records/schema';
import { reversalOf } from '@/domain/records/versions';
import { Refusal } from '@/domain/refusal';
import {
  firstOpenDate,
  followPattern,
  replanFrom,
  rotationId,
  stopFrom,
  type Pattern,
} from '@/domain/repeats/eras';
import { copyPlan } from '@/domain/shift/plan';
import { timelineOf } from '@/domain/shift/timeline';
import type { RootState, Thunk } from '..';
import { fitRepeats } from '../selectors/fitRepeats';
import { findRepeat, selectLocale } from '../selectors/records';
import { selectRota, storedFrom } from '../selectors/shifts';
import { readClock } from './clock';
import { commit } from './commit';
import { requireNoOverlap, requireSoundPlan } from './guards';
import { askForAlerts } from './permission';

export const repeatNamed = (
  state: RootState,
  id: string,
  name: string,
): Repeat => ({
  ...(findRepeat(state, id) ?? { kind: 'repeat', id, ...UNSAVED, eras: [] }),
  name,
});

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
  const changedDays = storedFrom(rota, from)
    .filter(({ repeatId }) => repeatId === repeat.id)
    .filter((shift) => timelineOf(shift, moment).start > moment.now)
    .map((shift) => reversalOf(shift, moment.now));
  return { from, records: [stopFrom(repeat, from, moment), ...changedDays] };
}

export const startRotation =
  (name: string, pattern: Pattern): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { device } }) => {
    const moment = dispatch(readClock());
    const state = getState();
    const templates = pattern.days.filter((day) => day !== null);
    if (!templates[0]) throw new Refusal('Give at least one day a shift');
    templates.forEach((template) => requireSoundPlan(state, template));
    const repeat = repeatNamed(state, rotationId(pattern), name);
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
      replanFrom(repeat, date, plan, moment),
    ]);
    const rejoin = reversalOf(draft, moment.now);
    const day = formatDate(date, 'short', selectLocale(state));
    const text = `“${name}” changed from ${day} on.${note}`;
    await dispatch(commit([...records, rejoin], text));
  };
