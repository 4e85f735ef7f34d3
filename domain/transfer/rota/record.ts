import { breaksIn } from './breakCells';
import {
  hoursIn,
  numberIn,
  saysNothing,
  under,
  unused,
  type Cell,
} from './cells';
import type { Column } from './columns';
import type { Entry } from './entries';
import { asDayOfMonth, joinDays, phrases } from './phrases';
import { scan } from './scan';
import { CELL_GAP, has, is, isTime, only, type Token } from './tokens';

const saysOff = ({ tokens }: Cell) =>
  has(tokens, 'off') &&
  tokens.every(
    (token) => is(token, 'off') || /^(annual|study|on)$/i.test(token.text),
  );

const isOnlyDay = ({ tokens }: Cell) =>
  has(tokens, 'day') && joinDays(tokens).length === 1;

const showsTime = ({ tokens, text }: Cell) =>
  tokens.some((token) => isTime(token) && !/^ ?\d+[ap]?$/i.test(token.text)) ||
  has(tokens, 'unused') ||
  (has(tokens, 'day') && /\d/.test(text));

/** An N is a night under Shift, but not under Ward. */
const isLabel = ({ role, title, text, tokens }: Cell) =>
  !has(tokens, 'range') &&
  (/^(shift|duty|(shift )?(type|code)|shift name)$/.test(title) ||
    (role === 'name' && text.length > 3));

function daysIn(cells: Cell[], dateCells: Cell[]): Token[] {
  const written = dateCells.flatMap(({ tokens }) =>
    tokens.length <= 2 ? tokens.map(asDayOfMonth) : tokens,
  );
  const [start] = under(cells, 'start');
  const days = [
    ...only(written, 'day', 'to'),
    ...only(start?.tokens ?? [], 'day'),
  ];
  const [unread] = has(days, 'day') ? [] : dateCells;
  // A date cell that can't be read must not pass for an empty one.
  return unread
    ? [{ kind: 'day', day: { day: 0 }, text: unread.text }]
    : joinDays(days);
}

function startsAndFinishes(cells: Cell[]) {
  const starts = under(cells, 'start');
  const finishes = under(cells, 'finish');
  const [endDay] = under(cells, 'endDay');
  return [
    ...starts.map((start, at) => hoursIn(start, finishes[at], endDay)),
    ...finishes.slice(starts.length).map(({ tokens }) => tokens),
  ];
}

/** Reads a row of cells by the headings above them. */
export function recordIn(
  texts: string[],
  columns: Column[],
  source: string,
): Entry {
  const cells = texts.flatMap<Cell>((text, at) =>
    text
      ? [{ role: 'other', title: '', ...columns[at], text, tokens: scan(text) }]
      : [],
  );
  const parts = startsAndFinishes(cells);
  // A plain number under any other heading is a total, a rate or a code.
  const loose = under(cells, 'hours', 'label', 'other').filter((cell) =>
    Number.isNaN(numberIn(cell)),
  );
  const isDated = under(cells, 'day', 'start').some(
    ({ role, tokens }) => role === 'day' || has(tokens, 'day'),
  );
  const dateCells = isDated ? under(cells, 'day') : loose.filter(isOnlyDay);
  // A spreadsheet may write a plain date with midnight after it.
  parts.push(
    dateCells
      .flatMap(({ tokens }) => tokens)
      .filter((token) =>
        is(token, 'clock')
          ? isTime(token) && token.clock.minutes !== 0
          : is(token, 'range', 'off'),
      ),
  );

  let hasHours = has(parts.flat(), 'range');
  const names = under(cells, 'name', 'place');
  for (const cell of loose.filter((each) => isDated || !isOnlyDay(each))) {
    const tokens = phrases(cell.tokens);
    const isTotal =
      cell.role === 'hours' &&
      tokens.every((token) => is(token, 'clock', 'length'));
    if (saysOff(cell) || (!hasHours && has(tokens, 'range'))) {
      parts.push(
        tokens.map((token) =>
          is(token, 'day') ? { ...token, kind: 'unused' } : token,
        ),
      );
      hasHours ||= has(tokens, 'range');
    } else if (showsTime(cell) && !isTotal) parts.push([unused(cell)]);
    else if (has(tokens, 'word', 'break')) names.push(cell);
  }
  const name = names.find((cell) => !saysNothing(cell));
  if (name)
    parts.push(
      saysOff(name) ? name.tokens : [{ kind: 'name', text: name.text }],
    );

  const [owner] = under(cells, 'person', 'label');
  const [week] = under(cells, 'week');
  return {
    source,
    days: daysIn(cells, dateCells),
    details: [...parts, ...breaksIn(cells)].flatMap((part) => [
      CELL_GAP,
      ...part,
    ]),
    labels: cells.filter(isLabel).map(({ text }) => text),
    week: week && [
      { kind: 'week', text: week.title.replace('w ', 'w/') },
      ...joinDays(week.tokens),
    ],
    owner: owner && { name: owner.text, isPerson: owner.role === 'person' },
  };
}
