import { PALETTES, type Palette } from '../palette';
import type { Face } from './face';

function pick(palette: Palette, { tone, event }: Face) {
  // As on Today, the whole card takes a break's colour.
  const onBreak = event === 'back';
  return {
    card: onBreak ? palette[tone].tint : palette.card,
    pill: onBreak ? palette.card : palette[tone].tint,
    row: onBreak ? palette.card : palette.inset,
    tone: palette[tone].text,
    text: palette.text,
    muted: palette.muted,
    comfort: palette.comfort.text,
    meal: palette.meal.text,
  };
}

/** A widget's code runs outside the app, so its colours travel with its props. */
export const coloursOf = (face: Face) => ({
  light: pick(PALETTES.light, face),
  dark: pick(PALETTES.dark, face),
});
export type FaceColours = ReturnType<typeof pick>;
