import type { Sound } from '@/domain/sounds';
import type { AlertService } from '@/services/interfaces/alerts';

/** How a notification names its sound. */
export interface Ring {
  file: string;
  channelId?: string;
}

/** What differs between iOS and Android. */
export interface AlertSystem {
  isExact(): Promise<boolean>;
  /** Whether a channel for break alerts has been turned off. */
  isBlocked?(): Promise<boolean>;
  openSettings: NonNullable<AlertService['openSettings']>;
  ringOf(sound: Sound, fallback: Sound): Ring;
  createChannel?(sound: Sound): Promise<unknown>;
  deleteChannel?(sound: Sound): Promise<void>;
}
