import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskFolder } from '@/integrations/diskFolder';
import { createFolderStore } from '@/integrations/folderStore';

/** A cloud of real files. `connect` gives one device's `SyncStore`, with its `folder`. */
export function createFileCloud(now) {
  const path = mkdtempSync(join(tmpdir(), 'kettletime-'));
  return {
    path,
    connect(place = path) {
      const folder = createDiskFolder(place);
      return {
        ...createFolderStore(folder, { now, newId: randomUUID }),
        folder,
      };
    },
    remove: () => rmSync(path, { recursive: true, force: true }),
  };
}

/** A `SyncStore` on a folder in memory that starts with these names and texts. */
export function storeHolding(world, entries) {
  const files = new Map(entries);
  const folder = {
    list: async () => [...files.keys()],
    read: async (name) => files.get(name),
    write: async (name, text) => void files.set(name, text),
    remove: async (name) => void files.delete(name),
  };
  return createFolderStore(folder, {
    now: () => world.now,
    newId: world.newId,
  });
}
