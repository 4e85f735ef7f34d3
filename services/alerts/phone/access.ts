import * as Notifications from 'expo-notifications';
import { DEFAULT_SOUNDS } from '@/domain/sounds';
import type { AlertAccess } from '@/services/interfaces/alerts';
import { system } from './system';

export function createAccess() {
  let answered = false;

  async function getPermission(): Promise<AlertAccess['permission']> {
    if (await system.isBlocked?.()) return 'denied';
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later say "denied" before the person has been asked.
    const unasked = status === 'denied' && canAskAgain && !answered;
    return unasked ? 'undetermined' : status;
  }

  return {
    getAccess: async (): Promise<AlertAccess> => ({
      permission: await getPermission(),
      exact: await system.isExact(),
    }),
    async requestPermission() {
      // Android shows its prompt only once the app has a channel.
      await system.createChannel?.(DEFAULT_SOUNDS.start);
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      answered = true;
    },
  };
}
