import type { Entry } from './entries';
import { shorten } from './findings';
import { joinDays, phrases } from './phrases';
import { hintIn } from './timeOfDay';
import { CELL_GAP, has, is, isTime, only, textOf } from './tokens';

function addsTo(above: Entry, { details }: Entry) {
  const waiting = !has(above.details, 'range');
  if (has(details, 'break') && has(details, 'clock', 'length', 'range'))
    return true;
  if (!has(details, 'range')) {
    return (
      waiting &&
      details.length <= 3 &&
      (has(details, 'off') ||
        details.some(isTime) ||
        (above.details.length <= 1 && !!hintIn('', [textOf(details)])))
    );
  }
  // With words of its own, a second line of hours may have a misspelt day.
  const lead = details.slice(0, details.findIndex(isTime));
  return waiting || !has(lead, 'word', 'clock', 'number');
}

/** "Mon Tue" over "9-5 off" is a grid whose tabs became spaces. */
function sideBySide(above: Entry, below: Entry, source: string) {
  const cells = only(below.details, 'range', 'off');
  const rest = below.details.filter(
    (token) => !is(token, 'range', 'off', 'gap'),
  );
  return cells.length === above.days.length && rest.length === 0
    ? cells.map((cell, at) => ({
        source,
        days: above.days.slice(at, at + 1),
        details: [cell],
        week: at === 0 ? above.week : undefined,
      }))
    : undefined;
}

/** What `above` becomes if `below` carries it on: its hours, a break or its date. */
export function continued(above: Entry, below: Entry): Entry[] | undefined {
  const source = `${shorten(above.source)} / ${below.source}`;
  const sameOwner = !below.owner || below.owner.name === above.owner?.name;
  if (below.week || !sameOwner || has(above.details, 'off')) return undefined;
  if (below.days.length > 0) {
    const days = joinDays([...above.days, ...below.days]);
    const bare = above.details.length + below.details.length === 0;
    return bare && days.length === 1 ? [{ ...above, source, days }] : undefined;
  }
  if (!addsTo(above, below)) return undefined;
  const isRow =
    above.details.length === 0 &&
    above.days.length > 1 &&
    !has(above.days, 'to');
  if (isRow && only(below.details, 'range', 'off').length > 1) {
    return sideBySide(above, below, source);
  }
  const details = [...above.details, CELL_GAP, ...below.details];
  return [
    {
      ...above,
      source,
      details: has(details, 'range') ? details : phrases(details),
    },
  ];
}
