import { unparse } from 'papaparse';
import { formatClock } from '../format';
import type { Timeline } from '../shift/timeline';
import { totalsOf } from '../shift/totals';
import { wallClock } from '../zones';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const clock = (minutes: number) => formatClock(minutes, { hour12: false });

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';

/** What a spreadsheet may read as a formula, number, date or truth value. */
const NOT_TEXT = new RegExp(
  `^([\\s\\d=+@'.($£€-]|(true|false)$|${MONTH}[\\s-]*\\d)`,
  'i',
);

const asText = (name: string) => (NOT_TEXT.test(name) ? `'${name}` : name);

/** One row a finished shift, to check against a payslip. */
export function hoursCsv(timelines: Timeline[]) {
  const rows = timelines.map((timeline) => {
    const { shift, zone } = timeline;
    const totals = totalsOf(timeline);
    const finish = wallClock(timeline.end, zone);
    return {
      Date: shift.date,
      Name: asText(shift.name ?? ''),
      Start: clock(wallClock(timeline.start, zone).minutes),
      Finish: clock(finish.minutes),
      'Finish date': finish.date,
      'Planned finish': clock(shift.endMinutes),
      'Worked hours': (totals.worked / 60).toFixed(2),
      'Worked minutes': totals.worked,
      'Paid break minutes': totals.paidBreaks,
      'Unpaid break minutes': totals.unpaidBreaks,
      'Missed breaks': totals.missedBreaks,
    };
  });
  return `${BYTE_ORDER_MARK}${unparse(rows)}\r\n`;
}
