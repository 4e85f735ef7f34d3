import { allowsBreaks } from '@/domain/entitlement';
import { selectTier } from '@/store/selectors/records';
import { useRoutes } from './useRoutes';
import { useAppSelector } from './useStore';

export function useTier() {
  const routes = useRoutes();
  const tier = useAppSelector(selectTier);
  return {
    isPro: tier === 'pro',
    allows: (breakCount: number) => allowsBreaks(tier, breakCount),
    openPaywall: () => routes.navigate('Paywall'),
  };
}
