import { PALETTES } from '@/domain/palette';

const BLUE = PALETTES.light.accent.fill;
export const WHITE = PALETTES.light.onAccent;

// Each kettle is a mask on a 100-unit square: white is drawn and black is cut out.
export const KETTLE = `
  <g fill="white" stroke="white" stroke-linecap="round" stroke-linejoin="round">
    <path d="M34.5 42V33a21 21 0 0 1 42 0v9" fill="none" stroke-width="5.5"/>
    <path d="M55.5 28v-5m-3.6 0h7.2" stroke-width="4"/>
    <path d="M43.2 88a31.5 31.5 0 1 1 24.6 0z" stroke="none"/>
    <path d="M35.5 88.5l4-6h32l4 6z" stroke-width="4"/>
    <path d="M29 73C19 71 16.5 62 15 54C14 48.5 12 44.5 8.5 41H15C19 43 20.3 47 21.5 50.5C22.3 53 24 55 29 55z" stroke-width="2.4"/>
    <circle cx="55.5" cy="59" r="25" fill="none" stroke="black" stroke-width="2"/>
  </g>
  <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
    <path d="M55.5 39v2.2M75.5 59h-2.2M55.5 79v-2.2M35.5 59h2.2" stroke-width="2.2"/>
    <path d="M47 53l8.5 6l12.5-10" stroke-width="4.2"/>
    <circle cx="55.5" cy="59" r="3.4" fill="black" stroke="none"/>
  </g>`;

/** Heavier and plainer, for 48 px and under. */
export const SMALL_KETTLE = `
  <g transform="scale(6.25)" stroke-linecap="round" stroke-linejoin="round">
    <path d="M5.9 7V4.6a3.6 3 0 0 1 7.2 0V7" fill="none" stroke="white" stroke-width="1.25"/>
    <path d="M7.8 15a5.5 5.5 0 1 1 3.4 0z" fill="white"/>
    <path d="M6 14.5l1-1h5l1 1z" stroke="white"/>
    <path d="M5 12.2C2.2 11.8 2.4 8.3 .9 6.4H2.1C3.1 7.2 2.9 9.6 5 9.6z" fill="white" stroke="white" stroke-width=".7"/>
    <path d="M9.5 6.7V10l2.3 1.5" fill="none" stroke="black" stroke-width="1.3"/>
  </g>`;

/** A kettle in one colour, taking up `scale` of the square. */
export const mark = (kettle: string, colour: string, scale: number) => `
  <mask id="kettle" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${kettle}</g>
  </mask>
  <rect width="100" height="100" fill="${colour}" mask="url(#kettle)"/>`;

export const tile = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;
