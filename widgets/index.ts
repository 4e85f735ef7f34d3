import type { Glance } from '@/services/interfaces';

/** A browser has no widgets or Lock Screen. Each phone has a twin of this file. */
export const createGlances = (): Glance[] => [];
