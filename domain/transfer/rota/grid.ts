import { columnOf, columnsIn } from './columns';
import { splitWeekHeading } from './headings';
import { asDayOfMonth, isBareWeekday, joinDays, phrases } from './phrases';
import { cellsIn, MAX_LINE_LENGTH } from './rows';
import { scan } from './scan';
import { has, is, only, type Token } from './tokens';

const MAX_COLUMNS = 800;

/** The day above each column, if there is one. */
type Days = Token[][];

export interface Row {
  source: string;
  /** Empty for a row of dates. */
  cells: string[];
  days: Days;
}

/** A table with days across the top. */
export interface Grid {
  delimiter: string;
  /** The first cell of the headings. */
  corner: string;
  top: Days;
  rows: Row[];
}

export function gridUnder(row: string, delimiter: string): Grid | undefined {
  const cells = cellsIn(row, delimiter);
  const headings = cells.map(
    (cell) => splitWeekHeading(phrases(scan(cell))).rest,
  );
  const top = headings.map((tokens) => only(tokens, 'day'));
  const isWord = (token: Token) => is(token, 'word') && /\w/.test(token.text);
  const isHeader =
    cells.length <= MAX_COLUMNS &&
    top.every(({ length }) => length <= 1) &&
    joinDays(top.flat()).length >= 2 &&
    !headings.some((tokens) => has(tokens, 'day') && tokens.some(isWord));
  return isHeader
    ? { delimiter, corner: cells[0] ?? '', top, rows: [] }
    : undefined;
}

/** The grid's next row, unless `source` is no part of it. */
export function nextRow(
  { delimiter, top, rows }: Grid,
  source: string,
): Row | undefined {
  if (source.length > MAX_LINE_LENGTH) return undefined;
  const cells = cellsIn(source, delimiter);
  if (cells.length < 2 || cells.length > MAX_COLUMNS) return undefined;
  const tokens = cells.map(scan);
  const [label = []] = tokens;
  // Copying often loses the empty corner cell above the row labels.
  const lostCorner =
    top[0]?.length &&
    cells.length > top.length &&
    !has(label, 'range', 'off', 'clock');
  const aligned = (days: Days) =>
    lostCorner && days[0]?.length ? [[], ...days] : days;
  const below = aligned(top).map((day, at) =>
    day.length > 0 ? (tokens[at] ?? []) : [],
  );

  const dates = below.map((cell) => cell.map(asDayOfMonth));
  const dated = aligned(top).map((day, at) =>
    joinDays([...day, ...(dates[at] ?? [])]),
  );
  const isDates =
    ['day', 'other'].includes(columnOf(cells[0] ?? '').role) &&
    has(dates.flat(), 'day') &&
    dated.every(({ length }) => length <= 1);
  if (isDates) return { source, cells: [], days: dated };

  const days = aligned(rows.at(-1)?.days ?? top);
  const roles = cells
    .filter((_, at) => days[at]?.length)
    .map((cell) => columnOf(cell).role);
  // "In" and "Out" under each day.
  if (
    roles.length > 1 &&
    roles.every((role) => role === 'start') &&
    !/\d/.test(source)
  ) {
    return { source, cells: [], days };
  }
  const isOtherLayout =
    has(below.flat(), 'day') ||
    only(joinDays(label), 'day').some(({ day }) => isBareWeekday(day)) ||
    (!has(below.flat(), 'off', 'range', 'clock') && columnsIn(cells));
  return isOtherLayout ? undefined : { source, cells, days };
}
