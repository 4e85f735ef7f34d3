import {
  breakOf,
  hoursOf,
  lineOf,
  paste,
  problemsOf,
  understood,
} from './rotaSupport';

test.each([
  ['9-5', '09:00-17:00'],
  ['22-6', '22:00-06:00'],
  ['09:00-04:00', '09:00-04:00'],
  ['22:00-11:00', '22:00-11:00'],
  ['0700-1900', '07:00-19:00'],
  ['930-530', '09:30-17:30'],
  ['9am to 5.30pm', '09:00-17:30'],
  ['9 a.m. until 5 p.m.', '09:00-17:00'],
  ['9:00\u202fAM\u00a0—\u00a05:00\u202fPM', '09:00-17:00'],
  ['7a-7p', '07:00-19:00'],
  ['7p−7a', '19:00-07:00'],
  ['9h30-17h', '09:30-17:00'],
  ['noon-midnight', '12:00-00:00'],
  ['12am-8am', '00:00-08:00'],
  ['16:00-24:00', '16:00-00:00'],
  ['09:00:00-17:00:00', '09:00-17:00'],
  ['start 9 finish 5', '09:00-17:00'],
  ['22:00-06:00 (+1)', '22:00-06:00'],
  ['9-5 (8h)', '09:00-17:00'],
  ['2-10', '14:00-22:00'],
  ['4-12', '16:00-00:00'],
  ['5-11', '17:00-23:00'],
  ['6-2', '06:00-14:00'],
  ['7-7', '07:00-19:00'],
  ['7-7:30', '07:00-19:30'],
  ['10-6', '10:00-18:00'],
  ['12-8', '12:00-20:00'],
  ['9:00-5:30', '09:00-17:30'],
  ['11:30-10:00', '11:30-22:00'],
  ['13-9', '13:00-21:00'],
  ['2-10pm', '14:00-22:00'],
  ['10-6am', '22:00-06:00'],
  ['night 7-7', '19:00-07:00'],
  ['early 5-1', '05:00-13:00'],
  ['7-11, 16-20', '07:00-11:00 16:00-20:00'],
  ['9-1 and 6-10', '09:00-13:00 18:00-22:00'],
  ['lunch 11-3, dinner 5-10', '11:00-15:00 17:00-22:00'],
])('“Mon %s” is %s', (text, hours) => {
  expect(understood(`Mon ${text}`).map(hoursOf).join(' ')).toBe(hours);
});

test('5:00 is the morning among 24-hour times with no leading zeros', () => {
  expect(understood('Mon 5:00-11:00\nTue 14:00-22:00').map(hoursOf)).toEqual([
    '05:00-11:00',
    '14:00-22:00',
  ]);
});

test('a start at 24:00 falls on the next day', () => {
  expect(understood('Mon 24:00-08:00').map(lineOf)).toEqual([
    '01-12 00:00-08:00',
  ]);
});

test.each([
  ['Mon 6-11', /Add am or pm/],
  ['Mon 5-1', /Add am or pm/],
  ['Mon 8-9', /Add am or pm/],
  ['Mon 09:00-09:00', /Finish must differ from start/],
  ['Mon 9:75-17:00', /doesn’t exist/],
  ['Mon 25-30', /doesn’t exist/],
  ['Mon 9am', /needs a start and a finish/],
  ['Mon 9-close', /needs a start and a finish/],
  ['Mon 9-5, 12-8', /overlap/],
  ['Mon 9-5 or 10-6', /“or”/],
  ['Mon 9-5 cancelled', /“cancelled”/],
  ['I can’t do Mon 9-5', /“can't”/],
  ['Mon 9-5 EST', /time zone/],
  ['2027-07-14T08:00:00Z,2027-07-14T16:00:00Z', /time zone/],
  ['9-5', /Add a weekday or a date/],
])('“%s” gives no shift, and says why', (text, reason) => {
  const reading = paste(text);
  expect(reading.shifts).toEqual([]);
  expect(reading.skipped[0]).toEqual({
    source: text,
    reason: expect.stringMatching(reason),
    problem: true,
  });
});

test.each([
  ['lunch 12:30 30m unpaid', 'meal 12:30 30 unpaid'],
  [', 30 min lunch', 'meal 12:45 30 unpaid'],
  ['(1h paid dinner)', 'meal 12:30 60 paid'],
  ['lunch 1-1:30', 'meal 13:00 30 unpaid'],
  ['lunch (45m) at 1pm', 'meal 13:00 45 unpaid'],
  ['half an hour for lunch', 'meal 12:45 30 unpaid'],
  ['break 15', 'comfort 12:55 15 paid'],
  ['with a 30 minute unpaid break', 'comfort 12:45 30 unpaid'],
  ['\nlunch 12:30-13:00', 'meal 12:30 30 unpaid'],
  [
    ', 15m breaks at 10:30 and 3, lunch at 1 45m',
    'comfort 10:30 15 paid, meal 13:00 45 unpaid, comfort 15:00 15 paid',
  ],
  [
    '2x15m breaks, 30m lunch',
    'comfort 10:55 15 paid, meal 12:45 30 unpaid, comfort 14:55 15 paid',
  ],
])('“Mon 9-5 %s” has %s', (text, breaks) => {
  const [shift] = understood(`Mon 9-5 ${text}`);
  expect(shift.breaks.map(breakOf).join(', ')).toBe(breaks);
  expect(shift.breaks.map(({ id }) => id)).toEqual(
    ['b0', 'b1', 'b2'].slice(0, shift.breaks.length),
  );
  expect(shift.name).toBeUndefined();
});

test('a night shift’s break may fall after midnight', () => {
  expect(understood('Mon 22-6 break 2:00 30m').map(lineOf)).toEqual([
    '01-11 22:00-06:00 [comfort 02:00 30 paid]',
  ]);
});

test('a break with no length gets the usual one, and the preview says so', () => {
  const { shifts, skipped } = paste('Mon 9-5 lunch 12:30');
  expect(shifts[0].breaks.map(breakOf)).toEqual(['meal 12:30 30 unpaid']);
  expect(skipped[0].reason).toMatch(/given 30 minutes/);
});

test.each([
  ['lunch 19:00 30m', 0, /doesn’t fit inside the shift/],
  ['break 300m', 0, /from 1 to 240 minutes/],
  ['lunch 12-1, break 12:30 15m', 1, /overlaps another break/],
  ['(meeting at 14:00)', 0, /without “14:00”/],
])(
  '“Mon 9-5 %s” keeps the shift and lists the rest',
  (text, breaks, reason) => {
    const reading = paste(`Mon 9-5 ${text}`);
    expect(reading.shifts.map(hoursOf)).toEqual(['09:00-17:00']);
    expect(reading.shifts[0].breaks).toHaveLength(breaks);
    expect(problemsOf(reading)).toEqual([expect.stringMatching(reason)]);
  },
);

test.each([
  ['Mon 9-5 Ward 7a', 'Ward 7a'],
  ['Mon Ward 7 - 9-5', 'Ward 7'],
  ['Mon 9-5 at 5 High St', '5 High St'],
  ['Mon 9-5 beds 6-10', 'beds 6-10'],
  ['Mon 9-5 A&E (Majors)', 'A&E (Majors)'],
  ['Mon 9-5 (on-call) 😊', 'on-call'],
  ['Mon 9-5 <b>Bar</b>', '<b>Bar</b>'],
  ['Hi Sam, can you do Mon 9-5 please? Thanks', undefined],
  [`Mon 9-5 ${'n'.repeat(50)}`, `${'n'.repeat(39)}…`],
])('“%s” is named %s', (text, name) => {
  expect(understood(text).map((shift) => [hoursOf(shift), shift.name])).toEqual(
    [['09:00-17:00', name]],
  );
});

test.each([
  'Thu 11-3, 5-close',
  'Thu 11-3, 5pm-close',
  'Thu 11-3 and 5 till late',
  'Thu 11-3 / 5 - CL',
  'Thu 11-3, 5-?',
  'Thu 11-3 and from 5',
  'Thu open-9, 11-3',
  'Thu 11-3\n5-close',
  'Day,Shift 1,Shift 2\nThu,11-3,5-close',
])('the half of %j that lacks a time is a problem', (text) => {
  const reading = paste(text);
  expect(reading.shifts.map(lineOf)).toEqual(['01-14 11:00-15:00']);
  expect(problemsOf(reading)).toHaveLength(1);
});
