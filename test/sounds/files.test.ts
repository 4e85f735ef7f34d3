import { readFileSync } from 'node:fs';
import {
  checkSoundSize,
  importedSound,
  soundFormatOf,
} from '@/domain/soundFiles';
import { BUILT_IN_SOUNDS } from '@/domain/sounds';

const fixture = (name) => readFileSync(`test/fixtures/sounds/${name}`);

test('a file must be under 5 MB and not empty', () => {
  expect(() => checkSoundSize(0)).toThrow('empty');
  expect(() => checkSoundSize(4_999_999)).not.toThrow();
  expect(() => checkSoundSize(5_000_000)).toThrow('under 5 MB');
  expect(() => checkSoundSize(7_240_000)).toThrow('too big, at 7.2 MB');
});

test('a sound must be under 30 seconds', () => {
  expect(importedSound('a', 'a.wav', 29.99).durationSec).toBe(29.99);
  expect(() => importedSound('a', 'a.wav', 30)).toThrow('under 30 seconds');
});

test.each([undefined, 0, NaN, Infinity])(
  'a length of %s is a damaged file',
  (seconds) => {
    expect(() => importedSound('a', 'a.wav', seconds)).toThrow('damaged');
  },
);

test.each(['wav', 'mp3', 'm4a'])('%s is known by its content', (format) => {
  expect(soundFormatOf(fixture(`short.${format}`))).toBe(format);
});

test('an MP3 needs no tag, and may start with padding', () => {
  const tagged = fixture('short.mp3');
  const frames = tagged.subarray(tagged.indexOf(0xff));
  expect(soundFormatOf(frames)).toBe('mp3');
  expect(soundFormatOf(Buffer.concat([Buffer.alloc(400), frames]))).toBe('mp3');
});

test.each([
  ['text', Buffer.from('Milk, tea bags')],
  ['UTF-16 text', Buffer.from('\ufeffMilk, tea bags', 'utf16le')],
  ['a picture', readFileSync('assets/images/tray.png')],
])('%s is not audio', (_, content) => {
  expect(() => soundFormatOf(content)).toThrow('not audio');
});

test.each([
  ['Tea break.MP3', 'Tea break'],
  ['Mr. Bell v1.2', 'Mr. Bell v1.2'],
  ['<b>Café ☕.m4a', '<b>Café ☕'],
  ['.wav', 'My sound'],
  [`${'🔔'.repeat(50)}.wav`, '🔔'.repeat(40)],
])('a sound is named after its file, %s', (fileName, name) => {
  expect(importedSound('a', fileName, 1).name).toBe(name);
});

test.each(BUILT_IN_SOUNDS)(
  '$name is 16-bit mono PCM of its stated length, loud and unclipped',
  ({ id, durationSec }) => {
    const wav = readFileSync(`assets/sounds/${id}.wav`);
    const [encoding, channels, bits] = [20, 22, 34].map((at) =>
      wav.readUInt16LE(at),
    );
    expect({ encoding, channels, bits }).toEqual({
      encoding: 1,
      channels: 1,
      bits: 16,
    });

    const samples = new Int16Array(new Uint8Array(wav.subarray(44)).buffer);
    const levels = [...samples].map((sample) => Math.abs(sample) / 0x8000);
    const power = levels.reduce((sum, level) => sum + level ** 2, 0);
    expect(levels.length / wav.readUInt32LE(24)).toBe(durationSec);
    expect(Math.max(...levels)).toBeLessThan(0.9);
    expect(Math.sqrt(power / levels.length)).toBeGreaterThan(0.2);
  },
);
