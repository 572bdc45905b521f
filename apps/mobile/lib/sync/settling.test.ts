import * as fc from 'fast-check';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { imageForm } from '../../../../backend/src/testing/client';
import { serverForTests } from '../../../../backend/src/testing/server';
import { cannedError, eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();
const photoOf = (width) =>
  sharp({ create: { width, height: 9, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
const photos = async (...widths) => ({ added: await Promise.all(widths.map(photoOf)), removedIds: [] });

let owner, editor, fund, device, id;
beforeEach(async () => {
  [owner, editor] = await Promise.all([server.signUp(), server.signUp('Bilal')]);
  await owner.admit((fund = await owner.createFund()), editor);
  ({ id } = await editor.addEntry(fund));
  device = await simulatedDevice(server.origin, editor, fund);
});

const states = () => device.changes().map(({ status }) => status.cause ?? status.state);
const queueComesTo = (...expected) => eventually(() => expect(states()).toEqual(expected));
const saved = (entryId = id) => editor.ok('GET', `/entries/${entryId}`);
const savedWidths = async (entryId = id) => (await saved(entryId)).receipts.map(({ width }) => width);
const setRole = (role) => owner.ok('PATCH', `/funds/${fund.id}/members/${editor.id}`, { role });

test('edits conflict only if they would change what the server has, and no edit is lost unseen', async () => {
  const edit = fc.record(
    { amount: fc.constantFrom('11.00', '12.00'), note: fc.constantFrom('A', 'B') },
    { requiredKeys: [], noNullPrototype: true },
  );
  const edits = fc.array(
    edit.filter((fields) => Object.keys(fields).length > 0),
    { minLength: 1, maxLength: 2 },
  );
  await fc.assert(
    fc.asyncProperty(edits, edits, async (mine, theirs) => {
      const { id } = await device.add({});
      await queueComesTo();
      device.goOffline();
      for (const fields of mine) await device.edit(id, fields);
      for (const fields of theirs)
        await owner.ok('PATCH', `/entries/${id}`, { ...fields, version: (await saved(id)).version });
      const [wanted, standing] = [Object.assign({}, ...mine), await saved(id)];
      device.goOnline();
      await eventually(() => expect([undefined, 'conflict']).toContain(states()[0]));

      const isIdentical = Object.entries(wanted).every(([field, value]) => standing[field] === value);
      if (isIdentical) expect(states()).toEqual([]);
      expect(await saved(id)).toMatchObject(
        isIdentical || states().length > 0 ? standing : { ...Object.assign({}, ...theirs), ...wanted },
      );
      if (states().length > 0) await device.sync.outbox.discard(device.changes()[0]);
    }),
    { seed: 5, numRuns: 25 },
  );
});

test('what was queued behind an identical edit is sent', async () => {
  device.goOffline();
  await device.edit(id, { amount: '12.00' }, await photos(10));
  await device.edit(id, { note: 'Mine' });
  await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '12' });
  device.goOnline();
  await queueComesTo();
  expect(await saved()).toMatchObject({ amount: '12.00', note: 'Mine', version: 3, receipts: [{}] });
});

test('a conflict ends by itself when the other person comes to the same value', async () => {
  device.goOffline();
  await device.edit(id, { amount: '12.00' }, await photos(10));
  await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '21' });
  device.goOnline();
  await queueComesTo('conflict', 'waiting');
  await owner.ok('PATCH', `/entries/${id}`, { version: 2, amount: '12' });
  await queueComesTo();
  expect(await savedWidths()).toEqual([10]);
});

describe('a queued photo', () => {
  test('can be removed, also when its upload arrived and the answer was lost', async () => {
    device.network = async (config, send) => {
      if (config.url.endsWith('/receipts')) await send();
      throw new Error('Lost');
    };
    device.sync.feed.hear = () => {};
    await device.edit(id, {}, await photos(10, 11, 12));
    await eventually(async () => expect(await savedWidths()).toEqual([10]));
    const [arrived, untried] = device.changes();
    await device.sync.outbox.discard(arrived);
    await device.edit(id, {}, { added: [], removedIds: [untried.id] });
    device.goOnline();
    await queueComesTo();
    expect([await savedWidths(), device.images.size]).toEqual([[12], 0]);
  });

  test('is not sent to an entry that its user deleted, until they restore it', async () => {
    device.goOffline();
    const { id } = await device.add({}, await photos(10));
    await device.remove(id);
    device.goOnline();
    await queueComesTo('parked');
    expect([device.unsent(), await savedWidths(id)]).toEqual([[], []]);

    await device.sync.outbox.restoreEntry(fund, await saved(id));
    await queueComesTo();
    expect(await savedWidths(id)).toEqual([10]);
  });

  test('says that someone else deleted its entry, and goes when they restore it', async () => {
    device.goOffline();
    await device.edit(id, {}, await photos(10));
    await owner.ok('DELETE', `/entries/${id}?version=1`);
    device.goOnline();
    await queueComesTo('entry_deleted');
    await owner.ok('POST', `/entries/${id}/restore`, { version: 2 });
    await queueComesTo();
    expect(await savedWidths()).toEqual([10]);
  });

  test('says that it is past the fifth, and goes when there is room', async () => {
    device.goOffline();
    await device.edit(id, {}, await photos(10, 11, 12));
    for (const width of [1, 2, 3, 4])
      await owner.ok('POST', `/entries/${id}/receipts`, imageForm(await photoOf(width)));
    device.goOnline();
    await queueComesTo('entry_full', 'entry_full');
    await device.edit(id, {}, { added: [], removedIds: [device.entry(id).receipts[0].id] });
    await queueComesTo('entry_full');
    expect(await savedWidths()).toEqual([2, 3, 4, 10, 11]);
  });
});

test('a refused new entry goes to another fund once, as last edited, with its category and photo', async () => {
  const own = await editor.createFund({ name: 'Mine' });
  await device.sync.feed.read();
  device.goOffline();
  const food = { categoryId: await owner.categoryId(fund, 'Food'), categoryName: 'Food' };
  const { id } = await device.add({ ...food, memberId: owner.id }, await photos(10));
  await device.edit(id, { amount: '31.00' });
  await owner.ok('DELETE', `/funds/${fund.id}/members/${editor.id}`);
  device.goOnline();
  await queueComesTo('fund_lost', 'waiting', 'waiting');

  const { replica } = device.sync.views.of(own.id);
  await device.sync.outbox.redirect(id, replica);
  await device.sync.outbox.redirect(id, replica);
  await queueComesTo();
  expect(await editor.listAll(`/funds/${own.id}/entries`)).toMatchObject([
    { amount: '31.00', categoryName: 'Food', memberId: editor.id, version: 1, receipts: [{ width: 10 }] },
  ]);
});

test('before a failed change is discarded, the server is asked whether it has it', async () => {
  device.sync.feed.hear = () => {};
  device.network = async (config, send) => {
    if (config.data?.includes('Arrives')) await send();
    return cannedError(config, 500, 'internal');
  };
  for (const note of ['Arrives', 'Does not']) await device.add({ note });
  await queueComesTo('failed', 'failed');
  const failed = device.changes();
  const answers = () => Promise.all(failed.map((change) => device.sync.outbox.isOnServer(change)));
  expect(await answers()).toEqual(['unknown', 'unknown']);
  device.goOnline();
  expect(await answers()).toEqual(['yes', 'no']);
});

test('the outcome of a restore is told only once the server has answered', async () => {
  const { outbox } = device.sync;
  const deleted = await device.remove(id);
  await queueComesTo();
  await setRole('viewer');
  device.goOffline();
  await outbox.restoreEntry(fund, deleted);
  expect(await outbox.outcomeFor(id)).toBe('waiting');
  device.goOnline();
  await queueComesTo('failed');
  expect([await outbox.outcomeFor(id), device.entry(id).deleted]).toEqual(['stuck', true]);
  await setRole('editor');
  await outbox.retry(...device.unsent());
  await eventually(async () => expect(await outbox.outcomeFor(id)).toBe('sent'));
});
