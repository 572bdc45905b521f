import { sql } from 'kysely';
import { existsSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { mediaPath } from '../../common/media/directory-store';
import { imageForm, signUpPerson } from '../../testing/client';
import { attachPhoto, newInstallation, noisyPhoto, whileWriting } from '../../testing/installation';
import { draftListing } from '../../testing/market';
import { runCommand } from '../../testing/process';

async function booksInUse() {
  const site = await newInstallation();
  const { origin } = await site.start();
  const owner = await signUpPerson(origin);
  return { site, origin, owner, fund: await owner.createFund() };
}

test('sound books pass, over many pages of entries and totals, and while the server writes', async () => {
  const { site, origin, owner, fund } = await booksInUse();
  const member = await owner.admit(fund, await signUpPerson(origin));
  const categoryId = await owner.categoryId(fund, 'Food');
  const lineItems = Array.from({ length: 200 }, (_, line) => ({
    product: `Part ${line}`,
    qty: '0.333',
    unitPrice: '1.01',
  }));
  for (const year of [2020, 2021, 2022, 2023])
    await member.addEntry(fund, { date: `${year}-03-04`, lineItems, categoryId });
  for (let count = 0; count < 500; count++)
    await owner.addEntry(fund, { kind: 'income', amount: '999999999999.99' });
  const mistake = await owner.addEntry(fund, { beneficiary: 'Nobody' });
  await attachPhoto(owner, mistake);
  await owner.ok('DELETE', `/entries/${mistake.id}?version=1`);
  await owner.ok('DELETE', `/categories/${categoryId}`);
  await owner.ok('DELETE', `/funds/${fund.id}/members/${member.id}`);

  expect(await site.run('check')).toMatchObject({
    code: 0,
    stdout: 'Checked 1 fund, 504 entries and 1 image: no problems.\n',
  });
  expect(await whileWriting(owner, fund, () => site.run('check'))).toMatchObject({ code: 0 });
});

test('every wrong figure, member count, owner and image is named, and the exit code is 1', async () => {
  const { site, owner, fund } = await booksInUse();
  const entry = await owner.addEntry(fund, { beneficiary: 'Ali' });
  const priced = await owner.addEntry(await owner.createFund({ name: 'Shop' }), {
    lineItems: [{ product: 'Bulb', qty: '2', unitPrice: '3' }],
  });
  const [lost, cut] = [await attachPhoto(owner, entry), await attachPhoto(owner, entry)];
  const media = join(site.env.DATA_DIR, 'media');
  const listing = await draftListing(owner);
  const { imageKey } = await owner.ok('POST', `/listings/${listing.id}/image`, imageForm(await noisyPhoto()));
  for (const key of [lost.storageKey, imageKey]) rmSync(mediaPath(media, key));
  truncateSync(mediaPath(media, cut.storageKey), 10);
  await site.withDatabase(async (db) => {
    for (const damage of [
      sql`update funds set balance = 1, "memberCount" = 3 where id = ${fund.id}`,
      sql`update totals set expense = expense + 1 where key = 'ali' and grain = 'day'`,
      sql`delete from totals where key = 'ali' and grain = 'year'`,
      sql`update totals set period = '1999-01' where key = 'ali' and grain = 'month'`,
      sql`update memberships set role = 'editor' where "fundId" = ${fund.id}`,
      sql`update entries set "lineItems" = replace("lineItems", '3.00', '4.00') where id = ${priced.id}`,
    ]) {
      await damage.execute(db);
    }
  });

  const { code, stdout, stderr } = await site.run('check');
  for (const problem of [
    `Fund "Home" (${fund.id}): the balance is 0.01, but the entries add up to -10.00.`,
    'beneficiary "ali" for 2027-01-05 is off by 0.01 in expense.',
    'beneficiary "ali" for 2027 is off by -10.00 in expense and -1 in its count of expense entries.',
    'beneficiary "ali" for 1999-01 is off by 10.00 in expense',
    'its member count is 3, but it has 1 member.',
    'it has 0 owners.',
    `entry ${priced.id} is for 6.00, but its line items add up to 8.00.`,
    `The image of receipt ${lost.id} is missing`,
    `The image of receipt ${cut.id} is damaged`,
    `The image of listing ${listing.id} is missing`,
  ]) {
    expect(stdout).toContain(problem);
  }
  expect(stderr).toContain('Checked 2 funds, 2 entries and 3 images: 14 problems.');
  expect(code).toBe(1);
});

test('settings that lead to no data are an error, and create nothing', async () => {
  const { env } = await newInstallation();
  for (const DATA_DIR of [env.DATA_DIR, join(env.DATA_DIR, 'mistyped')]) {
    const { code, stderr } = await runCommand({ ...env, DATA_DIR }, ['check']);
    expect([code, stderr]).toEqual([1, expect.stringMatching(/no Fundbook (data|database).*DATA_DIR/)]);
  }
  expect([existsSync(env.DATA_DIR), readdirSync(env.DATA_DIR)]).toEqual([true, []]);
});

test('shares pass after a merge, and wrong ones are named', async () => {
  const { site, owner, fund } = await booksInUse();
  const twin = await owner.ok('POST', `/funds/${fund.id}/people`, { name: 'Twin' });
  await owner.addEntry(fund, { shares: [owner, twin].map(({ id }) => ({ personId: id, weight: 1 })) });
  await owner.ok('POST', `/funds/${fund.id}/people/${twin.id}/merge`, { into: owner.id });
  expect((await site.run('check')).code).toBe(0);
  await site.withDatabase((db) =>
    sql`update entries set shares = '[{"personId":"x","weight":"1"}]'`.execute(db),
  );
  const { code, stdout } = await site.run('check');
  expect([code, stdout]).toEqual([1, expect.stringMatching(/has a share for x, who.*total of share "x"/s)]);
});
