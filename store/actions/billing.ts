import type { Entitlement } from '@/domain/entitlement';
import { reasonFor, Refusal } from '@/domain/refusal';
import type { BillingService, Product } from '@/services/interfaces/billing';
import type { Thunk } from '..';
import { selectTier } from '../selectors/records';
import { localChanged } from '../slices/local';
import { noticeShown } from '../slices/notice';
import { readClock } from './clock';

const askStore =
  <T>(call: (billing: BillingService) => Promise<T>): Thunk<Promise<T>> =>
  async (_dispatch, _getState, { services: { billing } }) => {
    if (!billing) {
      throw new Refusal(
        'Subscriptions are unavailable in this version of Kettletime.',
      );
    }
    return call(billing).catch((error: unknown) => {
      throw new Refusal(
        reasonFor(
          error,
          'The store can’t be reached. Check your connection and try again.',
        ),
      );
    });
  };

const unlock =
  (
    call: (billing: BillingService) => Promise<Entitlement>,
    otherwise: string,
  ): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const entitlement = await dispatch(askStore(call));
    dispatch(readClock());
    dispatch(localChanged({ entitlement }));
    if (selectTier(getState()) !== 'pro') throw new Refusal(otherwise);
    dispatch(noticeShown({ text: 'Kettletime Pro is on.' }));
  };

export const fetchProducts = (): Thunk<Promise<Product[]>> =>
  askStore((billing) => billing.getProducts());

export const purchase = (productId: string) =>
  unlock(
    (billing) => billing.purchase(productId),
    'The purchase didn’t go through.',
  );

export const restorePurchases = () =>
  unlock((billing) => billing.restore(), 'No active subscription was found.');

/** Asks the store what the tier is. If it can't say, the last answer holds until it expires. */
export const verifyEntitlement =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { billing } }) => {
    const before = getState().local.entitlement;
    const entitlement = await billing?.getEntitlement().catch(() => undefined);
    // A purchase made while the store was thinking is the later word.
    if (!entitlement || getState().local.entitlement !== before) return;
    if (entitlement.tier === 'free' && before.tier === 'free') return;
    dispatch(readClock());
    dispatch(localChanged({ entitlement }));
  };
