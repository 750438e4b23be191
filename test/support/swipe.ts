import type { Page } from '@playwright/test';

/** Past the distance at which a pan gesture activates. */
const ACTIVATION_DISTANCE = 20;

/** Two moves are too few for a velocity estimate, so the outcome does not depend on their timing. */
export async function swipeHorizontally(
  { mouse }: Page,
  { x, y }: { x: number; y: number },
  distance: number,
): Promise<void> {
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + Math.sign(distance) * ACTIVATION_DISTANCE, y);
  await mouse.move(x + distance, y);
  await mouse.up();
}
