import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, type Frame, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof Axe;
  }
}

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

const AXE_OPTIONS: Axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  // A phone's screen reader scrolls a view without keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
  resultTypes: ['violations'],
  iframes: false,
};

async function listSeriousViolations(frame: Frame): Promise<string[]> {
  // Loading axe takes longer than running it, so each document loads it once.
  if (!(await frame.evaluate(() => 'axe' in window))) {
    await frame.evaluate(AXE_SOURCE);
  }
  const violations = await frame.evaluate(
    // The back office's notification fades out on a timer, possibly during the contrast check.
    async options => (await window.axe.run({ exclude: '.MuiSnackbar-root' }, options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html).join('\n')}`);
}

export async function expectAccessiblePage(page: Page, name: string): Promise<void> {
  // A sheet gets its role once it has faded in.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  for (const frame of page.frames()) {
    expect.soft(await listSeriousViolations(frame), `accessibility of ${name}`).toEqual([]);
  }
}
