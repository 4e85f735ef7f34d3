import { readFileSync } from 'node:fs';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import notifyKit from 'react-native-notify-kit';
import { pendingAlerts } from '@/domain/alerts';
import { timelineOf } from '@/domain/shift/timeline';
import { createAlertService } from '@/services/alerts';
import { createSoundService } from '@/services/sounds';
import { aShift, at, GB, LONDON } from '../../support/builders';
import { centre, resetCentre } from '../alerts/notificationCentre';
import { speaker } from './speaker';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../alerts/notificationCentre').centre.api,
);
jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('./speaker'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/modules/sound-converter', () => ({}));
// Jest would give every asset the same number.
jest.mock('@/assets/sounds/kettle.wav', () => 'kettle.wav');
jest.mock('@/assets/sounds/klaxon.wav', () => 'klaxon.wav');

export { notifyKit };
export const converter = jest.requireMock('@/modules/sound-converter');
export const today = (clock) => at(`2027-01-12 ${clock}`);

const filesIn = (folder) =>
  folder.exists
    ? folder
        .list()
        .flatMap((item) => (item instanceof File ? item : filesIn(item)))
    : [];
export const filesOnPhone = () =>
  [Paths.cache, Paths.document, new Directory('file:///mock/Library')].flatMap(
    filesIn,
  );

beforeEach(() => {
  jest.useFakeTimers({ now: today('11:57') });
  resetCentre();
  speaker.reset();
  filesOnPhone().forEach((file) => file.delete());
  converter.SoundConverter = {
    writeCaf: jest.fn((from, to) => new File(from).copy(new File(to))),
  };
  Object.defineProperty(File.prototype, 'contentUri', {
    configurable: true,
    get() {
      return `content://files/${this.name}`;
    },
  });
  notifyKit.getNotificationSettings.mockResolvedValue({
    android: { alarm: 1 },
  });
  notifyKit.createChannel
    .mockReset()
    .mockImplementation((channel) => centre.addChannel(channel.id, channel));
});

/** The services as each launch of the app makes them. */
export function launch() {
  const sounds = createSoundService();
  return { sounds, alerts: createAlertService(sounds) };
}

export const fixture = (name) =>
  new Uint8Array(readFileSync(`test/fixtures/sounds/${name}`));

/** Picks a file, or none, to be stored under the ID "mine". */
export function importFile(name, content = name && fixture(name)) {
  const copy = new File(Paths.cache, `picked.${name?.split('.').pop()}`);
  if (name) copy.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: !name,
    assets: name ? [{ name, uri: copy.uri }] : null,
  });
  return launch().sounds.pick('mine');
}

/** What should be pending now for a 09:00 to 17:00 shift, "s", with a 2-minute warning. */
export function planned({
  breaks = [{ at: '12:00', length: 5 }],
  imported,
  ...settings
} = {}) {
  const moment = { now: Date.now(), zone: LONDON };
  return pendingAlerts({
    timelines: [timelineOf(aShift({ id: 's', breaks }), moment)],
    pushed: {},
    settings: { warningMinutes: 2, soundStart: imported?.id, ...settings },
    importedSounds: imported ? [imported] : [],
    moment,
    locale: GB,
  }).alerts;
}
