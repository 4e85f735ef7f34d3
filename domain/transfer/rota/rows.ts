import Papa from 'papaparse';

export const DELIMITERS = ['\t', ';', '|', ','];
export const MAX_LINE_LENGTH = 10_000;
const MAX_CELL_LINES = 8;

const DATE = String.raw`\d{1,4}[/.-]\d\d?(?:[/.-]\d{2,4})?`;
const TIME = String.raw`\d\d?[:.]\d\d(?::\d\d)?(?:\s?[ap]\.?m\.?)?`;
const SENDER = String.raw`(?:[^:\d]{1,40}|\+[\d\s()-]{6,20}):\s`;
const DAY_FIRST = String.raw`(?!(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun|to)(?:day|morrow)?\b)`;
const CHAT_STAMP = new RegExp(
  String.raw`^\u200e?(?:\[(?:${DATE},?\s${TIME}|${TIME}(?:,?\s${DATE})?)\]\s?(?:${DAY_FIRST}${SENDER})?|${DATE},?\s${TIME}\s[-–]\s${SENDER})`,
  'i',
);
const LIST_NUMBER =
  /^ *\d\d?[.)] +(?=(?:mon|tue|wed|thu|fri|sat|sun|\d+(?:[/a-z]{2}|\/|-\d+-| [a-z]{3})))/i;
const OPEN_CELL = /(?:^|[\t,;])"(?:[^"]|"")*$/;
const CELL_END = /^(?:[^"]|"")*"(?:[\t,;]|$)/;

const hasOddQuotes = (text: string) => text.split('"').length % 2 === 0;

/** The lines of `text`, where a quoted cell may run over several. */
export function rowsIn(text: string) {
  const lines = text
    .replace(/^\ufeff/, '')
    .split(/\r\n|[\n\r\v\f\x85\u2028\u2029]/);
  const rows: string[] = [];
  for (let at = 0; at < lines.length; at++) {
    let row = lines[at] ?? '';
    if (hasOddQuotes(row) && OPEN_CELL.test(row.slice(-1000))) {
      const ahead = lines.slice(at + 1, at + MAX_CELL_LINES);
      const last = ahead.findIndex(hasOddQuotes);
      if (CELL_END.test(ahead[last] ?? '')) {
        row = [row, ...ahead.slice(0, last + 1)].join(' ');
        at += last + 1;
      }
    }
    if (/[^\s,;"\u200b]/.test(row)) rows.push(row);
  }
  return rows;
}

export const cellsIn = (row: string, delimiter: string) =>
  (Papa.parse<string[]>(row, { delimiter, newline: '\n' }).data[0] ?? []).map(
    (cell) => cell.trim(),
  );

/** Parts a chat app's "[08/01/2027, 14:03] Sam:" from the message. */
export function splitChatStamp(row: string) {
  const stamp = CHAT_STAMP.exec(row)?.[0] ?? '';
  return { stamp, message: row.slice(stamp.length).replace(LIST_NUMBER, '') };
}
