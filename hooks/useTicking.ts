import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Instant } from '@/domain/calendar';

/** A value that follows the clock. The component redraws only when the value changes. */
export function useTicking<T extends string | number>(
  read: (now: Instant) => T,
) {
  const { ticker } = useServices();
  return useSyncExternalStore(ticker.subscribe, () => read(ticker.now()));
}
