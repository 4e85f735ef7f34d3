import { expect, LUNCH, test } from './support';

test('check 9: a template for Mon–Fri gives the same shift on a new date, with its alerts', async ({
  open,
}) => {
  const app = await open('2027-01-12 20:00');
  await app.draft({ start: '08:30', breaks: [LUNCH] });
  await app.tap('save-as-template', 'save-template');
  await app.shows({ 'template-error': 'Enter a name' });
  await app.fill({ 'template-name': '<b>Days</b>' });
  await app.tap(
    ...[1, 2, 3, 4, 5].map((day) => `weekday-${day}`),
    'save-template',
    'save-shift',
    'tab-templates',
  );
  await app.shows({
    'template-row': /<b>Days<\/b>.*08:30 – 17:00.*Mon–Fri.*1 break/,
  });
  await app.tap('template-row');
  await app.fill({ 'use-date': '2027-01-13' });
  await app.tap('use-template', 'view-list');
  await app.shows({
    'next-event': 'Shift starts tomorrow at 08:30',
    'break-row': /12:00 – 12:30.*Unpaid/,
  });
  await app.wakeAt('2027-01-13 11:59:55');
  await app.runTo('2027-01-13 12:00:05');
  expect(await app.rung()).toEqual(['12:00 start']);
});

test('on a Sunday, one tap after opening the app sets its alerts', async ({
  open,
}) => {
  const app = await open('2027-01-17 08:00');
  await app.addTemplate({ name: 'Sundays', weekdays: [7], breaks: [LUNCH] });
  await app.addTemplate({ name: 'Mondays', weekdays: [1] });
  await app.page.reload();
  await app.tap('suggested-template');
  await app.shows({ 'alert-state': /Alerts are set/ });
});

test('a swipe offers Edit and Delete, and so does the keyboard', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.addTemplate({ name: 'Days' });
  await app.tap('tab-templates');
  await app.page.clock.resume();
  const { y } = await app.id('template-row').boundingBox();
  await app.page.mouse.move(300, y + 30);
  await app.page.mouse.down();
  await app.page.mouse.move(80, y + 30, { steps: 10 });
  await app.page.mouse.up();
  await app.tap('swipe-delete-template');
  await expect(
    app.page.getByText('Save a shift as a template to reuse it.'),
  ).toBeVisible();
  await app.tap('undo');
  await app.page.getByRole('button', { name: 'Edit Days' }).press('Enter');
  await app.fill({ 'template-name': 'Earlies' });
  await app.tap('save-template');
  await app.shows({ 'template-row': /Earlies/ });
});

test('Schedule shows the week’s shifts and total, and duplicates, cancels and deletes with Undo', async ({
  open,
}) => {
  const app = await open('2027-01-12 10:00');
  await app.plan({ breaks: [LUNCH] });
  await app.tap(
    'open-schedule',
    'schedule-shift',
    'schedule-duplicate',
    'save-shift',
  );
  await app.shows({
    'schedule-shift': [/Active/, /Planned/],
    'schedule-total': /15h 0m/,
  });
  await app.tap(app.id('schedule-shift').last(), 'schedule-cancel');
  await app.shows({
    'schedule-shift': [/Active/, /Cancelled/],
    'schedule-total': /7h 30m/,
  });
  await app.tap(app.id('schedule-shift').first(), 'schedule-delete');
  await app.shows({ 'schedule-shift': [/Cancelled/] });
  await app.tap('undo', app.id('schedule-shift').last(), 'schedule-reinstate');
  await app.shows({ 'schedule-total': /15h 0m/ });
  await app.tap('schedule-next');
  await app.shows({ 'schedule-shift': [] });
});
