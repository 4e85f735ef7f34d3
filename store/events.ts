import { createAction } from '@reduxjs/toolkit';
import type { AnyRecord } from '@/domain/records/schema';

// These change no state; listeners act on them.

/** Records were saved on this device. */
export const edited = createAction<AnyRecord[]>('edited');
/** A boundary has passed, or the clock or the zone has changed. */
export const timePassed = createAction('timePassed');
export const foregrounded = createAction('foregrounded');
export const syncRequested = createAction('syncRequested');
export const alertsRequested = createAction('alertsRequested');
/** An alert or a menu asks for Today to be shown. */
export const todayRequested = createAction<{ closePages: boolean }>(
  'todayRequested',
);
