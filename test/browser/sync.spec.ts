import { expect, LUNCH, test } from './support';

test.use({ viewport: { width: 900, height: 844 } });

async function moveLunch(app, time) {
  await app.tap('edit-shift', 'editor-break');
  await app.fill({ 'break-time': time });
  await app.tap('save-break');
  await app.saveShift();
}

test('check 11: an edit made offline reaches the other device on reconnecting', async ({
  open,
}) => {
  const tablet = await open('2027-01-12 11:00', 'device=tablet&tools=1');
  const phone = await open('', 'device=phone');
  await tablet.plan({ breaks: [LUNCH] });
  await phone.shows({ 'next-event': 'Meal break at 12:00' });
  await tablet.shows({ 'phone-alerts': 'Alerts set on your phone' });

  await tablet.tap('dev-offline');
  await moveLunch(tablet, '12:01');
  await tablet.tap('tab-settings');
  await tablet.shows({
    'sync-status': '1 change waiting. You’re offline.',
    'phone-alerts': 'Open Kettletime on your phone to set its alerts',
  });
  await phone.shows({ 'next-event': 'Meal break at 12:00' });

  await tablet.tap('dev-offline');
  await phone.shows({ 'next-event': 'Meal break at 12:01' });
  await tablet.shows({
    'sync-status': 'Up to date at 11:00',
    'phone-alerts': 'Alerts set on your phone',
  });
  await phone.wakeAt('2027-01-12 11:59:55');
  await phone.runTo('2027-01-12 12:01:05');
  expect([await phone.rung(), await tablet.rung()]).toEqual([
    ['12:01 start'],
    ['12:01 start'],
  ]);
});

test('an open editor keeps its draft when a change arrives', async ({
  open,
}) => {
  const tablet = await open('2027-01-12 08:00', 'device=tablet');
  const phone = await open('', 'device=phone');
  await tablet.plan({ breaks: [LUNCH] });
  await phone.tap('edit-shift');
  await phone.fill({ 'shift-finish': '18:00' });
  await moveLunch(tablet, '13:00');
  await phone.shows({ timeline: /13:00/ });
  await expect(phone.id('shift-finish')).toHaveValue('18:00');
  await phone.saveShift();
  await tablet.shows({ 'shift-length': '9h 0m' });
});

test('a push rings on the phone when the cloud won’t take the shift in time', async ({
  open,
}) => {
  const phone = await open('2027-01-12 11:59', 'device=phone');
  await phone.tap('tab-settings');
  await phone.shows({ 'sync-status': /Up to date/ });
  const desktop = await open('', 'device=desktop&tools=1');
  await desktop.id('dev-cloud').selectOption('refusing');
  await desktop.plan({ breaks: [LUNCH] });
  await phone.runTo('2027-01-12 12:00:10');
  await phone.shows({ countdown: [] });
  await desktop.id('dev-cloud').selectOption('normal');
  await phone.shows({ countdown: '29:50' });
  await phone.runTo('2027-01-12 12:00:20');
  expect(await phone.rung()).toEqual(['12:00 start']);
});

test('another iCloud account raises one question', async ({ open }) => {
  const app = await open('2027-01-12 08:00', 'device=phone&tools=1');
  await app.plan();
  await app.tap('tab-settings', 'sync-now');
  await app.shows({ 'sync-status': /Up to date/ });
  await app.id('dev-cloud').selectOption('other-account');
  await app.shows({ 'sync-question': /1 saved item.*another iCloud account/ });
  await app.tap('sync-keep');
  await app.shows({
    'sync-status': /Up to date/,
    'sync-question': [],
    'shift-length': '8h 0m',
  });
});
