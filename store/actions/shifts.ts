import type { IsoDate } from '@/domain/calendar';
import { formatDate } from '@/domain/format';
import type { Shift, Template } from '@/domain/records/schema';
import { tombstoneFor } from '@/domain/records/versions';
import { Refusal } from '@/domain/refusal';
import { recordsToSave } from '@/domain/repeats/days';
import { adjust, type Adjustment } from '@/domain/shift/adjust';
import { reviseShift, shiftFromTemplate } from '@/domain/shift/editing';
import type { Thunk } from '..';
import { selectLocale, selectTier } from '../selectors/records';
import {
  around,
  findTimeline,
  oneDay,
  selectRota,
  selectUpcoming,
} from '../selectors/shifts';
import { localChanged } from '../slices/local';
import { readClock } from './clock';
import { commit } from './commit';
import { requireNoOverlap, requireSoundPlan } from './guards';
import { loadRange } from './history';
import { askForAlerts } from './permission';

const isUntouched = (draft: Shift, opened: Shift) =>
  opened.updatedAt > 0 &&
  opened.status !== 'cancelled' &&
  JSON.stringify(draft) === JSON.stringify(opened);

/** Saves the date and plan of `draft`. `opened` is the shift as its editor found it. */
export const saveShift =
  (draft: Shift, opened?: Shift): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(readClock());
    requireSoundPlan(getState(), draft);
    // Saving no change must not take back what another device did meanwhile.
    if (opened && isUntouched(draft, opened)) return;
    // A browser asks only while the press that led here is fresh.
    dispatch(askForAlerts());
    await dispatch(loadRange(around(oneDay(draft.date))));

    const rota = selectRota(getState());
    const base = opened ?? draft;
    const stored = findTimeline(rota, base)?.shift ?? base;
    const shift = reviseShift(stored, draft, rota.moment);
    requireNoOverlap(getState(), shift);
    const day = formatDate(shift.date, 'short', selectLocale(getState()));
    const records = recordsToSave(shift, rota.moment.now);
    const saving = dispatch(commit(records, `Shift saved for ${day}.`));
    const { startMinutes, endMinutes } = shift;
    dispatch(localChanged({ lastHours: { startMinutes, endMinutes } }));
    await saving;
  };

export const draftFromTemplate =
  (template: Template, date: IsoDate): Thunk<Shift> =>
  (dispatch, _getState, { services: { device } }) =>
    shiftFromTemplate(template, date, dispatch(readClock()), device.newId);

export const applyTemplate =
  (template: Template, date: IsoDate): Thunk<Promise<void>> =>
  (dispatch) =>
    dispatch(saveShift(dispatch(draftFromTemplate(template, date))));

export const cancelShift =
  (opened: Shift): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const stored = findTimeline(selectRota(getState()), opened)?.shift;
    if (!stored) return;
    const cancelled: Shift = { ...stored, status: 'cancelled' };
    await dispatch(commit([cancelled], 'Shift cancelled.'));
  };

export const reinstateShift =
  (cancelled: Shift): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const shift: Shift = { ...cancelled, status: 'planned' };
    await dispatch(loadRange(around(oneDay(shift.date))));
    requireNoOverlap(getState(), shift);
    await dispatch(commit([shift], 'The shift is back on.'));
  };

export const deleteShift =
  (shift: Shift): Thunk<Promise<void>> =>
  (dispatch) => {
    const { now } = dispatch(readClock());
    return dispatch(commit([tombstoneFor(shift, now)], 'Shift deleted.'));
  };

export const adjustShift =
  (shiftId: string, adjustment: Adjustment): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { now } = dispatch(readClock());
    const state = getState();
    const timeline = selectUpcoming(state).find((t) => t.shift.id === shiftId);
    if (!timeline) throw new Refusal('That shift is no longer planned.');
    if (adjustment.type === 'respace' && selectTier(state) !== 'pro') {
      throw new Refusal('Spacing breaks evenly needs Pro.');
    }
    const { shift, message } = adjust(
      timeline,
      adjustment,
      now,
      selectLocale(state),
    );
    requireNoOverlap(state, shift, timeline.shift);
    await dispatch(commit([shift], message));
  };

export const saveCorrection =
  (corrected: Shift, before: Shift): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(loadRange(around(oneDay(corrected.date))));
    requireNoOverlap(getState(), corrected, before);
    await dispatch(commit([corrected], 'Hours corrected.'));
  };
