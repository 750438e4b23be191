import type { ServerContext } from '@punnet/server/platform/context';

import { loadDemoProducts, loadDemoStores } from './loadCatalogue';
import { loadDemoMember } from './loadMember';
import { loadDemoOffers } from './loadOffers';

/** Adds the editorial content that is missing for the clock's date. It creates no account. */
export async function loadDemoContent(context: ServerContext): Promise<void> {
  await loadDemoStores(context);
  await loadDemoProducts(context);
  await loadDemoOffers(context);
}

/** Adds the test logins, and what they did up to the clock's date. */
export async function loadDemoAccounts(context: ServerContext): Promise<void> {
  await loadDemoMember(context);
}
