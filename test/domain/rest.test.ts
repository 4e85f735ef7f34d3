import { formatClock } from '@/domain/format';
import { restAdvice } from '@/domain/rest/check';
import { timelineIn } from '@/domain/shift/timeline';
import { aShift, GB, hm, LONDON } from '../support/builders';

/** "12:00/30" is an unpaid meal break; "10:00/10r" is a paid rest. */
function advice(place, finish, breaks, start = '08:00') {
  const parsed = [...breaks.matchAll(/([\d:]+)\/(\d+)(r?)/g)].map(
    ([, at, length, rest]) => ({
      at,
      length: Number(length),
      type: rest ? 'comfort' : 'meal',
      paid: !!rest,
    }),
  );
  return restAdvice(
    timelineIn(aShift({ start, finish, breaks: parsed }), LONDON),
    place,
    GB,
  );
}

test.each([
  ['gb', '', '14:00', '1 break of 20 minutes'],
  ['de', '', '14:00', '30 minutes of breaks'],
  ['de', '12:00/30', '17:30', '45 minutes of breaks'],
  ['de', '08:30/45', '15:15', '6 hours in a row'],
  ['ie', '', '12:30', '15 minutes of breaks'],
  ['ie', '11:00/15', '14:15', '30 minutes of breaks'],
  ['ie-shop', '12:00/30', '14:30', '60 minutes within 11:30 – 14:30'],
  ['fr', '', '13:59', '1 break of 20 minutes'],
  ['nl', '', '13:30', '30 minutes of breaks'],
  ['nl', '12:00/30', '18:30', '45 minutes of breaks'],
  ['us-ca', '', '11:29', '1 paid comfort break'],
  ['us-ca', '10:00/10r', '13:00', '1 meal break of 30'],
  ['us-ca', '10:00/10r 12:00/30', '14:30', '2 paid comfort breaks'],
  ['us-ca', '10:00/10r 12:00/30 14:00/10r 16:00/10r', '18:30', '2 meal breaks'],
  [
    'us-ca',
    '10:00/10r 12:00/30 14:00/10r 16:00/30',
    '19:00',
    '3 paid comfort breaks',
  ],
  [
    'us-ca',
    '10:00/10r 12:00/30 14:00/10r 16:00/30 18:00/10r',
    '23:00',
    '4 paid comfort breaks',
  ],
  [
    'us-ca',
    '10:00/10r 12:00/30 14:00/10r 16:00/30 18:00/10r 20:00/10r',
    '03:00',
    '5 paid comfort breaks',
  ],
  [
    'us-ca',
    '10:00/10r 12:00/30 14:00/10r 16:00/30 18:00/10r 20:00/10r 22:00/10r',
    '07:00',
    '6 paid comfort breaks',
  ],
  ['ca-on', '', '13:00', '5 hours in a row'],
  ['ca-on', '10:00/30', '15:30', '5 hours in a row'],
  ['nz', '', '09:59', '10 minutes of paid'],
  ['nz', '09:00/10r', '12:00', '30 minutes of meal'],
  ['nz', '09:00/10r 12:00/30', '14:00', '20 minutes of paid'],
  ['nz', '09:00/20r 12:00/30', '17:59', '30 minutes of paid'],
  ['nz', '09:00/30r 12:00/30', '20:00', '60 minutes of meal'],
  ['nz', '09:00/30r 12:00/60', '22:00', '40 minutes of paid'],
])(
  '%s: from 08:00 with breaks "%s", %s is fine and a minute more needs %s',
  (place, breaks, finish, need) => {
    expect(advice(place, finish, breaks)).toBeUndefined();
    expect(advice(place, formatClock(hm(finish) + 1, GB), breaks)).toContain(
      need,
    );
  },
);

test.each([
  ['gb', '12:00/20', '11:00/19 13:00/19'],
  ['gb', '08:01/20', '08:00/20'],
  ['gb', '15:39/20', '15:40/20'],
  ['de', '11:00/15 13:00/15', '11:00/16 13:00/14'],
  ['nl', '11:00/15 13:00/15', '11:00/16 13:00/14'],
  ['nl', '15:29/30', '15:30/30'],
  ['ie', '08:00/10 11:00/20', '15:30/30'],
  ['ie-shop', '13:30/60', '13:31/60'],
  ['fr', '14:00/20', '14:01/20'],
  ['ca-on', '12:00/30', '12:00/29'],
])(
  '%s: from 08:00 to 16:00, "%s" counts and "%s" does not',
  (place, good, bad) => {
    expect(advice(place, '16:00', good)).toBeUndefined();
    expect(advice(place, '16:00', bad)).toContain('usually needs');
  },
);

test('it names the law, and is silent until a place is chosen', () => {
  expect(advice('de', '17:31', '12:00/30')).toContain('Arbeitszeitgesetz §4');
  expect(advice(undefined, '20:00', '')).toBeUndefined();
});

test('the hour for Irish shop staff is due only when the shift spans 11:30–14:30', () => {
  expect(advice('ie-shop', '20:00', '15:00/30', '11:30')).toContain(
    '60 minutes',
  );
  expect(advice('ie-shop', '20:00', '15:00/30', '11:31')).toBeUndefined();
});
