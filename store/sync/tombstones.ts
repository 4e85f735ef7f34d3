import { TOMBSTONE_LIFE, tombstoneExpires } from '@/domain/records/versions';
import type { Thunk } from '..';

/** Drops tombstones after 30 days, but none that the cloud still needs to hear of. */
export const dropOldTombstones =
  (): Thunk<Promise<void>> =>
  async (_dispatch, getState, { ledger, buffer, services }) => {
    const oldest = services.device.now() - TOMBSTONE_LIFE;
    const alone = getState().status.sync.mode === 'off';
    const expired = [...ledger.tombstones].filter(
      (entry) =>
        (entry.deletedAt ?? 0) < oldest &&
        tombstoneExpires(entry) &&
        (entry.state === 'synced' || (alone && entry.state === 'new')),
    );
    if (expired.length === 0) return;
    ledger.forget(expired);
    await buffer.flush();
  };
