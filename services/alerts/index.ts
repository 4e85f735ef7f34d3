import { setNotificationHandler } from 'expo-notifications';
import type { AlertService } from '@/services/interfaces/alerts';
import type { SoundService } from '@/services/interfaces/sounds';
import { createAccess } from './phone/access';
import { onCommand } from './phone/commands';
import { createScheduler } from './phone/scheduler';
import { system } from './phone/system';

// Without a prompt answer, an alert that comes while the app is open is not shown.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** A phone's system plays the sounds itself; only the web twin needs the service. */
export function createAlertService(_sounds: SoundService): AlertService {
  const access = createAccess();
  return {
    ...access,
    openSettings: system.openSettings,
    replaceAll: createScheduler(access.getAccess),
    onCommand,
  };
}
