import Sqlite from 'better-sqlite3';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { PASSWORD } from '../src/testing/client';
import { newInstallation } from '../src/testing/installation';
import { spawnCommand } from '../src/testing/process';
import { RELEASES, onPostgres, putBack, recorded } from '../src/testing/released';

async function installationOf(release) {
  const site = await newInstallation();
  await putBack(release, site.env);
  return site;
}

async function startAndSignIn(site, release) {
  const server = await site.start();
  const { identifier } = recorded(release, 'device');
  return server.as(await server.as().ok('POST', '/auth/signin', { identifier, password: PASSWORD }));
}

/** As it is stored, without upgrading it. */
const sqliteOf = (site) => new Sqlite(join(site.env.DATA_DIR, 'fundbook.sqlite'));

test.each(RELEASES)('what %s stored gives the answers that it gave then', async (release) => {
  const site = await installationOf(release);
  const owner = await startAndSignIn(site, release);
  for (const [path, answer] of Object.entries(recorded(release, 'answers'))) {
    expect(await owner.ok('GET', path), path).toMatchObject(answer);
    for (const { id, sizeBytes } of answer.items?.flatMap((item) => item.receipts ?? []) ?? [])
      expect(await owner.ok('GET', `/receipts/${id}`)).toHaveLength(sizeBytes);
  }
  const jobs = () => site.withDatabase((db) => db.selectFrom('jobs').selectAll().execute());
  await expect.poll(jobs, { timeout: 30_000 }).toEqual([]);
  expect((await site.run('check')).stdout).toContain('no problems');
});

test.runIf(inject('engine') === 'sqlite')('the newest set has a row in every table', async () => {
  const site = await installationOf(RELEASES.at(-1));
  const stored = sqliteOf(site);
  const filled = stored
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all()
    .filter((name) => stored.prepare(`select 1 from "${name}"`).get());
  stored.close();
  const tables = await site.withDatabase((db) => db.introspection.getTables());
  expect(
    tables.map(({ name }) => name).filter((name) => !filled.includes(name)),
    'Fill them in e2e/released/contents.ts, and run: npx tsx e2e/released/record.ts',
  ).toEqual([]);
});

const SALES = 12_000;
const SHOP = "(select id from funds where name = 'Shop')";
const COPIES = `with recursive copies (n) as (select 1 union all select n + 1 from copies where n < ${SALES - 1})`;
const copyOf = (id) => `substr(${id}, 1, 30) || (100000 + n)`;

/** Repeats the shop's one sale in the tables of 0.1.0, so that the upgrade takes several steps. */
const MANY_SALES = `
  insert into entries ("fundId", deleted, date, position, id, kind, amount, "memberId", "searchText", "authorId",
    "lineItems", version, "createdAt", "updatedAt")
  ${COPIES} select "fundId", deleted, date, position + n, ${copyOf('id')}, kind, amount, "memberId", "searchText",
    "authorId", "lineItems", version, "createdAt", "updatedAt" from entries, copies where "fundId" = ${SHOP};
  insert into events ("fundId", revision, type, "actorId", "entryId", detail, at)
  ${COPIES} select "fundId", revision + n, type, "actorId", ${copyOf('"entryId"')},
    replace(detail, "entryId", ${copyOf('"entryId"')}), at
    from events, copies where "fundId" = ${SHOP} and type = 'entry_added';
  update totals set income = income * ${SALES}, "incomeCount" = ${SALES} where "fundId" = ${SHOP};
  update funds set balance = balance * ${SALES}, revision = revision + ${SALES - 1} where name = 'Shop';`;

/** Answers all that it logged. */
async function startAndKillAt(site, words) {
  const server = spawnCommand({ ...site.env, LOG_LEVEL: 'info' }, ['serve']);
  let log = '';
  server.stdout.on('data', (chunk) => {
    log += chunk;
    if (log.includes(words) || log.includes('running at')) server.kill('SIGKILL');
  });
  await once(server, 'close');
  return log;
}

test('an upgrade from 0.1.0 that is killed among its migrations, and again while it adds up, ends whole', async () => {
  const site = await installationOf('0.1.0');
  if (site.env.DATABASE_URL) await onPostgres(site.env.DATABASE_URL, MANY_SALES);
  else sqliteOf(site).exec(MANY_SALES).close();

  for (const stage of ['upgrading: 0009-places', 'upgrading: adding up the entries']) {
    const log = await startAndKillAt(site, stage);
    expect(log).toContain(stage);
    expect(log).not.toContain('running at');
    expect((await site.run('check')).stderr).toContain('Start the server once to upgrade it.');
  }

  const owner = await startAndSignIn(site, '0.1.0');
  const [court, shop] = (await owner.ok('GET', '/funds')).items;
  expect([court.balance, shop.balance]).toEqual(['335.50', '36000000000000.00']);
  expect((await owner.ok('GET', `/funds/${shop.id}/reports`)).rows).toMatchObject([
    { income: shop.balance, count: SALES },
  ]);
  expect((await site.run('check')).stdout).toContain('no problems');
});
