import { getDocumentAsync } from 'expo-document-picker';
import { del, keys, set } from 'idb-keyval';
import {
  checkSoundSize,
  importedSound,
  soundFormatOf,
} from '@/domain/soundFiles';
import { BUILT_IN_SOUNDS, type Sound } from '@/domain/sounds';
import { oneAtATime } from '../playback';
import { closePlayer, importedFiles, playerFor } from './players';

const MIME_TYPES = { wav: 'audio/wav', mp3: 'audio/mpeg', m4a: 'audio/mp4' };

/** Decodes at a low rate, since only the length is wanted. */
const measure = (content: ArrayBuffer) =>
  new OfflineAudioContext(1, 1, 8000).decodeAudioData(content).then(
    ({ duration }) => duration,
    () => undefined,
  );

export async function pick(id: string) {
  const { assets } = await getDocumentAsync({
    type: ['audio/*', '.wav', '.mp3', '.m4a'],
    base64: false,
  });
  const picked = assets?.[0];
  if (!picked?.file) return undefined;
  URL.revokeObjectURL(picked.uri);

  checkSoundSize(picked.file.size);
  const content = await picked.file.arrayBuffer();
  const type = MIME_TYPES[soundFormatOf(new Uint8Array(content))];
  // Copied first, because decoding empties the buffer.
  const copy = new Blob([content], { type });
  const sound = importedSound(id, picked.name, await measure(content));
  await set(id, copy, importedFiles);
  playerFor(id);
  return sound;
}

export async function remove({ id }: Sound) {
  await del(id, importedFiles);
  await closePlayer(id);
}

/** By an alert's time the network may be gone, and a hidden tab may not load audio. */
export async function preload() {
  BUILT_IN_SOUNDS.forEach(({ id }) => playerFor(id));
  (await keys<string>(importedFiles)).forEach((id) => playerFor(id));
}

export const play = oneAtATime(async ({ id }) => {
  const { player, loaded } = await playerFor(id);
  await player.seekTo(0);
  return () => {
    player.play();
    if (player.paused) throw new Error('The browser blocked the sound.');
    return { started: loaded, stop: () => player.pause() };
  };
});
