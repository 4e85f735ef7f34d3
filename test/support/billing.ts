import { Refusal } from '@/domain/refusal';

const FAILURES = {
  unreachable: () => new Error('No route to the store'),
  refusing: () => new Refusal('Your card was declined.'),
};

/** A store that answers with a chosen `tier`, or with a chosen `failure`, after `delay` settles. */
export function createBillingStandIn(chosen = {}) {
  const billing = {
    tier: 'free',
    expiresAt: undefined,
    failure: undefined,
    delay: undefined,
    ...chosen,
    getProducts: () =>
      answer(() => [
        { id: 'monthly', period: 'monthly', price: '£2' },
        { id: 'yearly', period: 'yearly', price: '£15' },
      ]),
    purchase: () =>
      answer(() => {
        billing.tier = 'pro';
        return entitlement();
      }),
    restore: () => answer(entitlement),
    getEntitlement: () => answer(entitlement),
  };
  const entitlement = () => ({
    tier: billing.tier,
    expiresAt: billing.expiresAt,
    lastVerified: 1,
  });

  async function answer(give) {
    await billing.delay;
    if (billing.failure) throw FAILURES[billing.failure]();
    return give();
  }
  return billing;
}
