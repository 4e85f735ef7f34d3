import type { KeyValueStore } from '@/services/interfaces/storage';

/**
 * Storage whose changes apply at once in memory and wait there until a flush
 * has written them. New keys are written before old ones are removed, so a kill
 * at any point leaves each record old or new.
 */
export function createBuffer(
  storage: KeyValueStore,
  onFlush: (written: boolean) => void,
) {
  const sets = new Map<string, string>();
  const removals = new Set<string>();
  const expendable = new Set<string>();

  let last: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>) {
    const run = last.then(task);
    last = run.catch(() => undefined);
    return run;
  }

  async function write() {
    const pairs = [...sets];
    const old = [...removals];
    if (pairs.length > 0) {
      await storage.multiSet(pairs).catch(async (error: unknown) => {
        // On a full disk, deleting must make room before it needs any.
        const room = old.filter((key) => expendable.has(key));
        if (room.length === 0) throw error;
        await storage.multiRemove(room);
        await storage.multiSet(pairs);
      });
    }
    for (const [key, value] of pairs) {
      if (sets.get(key) === value) sets.delete(key);
    }
    if (old.length > 0) await storage.multiRemove(old);
    for (const key of old) {
      removals.delete(key);
      expendable.delete(key);
    }
  }

  return {
    set(key: string, value: string) {
      removals.delete(key);
      sets.set(key, value);
    },

    /** An `unwanted` key holds something deleted, and may go before its successor is written. */
    remove(key: string, unwanted = false) {
      sets.delete(key);
      removals.add(key);
      if (unwanted) expendable.add(key);
    },

    async get(keys: string[]) {
      const early = keys.map((key) => sets.get(key));
      const stored = new Map(keys.length ? await storage.multiGet(keys) : []);
      return keys.map(
        (key, index) =>
          sets.get(key) ?? early[index] ?? stored.get(key) ?? undefined,
      );
    },

    /** Runs `task` on every key, with no write landing in between. */
    withKeys: <T>(task: (keys: string[]) => T) =>
      inTurn(async () => {
        const stored = await storage.getAllKeys();
        const kept = stored.filter((k) => !removals.has(k) && !sets.has(k));
        return task([...kept, ...sets.keys()]);
      }),

    /** True once everything so far is on the disk. What fails stays for the next flush. */
    async flush() {
      const written = await inTurn(write).then(
        () => true,
        () => false,
      );
      onFlush(written);
      return written;
    },

    /** Writes keys that are not there yet: all of them, or none and rejects. */
    addAll: (pairs: [string, string][]) =>
      inTurn(() =>
        storage.multiSet(pairs).catch(async (error: unknown) => {
          await storage.multiRemove(pairs.map(([key]) => key));
          throw error;
        }),
      ),
  };
}

export type WriteBuffer = ReturnType<typeof createBuffer>;
