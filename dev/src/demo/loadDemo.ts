import type { ServerContext } from '@punnet/server/platform/context';

import { loadDemoProducts, loadDemoStores } from './loadCatalogue';
import { loadDemoDrawEntries } from './loadDrawEntries';
import { loadDemoDraws } from './loadDraws';
import { loadDemoGame } from './loadGame';
import { loadDemoGifts } from './loadGifts';
import { loadDemoList } from './loadList';
import { loadDemoMember } from './loadMember';
import { loadDemoOffers } from './loadOffers';
import { loadDemoQuizzes } from './loadQuizzes';
import { loadDemoReceipts } from './loadReceipts';
import { loadDemoRecipes } from './loadRecipes';
import { loadDemoStaff } from './loadStaff';

/** Adds the editorial content that is missing for the clock's date. It creates no account. */
export async function loadDemoContent(context: ServerContext): Promise<void> {
  await loadDemoStores(context);
  await loadDemoProducts(context);
  await loadDemoOffers(context);
  await loadDemoRecipes(context);
  await loadDemoDraws(context);
  await loadDemoQuizzes(context);
  await loadDemoGame(context);
  await loadDemoGifts(context);
}

/** Adds the test logins, and what they did up to the clock's date. */
export async function loadDemoAccounts(context: ServerContext): Promise<void> {
  await loadDemoStaff(context);
  const memberId = await loadDemoMember(context);
  await loadDemoReceipts(context, memberId);
  await loadDemoDrawEntries(context, memberId);
  await loadDemoList(context, memberId);
}
