import type { Page } from '@playwright/test';
import { STAFF_SESSION_COOKIE } from '@punnet/domain/office';
import { createTestStaff } from '@punnet/server/test/staffFactories';

import { expectAccessiblePage } from './accessibility';
import { test as base, expect, SCREENSHOT_DIRECTORY } from './tour';

export const OFFICE_VIEWPORT = { width: 1280, height: 860 };

interface OfficeFixtures {
  /** A tab beside the phone's, on the back office's front page, signed in as an admin. */
  office: Page;
  /** Like `inspectScreen`, for the back office's tab. */
  inspectOfficePage: (name: string) => Promise<void>;
}

/** Grows the viewport, because `fullPage` draws sticky bars and backdrops in the middle of the page. */
async function saveScreenshot(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? OFFICE_VIEWPORT;
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...viewport, height });
  await page.screenshot({
    path: `${SCREENSHOT_DIRECTORY}/office-${name}.png`,
    animations: 'disabled',
  });
  await page.setViewportSize(viewport);
}

export const test = base.extend<OfficeFixtures>({
  async office({ context, server }, use) {
    const { sessionToken } = await createTestStaff(server, 'admin');
    await context.addCookies([
      { name: STAFF_SESSION_COOKIE, value: sessionToken, url: server.apiUrl },
    ]);
    const page = await context.newPage();
    await page.setViewportSize(OFFICE_VIEWPORT);
    await page.goto('/office/');
    await use(page);
    expect(await page.pageErrors()).toEqual([]);
  },

  async inspectOfficePage({ office }, use, { project }) {
    await use(async name => {
      await expect(office.getByRole('progressbar')).toHaveCount(0);
      if (project.name === 'screenshots') {
        await saveScreenshot(office, name);
      }
      // Completes the transitions, during which contrast is too low.
      await office.screenshot({ animations: 'disabled' });
      await expectAccessiblePage(office, name);
    });
  },
});

export { expect };
