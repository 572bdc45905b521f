import Sqlite from 'better-sqlite3';
import {
  appendFileSync,
  cpSync,
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { mediaPath } from '../../common/media/directory-store';
import { lockDataDir } from '../../config/data-lock';
import { readSettings } from '../../config/settings';
import { imageForm, signUpPerson } from '../../testing/client';
import { attachPhoto, newInstallation, whileWriting } from '../../testing/installation';
import { samplePdf } from '../../testing/pdfs';
import { runCommand, withFileSizeLimit } from '../../testing/process';
import { backup } from './backup';

const refused = (message) => ({ code: 1, stderr: expect.stringContaining(message) });
const filesIn = (folder) => readdirSync(folder, { recursive: true }).sort();

async function booksInUse() {
  const site = await newInstallation();
  const server = await site.start();
  const owner = await signUpPerson(server.origin);
  const fund = await owner.createFund();
  const entry = await owner.addEntry(fund, { amount: '120.50' });
  const receipt = await attachPhoto(owner, entry);
  const folder = join((await newInstallation()).env.DATA_DIR, 'backup');
  return { site, server, owner, fund, entry, receipt, folder };
}

test('a backup made during writes restores to sound books, with the same receipts and sign-ins', async () => {
  const { site, owner, fund, entry, receipt, folder } = await booksInUse();
  const pdf = await owner.ok('POST', `/entries/${entry.id}/receipts`, imageForm(samplePdf()));
  const busy = await owner.createFund({ name: 'Busy' });
  expect(await whileWriting(owner, busy, () => site.run('backup', folder))).toMatchObject({ code: 0 });
  for (const name of ['', ...filesIn(folder)])
    expect(statSync(join(folder, name)).mode & 0o077, name).toBe(0);

  const copy = await newInstallation();
  expect(await copy.run('restore', folder)).toMatchObject({ code: 0 });
  expect(await copy.run('check')).toMatchObject({ code: 0 });
  const restored = (await copy.start()).as(owner);
  for (const path of [`/funds/${fund.id}`, `/funds/${fund.id}/entries`]) {
    expect(await restored.ok('GET', path)).toEqual({
      ...(await owner.ok('GET', path)),
      revision: expect.any(Number),
    });
  }
  expect(await restored.ok('GET', `/receipts/${receipt.id}`)).toEqual(
    await owner.ok('GET', `/receipts/${receipt.id}`),
  );
  expect(await restored.ok('GET', `/receipts/${pdf.id}`)).toEqual(samplePdf());
  writeFileSync(mediaPath(join(copy.env.DATA_DIR, 'media'), pdf.storageKey), '%PDF-1.4');
  const { code, stdout, stderr } = await copy.run('check');
  expect([code, stdout + stderr]).toEqual([1, expect.stringContaining(`receipt ${pdf.id} is damaged`)]);
});

test('a device that saw changes made after the backup is told to read the fund again', async () => {
  const { site, owner, fund, folder } = await booksInUse();
  await site.run('backup', folder);
  const entry = { kind: 'income', amount: '1.00', date: '2027-01-05' };
  const { revision } = await owner.ok('POST', `/funds/${fund.id}/entries`, entry);

  const copy = await newInstallation();
  await copy.run('restore', folder);
  const restored = (await copy.start()).as(owner);
  await restored.ok('POST', `/funds/${fund.id}/entries`, entry);
  expect((await restored.ok('GET', `/funds/${fund.id}/entry-changes?since=${revision}`)).items).toBeNull();
});

test('images deleted in the middle of a backup are neither in it nor missed by it', async () => {
  const { site, owner, entry, folder } = await booksInUse();
  await attachPhoto(owner, entry);
  const keys = (await owner.ok('GET', `/entries/${entry.id}`)).receipts.map(({ storageKey }) => storageKey);
  function deleteAllReceipts() {
    new Sqlite(join(site.env.DATA_DIR, 'fundbook.sqlite')).exec('delete from receipts').close();
    for (const key of keys) rmSync(mediaPath(join(site.env.DATA_DIR, 'media'), key), { force: true });
  }
  const summary = await backup(readSettings(site.env), folder, { show: deleteAllReceipts, announce() {} });
  expect(summary).toContain('0 images');
  expect(filesIn(folder).filter((name) => name.endsWith('.jpg'))).toEqual([]);

  const copy = await newInstallation();
  await copy.run('restore', folder);
  expect((await copy.run('check')).stdout).toContain('1 entry and 0 images: no problems');
});

test('a backup that cannot be whole says so, and overwrites nothing', async () => {
  const { site, receipt, folder } = await booksInUse();
  const mistyped = join(site.env.DATA_DIR, 'mistyped');
  expect(await runCommand({ DATA_DIR: mistyped }, ['backup', folder])).toMatchObject(
    refused('no Fundbook database'),
  );
  expect(await runCommand(site.env, ['backup', folder], withFileSizeLimit(40_000))).toMatchObject(
    refused('Cannot use'),
  );
  expect([existsSync(mistyped), existsSync(folder)]).toEqual([false, false]);

  rmSync(mediaPath(join(site.env.DATA_DIR, 'media'), receipt.storageKey));
  expect(await site.run('backup', folder)).toMatchObject(refused('lacks 1 image'));
  expect(await site.run('backup', folder)).toMatchObject(refused('is not empty'));
  expect(await (await newInstallation()).run('restore', folder)).toMatchObject({ code: 0 });
});

test('restore refuses a running server and existing data, and with --replace keeps what it replaces', async () => {
  const { site, server, owner, fund, folder } = await booksInUse();
  await site.run('backup', folder);
  await owner.addEntry(fund, { amount: '1.00' });
  expect(await site.run('restore', folder, '--replace')).toMatchObject(refused('Stop it first'));
  // This leaves the newest entry in the write-ahead log, which must not meet the restored file.
  await server.stop('SIGKILL');
  expect(await site.run('restore', folder)).toMatchObject(refused('already holds data'));

  const { stdout } = await site.run('restore', folder, '--replace');
  const balanceIn = async (DATA_DIR) =>
    (await (await site.start({ DATA_DIR })).as(owner).ok('GET', `/funds/${fund.id}`)).balance;
  expect(await balanceIn(site.env.DATA_DIR)).toBe('-120.50');
  expect(await balanceIn(/is now in (.+)/.exec(stdout)[1])).toBe('-121.50');
});

test('a damaged or unfinished backup changes nothing', async () => {
  const { site, server, receipt, folder } = await booksInUse();
  await site.run('backup', folder);
  await server.stop();
  const state = () => [
    filesIn(site.env.DATA_DIR),
    readFileSync(join(site.env.DATA_DIR, 'fundbook.sqlite')).toString('hex'),
  ];
  const before = state();
  const manifest = readFileSync(join(folder, 'backup.json'), 'utf8');
  const faults = {
    'not a finished backup': (copy) => rmSync(join(copy, 'backup.json')),
    'backup.json is damaged': (copy) =>
      writeFileSync(join(copy, 'backup.json'), manifest.replace(receipt.storageKey, '../x.jpg')),
    'fundbook.sqlite is damaged': (copy) => appendFileSync(join(copy, 'fundbook.sqlite'), 'x'),
    '.jpg is missing': (copy) => rmSync(mediaPath(join(copy, 'media'), receipt.storageKey)),
  };
  for (const [index, [message, damage]] of Object.entries(faults).entries()) {
    cpSync(folder, folder + index, { recursive: true });
    damage(folder + index);
    expect(await site.run('restore', folder + index, '--replace')).toMatchObject(refused(message));
    expect(state()).toEqual(before);
  }
});

test('no server starts during a restore, or after one that was cut short until it is run again', async () => {
  const { site, server, folder } = await booksInUse();
  await site.run('backup', folder);
  await server.stop();
  const release = lockDataDir(site.env.DATA_DIR);
  await expect(site.start().finally(release)).rejects.toThrow('is being restored');

  writeFileSync(join(site.env.DATA_DIR, 'restore-unfinished'), '');
  rmSync(join(site.env.DATA_DIR, 'fundbook.sqlite'));
  await expect(site.start()).rejects.toThrow('was cut short');
  await site.run('restore', folder, '--replace');
  expect((await site.run('check')).stdout).toContain('1 entry and 1 image: no problems');
});

test('a database from an older release is backed up as it is, and check does not upgrade it', async () => {
  const site = await newInstallation();
  cpSync(new URL('../../../../e2e/released/0.1.0/data', import.meta.url), site.env.DATA_DIR, {
    recursive: true,
  });
  writeFileSync(join(site.env.DATA_DIR, 'signing.key'), Buffer.alloc(32, 1));
  const folder = join((await newInstallation()).env.DATA_DIR, 'backup');
  expect(await site.run('backup', folder)).toMatchObject({ code: 0 });
  expect(await site.run('check')).toMatchObject(refused('older release'));
});

test('a damaged database is reported and not backed up, and a backup can replace it', async () => {
  const { site, server, folder } = await booksInUse();
  await site.run('backup', folder);
  await server.stop();
  const file = join(site.env.DATA_DIR, 'fundbook.sqlite');
  const db = new Sqlite(file);
  const page = db.prepare("select rootpage from sqlite_master where name = 'events'").pluck().get();
  db.close();
  writeFileSync(file, readFileSync(file).fill(0xff, (page - 1) * 4096, page * 4096));

  const damaged = { code: 1, stderr: expect.stringMatching(/damaged|malformed/) };
  expect(await site.run('check')).toMatchObject(damaged);
  expect(await site.run('backup', `${folder}-later`)).toMatchObject(damaged);
  expect(existsSync(`${folder}-later`)).toBe(false);
  await site.run('restore', folder, '--replace');
  expect(await site.run('check')).toMatchObject({ code: 0 });
});
