import { plainText } from './scan';

const START = 'start(s|ing)?|begins?|from|in|on';
const FINISH = 'end(s|ing)?|finish(es)?|to|until|till|out|stop|off';
const BREAK = 'breaks?|lunch|meal|dinner|rest';

const word = (choices: string) => new RegExp(String.raw`\b(${choices})\b`);

// The first match wins, so "Break start" is no shift's start.
const ROLES = [
  ['breakStart', word(BREAK), word('start|from|at|begins?')],
  ['breakEnd', word(BREAK), word(FINISH)],
  ['breakPaid', /^((break|lunch) )?paid$/],
  ['break', word(`${BREAK}|unpaid min(ute)?s`)],
  ['week', word('week (commencing|beginning|starting|ending|of)|w [ce]')],
  ['finish', word('date'), word('time'), word(FINISH)],
  ['start', word('date'), word('time'), word(START)],
  ['endDay', word('date|day'), word('end|finish|to')],
  [
    'total',
    word('total|duration|length|paid|worked|rate|pay|id|week|all day|private'),
  ],
  ['day', word('dates?|days?|weekday|when')],
  ['start', word(START)],
  ['finish', word(FINISH)],
  ['person', word('employee|staff|person|who|worker|colleague|member')],
  ['name', word('role|ward|position|job|title|subject|duty|type|shift name')],
  ['label', word('name')],
  ['place', word('location|department|dept|area|site|unit|team|place|where')],
  ['hours', word('hours|hrs|times?|shifts?')],
] as const;

export type Role = (typeof ROLES)[number][0] | 'other';

export interface Column {
  role: Role;
  title: string;
}

export function columnOf(cell: string): Column {
  if (!cell) return { role: 'other', title: '' };
  const title = plainText(cell)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/(start|end)(time|date)/, '$1 $2')
    .replace(/[^a-z]+/g, ' ')
    .trim();
  const found = ROLES.find(([, ...patterns]) =>
    patterns.every((pattern) => pattern.test(title)),
  );
  const isTitle = title.split(' ').length <= 4;
  return { role: found && isTitle ? found[0] : 'other', title };
}

/** The columns that a row of headings names, if it is one. */
export function columnsIn(cells: string[]) {
  const columns = cells.map(columnOf);
  const some = (...roles: Role[]) =>
    columns.some(({ role }) => roles.includes(role));
  const isHeader =
    (some('start') && some('finish')) ||
    (some('day') && some('hours', 'start'));
  return isHeader ? columns : undefined;
}
