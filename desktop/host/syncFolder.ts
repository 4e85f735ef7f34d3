import type { Folder } from '@/integrations/folder';
import { parseFileName } from '@/integrations/versionFiles';
import { SyncError } from '@/services/interfaces/sync';

/** The sync folder as the page may see it: records only, and only while online. */
export function guardFolder(
  folder: Folder | undefined,
  isOnline: () => boolean,
): Folder {
  function signedIn() {
    if (!folder) throw new SyncError('signed-out');
    return folder;
  }

  // Offline, iCloud Drive takes a file without a word, and "up to date" would be untrue.
  function online() {
    if (!isOnline()) throw new SyncError('offline');
    return signedIn();
  }

  return {
    async list() {
      // Listed first, so that someone who is signed out reads "Sync off", online or not.
      const names = await signedIn().list();
      online();
      return names.filter(parseFileName);
    },
    read: async (name) => signedIn().read(name),
    write: async (name, text) => online().write(name, text),
    remove: async (name) => signedIn().remove(name),
  };
}
