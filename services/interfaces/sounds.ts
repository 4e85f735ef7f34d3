import type { Sound } from '@/domain/sounds';

export interface SoundService {
  /**
   * Opens the file picker, and copies the chosen file into app storage under
   * `id`. Undefined if none was chosen. A bad file rejects with a `Refusal`
   * and leaves nothing behind.
   */
  pick(id: string): Promise<Sound | undefined>;
  remove(sound: Sound): Promise<void>;
  /** Stops what is playing and plays `sound`, or `fallback` if that fails. */
  play(sound: Sound, fallback: Sound): Promise<void>;
}
