/** Each tone has a fill, a text colour that meets WCAG AA, and a tint to put behind that text. */
const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#6B7280',
  text: '#111827',
  muted: '#4B5563',
  onAccent: '#FFFFFF',
  scrim: '#11182799',
  neutral: { fill: '#9CA3AF', text: '#4B5563', tint: '#F3F4F6' },
  accent: { fill: '#2563EB', text: '#2563EB', tint: '#EFF6FF' },
  comfort: { fill: '#10B981', text: '#047857', tint: '#D1FAE5' },
  meal: { fill: '#F59E0B', text: '#B45309', tint: '#FEF6D8' },
  overnight: { fill: '#8B5CF6', text: '#7C3AED', tint: '#F5F3FF' },
  error: { fill: '#EF4444', text: '#B91C1C', tint: '#FEF2F2' },
};

const dark: typeof light = {
  page: '#111827',
  card: '#1F2937',
  inset: '#374151',
  border: '#374151',
  outline: '#9CA3AF',
  text: '#F9FAFB',
  muted: '#D1D5DB',
  onAccent: '#FFFFFF',
  scrim: '#000000B3',
  neutral: { fill: '#6B7280', text: '#D1D5DB', tint: '#374151' },
  accent: { fill: '#2563EB', text: '#93C5FD', tint: '#1C3057' },
  comfort: { fill: '#10B981', text: '#34D399', tint: '#0B3B32' },
  meal: { fill: '#F59E0B', text: '#F59E0B', tint: '#402C12' },
  overnight: { fill: '#8B5CF6', text: '#C4B5FD', tint: '#2E2760' },
  error: { fill: '#EF4444', text: '#FCA5A5', tint: '#451C24' },
};

/** The app's colours as plain data, since widgets draw with them too. */
export const PALETTES = { light, dark };
export type Palette = typeof light;
export type Tone =
  'neutral' | 'accent' | 'comfort' | 'meal' | 'overnight' | 'error';
