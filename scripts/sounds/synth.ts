const RATE = 16_000;
const PEAK = 0.84 * 0x7fff;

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

const peakOf = (samples: Float64Array) =>
  samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

/** Holds down each strike, so that a bell can be nearly as loud as a held note. */
function compress(mix: Float64Array) {
  const reach = RATE / 100;
  const around = (samples: Float64Array, index: number) =>
    samples.subarray(Math.max(0, index - reach), index + reach);
  const threshold = peakOf(mix) / 4;
  const peaks = mix.map((_, index) =>
    Math.max(threshold, peakOf(around(mix, index))),
  );
  return mix.map((value, index) => {
    const near = around(peaks, index);
    const level = near.reduce((sum, peak) => sum + peak) / near.length;
    return value / level ** 0.7;
  });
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

/** The notes as a 16-bit mono WAV file that peaks 1.5 dB under full scale. */
export function renderWav(notes: Note[], seconds: number) {
  const dry = new Float64Array(seconds * RATE);
  notes.forEach((note) => addNote(dry, note));
  const mix = compress(dry);
  const peak = peakOf(mix);
  const data = Buffer.alloc(mix.length * 2);
  mix.forEach((value, index) =>
    data.writeInt16LE(Math.round((value / peak) * PEAK), index * 2),
  );
  return Buffer.concat([wavHeader(data.length), data]);
}
