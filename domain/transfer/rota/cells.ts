import type { Column, Role } from './columns';
import { joinDays, rangeOf } from './phrases';
import { plainText } from './scan';
import { CELL_GAP, is, only, type Token } from './tokens';

/** A cell that isn't empty, with the heading above it. */
export interface Cell extends Column {
  text: string;
  tokens: Token[];
}

export const under = (cells: Cell[], ...roles: Role[]) =>
  roles.flatMap((role) => cells.filter((cell) => cell.role === role));

/** NaN unless the cell holds a number and nothing else. */
export const numberIn = ({ text }: Cell) =>
  Number(plainText(text).replace(',', '.'));

export const saysNothing = ({ text }: Cell) =>
  /^(-|0+([:.,]00?)*( ?m\w*)?|no|none|n\/?a|null|nan)$/i.test(plainText(text));

export const unused = ({ text }: Cell): Token => ({ kind: 'unused', text });

/** The hours in a start cell and a finish cell, or whatever else they hold. */
export function hoursIn(start: Cell, finish?: Cell, endDay = finish): Token[] {
  const [from] = only(start.tokens, 'clock');
  const [to] = only(finish?.tokens ?? [], 'clock');
  const both = [...start.tokens, CELL_GAP, ...(finish?.tokens ?? [])];
  if (!from || !to) return both.filter((token) => !is(token, 'day'));
  const [last] = only(joinDays(endDay?.tokens ?? []), 'day');
  const rest = both.filter(
    (token) => token !== from && token !== to && !is(token, 'day', 'gap'),
  );
  return [rangeOf(from, to, last?.day), ...rest];
}
