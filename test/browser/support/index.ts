import { test as base, expect } from '@playwright/test';
import { at } from '../../support/builders';
import { drive } from './driver';

export { expect };

export const test = base.extend({
  /** Opens a tab. The first call stops the clock at `time`; an uncaught error fails the test. */
  open: async ({ context, timezoneId }, provide) => {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error()));
    await provide(async (time, query = '', url = process.env.DEV_URL) => {
      if (context.pages().length === 0) {
        await context.clock.install({ time: at(time, timezoneId) - 60_000 });
        await context.clock.pauseAt(at(time, timezoneId));
      }
      return drive(await context.newPage(), `${url}/?${query}`, timezoneId);
    });
    expect(errors).toEqual([]);
  },
});

export const LUNCH = { at: '12:00', length: 30, paid: false };
export const THREE_BREAKS = [
  { at: '10:45', length: 15, type: 'comfort' },
  { at: '12:45', length: 30, paid: false },
  { at: '15:00', length: 15, type: 'comfort' },
];
