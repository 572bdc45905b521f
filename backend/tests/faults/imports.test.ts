import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signUpPerson } from '../../src/testing/client';
import { longStatement, previewOf, whenEnded } from '../../src/testing/imports';
import { newInstallation } from '../../src/testing/installation';

const ROWS = 16_000;

test('an import and its undo each end whole after a kill in the middle', async () => {
  const site = await newInstallation();
  let server = await site.start();
  const owner = await signUpPerson(server.origin);
  const fund = await owner.createFund();
  const { id } = await previewOf(owner, fund, longStatement(ROWS));

  for (const [action, status, balance] of [
    ['commit', 'done', '-20000.00'],
    ['undo', 'undone', '0.00'],
  ]) {
    await server.as(owner).ok('POST', `/imports/${id}/${action}`);
    await server.stop('SIGKILL');
    const { done } = await site.withDatabase((db) =>
      db.selectFrom('imports').select('done').executeTakeFirst(),
    );
    expect([done > 0, done < ROWS]).toEqual([true, true]);
    expect((await site.run('check')).stdout).toMatch(/under way.*no problems/);

    server = await site.start();
    const client = server.as(owner);
    expect([undefined, balance]).toContain((await client.get(`/funds/${fund.id}`)).body.balance);
    expect(await whenEnded(client, { id })).toMatchObject({ status, balanceAfter: balance });
    expect((await site.run('check')).stdout).toMatch(/Checked 1 fund, .*no problems/);
  }
});

test('the command previews, asks, and imports beside a running server', async () => {
  const site = await newInstallation();
  const owner = await signUpPerson((await site.start()).origin);
  const fund = await owner.createFund();
  const file = join(site.env.DATA_DIR, 'old.csv');
  await writeFile(file, 'Date;Payee;Amount\n03.04.2026;Lamp;-12,50\n');
  const run = (...options) => site.run('import', file, '--fund', 'home', ...options);

  expect(await run('--commit')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('April 3, 2026: --date-order dmy'),
  });
  expect((await run('--date-order', 'dmy')).stdout).toMatch(/2026-04-03 +-12.50 +Lamp[^]*Add --commit/);
  expect(await owner.listAll(`/funds/${fund.id}/imports`)).toEqual([]);
  expect((await run('--as', 'nobody')).stderr).toBe('No account signs in as "nobody".\n');
  expect((await run('--date-order', 'dmy', '--commit')).stdout).toContain('Imported 1 entry.');
  expect((await owner.ok('GET', `/funds/${fund.id}`)).balance).toBe('-12.50');
});
