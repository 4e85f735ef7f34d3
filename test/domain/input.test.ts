import { formatClock, formatCountdown, formatWeekdays } from '@/domain/format';
import { readBreakLength, readName, readPercent } from '@/domain/input';
import { GB, US } from '../support/builders';

test.each(['12,5', ' 12.5 % ', '12.50%'])('"%s" is 12.5 percent', (text) => {
  expect(readPercent(text)).toEqual({ value: 12.5 });
});

test.each(['', '%', '-1', '101', '1e1', '0x10', '1,2,3'])(
  '"%s" is no percent',
  (text) => {
    expect(readPercent(text).error).toContain('0 to 100');
  },
);

test.each(['30', ' 30 min', '30m', '030'])('"%s" is 30 minutes', (text) => {
  expect(readBreakLength(text)).toEqual({ value: 30 });
});

test.each(['', '0', '-5', '241', '7.5', 'ten'])(
  '"%s" is no break length',
  (text) => {
    expect(readBreakLength(text).error).toContain('1 to 240');
  },
);

test('a name is 1 to 40 characters, without the space around it', () => {
  expect(readName(` ${'a'.repeat(40)} `).value).toHaveLength(40);
  expect([' ', 'a'.repeat(41)].map((text) => readName(text).error)).toEqual([
    'Enter a name',
    'Use a name of 40 characters at most',
  ]);
});

test('clock times follow the device, and a countdown reads zero only on time', () => {
  expect([0, 420, 720].map((minutes) => formatClock(minutes, GB))).toEqual([
    '00:00',
    '07:00',
    '12:00',
  ]);
  expect([0, 420, 720].map((minutes) => formatClock(minutes, US))).toEqual([
    '12:00 AM',
    '7:00 AM',
    '12:00 PM',
  ]);
  expect([3_723_000, 123_000, 1, 0].map(formatCountdown)).toEqual([
    '1:02:03',
    '02:03',
    '00:01',
    '00:00',
  ]);
});

test('weekdays read in the order of the device’s week', () => {
  expect([GB, US].map((locale) => formatWeekdays([1, 2, 7], locale))).toEqual([
    'Mon, Tue, Sun',
    'Sun–Tue',
  ]);
});
