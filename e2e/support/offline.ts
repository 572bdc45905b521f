import { expect } from '@playwright/test';
import { shown } from './screens';

export const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Cuts the connection once the device has stored this fund, and has all the screens. */
export async function goOffline(page, fund) {
  await expect.poll(() => stored(page)).toMatch(new RegExp(`cache\\.[\\w-]+\\.${fund.id}`));
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/screens-')),
  );
  await page.context().setOffline(true);
  await expect(shown(page)).toContainText('Offline');
}
