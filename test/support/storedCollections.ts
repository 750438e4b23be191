import { STORAGE_PREFIX } from '@punnet/dev/phone/browserStorage';

import type { Phone } from './phone';

/** Waits until the whole collection is available offline. */
export async function waitForStoredCollection(
  { page }: Phone,
  name: 'products' | 'recipes',
): Promise<void> {
  const manifestKey = `${STORAGE_PREFIX}content/${name}/manifest`;
  await page.waitForFunction(key => localStorage.getItem(key), manifestKey);
}
