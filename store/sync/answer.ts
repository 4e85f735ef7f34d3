import { Refusal } from '@/domain/refusal';
import type { Thunk } from '..';
import { commit } from '../actions/commit';
import type { Entry } from '../persistence/entries';
import { localChanged } from '../slices/local';
import { syncReported } from '../slices/status';
import { findAbsent, isPreference } from './absence';

/** Settles the records that are gone from the cloud: upload them again, or remove them here. */
export const answerAbsence =
  (choice: 'keep' | 'remove'): Thunk<Promise<void>> =>
  async (dispatch, getState, { ledger, services: { sync } }) => {
    const { cursor, deviceId } = getState().local;
    const entries = ledger.entries();
    // Some may have turned up since the question was asked.
    const pulled = await sync?.pull(cursor ?? undefined).catch(() => undefined);
    if (!pulled) throw new Refusal('iCloud can’t be reached. Try again later.');
    const { absent, question } = findAbsent(entries, pulled.inventory);

    const stays = (entry: Entry) =>
      entry.kind === 'receipt' ? entry.id === deviceId : choice === 'keep';
    // Another account's own settings stand: this device's could switch on its auto-clear.
    const theirs = entries.filter(
      (entry) =>
        question?.otherAccount &&
        isPreference(entry) &&
        pulled.inventory.has(entry.ref),
    );
    ledger.forget([...absent.filter((entry) => !stays(entry)), ...theirs]);
    const kept = absent.filter(stays);
    await ledger.mark(
      kept.map(({ ref }) => ref),
      () => 'new',
    );
    dispatch(localChanged({ cursor: null, unconfirmed: null }));
    dispatch(syncReported({ question: undefined }));
    // Keeping is an edit, so it beats a tombstone that another device still holds.
    const live = await ledger.read(kept.filter(({ deleted }) => !deleted));
    await dispatch(commit(live));
  };
