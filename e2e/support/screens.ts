import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Covered screens stay in the page. Roles leave them out; text and test ids need `shown`.
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const group = (scope, name) => scope.getByRole('group', { name, exact: true });
export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });
export const tab = (scope, name) => scope.getByRole('tab', { name, exact: true });
export const shown = (page) => page.getByRole('main');
export const rows = (page) => shown(page).getByTestId('entry-row');
export const balance = (page) => group(page, 'Balance');

/** Opens one of the pages under a fund's More tab. */
export async function openPage(page, name) {
  await tab(page, 'More').click();
  await button(page, name).click();
}

/** From Fund detail or the Dashboard, through the Entry form, to Fund detail. */
export async function record(page, { kind = 'Expense', ...fields }) {
  await button(page, 'Add entry').click();
  await radio(page, kind).click();
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(balance(page)).toBeVisible();
}

/** A theme changes only colours. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Left alone, the builder would open a tab and send over a megabyte of script for each run. */
async function axeFor(page) {
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // The app's frames run no scripts. Tests check their pages by themselves.
  return new AxeBuilder({ page, axeSource }).setLegacyMode().options({ iframes: false });
}

/** Runs axe on the page as it is, in both themes. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(async () => {
      const axe = await axeFor(page);
      const { violations } = await (colorScheme === 'dark' ? axe.withRules(COLOUR_RULES) : axe).analyze();
      expect(
        violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join('\n')}`),
      ).toEqual([]);
    }).toPass({ timeout: 15_000 });
  }
}

/** Picks these images, given by file name, from the gallery. */
export async function attach(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: `image/${name.split('.')[1]}`,
    })),
  );
}
