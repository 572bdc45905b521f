import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { mediaPath } from '../common/media/directory-store';
import { imageForm, signUpPerson } from '../testing/client';
import { newInstallation, noisyPhoto } from '../testing/installation';
import { publishListing } from '../testing/market';

test('a backup holds the images of a listing as it was reported, and check accepts them', async () => {
  const site = await newInstallation();
  const { origin } = await site.start();
  const [provider, ...reporters] = await Promise.all([1, 2, 3, 4].map(() => signUpPerson(origin)));
  const at = `/listings/${(await publishListing(provider)).id}`;
  const keys = [];
  for (const group of [reporters.slice(0, 2), reporters.slice(2)]) {
    keys.push((await provider.ok('POST', `${at}/image`, imageForm(await noisyPhoto()))).imageKey);
    for (const reporter of group) await reporter.ok('POST', `${at}/reports`);
  }

  const folder = await mkdtemp(join(tmpdir(), 'fundbook-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  expect(await site.run('backup', join(folder, 'copy'))).toMatchObject({ code: 0 });
  expect(keys.map((key) => existsSync(mediaPath(join(folder, 'copy', 'media'), key)))).toEqual([true, true]);
  expect(await site.run('check')).toMatchObject({ code: 0, stdout: expect.stringContaining('2 images') });
});
