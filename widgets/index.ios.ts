import type { Glance } from '@/services/interfaces/glance';
import { createActivityGlance } from './ios/activityGlance';
import { createWidgetGlance } from './ios/widgetGlance';

export const createGlances = (): Glance[] => [
  createWidgetGlance(),
  createActivityGlance(),
];
