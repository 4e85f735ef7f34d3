import { columnOf, columnsIn } from './columns';
import type { Entry } from './entries';
import type { Grid, Row } from './grid';
import { splitWeekHeading } from './headings';
import { joinDays, phrases } from './phrases';
import { recordIn } from './record';
import { scan } from './scan';
import { CELL_GAP, has, is, only, textOf } from './tokens';

/** The week that a row's label or the corner cell names. */
export function weekIn(label: string) {
  const tokens = scan(label);
  const { heading } = splitWeekHeading(tokens);
  const week = heading.length > 0 ? heading : only(joinDays(tokens), 'day');
  return week.length > 0 ? week : undefined;
}

function rowEntries({ source, cells, days }: Row, corner: string): Entry[] {
  const first = days.findIndex(({ length }) => length > 0);
  const label = cells.slice(0, first).join(' ').trim();
  const labelTokens = phrases(scan(label));
  const week = weekIn(label);
  // Hours where a label should be mean that the row has slipped sideways.
  if (!week && has(labelTokens, 'range'))
    return [{ source, days: [], details: labelTokens }];
  const { role } = columnOf(label);
  const tokens = cells.map(scan);
  if (role === 'total' && !week && !has(tokens.flat(), 'range')) {
    return [{ source, days: [], details: [] }];
  }
  const kind = columnOf(corner).role;
  const owner =
    label && !week && role !== 'hours'
      ? { name: label, isPerson: kind === 'person' || kind === 'label' }
      : undefined;
  const labels = [
    owner?.isPerson === false && role !== 'day' ? label : '',
    kind === 'day' ? '' : corner,
  ];

  // A day's heading may be merged over its start and its finish.
  const pairs = (at: number) =>
    days[at]?.length &&
    !days[at + 1]?.length &&
    is(phrases(tokens[at] ?? []).at(-1), 'clock');
  const entries = tokens.flatMap<Entry>((cell, at) => {
    if (at < first || cell.length === 0 || pairs(at - 1)) return [];
    const details = phrases(
      pairs(at) ? [...cell, CELL_GAP, ...(tokens[at + 1] ?? [])] : cell,
    );
    if (!days[at]?.length && !has(details, 'range')) return [];
    if (
      owner?.isPerson === false &&
      has(details, 'range') &&
      !has(details, 'word')
    ) {
      details.push(CELL_GAP, { kind: 'name', text: label });
    }
    return [{ source, days: days[at] ?? [], details, owner, labels }];
  });
  const [entry = { source, days: [], details: [] }, ...rest] = entries;
  const remark = cells.length === 0 ? 'Column headings.' : undefined;
  return [{ ...entry, week, remark }, ...rest];
}

export function gridEntries({ rows, corner }: Grid): Entry[] {
  const columns = columnsIn(rows.map(({ cells }) => cells[0] ?? ''));
  const days = rows[0]?.days ?? [];
  const oneWeek = rows.slice(1).every(({ cells }) => cells.length > 0);
  if (!columns || days[0]?.length || !oneWeek || rows.length > 20) {
    return rows.flatMap((row) => rowEntries(row, corner));
  }
  // Rows headed Start and Finish make a table on its side.
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, at) => {
    const cells = rows.map((row) => row.cells[at] ?? '');
    const source = [textOf(days[at] ?? []), ...cells].join(' ').trim();
    return { ...recordIn(cells, columns, source), days: days[at] ?? [] };
  }).filter(({ source }, at) => at > 0 && source);
}
