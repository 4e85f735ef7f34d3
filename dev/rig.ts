import { createFolderStore } from '@/integrations/folderStore';
import type { Services } from '@/services/interfaces';
import type { Device, DevicePlatform } from '@/services/interfaces/device';
import { asStored, pastShifts } from './history';
import { createLocalBilling } from './standins/billing';
import { createBrowserCloud } from './standins/cloud';
import { normalConditions, type Conditions } from './standins/conditions';
import { createLocalPush } from './standins/push';
import { createStoragePart } from './standins/storage';

const TEN_YEARS_OF_SHIFTS = 2600;

/**
 * The device's real services with stand-ins for billing, push and the cloud, and
 * the levers that the dev panel pulls. With a `role`, this tab is that device.
 */
export function createRig(real: Services, role?: DevicePlatform) {
  const conditions = normalConditions();
  const storage = createStoragePart(real.storage, role ? `${role}:` : '');
  const billing = createLocalBilling(storage, conditions);
  const onVisible: ((visible: boolean) => void)[] = [];
  // The app asks its services again whenever it comes to the front.
  const wake = () => onVisible.forEach((handler) => handler(true));
  const device: Device = {
    ...real.device,
    platform: role ?? 'phone',
    onVisibilityChange(handler) {
      onVisible.push(handler);
      real.device.onVisibilityChange(handler);
    },
  };
  const tabs = role && new BroadcastChannel('dev.push');

  const services: Services = {
    ...real,
    device,
    storage,
    billing,
    push: createLocalPush(real.storage, device, conditions, tabs),
    sync: role && createFolderStore(createBrowserCloud(conditions), device),
  };

  return {
    services,
    role,
    conditions,
    setConditions(change: Partial<Conditions>) {
      Object.assign(conditions, change);
      wake();
    },
    lapsePro: () => billing.lapse().then(wake),
    async seedHistory() {
      const moment = { now: device.now(), zone: device.zone() };
      let count = 0;
      // The same IDs each time, so that a second press doubles nothing.
      const newId = () =>
        `00000000-0000-4000-8000-${String(count++).padStart(12, '0')}`;
      await storage
        .multiSet(asStored(pastShifts(TEN_YEARS_OF_SHIFTS, moment, newId)))
        .finally(storage.notify);
    },
  };
}

export type Rig = ReturnType<typeof createRig>;
