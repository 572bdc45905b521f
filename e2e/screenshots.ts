// Takes the README's pictures of the demo: npm run build && npx tsx e2e/screenshots.ts
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import sharp from 'sharp';
import { spawnServer } from '../backend/src/testing/process';
import { PHONE_CONTEXT, browserOptions } from './support/browser';
import { button, field, shown, tab } from './support/screens';

const SCALE = 1.5;
const GAP = 24;
const demo = await spawnServer({}, 'demo');
const browser = await chromium.launch(browserOptions());
const page = await browser.newPage({ ...PHONE_CONTEXT, deviceScaleFactor: SCALE });
const shots = [];

async function shoot() {
  await page.waitForTimeout(1000);
  shots.push(await page.screenshot());
}

await page.goto(demo.origin);
await button(page, 'Open the demo').click();
await page.locator('canvas').waitFor();
await shoot();
await shown(page).getByTestId('fund-card').filter({ hasText: 'Cedar Court', hasNotText: 'reserve' }).click();
await shoot();
await button(page, 'Add entry').click();
await field(page, 'Amount').fill('64.00');
await page.getByRole('checkbox', { name: 'Maintenance' }).click();
await field(page, 'Note').fill('Paint for the stairwell');
await field(page, 'Note').blur();
await shoot();
await button(page, 'Save').click();
await page.emulateMedia({ colorScheme: 'dark' });
await tab(page, 'Members').click();
await page.getByText(/^Saved/).waitFor({ state: 'hidden' });
await shoot();
await browser.close();
await demo.stop();

const [width, height] = [PHONE_CONTEXT.viewport.width * SCALE, PHONE_CONTEXT.viewport.height * SCALE];
const sheet = {
  width: GAP + shots.length * (width + GAP),
  height: height + 2 * GAP,
  channels: 3,
  background: '#d1d5db',
};
await sharp({ create: sheet })
  .composite(shots.map((input, index) => ({ input, top: GAP, left: GAP + index * (width + GAP) })))
  .png({ palette: true })
  .toFile(join(import.meta.dirname, '../docs/screens.png'));
