import { CLOCK, RANGE, readClock, UNTIL } from './clock';
import { DATE_RULES, type Rule } from './dateRules';
import type { Meaning, Token } from './tokens';

const LETTER = String.raw`a-z\u00c0-\u1fff\u3040-\ud7a3\ufffd`;
const MINUTES = String.raw`[ -]?(?:minutes?|mins?|m)\b`;
const HOURS = String.raw`[ -]?(?:hours?|hrs?|h)`;
const MEAL = 'lunch|dinner|supper|breakfast|meal';
const NO_FINISH = String.raw`(?:clos(?:e|ing)|cl?|late|finish|end|tb[acd])\b`;
const COUNTS = ['one', 'two', 'three', 'four'];

export const isMeal = (text: string) => new RegExp(MEAL, 'i').test(text);

const words = (meaning: Meaning, ...choices: string[]): Rule => [
  `(?:${choices.join('|')})(?![${LETTER}])`,
  () => meaning,
];

const length = (minutes: number): Meaning => ({
  kind: 'length',
  minutes: Math.round(minutes),
});

const clock: Rule[1] = ([text = '']) => ({
  kind: 'clock',
  clock: readClock(text),
});

const TIME_RULES: Rule[] = [
  [
    String.raw`\d\d:\d\d(?:(?::\d\d(?:\.\d+)?)?(?:z\b|\+\d\d:?\d\d)|:\d\d-\d\d:\d\d(?!:))`,
    () => ({ kind: 'zone' }),
  ],
  // In "Ward 7 - 9-5" and "12:30 - 30 min", the first dash is only punctuation.
  [String.raw`\d\d?(?= ${UNTIL} ${RANGE})`, clock],
  [String.raw`${CLOCK}(?= ?- ?\d+(?:${MINUTES}| ?(?:hour|hr)\b))`, clock],
  [
    RANGE,
    ([, from = '', to = '']) => ({
      kind: 'range',
      from: readClock(from),
      to: readClock(to),
    }),
  ],
  // "5-close" and "open-3" lack an end, unlike "Start 9 - Finish 5" and "Open - 9-5".
  [
    String.raw`${CLOCK}(?:-${NO_FINISH}| ?${UNTIL} ?${NO_FINISH}(?![a-z :(-]{0,9}\d))|open(?:ing)? ?${UNTIL} ?(?!${RANGE})${CLOCK}`,
    () => ({ kind: 'unused' }),
  ],
  [
    String.raw`(\d) ?[x×](?= ?\d)|[x×] ?(\d)\b|(${COUNTS.join('|')})(?= \d+${MINUTES})`,
    ([, before, after, word = '']) => ({
      kind: 'count',
      count: Number(before ?? after ?? COUNTS.indexOf(word.toLowerCase()) + 1),
    }),
  ],
  [String.raw`(?:half(?: an)?|1[/⁄]2)${HOURS}\b`, () => length(30)],
  [
    String.raw`(?:an|one) hour(?:'s)?\b|hour(?= (?:for )?(?:${MEAL}|break))`,
    () => length(60),
  ],
  [String.raw`(\d{1,3})${MINUTES}`, ([, minutes]) => length(Number(minutes))],
  [
    String.raw`([0-3])${HOURS}(?: ?(\d\d?)${MINUTES}|(\d\d)\b)`,
    ([, hours, spelt, bare]) =>
      length(Number(hours) * 60 + Number(spelt ?? bare)),
  ],
  [
    String.raw`(?!(?:[4-9]|\d\d)h\b)(\d\d?(?:\.\d\d?)?)${HOURS}\b`,
    ([, hours]) => length(Number(hours) * 60),
  ],
  [`${CLOCK}(?![${LETTER}])`, clock],
  [
    String.raw`\d(?:\.\d+)?e[+-]\d+|[£$€#]?\d+(?:[.:]\d+)+|[£$€#]\d+|\d{5,}`,
    () => ({ kind: 'number' }),
  ],
];

const WORD_RULES: Rule[] = [
  words(
    { kind: 'week' },
    '(?:week|wk) (?:commencing|comm|beginning|starting|ending|of)',
    String.raw`w[/.][cbe]\.?|wc(?=:? ?(?:\d|mon|sun))`,
    "(?:this|next|last) week(?:'?s)?|week after(?: next)?|following week",
    String.raw`(?:week|wk) ?\d\d?(?![\d/]|[.:-]\d)`,
  ),
  words(
    { kind: 'aside' },
    `no (?:${MEAL}|breaks?)(?: break)?`,
    String.raw`\+ ?1(?: day|d)?(?=\)|$|[,;\t])|next day`,
  ),
  words(
    { kind: 'word' },
    '(?:holiday|sick|leave) (?:cover|club|pay|rate|inn|bay|kids)',
    '(?:bank|public) holiday|off[ -](?:site|peak|licence)|(?:drop|kick) off|on[ -](?:call|site)|in[ -](?:charge|store)',
  ),
  words(
    { kind: 'off' },
    '(?:days? )?off|rest days?|r?/?d/o|rdo?|a/l|leave|holidays?|hols?|vacation',
    'pto|toil|sick|cancell?ed|unavailable|not (?:working|in|needed)|no (?:work|shift)|except|(?:but )?not(?= (?:on )?(?:mon|tue|wed|thu|fri|sat|sun))',
  ),
  words(
    { kind: 'break' },
    `(?:${MEAL}|tea|coffee)(?: ?breaks?)?`,
    '(?:(?:rest|comfort) )?breaks?|brk',
  ),
  words({ kind: 'pay' }, '(?:un-?|not |non-?)?paid'),
  words(
    { kind: 'doubt' },
    "or|not|can'?t|cannot|instead|swap(?:ped)?|moved|changed|was",
    String.raw`every (?:other|second)|alternate|last(?= (?:mon|tue|wed|thu|fri|sat|sun))|in \w+ weeks?`,
  ),
  words({ kind: 'zone' }, 'utc|gmt|bst|ces?t|[ecmp]st|[ecp]dt|ae[sd]t'),
  [
    String.raw`[,;\t|&+/]|(?:and|then|plus)\b|[.!](?= |$)`,
    () => ({ kind: 'gap' }),
  ],
  [`-|${UNTIL}(?![${LETTER}])`, () => ({ kind: 'to' })],
  [
    String.raw`\d*[${LETTER}]+(?:['&][${LETTER}]+|\d+(?![\d:.-]| ?[ap]m))*`,
    () => ({ kind: 'word' }),
  ],
  [String.raw`[!#-'(-)<-@:[\]]`, () => ({ kind: 'word' })],
];

const RULES = [...DATE_RULES, ...TIME_RULES, ...WORD_RULES].map(
  ([pattern, read]) => ({ pattern: new RegExp(pattern, 'iy'), read }),
);

/** One spelling for each kind of space, dash, apostrophe and decimal point. */
export const plainText = (text: string) =>
  text
    .replace(/\d\ufe0f?\u20e3|[\u2460-\u2473]/g, ' ')
    .replace(/(\d) ?½/g, '$1.5')
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g, '')
    .replace(/[-\u2010-\u2015\u2212\u2043\u2e3a\u2e3b\u301c~→➡➔➖]+>?|=>/g, '-')
    .replace(/(^|[\t;"])(\d\d?),(\d\d?)(?=$|[\t;"])/g, '$1$2.$3')
    .replace(/[‘’]/g, "'")
    .replace(/(?:[^\S\t]|[*_])+/g, ' ')
    .replace(/\bM-F\b/gi, 'Mon-Fri');

function tokensAt(text: string, at: number) {
  for (const { pattern, read } of RULES) {
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    const meaning = match && read(match);
    if (!meaning) continue;
    const written = (text[at - 1] === ' ' ? ' ' : '') + match[0];
    return {
      found: Array.isArray(meaning) ? meaning : [{ ...meaning, text: written }],
      size: match[0].length,
    };
  }
  return undefined;
}

/** The pieces of a line or a cell. Bullets, emoji and quotes are passed over. */
export function scan(written: string): Token[] {
  const text = plainText(written);
  const tokens: Token[] = [];
  for (let at = 0; at < text.length;) {
    const next = text[at] === ' ' ? undefined : tokensAt(text, at);
    if (next) tokens.push(...next.found);
    at += next?.size ?? 1;
  }
  return tokens;
}
