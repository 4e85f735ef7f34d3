import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { breakAlerts } from '@/domain/alerts';
import { autoSchedule } from '@/domain/shift/autoSchedule';
import {
  breakClock,
  isOvernight,
  planLength,
  plannedWork,
  planProblems,
} from '@/domain/shift/plan';
import { timelineIn } from '@/domain/shift/timeline';
import { totalsOf } from '@/domain/shift/totals';
import { aPlan, aShift, GB, hm } from '../support/builders';

// PLANNING_CASES names a folder with more cases in the same three files.
const folder = process.env.PLANNING_CASES ?? join(__dirname, '../fixtures');
const cases = (name) => JSON.parse(readFileSync(join(folder, name), 'utf8'));

test.each(cases('plans.json'))('a plan: $name', ({ shift, expect: wanted }) => {
  const plan = aPlan(shift);
  expect({
    problems: [...new Set(planProblems(plan).map(({ code }) => code))].sort(),
    length: planLength(plan),
    overnight: isOvernight(plan),
    breakStarts: plan.breaks.map((item) => breakClock(plan, item)),
    worked: plannedWork(plan),
  }).toMatchObject({
    ...wanted,
    ...(wanted.breakStarts && { breakStarts: wanted.breakStarts.map(hm) }),
  });
});

test.each(cases('instants.json'))(
  'real times: $name',
  ({ zone, warning, shift, expect: wanted }) => {
    const timeline = timelineIn(aShift({ ...shift, id: 's', zone }), zone);
    const { elapsed, worked } = totalsOf(timeline);
    const alerts = breakAlerts(timeline, warning, GB);
    expect([timeline.start, timeline.end, elapsed, worked]).toEqual([
      Date.parse(wanted.start),
      Date.parse(wanted.end),
      wanted.elapsed,
      wanted.worked,
    ]);
    expect(alerts.map(({ id, at }) => [id, at])).toEqual(
      wanted.alerts.map(([index, event, time]) => [
        `s:b${index}:${event}`,
        Date.parse(time),
      ]),
    );
  },
);

test.each(cases('auto-schedule.json'))(
  'auto-schedule: $lengths from $start to $finish',
  ({ start, finish, lengths, expect: wanted }) => {
    expect(autoSchedule(aPlan({ start, finish }), lengths)).toEqual(
      wanted?.map(hm),
    );
  },
);
