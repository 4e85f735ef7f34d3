import {
  has,
  is,
  isTime,
  only,
  textOf,
  type DayRef,
  type Token,
  type TokenOf,
} from './tokens';

const PLACE =
  /^ ?(ward|store|branch|room|bay|bed|unit|aisle|table|gate|level|zone|line|route|team|year|grade|station|section)s?$/i;
const FINISH = /^ ?(finish(es|ing)?|end(s|ing)?|out)$/i;

export const isBareWeekday = ({ day, figures, fromToday }: DayRef) =>
  (day ?? figures ?? fromToday) === undefined;

/** True for a weekday and a date, in either order. */
const complete = (a: DayRef, b: DayRef) =>
  (isBareWeekday(a) && !b.weekday) || (isBareWeekday(b) && !a.weekday);

const bothDays = (a: TokenOf<'day'>, b: TokenOf<'day'>): Token => ({
  kind: 'day',
  day: { ...a.day, ...b.day },
  text: `${a.text} ${b.text.trim()}`,
});

export const rangeOf = (
  from: TokenOf<'clock'>,
  to: TokenOf<'clock'>,
  endDay?: DayRef,
): Token => ({
  kind: 'range',
  from: from.clock,
  to: to.clock,
  endDay,
  text: `${from.text}-${to.text.trim()}`,
});

export const asDayOfMonth = (token: Token): Token =>
  is(token, 'clock') && token.clock.bare
    ? { kind: 'day', day: { day: Number(token.text) }, text: token.text }
    : token;

/** "Ward 7a" and "beds 1-6" are places, and the 11 of "Mon 11 9-5" is a date. */
function readNumbers(tokens: Token[]): Token[] {
  const firstTime = tokens.findIndex(isTime);
  const times = tokens.filter(isTime);
  const hasHours = has(times, 'range') || times.length > 1;
  return tokens.map((token, at) => {
    const before = tokens[at - 1];
    const label = is(token, 'range')
      ? at > firstTime && token.from.bare && token.to.bare
      : is(token, 'clock') && /^ ?\d+[ap]?$/i.test(token.text);
    if (label && PLACE.test(before?.text ?? '')) {
      return { kind: 'word', text: token.text };
    }
    const isStart =
      is(tokens[at + 1], 'to') &&
      is(tokens[at + 2], 'word') &&
      !tokens[at + 2]?.text.startsWith(' ');
    const afterWeekday =
      is(before, 'day') && isBareWeekday(before.day) && !isStart;
    const beforeWeekday = at === 0 && is(tokens[1], 'day');
    return (afterWeekday || beforeWeekday) && (hasHours || tokens.length === 2)
      ? asDayOfMonth(token)
      : token;
  });
}

/** Makes one day of "Tue, 14 Sep" and of "tomorrow (Sat)". */
export function joinDays(tokens: Token[]): Token[] {
  const [first, second, third] = only(tokens, 'day');
  if (first && second && !third && complete(first.day, second.day)) {
    const between = tokens.slice(tokens.indexOf(first), tokens.indexOf(second));
    const isSpan = only(between, 'to').some(({ text }) => text !== ' -');
    if (!isSpan && only(tokens, 'range', 'off').length < 2) {
      return tokens
        .filter((token) => token !== second)
        .map((token) => (token === first ? bothDays(first, second) : token));
    }
  }
  const joined: Token[] = [];
  for (const token of tokens) {
    const link = /^ ?([,;\t|(:-]|the)$/i.test(joined.at(-1)?.text ?? '');
    const back = link ? -2 : -1;
    const before = joined.at(back);
    if (
      is(token, 'day') &&
      is(before, 'day') &&
      complete(before.day, token.day)
    ) {
      joined.splice(back, 2, bothDays(before, token));
    } else joined.push(token);
  }
  return joined;
}

/** The range that starts at `at`, where its two times stand apart. */
function rangeFrom(tokens: Token[], at: number, allowBare: boolean) {
  const usable = (token?: Token): token is TokenOf<'clock'> =>
    is(token, 'clock') &&
    (!token.clock.bare || (allowBare && token.clock.minutes >= 0));
  const from = tokens[at];
  if (!usable(from)) return undefined;
  const ahead = tokens.slice(at + 1, at + 9);
  const to = ahead.find(usable);
  if (!to) return undefined;
  const between = ahead.slice(0, ahead.indexOf(to));
  const [endDay, another] = only(between, 'day');
  if (another || has(between, 'break', 'range', 'off', 'doubt', 'length')) {
    return undefined;
  }
  const labelled = between.some(({ text }) => FINISH.test(text));
  const spoken = has(between, 'word');
  const linked = endDay
    ? // "Mon 9am, Tue 10am" gives two starts, and not one long shift.
      !spoken && (is(between[0], 'to') || endDay.day.year !== undefined)
    : !spoken || (is(between[0], 'gap') && is(between.at(-1), 'gap'));
  const loose = between.length === 0 && (from.clock.bare || to.clock.bare);
  if (loose || !(labelled || linked)) return undefined;
  const finishFirst = tokens
    .slice(Math.max(0, at - 2), at)
    .some(({ text }) => FINISH.test(text));
  const range = finishFirst
    ? rangeOf(to, from)
    : rangeOf(from, to, endDay?.day);
  const kept = spoken && !labelled ? between : [];
  return { found: [range, ...kept], size: between.length + 2 };
}

/** Makes hours of "09:00, 17:00" and of "Mon 22:00 - Tue 06:00". */
function joinTimes(tokens: Token[]): Token[] {
  const allowBare = !has(tokens, 'range') && tokens.filter(isTime).length < 2;
  const joined: Token[] = [];
  let hours: TokenOf<'range'> | undefined;
  let inBreak = false;
  for (let at = 0; at < tokens.length;) {
    const pair: ReturnType<typeof rangeFrom> = inBreak
      ? undefined
      : rangeFrom(tokens, at, allowBare && !hours);
    const range = pair?.found[0];
    // Times after the hours are a second shift only if they come later in the day.
    const fits =
      is(range, 'range') &&
      (!hours ||
        range.from.minutes >= Math.max(hours.from.minutes, hours.to.minutes));
    const found: Token[] = pair && fits ? pair.found : tokens.slice(at, at + 1);
    const [token] = found;
    if (is(token, 'range')) hours = token;
    if (is(token, 'day')) hours = undefined;
    if (is(token, 'day', 'break')) inBreak = token.kind === 'break' && !!hours;
    joined.push(...found);
    at += pair && fits ? pair.size : 1;
  }
  return joined;
}

/** Joins the tokens that say one thing between them. */
export const phrases = (tokens: Token[]) =>
  joinTimes(joinDays(readNumbers(tokens)));

const FILLER =
  /^ ?([-:([@=']|from|between|at|on|in|is|are|for|the|with|w|an|inc|incl|including|each|every|only|also|now|but|hours|hrs|time|date|start(s|ing)?|work(ing)?|you|you're|you'll|i|i'm|am|be|please|pls|thanks|thx|ok|x+)$/i;

/** The words among `tokens`, without the small talk at either end. */
export function wordsIn(tokens: Token[]) {
  const counts = tokens.map(
    (token) =>
      !is(token, 'gap') &&
      !/^ ?(to|until|till?|a|[)\]?])$/.test(token.text) &&
      !FILLER.test(token.text),
  );
  const text = textOf(
    tokens.slice(counts.indexOf(true), counts.lastIndexOf(true) + 1),
  ).replace(/(?: ?[\t,;|])+ ?/g, ', ');
  return text.lastIndexOf('(') > text.lastIndexOf(')') ? `${text})` : text;
}
