import { calendar, idsOf, london, read } from './icsSupport';
import { lineOf, problemsOf } from './rotaSupport';

const repeat = (rule, date = '20270111') => [...london(date), `RRULE:${rule}`];
const change = (date, ...lines) => [`RECURRENCE-ID:${date}T090000Z`, ...lines];
const datesOf = ({ shifts }) =>
  shifts.map(({ date }) => date.replace('2027-', '')).join(' ');

test.each([
  ['20270111', 'FREQ=DAILY;UNTIL=20270113', '01-11 01-12 01-13'],
  ['20270712', 'FREQ=DAILY;UNTIL=20270714T080000Z', '07-12 07-13 07-14'],
  ['20270712', 'FREQ=DAILY;UNTIL=20270714T075959Z', '07-12 07-13'],
  ['20270115', 'FREQ=DAILY;BYDAY=MO,FR;COUNT=3', '01-15 01-18 01-22'],
  [
    '20270112',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=4',
    '01-12 01-17 01-26 01-31',
  ],
  [
    '20270112',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU;COUNT=4',
    '01-12 01-24 01-26 02-07',
  ],
  ['20270131', 'FREQ=MONTHLY;COUNT=3', '01-31 03-31 05-31'],
  ['20270131', 'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=3', '01-31 02-28 03-31'],
  [
    '20270130',
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=3',
    '01-30 02-28 03-30',
  ],
  ['20270109', 'FREQ=MONTHLY;BYDAY=2SA;COUNT=3', '01-09 02-13 03-13'],
  ['20270109', 'FREQ=MONTHLY;BYDAY=SA;BYSETPOS=2;COUNT=3', '01-09 02-13 03-13'],
  ['20280229', 'FREQ=YEARLY;COUNT=2', '2028-02-29 2032-02-29'],
])('from %s, %s falls on %s', (date, rule, dates) => {
  expect(datesOf(read(calendar(repeat(rule, date))))).toBe(dates);
});

test('an added period has its own hours', () => {
  const { shifts } = read(
    calendar([
      ...london('20270111'),
      'RDATE;VALUE=PERIOD:20270111T190000Z/PT3H',
    ]),
  );
  expect(shifts.map(lineOf)).toEqual([
    '01-11 09:00-17:00',
    '01-11 19:00-22:00',
  ]);
  expect(shifts[0].id).not.toBe(shifts[1].id);
});

describe('importing a changed repeat', () => {
  const daily = repeat('FREQ=DAILY;COUNT=3');
  const ids = idsOf(read(calendar(daily)));
  const withdrawnBy = ({ withdrawn }) =>
    ids.filter((id) => withdrawn.includes(id));

  test('a moved date keeps its ID', () => {
    const reading = read(
      calendar(daily, change('20270112', ...london('20270120'))),
    );
    expect(datesOf(reading)).toBe('01-11 01-20 01-13');
    expect(idsOf(reading)).toEqual(ids);
  });

  test('a moved date keeps its ID without the rest of its repeat', () => {
    expect(
      idsOf(read(calendar(change('20270112', ...london('20270120'))))),
    ).toEqual([ids[1]]);
  });

  test('new hours keep every ID', () => {
    expect(
      idsOf(read(calendar([...london('20270111', '1000'), daily[2]]))),
    ).toEqual(ids);
  });

  test.each([
    [[[...daily, 'EXDATE:20270112T090000Z']]],
    [[[...daily, 'EXDATE;VALUE=DATE:20270112']]],
    [[[...daily, 'EXDATE;TZID=Pacific/Honolulu:20270111T230000']]],
    [[daily, change('20270112', 'STATUS:CANCELLED')]],
  ])('an excluded or cancelled date is withdrawn (%#)', (events) => {
    const reading = read(calendar(...events));
    expect(idsOf(reading)).toEqual([ids[0], ids[2]]);
    expect(withdrawnBy(reading)).toEqual([ids[1]]);
  });

  test('a cancelled repeat withdraws all its dates', () => {
    const reading = read(calendar([...daily, 'STATUS:CANCELLED']));
    expect([reading.shifts, withdrawnBy(reading)]).toEqual([[], ids]);
  });

  test('a repeat that now ends sooner withdraws its later dates', () => {
    const reading = read(calendar(repeat('FREQ=DAILY;UNTIL=20270111T235959Z')));
    expect(idsOf(reading)).toEqual([ids[0]]);
    expect(withdrawnBy(reading)).toEqual(ids.slice(1));
  });

  test.each([1, 2])(
    'a repeat cut to a count of %i withdraws its later dates',
    (count) => {
      const reading = read(calendar(repeat(`FREQ=DAILY;COUNT=${count}`)));
      expect(idsOf(reading)).toEqual(ids.slice(0, count));
      expect(withdrawnBy(reading)).toEqual(ids.slice(count));
    },
  );

  test('a lower count is followed after many other repeats, and years ahead', () => {
    const others = Array.from({ length: 20 }, (_, at) => [
      `UID:${at}`,
      ...daily,
    ]);
    const run = (count) =>
      read(
        calendar(...others, repeat(`FREQ=DAILY;COUNT=${count}`, '20290111')),
      );
    expect(run(3).withdrawn).toContain(idsOf(run(4)).at(-1));
  });

  test('a change to “this and future” dates moves them all', () => {
    const moved = [
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270112T090000Z',
      ...london('20270112', '1000'),
    ];
    expect(read(calendar(daily, moved)).shifts.map(lineOf)).toEqual([
      '01-11 09:00-17:00',
      '01-12 10:00-17:00',
      '01-13 10:00-17:00',
    ]);
  });
});

test.each(['FREQ=DAILY', 'FREQ=DAILY;UNTIL=99991231'])(
  '%s gives its next 12 months, and says so',
  (rule) => {
    const { shifts, skipped } = read(calendar(repeat(rule, '20150101')));
    expect([shifts.length, shifts[0].date, shifts.at(-1).date]).toEqual([
      365,
      '2027-01-08',
      '2028-01-07',
    ]);
    expect(skipped).toMatchObject([
      { reason: expect.stringMatching(/next 12 months/), problem: false },
    ]);
  },
);

test.each([
  ['FREQ=SECONDLY', '', /by the hour or faster/],
  ['FREQ=DAILY;INTERVAL=999999999', '', /can’t follow/],
  ['FREQ=YEARLY;BYWEEKNO=20', '', /can’t follow/],
  ['FREQ=YEARLY;BYMONTHDAY=11', '', /can’t follow/],
  ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5', '01-11', /don’t come/],
  ['FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5', '01-11', /don’t come/],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5', '01-11', /don’t come/],
])('%s is a problem, not a wait', (rule, dates, reason) => {
  const reading = read(calendar(repeat(rule)));
  expect(datesOf(reading)).toBe(dates);
  expect(problemsOf(reading)).toEqual([expect.stringMatching(reason)]);
});
