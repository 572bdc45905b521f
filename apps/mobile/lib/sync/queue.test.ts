import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { serverForTests } from '../../../../backend/src/testing/server';
import { cannedError, eventually, simulatedDevice } from '@/testing/simulated-device';
import { failureText } from './failure-text';

const server = serverForTests();
const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();
const withPhoto = (bytes = photo) => ({ added: [bytes], removedIds: [] });

let owner, editor, fund, device;
beforeEach(async () => {
  [owner, editor] = [await server.signUp(), await server.signUp('Bilal')];
  fund = await owner.createFund();
  await owner.admit(fund, editor);
  device = await simulatedDevice(server.origin, editor, fund);
});

const onServer = () => owner.listAll(`/funds/${fund.id}/entries`);
const drained = () => eventually(() => expect(device.changes()).toEqual([]));
const states = () => device.unsent().map(({ status }) => status.state);
const isWrite = (config) => Boolean(config.headers['Idempotency-Key']);

async function syncedEntry(fields) {
  const { id } = await device.add(fields);
  await drained();
  return id;
}

describe('sending', () => {
  test('offline, a create and two edits count at once, survive a restart, and all arrive', async () => {
    await eventually(() => expect(device.isFundStored()).toBe(true));
    device.goOffline();
    const { id } = await device.add({ amount: '5.00' }, withPhoto());
    await device.edit(id, { amount: '7.00' });
    await device.edit(id, { note: 'Roof' });
    await device.restart();
    expect([device.balance(), device.entry(id).isWaiting]).toEqual(['-7.00', true]);
    device.goOnline();
    await drained();
    expect(await onServer()).toMatchObject([
      { amount: '7.00', note: 'Roof', version: 3, receipts: [{ status: 'uploaded' }] },
    ]);
    expect(device.images.size).toBe(0);
  });

  test('a lost reply to each kind of write takes effect once, with no conflict', async () => {
    const tried = new Set();
    device.network = async (config, send) => {
      const key = config.headers['Idempotency-Key'];
      if (config.url === '/feeds' && !tried.has('asking allowed')) throw new Error('Dropped');
      const reply = await send();
      if (!key || tried.has(key)) return reply;
      tried.add(key);
      throw new Error('Lost');
    };
    const { id } = await device.add({}, withPhoto());
    await device.edit(id, { amount: '3.00' });
    await device.sync.outbox.restoreEntry(fund, await device.remove(id));
    await eventually(() => expect(device.unsent()).toEqual([]));
    tried.add('asking allowed');
    device.sync.resume();
    await drained();
    expect(await onServer()).toMatchObject([{ amount: '3.00', version: 4, receipts: [{}] }]);

    await device.edit(id, {}, { added: [], removedIds: [device.entry(id).receipts[0].id] });
    await drained();
    expect(await onServer()).toMatchObject([{ version: 4, receipts: [] }]);
  });

  test('no answer, a 401, a 429, a 502, a 503 and a 504 use up no attempt, however long they last', async () => {
    const obstacles = [
      ...Array(6).fill(() => Promise.reject(new Error('Offline'))),
      ...Array(6).fill((config) => cannedError(config, 429, 'rate_limited', { 'retry-after': '1' })),
      ...[502, 503, 504].flatMap((status) =>
        Array(6).fill((config) => cannedError(config, status, 'unavailable')),
      ),
      ...Array(12).fill((config) => cannedError(config, 401, 'unauthenticated')),
    ];
    const attempts = [];
    device.network = async (config, send) => {
      if (!isWrite(config)) return send();
      attempts.push(device.changes()[0].attempts);
      return (obstacles.shift() ?? send)(config);
    };
    await syncedEntry();
    expect(attempts).toEqual(Array(43).fill(0));
  });

  test('five real failures mark a change failed; it stops counting and holds back only its own entry', async () => {
    let failures = 0;
    device.network = async (config, send) =>
      config.data?.includes('"13.00"') && ++failures ? cannedError(config, 500, 'internal') : send();
    const { id } = await device.add({ amount: '13.00' });
    await device.edit(id, { note: 'Later' });
    await device.add({ amount: '2.00' });
    await eventually(() => expect(states()).toEqual(['failed', 'waiting']));
    expect([failures, device.balance(), device.unsent()[0].status.reason]).toEqual([
      5,
      '-2.00',
      'Refused: internal',
    ]);

    device.goOnline();
    await device.sync.outbox.retry(device.unsent()[0]);
    await drained();
    expect(await onServer()).toMatchObject([{ amount: '13.00', note: 'Later' }, { amount: '2.00' }]);
  });

  test('an upload that a reachable server never answers waits, and lets entries through', async () => {
    device.network = (config, send) =>
      config.url.endsWith('/receipts') ? Promise.reject(new Error('Reset')) : send();
    await device.add({}, withPhoto());
    await device.add({ amount: '2.00' });
    await eventually(() =>
      expect(device.unsent()).toMatchObject([
        { table: 'receipts', attempts: 0, status: { state: 'waiting' } },
      ]),
    );
    expect(await onServer()).toHaveLength(2);
    device.goOnline();
    await drained();
    expect((await onServer())[1].receipts).toHaveLength(1);
  });

  test('correcting a change that the server choked on sends only the correction', async () => {
    device.network = async (config, send) =>
      config.data?.includes?.('Poison') ? cannedError(config, 500, 'internal') : send();
    const entry = await device.add({ note: 'Poison' }, withPhoto());
    await eventually(() => expect(states()).toEqual(['failed', 'waiting']));
    await device.sync.outbox.revise(fund, entry, { ...entry, note: 'Fine' });
    await drained();
    expect(await onServer()).toMatchObject([{ note: 'Fine', version: 1, receipts: [{}] }]);
  });

  test('figures that could not be read are read again once the server recovers', async () => {
    await syncedEntry();
    let refusals = 0;
    device.network = async (config, send) =>
      config.url === '/feeds' && refusals++ < 6 ? cannedError(config, 503, 'unavailable') : send();
    device.kill();
    await owner.addEntry(fund, { amount: '50' });
    await device.restart();
    await eventually(() => expect(device.balance()).toBe('-60.00'));
  });

  test('a change that cannot be stored is refused, and is neither shown nor sent', async () => {
    device.storageLimit = 0;
    await expect(device.add({}, withPhoto())).rejects.toThrow('could not be stored');
    expect([device.changes(), device.balance(), device.images.size]).toEqual([[], '0.00', 0]);
  });

  test('records that cannot be read are set aside and kept, and the others are sent', async () => {
    device.goOffline();
    await device.add({});
    const [sound] = [...device.stored].flatMap(([key, json]) => (key.includes('.change.') ? json : []));
    const records = ['{"format":1,', 'null', '{"format":99}', sound.replace('"10.00"', '"ten"')].map(
      (text, index) => ({ key: `fundbook.change.${editor.id}.odd${index}`, text }),
    );
    for (const { key, text } of records) device.stored.set(key, text);
    await device.restart();
    device.goOnline();
    await drained();
    expect([device.sync.unreadable.getState(), device.balance()]).toEqual([records, '-10.00']);
    expect(records.map(({ key }) => device.stored.get(key))).toEqual(records.map(({ text }) => text));
  });
});

describe('refusals', () => {
  test.each([
    [403, 'a_code_of_the_future'],
    [404, 'not_found'],
  ])("a %i %s fails at once, in the server's own words", async (status, code) => {
    device.network = async (config, send) => (isWrite(config) ? cannedError(config, status, code) : send());
    await device.add({});
    await eventually(() =>
      expect(device.unsent()).toMatchObject([{ attempts: 1, status: { reason: `Refused: ${code}` } }]),
    );
  });

  test('after a demotion the change fails at once, and can be corrected once the role is back', async () => {
    device.goOffline();
    const { id } = await device.add({ note: 'Typed with care' }, withPhoto());
    await owner.ok('PATCH', `/funds/${fund.id}/members/${editor.id}`, { role: 'viewer' });
    device.goOnline();
    await eventually(() => expect(states()).toEqual(['failed', 'waiting']));
    const [failed] = device.unsent();
    expect(failed).toMatchObject({
      attempts: 1,
      status: { reason: expect.stringContaining('You are a viewer') },
    });

    await owner.ok('PATCH', `/funds/${fund.id}/members/${editor.id}`, { role: 'editor' });
    await device.sync.outbox.revise(fund, failed.payload.entry, { ...failed.payload.entry, amount: '4.00' });
    await drained();
    expect(await onServer()).toMatchObject([{ id, amount: '4.00', note: 'Typed with care', receipts: [{}] }]);
  });

  test('after a removal the fund leaves the cache, and what was typed stays until it is discarded', async () => {
    device.goOffline();
    await device.add({ note: 'Mine' }, withPhoto());
    await owner.ok('DELETE', `/funds/${fund.id}/members/${editor.id}`);
    device.goOnline();
    await eventually(() =>
      expect(failureText(device.unsent()[0])).toBe('You are no longer a member of Home.'),
    );
    await eventually(() =>
      expect(device.stored.get(`fundbook.cache.${editor.id}`) ?? fund.id).not.toContain(fund.id),
    );
    expect(device.unsent()[0].payload.entry.note).toBe('Mine');
    await device.sync.outbox.discard(device.unsent()[0]);
    expect([device.stored.size, device.images.size]).toEqual([1, 0]);
  });

  test('an amount queued in one currency is not booked in another', async () => {
    device.goOffline();
    await device.add({ amount: '100.00' });
    await owner.ok('PATCH', `/funds/${fund.id}`, { currency: 'JPY' });
    device.goOnline();
    await eventually(() => expect(device.unsent()[0].status.reason).toContain('now kept in JPY, not USD'));
    expect(await onServer()).toEqual([]);
  });

  test('an entry saved just before a removal is not reported as failed', async () => {
    device.network = async (config, send) => {
      if (!isWrite(config)) throw new Error('Offline');
      const reply = await send();
      if (reply.status === 404) device.network = (_config, send) => send();
      if (reply.status !== 201) return reply;
      await owner.ok('DELETE', `/funds/${fund.id}/members/${editor.id}`);
      throw new Error('Lost');
    };
    await device.add({});
    await eventually(() => expect(device.unsent()).toEqual([]));
    expect(await onServer()).toHaveLength(1);
  });

  test('an image that the server cannot read fails by itself, and holds nothing back', async () => {
    const { id } = await device.add({}, withPhoto(Buffer.from('not an image')));
    await device.edit(id, { amount: '1.00' });
    await eventually(() => expect(states()).toEqual(['failed']));
    expect(await onServer()).toMatchObject([{ amount: '1.00', receipts: [] }]);
  });
});

describe('conflicts', () => {
  async function collide(theirs, mine) {
    const id = await syncedEntry({ amount: '10.00', note: 'Old' });
    device.goOffline();
    await mine(id);
    await theirs(id);
    device.goOnline();
    return id;
  }
  const theyEdit = (fields) => (id) => owner.ok('PATCH', `/entries/${id}`, { version: 1, ...fields });
  const theyDelete = (id) => owner.ok('DELETE', `/entries/${id}?version=1`);
  const inConflict = () => eventually(() => expect(states()[0]).toBe('conflict'));

  test("the server's copy stands, and re-applying sends only the user's own fields", async () => {
    const id = await collide(theyEdit({ amount: '20' }), async (id) => {
      await device.edit(id, { note: 'Mine' });
      await device.edit(id, { invoiceNo: 'A-1' });
    });
    await inConflict();
    await eventually(() => expect([device.balance(), device.entry(id).note]).toEqual(['-20.00', 'Old']));
    await device.sync.outbox.reapply(id);
    await drained();
    expect(await onServer()).toMatchObject([{ amount: '20.00', note: 'Mine', invoiceNo: 'A-1', version: 3 }]);
  });

  test('an overtaken edit stops counting as soon as the newer version is read, even if it cannot be sent', async () => {
    const id = await syncedEntry({ amount: '10.00' });
    device.network = async (config, send) =>
      isWrite(config) ? cannedError(config, 429, 'rate_limited', { 'retry-after': '1' }) : send();
    await device.edit(id, { amount: '15.00' });
    await theyEdit({ amount: '20' })(id);
    await eventually(() => expect([states(), device.balance()]).toEqual([['conflict'], '-20.00']));
  });

  test("re-applying keeps the other person's correction to another line", async () => {
    const lines = (bulbs, hours) => [
      { product: 'Bulb', qty: bulbs, unitPrice: '15.25' },
      { product: 'Labour', qty: hours, unitPrice: '49.50' },
    ];
    const id = await syncedEntry({ amount: '442.84', lineItems: lines('2', '8.33') });
    device.goOffline();
    await device.edit(id, { amount: '458.09', lineItems: lines('3', '8.33') });
    await theyEdit({ lineItems: lines('2', '8') })(id);
    device.goOnline();
    await inConflict();
    await device.sync.outbox.reapply(id);
    await drained();
    expect(await onServer()).toMatchObject([{ amount: '441.75', lineItems: lines('3', '8') }]);
  });

  test('a re-applied amount replaces line items that someone added', async () => {
    const lineItems = [{ product: 'Bulb', qty: '1', unitPrice: '99' }];
    const id = await collide(theyEdit({ lineItems }), (id) => device.edit(id, { amount: '11.00' }));
    await inConflict();
    await device.sync.outbox.reapply(id);
    await drained();
    expect(await onServer()).toMatchObject([{ amount: '11.00', lineItems: [] }]);
  });

  test('re-applying an edit to an entry that someone deleted restores it first', async () => {
    const id = await collide(theyDelete, (id) => device.edit(id, { amount: '11.00' }));
    await inConflict();
    await device.sync.outbox.reapply(id);
    await drained();
    expect(await onServer()).toMatchObject([{ amount: '11.00', version: 4 }]);
  });

  test('discarding an edit also drops the changes to receipts that came with it', async () => {
    const { id } = await device.add({}, withPhoto());
    await drained();
    const { receipts } = device.entry(id);
    device.goOffline();
    await device.edit(id, { amount: '11.00' }, { added: [photo], removedIds: [receipts[0].id] });
    await theyEdit({ note: 'Theirs' })(id);
    device.goOnline();
    await inConflict();
    await device.sync.outbox.discard(device.unsent()[0]);
    expect([device.changes(), device.images.size]).toEqual([[], 0]);
    expect(await onServer()).toMatchObject([{ amount: '10.00', receipts }]);
  });

  test('undoing a deletion that is in conflict drops it', async () => {
    let deleted;
    await collide(theyEdit({ amount: '20' }), async (id) => (deleted = await device.remove(id)));
    await inConflict();
    await device.sync.outbox.restoreEntry(fund, deleted);
    expect(device.changes()).toEqual([]);
    await eventually(() => expect(device.balance()).toBe('-20.00'));
  });

  test('two people deleting one entry move the balance once, with nothing to decide', async () => {
    await collide(theyDelete, (id) => device.remove(id));
    await drained();
    await eventually(() => expect(device.balance()).toBe('0.00'));
  });
});
