import { createContext, use } from 'react';
import type { Services } from '@/services/interfaces';
import type { Ticker } from '@/store/listeners/clock';

export const ServicesContext = createContext<
  (Services & { ticker: Ticker }) | null
>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app around it');
  return services;
}
