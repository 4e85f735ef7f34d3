import { columnsIn, type Column } from './columns';
import { continued } from './continuation';
import { entriesIn, type Entry } from './entries';
import { checkSize } from './findings';
import { gridUnder, nextRow, type Grid } from './grid';
import { gridEntries, weekIn } from './gridEntries';
import { recordIn } from './record';
import {
  cellsIn,
  DELIMITERS,
  MAX_LINE_LENGTH,
  rowsIn,
  splitChatStamp,
} from './rows';
import { scan } from './scan';
import { has, isTime, type Token } from './tokens';

const MAX_LINES_FOR_A_DAY = 8;

interface Table {
  delimiter: string;
  columns: Column[];
}

const remark = (source: string, text: string): Entry => ({
  source,
  days: [],
  details: [],
  remark: text,
});

/** The table or the grid that a row of headings begins. */
function headedBy(
  row: string,
  tokens: Token[],
): { table?: Table; grid?: Grid } {
  if (has(tokens, 'range')) return {};
  for (const delimiter of DELIMITERS.filter((each) => row.includes(each))) {
    if (has(tokens, 'day')) {
      const isData = has(tokens, 'off') || tokens.filter(isTime).length > 1;
      const grid = isData ? undefined : gridUnder(row, delimiter);
      if (grid) return { grid };
    } else if (!tokens.some(isTime)) {
      const columns = columnsIn(cellsIn(row, delimiter));
      if (columns) return { table: { delimiter, columns } };
    }
  }
  return {};
}

function recordUnder({ delimiter, columns }: Table, row: string) {
  const cells = cellsIn(row, delimiter);
  return cells.filter(Boolean).length < 2
    ? undefined
    : recordIn(cells, columns, row);
}

/** A title, a total or a typed line may stand among a table's rows. */
const isLoose = (tokens: Token[]) =>
  has(tokens, 'range', 'week') || !has(tokens, 'day');

/** Finds the entries in a message, a table or a mix of the two. */
export function layOut(text: string): Entry[] {
  const lines: Entry[][] = [];
  const rows = rowsIn(text);
  checkSize(rows.length);
  let table: Table | undefined;
  // The last line that named a day, while later lines may still add to it.
  let open: { entries: Entry[]; until: number } | undefined;

  for (let at = 0; at < rows.length; at++) {
    const { stamp, message: row } = splitChatStamp(rows[at] ?? '');
    if (stamp) lines.push([remark(stamp, 'When the message was sent.')]);
    if (!row.trim()) continue;
    if (row.length > MAX_LINE_LENGTH) {
      lines.push([{ source: row, days: [], details: [], tooLong: true }]);
      open = undefined;
      continue;
    }
    const record: Entry | undefined = table && recordUnder(table, row);
    const tokens = has(record?.details ?? [], 'range') ? undefined : scan(row);
    const { grid, table: headed } = tokens ? headedBy(row, tokens) : {};
    while (grid) {
      const next = nextRow(grid, rows[at + 1] ?? '');
      if (!next) break;
      grid.rows.push(next);
      at++;
    }
    if (headed || grid?.rows.length) {
      const week = grid?.top[0]?.length === 0 ? weekIn(grid.corner) : undefined;
      lines.push([{ ...remark(row, 'Column headings.'), week }]);
      if (grid) lines.push(gridEntries(grid));
      table = headed;
      open = undefined;
      continue;
    }

    const entries =
      record && !(tokens && isLoose(tokens))
        ? [record]
        : entriesIn(tokens ?? [], row);
    const entry = entries.at(-1);
    const above = open && at < open.until ? open.entries.at(-1) : undefined;
    const joined =
      above && entry && entries.length === 1 && continued(above, entry);
    if (joined) {
      open?.entries.pop();
      joined.forEach((each) => open?.entries.push(each));
      if (joined.length > 1) open = undefined;
      continue;
    }
    lines.push(entries);
    const seen = [...(above?.details ?? []), ...(entry?.details ?? [])];
    if (entry?.days.length) open = { entries, until: at + MAX_LINES_FOR_A_DAY };
    else if (entry?.week || has(seen, 'range', 'off')) open = undefined;
  }
  return lines.flat();
}
