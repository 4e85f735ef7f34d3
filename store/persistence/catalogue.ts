import { shelfOf, type Entry } from './entries';

/** The entries in memory, filed so that no question needs a walk through all of history. */
export function createCatalogue() {
  const all = new Map<string, Entry>();
  const shelves = new Map<string, Set<Entry>>();
  const queued = new Set<Entry>();
  const tombstones = new Set<Entry>();

  function drop(entry: Entry) {
    all.delete(entry.ref);
    shelves.get(shelfOf(entry))?.delete(entry);
    queued.delete(entry);
    tombstones.delete(entry);
  }

  function file(entry: Entry) {
    const old = all.get(entry.ref);
    if (old) drop(old);
    all.set(entry.ref, entry);
    const shelf = shelfOf(entry);
    if (!shelves.get(shelf)?.add(entry)) shelves.set(shelf, new Set([entry]));
    if (entry.state !== 'synced') queued.add(entry);
    if (entry.deleted) tombstones.add(entry);
  }

  return {
    file,
    drop,
    queries: {
      entry: (ref: string) => all.get(ref),
      entries: () => [...all.values()],
      shelves: () => [...shelves.keys()],
      onShelf: (shelf: string) => [...(shelves.get(shelf) ?? [])],
      queued: queued as ReadonlySet<Entry>,
      tombstones: tombstones as ReadonlySet<Entry>,
    },
  };
}
