// Records what this release stores, into a new folder named after it: npx tsx e2e/released/record.ts
import { chromium, expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signUpPerson } from '../../backend/src/testing/client';
import { runCommand, spawnServer } from '../../backend/src/testing/process';
import { RELEASED } from '../../backend/src/testing/released';
import manifest from '../../package.json' with { type: 'json' };
import { fail, run, say } from '../../scripts/lib/shell.mjs';
import { ensurePostgres } from '../../scripts/lib/programs.mjs';
import { startThrowawayPostgres } from '../../scripts/lib/throwaway-postgres.mjs';
import { PHONE_CONTEXT, browserOptions } from '../support/browser';
import { signInContext } from '../support/fixtures';
import { attach, balance, button, field, radio, rows } from '../support/screens';
import {
  PHOTO,
  keepCashBooks,
  keepTreasurersBooks,
  leaveDeletionUnfinished,
  readAnswers,
  tradeOnTheMarket,
} from './contents';

async function printInvoice(browser) {
  const page = await browser.newPage();
  await page.setContent('<hr>');
  return page.pdf();
}

/**
 * Leaves unsent a new entry with a photo and a PDF, an edit, a deletion, a move, and a recorded and a skipped
 * occurrence. Answers the device's storage.
 */
async function workOffline(browser, origin, owner, { fund, club }, pdf) {
  const context = await browser.newContext({ ...PHONE_CONTEXT, baseURL: origin, serviceWorkers: 'block' });
  await signInContext(context, origin, owner);
  const page = await context.newPage();
  await page.goto(`/fund/${fund.id}`);
  await page.waitForFunction(() =>
    ['Hardware shop', 'Lift service'].every((name) => JSON.stringify(localStorage).includes(name)),
  );
  await context.route('**/api/**', (route) => route.abort());

  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('64');
  await field(page, 'Beneficiary').fill('Painter');
  await attach(page, { 'receipt.jpeg': PHOTO });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Attach a PDF').click(),
  ]);
  await chooser.setFiles({ name: 'invoice.pdf', mimeType: 'application/pdf', buffer: pdf });
  await button(page, 'Save').click();
  await rows(page).filter({ hasText: 'Painter' }).click();
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('66');
  await button(page, 'Save').click();
  await rows(page).filter({ hasText: 'Mistake' }).click();
  await button(page, 'Delete').click();
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('20');
  await radio(page, 'Move').click();
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$278.50');

  await page.goto(`/fund/${club.id}`);
  const isQueued = (part) =>
    Object.entries(localStorage).some(([key, value]) => key.includes('.change.') && value.includes(part));
  const comingUp = page.getByRole('button', { name: /^Coming up/ });
  await comingUp.waitFor();
  if (await button(page, 'Skip').first().isHidden()) await comingUp.click();
  await button(page, 'Record').first().click();
  await page.waitForFunction(isQueued, '"occurrence":');
  await button(page, 'Skip').first().click();
  await page.waitForFunction(isQueued, '"table":"skips"');

  const [{ localStorage, indexedDB }] = (await context.storageState({ indexedDB: true })).origins;
  await context.close();
  return { identifier: owner.identifier, localStorage, indexedDB };
}

async function dumpFromPostgres(DATA_DIR) {
  const postgres = await startThrowawayPostgres();
  try {
    expect(await runCommand({ DATA_DIR }, ['copy-to', postgres.url])).toMatchObject({ code: 0 });
    const args = ['--inserts', '--no-owner', '--no-privileges', postgres.url];
    const dump = execFileSync(join(ensurePostgres(), 'pg_dump'), args, { encoding: 'utf8' });
    // Without comments, psql's commands and the session's settings, any version's driver can load it.
    return dump.replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
  } finally {
    await postgres.remove();
  }
}

const folder = join(RELEASED, manifest.version);
if (existsSync(folder))
  fail(`${folder} exists. Raise the version, or delete the folder if that release is not out yet.`);

run('npm', ['run', 'build']);
const DATA_DIR = await mkdtemp(join(tmpdir(), 'fundbook-record-'));
const browser = await chromium.launch(browserOptions());
const server = await spawnServer({ DATA_DIR });
try {
  const pdf = await printInvoice(browser);
  const owner = await signUpPerson(server.origin, 'Treasurer');
  const editor = await signUpPerson(server.origin, 'Neighbour');
  const fund = await keepCashBooks(owner, editor);
  const club = await keepTreasurersBooks(owner, editor, pdf);
  await tradeOnTheMarket(owner, editor);
  const unwanted = await editor.createFund();
  await editor.addEntry(unwanted);
  const answers = await readAnswers(owner);
  const device = await workOffline(browser, server.origin, owner, { fund, club }, pdf);
  await server.stop();
  await leaveDeletionUnfinished(DATA_DIR, unwanted);
  const dump = await dumpFromPostgres(DATA_DIR);

  // The signing key and the lock are made anew by whichever server opens the folder.
  for (const name of ['fundbook.sqlite', 'media'])
    await cp(join(DATA_DIR, name), join(folder, 'data', name), { recursive: true });
  await writeFile(join(folder, 'postgres.sql'), dump);
  for (const [name, value] of Object.entries({ answers, device }))
    await writeFile(join(folder, `${name}.json`), `${JSON.stringify(value)}\n`);
  say(`Recorded ${folder}`);
} finally {
  await Promise.all([browser.close(), server.stop()]);
  await rm(DATA_DIR, { recursive: true });
}
