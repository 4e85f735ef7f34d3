import type { AlertService } from './alerts';
import type { BillingService } from './billing';
import type { Device } from './device';
import type { FileService } from './files';
import type { Glance } from './glance';
import type { PushService } from './push';
import type { SoundService } from './sounds';
import type { KeyValueStore } from './storage';
import type { SyncStore } from './sync';

/** All that an entry point hands to `createApp`. */
export interface Services {
  device: Device;
  storage: KeyValueStore;
  alerts: AlertService;
  sounds: SoundService;
  files: FileService;
  glances: Glance[];
  billing?: BillingService;
  sync?: SyncStore;
  push?: PushService;
}
