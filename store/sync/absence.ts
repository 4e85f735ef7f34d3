import { tombstoneExpires } from '@/domain/records/versions';
import type { Entry } from '../persistence/entries';

/** Every account has these under the same IDs, so they don't tell accounts apart. */
export const isSingleton = ({ kind }: Entry) =>
  kind === 'settings' || kind === 'cleared';

/**
 * Sets the records that were once in the cloud beside what it holds now. Absence
 * is never deletion: it only raises a question for the person.
 */
export function findAbsent(entries: Entry[], inventory: ReadonlySet<string>) {
  const absent: Entry[] = [];
  let shared = false;
  for (const entry of entries) {
    if (entry.state === 'new') continue;
    if (inventory.has(entry.ref)) shared ||= !isSingleton(entry);
    else if (!entry.deleted || !tombstoneExpires(entry)) absent.push(entry);
  }
  const count = absent.filter(
    (entry) =>
      !entry.deleted && !isSingleton(entry) && entry.kind !== 'receipt',
  ).length;
  return {
    absent,
    question: absent.length ? { count, otherAccount: !shared } : undefined,
  };
}
