import { mkdirSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { createHost } from '@/desktop/host';
import { createDiskFolder } from '@/integrations/diskFolder';
import { drive } from '../../browser/support/driver';
import { LONDON } from '../../support/builders';
import { createTestClock } from './clock';
import { when } from './host';
import { createTestShell } from './shell';
import { connect, serveWindow } from './window';

export { expect };

export const test = base.extend({
  /** Gives a device its own hold on one real folder, which stands for iCloud's. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture’s needs from it.
  cloudFolder: async ({}, provide, testInfo) => {
    mkdirSync(testInfo.outputDir, { recursive: true });
    const folders = [];
    await provide(() => {
      folders.push(createDiskFolder(testInfo.outputPath('Documents')));
      return folders.at(-1);
    });
    folders.forEach((folder) => folder.close());
  },

  /** Starts the real host and window at `time`. An uncaught error or a blocked load fails the test. */
  launch: async ({ page, context, cloudFolder }, provide) => {
    const server = await serveWindow();
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const text = message.text();
      if (text.includes('Content Security Policy')) problems.push(text);
    });
    const devTools = await context.newCDPSession(page);
    const setZone = (timezoneId) =>
      devTools.send('Emulation.setTimezoneOverride', { timezoneId });

    await provide(async (time, system = 'mac') => {
      const clock = createTestClock(when(time));
      const { shell, desk } = createTestShell(system);
      const folder = system === 'mac' ? cloudFolder() : undefined;
      const host = createHost(shell, clock, folder);
      desk.onEvent = await connect(page, host);
      await setZone(LONDON);
      await page.clock.setFixedTime(clock.now());
      const app = await drive(page, server.url);

      return {
        ...{ app, host, desk, clock, setZone, problems },
        reads: (title) => expect.poll(() => desk.title).toBe(title),
        async closeWindow() {
          host.mayClose();
          await app.setHidden(true);
        },
        async runTo(next) {
          clock.runTo(when(next));
          await page.clock.setFixedTime(clock.now());
        },
        async sleepUntil(next) {
          clock.jumpTo(when(next));
          await page.clock.setFixedTime(clock.now());
          host.timeChanged();
        },
      };
    });

    await page.close();
    server.close();
    expect(problems).toEqual([]);
  },
});

export const DAY_SHIFT = { breaks: [{ at: '12:00' }] };
