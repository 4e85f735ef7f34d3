import { readdirSync, readFileSync } from 'node:fs';
import { expect, LUNCH, test } from './support';

const SCRIPTS = 'dist/_expo/static/js/web';

test('the release holds nothing from dev or test, and none of the widgets’ code', () => {
  const sources = readdirSync(SCRIPTS)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => JSON.parse(readFileSync(`${SCRIPTS}/${name}`, 'utf8')).sources,
    );
  expect(sources).toContain('/app/tabs/Today.tsx');
  const unwanted =
    /^\/(dev|test|bench|desktop|domain\/glance|widgets\/(?!index\.ts$))|expo-widgets|notify-kit|android-widget|cloud-storage/;
  expect(sources.filter((source) => unwanted.test(source))).toEqual([]);
});

test('the release asks for nothing beyond its own origin', async ({
  open,
  context,
}) => {
  const origins = new Set();
  context.on('request', (request) =>
    origins.add(new URL(request.url()).origin),
  );
  const app = await open('2027-01-12 11:59:50', '', process.env.RELEASE_URL);
  await app.plan({ breaks: [LUNCH] });
  await app.runTo('2027-01-12 12:00:05');
  await app.addTemplate({ name: 'Days' });
  await app.tap('tab-settings', 'open-paywall', 'restore', 'close-paywall');
  await app.pickFile('import-sound', 'test/fixtures/sounds/short.mp3');
  await app.download('back-up');
  await app.tap('tab-today', 'end-shift', 'open-schedule');
  await app.download('export-calendar');
  await app.tap('open-hours');
  await app.download('export-csv');
  expect(await app.rung()).toEqual(['12:00 start']);
  expect([...origins]).toEqual([process.env.RELEASE_URL]);
});
