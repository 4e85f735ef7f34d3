import { File } from 'expo-file-system';

/** Stands in for expo-audio. */
export const speaker = {
  reset: () =>
    Object.assign(speaker, {
      players: [],
      seconds: 1,
      fails: () => false,
      stalls: () => false,
    }),
  playing: () =>
    speaker.players.filter((item) => item.playing).map((item) => item.source),
  held: () => speaker.players.filter((item) => !item.released),
};

export const setAudioModeAsync = async () => {};

export function createAudioPlayer(source) {
  const listeners = new Set();
  const player = {
    source,
    isLoaded: false,
    duration: 0,
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    removeAllListeners: () => listeners.clear(),
    play: () => change({ playing: true }),
    pause: () => change({ playing: false }),
    remove: () => change({}),
    release: () => change({ released: true, playing: false }),
  };
  function change(fields) {
    if (player.released) throw new Error('The player was released');
    Object.assign(player, fields);
  }
  speaker.players.push(player);

  Promise.resolve().then(() => {
    if (speaker.stalls(source)) return;
    const missing = source.startsWith('file:') && !new File(source).exists;
    const error = missing || speaker.fails(source) ? 'Source error' : null;
    if (!error)
      Object.assign(player, { isLoaded: true, duration: speaker.seconds });
    listeners.forEach((listener) => listener({ error }));
  });
  return player;
}
