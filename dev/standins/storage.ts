import type { KeyValueStore } from '@/services/interfaces/storage';

/** The part of `storage` under `prefix`, so that each tab can be a device of its own. */
export function createStoragePart(storage: KeyValueStore, prefix: string) {
  const inside = (key: string) => prefix + key;
  const outside = (key: string) => key.slice(prefix.length);
  let onChange: (() => void) | undefined;

  const part: KeyValueStore = {
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map(outside),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(inside))).map(
        ([key, value]) => [outside(key), value] as const,
      ),
    multiSet: (pairs) =>
      storage.multiSet(pairs.map(([key, value]) => [inside(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(inside)),
    watch(handler) {
      onChange = handler;
      storage.watch?.((key = prefix) => key.startsWith(prefix) && handler());
    },
  };
  return {
    ...part,
    /** Tells the app of a write made behind its back. */ notify: () =>
      onChange?.(),
  };
}
