import { GB, US } from '../support/builders';
import { lineOf, paste, problemsOf, understood } from './rotaSupport';

const datesOf = (text, locale = GB) =>
  understood(text, locale)
    .map(({ date }) => date.replace('2027-', ''))
    .join(' ');

describe('on Friday 8 January 2027', () => {
  test.each([
    ['Fri 9-5\nThursday 9-5', '01-08 01-14'],
    ['Mon 9-5\nTue 14 Sep 22:00–06:00\nSat 0700-1900', '01-11 09-14 01-09'],
    ['today 9-5, tomorrow 2-10', '01-08 01-09'],
    ['Mon-Fri 9-5', '01-11 01-12 01-13 01-14 01-08'],
    ['Sat to Mon 9-5', '01-09 01-10 01-11'],
    ['Mon-Thu 9-5 except Wed', '01-11 01-12 01-14'],
    ['weekdays 9-5\nFri off', '01-11 01-12 01-13 01-14'],
    ['Mon, Wed & Fri 8-4', '01-11 01-13 01-08'],
    ['Off Mon and Tue, Wed 9-5', '01-13'],
    ['Mon 11th 9-5\n3rd 9-5', '01-11 02-03'],
    ['3rd and 4th March 9-5', '03-03 03-04'],
    ['Wed the 13th of January 9-5', '01-13'],
    ['11-13 Jan 9-5', '01-11 01-12 01-13'],
    ['Mon 18 - Wed 20 Jan 9-5', '01-18 01-19 01-20'],
    ['2027-03-02 9-5\n03.03.27 9-5\n4-Mar-27 9-5', '03-02 03-03 03-04'],
    ['Jan 12 - 14:00-22:00\nJan 13, 2028 9-5', '01-12 2028-01-13'],
    ['28 Dec 9-5', '2026-12-28'],
    ['1 Sep 9-5\n20 Oct 9-5\n1 Dec 9-5', '09-01 10-20 12-01'],
    ['week commencing 18 Jan\nMon 9-5\nFri 9-5', '01-18 01-22'],
    ['w/c Mon 25/01: Tue 9-5, Wed 9-5', '01-26 01-27'],
    ['Week ending 24 Jan\nMon 9-5', '01-18'],
    ['Rota 18 Jan - 24 Jan\nMon 9-5', '01-18'],
    ['Your shifts from Mon 18 Jan:\nTue 9-5', '01-19'],
    ['Next week\nFri 9-5', '01-15'],
    ['Week 1 (18 Jan)\nMon 9-5\nWeek 2\nMon 9-5', '01-18 01-25'],
    ['March 2027\nMon 1 9-5\n31st 9-5\n1st 9-5', '03-01 03-31 04-01'],
    ['• Mon 9-5\n2. Tue 9-5\n🗓️ *Wed*: 9-5', '01-11 01-12 01-13'],
    ['[07/01/2027, 14:03:22] Sam: Sat 9-5', '01-09'],
    ['07/01/2027, 14:03 - Sam: Sun 9-5', '01-10'],
  ])('%j falls on %s', (text, dates) => {
    expect(datesOf(text)).toBe(dates);
  });

  test.each([
    ['Mon 12 Jan 9-5', /12 Jan 2027 is a Tuesday, not a Monday/],
    ['Mon 14 Sep 9-5', /is a Tuesday, not a Monday/],
    ['30 Feb 9-5', /isn’t a real date/],
    ['11/01/1927 9-5', /Check the year/],
    ['next Sat 9-5', /Add its date/],
    ['w/c 31 Feb\nMon 9-5', /Add its date/],
    ['Mon-Tue 22-6', /one night or two/],
    ['Mon 22:00 - Wed 06:00', /less than 24 hours/],
  ])('%j is a problem, not a guess', (text, reason) => {
    const reading = paste(text);
    expect(reading.shifts).toEqual([]);
    expect(problemsOf(reading).at(-1)).toMatch(reason);
  });
});

test.each([
  ['14 Sep 2000-0400', ['09-14 20:00-04:00']],
  ['14 Sep 2030 - 0430', ['09-14 20:30-04:30']],
  ['14 Sep 2027 - 0900-1700', ['09-14 09:00-17:00']],
  ['14 Sep 22-6', ['09-14 22:00-06:00']],
  ['Mon 22:00 - Tue 06:00', ['01-11 22:00-06:00']],
  ['Mon 9-5 Tue off Wed 2-10', ['01-11 09:00-17:00', '01-13 14:00-22:00']],
  ['9-5 Mon, 10-6 Tue', ['01-11 09:00-17:00', '01-12 10:00-18:00']],
  ['Monday\n18 January\n\n9-5\nTue\nOFF', ['01-18 09:00-17:00']],
  ['Sat\nStart: 9:00\nFinish: 17:00', ['01-09 09:00-17:00']],
])('the date and the hours of %j are told apart', (text, lines) => {
  expect(understood(text).map(lineOf)).toEqual(lines);
});

test.each([
  ['Mon early, Tue 9-5', '01-12', /No hours were found for “Mon”/],
  ['Mon 9-5\nTeu 18-22', '01-11', /No day was found/],
])('in %j, one day never takes another’s hours', (text, date, reason) => {
  const reading = paste(text);
  expect(reading.shifts.map(lineOf)).toEqual([`${date} 09:00-17:00`]);
  expect(problemsOf(reading)).toEqual([expect.stringMatching(reason)]);
});

describe('day and month order', () => {
  test('follows the device', () => {
    expect(datesOf('02/03 9-5', GB)).toBe('03-02');
    expect(datesOf('02/03 9-5', US)).toBe('02-03');
  });

  test('turns round for the whole text when a date only works that way', () => {
    const text = '01/12/2027 9-5\n01/13/2027 9-5';
    expect(datesOf(text)).toBe('01-12 01-13');
    expect(paste(text).skipped[0].reason).toMatch(/month first/);
  });

  test.each([
    ['11/01 9-5\n12/01 9-5\n01/13 9-5', ['2027-01-11', '2027-01-12']],
    ['14/01 9-5\n01/13 9-5', ['2027-01-14']],
  ])('is never mixed in %j', (text, dates) => {
    const reading = paste(text);
    expect(reading.shifts.map(({ date }) => date)).toEqual(dates);
    expect(problemsOf(reading)).toEqual([
      '“01/13” isn’t a real date with the day first.',
    ]);
  });
});

test.each([
  ['Tue 9-5\nWed off\nThu annual leave\nWed off', '01-13 01-14'],
  ['Mon-Wed holiday', '01-11 01-12 01-13'],
  ['Mon-Thu 9-5 except Wed', '01-13'],
  ['Mon\tTue\tWed\n9-5\tOFF\t', '01-12'],
  ['Day,Start,End\nMon,9,5\nTue,OFF,', '01-12'],
  ['Wed off\nWed 9-5', ''],
  [',Mon,Tue\nBar,9-5,off\nKitchen,off,6-11', ''],
  [',Mon,Tue,Wed\nSam,9-5,OFF,\nJo,2-10,,OFF', ''],
  ['Employee,Day,Start,End\nSam,Mon,9,5\nJo,Tue,OFF,', ''],
  ['Mon not off\nTue off?\nWed afternoon off\nThu leave cancelled', ''],
])('the days that %j clearly gives as off are “%s”', (text, dates) => {
  expect(paste(text).daysOff.join(' ').replaceAll('2027-', '')).toBe(dates);
});
