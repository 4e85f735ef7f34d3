import { DAY, HOUR, SECOND } from '@/domain/calendar';
import { parseJson } from '@/domain/json';
import { TOMBSTONE_LIFE, tombstoneExpires } from '@/domain/records/versions';
import type { Device } from '@/services/interfaces/device';
import {
  SyncError,
  type SyncFault,
  type SyncStore,
} from '@/services/interfaces/sync';
import type { Folder } from './folder';
import {
  bestFirst,
  fileNameFor,
  holdsItsVersion,
  parseFileName,
  type VersionFile,
} from './versionFiles';

/** A first sync of years of shifts comes in parts, each within a pull's time limit. */
const READS_PER_PULL = 100;
const TIME_FOR_READS = 10 * SECOND;
/** A removal can outrun the file that replaces it, so the new one gets a head start. */
const SUPERSEDED_LIFE = HOUR;

const failAs = (fault: SyncFault) => (error: unknown) => {
  throw error instanceof SyncError ? error : new SyncError(fault, error);
};

/** A `SyncStore` on a folder with no locks: each version is a file that never changes. */
export function createFolderStore(
  folder: Folder,
  { now, newId }: Pick<Device, 'now' | 'newId'>,
): SyncStore {
  const known = new Map<string, VersionFile | undefined>();
  /** Each record's files, best first. */
  const records = new Map<string, VersionFile[]>();

  function refile(file: VersionFile | undefined, present: boolean) {
    if (!file) return;
    const files = records.get(file.ref)?.filter((old) => old !== file) ?? [];
    if (present) files.push(file);
    if (files.length > 0) records.set(file.ref, files.sort(bestFirst));
    else records.delete(file.ref);
  }

  async function survey() {
    const names = await folder.list().catch(failAs('unreadable'));
    for (const name of names) {
      if (known.has(name)) continue;
      known.set(name, parseFileName(name));
      refile(known.get(name), true);
    }
    if (known.size === names.length) return;
    const listed = new Set(names);
    for (const [name, file] of known) {
      if (listed.has(name)) continue;
      known.delete(name);
      refile(file, false);
    }
  }

  /** The files of one record that have had their day, given that the best is whole. */
  function spent(files: VersionFile[]) {
    const best = files[0]!;
    if (files.length === 1 && !best.deleted) return [];
    const age = now() - best.writtenAt;
    if (files.length > 1) return age > SUPERSEDED_LIFE ? files.slice(1) : [];
    return age > TOMBSTONE_LIFE && tombstoneExpires(best) ? files : [];
  }

  async function pull(since = '') {
    await survey();
    const inventory = new Map<string, number>();
    records.forEach((files, ref) => inventory.set(ref, files[0]!.updatedAt));
    const deadline = now() + TIME_FOR_READS;
    const groups = [...records.values()];
    const seen = new Set(since.split(' '));
    const found: unknown[] = [];
    const damaged: unknown[] = [];
    let pending = 0;

    async function read(file: VersionFile) {
      const text =
        found.length < READS_PER_PULL && now() < deadline
          ? await folder.read(file.name).catch(() => undefined)
          : undefined;
      const content = parseJson(text ?? '');
      if (holdsItsVersion(file, content)) {
        found.push(content);
        seen.add(file.tag);
      } else if (text !== undefined && now() - file.writtenAt > DAY) {
        // No longer "half written". It is still tried on each pull.
        damaged.push({ file: file.name, text: text.slice(0, 10_000) });
      } else {
        pending += 1;
      }
    }

    const unread = groups
      .filter((files) => !seen.has(files[0]!.tag))
      .sort((a, b) => b[0]!.updatedAt - a[0]!.updatedAt);
    for (const files of unread) {
      // Until the best version can be read, the next best is worth having.
      for (const file of files) {
        if (!seen.has(file.tag)) await read(file);
        if (seen.has(file.tag)) break;
      }
    }

    const tags: string[] = [];
    const removals: VersionFile[] = [];
    for (const files of groups) {
      const best = files.find(({ tag }) => seen.has(tag));
      if (best) tags.push(best.tag);
      if (best === files[0]) removals.push(...spent(files));
    }
    await Promise.allSettled(removals.map(({ name }) => folder.remove(name)));
    return {
      records: [...found, ...damaged],
      cursor: found.length > 0 ? tags.join(' ') : since,
      inventory,
      pending,
    };
  }

  return {
    pull,
    async push(versions) {
      for (const record of versions) {
        const name = fileNameFor(record, now(), newId().slice(-10));
        await folder
          .write(name, JSON.stringify(record))
          .catch(failAs('refused'));
      }
      folder.announce?.();
    },
    onChange: (hint) => folder.watch?.(hint),
  };
}
