import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { DAY_SHIFT, expect, test } from './support/desktop';
import { listen } from './support/window';

const fromRoot = (path) => resolve(__dirname, '../..', path);

test('planning a shift sets the title, and End shift in the menu ends it in the window', async ({
  launch,
}, testInfo) => {
  const { app, desk, reads } = await launch('11:18');
  await app.plan(DAY_SHIFT);
  await reads('Break in 42m');
  await app.shows({
    countdown: '42:00',
    'alert-state': 'Alerts are set. Keep Kettletime running.',
  });
  await app.page.screenshot({ path: testInfo.outputPath('window.png') });

  desk.choose('End shift');
  await app.shows({ notice: 'Shift ended at 11:18.', 'worked-time': '2h 18m' });
  await reads('');
  await app.tap('undo');
  await reads('Break in 42m');
});

test('the menu puts a break off and skips it, and the alerts follow', async ({
  launch,
}) => {
  const { app, desk, reads, runTo, closeWindow } = await launch('11:18');
  await app.plan(DAY_SHIFT);
  await reads('Break in 42m');
  await closeWindow();

  desk.choose('Put off 5 min');
  await reads('Break in 47m');
  await app.shows({ 'alert-state': /Alerts are set/ });
  await runTo('12:04');
  expect(desk.banners).toEqual([]);
  await runTo('12:05');
  expect(desk.banners).toMatchObject([{ title: 'Meal break starts now' }]);

  desk.choose('Skip break');
  await reads('Ends in 4h 55m');
  await app.shows({ notice: 'Meal break skipped.' });
  await runTo('13:00');
  expect(desk.banners).toHaveLength(1);
});

test('a template in the menu starts today’s shift', async ({ launch }) => {
  const { app, desk, reads } = await launch('07:00');
  await app.addTemplate({ name: 'Days', weekdays: [2], ...DAY_SHIFT });
  const item = 'Start Days, 09:00 – 17:00';
  await expect.poll(desk.labels).toContain(item);
  desk.choose(item);
  await reads('Starts in 2h');
  await app.shows({ 'shift-length': '8h 0m' });
  expect(desk.labels()).not.toContain(item);
});

test('after a restart, a closed window plays the chosen sounds, an imported one too', async ({
  launch,
}) => {
  const { app, runTo, closeWindow } = await launch('11:18');
  const imported = fromRoot('test/fixtures/sounds/short.wav');
  await app.plan(DAY_SHIFT);
  await app.tap('tab-settings');
  await app.pickFile('import-sound', imported);
  await app.id('sound-start').selectOption({ label: 'short' });
  await app.page.reload();
  await app.shows({ 'alert-state': /Alerts are set/ });
  await closeWindow();

  const sizes = [imported, fromRoot('assets/sounds/bell.wav')].map(
    (file) => statSync(file).size,
  );
  await runTo('12:00');
  await expect.poll(app.played).toEqual(sizes.slice(0, 1));
  await runTo('12:30');
  await expect.poll(app.played).toEqual(sizes);
});

test('a weekly shift rings after days of sleep, with the window never opened', async ({
  launch,
}) => {
  const desktop = await launch('08:00');
  const { app, desk, reads } = desktop;
  const friday = { name: 'Friday', weekdays: [5], weekly: true };
  await app.addTemplate({ ...friday, ...DAY_SHIFT });
  await reads('Starts in 3d');
  await desktop.closeWindow();

  await desktop.sleepUntil('2027-01-15 11:59');
  expect(desk.title).toBe('Break in 1m');
  await app.shows({ 'alert-state': /Alerts are set/ });
  await desktop.runTo('2027-01-15 12:00');
  expect(desk.banners).toMatchObject([{ title: 'Meal break starts now' }]);
});

test('in a new zone the break is at local noon, though Chromium hears of it last', async ({
  launch,
}) => {
  const { app, host, reads, runTo, setZone, closeWindow } =
    await launch('10:18');
  await app.plan(DAY_SHIFT);
  await reads('Break in 1h 42m');
  await closeWindow();

  host.timeChanged();
  await app.shows({ countdown: '1:42:00' });
  await setZone('Europe/Paris');
  await runTo('10:18:01');
  await reads('Break in 42m');
});

test('the page can reach no other server and run no script of another’s', async ({
  launch,
}) => {
  const { app, problems } = await launch('11:18');
  const heard = [];
  const other = await listen(({ url }, reply) => {
    heard.push(url);
    reply.end();
  });

  const ran = await app.page.evaluate(async (url) => {
    const load = (tag) =>
      new Promise((done) => {
        const settled = { src: url + tag, onload: done, onerror: done };
        document.body.append(
          Object.assign(document.createElement(tag), settled),
        );
      });
    await Promise.allSettled([fetch(url), ...['img', 'script'].map(load)]);
    const inline = document.createElement('script');
    inline.text = 'window.ran = true';
    document.body.append(inline);
    return 'ran' in window;
  }, other.url);
  other.close();

  expect({ ran, heard }).toEqual({ ran: false, heard: [] });
  expect(problems.splice(0)).not.toEqual([]);
});
