import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { SECOND } from '@/domain/calendar';
import type { Sound } from '@/domain/sounds';
import { builtInAsset } from '../builtIn';
import { whenLoaded, type Playback } from '../playback';
import { storedFile } from './files';

/** A player that fails before it has a listener never says so. */
const LOAD_LIMIT = 10 * SECOND;

function open(source: string | number) {
  const player = createAudioPlayer(source);
  let giveUp = () => {};
  const timer = setTimeout(() => giveUp(), LOAD_LIMIT);
  const loaded = new Promise<void>((resolve, reject) => {
    giveUp = () => reject(new Error('The sound did not load.'));
    whenLoaded(player).then(resolve, reject);
  }).finally(() => clearTimeout(timer));

  function close() {
    giveUp();
    // A released player throws when read, so no late update may reach it.
    player.removeAllListeners('playbackStatusUpdate');
    // On iOS a pause ends the audio session, under the next sound too; release stops it.
    if (Platform.OS !== 'ios') player.pause();
    player.remove();
    player.release();
  }
  return { player, loaded, close };
}

/** A file's length in seconds, or undefined if the phone can't play it. */
export function measure(uri: string) {
  const { player, loaded, close } = open(uri);
  return loaded
    .then(
      () => player.duration,
      () => undefined,
    )
    .finally(close);
}

export async function prepare(sound: Sound) {
  const source = builtInAsset(sound.id) ?? storedFile(sound)?.uri;
  if (!source) throw new Error(`The file of sound "${sound.id}" is missing.`);
  // Someone who taps a sound wants to hear it, over their music too.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
  return (): Playback => {
    const { player, loaded, close } = open(source);
    return { started: loaded.then(() => player.play()), stop: close };
  };
}
