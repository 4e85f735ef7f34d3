import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Folder } from '@/integrations/folder';
import { SyncError } from '@/services/interfaces/sync';
import type { Conditions } from './conditions';

/** iCloud Drive for the tabs of one browser. The real folder store runs on it. */
export function createBrowserCloud(conditions: Conditions): Folder {
  const tabs = new BroadcastChannel('dev.cloud');
  const first = createStore('dev.cloud', 'files');
  const second = createStore('dev.other-cloud', 'files');

  function account() {
    if (conditions.cloud === 'signed-out') throw new SyncError('signed-out');
    if (conditions.offline || !navigator.onLine) throw new SyncError('offline');
    return conditions.cloud === 'other-account' ? second : first;
  }

  return {
    list: async () => keys<string>(account()),
    read: async (name) => get<string>(name, account()),
    async write(name, text) {
      if (conditions.cloud === 'refusing') throw new SyncError('refused');
      await set(name, text, account());
    },
    remove: async (name) => del(name, account()),
    announce: () => tabs.postMessage(null),
    watch: (onChange) => tabs.addEventListener('message', () => onChange()),
  };
}
