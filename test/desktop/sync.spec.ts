import { randomUUID } from 'node:crypto';
import { createFolderStore } from '@/integrations/folderStore';
import { createWorld } from '../support/world';
import { DAY_SHIFT, expect, test } from './support/desktop';

/** The app without its screens, as a phone that syncs through `folder`. */
function startPhone(folder) {
  const world = createWorld('2027-01-12 11:18');
  const device = { now: () => world.now, newId: randomUUID };
  return world.device({ link: createFolderStore(folder, device) });
}

test('a shift saved at the desk sets the phone’s alerts, and End shift clears them', async ({
  launch,
  cloudFolder,
}) => {
  const { app, desk } = await launch('11:18');
  const phone = await startPhone(cloudFolder());
  await app.plan(DAY_SHIFT);
  await expect.poll(() => phone.alerts()).toEqual(['12:00 start', '12:30 end']);
  await app.shows({ 'phone-alerts': 'Alerts set on your phone' });

  desk.choose('End shift');
  await expect.poll(() => phone.alerts()).toEqual([]);
});

test('a shift saved on the phone reaches the menu bar while the window is closed', async ({
  launch,
  cloudFolder,
}) => {
  const { app, reads, closeWindow } = await launch('11:18');
  await app.tap('tab-settings');
  await app.shows({ 'sync-status': /Up to date/ });
  await closeWindow();
  const phone = await startPhone(cloudFolder());
  await phone.save(DAY_SHIFT);
  await reads('Break in 42m');
});

test('a shift saved offline waits, says so, and goes when the network is back', async ({
  launch,
  cloudFolder,
}) => {
  const { app, desk } = await launch('11:18');
  const phone = await startPhone(cloudFolder());
  desk.online = false;
  await app.plan(DAY_SHIFT);
  await app.tap('tab-settings');
  await app.shows({ 'sync-status': /1 change waiting.*offline/ });
  expect(phone.alerts()).toEqual([]);

  desk.online = true;
  await app.page.evaluate(() => dispatchEvent(new Event('online')));
  await expect.poll(() => phone.alerts()).toHaveLength(2);
  await app.shows({ 'sync-status': /Up to date/ });
});

test('away from a Mac, Settings says "Sync off" and the tray still counts down', async ({
  launch,
}) => {
  const { app, desk } = await launch('11:18', 'linux');
  await app.plan(DAY_SHIFT);
  await expect.poll(() => desk.labels()[0]).toBe('Break in 42m');
  await app.tap('tab-settings');
  await app.shows({ 'sync-status': 'Sync off' });
});
