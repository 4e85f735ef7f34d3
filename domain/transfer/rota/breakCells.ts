import { shortestLength } from './breakWords';
import {
  hoursIn,
  numberIn,
  saysNothing,
  under,
  unused,
  type Cell,
} from './cells';
import type { Role } from './columns';
import { isMeal } from './scan';
import { columnBreakType } from './stints';
import { has, is, isTime, only, type Token } from './tokens';

/** A break column holds 30, 0:30 or 0.5; a later time is when the break starts. */
function lengthIn(cell: Cell): Token[] {
  const { text, title, tokens } = cell;
  const number = numberIn(cell);
  if (number > 0) {
    const inHours =
      !/min/.test(title) && (/h(ou)?r/.test(title) || number <= 2);
    const minutes = Math.round(number * (inHours ? 60 : 1));
    return [{ kind: 'length', minutes, text }];
  }
  const [first, more] = tokens;
  return is(first, 'clock') && !more && first.clock.minutes <= 120
    ? [{ kind: 'length', minutes: first.clock.minutes, text }]
    : tokens;
}

/** Says a break's cells as a message would: "lunch unpaid 30m". */
function phrase({ title }: Cell, facts: Token[], paidCell?: Cell): Token[] {
  const [size] = only(facts, 'length', 'range');
  const minutes = is(size, 'range')
    ? shortestLength(size)
    : (size?.minutes ?? 0);
  const meal = isMeal(title) || columnBreakType(minutes) === 'meal';
  const paid = paidCell
    ? /^(y|yes|true|paid|1)$/i.test(paidCell.text)
    : /\bpaid/.test(title);
  const implied: Token[] = [
    { kind: 'break', text: meal ? 'meal' : 'break' },
    { kind: 'pay', text: paid ? 'paid' : 'unpaid' },
  ];
  return [...implied.filter(({ kind }) => !has(facts, kind)), ...facts];
}

/** One phrase for each break that a row's cells give. */
export function breaksIn(cells: Cell[]) {
  const given = (role: Role) =>
    under(cells, role).filter((cell) =>
      role === 'break'
        ? !saysNothing(cell) && numberIn(cell) !== 0
        : has(cell.tokens, 'clock') || !saysNothing(cell),
    );
  const lengths = given('break');
  const starts = given('breakStart');
  const ends = given('breakEnd');
  const [paid] = under(cells, 'breakPaid');
  const [most = []] = [lengths, starts, ends].sort(
    (a, b) => b.length - a.length,
  );
  return most.map((cell, at) => {
    const [length, start, end] = [lengths[at], starts[at], ends[at]];
    if (end && !start) return [unused(end)];
    const facts = [
      ...(start ? hoursIn(start, end).filter((each) => !is(each, 'gap')) : []),
      ...(length && !end ? lengthIn(length) : []),
    ];
    return has(facts, 'length') ||
      facts.some(isTime) ||
      (start && has(facts, 'clock'))
      ? phrase(cell, facts, paid)
      : [unused(cell)];
  });
}
