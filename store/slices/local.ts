import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { PushEventSchema } from '@/domain/alerts';
import { EntitlementSchema } from '@/domain/entitlement';
import { HoursSchema } from '@/domain/records/schema';
import { DEFAULT_HOURS } from '@/domain/shift/editing';
import { SoundSchema } from '@/domain/sounds';

/** What stays on this device. Each value has a storage key of its own. */
export const LocalSchema = v.object({
  deviceId: v.pipe(v.string(), v.regex(/^[\w-]{0,80}$/)),
  entitlement: EntitlementSchema,
  importedSounds: v.array(SoundSchema),
  lastHours: HoursSchema,
  lastFinish: v.nullable(v.object({ zone: v.string(), at: v.number() })),
  /** A choice that takes effect once its warning has been left behind. */
  pendingAutoClear: v.nullable(v.picklist(['1d', '7d'])),
  pushed: v.record(v.string(), PushEventSchema),
  cursor: v.nullable(v.string()),
  /** First uploads that may or may not have arrived. */
  unconfirmed: v.nullable(
    v.object({ refs: v.array(v.string()), at: v.number() }),
  ),
});
export type LocalState = v.InferOutput<typeof LocalSchema>;

const initialState: LocalState = {
  deviceId: '',
  entitlement: { tier: 'free', lastVerified: 0 },
  importedSounds: [],
  lastHours: DEFAULT_HOURS,
  lastFinish: null,
  pendingAutoClear: null,
  pushed: {},
  cursor: null,
  unconfirmed: null,
};

function merge(state: LocalState, action: PayloadAction<Partial<LocalState>>) {
  Object.assign(state, action.payload);
}

export const localSlice = createSlice({
  name: 'local',
  initialState,
  reducers: { localRead: merge, localChanged: merge },
});

export const { localRead, localChanged } = localSlice.actions;
