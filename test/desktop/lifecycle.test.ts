import { aShift } from '../support/builders';
import { hostWith } from './support/host';

const plan = { shifts: [aShift()] };

test('closing the window keeps the countdown, and a second launch brings it back', async () => {
  const { host, desk, runTo } = await hostWith(plan, '15:00');
  expect(host.mayClose()).toBe(false);
  runTo('16:00');
  expect(desk).toMatchObject({ window: 'hidden', title: 'Ends in 1h' });
  host.launchedAgain();
  expect(desk.window).toBe('focused');
});

test('someone who keeps editing after Quit has an app that runs as before', async () => {
  const { host, desk } = await hostWith(plan, '15:00');
  host.quitStarted();
  expect(host.mayDiscardEdits()).toBe(false);
  await desk.answer(false);
  expect(desk.quits).toBe(0);
  expect(host.mayClose()).toBe(false);
});

test('End shift, chosen while the page is down, happens once it is back', async () => {
  const { host, desk, runTo, hand, told } = await hostWith(plan, '15:00');
  host.pageCrashed();
  desk.choose('End shift');
  runTo('15:00:01');
  expect(desk.reloads).toBe(1);
  await host.request({ type: 'hello' });
  expect(told('command')).toEqual([]);
  await hand(plan);
  await hand(plan);
  expect(told('command')).toMatchObject([{ command: { type: 'end-shift' } }]);
});

test('a page that keeps crashing is reloaded only once a minute', async () => {
  const { host, shell, runTo } = await hostWith(plan, '15:00');
  shell.window.reload = jest.fn(host.pageCrashed);
  host.pageCrashed();
  runTo('15:10');
  shell.window.reload.mockClear();
  runTo('15:20');
  expect(shell.window.reload).toHaveBeenCalledTimes(10);
});
