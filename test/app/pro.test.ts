import { purchase, restorePurchases } from '@/store/actions/billing';
import { startRotation } from '@/store/actions/repeats';
import { adjustShift, applyTemplate, saveShift } from '@/store/actions/shifts';
import { saveTemplate } from '@/store/actions/templates';
import { selectTier } from '@/store/selectors/records';
import { createBillingStandIn } from '../support/billing';
import { aShift, at, aTemplate } from '../support/builders';
import { importText } from '../support/importing';
import { createWorld } from '../support/world';

const TWO = { breaks: [{ at: '11:00' }, { at: '14:00' }] };
const tier = (device) => selectTier(device.state());

test.each([
  ['a shift', saveShift(aShift(TWO))],
  ['a template', saveTemplate(aTemplate(TWO), false)],
  ['using a template', applyTemplate(aTemplate(TWO), '2027-01-12')],
  [
    'a rotation',
    startRotation('Mine', {
      anchor: '2027-01-12',
      days: [aTemplate(TWO), null],
    }),
  ],
])('the free limit holds for %s', async (_, action) => {
  const phone = await createWorld().device();
  await expect(phone.do(action)).rejects.toThrow('needs Pro');
  expect([phone.upcoming(), phone.stored('template')]).toEqual([[], []]);
});

test('the free limit holds for an import, which keeps the longest break and says so', async () => {
  const phone = await createWorld().device();
  const { rows } = await importText(
    phone,
    'Tue 9-5, break 10:30 15m, lunch 13:00 45m',
  );
  expect(rows[0].overLimit).toBe(1);
  expect(phone.alerts()).toEqual(['13:00 start', '13:45 end']);
});

test.each([
  ['unreachable', 'The store can’t be reached'],
  ['refusing', 'Your card was declined.'],
])('a store that is %s leaves the tier as it was', async (failure, message) => {
  const phone = await createWorld().device({
    billing: createBillingStandIn({ failure }),
  });
  await expect(phone.do(purchase('yearly'))).rejects.toThrow(message);
  await expect(phone.do(restorePurchases())).rejects.toThrow(message);
  expect(tier(phone)).toBe('free');
});

test('an unreachable store never takes Pro away before it expires, and expiry needs no store', async () => {
  const world = createWorld();
  const billing = createBillingStandIn({
    tier: 'pro',
    expiresAt: at('2027-01-12 10:00'),
  });
  const phone = await world.device({ billing });
  const shift = await phone.save(TWO);
  billing.failure = 'unreachable';
  await phone.start();
  await world.runUntil('2027-01-12 09:59:59');
  expect(tier(phone)).toBe('pro');
  await world.runUntil('2027-01-12 10:00');
  expect(tier(phone)).toBe('free');

  // Moving a break is free, however many there are.
  await phone.do(adjustShift(shift.id, { type: 'postpone', breakId: 'b0' }));
  expect(phone.alerts()).toEqual([
    '11:05 start',
    '11:35 end',
    '14:00 start',
    '14:30 end',
  ]);
  await expect(
    phone.do(adjustShift(shift.id, { type: 'respace' })),
  ).rejects.toThrow('needs Pro');
});
