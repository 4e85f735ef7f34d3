import { monthOf, type Instant, type IsoDate } from '@/domain/calendar';
import type { AnyRecord } from '@/domain/records/schema';
import {
  compareVersions,
  dateOf,
  refOf,
  versionOf,
  type Identity,
  type Version,
} from '@/domain/records/versions';

const PREFIX = 'kt/';

/** `new` has never reached the cloud; `changed` has, in an earlier version. */
const SYNC_STATES = ['new', 'changed', 'synced'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/**
 * What a record's storage key says about it. The keys are thus the index and the
 * sync queue, neither can disagree with the records, and no version overwrites another.
 */
export interface Entry extends Identity, Version {
  ref: string;
  key: string;
  date?: IsoDate;
  deletedAt?: Instant;
  state: SyncState;
  /** Keys of versions that a kill, or a second tab, left behind. */
  leftovers?: string[];
}

/** Records load a shelf at a time: shifts by month, the rest by kind. */
export const shelfOf = ({ kind, date }: { kind: string; date?: IsoDate }) =>
  date ? monthOf(date) : `${kind}s`;

export function entryFor(record: AnyRecord, state: SyncState): Entry {
  const { kind, id, updatedAt, deviceId, deletedAt } = record;
  const date = dateOf(record);
  const parts = [kind, id, date, updatedAt, deviceId, deletedAt, state];
  return {
    ...versionOf(record),
    kind,
    id,
    ref: refOf(record),
    key: PREFIX + parts.join('/'),
    date,
    deletedAt,
    state,
  };
}

const KEY =
  /^kt\/(([\w-]+)\/([\w-]+))\/([\d-]*)\/(-?\d+)\/([\w-]+)\/(-?\d*)\/(new|changed|synced)$/;

function parseKey(key: string): Entry | undefined {
  const parts = KEY.exec(key);
  if (!parts) return undefined;
  return {
    updatedAt: Number(parts[5]),
    deleted: parts[7] !== '',
    deviceId: parts[6]!,
    kind: parts[2]!,
    id: parts[3]!,
    ref: parts[1]!,
    key,
    date: parts[4] || undefined,
    deletedAt: parts[7] ? Number(parts[7]) : undefined,
    state: parts[8] as SyncState,
  };
}

const beats = (a: Entry, b: Entry) =>
  (compareVersions(a, b) ||
    SYNC_STATES.indexOf(a.state) - SYNC_STATES.indexOf(b.state)) > 0;

/** The winning entry of each record that `keys` name. */
export function entriesIn(keys: string[]) {
  const entries = new Map<string, Entry>();
  for (const key of keys) {
    const entry = parseKey(key);
    if (!entry) continue;
    const rival = entries.get(entry.ref);
    if (rival && beats(rival, entry)) {
      (rival.leftovers ??= []).push(key);
    } else {
      if (rival) entry.leftovers = keysOf(rival);
      entries.set(entry.ref, entry);
    }
  }
  return entries;
}

export const keysOf = ({ key, leftovers = [] }: Entry) => [key, ...leftovers];
