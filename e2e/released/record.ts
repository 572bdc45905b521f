// Records what this release stores, into a new folder named after it: npm run build && npx tsx e2e/released/record.ts
import { chromium, expect } from '@playwright/test';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { imageForm, signUpPerson } from '../../backend/src/testing/client';
import { spawnServer } from '../../backend/src/testing/process';
import manifest from '../../package.json' with { type: 'json' };
import { PHONE_CONTEXT, browserOptions } from '../support/browser';
import { signInContext } from '../support/fixtures';
import { attach, balance, button, field, rows } from '../support/screens';

const folder = join(import.meta.dirname, manifest.version);
const dataDir = join(folder, 'data');
await mkdir(folder);
const server = await spawnServer({ DATA_DIR: dataDir });
const photo = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

const [owner, editor] = [
  await signUpPerson(server.origin, 'Treasurer'),
  await signUpPerson(server.origin, 'Neighbour'),
];
const fund = await owner.createFund({ name: 'Cedar Court', type: 'shared' });
await owner.admit(fund, editor);
await owner.addEntry(fund, {
  kind: 'income',
  amount: '500',
  date: '2026-12-31',
  beneficiary: 'Dues',
  memberId: editor.id,
});
const water = await editor.addEntry(fund, {
  amount: '120.50',
  beneficiary: 'صيانة',
  categoryId: await owner.categoryId(fund, 'Utilities'),
});
await owner.ok('PATCH', `/entries/${water.id}`, { version: 1, amount: '125' });
await owner.ok('POST', `/entries/${water.id}/receipts`, imageForm(photo));
await owner.addEntry(fund, {
  beneficiary: 'Hardware shop',
  lineItems: [{ product: 'LED bulb', qty: '2', unitPrice: '15.25' }],
});
await owner.addEntry(fund, { amount: '9', beneficiary: 'Mistake' });
await owner.ok('DELETE', `/entries/${(await owner.addEntry(fund, { amount: '77' })).id}?version=1`);
await owner.addEntry(await owner.createFund({ name: 'Shop', currency: 'VND' }), {
  kind: 'income',
  amount: '3000000000',
});
const listing = {
  title: 'Lift repairs',
  category: 'Repairs',
  description: 'Servicing and repairs for small lifts.',
  status: 'published',
};
const thread = await owner.ok('POST', '/conversations', {
  listingId: (await editor.ok('POST', '/listings', listing)).id,
});
await owner.ok('POST', `/conversations/${thread.id}/messages`, { body: 'Hi' });

const browser = await chromium.launch(browserOptions());
const context = await browser.newContext({
  ...PHONE_CONTEXT,
  baseURL: server.origin,
  serviceWorkers: 'block',
});
await signInContext(context, server.origin, owner);
const page = await context.newPage();
await page.goto(`/fund/${fund.id}`);
await page.waitForFunction(() => JSON.stringify(localStorage).includes('Hardware shop'));
await context.route('**/api/**', (route) => route.abort());

await button(page, 'Add entry').click();
await field(page, 'Amount').fill('64');
await field(page, 'Beneficiary').fill('Painter');
await attach(page, { 'receipt.jpeg': photo });
await button(page, 'Save').click();
await rows(page).filter({ hasText: 'Painter' }).click();
await button(page, 'Edit').click();
await field(page, 'Amount').fill('66');
await button(page, 'Save').click();
await rows(page).filter({ hasText: 'Mistake' }).click();
await button(page, 'Delete').click();
await expect(balance(page)).toContainText('$278.50');

const [{ localStorage, indexedDB }] = (await context.storageState({ indexedDB: true })).origins;
const device = { identifier: owner.identifier, localStorage, indexedDB };
await writeFile(join(folder, 'device.json'), `${JSON.stringify(device, null, 2)}\n`);
await browser.close();
await server.stop();
// The signing key and the lock are made anew by whichever server opens the folder.
for (const name of await readdir(dataDir))
  if (!['fundbook.sqlite', 'media'].includes(name)) await rm(join(dataDir, name));
