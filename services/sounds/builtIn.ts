const ASSETS: Record<string, number> = {
  kettle: require('@/assets/sounds/kettle.wav'),
  pips: require('@/assets/sounds/pips.wav'),
  bell: require('@/assets/sounds/bell.wav'),
  marimba: require('@/assets/sounds/marimba.wav'),
  teaspoon: require('@/assets/sounds/teaspoon.wav'),
  klaxon: require('@/assets/sounds/klaxon.wav'),
};

/** The bundled file of a built-in sound. Undefined for an imported one. */
export const builtInAsset = (id: string) => ASSETS[id];
