import * as Notifications from 'expo-notifications';
import notifyKit, {
  AndroidImportance,
  AndroidNotificationSetting,
} from 'react-native-notify-kit';
import { soundFileName } from '@/domain/soundFiles';
import type { Sound } from '@/domain/sounds';
import { storedFile } from '@/services/sounds/phone/files';
import type { AlertSystem } from './types';

const CHANNEL_PREFIX = 'alerts-';

/** A channel's sound can never change, so each sound has its own. */
const channelIdOf = (sound: Sound) => CHANNEL_PREFIX + sound.id;

async function createChannel(sound: Sound) {
  const id = channelIdOf(sound);
  const name = `Break alerts: ${sound.name}`;
  if (sound.builtIn) {
    return Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      sound: soundFileName(sound),
      enableVibrate: true,
    });
  }
  const file = storedFile(sound);
  if (!file) throw new Error('A channel made without its file stays silent.');
  // expo-notifications can give a channel only a bundled sound.
  return notifyKit.createChannel({
    id,
    name,
    importance: AndroidImportance.HIGH,
    sound: file.contentUri,
    vibration: true,
  });
}

export const system: AlertSystem = {
  async isExact() {
    const { android } = await notifyKit.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },
  isBlocked: async () =>
    (await notifyKit.getChannels()).some(
      ({ id, blocked }) => blocked && id.startsWith(CHANNEL_PREFIX),
    ),
  openSettings: (page) =>
    page === 'exact-alarms'
      ? notifyKit.openAlarmPermissionSettings()
      : notifyKit.openNotificationSettings(),
  ringOf: (sound, fallback) => ({
    channelId: channelIdOf(sound),
    // Android 7 has no channels and plays this, which must be bundled.
    file: soundFileName(sound.builtIn ? sound : fallback),
  }),
  createChannel,
  deleteChannel: (sound) =>
    Notifications.deleteNotificationChannelAsync(channelIdOf(sound)),
};
