import { columnsIn, type Column } from './columns';
import { entriesIn, type Entry } from './entries';
import { shorten } from './findings';
import { addRow, gridEntries, gridUnder, type Grid } from './grid';
import { recordIn } from './record';
import { cellsIn, DELIMITERS, rowsIn, splitChatStamp } from './rows';
import { scan } from './scan';
import { CELL_GAP, has, isTime, type Token } from './tokens';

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

function readRow(row: string, tokens: Token[], table?: Table) {
  const cells = table ? cellsIn(row, table.delimiter) : [];
  if (!table || cells.filter(Boolean).length < 2) return entriesIn(tokens, row);
  const record = recordIn(cells, table.columns, row);
  if (has(record.details, 'range')) return [record];
  // A title, a total or a typed line may stand among the rows.
  const isLoose = has(tokens, 'range', 'week') || !has(tokens, 'day');
  return isLoose ? entriesIn(tokens, row) : [record];
}

/** Gives hours or a break on a line of their own to the day above them. */
function continues(above: Entry, entry: Entry) {
  const { details, days, week, owner } = entry;
  const waiting = !has(above.details, 'range');
  const isBreak =
    has(details, 'break') && has(details, 'clock', 'length', 'range');
  // With words of its own, a second line of hours may have a misspelt day.
  const isHours =
    has(details, 'range') &&
    (waiting ||
      !has(
        details.slice(0, details.findIndex(isTime)),
        'word',
        'clock',
        'number',
      ));
  const belongs =
    days.length === 0 &&
    !week &&
    !has(above.details, 'off') &&
    (!owner || owner.name === above.owner?.name) &&
    (isBreak || isHours);
  if (belongs) {
    above.details = [...above.details, CELL_GAP, ...details];
    above.source = `${shorten(above.source)} / ${entry.source}`;
  }
  return belongs;
}

/** Finds the entries in a message, a table or a mix of the two. */
export function layOut(text: string): Entry[] {
  const entries: Entry[][] = [];
  const rows = rowsIn(text);
  let table: Table | undefined;
  let above: { entry: Entry; at: number } | undefined;

  for (let at = 0; at < rows.length; at++) {
    const { stamp, message: row } = splitChatStamp(rows[at] ?? '');
    if (stamp) entries.push([remark(stamp, 'When the message was sent.')]);
    if (!row.trim()) continue;
    const tokens = scan(row);
    const { grid, table: headed } = headedBy(row, tokens);
    while (grid && addRow(grid, rows[at + 1] ?? '')) at++;
    if (headed || grid?.rows.length) {
      entries.push(
        [remark(row, 'Column headings.')],
        grid ? gridEntries(grid) : [],
      );
      table = headed;
      above = undefined;
      continue;
    }
    const found = readRow(row, tokens, table);
    const entry = found.at(-1);
    const near =
      above && at - above.at < MAX_LINES_FOR_A_DAY ? above : undefined;
    if (
      !entry ||
      (near && found.length === 1 && continues(near.entry, entry))
    ) {
      continue;
    }
    entries.push(found);
    if (entry.days.length > 0) above = { entry, at };
    else if (
      entry.week ||
      has(entry.details, 'off', 'range') ||
      has(near?.entry.details ?? [], 'range')
    )
      above = undefined;
  }
  return entries.flat();
}
