import { Refusal } from './refusal';
import { MAX_SOUND_BYTES, MAX_SOUND_SECONDS, type Sound } from './sounds';

const MAX_NAME_LENGTH = 40;
const HEADER_BYTES = 2048;

const SIGNATURES = [
  ['wav', /^RIFF[^]{4}WAVE/],
  ['m4a', /^[^]{4}ftyp/],
  // A tag, or a Layer III frame after any padding.
  ['mp3', /^(ID3|\0*\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/],
] as const;
type SoundFormat = (typeof SIGNATURES)[number][0];

/** Comes first, so that a huge file is never read. */
export function checkSoundSize(bytes: number) {
  if (bytes === 0) throw new Refusal('That file is empty. Choose another.');
  if (bytes < MAX_SOUND_BYTES) return;
  const megabytes = (size: number) => `${Math.round(size / 1e5) / 10} MB`;
  throw new Refusal(
    `That file is too big, at ${megabytes(bytes)}. Choose one under ${megabytes(MAX_SOUND_BYTES)}.`,
  );
}

/** What a file holds, whatever its name says. */
export function soundFormatOf(content: Uint8Array): SoundFormat {
  const header = String.fromCharCode(...content.subarray(0, HEADER_BYTES));
  const match = SIGNATURES.find(([, signature]) => signature.test(header));
  if (match) return match[0];
  throw new Refusal(
    'That file is not audio that Kettletime can play. Choose a WAV, MP3 or M4A file.',
  );
}

/** The record for a picked file. `seconds` is undefined if it could not be decoded. */
export function importedSound(
  id: string,
  fileName: string,
  seconds: number | undefined,
): Sound {
  if (!seconds || !Number.isFinite(seconds)) {
    throw new Refusal(
      "That sound won't play, and may be damaged. Choose another.",
    );
  }
  if (seconds >= MAX_SOUND_SECONDS) {
    throw new Refusal(
      `That sound is too long, at ${Math.round(seconds)} seconds. Choose one under ${MAX_SOUND_SECONDS} seconds.`,
    );
  }
  const title = fileName.replace(/\.[a-z]\w{1,3}$/i, '').trim();
  const name = [...title].slice(0, MAX_NAME_LENGTH).join('') || 'My sound';
  return { id, name, builtIn: false, durationSec: seconds };
}

/** What a sound's file is called on a phone. */
export const soundFileName = (sound: Sound) =>
  sound.localUri ?? `${sound.id}.wav`;
