import { expect, LUNCH, test } from './support';

const OUTLOOK = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'UID:1',
  'DTSTART;TZID=GMT Standard Time:20270714T090000',
  'DURATION:PT8H',
  'END:VEVENT',
  'BEGIN:VEVENT',
  'UID:2',
  'SUMMARY:Leave',
  'DTSTART;VALUE=DATE:20270715',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

async function withTemplates(open) {
  const app = await open('2027-01-11 07:00');
  await app.addTemplate({ name: 'Days', breaks: [LUNCH] });
  await app.addTemplate({
    name: 'Nights',
    start: '22:00',
    finish: '06:00',
    breaks: [{ at: '02:00' }],
  });
  app.taps = 0;
  return app;
}

test('a week’s rota from a pasted message takes 4 taps at most', async ({
  open,
}) => {
  const app = await withTemplates(open);
  await app.tap('open-schedule', 'paste-rota', 'paste-text');
  await app.fill({
    'paste-text':
      'Mon 9-5\nTue 22:00–06:00\nWed off\n\nFri 25:00-3\nSat 0700-1900, lunch 12:30 30m unpaid',
  });
  await app.shows({
    'import-row': [
      /Mon,? 11 Jan 2027 09:00 – 17:00 Days.*12:00/,
      /12 Jan 2027 22:00 – 06:00/,
      /16 Jan 2027 07:00 – 19:00 30 min unpaid/,
    ],
    'import-problem': [/Fri 25:00-3/],
    'import-skipped': [/Wed off/],
    'schedule-shift': [],
  });
  await app.tap('import-confirm');
  await app.shows({ 'schedule-total': /3 shifts · 27h 0m/ });
  expect(app.taps).toBeLessThanOrEqual(4);
  await app.tap('undo');
  await app.shows({ 'schedule-shift': [] });
});

test('three scattered nights this month take 7 taps at most', async ({
  open,
}) => {
  const app = await withTemplates(open);
  await app.tap(
    'open-schedule',
    'schedule-month',
    app.id('month-template').filter({ hasText: 'Nights' }),
  );
  await app.tap(...[14, 22, 31].map((day) => `month-day-2027-01-${day}`));
  await app.shows({ 'schedule-total': /3 shifts · 24h 0m/ });
  expect(app.taps).toBeLessThanOrEqual(7);
  await app.tap('month-day-2027-01-22');
  await app.shows({ 'schedule-total': /2 shifts/ });
});

test('DuPont for good takes 10 taps at most, and each of its days none', async ({
  open,
}) => {
  const app = await withTemplates(open);
  await app.tap(
    'open-schedule',
    'new-rotation',
    'preset-dupont',
    app.id('role-1').first(),
    app.id('role-2').last(),
    'save-rotation',
  );
  await app.shows({
    'schedule-shift': Array(4).fill(/22:00 – 06:00/),
    'repeat-row': /DuPont.*Every 28 days/,
  });
  expect(app.taps).toBeLessThanOrEqual(10);

  // Day 8 of the fourteenth cycle is its first day shift.
  await app.wakeAt('2028-01-17 11:59:55');
  await app.page.reload();
  await app.shows({
    'next-event': 'Meal break at 12:00',
    'alert-state': /Alerts are set/,
  });
  await app.runTo('2028-01-17 12:00:05');
  expect(await app.rung()).toEqual(['12:00 start']);
});

test('a weekly repeat can be changed and stopped from a date on', async ({
  open,
}) => {
  const app = await open('2027-01-11 07:00');
  await app.addTemplate({ name: 'Days', weekdays: [1, 2, 3, 4], weekly: true });
  await app.tap(
    'open-schedule',
    app.id('schedule-shift').nth(1),
    'schedule-edit',
    'change-later-days',
  );
  await app.fill({ 'shift-start': '10:00' });
  await app.tap('save-shift', app.id('schedule-shift').nth(3), 'schedule-stop');
  await app.shows({
    'schedule-shift': [/09:00/, /10:00/, /10:00/],
    'repeat-row': /until Wed,? 13 Jan/,
  });
});

test.describe('in UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('an Outlook calendar imports through the preview, and its export imports as the same shift', async ({
    open,
  }) => {
    const app = await open('2027-07-12 07:00', '', process.env.RELEASE_URL);
    const file = (text) => ({
      name: 'rota.ics',
      mimeType: 'text/calendar',
      buffer: Buffer.from(text),
    });
    await app.tap('open-schedule');
    await app.pickFile('import-calendar', file('Mon 9-5'));
    await app.shows({ notice: /calendar/ });
    await app.pickFile('import-calendar', file(OUTLOOK));
    await app.shows({
      'import-row': [/14 Jul 2027 08:00 – 16:00/],
      'import-skipped': [/Leave/],
    });
    await app.tap('import-confirm');
    await app.pickFile(
      'import-calendar',
      await app.download('export-calendar'),
    );
    await app.shows({
      'import-row': [/08:00 – 16:00 Already in your schedule/],
    });
    await app.tap('import-confirm', 'paste-rota');
    await app.fill({ 'paste-text': 'Date;Start;End\n16/07/2027;9:00;17:00' });
    await app.tap('import-confirm');
    await app.shows({ 'schedule-shift': [/08:00/, /09:00/] });
  });
});
