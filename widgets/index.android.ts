import type { Glance } from '@/services/interfaces/glance';
import { createCountdownGlance } from './android/countdownGlance';
import { createWidgetGlance } from './android/widgetGlance';

/** Call once as the entry loads: both register tasks that Android runs with no screen. */
export const createGlances = (): Glance[] => [
  createWidgetGlance(),
  createCountdownGlance(),
];
