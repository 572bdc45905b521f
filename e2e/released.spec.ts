import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PASSWORD, httpClient } from '../backend/src/testing/client';
import { CLI, spawnServer } from '../backend/src/testing/process';
import { RELEASES, putBack, recorded } from '../backend/src/testing/released';
import { expect, test } from './support/fixtures';
import { balance, shown } from './support/screens';

/** What each queue holds beside the changes that all have. */
const QUEUED = {
  '0.1.0': { receipts: [{ width: 64 }], places: ['278.50'], nextDue: [] },
  '0.2.0': {
    receipts: [{ width: 64 }, { contentType: 'application/pdf' }],
    places: ['258.50', '20.00'],
    nextDue: ['2027-03-01'],
  },
};

for (const release of RELEASES) {
  test(`the data and the device queue of ${release} open whole`, async ({ browser }) => {
    const { identifier, ...stored } = recorded(release, 'device');
    const { receipts, places, nextDue } = QUEUED[release];
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'fundbook-released-'));
    await putBack(release, { DATA_DIR });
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
      const painter = { beneficiary: 'Painter', amount: '66.00', receipts };
      await expect.poll(() => itemsOf(`/funds/${fund.id}/entries?q=painter`)).toMatchObject([painter]);
      await expect.poll(async () => (await api.ok('GET', `/funds/${fund.id}`)).balance).toBe('278.50');
      await expect(shown(page)).not.toContainText(/waiting to sync/i);
      await expect
        .poll(() => itemsOf(`/funds/${fund.id}/places`))
        .toMatchObject(places.map((balance) => ({ balance })));
      const funds = await itemsOf('/funds');
      const schedules = async () =>
        (await Promise.all(funds.map(({ id }) => itemsOf(`/funds/${id}/schedules`)))).flat();
      await expect.poll(schedules).toMatchObject(nextDue.map((nextOn) => ({ nextOn })));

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
