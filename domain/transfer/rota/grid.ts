import { columnOf, columnsIn } from './columns';
import type { Entry } from './entries';
import { splitWeekHeading } from './headings';
import { asDayOfMonth, joinDays, phrases } from './phrases';
import { recordIn } from './record';
import { cellsIn } from './rows';
import { scan } from './scan';
import { CELL_GAP, has, is, isTime, only, type Token } from './tokens';

/** A table with days across the top. */
export interface Grid {
  delimiter: string;
  /** The day above each column, if there is one. */
  days: Token[][];
  rows: { source: string; cells: string[] }[];
}

export function gridUnder(row: string, delimiter: string): Grid | undefined {
  const cells = cellsIn(row, delimiter).map((cell) => phrases(scan(cell)));
  const days = cells.map((tokens) => only(tokens, 'day'));
  const isHeader =
    days.every(({ length }) => length <= 1) &&
    joinDays(days.flat()).length >= 2 &&
    cells.every(
      (tokens) =>
        !has(tokens, 'day') ||
        !tokens.some((token) => is(token, 'word') && /\w/.test(token.text)),
    );
  return isHeader ? { delimiter, days, rows: [] } : undefined;
}

/** Takes a row into the grid. False for one that isn't part of it. */
export function addRow(grid: Grid, source: string) {
  const cells = cellsIn(source, grid.delimiter);
  if (cells.length < 2) return false;
  const below = cells.map((cell, at) =>
    grid.days[at]?.length ? scan(cell) : [],
  );
  const isDates =
    grid.rows.length === 0 &&
    ['day', 'other'].includes(columnOf(cells[0] ?? '').role) &&
    below.flat().every((token) => is(asDayOfMonth(token), 'day'));
  const days = isDates
    ? grid.days.map((day, at) =>
        joinDays([...day, ...(below[at] ?? []).map(asDayOfMonth)]),
      )
    : undefined;
  if (days?.every(({ length }) => length <= 1)) {
    grid.days = days;
    grid.rows.push({ source, cells: [] });
    return true;
  }
  if (
    has(below.flat(), 'day') ||
    columnsIn(cells.slice(0, 50).filter((cell) => !/^off$/i.test(cell)))
  )
    return false;
  grid.rows.push({ source, cells });
  return true;
}

function rowEntries(
  grid: Grid,
  { source, cells }: Grid['rows'][number],
): Entry[] {
  const first = grid.days.findIndex(({ length }) => length > 0);
  const label = cells.slice(0, first).join(' ').trim();
  const labelTokens = scan(label);
  const dates = only(joinDays(labelTokens), 'day');
  const { heading } = splitWeekHeading(labelTokens);
  const week = heading.length > 0 ? heading : dates;
  const isName = label && week.length === 0 && columnOf(label).role !== 'hours';
  const entries = cells.flatMap<Entry>((cell, at) => {
    const days = grid.days[at] ?? [];
    // A day's heading may be merged over its start and its finish.
    const pairs = (left: number) =>
      grid.days[left]?.length &&
      !grid.days[left + 1]?.length &&
      is(phrases(scan(cells[left] ?? '')).at(-1), 'clock');
    if (at < first || !cell || pairs(at - 1)) return [];
    const details = phrases(
      scan(pairs(at) ? `${cell}\t${cells[at + 1] ?? ''}` : cell),
    );
    if (days.length === 0 && !has(details, 'range')) return [];
    if (isName && has(details, 'range') && !has(details, 'word')) {
      details.push(CELL_GAP, { kind: 'name', text: label });
    }
    const owner = isName ? { name: label, isPerson: false } : undefined;
    return [{ source, days, details, owner }];
  });
  const [entry = { source, days: [], details: [] }, ...rest] = entries;
  return [{ ...entry, week: week.length > 0 ? week : undefined }, ...rest];
}

export function gridEntries(grid: Grid): Entry[] {
  const columns = columnsIn(grid.rows.map(({ cells }) => cells[0] ?? ''));
  if (!columns || grid.days[0]?.length) {
    return grid.rows.flatMap((row) => rowEntries(grid, row));
  }
  // Rows headed Start and Finish make a table on its side.
  const sideways: string[][] = [];
  grid.rows.forEach(({ cells }, row) =>
    cells.forEach((cell, at) => {
      (sideways[at] ??= [])[row] = cell;
    }),
  );
  return sideways.flatMap((cells, at) => {
    const days = grid.days[at] ?? [];
    const source = [
      ...days.map(({ text }) => text),
      ...cells.slice(0, 20),
    ].join(' ');
    return at > 0 && source.trim()
      ? [{ ...recordIn(cells, columns, source), days }]
      : [];
  });
}
