import { UserError } from '../errors';
import type { Storage } from '../pegline';
import type { Billing, Product } from './billing';

async function askStore<Answer>(
  { services }: Storage,
  ask: (billing: Billing) => Promise<Answer>,
): Promise<Answer> {
  if (!services.billing) throw new UserError("Purchases aren't available in this build");
  try {
    return await ask(services.billing);
  } catch (cause) {
    throw new UserError('The store can’t be reached. Check your connection and try again.', { cause });
  }
}

export const proProduct = (storage: Storage): Promise<Product> =>
  askStore(storage, (billing) => billing.getProduct());

/** When the store can't be reached, the last verified entitlement stays. */
export async function refreshEntitlement({ services, settings }: Storage): Promise<void> {
  const entitlement = await services.billing?.currentEntitlement().catch(() => undefined);
  if (entitlement) await settings.update({ entitlement });
}

export async function purchasePro(storage: Storage): Promise<void> {
  const result = await askStore(storage, (billing) => billing.purchase());
  if (result.outcome === 'cancelled') throw new UserError('The purchase was cancelled.');
  if (result.outcome === 'failed') throw new UserError(result.reason);
  await storage.settings.update({ entitlement: result.entitlement });
}

export async function restorePro(storage: Storage): Promise<void> {
  const entitlement = await askStore(storage, (billing) => billing.restore());
  await storage.settings.update({ entitlement });
  if (!entitlement.isPro) throw new UserError('This store account has no Pro purchase to restore.');
}
