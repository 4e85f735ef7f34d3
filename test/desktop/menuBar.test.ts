import * as fc from 'fast-check';
import { HOUR, SECOND } from '@/domain/calendar';
import { aShift, aTemplate } from '../support/builders';
import { hostWith, startHost, when } from './support/host';

const day = aShift({ breaks: [{ at: '12:00' }] });
const plan = { shifts: [day] };
const FOOT = ['Open at login', 'Quit'];

test.each([
  ['07:00', 'Starts in 2h'],
  ['11:18', 'Break in 42m'],
  ['11:59:59', 'Break in 1m'],
  ['12:18', 'Back in 12m'],
  ['15:55', 'Ends in 1h 5m'],
  ['17:00', ''],
])('at %s the menu bar reads "%s", unprompted', async (time, text) => {
  const { desk, runTo } = await hostWith(plan, '06:00:20');
  runTo(time);
  expect(desk.title).toBe(text);
});

test('with no shift there is only the icon', async () => {
  const { desk } = await hostWith({}, '08:00');
  expect(desk).toMatchObject({ title: '', tooltip: 'Kettletime' });
  expect(desk.labels()).toEqual(['No shift planned', 'Open app', ...FOOT]);
});

test('a tray with no text counts down in its tooltip and first line', async () => {
  const { desk, runTo } = await hostWith(plan, '11:00', { system: 'linux' });
  runTo('11:18');
  expect(desk.tooltip).toBe('Break in 42m · Kettletime');
  expect(desk.menu[0]).toEqual({ label: 'Break in 42m' });
});

test.each([
  ['08:00', 'Today, 09:00 – 17:00', []],
  [
    '11:50',
    'Meal break at 12:00',
    ['Put off 5 min', 'Skip break', 'End shift'],
  ],
  [
    '12:04',
    'Break ends at 12:30',
    ['Put off 5 min', 'Skip break', 'End shift'],
  ],
  ['12:05', 'Break ends at 12:30', ['Skip break', 'End shift']],
  ['13:00', 'Shift ends at 17:00', ['End shift']],
  ['17:00', 'Shift finished', []],
])('at %s the menu offers only what fits', async (time, line, choices) => {
  const { desk, runTo } = await hostWith(plan, '06:00');
  runTo(time);
  expect(desk.labels()).toEqual([line, 'Open app', ...choices, ...FOOT]);
});

test('a day with no shift offers its templates until their hours are over', async () => {
  const days = aTemplate({ weekdays: [2] });
  const nights = { name: 'Nights', start: '22:00', finish: '06:00' };
  const templates = [days, aTemplate({ ...nights, weekdays: [3] })];
  const { desk, runTo, told } = await hostWith({ templates }, '08:00');
  const offered = () => desk.labels().filter((l) => l.startsWith('Start'));

  desk.choose('Start Days, 09:00 – 17:00');
  expect(told('command')).toMatchObject([
    { command: { type: 'use-template', templateId: days.id } },
  ]);
  runTo('17:00');
  expect(offered()).toEqual([]);
  runTo('2027-01-13 00:00');
  expect(offered()).toEqual(['Start Nights, 22:00 – 06:00 +1 day']);
});

test.each([
  ['Put off 5 min', [{ at: '12:00' }], 'hidden'],
  ['Put off 5 min', [{ at: '12:00' }, { at: '12:30' }], 'focused'],
  ['Put off 5 min', [{ at: '12:00', length: 120 }], 'focused'],
  ['Skip break', [{ at: '12:00' }], 'focused'],
  ['End shift', [], 'focused'],
])(
  '%s with %j opens the window only if there is more to say',
  async (label, breaks, window) => {
    const shifts = [aShift({ finish: '14:00', breaks })];
    const { host, desk, told } = await hostWith({ shifts }, '11:58');
    host.mayClose();
    desk.choose(label);
    expect(desk.window).toBe(window);
    expect(told('command')).toHaveLength(1);
  },
);

test('Open at login is ticked only once it has been set', async () => {
  const { desk, shell } = await hostWith({}, '08:00');
  const ticked = () => desk.menu.some(({ checked }) => checked);
  desk.choose('Open at login');
  expect([desk.opensAtLogin, ticked()]).toEqual([true, true]);

  shell.loginItem.set = () => {
    throw new Error('Read-only');
  };
  desk.choose('Open at login');
  expect(ticked()).toBe(true);
  expect(desk.warnings).toEqual([expect.stringContaining('couldn’t change')]);
});

test('an idle hour costs one wake-up a minute, and leaves an open menu alone', async () => {
  const { desk, clock, runTo } = await hostWith(plan, '09:30');
  const drawn = desk.menusDrawn;
  runTo('10:30');
  expect(clock.wakeUps()).toBe(60);
  expect(desk.menusDrawn).toBe(drawn);
});

test('a shift that is months away costs two wake-ups a day', async () => {
  const shifts = [aShift({ date: '2027-03-12' })];
  const { clock, runTo } = await hostWith({ shifts }, '08:00');
  runTo('2027-01-13 08:00');
  expect(clock.wakeUps()).toBe(2);
});

test('a menu bar left alone always matches one drawn afresh', async () => {
  const lateLunch = { at: '12:00', actual: { startSec: 11_017 } };
  const busy = {
    shifts: [
      aShift({ breaks: [lateLunch, { at: '16:30' }], finishSec: 28_111 }),
      aShift({ date: '2027-01-15', start: '22:00', finish: '06:00' }),
    ],
    templates: [aTemplate()],
  };
  const seconds = fc.integer({ min: 0, max: (100 * HOUR) / SECOND });
  await fc.assert(
    fc.asyncProperty(seconds, async (passed) => {
      const then = when('06:00') + passed * SECOND;
      const left = await hostWith(busy, '06:00');
      left.clock.runTo(then);
      const fresh = startHost('06:00');
      fresh.clock.jumpTo(then);
      await fresh.hand(busy);
      expect(left.desk.title).toBe(fresh.desk.title);
      expect(left.desk.labels()).toEqual(fresh.desk.labels());
    }),
    { seed: 6, numRuns: 15 },
  );
});
