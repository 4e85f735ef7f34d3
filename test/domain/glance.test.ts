import * as fc from 'fast-check';
import { addDays, DAY, MINUTE } from '@/domain/calendar';
import { formatClock } from '@/domain/format';
import { entriesOf, entryAt, MAX_ENTRIES } from '@/domain/glance/entries';
import { OUT_OF_ENTRIES } from '@/domain/glance/face';
import { boundariesOf } from '@/domain/shift/phase';
import { aShift, at, GB } from '../support/builders';
import { aNight, todayShows, viewAt } from '../support/glances';

test('a long rota is covered for a week, and then the widget asks for the app', () => {
  const rota = Array.from({ length: 60 }, (_, day) =>
    aNight(addDays('2027-01-12', day)),
  );
  const entries = entriesOf(viewAt('2027-01-12 12:00', rota), DAY);
  expect(entries).toHaveLength(MAX_ENTRIES);
  const [last, closing] = entries.slice(-2);
  expect(closing).toEqual({ at: last.face.timer.end, face: OUT_OF_ENTRIES });
  expect(closing.at).toBeGreaterThan(at('2027-01-19 12:00'));
});

test('a rare repeat never ends on a claim that nothing is planned', () => {
  const laidOut = [0, 84, 168].map((day) => aNight(addDays('2027-01-12', day)));
  const entries = entriesOf(viewAt('2027-01-12 12:00', laidOut), DAY);
  expect(entries.slice(-2).map(({ face }) => face.line)).toEqual([
    expect.stringMatching(/^Shift starts Tue,? 6 Apr$/),
    'Open Kettletime',
  ]);
});

test('the last shift reads as finished until midnight, and then nothing is planned', () => {
  const entries = entriesOf(viewAt('2027-01-13 06:00', [aNight()]), DAY);
  expect(entries.map((entry) => [entry.at, entry.face.line])).toEqual([
    [at('2027-01-13 06:00'), 'Shift ends at 07:00'],
    [at('2027-01-13 07:00'), 'Shift finished at 07:00'],
    [at('2027-01-14 00:00'), 'No shift planned'],
  ]);
});

test('after a flight, a break is at its time on the local clock', () => {
  const zone = 'America/New_York';
  const [{ face }] = entriesOf(
    viewAt('2027-01-12 20:00', [aNight()], { zone }),
    DAY,
  );
  expect(face.line).toBe('Comfort break at 22:30');
  expect(face.timer.end).toBe(at('2027-01-12 22:30', zone));
});

test('entries agree with Today for any rota, overlapping shifts and touching breaks included', () => {
  const shift = fc
    .record({
      day: fc.nat(3),
      start: fc.nat(1439),
      length: fc.integer({ min: 1, max: 1439 }),
      breaks: fc.array(
        fc.record({
          percent: fc.nat(100),
          length: fc.integer({ min: 1, max: 240 }),
        }),
        { maxLength: 4 },
      ),
    })
    .map(({ day, start, length, breaks }) =>
      aShift({
        date: addDays('2027-10-29', day),
        start: formatClock(start, GB),
        finish: formatClock(start + length, GB),
        breaks,
      }),
    );
  const agrees = (shifts, minutes) => {
    const view = viewAt('2027-10-29 12:00', shifts);
    view.timelines.sort((a, b) => a.start - b.start);
    const entries = entriesOf(view, 7 * DAY);
    const edges = view.timelines
      .flatMap(boundariesOf)
      .flatMap((edge) => [edge - 1, edge]);
    const instants = [
      ...edges,
      ...minutes.map((minute) => view.moment.now + minute * MINUTE),
    ];
    for (const now of instants.filter(
      (instant) => instant >= view.moment.now,
    )) {
      const { label, timer } = entryAt(entries, now).face;
      expect({ label, until: timer?.end }).toEqual(todayShows(view, now));
    }
  };
  fc.assert(
    fc.property(
      fc.array(shift, { maxLength: 4 }),
      fc.array(fc.nat(7 * 1440)),
      agrees,
    ),
    { seed: 5 },
  );
});
