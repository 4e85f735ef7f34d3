const RATE = 16_000;
const PEAK = 0.89 * 0x7fff;

/** A partial's pitch as a multiple of the note's, and its level. */
export type Timbre = [ratio: number, level: number][];
/** A value for each moment of a note, in seconds from its start. */
type Curve = (time: number) => number;

export interface Note {
  at: number;
  seconds: number;
  hertz: Curve;
  timbre: Timbre;
  level?: Curve;
  /** For a struck note, the seconds in which it fades to a third. */
  decay?: number;
}

/** A wave that starts or stops dead makes a click. */
const edges = (time: number, seconds: number) =>
  Math.min(1, time / 0.003, (seconds - time) / 0.02);

function addNote(mix: Float64Array, note: Note) {
  const first = Math.round(note.at * RATE);
  let phase = 0;
  for (let index = 0; index < Math.floor(note.seconds * RATE); index++) {
    const time = index / RATE;
    const hertz = note.hertz(time);
    phase += (2 * Math.PI * hertz) / RATE;
    let value = 0;
    for (const [ratio, level] of note.timbre) {
      if (hertz * ratio >= RATE / 2) continue;
      const fade = (time * Math.sqrt(ratio)) / (note.decay ?? Infinity);
      value += level * Math.exp(-fade) * Math.sin(phase * ratio);
    }
    value *= edges(time, note.seconds) * (note.level?.(time) ?? 1);
    mix[first + index] = (mix[first + index] ?? 0) + value;
  }
}

function wavHeader(dataBytes: number) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Mono
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** The notes as a 16-bit mono WAV file that peaks 1 dB under full scale. */
export function renderWav(notes: Note[], seconds: number) {
  const mix = new Float64Array(seconds * RATE);
  notes.forEach((note) => addNote(mix, note));
  const peak = mix.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  const data = Buffer.alloc(mix.length * 2);
  mix.forEach((value, index) =>
    data.writeInt16LE(Math.round((value / peak) * PEAK), index * 2),
  );
  return Buffer.concat([wavHeader(data.length), data]);
}
