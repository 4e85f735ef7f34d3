import * as v from 'valibot';
import { DAY, SECOND } from '@/domain/calendar';
import {
  EntitlementSchema,
  tierAt,
  type Entitlement,
} from '@/domain/entitlement';
import { parseJson } from '@/domain/json';
import { Refusal } from '@/domain/refusal';
import type { BillingService, Product } from '@/services/interfaces/billing';
import type { KeyValueStore } from '@/services/interfaces/storage';
import { pause, type Conditions } from './conditions';

const KEY = 'dev.billing';
const DAYS = { monthly: 31, yearly: 366 };
const PRODUCTS: Product[] = [
  { id: 'pro.monthly', period: 'monthly', price: '£1.99' },
  { id: 'pro.yearly', period: 'yearly', price: '£14.99' },
];

/** A store that charges nothing and keeps its one record in local storage. */
export function createLocalBilling(
  storage: KeyValueStore,
  conditions: Conditions,
): BillingService & { lapse(): Promise<void> } {
  const save = (record: Entitlement) =>
    storage.multiSet([[KEY, JSON.stringify(record)]]);

  async function read(): Promise<Entitlement> {
    const record = parseJson((await storage.multiGet([KEY]))[0]?.[1] ?? '');
    const lastVerified = Date.now();
    return v.is(EntitlementSchema, record)
      ? { ...record, tier: tierAt(record, lastVerified), lastVerified }
      : { tier: 'free', lastVerified };
  }

  async function reach() {
    if (conditions.store === 'slow') await pause(4 * SECOND);
    if (conditions.offline || conditions.store === 'unreachable') {
      throw new Error('The store is unreachable');
    }
  }

  async function ask() {
    await reach();
    if (conditions.store === 'refusing') {
      throw new Refusal(
        'The store declined the request. You have not been charged.',
      );
    }
  }

  return {
    getProducts: () => reach().then(() => PRODUCTS),
    getEntitlement: () => reach().then(read),
    restore: () => ask().then(read),
    async purchase(productId) {
      await ask();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new Refusal('That plan is no longer on sale.');
      const now = Date.now();
      const expiresAt = now + DAYS[product.period] * DAY;
      await save({ tier: 'pro', productId, expiresAt, lastVerified: now });
      return read();
    },
    lapse: async () => save({ ...(await read()), expiresAt: Date.now() - 1 }),
  };
}
