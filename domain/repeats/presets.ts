/** A rotation's days: the number of a role, such as days or nights, or null for a day off. */
export type Cycle = (number | null)[];

export interface Preset {
  id: string;
  name: string;
  roles: string[];
  cycle: Cycle;
}

const cycle = (days: string): Cycle =>
  [...days.replaceAll(' ', '')].map((day) =>
    day === '-' ? null : 'DN'.indexOf(day),
  );

export const PRESETS: [Preset, ...Preset[]] = [
  {
    id: 'four-on',
    name: '4 on 4 off',
    roles: ['Shift'],
    cycle: cycle('DDDD ----'),
  },
  {
    id: 'two-two-three',
    name: '2-2-3',
    roles: ['Shift'],
    cycle: cycle('DD--DDD --DD---'),
  },
  {
    id: 'dupont',
    name: 'DuPont',
    roles: ['Day shift', 'Night shift'],
    cycle: cycle('NNNN--- DDD-NNN ---DDDD -------'),
  },
  { id: 'own', name: 'Your own', roles: [], cycle: cycle('------- -------') },
];
