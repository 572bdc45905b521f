import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PASSWORD, httpClient } from '../backend/src/testing/client';
import { CLI, spawnServer } from '../backend/src/testing/process';
import { expect, test } from './support/fixtures';
import { balance, shown } from './support/screens';

const RELEASED = join(import.meta.dirname, 'released');

for (const release of readdirSync(RELEASED).filter((name) => /^\d/.test(name))) {
  test(`the data and the device queue of ${release} open whole`, async ({ browser }) => {
    const { identifier, ...stored } = JSON.parse(
      readFileSync(join(RELEASED, release, 'device.json'), 'utf8'),
    );
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'fundbook-released-'));
    await cp(join(RELEASED, release, 'data'), DATA_DIR, { recursive: true });
    const { origin, stop } = await spawnServer({ DATA_DIR });
    const context = await browser.newContext({
      storageState: { cookies: [], origins: [{ origin, ...stored }] },
      serviceWorkers: 'block',
    });
    try {
      const credentials = { identifier, password: PASSWORD };
      const api = httpClient(
        origin,
        (await httpClient(origin).ok('POST', '/auth/signin', credentials)).accessToken,
      );
      const itemsOf = async (path) => (await api.ok('GET', path)).items;
      const [fund, shop] = await itemsOf('/funds');
      expect([fund.balance, fund.memberCount, shop.balance]).toEqual(['335.50', 2, '3000000000.00']);
      const water = (await itemsOf(`/funds/${fund.id}/entries?q=صيانة`))[0];
      expect((await itemsOf(`/entries/${water.id}/history`)).map(({ snapshot }) => snapshot.amount)).toEqual([
        '125.00',
        '120.50',
      ]);
      expect((await api.get(`/receipts/${water.receipts[0].id}`)).body).toHaveLength(
        water.receipts[0].sizeBytes,
      );
      expect(await itemsOf('/conversations')).toMatchObject([
        { listingTitle: 'Lift repairs', lastMessageBody: 'Hi' },
      ]);

      // First with writes held back, so that the queue is seen laid over the server's balance.
      await context.request.post(`${origin}/api/auth/signin`, {
        data: credentials,
        headers: { 'fundbook-session': 'cookie' },
      });
      await context.route('**/api/funds/*/entries', () => {});
      const page = await context.newPage();
      await page.goto(`${origin}/fund/${fund.id}`);
      await expect(balance(page)).toContainText('$278.50Includes −$57.00 waiting to sync');

      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await page.reload();
      const painter = { beneficiary: 'Painter', amount: '66.00', receipts: [{ width: 64 }] };
      await expect.poll(() => itemsOf(`/funds/${fund.id}/entries?q=painter`)).toMatchObject([painter]);
      await expect.poll(async () => (await api.ok('GET', `/funds/${fund.id}`)).balance).toBe('278.50');
      await expect(shown(page)).not.toContainText(/waiting to sync/i);

      const check = spawnSync(process.execPath, [CLI, 'check'], {
        env: { ...process.env, DATA_DIR, DATABASE_URL: '' },
        encoding: 'utf8',
      });
      expect(check.stdout).toContain('no problems');
    } finally {
      await context.close();
      await stop();
      await rm(DATA_DIR, { recursive: true });
    }
  });
}
