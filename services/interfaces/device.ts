import type { Instant } from '@/domain/calendar';
import type { Locale } from '@/domain/format';

export type DevicePlatform = 'phone' | 'tablet' | 'desktop';

/** What the app asks of the device that it runs on. */
export interface Device {
  platform: DevicePlatform;
  now(): Instant;
  zone(): string;
  locale(): Locale;
  /** A new UUID. */
  newId(): string;
  /** Runs `task` once after a delay. Returns a way to cancel it. */
  after(ms: number, task: () => void): () => void;
  isVisible(): boolean;
  onVisibilityChange(handler: (visible: boolean) => void): void;
  onReconnect(handler: () => void): void;
  /** The system runs `task` now and then while the app is closed, if it likes. */
  onBackgroundRefresh?(task: () => Promise<void>): void;
}
