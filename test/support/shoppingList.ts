import type { Locator } from '@playwright/test';

import type { Phone } from './phone';
import { swipeHorizontally } from './swipe';

const SWIPE_DISTANCE = 150;

export function getListCheckbox({ page }: Phone, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export async function addListItems(phone: Phone, ...texts: string[]): Promise<void> {
  for (const text of texts) {
    await phone.fill('Add an item', text);
    await phone.tap('Add');
  }
}

/** Drags a row to the left, which uncovers its Delete button. */
export async function swipeListRow(phone: Phone, name: string): Promise<void> {
  const box = await getListCheckbox(phone, name).boundingBox();
  if (!box) {
    throw new Error(`The list row "${name}" is not visible`);
  }
  const start = { x: box.x + 2 * box.width + SWIPE_DISTANCE, y: box.y + box.height / 2 };
  await swipeHorizontally(phone.page, start, -SWIPE_DISTANCE);
}
