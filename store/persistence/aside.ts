import type { WriteBuffer } from './buffer';

const PREFIX = 'kt.aside/';

/** Where what can't be read is kept, as it was found, so that the rest can load. */
export function createAside(
  buffer: WriteBuffer,
  onCount: (count: number) => void,
) {
  let kept = new Set<string>();
  return {
    count(keys: string[]) {
      kept = new Set(keys.filter((key) => key.startsWith(PREFIX)));
      onCount(kept.size);
    },
    keep(name: string, text: string) {
      if (kept.has(PREFIX + name)) return;
      buffer.set(PREFIX + name, text);
      onCount(kept.add(PREFIX + name).size);
    },
  };
}

export type Aside = ReturnType<typeof createAside>;
