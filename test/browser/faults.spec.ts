import { expect, LUNCH, test } from './support';

test('with storage full a save says that it is not saved, and is saved once there is room', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.draft({ breaks: [LUNCH] });
  await app.page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(
          'filler',
          (localStorage.getItem('filler') ?? '') + 'x'.repeat(size),
        );
      } catch {
        // Full at this size; a smaller piece may still fit.
      }
    }
  });
  await app.saveShift();
  await app.shows({
    unsaved: /Not saved yet/,
    notice: [],
    countdown: '1:00:00',
  });
  await app.page.evaluate(() => localStorage.removeItem('filler'));
  await app.runTo('2027-01-12 08:00:10');
  await app.shows({ unsaved: [] });
  await app.page.reload();
  await app.shows({ 'worked-time': '7h 30m' });
});

test('a damaged record is set aside and counted, and a newer format is left alone', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.plan();
  await app.plan({ date: '2027-01-13' });
  await app.page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.includes('2027-01-12')),
      '{"kind":',
    ),
  );
  await app.page.reload();
  await app.shows({ 'next-event': /tomorrow/, notice: /damaged/ });
  await app.tap('tab-settings');
  await app.shows({ 'set-aside': /1 damaged record/ });

  await app.page.evaluate(() => localStorage.setItem('kt.format', '2'));
  await app.page.reload();
  await app.shows({ trouble: /Update Kettletime/ });
});

test('two tabs keep each other’s shifts', async ({ open }) => {
  const first = await open('2027-01-12 08:00');
  const second = await open();
  await first.draft();
  await second.plan({ date: '2027-01-13' });
  await first.saveShift();
  await first.page.reload();
  for (const tab of [first, second]) {
    await tab.tap('open-schedule');
    await tab.shows({ 'schedule-total': /2 shifts/ });
  }
});

test('a screen that fails shows a way on, and alerts go on ringing', async ({
  open,
  context,
}) => {
  const app = await open('2027-01-12 11:59:50');
  await app.plan({ breaks: [LUNCH] });
  await context.route('**/laterScreens-*', (route) => route.abort());
  await app.page.reload();
  await app.tap('open-schedule');
  await app.shows({ trouble: /couldn’t be shown.*Go back/ });
  await app.runTo('2027-01-12 12:00:05');
  expect(await app.rung()).toEqual(['12:00 start']);
  await context.unrouteAll();
  await app.tap(app.page.getByRole('button', { name: 'Try again' }));
  await app.shows({ 'schedule-total': /1 shift/ });
});

test('ten years of history open in Hours', async ({ open }) => {
  const app = await open('2027-01-12 08:00', 'tools=1');
  await app.page.setViewportSize({ width: 900, height: 844 });
  await app.tap('dev-seed-history');
  await app.shows({ 'dev-report': /stored/ });
  await app.page.reload();
  await app.tap('open-schedule', 'open-hours', 'hours-dates');
  await app.fill({ 'hours-from': '2018-01-01', 'hours-to': '2018-01-28' });
  await app.shows({ 'hours-worked': '150h 0m' });
});
