import type { Break } from '../records/schema';

/** Which breaks count towards a rule. */
interface Counted {
  /** The shortest that counts, in minutes. */
  piece?: number;
  type?: Break['type'];
  paid?: boolean;
}

/** From so many minutes of work, so much is due. */
type Scale = [minutes: number, due: number][];

export type RestRule = Counted &
  (
    | { need: 'minutes'; scale: Scale }
    | { need: 'breaks'; scale: Scale; /** Minutes of work. */ dueBy?: number }
    | { need: 'stretch'; longest: number }
    | { need: 'window'; from: number; opens: number; closes: number }
  );

export interface Place {
  id: string;
  name: string;
  law: string;
  /** The hours that its thresholds speak of. */
  measure: 'without-breaks' | 'with-paid-rests' | 'span';
  /** Where a break does not count. */
  notAt?: ('start' | 'end')[];
  rules: RestRule[];
  exception?: string;
}

const atLeast = (hours: number) => hours * 60;
const over = (hours: number) => hours * 60 + 1;

const IRELAND: Place = {
  id: 'ie',
  name: 'Ireland',
  law: 'Organisation of Working Time Act 1997, s 12',
  measure: 'without-breaks',
  notAt: ['end'],
  rules: [
    {
      need: 'minutes',
      scale: [
        [over(4.5), 15],
        [over(6), 30],
      ],
    },
  ],
};

/** Adult minimums. Sector rules and agreements can differ. */
export const PLACES: Place[] = [
  {
    id: 'us-ca',
    name: 'California',
    law: 'Labor Code §512(a) and the IWC Wage Orders',
    measure: 'with-paid-rests',
    rules: [
      {
        need: 'breaks',
        type: 'meal',
        piece: 30,
        scale: [
          [over(5), 1],
          [over(10), 2],
        ],
      },
      {
        need: 'breaks',
        type: 'comfort',
        paid: true,
        piece: 10,
        scale: [atLeast(3.5), ...[6, 10, 14, 18, 22].map(over)].map(
          (minutes, index) => [minutes, index + 1],
        ),
      },
    ],
    exception: 'Both sides may waive a meal break on some shifts.',
  },
  {
    id: 'fr',
    name: 'France',
    law: 'Code du travail, L3121-16',
    measure: 'without-breaks',
    rules: [
      { need: 'breaks', piece: 20, scale: [[atLeast(6), 1]], dueBy: 360 },
    ],
  },
  {
    id: 'de',
    name: 'Germany',
    law: 'Arbeitszeitgesetz §4',
    measure: 'without-breaks',
    notAt: ['start', 'end'],
    rules: [
      {
        need: 'minutes',
        piece: 15,
        scale: [
          [over(6), 30],
          [over(9), 45],
        ],
      },
      { need: 'stretch', piece: 15, longest: 360 },
    ],
  },
  IRELAND,
  {
    ...IRELAND,
    id: 'ie-shop',
    name: 'Ireland (shop staff)',
    rules: [
      ...IRELAND.rules,
      { need: 'window', piece: 60, from: over(6), opens: 690, closes: 870 },
    ],
  },
  {
    id: 'nl',
    name: 'Netherlands',
    law: 'Arbeidstijdenwet, art 5:4(2)',
    measure: 'without-breaks',
    notAt: ['start', 'end'],
    rules: [
      {
        need: 'minutes',
        piece: 15,
        scale: [
          [over(5.5), 30],
          [over(10), 45],
        ],
      },
    ],
    exception: 'A collective agreement may cut the total to 15 minutes.',
  },
  {
    id: 'nz',
    name: 'New Zealand',
    law: 'Employment Relations Act 2000, ss 69ZC–69ZE',
    measure: 'span',
    rules: [
      {
        need: 'minutes',
        type: 'meal',
        scale: [
          [over(4), 30],
          [over(12), 60],
        ],
      },
      {
        need: 'minutes',
        type: 'comfort',
        paid: true,
        scale: [
          [atLeast(2), 10],
          [over(6), 20],
          [atLeast(10), 30],
          [over(14), 40],
        ],
      },
    ],
  },
  {
    id: 'ca-on',
    name: 'Ontario',
    law: 'Employment Standards Act, 2000, s 20',
    measure: 'without-breaks',
    rules: [{ need: 'stretch', piece: 30, longest: 300 }],
    exception: 'By agreement the break may come in two pieces.',
  },
  {
    id: 'gb',
    name: 'United Kingdom',
    law: 'Working Time Regulations 1998, reg 12',
    measure: 'without-breaks',
    notAt: ['start', 'end'],
    rules: [{ need: 'breaks', piece: 20, scale: [[over(6), 1]] }],
    exception: 'Northern Ireland is not covered here.',
  },
];
