import { isValidRecord, type AnyRecord } from '@/domain/records/schema';
import { TOMBSTONE_LIFE } from '@/domain/records/versions';
import type { SyncStore } from '@/services/interfaces/sync';
import type { Context } from '..';
import type { Entry } from '../persistence/entries';
import { localChanged } from '../slices/local';
import { syncReported } from '../slices/status';
import { findAbsent } from './absence';

const BATCH = 50;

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
  const { dispatch, getState, ledger, services } = context;
  for (let from = 0; from < entries.length; from += BATCH) {
    const batch = entries.slice(from, from + BATCH);
    const records = await ledger.read(batch);
    const refs = batch.filter(({ state }) => state === 'new').map((e) => e.ref);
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
  }
  if (getState().local.unconfirmed)
    dispatch(localChanged({ unconfirmed: null }));
}

/** Pulls, merges and pushes once. True if the store has more ready to read. */
export async function runCycle(context: Context, store: SyncStore) {
  const { dispatch, getState, ledger, aside } = context;
  await doubtOldUploads(context);
  const entries = ledger.entries();
  const since = getState().local.cursor;
  const { records, cursor, inventory, pending } = await store.pull(
    since ?? undefined,
  );
  const { absent, question } = findAbsent(entries, inventory);
  dispatch(syncReported({ mode: 'on', question, pending }));
  if (question?.otherAccount) return false;

  const valid = records.filter((record) => {
    if (isValidRecord(record)) return true;
    const text = JSON.stringify(record) ?? '';
    aside.keep(`cloud/${text.length}/${text.slice(0, 200)}`, text);
    return false;
  }) as AnyRecord[];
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
  await upload(context, store, queue);
  return pending > 0 && cursor !== since;
}
