import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signUpPerson } from '../../../../backend/src/testing/client';
import { newInstallation, noisyPhoto } from '../../../../backend/src/testing/installation';
import { eventually, simulatedDevice } from '@/testing/simulated-device';

const FILE = 'fundbook.sqlite';

test.each([
  ['the restore command', (site, folder) => site.run('restore', folder, '--replace')],
  ['copying the file back', (site, folder) => cpSync(join(folder, FILE), join(site.env.DATA_DIR, FILE))],
])('after %s, devices read again and send what they still hold', async (_, restore) => {
  const site = await newInstallation();
  const server = await site.start();
  const owner = await signUpPerson(server.origin);
  const fund = await owner.createFund();
  await owner.addEntry(fund, { amount: '1.00' });
  const folder = join(site.env.DATA_DIR, 'copy');
  await site.run('backup', folder);

  await owner.addEntry(fund, { amount: '20.00' });
  const [device, onlooker] = [
    await simulatedDevice(server.origin, owner, fund),
    await simulatedDevice(server.origin, owner, fund),
  ];
  // With no room to store its copy of the fund, a device keeps the changes that the server has confirmed.
  device.goOffline();
  await device.add({ amount: '300.00' });
  device.storageLimit = 0;
  device.goOnline();
  await eventually(() => expect([device.unsent(), onlooker.balance()]).toEqual([[], '-321.00']));
  expect(device.changes()).toHaveLength(1);

  await server.stop();
  await onlooker.add({ amount: '4000.00' });
  await restore(site, folder);
  await site.start({ PORT: new URL(server.origin).port });
  for (const one of [device, onlooker]) one.goOnline();
  await eventually(async () => expect((await owner.ok('GET', `/funds/${fund.id}`)).balance).toBe('-4301.00'));
  device.storageLimit = Infinity;
  await device.add({ amount: '0.50' });
  for (const one of [device, onlooker])
    await eventually(() => expect([one.balance(), one.changes()]).toEqual(['-4301.50', []]));
});

test('what a full account cannot take stays on the device, with its photo, until there is room', async () => {
  const { origin } = await (await newInstallation({ STORAGE_PER_USER_MB: '1' })).start();
  const owner = await signUpPerson(origin);
  const [fund, old] = [await owner.createFund(), await owner.createFund()];
  for (const note of ['😀'.repeat(2000), null])
    while (await owner.addEntry(old, { note }).catch(() => false));

  const device = await simulatedDevice(origin, owner, fund);
  const { id } = await device.add({ amount: '7.00' }, { added: [await noisyPhoto()], removedIds: [] });
  await eventually(() => expect(device.changes()[0].status.reason).toContain('1 MB'));
  await device.restart();
  await owner.ok('DELETE', `/funds/${old.id}`);
  await device.sync.outbox.retry(device.changes()[0]);
  await eventually(() => expect(device.changes()).toEqual([]));
  expect(await owner.ok('GET', `/entries/${id}`)).toMatchObject({
    amount: '7.00',
    receipts: [{ width: 16 }],
  });
});
