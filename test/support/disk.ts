const never = () => new Promise(() => {});

/** A device's storage. It can fill up, fail, or have the app killed at its nth write. */
export function createDisk(pairs = []) {
  const disk = {
    data: new Map(pairs),
    writes: 0,
    reads: 0,
    failing: false,
    /** In characters. */
    capacity: Infinity,
    killAtWrite: Infinity,
    used: () =>
      [...disk.data].reduce(
        (sum, [key, value]) => sum + key.length + value.length,
        0,
      ),
    watchers: new Map(),

    /** The storage of one run of the app, which stops answering once `run.dead`. */
    open(run) {
      // One key at a time, as on iOS and the web.
      async function each(items, write) {
        for (const item of items) {
          if (!run.dead && ++disk.writes >= disk.killAtWrite) {
            disk.killAtWrite = Infinity;
            run.dead = true;
          }
          if (run.dead) return never();
          if (disk.failing) throw new Error('The disk failed');
          write(item);
        }
        disk.watchers.forEach(
          (onChange, other) => other !== run && !other.dead && onChange(),
        );
      }
      return {
        getAllKeys: async () => (run.dead ? never() : [...disk.data.keys()]),
        async multiGet(keys) {
          disk.reads += keys.length;
          return run.dead
            ? never()
            : keys.map((key) => [key, disk.data.get(key) ?? null]);
        },
        multiSet: (items) =>
          each(items, ([key, value]) => {
            const old = disk.data.get(key);
            const growth =
              old === undefined
                ? key.length + value.length
                : value.length - old.length;
            if (
              disk.capacity < Infinity &&
              disk.used() + growth > disk.capacity
            )
              throw new Error('The disk is full');
            disk.data.set(key, value);
          }),
        multiRemove: (keys) => each(keys, (key) => disk.data.delete(key)),
        watch: (onChange) => disk.watchers.set(run, onChange),
      };
    },
  };
  return disk;
}
