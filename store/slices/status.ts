import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@/domain/calendar';
import type { AlertAccess } from '@/services/interfaces/alerts';
import type { SyncFault } from '@/services/interfaces/sync';

interface StorageStatus {
  phase: 'opening' | 'ready' | 'newer-format' | 'unreadable';
  /** Some change is only in memory, because writing it failed. */
  unsaved: boolean;
  setAside: number;
  /** When auto-clear next has a shift to remove. */
  nextClearAt?: Instant;
}

interface AlertStatus {
  access?: AlertAccess;
  failed: boolean;
  /** By shift ID, the version whose alerts are all set here. */
  scheduled: Record<string, Instant>;
  /** The shifts that have a reminder at their start. */
  reminded: string[];
}

export interface SyncStatus {
  mode: 'starting' | 'off' | 'on';
  running: boolean;
  syncedAt?: Instant;
  fault?: Exclude<SyncFault, 'signed-out'> | 'slow' | 'storage';
  /** Edits still to upload. */
  waiting: number;
  /** Changes that the cloud has yet to download. */
  pending: number;
  /** Synced records are gone from the cloud: keep them, or remove them? */
  question?: { count: number; otherAccount: boolean };
}

interface Status {
  storage: StorageStatus;
  alerts: AlertStatus;
  sync: SyncStatus;
}

const initialState: Status = {
  storage: { phase: 'opening', unsaved: false, setAside: 0 },
  alerts: { failed: false, scheduled: {}, reminded: [] },
  sync: { mode: 'starting', running: false, waiting: 0, pending: 0 },
};

const update =
  <Part extends keyof Status>(part: Part) =>
  (state: Status, { payload }: PayloadAction<Partial<Status[Part]>>) => {
    Object.assign(state[part], payload);
  };

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    storageReported: update('storage'),
    alertsReported: update('alerts'),
    syncReported: update('sync'),
  },
});

export const { storageReported, alertsReported, syncReported } =
  statusSlice.actions;
