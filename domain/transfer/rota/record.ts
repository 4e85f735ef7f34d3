import { shortestLength } from './breakWords';
import type { Column, Role } from './columns';
import type { Entry } from './entries';
import { asDayOfMonth, joinDays, phrases, rangeOf } from './phrases';
import { isMeal, scan } from './scan';
import { columnBreakType } from './stints';
import { CELL_GAP, has, is, isTime, only, type Token } from './tokens';

interface Cell extends Column {
  text: string;
  tokens: Token[];
}

const NOTHING = /^([-–—]*|0+([:.,]00?)*( ?m\w*)?|no|none|n\/?a|null|nan)$/i;

const unused = ({ text }: Cell): Token => ({ kind: 'unused', text });
const clockIn = (cell?: Cell) => only(cell?.tokens ?? [], 'clock')[0];

function hoursIn(start: Cell, finish?: Cell, endDay?: Cell): Token[] {
  const both = [...start.tokens, CELL_GAP, ...(finish?.tokens ?? [])];
  const [from, to] = [clockIn(start), clockIn(finish)];
  if (!from || !to) return both.filter((token) => !is(token, 'day'));
  const [last] = only(joinDays((endDay ?? finish)?.tokens ?? []), 'day');
  const rest = both.filter(
    (token) => token !== from && token !== to && !is(token, 'day', 'gap'),
  );
  return [rangeOf(from, to, last?.day), ...rest];
}

/** A break column holds 30, 0:30 or 0.5; anything longer is a time of day. */
function breakLength({ text, title, tokens }: Cell): Token[] {
  const number = Number(text.replace(',', '.'));
  const [first, more] = tokens;
  const inHours =
    !/min/.test(title) && (/h(ou)?rs?/.test(title) || number <= 2);
  if (number >= 0) {
    const minutes = Math.round(number * (inHours ? 60 : 1));
    return [{ kind: 'length', minutes, text }];
  }
  return is(first, 'clock') && !more && first.clock.minutes <= 120
    ? [{ kind: 'length', minutes: first.clock.minutes, text }]
    : tokens.filter((token) => !is(token, 'break'));
}

/** Says a break's cells as a message would: "lunch 30m unpaid". */
function breakPhrase(title: string, facts: Token[], paidCell?: Cell): Token[] {
  const [size] = only(facts, 'length', 'range');
  const minutes = is(size, 'range')
    ? shortestLength(size)
    : (size?.minutes ?? 0);
  const meal = isMeal(title) || columnBreakType(minutes) === 'meal';
  const paid = paidCell
    ? /^(y|true|paid|1)/i.test(paidCell.text)
    : /\bpaid/.test(title);
  const pay: Token = { kind: 'pay', text: paid ? 'paid' : 'unpaid' };
  return [
    { kind: 'break', text: meal ? 'meal' : 'break' },
    ...(has(facts, 'pay') ? facts : [pay, ...facts]),
  ];
}

function breaksIn(filled: (role: Role) => Cell[]) {
  const given = (role: Role) =>
    filled(role).filter(({ text }) =>
      role !== 'break' ? /\d/.test(text) : !NOTHING.test(text),
    );
  const [lengths, starts, ends] = [
    given('break'),
    given('breakStart'),
    given('breakEnd'),
  ];
  const longest = [lengths, starts, ends].sort(
    (a, b) => b.length - a.length,
  )[0];
  return (longest ?? []).map((cell, at) => {
    const [length, start, end] = [lengths[at], starts[at], ends[at]];
    if (end && !start) return [unused(end)];
    const facts = [
      ...(start
        ? hoursIn(start, end).filter((token) => !is(token, 'gap'))
        : []),
      ...(length && !end ? breakLength(length) : []),
    ];
    return has(facts, 'length', 'range', 'clock')
      ? breakPhrase(cell.title, facts, filled('breakPaid')[0])
      : [unused(cell)];
  });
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
  const filled = (...roles: Role[]) =>
    roles.flatMap((role) => cells.filter((cell) => cell.role === role));

  const [starts, finishes, [endDay]] = [
    filled('start'),
    filled('finish'),
    filled('endDay'),
  ];
  const paired = [
    ...starts.map((start, at) => hoursIn(start, finishes[at], endDay)),
    ...finishes.slice(starts.length).map(({ tokens }) => tokens),
  ];
  const hasHours = paired.some((tokens) => has(tokens, 'range'));
  const dated = filled('day').flatMap(({ tokens }) =>
    tokens.length <= 2 ? tokens.map(asDayOfMonth) : tokens,
  );
  const startDays = starts
    .slice(0, 1)
    .flatMap(({ tokens }) => only(tokens, 'day'));
  const days: Token[] = [...only(dated, 'day', 'to'), ...startDays];
  // A spreadsheet may write a plain date with midnight after it.
  const besideDate = dated.filter((token) =>
    is(token, 'clock') ? token.clock.minutes !== 0 : is(token, 'range', 'off'),
  );

  const parts = [...paired, besideDate];
  const names = filled('name', 'place');
  for (const cell of filled('hours', 'label', 'other')) {
    const tokens = phrases(cell.tokens);
    const isOff = tokens.every(
      (token) => is(token, 'off') || /annual/i.test(token.text),
    );
    if (days.length === 0 && tokens.length === 1 && has(tokens, 'day')) {
      days.push(...tokens);
    } else if (
      isOff ||
      (!hasHours &&
        has(tokens, 'range', 'off') &&
        (cell.role === 'hours' || !has(parts.flat(), 'range')))
    ) {
      parts.push(tokens);
    } else if (cell.role === 'hours' && !has(tokens, 'word', 'break')) {
      if (!hasHours || has(tokens, 'range')) parts.push([unused(cell)]);
    } else if (
      tokens.some(isTime) ||
      (has(tokens, 'day') && /\d/.test(cell.text))
    ) {
      parts.push([unused(cell)]);
    } else if (has(tokens, 'word', 'break')) names.push(cell);
  }
  const [name] = names.filter(({ text }) => !NOTHING.test(text));
  const [undated] = has(days, 'day') ? [] : filled('day');
  const [owner] = filled('person', 'label');
  const [week] = filled('week');
  if (name)
    parts.push(
      name.tokens.length === 1 && has(name.tokens, 'off')
        ? name.tokens
        : [{ kind: 'name', text: name.text }],
    );

  return {
    source,
    // A date cell that can't be read must not pass for an empty one.
    days: undated
      ? [{ kind: 'day', day: { day: 0 }, text: undated.text }]
      : joinDays(days),
    details: [...parts, ...breaksIn(filled)].flatMap((part) => [
      CELL_GAP,
      ...part,
    ]),
    week: week && [
      { kind: 'week', text: week.title.replace('w ', 'w/') },
      ...joinDays(week.tokens),
    ],
    owner: owner && { name: owner.text, isPerson: owner.role === 'person' },
  };
}
