import { wordsIn } from './phrases';
import { textOf, type Token } from './tokens';

// Each part of the day with its words and its rota codes. E may be early or evening.
const PARTS = [
  [
    'night',
    /\b((over|to)?nights?|nightshifts?|nites?)\b/i,
    /\b(N[DS\d]?|[LW]N|NOC)\b/,
  ],
  ['evening', /\b(eves?|evenings?|dinner|twilights?)\b/i, /\bTW\b/],
  ['late', /\b(lates?|afternoons?|close|closing)\b/i, /\bL\b/],
  ['early', /\b(early|earlies|mornings?|breakfast|open|opening)\b/i],
  ['day', /\b(days|(long|study) days?|day ?shifts?)\b|^\W*day\W*$/i, /\bL?D\b/],
  ['notNight', /\b(training|course|meeting)\b/i, /\bE\b/],
] as const;

/** What some words say about the hours near them. */
export interface Hint {
  part: (typeof PARTS)[number][0];
  /** False if they may be about something else, like the N of "N Wing". */
  sure: boolean;
}

const wordsFor = (text: string) => PARTS.filter(([, word]) => word.test(text));
const codeIn = (text: string) => PARTS.find(([, , code]) => code?.test(text));

/** What a shift's own words say. A code is sure only as a whole label. */
export function hintIn(words: string, labels: string[]): Hint | undefined {
  const codes = labels.flatMap(
    (label) => /^\W*(\w+)\W*$/.exec(label)?.[1] ?? [],
  );
  const [part] =
    [words, ...labels]
      .flatMap(wordsFor)
      .find(([each]) => each !== 'notNight') ??
    codeIn(codes.join().toUpperCase()) ??
    wordsFor(words)[0] ??
    [];
  if (part) return { part, sure: true };
  const isNight = codeIn(words.replace(/N\/A/g, ''))?.[0] === 'night';
  return isNight ? { part: 'night', sure: false } : undefined;
}

/** What a line says about the lines below. Only a plain heading is sure. */
export function hintBelow(tokens: Token[]): Hint | undefined {
  const text = wordsIn(tokens).replace(
    /\b(last|good) (night|morning|evening)|^(morning|afternoon|evening)\b(?!$| (shift|rota))/gi,
    '',
  );
  if (/^[A-Z]{1,3}$/.test(text)) return hintIn('', [text]);
  const [part, word] = wordsFor(text)[0] ?? [];
  if (!part || !word) return undefined;
  const rest = text
    .replace(word, '')
    .replace(/\b(shifts?|rota|roster|schedule|duty|week|my|your)\b/gi, '');
  const isChat = /\?|(morning|afternoon|evening)[!,]/i.test(textOf(tokens));
  if (!/\w/.test(rest) && !isChat) return { part, sure: true };
  const namesShifts =
    /\b(nights|lates|earlies|evenings|mornings|long days)\b|\b(night|day|late|early|evening|morning) ?(shift|duty|rota)|\b(on|to|then) days\b|^days\b/i;
  return namesShifts.test(text) ? { part, sure: false } : undefined;
}
