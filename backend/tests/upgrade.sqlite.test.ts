import { cp } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { PASSWORD } from '../src/testing/client';
import { newInstallation } from '../src/testing/installation';
import device from '../../e2e/released/0.1.0/device.json';

test('a key that 0.1.0 took counts once after the upgrade, and its events read with the fields that they lack', async () => {
  const site = await newInstallation();
  await cp(new URL('../../e2e/released/0.1.0/data', import.meta.url), site.env.DATA_DIR, { recursive: true });
  const server = await site.start();
  const session = await server
    .as()
    .ok('POST', '/auth/signin', { identifier: device.identifier, password: PASSWORD });
  const owner = server.as(session);

  const event = await site.withDatabase(async (db) => {
    const added = db
      .selectFrom('events')
      .selectAll()
      .where('type', '=', 'entry_added')
      .where('actorId', '=', session.user.id);
    const row = await added.executeTakeFirstOrThrow();
    const { snapshot, ...rest } = JSON.parse(row.detail);
    delete snapshot.invoiceNo;
    // 0.1.0 stored a key and no hash.
    const stored = { idempotencyKey: 'before', detail: JSON.stringify({ ...rest, snapshot }) };
    await db
      .updateTable('events')
      .set(stored)
      .where('fundId', '=', row.fundId)
      .where('revision', '=', row.revision)
      .execute();
    return { ...row, snapshot };
  });
  const { balance } = await owner.ok('GET', `/funds/${event.fundId}`);
  const send = (body) => owner.post(`/funds/${event.fundId}/entries`, body, { 'idempotency-key': 'before' });
  expect(await send(event.snapshot)).toMatchObject({
    status: 200,
    body: { balance, entry: { id: event.entryId } },
  });
  expect((await send({ ...event.snapshot, lineItems: [], amount: '1.23' })).body.error.code).toBe('taken');
  expect(
    (await owner.ok('GET', `/entries/${event.entryId}/history`)).items.at(-1).snapshot.invoiceNo,
  ).toBeNull();
  expect((await owner.get(`/funds/${event.fundId}/activity`)).status).toBe(200);
});
