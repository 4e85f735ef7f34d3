import { expect, LUNCH, test, THREE_BREAKS } from './support';

test('check 3: a free user’s second break opens the paywall, and the draft survives either way', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.draft({ breaks: [LUNCH] });
  await app.tap('add-break');
  await app.shows({ paywall: /Monthly.*Yearly/ });
  await app.tap('close-paywall');
  await app.shows({ 'editor-break': [/12:00/] });
  await app.tap('auto-schedule', 'buy');
  await app.addBreak({ at: '15:00' });
  await app.shows({ 'editor-break': [/12:00/, /15:00/] });
});

test('check 4: 15, 30 and 15 minutes are spread evenly over 8 hours', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.buyPro();
  await app.draft({ breaks: [LUNCH] });
  await app.tap('auto-schedule', 'auto-count-3');
  await app.fill({ 'auto-length-1': 240, 'auto-length-2': 200 });
  await app.tap('auto-apply');
  await app.shows({ 'auto-error': "Breaks don't fit this shift" });
  await app.fill({
    'auto-length-1': 15,
    'auto-length-2': 30,
    'auto-length-3': 15,
  });
  await app.shows({ 'auto-preview': /10:45.*12:45.*15:00/ });
  await app.tap('auto-apply');
  // The check says +6h05 for the third, but four equal gaps give 3 × 105 + 45 = +6h00.
  await app.shows({
    'editor-break': [/10:45 – 11:00/, /12:45 – 13:15/, /15:00 – 15:15/],
  });
});

test('a release with no billing says that it is unavailable', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00', '', process.env.RELEASE_URL);
  await app.tap('tab-settings');
  await app.shows({ 'sync-status': 'Sync off', tier: 'Free' });
  await app.tap('open-paywall');
  await app.shows({ 'paywall-error': /unavailable/ });
});

test.describe('with the dev panel', () => {
  test.use({ viewport: { width: 900, height: 844 } });

  test('check 12: after a lapse alerts still ring, and editing asks to upgrade or keep one break', async ({
    open,
  }) => {
    const app = await open('2027-01-12 10:00', 'tools=1');
    await app.buyPro();
    await app.plan({ breaks: THREE_BREAKS });
    await app.tap('dev-lapse-pro');
    await app.shows({ tier: 'Free' });
    await app.wakeAt('2027-01-12 14:59:50');
    await app.runTo('2027-01-12 15:00:10');
    expect(await app.rung()).toEqual(['15:00 start']);

    await app.tap('edit-shift', 'save-shift');
    await app.shows({
      'lapsed-prompt': /Upgrade to Pro/,
      'shift-error': /needs Pro/,
    });
    await app.tap(app.id('keep-break').nth(1), 'save-shift', 'view-list');
    await app.shows({ 'break-row': [/12:45/] });
  });

  test('after a lapse, using or duplicating three breaks meets the same limit', async ({
    open,
  }) => {
    const app = await open('2027-01-12 08:00', 'tools=1');
    await app.buyPro();
    await app.addTemplate({
      name: 'Days',
      weekdays: [2],
      breaks: THREE_BREAKS,
    });
    await app.tap(
      'suggested-template',
      'dev-lapse-pro',
      'start-from-template',
      'template-row',
    );
    await app.fill({ 'use-date': '2027-01-20' });
    await app.tap('use-template', 'save-shift');
    await app.shows({ 'shift-error': /needs Pro/ });
    await app.tap(
      'back',
      'open-schedule',
      'schedule-shift',
      'schedule-duplicate',
      'save-shift',
    );
    await app.shows({ 'shift-error': /needs Pro/ });
  });

  for (const [failure, message] of [
    ['unreachable', /can’t be reached/],
    ['refusing', /declined/],
  ]) {
    test(`a store that is ${failure} shows an inline error and leaves the tier`, async ({
      open,
    }) => {
      const app = await open('2027-01-12 08:00', 'tools=1');
      await app.tap('tab-settings', 'open-paywall', 'product-monthly');
      await app.id('dev-store').selectOption(failure);
      await app.tap('buy');
      await app.shows({ 'paywall-error': message, tier: 'Free' });
    });
  }

  test('a slow store shows a spinner, and a purchase that completes after Close counts', async ({
    open,
  }) => {
    const app = await open('2027-01-12 08:00', 'tools=1');
    await app.tap('new-shift', 'auto-schedule', 'product-monthly');
    await app.id('dev-store').selectOption('slow');
    await app.tap('buy');
    await expect(app.id('paywall').getByRole('progressbar')).toBeVisible();
    await app.tap('close-paywall');
    await app.runTo('2027-01-12 08:00:05');
    await app.tap('auto-schedule');
    await expect(app.id('auto-preview')).toBeVisible();
  });
});
