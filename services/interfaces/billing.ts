import type { Entitlement } from '@/domain/entitlement';

export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  /** As the store writes it, with its currency. */
  price: string;
}

/** A store that says no rejects with a `Refusal`. Any other failure reads as unreachable. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
