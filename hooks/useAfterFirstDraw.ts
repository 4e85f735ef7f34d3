import { useDeferredValue } from 'react';

/** False for the first draw, so that what leads a screen shows before the rest is built. */
export const useAfterFirstDraw = () => useDeferredValue(true, false);
