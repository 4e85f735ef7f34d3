import {
  compareVersions,
  refOf,
  TOMBSTONE_LIFE,
  tombstoneExpires,
  versionOf,
} from '@/domain/records/versions';
import { SyncError } from '@/services/interfaces/sync';

const copy = (value) => JSON.parse(JSON.stringify(value));

/** A stand-in for iCloud: a list in memory. `connect` gives one device's `SyncStore`. */
export function createMemoryCloud(now = () => 0) {
  let count = 0;
  const hints = new Set();
  const cloud = {
    list: [],
    /** Every version that was ever pushed. */
    writes: [],
    hinting: true,

    /** Puts anything in the list, as a faulty or newer release might. */
    inject(record) {
      cloud.list = cloud.list.filter(
        (item) => refOf(item.record) !== refOf(record),
      );
      cloud.list.push({ place: ++count, at: now(), record: copy(record) });
    },

    connect() {
      const link = {
        offline: false,
        refusing: false,
        signedOut: false,
        async pull(since = '0') {
          reach();
          cloud.list = cloud.list.filter(
            ({ record, at }) =>
              !(
                record.deletedAt &&
                tombstoneExpires(record) &&
                now() - at > TOMBSTONE_LIFE
              ),
          );
          return {
            records: cloud.list
              .filter(({ place }) => place > Number(since))
              .map(({ record }) => copy(record)),
            cursor: String(count),
            inventory: new Map(
              cloud.list.map(({ record }) => [refOf(record), record.updatedAt]),
            ),
            pending: 0,
          };
        },
        async push(records) {
          reach();
          if (link.refusing) throw new SyncError('refused');
          for (const record of records) {
            cloud.writes.push(record);
            const held = cloud.list.find(
              (item) => refOf(item.record) === refOf(record),
            );
            if (
              !held ||
              compareVersions(versionOf(record), versionOf(held.record)) > 0
            )
              cloud.inject(record);
          }
          for (const other of cloud.hinting ? hints : []) {
            if (other !== link && !other.offline) other.hint();
          }
        },
        onChange(hint) {
          link.hint = hint;
          hints.add(link);
        },
      };
      function reach() {
        if (link.signedOut) throw new SyncError('signed-out');
        if (link.offline) throw new SyncError('offline');
      }
      return link;
    },
  };
  return cloud;
}
