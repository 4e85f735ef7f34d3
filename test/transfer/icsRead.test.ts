import * as fc from 'fast-check';
import { Refusal } from '@/domain/refusal';
import { MAX_FILE_BYTES } from '@/domain/transfer/reading';
import { calendar, idsOf, london, read } from './icsSupport';
import { faultsIn, fixture, lineOf, problemsOf } from './rotaSupport';

const [GOOGLE, APPLE, OUTLOOK] = ['google', 'apple', 'outlook'].map((name) =>
  fixture(`calendars/${name}.ics`),
);

test('Google’s nights keep their hours across the clock change, less excluded and moved dates', () => {
  const { shifts, skipped } = read(GOOGLE);
  expect(shifts.map(lineOf)).toEqual([
    '03-13 22:00-06:00 Nights',
    '03-27 22:00-06:00 Nights',
    '04-04 20:00-04:00 Nights, swapped',
    '04-10 22:00-06:00 Nights',
    '07-14 09:00-17:00 Café',
  ]);
  expect(skipped).toEqual([
    {
      source: 'Annual leave, 1 Feb 2027',
      reason: 'An all-day event.',
      problem: false,
    },
  ]);
});

test('Apple’s events follow their own zone’s clock changes, and floating ones the device', () => {
  expect(read(APPLE).shifts.map(lineOf)).toEqual([
    '03-12 14:00-21:30 Help desk',
    '03-15 13:00-20:30 Help desk',
    '04-01 14:00-21:30 Help desk',
    '01-20 10:00-18:00 Stock take',
  ]);
});

test('Outlook’s Windows and custom zones are read', () => {
  const { shifts, skipped } = read(OUTLOOK, 'UTC');
  expect(shifts.map(lineOf)).toEqual([
    '07-14 08:00-16:00 Reception',
    '10-29 06:00-14:00 Month end',
    '11-30 07:00-15:00 Month end',
    '12-31 07:00-15:00 Month end',
  ]);
  expect(skipped.map(({ reason }) => reason)).toEqual(['Cancelled.']);
});

test.each(['\r\n', '\r'])(
  'a byte-order mark and %j line ends change nothing',
  (end) => {
    expect(read(`\ufeff${GOOGLE.replaceAll('\n', end)}`)).toEqual(read(GOOGLE));
  },
);

const inZone = (tzid) =>
  read(
    calendar([`DTSTART;TZID=${tzid}:20270714T090000`, 'DURATION:PT8H']),
    'UTC',
  );

test.each([
  ['Asia/Kolkata', '07-14 03:30-11:30'],
  ['AUS Eastern Standard Time', '07-13 23:00-07:00'],
  ['Mountain Standard Time (Mexico)', '07-14 16:00-00:00'],
  ['/mozilla.org/20050126_1/Europe/London', '07-14 08:00-16:00'],
  ['GMT', '07-14 09:00-17:00'],
])('09:00 in %s is %s in UTC', (tzid, line) => {
  expect(inZone(tzid).shifts.map(lineOf)).toEqual([line]);
});

test.each(['Mars/Olympus', 'BST', 'Customized Time Zone'])(
  'the zone %s is a problem, not a guess',
  (tzid) => {
    expect(inZone(tzid).shifts).toEqual([]);
    expect(problemsOf(inZone(tzid))).toEqual([
      `Its time zone, “${tzid}”, isn’t known.`,
    ]);
  },
);

test.each([
  [['DTSTART:20270111'], /all-day/, false],
  [['DTSTART:20270111T090000'], /no length/, false],
  [['DTSTART:20270111T090000', 'DURATION:P1D'], /24 hours or more/, false],
  [['DTSTART:20270327T090000Z', 'DURATION:PT23H'], /24 hours or more/, false],
  [['DTSTART:20271031T003000Z', 'DURATION:PT45M'], /clocks repeat/, false],
  [london('20270111', '1700', '0900'), /ends before it starts/, true],
  [london('20270230'), /can’t be read/, true],
  [london('99990101'), /out of range/, true],
  [['DTSTART:20270111T090000', 'DURATION:soon'], /can’t be read/, true],
  [['SUMMARY:Late'], /no start/, true],
])('%j is listed, and the rest are read', (lines, reason, problem) => {
  const { shifts, skipped } = read(
    calendar(lines, ['UID:two', ...london('20270112')]),
  );
  expect(shifts.map(lineOf)).toEqual(['01-12 09:00-17:00']);
  expect(skipped).toMatchObject([
    { reason: expect.stringMatching(reason), problem },
  ]);
});

describe('importing again', () => {
  const ids = idsOf(read(calendar(london('20270111'))));

  test('an event keeps its ID when it moves, on any device', () => {
    expect(
      idsOf(read(calendar(london('20270220', '1000')), 'Asia/Tokyo')),
    ).toEqual(ids);
  });

  test('a cancelled event is withdrawn', () => {
    expect(
      read(calendar([...london('20270111'), 'STATUS:CANCELLED'])),
    ).toMatchObject({ shifts: [], withdrawn: ids });
  });

  test('the later of two versions wins', () => {
    const reading = read(
      calendar([...london('20270112'), 'SEQUENCE:1'], london('20270111')),
    );
    expect(reading.shifts).toMatchObject([{ id: ids[0], date: '2027-01-12' }]);
  });

  test.each(['UID:same', 'UID:'])(
    'different events with %j stay apart',
    (uid) => {
      const reading = read(
        calendar([uid, ...london('20270111')], [uid, ...london('20270112')]),
      );
      expect(new Set(idsOf(reading)).size).toBe(2);
    },
  );
});

test.each([
  ['is empty', ''],
  ['isn’t a calendar', 'Mon 9-5'],
  ['cut short', GOOGLE.slice(0, 900)],
  ['damaged at “nonsense”', calendar(['nonsense'])],
  ['damaged at “DTSTART', calendar(['DTSTART:20270111T090000+0500'])],
  ['over 20 MB', ' '.repeat(MAX_FILE_BYTES + 1)],
  [
    'more than 5,000 shifts',
    calendar([...london('20270111'), 'RRULE:FREQ=DAILY;COUNT=999999999']),
  ],
])('a refusal names its cause: %s', (cause, text) => {
  expect(() => read(text)).toThrow(Refusal);
  expect(() => read(text)).toThrow(cause);
});

test('a mangled file gives valid shifts or a refusal, and never a crash', () => {
  const files = [GOOGLE, APPLE, OUTLOOK.replaceAll('1601', '2020')].map(
    (text) => text.split('\n'),
  );
  const piece = fc.constantFrom(
    '',
    '0',
    '9',
    '-',
    ';',
    ':',
    ',',
    '"',
    '=',
    '\\',
    'Z',
    '/',
    '\ud83d',
    ';VALUE=PERIOD',
    ';VALUE=TEXT',
  );
  const edit = fc.tuple(
    fc.nat(99),
    fc.nat(99),
    piece,
    fc.option(fc.constantFrom(...files.flat()), { freq: 2 }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...files),
      fc.array(edit, { minLength: 1, maxLength: 4 }),
      (file, edits) => {
        const lines = [...file];
        for (const [row, column, text, extra] of edits) {
          const at = row % lines.length;
          const cut = column % (lines[at].length + 1);
          if (extra) lines.splice(at, 0, extra);
          else
            lines[at] =
              lines[at].slice(0, cut) +
              text +
              lines[at].slice(cut + (text.length < 2 ? 1 : 0));
        }
        try {
          expect(faultsIn(read(lines.join('\n')))).toEqual([]);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      },
    ),
    { seed: 8, numRuns: 400 },
  );
});
