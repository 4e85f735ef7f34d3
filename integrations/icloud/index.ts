import type { Device } from '@/services/interfaces/device';
import type { SyncStore } from '@/services/interfaces/sync';

/** Android and the web have no iCloud, so sync is off there. */
export const createICloudStore = (_device: Device): SyncStore | undefined =>
  undefined;
