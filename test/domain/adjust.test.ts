import * as fc from 'fast-check';
import { breakAlerts } from '@/domain/alerts';
import { MINUTE, SECOND } from '@/domain/calendar';
import { isValidRecord } from '@/domain/records/schema';
import { attempt } from '@/domain/refusal';
import { adjust } from '@/domain/shift/adjust';
import { breakChoicesAt } from '@/domain/shift/choices';
import { timelineIn } from '@/domain/shift/timeline';
import { paidSoFar, totalsOf } from '@/domain/shift/totals';
import { aShift, at, clockOf, GB, LONDON } from '../support/builders';

const day = (...breaks) => timelineIn(aShift({ breaks }), LONDON);
const today = (time) => at(`2027-01-12 ${time}`);
const spans = ({ breaks }) =>
  breaks.map(({ start, end }) => `${clockOf(start)}-${clockOf(end)}`);
const LUNCH = { at: '12:00', paid: false };

function act(timeline, time, type, breakId) {
  const { shift, message } = adjust(
    timeline,
    breakId ? { type, breakId } : { type },
    today(time),
    GB,
  );
  return { ...timelineIn(shift, LONDON), message };
}

test('a break started now keeps its length, and its plan', () => {
  const after = act(day(LUNCH, { at: '15:00' }), '11:17:42', 'start-now', 'b0');
  expect(spans(after)).toEqual(['11:17:42-11:47:42', '15:00-15:30']);
  expect(after.shift.breaks[0].fixedMinutes).toBe(720);
});

test('later breaks move only as far as they would collide, and the message says so', () => {
  const after = act(
    day(LUNCH, { at: '12:32', length: 10 }, { at: '15:00' }),
    '11:00',
    'postpone',
    'b0',
  );
  expect(spans(after)).toEqual(['12:05-12:35', '12:35-12:45', '15:00-15:30']);
  expect(after.message).toBe(
    'Meal break put off to 12:05. The 12:32 break moved to 12:35.',
  );
});

test('a move that can’t fit is refused with the reason, and fits once one stays later', () => {
  const timeline = day({ at: '16:30' });
  expect(() => act(timeline, '16:00', 'postpone', 'b0')).toThrow(
    'the 16:30 break would run past your 17:00 finish',
  );
  expect(
    spans(act(act(timeline, '16:00', 'stay-later'), '16:00', 'postpone', 'b0')),
  ).toEqual(['16:35-17:05']);
});

test('staying later leaves a percent break where it was, and can be said just after the finish', () => {
  const after = act(day({ percent: 50 }), '17:20', 'stay-later');
  expect([clockOf(after.end), ...spans(after)]).toEqual([
    '17:30',
    '13:00-13:30',
  ]);
  expect(() => act(day(), '18:00', 'stay-later')).toThrow('over');
});

test('worked time uses what happened, to the nearest minute', () => {
  const worked = (...action) => totalsOf(act(day(LUNCH), ...action)).worked;
  expect(worked('11:00', 'skip', 'b0')).toBe(480);
  expect(worked('12:10:20', 'end-break', 'b0')).toBe(470);
  expect(worked('12:10:40', 'end-break', 'b0')).toBe(469);
  expect(worked('12:10', 'end-shift')).toBe(180);
});

test('paid time stands still during an unpaid break', () => {
  const times = ['08:00', '12:00', '12:29', '13:00', '20:00'];
  expect(times.map((time) => paidSoFar(day(LUNCH), today(time)))).toEqual([
    0, 180, 180, 210, 450,
  ]);
});

test('spacing the rest evenly spreads the breaks to come over the time left', () => {
  const timeline = day({ at: '10:00' }, { at: '13:30' }, { at: '14:00' });
  expect(spans(act(timeline, '13:00', 'respace'))).toEqual([
    '10:00-10:30',
    '14:00-14:30',
    '15:30-16:00',
  ]);
});

test.each([
  ['08:59', []],
  ['11:00', ['start-now', 'postpone', 'skip']],
  ['12:04', ['end-break', 'postpone', 'skip']],
  ['12:05', ['end-break', 'skip']],
  ['12:30', []],
])('at %s the choices are %j', (time, types) => {
  expect(
    breakChoicesAt(day(LUNCH), today(time)).map(({ type }) => type),
  ).toEqual(types);
});

test('no run of actions makes breaks overlap, leave the shift or ring twice, or loses a minute', () => {
  const nights = fc.record({
    date: fc.constantFrom('2027-01-12', '2027-03-27', '2027-10-30'),
    breaks: fc.array(
      fc.record({
        gap: fc.nat(40),
        length: fc.integer({ min: 1, max: 40 }),
        paid: fc.boolean(),
      }),
      { maxLength: 6 },
    ),
  });
  const actions = fc.array(
    fc.record({
      wait: fc.oneof(fc.nat(200), fc.nat(3000)),
      adjustment: fc.oneof(
        {
          weight: 25,
          arbitrary: fc.record({
            type: fc.constantFrom(
              'start-now',
              'postpone',
              'postpone',
              'skip',
              'end-break',
            ),
            breakId: fc.nat(5).map((n) => `b${n}`),
          }),
        },
        {
          weight: 4,
          arbitrary: fc.constantFrom(
            { type: 'stay-later' },
            { type: 'respace' },
          ),
        },
        fc.constant({ type: 'end-shift' }),
      ),
    }),
    { maxLength: 40, size: 'max' },
  );

  fc.assert(
    fc.property(nights, actions, ({ date, breaks }, steps) => {
      let minute = 22 * 60;
      const planned = breaks.map(({ gap, length, paid }) => {
        minute += gap + length;
        return { at: clockOf((minute - length) * MINUTE, 'UTC'), length, paid };
      });
      let timeline = timelineIn(
        aShift({ date, start: '22:00', finish: '06:00', breaks: planned }),
        LONDON,
      );
      let now = timeline.start - SECOND;
      const rung = [];
      const over = () => timeline.breaks.filter(({ end }) => end <= now);

      for (const { wait, adjustment } of steps) {
        const due = breakAlerts(timeline, 2, GB).filter(
          (alert) => alert.at > now && alert.at <= now + wait * SECOND,
        );
        rung.push(
          ...due.map(
            (alert) => `${alert.id} ${alert.event === 'end' ? '' : alert.at}`,
          ),
        );
        now += wait * SECOND;
        const past = over();
        const { value } = attempt(() => adjust(timeline, adjustment, now, GB));
        if (!value) continue;
        timeline = timelineIn(value.shift, LONDON);

        const edges = [
          timeline.start,
          ...timeline.breaks.flatMap(({ start, end }) => [start, end]),
          timeline.end,
        ];
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
        expect(over().slice(0, past.length)).toEqual(past);
        expect(isValidRecord(value.shift)).toBe(true);
        const { worked, unpaidBreaks } = totalsOf(timeline);
        const unpaid = timeline.breaks.reduce(
          (sum, item) => sum + (item.paid ? 0 : item.end - item.start),
          0,
        );
        expect(worked + unpaidBreaks).toBe(
          Math.round((timeline.end - timeline.start) / MINUTE),
        );
        expect(Math.abs(unpaidBreaks - unpaid / MINUTE)).toBeLessThan(1);
      }
      expect(new Set(rung).size).toBe(rung.length);
    }),
    { seed: 7, numRuns: 300 },
  );
});
