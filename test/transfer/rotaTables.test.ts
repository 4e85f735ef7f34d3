import { fixture, lineOf, paste, problemsOf, understood } from './rotaSupport';

const linesOf = (text) => understood(text).map(lineOf);

test('a message gives its shifts, and lists every other line', () => {
  const text = fixture('rota/message.txt');
  expect(linesOf(text)).toEqual([
    '01-11 09:00-17:00 Café',
    '01-12 22:00-06:00',
    '01-14 07:00-11:00',
    '01-14 16:00-20:00',
    '01-15 09:00-17:30',
    '01-16 07:00-19:00 [meal 12:30 30 unpaid]',
  ]);
  expect(paste(text).skipped.map(({ source }) => source)).toEqual([
    'Hi Zoë, here’s your rota',
    'Week commencing 11 Jan',
    'Wed off',
  ]);
});

test('a table’s headings say what each column holds', () => {
  expect(linesOf(fixture('rota/table.csv'))).toEqual([
    '01-11 09:00-17:00 Café [meal 12:45 30 unpaid]',
    '01-12 22:00-06:00 Ward 3, nights [meal 01:40 45 unpaid]',
    '01-14 05:00-11:00 Bakery',
    '01-15 14:00-22:30 Late [comfort 18:05 20 unpaid]',
    '02-02 07:00-19:30 Long day [meal 12:45 60 unpaid]',
  ]);
  expect(linesOf(fixture('rota/table.tsv'))).toEqual([
    '01-11 07:00-19:30 A&E',
    '01-12 19:00-07:30 Ward 7',
    '01-14 09:00-17:00 Clinic',
  ]);
});

test.each([
  'Mon,09:00,17:00,30,Bar',
  'Mon,09:00,17:00,30.0,Bar',
  'Bar;11/01/2027;9:00;17:00;0:30',
  '30\t09:00\t17:00\tBar\tMon',
  '"Jan 11, 2027","9:00 AM","5:00 PM","30","Bar"',
  '2027-01-11 00:00:00,09:00:00,17:00:00,30,Bar',
  'Rota 2027,,\n,,\nRole,Break,Finish,Start,Day,Date\nBar,30,17:00,9:00,Mon,11-Jan\nTotal,155,,',
  '\ufeffshift_date;start_time;end_time;Break (h);job\r\n11.01.2027;9.00;17.00;0,5;Bar',
  '| Day | In | Out | Break | Role |\n|---|---|---|---|---|\n| Mon | 9 | 5 | ３０ | Bar |',
  'Date,From,To,Break start,Break end,Notes\n11/01,0900,1700,12:45,13:15,Bar',
  'Subject,Start,End,Lunch\nBar,2027-01-11T09:00,2027-01-11T17:00,30 min',
  ',Mon,Tue\nStart,09:00,off\nFinish,17:00,\nBreak,30,\nRole,Bar,',
])('%j is one shift with its break', (text) => {
  expect(linesOf(text)).toEqual([
    '01-11 09:00-17:00 Bar [meal 12:45 30 unpaid]',
  ]);
});

test.each([
  'Mon 18\tTue 19\tWed 20\tThu 21\n9-5\toff\t\t22-6',
  'Name,Mon,Tue,Thu,Total\n,18/01,19/01,21/01,\nSam,9-5,OFF,22-6,16',
  'w/c 18 Jan,Mon,Thu\nShift,9-5,22-6\nTotal,8,8',
  'Week,Mon,Thu\n11/01,-,-\n18/01,9-5,22-6',
  'Mon\tThu\n11\t14\noff\toff\n18\t21\n9-5\t22-6',
  'Name,18 Jan,,21 Jan,\n,In,Out,In,Out\nSam,09:00,17:00,22:00,06:00',
  '18 Jan\t21 Jan\nHours\t9-5\t22-6',
  'w/c 18 Jan\nMon Tue Thu\n9-5 off 22-6',
])('%j has days across the top', (text) => {
  expect(linesOf(text)).toEqual(['01-18 09:00-17:00', '01-21 22:00-06:00']);
});

test('a cell may hold a line break', () => {
  expect(linesOf('Mon\tTue\n"9-5\nWard 3"\t2-10')).toEqual([
    '01-11 09:00-17:00 Ward 3',
    '01-12 14:00-22:00',
  ]);
});

test('a row with no date belongs to the date above it', () => {
  expect(linesOf('Date,Start,End\n11/01,07:00,11:00\n,16:00,20:00')).toEqual([
    '01-11 07:00-11:00',
    '01-11 16:00-20:00',
  ]);
});

test('a date that can’t be read is not taken for the one above', () => {
  const reading = paste('Date,Start,End\n11/01,07:00,11:00\nTBC,16:00,20:00');
  expect(reading.shifts.map(lineOf)).toEqual(['01-11 07:00-11:00']);
  expect(problemsOf(reading)).toEqual(['“TBC” isn’t a real date.']);
});

test('a column headed “Paid break” gives a paid break', () => {
  expect(linesOf('Day,Hours,Paid break\nMon,9-5,20')).toEqual([
    '01-11 09:00-17:00 [comfort 12:50 20 paid]',
  ]);
});

test.each([
  ',Mon,Tue\nSam,9-5,OFF\nJo,2-10,9-5',
  'Employee,Day,Start,End\nSam,Mon,9,5\nJo,Tue,9,5',
])('the team’s rota %j is not taken for one person’s', (text) => {
  const reading = paste(text);
  expect(reading.shifts).toEqual([]);
  expect(problemsOf(reading)).toEqual(
    Array(2).fill(expect.stringMatching(/only your own rows/)),
  );
});

test.each(['10', '10,5', '9.50'])(
  '%s hours worked is listed, and not taken for a break',
  (total) => {
    const { shifts, skipped } = paste(`Mon;07:00;17:30;${total}`);
    expect(shifts.map(lineOf)).toEqual(['01-11 07:00-17:30']);
    expect(skipped[0].reason).toMatch(/read without/);
  },
);

test('dates that a spreadsheet shows as plain numbers are a problem', () => {
  expect(problemsOf(paste('Start,End\n46398.375,46398.708'))).toEqual([
    expect.stringMatching(/Format the cells as dates/),
  ]);
});
