import { readFileSync } from 'node:fs';
import { expect, LUNCH, test, THREE_BREAKS } from './support';

const SHORT_LUNCH = { ...LUNCH, length: 2 };

for (const [button, time, event, worked, rings] of [
  ['break-now', '11:59', 'Break ends at 12:01', '7h 58m', ['12:01 end']],
  [
    'postpone-break',
    '11:59',
    'Meal break at 12:05',
    '7h 58m',
    ['12:05 start', '12:07 end'],
  ],
  [
    'postpone-break',
    '12:01',
    'Meal break at 12:05',
    '7h 58m',
    ['12:05 start', '12:07 end'],
  ],
  ['skip-break', '11:59', 'Shift ends at 17:00', '8h 0m', []],
  ['end-break', '12:01', 'Shift ends at 17:00', '7h 59m', []],
  [
    'stay-later',
    '11:59',
    'Meal break at 12:00',
    '8h 13m',
    ['12:00 start', '12:02 end'],
  ],
  ['respace', '11:59', 'Meal break at 14:30', '7h 58m', []],
]) {
  test(`${button} at ${time} can be undone, and holds after a restart and on the phone`, async ({
    open,
  }) => {
    const tablet = await open(`2027-01-12 ${time}`, 'device=tablet');
    const phone = await open('', 'device=phone');
    if (button === 'respace') await tablet.buyPro();
    await tablet.plan({ breaks: [SHORT_LUNCH] });
    const before = {
      'next-event': await tablet.id('next-event').textContent(),
      'worked-time': '7h 58m',
    };
    const after = { 'next-event': event, 'worked-time': worked };

    await tablet.tap(button);
    await phone.shows(after);
    await tablet.tap('undo');
    await phone.shows(before);
    await tablet.tap(button);
    await tablet.page.reload();
    await tablet.shows(after);
    await phone.shows(after);
    await phone.runTo('2027-01-12 12:08');
    expect([await tablet.rung(), await phone.rung()]).toEqual([rings, rings]);
  });
}

test('Undo brings a skipped break’s alerts back', async ({ open }) => {
  const app = await open('2027-01-12 11:59:30');
  await app.plan({ breaks: [SHORT_LUNCH] });
  await app.tap('skip-break', 'undo');
  await app.runTo('2027-01-12 12:03');
  expect(await app.rung()).toEqual(['12:00 start', '12:02 end']);
});

test('a move that can’t fit is refused with the reason, until one stays later', async ({
  open,
}) => {
  const app = await open('2027-01-12 16:00');
  await app.plan({ breaks: [{ at: '16:30' }] });
  await app.tap('postpone-break');
  await app.shows({ notice: /past your 17:00 finish/, countdown: '30:00' });
  await app.tap('stay-later', 'postpone-break', 'edit-shift');
  await app.shows({ countdown: '35:00', 'actual-finish-note': /17:15/ });
});

test('a past shift can be corrected, and Hours and its CSV follow', async ({
  open,
}) => {
  const app = await open('2027-01-12 08:00');
  await app.addTemplate({
    name: '=1+1',
    start: '22:00',
    finish: '06:00',
    breaks: [{ at: '02:00', paid: false }],
  });
  await app.tap('start-from-template', 'template-row');
  await app.fill({ 'use-date': '2027-01-10' });
  await app.tap(
    'use-template',
    'open-schedule',
    'schedule-previous',
    'schedule-shift',
    'schedule-correct',
    'break-taken',
  );
  await app.fill({ 'actual-finish': '06:20' });
  await app.tap('save-correction', 'open-hours');
  // Sunday's night belongs to last week.
  await app.shows({ 'hours-worked': '0h 0m' });
  await app.tap('hours-month');
  await app.shows({
    'hours-worked': '8h 20m',
    'hours-missed': '1',
    'hours-unpaid': '0h 0m',
  });
  await expect(app.id('hours-day')).toHaveCount(31);
  const csv = readFileSync(await app.download('export-csv'), 'utf8');
  expect(csv.split('\r\n')[1]).toBe(
    "2027-01-10,'=1+1,22:00,06:20,2027-01-11,06:00,8.33,500,0,0,1",
  );

  await app.tap('back', 'back');
  await app.set('auto-clear', '1d');
  await app.tap('open-schedule', 'open-hours', 'hours-dates');
  await app.fill({ 'hours-from': '2026-12-01' });
  await app.shows({
    'hours-worked': '0h 0m',
    'history-limited': /Auto-clear has removed shifts up to 11 Jan/,
  });
});

test('the rest-break check advises in the editor and in Hours, and never blocks Save', async ({
  open,
}) => {
  const app = await open('2027-01-12 07:00');
  await app.set('rest-break-place', 'de');
  await app.draft({ start: '08:00', finish: '17:30', breaks: [LUNCH] });
  await app.shows({ 'rest-advice': [] });
  await app.fill({ 'shift-finish': '17:31' });
  await app.shows({ 'rest-advice': /45 minutes.*Arbeitszeitgesetz/ });
  await app.tap('save-shift', 'open-schedule', 'open-hours');
  await expect(app.id('hours-day').nth(1)).toContainText('45 minutes');
});

test('a double tap acts once', async ({ open }) => {
  const app = await open('2027-01-12 10:00');
  await app.buyPro();
  await app.plan({ breaks: THREE_BREAKS });
  await app.id('skip-break').dblclick();
  await app.id('break-now').dblclick();
  await app.shows({ 'next-event': 'Break ends at 10:30' });
});
