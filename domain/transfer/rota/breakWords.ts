import { MINUTES_PER_DAY, wrap } from '../../calendar';
import type { WrittenBreak } from './breaks';
import { HALF_DAY } from './hours';
import { isMeal } from './scan';
import type { Token, TokenOf } from './tokens';

type Fact = Omit<WrittenBreak, 'text'>;

/** The shortest time that a range can stand for. */
export const shortestLength = ({ from, to }: TokenOf<'range'>) =>
  wrap(
    to.minutes - from.minutes,
    [from.style, to.style].includes('open') ? HALF_DAY : MINUTES_PER_DAY,
  );

function factIn(token: Token, clause: Token[], at: number): Fact | undefined {
  switch (token.kind) {
    case 'break':
      return { type: isMeal(token.text) ? 'meal' : 'comfort' };
    case 'pay':
      return { paid: /^ ?paid/i.test(token.text) };
    case 'count':
      return { count: token.count };
    case 'length':
      return { minutes: token.minutes };
    case 'range':
      return { at: token.from, minutes: shortestLength(token) };
    case 'clock': {
      // "break 15" is a length; "lunch 1", "break at 10" and "break 10 15m" are times.
      const isLength =
        token.clock.bare &&
        Number(token.text) % 5 === 0 &&
        !/at|@/i.test(clause[at - 1]?.text ?? '') &&
        clause[at + 1]?.kind !== 'length';
      return isLength ? { minutes: Number(token.text) } : { at: token.clock };
    }
    default:
      return undefined;
  }
}

/**
 * Adds what `clause` says to `breaks`, and gives back the tokens it had no use
 * for. A fact that the last break already has begins another break.
 */
export function addBreaks(
  clause: Token[],
  breaks: WrittenBreak[],
  fresh: boolean,
) {
  let current = fresh ? undefined : breaks.at(-1);
  return clause.filter((token, at) => {
    const fact = factIn(token, clause, at);
    if (!fact) return true;
    const known = current ?? fact;
    if (!current || Object.keys(fact).some((key) => key in known)) {
      current = { text: '' };
      breaks.push(current);
    }
    Object.assign(current, fact, { text: `${current.text} ${token.text}` });
    return false;
  });
}

/** In "15m breaks at 10 and 3", the second break is like the first. */
export function shareFacts(breaks: WrittenBreak[]) {
  let model: Fact = {};
  return breaks.map((each, at) => {
    const next = breaks[at + 1];
    const like = each.type ? (next?.type ? undefined : next) : model;
    model = {
      type: each.type ?? like?.type,
      minutes: each.minutes ?? like?.minutes,
      paid: each.paid ?? (each.type && each.minutes ? undefined : like?.paid),
    };
    return { ...each, ...model };
  });
}
