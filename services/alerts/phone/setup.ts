import type { PendingAlert } from '@/domain/alerts';
import type { Sound } from '@/domain/sounds';
import { storedFile } from '@/services/sounds/phone/files';
import { registerActions } from './commands';
import { system } from './system';

/** What must exist before an alert is scheduled. Each part is tried until it has worked once. */
export function createSetup() {
  const done = new Set<string>();

  async function once(key: string, task: () => Promise<unknown> | undefined) {
    if (done.has(key)) return;
    await task();
    done.add(key);
  }

  async function ready(sound: Sound) {
    await once(`channel ${sound.id}`, () => system.createChannel?.(sound));
    return sound;
  }

  return {
    actions: () => once('actions', registerActions),
    /** Gives the alert's own sound if that can ring, or else its fallback. */
    sound: async ({ sound, fallback }: PendingAlert) =>
      sound.builtIn || storedFile(sound)
        ? ready(sound).catch(() => ready(fallback))
        : ready(fallback),
  };
}
