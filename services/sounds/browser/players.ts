import { Asset } from 'expo-asset';
import { createAudioPlayer } from 'expo-audio';
import { createStore, get } from 'idb-keyval';
import { builtInAsset } from '../builtIn';
import { whenLoaded } from '../playback';

/** Imported files as blobs, by sound ID. */
export const importedFiles = createStore('kettletime-sounds', 'files');

// expo-audio drops the promise of play(), which rejects for a sound that is
// blocked or cut short. Both are handled from the player's state instead.
window.addEventListener('unhandledrejection', (event) => {
  const { reason } = event;
  if (reason instanceof DOMException && reason.message.includes('play()')) {
    event.preventDefault();
  }
});

async function read(id: string) {
  const asset = builtInAsset(id);
  if (!asset) return get<Blob>(id, importedFiles);
  const response = await fetch(Asset.fromModule(asset).uri);
  return response.ok ? response.blob() : undefined;
}

async function open(id: string) {
  const file = await read(id);
  if (!file) throw new Error(`The file of sound "${id}" is missing.`);
  const uri = URL.createObjectURL(file);
  const player = createAudioPlayer(uri);
  return { uri, player, loaded: whenLoaded(player) };
}

const players = new Map<string, ReturnType<typeof open>>();

/** A sound's player, which is kept for as long as it works. */
export function playerFor(id: string) {
  let opening = players.get(id);
  if (!opening) {
    opening = open(id);
    players.set(id, opening);
    opening.then(({ loaded }) => loaded).catch(() => closePlayer(id));
  }
  return opening;
}

export async function closePlayer(id: string) {
  const opening = players.get(id);
  players.delete(id);
  const opened = await opening?.catch(() => undefined);
  if (!opened) return;
  opened.player.remove();
  URL.revokeObjectURL(opened.uri);
}
