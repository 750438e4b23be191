import { mkdir } from 'node:fs/promises';

import { resolveProjectPath } from '@punnet/server/platform/paths';
import sharp from 'sharp';

import { expectAccessiblePage } from './accessibility';
import { test as base, expect } from './fixtures';
import type { Phone } from './phone';

export const SCREENSHOT_DIRECTORY = resolveProjectPath('screenshots');

const GAP = 16;
const RENDER_DELAY_MS = 400;
const DEFAULT_VARIANT = { width: 390, height: 844, colorScheme: 'light', fontScale: 1 } as const;
const VARIANTS = [
  DEFAULT_VARIANT,
  { width: 430, height: 844, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 568, colorScheme: 'light', fontScale: 1 },
  { width: 320, height: 844, colorScheme: 'light', fontScale: 2 },
] as const;

async function applyVariant(
  phone: Phone,
  { width, height, ...device }: (typeof VARIANTS)[number],
): Promise<void> {
  await phone.page.setViewportSize({ width, height });
  await phone.setDevice({ ...device, safeAreaInsets: { top: 28, bottom: 16 } });
  await phone.page.waitForTimeout(RENDER_DELAY_MS);
}

/** Saves one picture with the screen in every variant, side by side. */
async function saveScreenshots(phone: Phone, name: string): Promise<void> {
  const layers = [];
  let left = GAP;
  for (const variant of VARIANTS) {
    await applyVariant(phone, variant);
    layers.push({ input: await phone.page.screenshot(), left, top: GAP });
    left += variant.width + GAP;
  }
  await applyVariant(phone, DEFAULT_VARIANT);

  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  await sharp({
    create: {
      width: left,
      height: DEFAULT_VARIANT.height + 2 * GAP,
      channels: 3,
      background: 'silver',
    },
  })
    .composite(layers)
    .toFile(`${SCREENSHOT_DIRECTORY}/${name}.png`);
}

interface TourFixtures {
  /** Under `npm run screenshots`, pictures the screen. Under `npm test`, checks its accessibility. */
  inspectScreen: (name: string) => Promise<void>;
}

export const test = base.extend<TourFixtures>({
  async inspectScreen({ phone }, use, { project }) {
    await use(name =>
      project.name === 'screenshots'
        ? saveScreenshots(phone, name)
        : expectAccessiblePage(phone.page, name),
    );
  },
});

export { expect };
