import { splitWeekHeading } from './headings';
import { phrases } from './phrases';
import { hintBelow } from './timeOfDay';
import { has, is, isTime, only, textOf, type Token } from './tokens';

/** Some days and what was written about them. Either may be missing. */
export interface Entry {
  source: string;
  days: Token[];
  details: Token[];
  /** The week's heading, which comes into force at this entry. */
  week?: Token[];
  /** Words apart from its details that may say the time of day, such as a row's label. */
  labels?: string[];
  /** Whatever stands before the first day of its line. */
  lead?: Token[];
  /** Whose row it is, in a table that may list several people. */
  owner?: { name: string; isPerson: boolean };
  /** Why there is nothing to read. */
  remark?: string;
  tooLong?: boolean;
}

/** "Mon 9-5, off Tue" as "Mon 9-5, Tue off". */
function offAfterDays(tokens: Token[]) {
  const moved: Token[] = [];
  let held: Token | undefined;
  let described = true;
  tokens.forEach((token, at) => {
    const next = tokens[at + 1];
    const listed =
      is(token, 'day') ||
      (is(token, 'gap', 'to') && is(next, 'day') && !isTime(tokens[at + 2]));
    if (held && !listed) {
      moved.push(held);
      held = undefined;
      described = true;
    }
    const leads =
      described &&
      is(next, 'day') &&
      (is(tokens[at - 1], 'gap') || at === 0 || /except|not/i.test(token.text));
    if (is(token, 'off') && leads) held = token;
    else moved.push(token);
    if (is(token, 'day', 'range', 'off')) described = token.kind !== 'day';
  });
  return held ? [...moved, held] : moved;
}

/** Cuts a line wherever it goes on to other days. */
function groupsIn(line: Token[]) {
  const hoursFirst = is(only(line, 'day', 'range')[0], 'range');
  const tokens = hoursFirst ? line : offAfterDays(line);
  let group = { days: [] as Token[], details: [] as Token[] };
  const groups = [group];
  let described = false;
  tokens.forEach((token, at) => {
    const before = tokens[at - 1];
    const begins = hoursFirst
      ? is(token, 'range', 'off') && !is(before, 'break', 'day')
      : is(token, 'day') && described;
    if (group.days.length > 0 && (begins || (is(token, 'day') && described))) {
      group = { days: [], details: [] };
      groups.push(group);
    }
    const spans =
      is(token, 'to') && is(before, 'day') && is(tokens[at + 1], 'day');
    if (is(token, 'day') || spans) {
      group.days.push({ ...token, text: ` ${token.text.trim()}` });
      described = false;
    } else {
      group.details.push(token);
      described ||= !is(token, 'gap') && !/^ ?(on|the|\))$/i.test(token.text);
    }
  });
  return groups;
}

/** Leaves out a greeting or a sender's name, but not a spreadsheet's first cell. */
function withoutGreeting(tokens: Token[]) {
  const start = tokens.findIndex((token) => is(token, 'day', 'range'));
  const gap = tokens[start - 1];
  const isCell =
    is(gap, 'gap') &&
    (/[\t;|]/.test(gap.text) || !tokens[start]?.text.startsWith(' '));
  return isCell || !has(tokens, 'day')
    ? tokens
    : tokens.filter(
        (token, at) =>
          at >= start ||
          !is(token, 'word', 'gap', 'to') ||
          /^ ?(nights?|earl(y|ies)|lates?)$/i.test(token.text),
      );
}

export function entriesIn(tokens: Token[], source: string): Entry[] {
  const weeks = only(tokens, 'week');
  if (weeks.length > 1 && tokens.some(isTime)) {
    const details = weeks.map(({ text }) => ({ kind: 'doubt' as const, text }));
    return [{ source, days: only(tokens, 'day'), details }];
  }
  const { heading, rest } = splitWeekHeading(tokens);
  const line = phrases(rest);
  const lead = line.slice(
    0,
    Math.max(
      0,
      line.findIndex((token) => is(token, 'day', 'range')),
    ),
  );
  // "Nights:" covers its whole line, unless another such word follows.
  const colons = line.filter(({ text }) => text.trim() === ':');
  const covers = colons.length === 1 && colons[0] === lead.at(-1);
  const isLabel = hintBelow(lead)?.sure;
  return groupsIn(withoutGreeting(line)).map((group, at) => ({
    source,
    ...group,
    lead: at === 0 ? lead : undefined,
    labels: isLabel && (at === 0 || covers) ? [textOf(lead)] : [],
    week: at === 0 && heading.length > 0 ? heading : undefined,
  }));
}
