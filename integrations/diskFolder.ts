import { watch, type FSWatcher } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { SyncError } from '@/services/interfaces/sync';
import { namesBehindPlaceholders, type Folder } from './folder';

const hasCode = (error: unknown, code: string) =>
  (error as NodeJS.ErrnoException).code === code;

/**
 * A `Folder` of plain files. The folder is made if its parent exists; a missing
 * parent means that no one is signed in. `download` asks the system for a file.
 */
export function createDiskFolder(
  path: string,
  download?: (file: string) => void,
): Folder & { close(): void } {
  let onChange: (() => void) | undefined;
  let watcher: FSWatcher | undefined;

  function close() {
    watcher?.close();
    watcher = undefined;
  }

  return {
    async list() {
      await mkdir(path).catch((error: unknown) => {
        if (hasCode(error, 'EEXIST')) return;
        close();
        throw hasCode(error, 'ENOENT') ? new SyncError('signed-out') : error;
      });
      // Only a folder that exists can be watched.
      if (onChange) {
        watcher ??= watch(path, { persistent: false }, () => onChange?.()).on(
          'error',
          close,
        );
      }
      return namesBehindPlaceholders(await readdir(path));
    },
    read: (name) =>
      readFile(join(path, name), 'utf8').catch((error: unknown) => {
        if (!hasCode(error, 'ENOENT')) throw error;
        download?.(join(path, name));
        return undefined;
      }),
    async write(name, text) {
      // iCloud leaves a `.nosync` file alone, so no half-written one travels.
      const draft = join(path, `${name}.nosync`);
      await writeFile(draft, text, { flush: true });
      await rename(draft, join(path, name));
    },
    remove: (name) => rm(join(path, name), { force: true }),
    watch(handler) {
      onChange = handler;
    },
    close,
  };
}
