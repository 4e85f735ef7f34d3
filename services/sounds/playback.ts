import type { AudioPlayer } from 'expo-audio';
import type { Sound } from '@/domain/sounds';
import type { SoundService } from '@/services/interfaces/sounds';

export interface Playback {
  /** Rejects if the sound can't be heard. */
  started: Promise<void>;
  stop(): void;
}

/** expo-audio tells of a bad file only through a status update. */
export const whenLoaded = (player: AudioPlayer) =>
  new Promise<void>((resolve, reject) => {
    const updates = player.addListener('playbackStatusUpdate', ({ error }) =>
      check(error),
    );
    function check(error?: string | null) {
      if (!error && !player.isLoaded) return;
      updates.remove();
      if (error) reject(new Error(error));
      else resolve();
    }
    check();
  });

/** Builds `play` from `prepare`, which readies a sound and gives a way to start it. */
export function oneAtATime(
  prepare: (sound: Sound) => Promise<() => Playback>,
): SoundService['play'] {
  let current: Playback | undefined;
  let latest = 0;

  return (sound, fallback) => {
    const turn = ++latest;
    async function attempt(choice: Sound) {
      if (turn !== latest) return;
      const previous = current;
      current = undefined;
      previous?.stop();
      const start = await prepare(choice);
      if (turn !== latest) return;
      current = start();
      await current.started;
    }
    return attempt(sound).catch(() => attempt(fallback));
  };
}
