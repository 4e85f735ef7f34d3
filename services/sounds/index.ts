import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  checkSoundSize,
  importedSound,
  soundFormatOf,
} from '@/domain/soundFiles';
import { system } from '@/services/alerts/phone/system';
import type { SoundService } from '@/services/interfaces/sounds';
import { storedFile, storeFile } from './phone/files';
import { measure, prepare } from './phone/players';
import { oneAtATime } from './playback';

async function pick(id: string) {
  const { assets } = await getDocumentAsync({
    type: 'audio/*',
    copyToCacheDirectory: true,
  });
  const picked = assets?.[0];
  if (!picked) return undefined;

  const copy = new File(picked.uri);
  try {
    checkSoundSize(copy.size);
    // iOS chooses its decoder by the extension, so that has to be the true one.
    copy.rename(`${id}.${soundFormatOf(await copy.bytes())}`);
    const sound = importedSound(id, picked.name, await measure(copy.uri));
    return { ...sound, localUri: await storeFile(copy, id) };
  } finally {
    if (copy.exists) copy.delete();
  }
}

export function createSoundService(): SoundService {
  return {
    pick,
    async remove(sound) {
      storedFile(sound)?.delete();
      await system.deleteChannel?.(sound);
    },
    play: oneAtATime(prepare),
  };
}
