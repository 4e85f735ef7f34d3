import * as v from 'valibot';

export const MAX_SOUND_SECONDS = 30;
export const MAX_SOUND_BYTES = 5_000_000;

export const SoundSchema = v.object({
  id: v.string(),
  name: v.string(),
  builtIn: v.boolean(),
  localUri: v.optional(v.string()),
  durationSec: v.pipe(v.number(), v.maxValue(MAX_SOUND_SECONDS)),
});
export type Sound = v.InferOutput<typeof SoundSchema>;

const builtIn = (id: string, name: string, durationSec: number): Sound => ({
  id,
  name,
  builtIn: true,
  durationSec,
});

export const DEFAULT_SOUNDS = {
  start: builtIn('kettle', 'Kettle whistle', 2.5),
  warning: builtIn('pips', 'Pips', 1.5),
  end: builtIn('bell', 'Shop bell', 2.5),
};

export const BUILT_IN_SOUNDS: Sound[] = [
  ...Object.values(DEFAULT_SOUNDS),
  builtIn('marimba', 'Marimba', 2),
  builtIn('teaspoon', 'Teaspoon', 2),
  builtIn('klaxon', 'Klaxon', 2.5),
];

/** The sound with this ID, or the default when this device lacks it. */
export const findSound = (
  id: string,
  imported: Sound[],
  event: keyof typeof DEFAULT_SOUNDS,
) =>
  [...BUILT_IN_SOUNDS, ...imported].find((sound) => sound.id === id) ??
  DEFAULT_SOUNDS[event];
