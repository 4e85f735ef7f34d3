import type { Note, Timbre } from './synth';

const partials = (ratios: number[], levels: number[]): Timbre =>
  ratios.map((ratio, index) => [ratio, levels[index] ?? 0]);

// Two near pitches beat against each other, which gives the flutter of steam.
const WHISTLE = partials([1, 1.012, 1.26, 2], [1, 0.25, 0.3, 0.15]);
const BEEP = partials([1, 3, 5], [1, 0.3, 0.1]);
const BRASS = partials([1, 1.004, 2.32, 3.1, 4.25], [1, 0.4, 0.6, 0.3, 0.2]);
const WOOD = partials([1, 2, 4, 9.2], [1, 0.15, 0.4, 0.06]);
const CHINA = partials([1, 1.47, 2.09, 2.56], [1, 0.5, 0.3, 0.2]);
const HORN = partials(
  [1, 2, 3, 4, 5, 6, 7, 8, 9],
  [0.6, 1, -0.9, 0.8, 0.7, -0.5, -0.4, -0.3, 0.2],
);

const whistle = (at: number, seconds: number): Note => ({
  at,
  seconds,
  timbre: WHISTLE,
  hertz: (time) =>
    2150 - 950 * Math.exp(-time / 0.28) + 18 * Math.sin(40 * time),
  level: (time) => Math.min(1, time / 0.12, (seconds - time) / 0.15),
});

const struck =
  (timbre: Timbre, decay: number, until: number) =>
  (at: number, hertz: number): Note => ({
    at,
    seconds: until - at,
    hertz: () => hertz,
    timbre,
    decay,
  });
const ding = struck(BRASS, 0.42, 2.5);
const bar = struck(WOOD, 0.2, 2);
const clink = struck(CHINA, 0.09, 2);

/** Each has its own rhythm, and most of its energy where a phone speaker is loudest. */
export const SCORES: Record<string, Note[]> = {
  kettle: [whistle(0, 0.7), whistle(0.8, 1.7)],
  pips: [0, 0.5, 1].map((at) => ({
    at,
    seconds: 0.2,
    hertz: () => 1000,
    timbre: BEEP,
  })),
  bell: [0, 1].flatMap((at) => [ding(at, 1568), ding(at + 0.32, 1245)]),
  marimba: [0, 0.85].flatMap((at) =>
    [659, 831, 988, 1319].map((hertz, step) => bar(at + step * 0.15, hertz)),
  ),
  teaspoon: [0, 1].flatMap((at) =>
    [0, 1, 2, 3, 4, 5].map((step) =>
      clink(at + step * 0.115, step % 2 ? 2870 : 2800),
    ),
  ),
  klaxon: [0, 0.85, 1.7].map((at) => ({
    at,
    seconds: 0.7,
    hertz: (time) => 420 - 150 * Math.exp(-time / 0.07),
    timbre: HORN,
  })),
};
