import { createSelector } from '@reduxjs/toolkit';
import { isInAlertWindow } from '@/domain/alerts';
import { MINUTE, MINUTES_PER_DAY } from '@/domain/calendar';
import type { Shift } from '@/domain/records/schema';
import { POSTPONE_STEP, STAY_GRACE } from '@/domain/shift/adjust';
import { boundariesOf, finishedToday, focusAt } from '@/domain/shift/phase';
import { suggestedTemplates } from '@/domain/shift/suggestions';
import { findOverlap, type Timeline } from '@/domain/shift/timeline';
import { instantOf, todayAt } from '@/domain/zones';
import type { DevicePlatform } from '@/services/interfaces/device';
import type { RootState } from '..';
import { selectMoment, selectReceipts, selectTemplates } from './records';
import { selectUpcoming } from './shifts';

/** A shift this close to its finish is about to end. */
export const LAST_STRETCH = 15 * MINUTE;

export const selectTodayView = createSelector(
  selectUpcoming,
  selectTemplates,
  selectMoment,
  (timelines, templates, moment) => {
    const focus = focusAt(timelines, moment);
    const finished = finishedToday(timelines, moment);
    return {
      focus,
      /** A shift that finished today, when the next one has taken its place. */
      earlier:
        focus && focus !== finished && focus.start > moment.now
          ? finished
          : undefined,
      overlap: focus && findOverlap(focus, timelines),
      suggestions: suggestedTemplates(templates, timelines, moment),
    };
  },
);

/** The next instant at which anything but a countdown changes. */
export const selectNextBoundary = createSelector(
  selectUpcoming,
  selectMoment,
  (state: RootState) => state.local.entitlement,
  (state: RootState) => state.status.storage,
  (timelines, moment, { expiresAt = 0 }, { nextClearAt = 0 }) =>
    [
      instantOf(todayAt(moment), MINUTES_PER_DAY, moment.zone),
      expiresAt,
      nextClearAt,
      ...timelines.flatMap((timeline) => [
        ...boundariesOf(timeline),
        ...timeline.breaks.map(({ start }) => start + POSTPONE_STEP),
        timeline.end - LAST_STRETCH,
        timeline.end + STAY_GRACE,
      ]),
    ].reduce(
      (next, at) => (at > moment.now && at < next ? at : next),
      Infinity,
    ),
);

/** A shift rings on the phone and on the device that saved it. A lone device rings for all. */
export const ringsHere = (
  state: RootState,
  platform: DevicePlatform,
  shift: Shift,
) =>
  platform === 'phone' ||
  state.status.sync.mode === 'off' ||
  shift.deviceId === state.local.deviceId;

/** What this device has really set for a shift. */
export function alertsHere(state: RootState, timeline: Timeline) {
  const { scheduled, reminded } = state.status.alerts;
  const { id, updatedAt } = timeline.shift;
  if (scheduled[id] === updatedAt) return 'set';
  if (isInAlertWindow(timeline, selectMoment(state))) return 'unset';
  return reminded.includes(id) ? 'reminder' : 'later';
}

/** Whether a phone has said that it set alerts for this very version. */
export const isSetOnPhone = (state: RootState, { id, updatedAt }: Shift) =>
  selectReceipts(state).some(({ shifts }) => shifts[id] === updatedAt);
