import { z } from 'zod';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  verifiedAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE: Entitlement = { isPro: false, productId: null, verifiedAt: null };

export interface Product {
  id: string;
  /** As the store words it, with currency and period. */
  price: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; reason: string };

/** The app store's own billing. Every call rejects when the store can't be reached. */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
