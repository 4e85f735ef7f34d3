import { readFileSync, statSync } from 'node:fs';
import { expect, LUNCH, test } from './support';

const fixture = (name) => `test/fixtures/sounds/${name}`;

/** Calls a method of the browser's store of imported sounds. */
const onSoundStore = (page, method) =>
  page.evaluate(async (name) => {
    const done = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    if (
      !(await indexedDB.databases()).some(
        (found) => found.name === 'kettletime-sounds',
      )
    )
      return 0;
    const database = await done(indexedDB.open('kettletime-sounds'));
    return done(
      database.transaction('files', 'readwrite').objectStore('files')[name](),
    );
  }, method);

test('check 10: with auto-clear at 1 day, a shift from 2 days ago is gone on opening', async ({
  open,
}) => {
  const app = await open('2027-01-14 08:00');
  await app.plan({ date: '2027-01-12' });
  await app.plan({ date: '2027-01-13' });
  await app.tap('tab-settings');
  await app.id('auto-clear').selectOption('1d');
  await app.shows({ 'auto-clear-warning': /1 finished shift will be removed/ });
  await app.tap('auto-clear-keep');
  await expect(app.id('auto-clear')).toHaveValue('off');
  await app.id('auto-clear').selectOption('1d');
  await app.page.reload();
  await app.tap('open-schedule');
  await app.shows({ 'schedule-total': /^1 shift/ });
});

for (const name of ['short.wav', 'short.mp3', 'short.m4a']) {
  test(`${name} imports, rings after a restart, and can be removed`, async ({
    open,
  }) => {
    const app = await open('2027-01-12 11:59:50');
    await app.plan({ breaks: [LUNCH] });
    await app.tap('tab-settings');
    await app.pickFile('import-sound', fixture(name));
    await app.id('sound-start').selectOption({ label: 'short' });
    await app.page.reload();
    await app.tap('tab-settings');
    await app.runTo('2027-01-12 12:00:01');
    await expect.poll(app.played).toEqual([statSync(fixture(name)).size]);
    await app.tap('remove-sound');
    await expect(app.id('sound-start')).toHaveValue('kettle');
    await expect.poll(() => onSoundStore(app.page, 'count')).toBe(0);
  });
}

test('an imported sound whose file is gone rings as the default', async ({
  open,
}) => {
  const app = await open('2027-01-12 11:59:50');
  await app.plan({ breaks: [LUNCH] });
  await app.tap('tab-settings');
  await app.pickFile('import-sound', fixture('short.mp3'));
  await app.id('sound-start').selectOption({ label: 'short' });
  await onSoundStore(app.page, 'clear');
  await app.page.reload();
  await app.tap('tab-settings');
  await app.runTo('2027-01-12 12:00:01');
  await expect
    .poll(app.played)
    .toEqual([statSync('assets/sounds/kettle.wav').size]);
});

test('each bad sound file gets a message that names the cause, and leaves nothing behind', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.tap('tab-settings');
  for (const [buffer, cause] of [
    [readFileSync(fixture('long.mp3')), /too long/],
    [Buffer.concat([readFileSync(fixture('short.mp3'))], 5_000_000), /too big/],
    [Buffer.alloc(0), /empty/],
    [Buffer.from('Mon 9-5'), /not audio/],
  ]) {
    await app.pickFile('import-sound', {
      name: 'tone.mp3',
      mimeType: 'audio/mpeg',
      buffer,
    });
    await app.shows({ 'sound-error': cause, 'imported-sound': [] });
  }
  expect(await onSoundStore(app.page, 'count')).toBe(0);
});

test('a backup restores on another device after a preview, without Pro', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.buyPro();
  await app.plan({ breaks: [LUNCH] });
  await app.tap('tab-settings');
  const file = await app.download('back-up');

  const other = await open('', 'device=phone');
  await other.tap('tab-settings');
  await other.pickFile('restore-backup', fixture('short.wav'));
  await other.shows({ 'backup-error': /not a Kettletime backup/ });
  await other.pickFile('restore-backup', file);
  await other.shows({
    'restore-preview': 'This restores 1 shift.',
    countdown: [],
  });
  await other.tap('restore-confirm');
  await other.shows({ 'worked-time': '7h 30m', tier: 'Free' });
});
