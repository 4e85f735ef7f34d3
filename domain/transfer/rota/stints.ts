import { offsetOf, type WrittenBreak } from './breaks';
import { addBreaks, shortestLength } from './breakWords';
import { HALF_DAY } from './hours';
import {
  has,
  is,
  isTime,
  only,
  textOf,
  type Token,
  type TokenOf,
} from './tokens';

/** One stretch of hours, with everything written about it. */
export interface Stint {
  range: TokenOf<'range'>;
  breaks: WrittenBreak[];
  words: Token[];
  /** How many of the words stand before the hours. */
  lead?: number;
  unused: Token[];
}

/** The break that a spreadsheet gives as minutes to take off the hours. */
export const columnBreakType = (minutes: number) =>
  minutes >= 30 ? 'meal' : 'comfort';

/** Cuts before each comma or bracket, keeping it with what follows. */
function clausesOf(tokens: Token[]) {
  const clauses: Token[][] = [[]];
  tokens.forEach((token, at) => {
    const opens = token.text.trim() === '(' && !is(tokens[at - 1], 'break');
    if (opens || is(token, 'gap')) clauses.push([]);
    clauses.at(-1)?.push(token);
  });
  return clauses;
}

/** The minutes in a cell that holds only 30 or 0:30, under no heading. */
function loneMinutes(clause: Token[], { range }: Stint) {
  const [token, more] = clause.filter((each) => !is(each, 'gap'));
  if (more) return undefined;
  if (is(token, 'length'))
    return token.minutes <= 90 ? token.minutes : undefined;
  if (!is(token, 'clock', 'number')) return undefined;
  const minutes =
    is(token, 'clock') && /^ ?[\d:]+:\d\d$/.test(token.text)
      ? token.clock.minutes
      : Number(token.text);
  // A 10 beside 07:00-17:30 is the hours worked.
  const unpaid = shortestLength(range) - minutes * 60;
  const isTotal = minutes > 0 && unpaid >= 0 && unpaid <= 90;
  return minutes % 5 === 0 && minutes <= 90 && !isTotal ? minutes : undefined;
}

function keepWords(tokens: Token[], stint: Stint) {
  tokens.forEach((token, at) => {
    const labels =
      is(tokens[at - 1], 'word', 'to') || is(tokens[at + 1], 'word');
    const stray =
      isTime(token) ||
      is(token, 'length', 'count', 'unused') ||
      (is(token, 'clock', 'number') && !labels);
    // "from 5" and "5-?" are hours with one end missing, unlike "at 5 High St".
    const isHalf =
      is(token, 'clock') &&
      !/^ [A-Z]/.test(tokens[at + 1]?.text ?? '') &&
      (/^ ?(from|at|@|until|'?till?)$/i.test(tokens[at - 1]?.text ?? '') ||
        /^ ?(onwards?|start)$/i.test(tokens[at + 1]?.text ?? '') ||
        (!labels && is(tokens[at + 1], 'to')));
    if (isHalf) stint.unused.push({ kind: 'unused', text: token.text });
    else if (stray) stint.unused.push(token);
    else if (!is(token, 'aside')) stint.words.push(token);
  });
}

const isInside = (inner: TokenOf<'range'>, { range }: Stint) =>
  offsetOf({ ...inner.from, style: 'open' }, range.from.minutes) +
    shortestLength(inner) <=
    (shortestLength(range) || HALF_DAY) && shortestLength(inner) <= 90;

/** A waiter's "lunch 11-3, dinner 5-10" names two shifts. */
const isService = (range: TokenOf<'range'>, before: Token[]) =>
  shortestLength(range) >= 180 && !/break\b/i.test(textOf(before.slice(-3)));

/** Sorts what follows a day into its stretches of hours. */
export function stintsIn(tokens: Token[]): Stint[] {
  const stints: Stint[] = [];
  const early: Token[][] = [];
  let inBreaks = false;

  function describe(clause: Token[], stint: Stint) {
    const named = has(clause, 'break');
    const detailed = has(clause, 'clock', 'range', 'length', 'pay');
    const minutes = loneMinutes(clause, stint);
    const runsOn =
      inBreaks &&
      only(clause, 'word').every(({ text }) =>
        /^ ?(\W|at|for|an?|each|both|another)$/i.test(text),
      );
    const unnamed = has(clause, 'length') && has(clause, 'pay');
    const plain = only(clause, 'break').some(({ text }) =>
      /break$/i.test(text),
    );
    if (named ? detailed || plain : runsOn || unnamed) {
      keepWords(addBreaks(clause, stint.breaks, named || !runsOn), stint);
      inBreaks = true;
    } else if (minutes !== undefined && stint.breaks.length === 0) {
      const type = columnBreakType(minutes);
      const text = `${minutes} min`;
      if (minutes) stint.breaks.push({ text, type, minutes, paid: false });
    } else {
      keepWords(clause, stint);
      inBreaks = false;
    }
  }

  for (const clause of clausesOf(tokens)) {
    let rest: Token[] = [];
    let breakNamed = false;
    for (const token of clause) {
      const current = stints.at(-1);
      const isBreak =
        current &&
        is(token, 'range') &&
        ((breakNamed && !isService(token, rest)) ||
          ((inBreaks || has(clause, 'break')) && isInside(token, current)));
      if (is(token, 'break', 'range')) breakNamed = token.kind === 'break';
      if (!is(token, 'range') || isBreak) {
        rest.push(token);
        continue;
      }
      const stint: Stint = { range: token, breaks: [], words: [], unused: [] };
      const sameClause = current && clause.includes(current.range);
      early.splice(0).forEach((each) => describe(each, stint));
      describe(rest, sameClause ? current : stint);
      stint.lead = stint.words.length;
      stints.push(stint);
      rest = [];
      inBreaks = false;
    }
    const stint = stints.at(-1);
    if (stint) describe(rest, stint);
    else early.push(rest);
  }
  return stints;
}
