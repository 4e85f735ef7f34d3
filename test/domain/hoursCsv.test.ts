import { parse } from 'papaparse';
import { timelineIn } from '@/domain/shift/timeline';
import { hoursCsv } from '@/domain/transfer/hoursCsv';
import { aShift, LONDON } from '../support/builders';

const rowFor = (fields) =>
  parse(hoursCsv([timelineIn(aShift(fields), LONDON)]), { header: true })
    .data[0];

test('a night on which the clocks go back counts nine hours, on the day it starts', () => {
  expect(
    rowFor({
      date: '2027-10-30',
      start: '22:00',
      finish: '06:00',
      breaks: [{ at: '03:00', paid: false }],
    }),
  ).toMatchObject({
    Date: '2027-10-30',
    'Finish date': '2027-10-31',
    'Worked hours': '8.50',
    'Worked minutes': '510',
    'Unpaid break minutes': '30',
  });
});

test.each(['=1+1', '+44', '-x', '@me', '9-5', '007', 'Mar 3', 'TRUE'])(
  'the name %s stays text',
  (name) => {
    expect(rowFor({ name }).Name).toBe(`'${name}`);
  },
);

test.each(['Ward 4, "B"', 'Café', 'Market'])(
  'the name %s is written as it is',
  (name) => {
    expect(rowFor({ name }).Name).toBe(name);
  },
);
