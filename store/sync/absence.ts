import { tombstoneExpires } from '@/domain/records/versions';
import type { Pulled } from '@/services/interfaces/sync';
import type { Entry } from '../persistence/entries';

/** Records that the person does not see as items. They don't tell accounts apart either. */
export const isPreference = ({ kind }: Entry) =>
  kind === 'settings' || kind === 'cleared';

/**
 * Sets the records that were once in the cloud beside what it holds now. Absence
 * is never deletion: it only raises a question for the person.
 */
export function findAbsent(entries: Entry[], inventory: Pulled['inventory']) {
  const absent: Entry[] = [];
  /** Synced to another account meanwhile, so this one has an older version. */
  const behind: Entry[] = [];
  let shared = false;
  for (const entry of entries) {
    if (entry.state === 'new') continue;
    const stamp = inventory.get(entry.ref);
    if (stamp === undefined) {
      if (!entry.deleted || !tombstoneExpires(entry)) absent.push(entry);
    } else {
      shared ||= !isPreference(entry);
      if (entry.state === 'synced' && stamp < entry.updatedAt)
        behind.push(entry);
    }
  }
  const count = absent.filter(
    (entry) =>
      !entry.deleted && !isPreference(entry) && entry.kind !== 'receipt',
  ).length;
  return {
    absent,
    behind,
    question: absent.length ? { count, otherAccount: !shared } : undefined,
  };
}
