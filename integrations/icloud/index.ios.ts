import { getNetworkStateAsync } from 'expo-network';
import {
  CloudKVStorage,
  CloudStorage,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import type { Device } from '@/services/interfaces/device';
import { SyncError, type SyncStore } from '@/services/interfaces/sync';
import { namesBehindPlaceholders, type Folder } from '../folder';
import { createFolderStore } from '../folderStore';

/** The one scope that a Mac can see. */
const SCOPE = CloudStorageScope.Documents;
const HINT_KEY = 'changed';

export function createICloudStore(device: Device): SyncStore | undefined {
  const folder: Folder = {
    async list() {
      if (!(await CloudStorage.isCloudAvailable())) {
        throw new SyncError('signed-out');
      }
      // Offline, iCloud Drive takes a file without a word, and "up to date" would be untrue.
      if ((await getNetworkStateAsync()).isConnected === false) {
        throw new SyncError('offline');
      }
      await CloudStorage.mkdir('/', SCOPE);
      return namesBehindPlaceholders(await CloudStorage.readdir('/', SCOPE));
    },
    read: (name) =>
      CloudStorage.readFile(name, SCOPE).catch(async () => {
        await CloudStorage.triggerSync(name, SCOPE);
        return undefined;
      }),
    write: (name, text) => CloudStorage.writeFile(name, text, SCOPE),
    remove: (name) => CloudStorage.unlink(name, SCOPE),
    // Files raise no events, but the key-value store does, also on a change of account.
    announce() {
      CloudKVStorage.setItem(HINT_KEY, device.newId()).catch(() => undefined);
    },
    watch(onChange) {
      CloudKVStorage.subscribeToExternalChanges(() => onChange());
      CloudStorage.getDefaultInstance().subscribeToCloudAvailability(() =>
        onChange(),
      );
    },
  };
  return createFolderStore(folder, device);
}
