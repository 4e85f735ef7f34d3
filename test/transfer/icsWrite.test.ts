import * as fc from 'fast-check';
import { timelineIn } from '@/domain/shift/timeline';
import { writeCalendar } from '@/domain/transfer/ics';
import { aShift, at, LONDON } from '../support/builders';
import { read } from './icsSupport';
import { lineOf } from './rotaSupport';

const write = (...shifts) =>
  writeCalendar(
    shifts.map((shift) => timelineIn(shift, shift.zone)),
    at('2027-01-08 12:00'),
  );
const unfolded = (text) => text.replaceAll('\r\n ', '');

const NIGHT = aShift({
  id: 'night',
  date: '2027-07-14',
  start: '22:00',
  finish: '06:00',
  name: 'Ward 3; A&E, \\ nights',
  breaks: [{ at: '02:00', paid: false }],
});

test('other calendars get real times, the name as text and the breaks in words', () => {
  expect(unfolded(write(NIGHT)).split('\r\n')).toEqual(
    expect.arrayContaining([
      'UID:night@kettletime',
      'DTSTAMP:20270108T120000Z',
      'DTSTART:20270714T210000Z',
      'DTEND:20270715T050000Z',
      'SUMMARY:Ward 3\\; A&E\\, \\\\ nights',
      'DESCRIPTION:Meal break 02:00 – 02:30\\, unpaid',
    ]),
  );
});

test('export then import gives the same shifts, in any zone', () => {
  const zone = fc.constantFrom(
    LONDON,
    'America/New_York',
    'Australia/Lord_Howe',
  );
  const letter = fc.constantFrom(...'an \\,;:"\n\r\t😊é', 'END:VEVENT');
  const details = fc.record(
    {
      zone,
      date: fc.constantFrom(
        '2027-03-27',
        '2027-03-28',
        '2027-10-30',
        '2020-02-29',
      ),
      start: fc.constantFrom('22:00', '01:30', '06:15'),
      status: fc.constantFrom('planned', 'completed', 'cancelled'),
      name: fc.string({ unit: letter, minLength: 1, maxLength: 4 }),
      finishSec: fc.nat(172_800),
    },
    { requiredKeys: ['zone', 'date', 'start', 'status'] },
  );
  const breaks = [
    { at: '05:00', actual: { startSec: 61, lengthSec: 754 } },
    { percent: 8.2, type: 'comfort', paid: false, actual: { skipped: true } },
  ];
  fc.assert(
    fc.property(details, zone, (fields, deviceZone) => {
      const shift = aShift({ ...fields, finish: '06:00', breaks });
      const { kind, updatedAt, deviceId, createdAt, ...kept } = shift;
      const text = write(shift);
      expect(read(text, deviceZone)).toEqual({
        shifts: [kept],
        skipped: [],
        withdrawn: [],
      });
      expect(
        text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75),
      ).toEqual([]);
    }),
    { seed: 8, numRuns: 300 },
  );
});

describe('after a change in another calendar', () => {
  const edited = (from, to) =>
    read(unfolded(write({ ...NIGHT, name: 'Night' })).replace(from, to));

  test('new times win, under the same ID', () => {
    const { shifts, skipped } = edited(
      'DTEND:20270715T05',
      'DTEND:20270715T06',
    );
    expect(shifts.map(lineOf)).toEqual(['07-14 22:00-07:00 Night']);
    expect(shifts[0].id).toBe('night');
    expect(skipped[0].reason).toMatch(/breaks were not read/);
  });

  test('a new title keeps the breaks', () => {
    expect(edited('SUMMARY:Night', 'SUMMARY:Cover').shifts.map(lineOf)).toEqual(
      ['07-14 22:00-06:00 Cover [meal 02:00 30 unpaid]'],
    );
  });

  test('a cancelled shift is withdrawn', () => {
    expect(edited('CONFIRMED', 'CANCELLED')).toMatchObject({
      shifts: [],
      withdrawn: ['night'],
    });
  });

  test.each([
    ['"lengthMinutes":30', '"lengthMinutes":-1'],
    ['"fixedMinutes":120', '"fixedMinutes":720'],
    ['"zone":"Europe/London"', '"zone":"Mars"'],
    ['{"start"', '{start'],
  ])('saved details are ignored once %s becomes %s', (from, to) => {
    expect(edited(from, to).shifts.map(lineOf)).toEqual([
      '07-14 22:00-06:00 Night',
    ]);
  });
});
