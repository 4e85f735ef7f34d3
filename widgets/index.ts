import type { Glance } from '@/services/interfaces/glance';

/** A browser has no widgets or Lock Screen. Each phone has a twin of this file. */
export const createGlances = (): Glance[] => [];
