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
import { createSurvey } from './survey';
import { fileNameFor, holdsItsVersion, type VersionFile } from './versionFiles';

/** A first sync of years of shifts comes in parts, each within a pull's time limit. */
const READS_PER_PULL = 100;
const TIME_FOR_READS = 10 * SECOND;
/** A removal can outrun the file that replaces it, so the new one gets a head start. */
const SUPERSEDED_LIFE = HOUR;

const failAs = (fault: SyncFault) => (error: unknown) => {
  throw error instanceof SyncError ? error : new SyncError(fault, error);
};

/** Where a cursor stands. */
interface Progress {
  cursor: string;
  /** The tags that it lists. */
  seen: Set<string>;
  /** The records that have a file to read, or one to remove in time. */
  unsettled: Set<string>;
}

/** A `SyncStore` on a folder with no locks: each version is a file that never changes. */
export function createFolderStore(
  folder: Folder,
  { now, newId }: Pick<Device, 'now' | 'newId'>,
): SyncStore {
  let last: Progress | undefined;
  const { records, inventory, update } = createSurvey((file, present) => {
    last?.unsettled.add(file.ref);
    if (!present) last?.seen.delete(file.tag);
  });
  let pulls = 0;

  function progressAt(cursor: string): Progress {
    const listed = new Set(cursor.split(' '));
    const tags = [...records.values()].flat().map(({ tag }) => tag);
    const seen = new Set(tags.filter((tag) => listed.has(tag)));
    return { cursor, seen, unsettled: new Set(records.keys()) };
  }

  /** The files of one record that have had their day, given that the best is whole. */
  function spent(files: VersionFile[]) {
    const best = files[0]!;

    const age = now() - best.writtenAt;
    if (files.length > 1) return age > SUPERSEDED_LIFE ? files.slice(1) : [];
    const expires = best.deleted && tombstoneExpires(best);
    return expires && age > TOMBSTONE_LIFE ? files : [];
  }

  async function pull(since = '') {
    update(await folder.list().catch(failAs('unreadable')));
    const { seen, unsettled } =
      last?.cursor === since ? last : progressAt(since);
    // A pull that was given up on may still be running. It must not move this one's cursor.
    last = undefined;
    const turn = ++pulls;
    const groups = [...unsettled]
      .map((ref) => records.get(ref))
      .filter((files) => files !== undefined);
    const deadline = now() + TIME_FOR_READS;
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

    const removals = groups
      .filter((files) => seen.has(files[0]!.tag))
      .flatMap(spent);
    await Promise.allSettled(removals.map(({ name }) => folder.remove(name)));

    const cursor = found.length > 0 ? [...seen].join(' ') : since;
    const open = groups.filter(
      ([best, older]) => older || best!.deleted || !seen.has(best!.tag),
    );
    if (turn === pulls)
      last = {
        cursor,
        seen,
        unsettled: new Set(open.map((files) => files[0]!.ref)),
      };
    return { records: [...found, ...damaged], cursor, inventory, pending };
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
