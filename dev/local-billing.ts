import type { KeyValueStore } from '@/core/services';
import type { Billing, Entitlement, Product } from '@/core/services/billing';

const KEY = 'dev.billing';
const PRODUCT: Product = { id: 'pegline.pro', price: '$19.99 a year' };

export interface StoreState {
  /** Whether the store holds a purchase. */
  owned: boolean;
  /** How it answers a purchase. When unreachable it answers nothing. */
  answer: 'purchased' | 'cancelled' | 'failed' | 'unreachable';
}

export interface LocalBilling extends Billing {
  set(state: Partial<StoreState>): Promise<void>;
}

/** A store with one fixed product, which takes no money. */
export function createLocalBilling(keyValues: KeyValueStore): LocalBilling {
  const read = async (): Promise<StoreState> => ({
    owned: false,
    answer: 'purchased',
    ...(JSON.parse((await keyValues.getItem(KEY)) ?? '{}') as Partial<StoreState>),
  });
  const set: LocalBilling['set'] = async (state) =>
    keyValues.setItem(KEY, JSON.stringify({ ...(await read()), ...state }));

  async function reach(): Promise<StoreState> {
    const state = await read();
    if (state.answer === 'unreachable') throw new Error('The store is unreachable.');
    return state;
  }

  async function currentEntitlement(): Promise<Entitlement> {
    const { owned } = await reach();
    return { isPro: owned, productId: owned ? PRODUCT.id : null, verifiedAt: Date.now() };
  }

  return {
    set,
    currentEntitlement,
    restore: currentEntitlement,
    getProduct: () => reach().then(() => PRODUCT),
    async purchase() {
      const { answer } = await reach();
      if (answer === 'cancelled') return { outcome: 'cancelled' };
      if (answer === 'failed') return { outcome: 'failed', reason: 'The payment was declined.' };
      await set({ owned: true });
      return { outcome: 'purchased', entitlement: await currentEntitlement() };
    },
  };
}
