import { UserError } from '../base/errors';
import type { Billing, Entitlement, Product } from '../services/billing';
import type { Settings } from '../storage/settings';
import type { Storage } from '../storage/storage';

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

/** The latest entitlement that a purchase or a restore gave. */
const confirmations = new WeakMap<Settings, Entitlement>();

function confirm({ settings }: Storage, entitlement: Entitlement): Promise<void> {
  confirmations.set(settings, entitlement);
  return settings.update({ entitlement });
}

export const proProduct = (storage: Storage): Promise<Product> =>
  askStore(storage, (billing) => billing.getProduct());

/** When the store can't be reached, the last verified entitlement stays. */
export async function refreshEntitlement({ services, settings }: Storage): Promise<void> {
  const before = confirmations.get(settings);
  const entitlement = await services.billing?.currentEntitlement().catch(() => undefined);
  // The store's own sheet closing counts as a return to the app, so this answer can predate the purchase.
  if (entitlement && confirmations.get(settings) === before) await settings.update({ entitlement });
}

export async function purchasePro(storage: Storage): Promise<void> {
  const result = await askStore(storage, (billing) => billing.purchase());
  if (result.outcome === 'cancelled')
    throw new UserError('The purchase was cancelled. You haven’t been charged.');
  if (result.outcome === 'failed') throw new UserError(result.reason);
  await confirm(storage, result.entitlement);
}

export async function restorePro(storage: Storage): Promise<void> {
  const entitlement = await askStore(storage, (billing) => billing.restore());
  await confirm(storage, entitlement);
  if (!entitlement.isPro) throw new UserError('This store account has no Pro purchase to restore.');
}
