import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { centre } from '../phone/alerts/notificationCentre';
import {
  converter,
  filesOnPhone,
  importFile,
  launch,
  notifyKit,
  planned,
} from '../phone/sounds/phone';

test.each(['short.wav', 'short.mp3', 'short.m4a'])(
  '%s is converted into Library/Sounds, and its alert names the bare file',
  async (name) => {
    const imported = await importFile(name);
    expect(converter.SoundConverter.writeCaf).toHaveBeenCalledWith(
      `file:///mock/cache/${name.replace('short', 'mine')}`,
      'file:///mock/Library/Sounds/mine.caf',
    );
    await launch().alerts.replaceAll(planned({ imported }));
    expect(centre.pending.get('s:b0:start').content.sound).toBe('mine.caf');
    expect(notifyKit.getNotificationSettings).not.toHaveBeenCalled();
  },
);

test('a conversion that stops halfway leaves nothing', async () => {
  converter.SoundConverter.writeCaf.mockImplementation(async (_, target) => {
    new File(target).write('caff');
    throw new Error('The disk is full');
  });
  await expect(importFile('short.mp3')).rejects.toThrow('full');
  expect(filesOnPhone()).toEqual([]);
});

test('a build without the converter takes only WAV', async () => {
  converter.SoundConverter = null;
  await expect(importFile('short.mp3')).rejects.toThrow('only WAV');
  await importFile('short.wav');
  expect(filesOnPhone().map(({ uri }) => uri)).toEqual([
    'file:///mock/Library/Sounds/mine.wav',
  ]);
});

test("the settings link opens the app's page in Settings", async () => {
  await launch().alerts.openSettings('notifications');
  expect(Linking.openSettings).toHaveBeenCalled();
});
