import { Refusal } from '@/domain/refusal';
import { BUILT_IN_SOUNDS, DEFAULT_SOUNDS, findSound } from '@/domain/sounds';
import { centre } from '../alerts/notificationCentre';
import { filesOnPhone, fixture, importFile, launch, planned } from './phone';
import { speaker } from './speaker';

const kettle = DEFAULT_SOUNDS.start;
const klaxon = findSound('klaxon', [], 'start');
const startSound = () => centre.soundOf(centre.pending.get('s:b0:start'));

describe('importing', () => {
  test.each(['short.wav', 'short.mp3', 'short.m4a'])(
    '%s imports, and plays and rings after a restart',
    async (name) => {
      const imported = await importFile(name);
      expect(imported).toMatchObject({
        id: 'mine',
        name: 'short',
        builtIn: false,
        durationSec: 1,
      });
      const [file, ...others] = filesOnPhone();
      expect(others).toEqual([]);
      expect(imported.localUri).toBe(file.name);

      const { sounds, alerts } = launch();
      await sounds.play(imported, kettle);
      expect(speaker.playing()).toEqual([file.uri]);
      await alerts.replaceAll(planned({ imported }));
      expect(startSound()).toContain(file.name);
    },
  );

  test('an MP3 named .wav is read as the MP3 that it is', async () => {
    await importFile('tone.wav', fixture('short.mp3'));
    expect(speaker.players[0].source).toMatch(/\.mp3$/);
  });

  test('closing the picker imports nothing', async () => {
    expect(await importFile()).toBeUndefined();
  });

  test.each([
    ['an empty file', '', {}, 'empty'],
    ['a file of 5 MB', new Uint8Array(5_000_000), {}, 'too big'],
    ['a renamed text file', 'Milk, tea bags', {}, 'not audio'],
    ['a long sound', fixture('long.mp3'), { seconds: 31 }, 'too long'],
    ['a damaged sound', 'ID3', { fails: () => true }, 'damaged'],
  ])(
    '%s is refused with the cause, and leaves nothing',
    async (_, content, decoder, cause) => {
      Object.assign(speaker, decoder);
      const error = await importFile('tone.mp3', content).catch(
        (thrown) => thrown,
      );
      expect(error).toBeInstanceOf(Refusal);
      expect(error.message).toContain(cause);
      expect(filesOnPhone()).toEqual([]);
      expect(speaker.held()).toEqual([]);
    },
  );

  test('removing a sound deletes its file, and can be done twice', async () => {
    const imported = await importFile('short.wav');
    await launch().sounds.remove(imported);
    await launch().sounds.remove(imported);
    expect(filesOnPhone()).toEqual([]);
  });

  test('a sound whose file has gone plays and rings as the default', async () => {
    const imported = await importFile('short.wav');
    const { sounds, alerts } = launch();
    await alerts.replaceAll(planned({ imported }));
    filesOnPhone()[0].delete();

    await sounds.play(imported, kettle);
    expect(speaker.playing()).toEqual(['kettle.wav']);
    await alerts.replaceAll(planned({ imported }));
    expect(startSound()).toBe('kettle.wav');
  });
});

describe('playing', () => {
  test.each(BUILT_IN_SOUNDS)('$name is in the bundle', ({ id }) => {
    const { builtInAsset } = jest.requireActual('@/services/sounds/builtIn');
    expect(builtInAsset(id)).toBeDefined();
  });

  test('a new sound stops the one before and frees its player', async () => {
    const { sounds } = launch();
    await sounds.play(kettle, kettle);
    await sounds.play(klaxon, kettle);
    expect(speaker.playing()).toEqual(['klaxon.wav']);
    expect(speaker.held()).toHaveLength(1);
  });

  test('of two quick choices only the last is heard', async () => {
    const { sounds } = launch();
    await Promise.all([
      sounds.play(kettle, kettle),
      sounds.play(klaxon, kettle),
    ]);
    expect(speaker.playing()).toEqual(['klaxon.wav']);
  });

  test('a sound replaced while it loads does not fall back', async () => {
    const { sounds } = launch();
    speaker.stalls = (source) => source === 'kettle.wav';
    const first = sounds.play(kettle, kettle);
    await jest.advanceTimersByTimeAsync(100);
    await Promise.all([first, sounds.play(klaxon, kettle)]);
    expect(speaker.playing()).toEqual(['klaxon.wav']);
  });

  test.each(['fails', 'stalls'])(
    'a sound that %s gives way to the default',
    async (fault) => {
      speaker[fault] = (source) => source === 'klaxon.wav';
      const playing = launch().sounds.play(klaxon, kettle);
      await jest.runAllTimersAsync();
      await playing;
      expect(speaker.playing()).toEqual(['kettle.wav']);
    },
  );

  test('it is an error when the default fails too', async () => {
    speaker.fails = () => true;
    await expect(launch().sounds.play(klaxon, kettle)).rejects.toThrow();
  });
});
