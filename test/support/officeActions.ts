import type { Page } from '@playwright/test';

export async function openMenuItem(office: Page, name: string): Promise<void> {
  await office
    .getByRole('navigation', { name: 'Menu' })
    .getByRole('link', { name, exact: true })
    .click();
}

/** Clicks a button, or a link that looks like one. */
export async function clickButton(office: Page, name: string): Promise<void> {
  const options = { name, exact: true };
  await office.getByRole('button', options).or(office.getByRole('link', options)).click();
}

export async function fillFields(
  office: Page,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await office
      .getByLabel(label, { exact: true })
      .and(office.locator('input, textarea'))
      .fill(value);
  }
}

/** Picks an option of a select or an autocomplete input. */
export async function pickOption(office: Page, label: string, option: string): Promise<void> {
  await office.getByRole('combobox', { name: label }).click();
  await office.keyboard.type(option.split(' ')[0] ?? '');
  await office.getByRole('option', { name: option }).first().click();
}

export async function chooseFile(
  office: Page,
  name: string,
  content: Buffer | string,
): Promise<void> {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await office.locator('input[type=file]').first().setInputFiles(file);
}
