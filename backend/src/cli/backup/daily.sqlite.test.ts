import { appendFileSync, existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { mediaPath } from '../../common/media/directory-store';
import { readSettings } from '../../config/settings';
import { signUpPerson } from '../../testing/client';
import { attachPhoto, newInstallation } from '../../testing/installation';
import { NO_PROGRESS } from '../progress';
import { dailyBackup } from './daily';

const disk = vi.hoisted(() => ({ bavail: 1e9, bsize: 4096 }));
vi.mock('node:fs', async (original) => ({ ...(await original()), statfsSync: () => disk }));

async function booksInUse() {
  const site = await newInstallation();
  const server = await site.start();
  const owner = await signUpPerson(server.origin);
  const fund = await owner.createFund();
  const receipt = await attachPhoto(owner, await owner.addEntry(fund));
  return { site, server, owner, fund, receipt, backups: join(site.env.DATA_DIR, 'backups') };
}

test('by default the server makes a backup, from which its books and receipts come back', async () => {
  const { site, server, owner, fund, receipt, backups } = await booksInUse();
  const photo = await owner.ok('GET', `/receipts/${receipt.id}`);
  await server.stop();
  const keeper = await site.start({ BACKUP_DAYS: '', LOG_LEVEL: 'info' });
  await vi.waitFor(() => expect(keeper.output()).toContain('checked the copy'), { timeout: 60_000 });
  await keeper.as(owner).ok('DELETE', `/funds/${fund.id}`);
  expect(await keeper.stop()).toBe(0);

  expect(readdirSync(backups)).toEqual([expect.stringMatching(/^\d{4}-\d\d-\d\d$/)]);
  expect(await site.run('restore', join(backups, readdirSync(backups)[0]), '--replace')).toMatchObject({
    code: 0,
  });
  const restored = (await site.start()).as(owner);
  expect((await restored.ok('GET', `/funds/${fund.id}`)).balance).toBe('-10.00');
  expect(await restored.ok('GET', `/receipts/${receipt.id}`)).toEqual(photo);
});

test('the newest are kept and share their images, and no fault costs the last sound one', async () => {
  const { site, receipt, backups } = await booksInUse();
  const backUp = (day) => dailyBackup(readSettings({ ...site.env, BACKUP_DAYS: '2' }), day, NO_PROGRESS);
  const imageIn = (folder) => mediaPath(join(folder, 'media'), receipt.storageKey);
  const imageOf = (day) => statSync(imageIn(join(backups, day)));

  // The first was made by a clock that was ahead.
  for (const day of ['2099-01-01', '2027-01-01', '2027-01-02']) await backUp(day);
  expect(readdirSync(backups)).toEqual(['2027-01-01', '2027-01-02']);
  expect(imageOf('2027-01-02')).toMatchObject({ ino: imageOf('2027-01-01').ino, nlink: 2 });

  appendFileSync(imageIn(join(backups, '2027-01-02')), 'rot');
  await backUp('2027-01-03');
  expect(imageOf('2027-01-03').size).toBe(receipt.sizeBytes);

  rmSync(imageIn(site.env.DATA_DIR));
  await site.withDatabase((db) => db.updateTable('funds').set({ balance: 1n }).execute());
  vi.spyOn(console, 'log').mockImplementation(() => {});
  for (const day of ['2027-01-04', '2027-01-05', '2027-01-06'])
    await expect(backUp(day)).rejects.toThrow('did not pass its check');
  disk.bavail = 1000;
  await expect(backUp('2027-01-07')).rejects.toThrow('MB free');
  expect(readdirSync(backups)).toEqual(['2027-01-03', '2027-01-05', '2027-01-06']);
  expect(imageOf('2027-01-06').size).toBe(receipt.sizeBytes);
  expect(existsSync(join(backups, '2027-01-06', 'problems.txt'))).toBe(true);
});
