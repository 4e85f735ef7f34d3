import { SECOND } from '@/domain/calendar';
import type { SoundService } from '@/services/interfaces/sounds';

const AFTER_FIRST_SCREEN = 3 * SECOND;

const load = () => import('./browser');

export function createSoundService(): SoundService {
  // Whatever fails to load early is tried again when it is played.
  const preload = () =>
    load()
      .then((sounds) => sounds.preload())
      .catch(() => {});
  setTimeout(preload, AFTER_FIRST_SCREEN);
  window.addEventListener('click', preload, { once: true, capture: true });
  window.addEventListener('online', preload);

  return {
    pick: async (id) => (await load()).pick(id),
    remove: async (sound) => (await load()).remove(sound),
    play: async (sound, fallback) => (await load()).play(sound, fallback),
  };
}
