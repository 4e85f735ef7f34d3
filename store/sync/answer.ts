import { Refusal } from '@/domain/refusal';
import type { Thunk } from '..';
import { commit } from '../actions/commit';
import type { Entry } from '../persistence/entries';
import { localChanged } from '../slices/local';
import { syncReported } from '../slices/status';
import { findAbsent, isSingleton } from './absence';

/** Settles the records that are gone from the cloud: upload them again, or remove them here. */
export const answerAbsence =
  (choice: 'keep' | 'remove'): Thunk<Promise<void>> =>
  async (dispatch, getState, { ledger, services: { sync } }) => {
    const { cursor, deviceId } = getState().local;
    const entries = ledger.entries();
    // Some may have turned up since the question was asked.
    const pulled = await sync?.pull(cursor ?? undefined).catch(() => undefined);
    if (!pulled) throw new Refusal('iCloud can’t be reached. Try again later.');
    const { absent } = findAbsent(entries, pulled.inventory);

    const stays = (entry: Entry) =>
      entry.kind === 'receipt'
        ? entry.id === deviceId
        : choice === 'keep' || isSingleton(entry);
    ledger.forget(absent.filter((entry) => !stays(entry)));
    const kept = absent.filter((entry) => stays(entry) && !isSingleton(entry));
    const again = [...kept, ...entries.filter(isSingleton)];
    await ledger.mark(
      again.map(({ ref }) => ref),
      () => 'new',
    );
    dispatch(localChanged({ cursor: null, unconfirmed: null }));
    dispatch(syncReported({ question: undefined }));
    // Keeping is an edit, so it beats a tombstone that another device still holds.
    const live = await ledger.read(kept.filter(({ deleted }) => !deleted));
    await dispatch(commit(live));
  };
