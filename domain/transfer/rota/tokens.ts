import type { Clock } from './clock';

/** Whatever was written about one day. */
export interface DayRef {
  weekday?: number;
  /** Written as "next Monday". */
  next?: boolean;
  fromToday?: number;
  year?: number;
  month?: number;
  day?: number;
  /** A day and a month in figures, in an order still to be settled. */
  figures?: [number, number];
}

type Plain =
  | 'break' // lunch, tea break
  | 'pay' // paid, unpaid
  | 'off' // off, annual leave
  | 'week' // week commencing, next week
  | 'doubt' // or, instead of
  | 'zone' // UTC, +01:00
  | 'aside' // no break, +1 day
  | 'to' // a dash
  | 'gap' // a comma, a tab, "and"
  | 'number'
  | 'word'
  | 'name' // a whole cell that names the shift
  | 'unused'; // 5-close, or a whole cell that has no use

export type Meaning =
  | { kind: 'day'; day: DayRef }
  | { kind: 'range'; from: Clock; to: Clock; endDay?: DayRef }
  | { kind: 'clock'; clock: Clock }
  | { kind: 'length'; minutes: number }
  | { kind: 'count'; count: number }
  | { [K in Plain]: { kind: K } }[Plain];

/** A piece of a line. Its text includes the space before it. */
export type Token = Meaning & { text: string };
export type TokenOf<K extends Token['kind']> = Extract<Token, { kind: K }>;

export const is = <K extends Token['kind']>(
  token: Token | undefined,
  ...kinds: K[]
): token is TokenOf<K> => kinds.includes(token?.kind as K);

export const only = <K extends Token['kind']>(tokens: Token[], ...kinds: K[]) =>
  tokens.filter((token) => is(token, ...kinds));

export const has = (tokens: Token[], ...kinds: Token['kind'][]) =>
  tokens.some((token) => kinds.includes(token.kind));

export const textOf = (tokens: Token[]) =>
  tokens
    .map(({ text }) => text)
    .join('')
    .trim();

/** True for what can only be a time, unlike the 7 of "Ward 7". */
export const isTime = (token: Token | undefined) =>
  is(token, 'range') || (is(token, 'clock') && !token.clock.bare);

export const CELL_GAP: Token = { kind: 'gap', text: '\t' };
