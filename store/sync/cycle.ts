import { isValidRecord, type AnyRecord } from '@/domain/records/schema';
import { TOMBSTONE_LIFE } from '@/domain/records/versions';
import type { SyncStore } from '@/services/interfaces/sync';
import type { Context } from '..';
import type { Entry } from '../persistence/entries';
import { localChanged } from '../slices/local';
import { syncReported } from '../slices/status';
import { findAbsent } from './absence';
import { joinFirstSettings } from './firstSettings';
import { keepRepeatHistory } from './repeatHistory';

/** A long queue goes up over several cycles, so that a new edit never waits behind history. */
const UPLOADS_PER_CYCLE = 100;

/** This device could not store what the cycle brought. */
export class StorageFault extends Error {}

async function persist({ buffer }: Context) {
  if (!(await buffer.flush())) throw new StorageFault();
}

/**
 * A first upload that was never confirmed may have arrived, been deleted and had
 * its tombstone expire. After that long, its absence is asked about too.
 */
async function doubtOldUploads({ getState, ledger, services }: Context) {
  const { unconfirmed } = getState().local;
  if (unconfirmed && services.device.now() - unconfirmed.at > TOMBSTONE_LIFE) {
    await ledger.mark(unconfirmed.refs, ({ state }) =>
      state === 'new' ? 'changed' : state,
    );
  }
}

async function upload(context: Context, store: SyncStore, entries: Entry[]) {
  const { dispatch, ledger, services } = context;
  const records = await ledger.read(entries);
  const refs = entries.filter(({ state }) => state === 'new').map((e) => e.ref);
  if (refs.length > 0) {
    dispatch(
      localChanged({ unconfirmed: { refs, at: services.device.now() } }),
    );
  }
  // Nothing goes up that this device could forget it had made.
  await persist(context);
  await store.push(records);
  await ledger.receive(records);
  await persist(context);
  return records.length;
}

/** Pulls, merges and pushes once. True if there is more to read or send. */
export async function runCycle(context: Context, store: SyncStore) {
  const { dispatch, getState, ledger, aside } = context;
  await doubtOldUploads(context);
  const entries = ledger.entries();
  const since = getState().local.cursor;
  const { records, cursor, inventory, pending } = await store.pull(
    since ?? undefined,
  );
  const { absent, behind, question } = findAbsent(entries, inventory);
  dispatch(syncReported({ mode: 'on', question, pending }));
  if (question?.otherAccount) return false;

  const valid = records.filter((record) => {
    if (isValidRecord(record)) return true;
    const text = JSON.stringify(record) ?? '';
    aside.keep(`cloud/${text.length}/${text.slice(0, 200)}`, text);
    return false;
  }) as AnyRecord[];
  await joinFirstSettings(context, valid);
  await ledger.mark(
    behind.map(({ ref }) => ref),
    () => 'changed',
  );
  keepRepeatHistory(context, valid);
  await ledger.receive(valid);
  await persist(context);
  // The cursor moves only past what is on the disk, and not if it was reset meanwhile.
  if (cursor !== since && getState().local.cursor === since) {
    dispatch(localChanged({ cursor }));
  }

  const held = new Set(absent.map(({ ref }) => ref));
  const queue = [...ledger.queued]
    .filter(({ ref }) => !held.has(ref))
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const batch = queue.slice(0, UPLOADS_PER_CYCLE);
  const sent = batch.length > 0 ? await upload(context, store, batch) : 0;
  if (getState().local.unconfirmed)
    dispatch(localChanged({ unconfirmed: null }));
  return (pending > 0 && cursor !== since) || (sent > 0 && sent < queue.length);
}
