import { parseJson } from '@/domain/json';
import { isValidRecord, type AnyRecord } from '@/domain/records/schema';
import { compareVersions, refOf, versionOf } from '@/domain/records/versions';
import type { WriteBuffer } from './buffer';
import { createCatalogue } from './catalogue';
import {
  entriesIn,
  entryFor,
  keysOf,
  shelfOf,
  type Entry,
  type SyncState,
} from './entries';

/** A record leaves the shelf `from`, arrives as `record`, or both. */
export interface Change {
  id: string;
  from?: string;
  record?: AnyRecord;
}

interface LedgerEvents {
  onChange(changes: Change[]): void;
  onDamage(key: string, text: string): void;
}

/** Every record on this device. Changes are staged in `buffer`; the caller flushes. */
export function createLedger(buffer: WriteBuffer, events: LedgerEvents) {
  const { file, drop, queries } = createCatalogue();
  const loaded = new Set<string>();

  const emit = (changes: Change[]) => {
    if (changes.length > 0) events.onChange(changes);
  };
  const entryOf = (record: AnyRecord) => queries.entry(refOf(record));
  const leaving = (old: Entry): Change => ({ id: old.id, from: shelfOf(old) });

  function isNewer(record: AnyRecord) {
    const held = entryOf(record);
    return !held || compareVersions(versionOf(record), held) > 0;
  }

  const editedEntry = (record: AnyRecord) =>
    entryFor(
      record,
      (entryOf(record)?.state ?? 'new') === 'new' ? 'new' : 'changed',
    );

  function adopt(record: AnyRecord, entry: Entry): Change {
    const old = entryOf(record);
    for (const key of old ? keysOf(old) : []) {
      if (key !== entry.key) buffer.remove(key, entry.deleted && !old?.deleted);
    }
    file(entry);
    return { id: record.id, from: old && shelfOf(old), record };
  }

  function stage(record: AnyRecord, entry: Entry) {
    buffer.set(entry.key, JSON.stringify(record));
    return adopt(record, entry);
  }

  /** Hands each record over at a moment when it is the current version. */
  async function visit(refs: string[], take: (records: AnyRecord[]) => void) {
    const entries = refs.flatMap((ref) => queries.entry(ref) ?? []);
    if (entries.length === 0) return;
    const texts = await buffer.get(entries.map(({ key }) => key));
    const records: AnyRecord[] = [];
    const again: string[] = [];
    entries.forEach((entry, index) => {
      const text = texts[index];
      if (queries.entry(entry.ref) !== entry) return again.push(entry.ref);
      // Another tab has replaced it, and a rescan follows.
      if (text === undefined) return;
      const value = parseJson(text);
      if (
        isValidRecord(value) &&
        entryFor(value, entry.state).key === entry.key
      ) {
        return records.push(value);
      }
      drop(entry);
      buffer.remove(entry.key);
      entriesIn(entry.leftovers ?? []).forEach(file);
      events.onDamage(entry.key, text);
      again.push(entry.ref);
    });
    take(records);
    await visit(again, take);
  }

  const load = (refs: string[]) =>
    visit(refs, (records) =>
      emit(records.map((record) => ({ id: record.id, record }))),
    );

  /** Moves records within the sync queue. `stateFor` sees each one's current entry. */
  const mark = (refs: string[], stateFor: (entry: Entry) => SyncState) =>
    visit(refs, (records) => {
      for (const record of records) {
        const entry = entryOf(record)!;
        const state = stateFor(entry);
        if (state !== entry.state) stage(record, entryFor(record, state));
      }
    });

  return {
    ...queries,
    isNewer,
    load,
    mark,

    /** Files the keys found at launch. Reads no record. */
    open: (keys: string[]) => entriesIn(keys).forEach(file),

    /** Catches up with what another tab has written. */
    async rescan() {
      const left: Change[] = [];
      const changed = await buffer.withKeys((keys) => {
        const found = entriesIn(keys);
        for (const old of queries.entries()) {
          const entry = found.get(old.ref);
          if (entry?.key === old.key) found.delete(old.ref);
          if (!entry) drop(old);
          if (!entry || shelfOf(entry) !== shelfOf(old))
            left.push(leaving(old));
        }
        found.forEach(file);
        emit(left);
        return [...found.keys()];
      });
      await load(changed);
    },

    isLoaded: (shelf: string) => loaded.has(shelf),

    async loadShelves(shelves: string[]) {
      const wanted = shelves.filter((shelf) => !loaded.has(shelf));
      await load(wanted.flatMap(queries.onShelf).map(({ ref }) => ref));
      wanted.forEach((shelf) => loaded.add(shelf));
    },

    /** Reads records without putting them in the store. */
    async read(entries: Entry[]) {
      const batches: AnyRecord[][] = [];
      const refs = entries.map(({ ref }) => ref);
      await visit(refs, (records) => batches.push(records));
      return batches.flat();
    },

    /** Takes edits made on this device, and queues them for sync. */
    edit(records: AnyRecord[]) {
      emit(records.map((record) => stage(record, editedEntry(record))));
    },

    /** Like `edit`, but writes first: if that fails, it rejects and nothing has changed. */
    async editAllOrNone(records: AnyRecord[]) {
      const batch = records
        .filter(isNewer)
        .map((record) => ({ record, entry: editedEntry(record) }));
      if (batch.length === 0) return;
      await buffer.addAll(
        batch.map(({ record, entry }) => [entry.key, JSON.stringify(record)]),
      );
      emit(
        batch.flatMap(({ record, entry }) => {
          if (isNewer(record)) return adopt(record, entry);
          if (entryOf(record)?.key !== entry.key) buffer.remove(entry.key);
          return [];
        }),
      );
    },

    /**
     * Takes versions that the cloud is known to hold, pulled or just pushed. An
     * edit leaves the queue only when that very version is among them.
     */
    async receive(records: AnyRecord[]) {
      const changes: Change[] = [];
      const held = new Map<string, AnyRecord[]>();
      for (const record of records) {
        const ref = refOf(record);
        if (isNewer(record)) {
          changes.push(stage(record, entryFor(record, 'synced')));
        } else if (entryOf(record)?.state !== 'synced') {
          held.set(ref, [...(held.get(ref) ?? []), record]);
        }
      }
      emit(changes);
      await mark([...held.keys()], (entry) =>
        entry.state === 'synced' ||
        held.get(entry.ref)?.some((r) => !compareVersions(versionOf(r), entry))
          ? 'synced'
          : 'changed',
      );
    },

    /** Removes records from this device alone, leaving no tombstone. */
    forget(entries: Entry[]) {
      const current = entries.filter((old) => queries.entry(old.ref) === old);
      for (const entry of current) {
        drop(entry);
        // Oldest first: a kill halfway must not uncover an earlier version.
        keysOf(entry)
          .reverse()
          .forEach((key) => buffer.remove(key, true));
      }
      emit(current.map(leaving));
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
