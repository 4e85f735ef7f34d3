import { aShift, LONDON } from '../support/builders';
import { hostWith, when } from './support/host';
import { handOver } from './support/plan';

const day = aShift({ breaks: [{ at: '12:00' }] });
const plan = {
  shifts: [day],
  settings: { warningMinutes: 2, soundStart: 'klaxon' },
};
const START = 'Meal break starts now';
const REST = ['2 minutes of your break left', 'Meal break is over'];

test('with the window closed, each alert rings on time with its chosen sound', async () => {
  const { host, desk, runTo, rung, told } = await hostWith(plan, '09:00');
  host.mayClose();
  runTo('11:59:59.999');
  expect(rung()).toEqual([]);
  runTo('12:00');
  expect(rung()).toEqual([START]);
  runTo('17:00');
  expect(rung()).toEqual([START, ...REST]);
  const sounds = told('play').map(({ sound }) => sound.id);
  expect(sounds).toEqual(['klaxon', 'pips', 'bell']);
  expect(desk.banners.every(({ silent }) => silent)).toBe(true);
  expect(desk.window).toBe('hidden');
});

test('only a break’s start offers to put it off or skip it', async () => {
  const { desk, runTo, told } = await hostWith(plan, '11:00');
  runTo('12:30');
  expect(desk.banners.map((b) => b.buttons.map(({ label }) => label))).toEqual([
    ['Put off 5 min', 'Skip break'],
    [],
    [],
  ]);
  desk.banners[0].buttons[1].run();
  expect(told('command')).toMatchObject([
    { command: { type: 'skip', shiftId: day.id, breakId: 'b0' } },
  ]);
});

test('a cancelled shift stays silent', async () => {
  const { hand, runTo, rung } = await hostWith(plan, '11:00');
  await hand({});
  runTo('17:00');
  expect(rung()).toEqual([]);
});

test('an alert rings once, though a list that holds it arrives just after', async () => {
  const { host, runTo, rung } = await hostWith(plan, '11:00');
  runTo('12:00:00.002');
  await handOver(host, plan, { now: when('11:59:59.999'), zone: LONDON });
  runTo('12:01');
  expect(rung()).toEqual([START]);
});

test('an alert still rings when the window notices its time first', async () => {
  const { clock, hand, rung } = await hostWith(plan, '11:59');
  clock.jumpTo(when('12:00'));
  await hand(plan);
  expect(rung()).toEqual([START]);
});

test('waking in a break drops its stale start, keeps the rest and is right at once', async () => {
  const { host, desk, clock, runTo, rung } = await hostWith(plan, '10:00:30');
  clock.jumpTo(when('12:18'));
  host.timeChanged();
  expect(desk.title).toBe('Back in 12m');
  runTo('12:30');
  expect(rung()).toEqual(REST);
});

test('waking within a minute of an alert rings it', async () => {
  const { host, clock, rung } = await hostWith(plan, '10:00');
  clock.jumpTo(when('12:00:59'));
  host.timeChanged();
  expect(rung()).toEqual([START]);
});

test('a clock set back rings nothing early', async () => {
  const { host, desk, clock, runTo, rung } = await hostWith(plan, '11:59:30');
  clock.jumpTo(when('11:00'));
  host.timeChanged();
  expect(desk.title).toBe('Break in 1h');
  runTo('11:59');
  expect(rung()).toEqual([]);
});

test('where the system keeps a clock change to itself, it is found within a minute', async () => {
  const rig = await hostWith(plan, '2027-01-01 08:00', { system: 'linux' });
  expect(rig.desk.labels()[0]).toBe('Starts in 11d');
  rig.clock.jumpTo(when('11:17'));
  rig.runTo('11:18');
  expect(rig.desk.labels()[0]).toBe('Break in 42m');
});

test('after the page crashes, alerts ring with the system’s sound', async () => {
  const { host, desk, runTo } = await hostWith(plan, '11:59');
  host.pageCrashed();
  runTo('12:00');
  expect(desk.banners).toMatchObject([{ title: START, silent: false }]);
});

test('a refused banner shows the window, and alerts read as off until one is shown', async () => {
  const { host, desk, runTo, told } = await hostWith(plan, '11:59');
  const canNotify = async () =>
    (await host.request({ type: 'can-notify' })).answer;
  host.mayClose();
  runTo('12:00');
  desk.banners[0].onRefused();
  expect([desk.window, await canNotify()]).toEqual(['shown', false]);
  runTo('12:28');
  desk.banners[1].onShown();
  expect(await canNotify()).toBe(true);
  expect(told('access-changed')).toHaveLength(2);
});

test('a desktop with no banners still sounds, and shows the window', async () => {
  const { host, desk, runTo, told } = await hostWith(plan, '11:59');
  desk.hasBanners = false;
  host.mayClose();
  runTo('12:00');
  expect(told('play')).toHaveLength(1);
  expect(desk.window).toBe('shown');
});
