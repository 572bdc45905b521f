import { expect, test } from 'vitest';
import { SIGN_UPS, spendAttempt } from '../../src/common/attempts';
import { PASSWORD, imageForm } from '../../src/testing/client';
import { noisyPhoto } from '../../src/testing/installation';
import { LISTING } from '../../src/testing/market';
import { requestHead, sendRaw } from '../../src/testing/raw-http';
import { serverForTests } from '../../src/testing/server';

const server = serverForTests({ TRUST_PROXY: '127.0.0.1' });
const from = (address) => ({ 'x-forwarded-for': address });
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

function expectRateLimited({ status, body, headers }, limit) {
  expect([status, body.error.code]).toEqual([429, 'rate_limited']);
  expect(body.error.message).toContain(limit);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
}

test('each field takes its limit, and names it one step past', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const entry = (fields) =>
    owner.post(`/funds/${fund.id}/entries`, { kind: 'income', amount: '1', date: '2027-01-05', ...fields });
  const line = (product) => ({ product, qty: '1', unitPrice: '1' });
  // Counted in characters, of which this one takes two UTF-16 units.
  const texts = (most) => ['😀'.repeat(most), '😀'.repeat(most + 1), most.toLocaleString('en')];
  const limits = [
    [(amount) => entry({ amount }), '999999999999.99', '1000000000000.00', '999,999,999,999.99'],
    [(date) => entry({ date }), '1900-01-01', '1899-12-31', '1900-01-01'],
    [(date) => entry({ date }), '2100-12-31', '2101-01-01', '2100-12-31'],
    [(note) => entry({ note }), ...texts(2000)],
    [(beneficiary) => entry({ beneficiary }), ...texts(120)],
    [(invoiceNo) => entry({ invoiceNo }), ...texts(60)],
    [(product) => entry({ lineItems: [line(product)] }), ...texts(120)],
    [(count) => entry({ lineItems: Array(count).fill(line('Bulb')) }), 200, 201, '200'],
    [(description) => owner.patch(`/funds/${fund.id}`, { description }), ...texts(2000)],
    [(name) => owner.post(`/funds/${fund.id}/categories`, { name }), ...texts(60)],
    [(area) => owner.post('/listings', { ...LISTING, area }), ...texts(120)],
    [(limit) => owner.get(`/funds/${fund.id}/entries?limit=${limit}`), 200, 201, '200'],
  ];
  for (const [send, most, past, named] of limits) {
    expect((await send(most)).status, named).toBeLessThan(300);
    expect(await send(past)).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(named) } },
    });
  }
});

test('text that grows when it is folded for search still fits every index', async () => {
  const owner = await server.signUp();
  // Each of these musical notes becomes three characters, or twelve bytes.
  const longest = (length) =>
    Array.from({ length }, (_, index) => String.fromCodePoint(0x1d160 + ((index * index) % 5))).join('');
  const lineItems = [{ product: longest(120), qty: '1', unitPrice: '1' }];
  expect(
    await owner.addEntry(await owner.createFund(), { beneficiary: longest(120), lineItems }),
  ).toMatchObject({ amount: '1.00' });
  expect(
    (await server.anonymous.post('/auth/signup', { identifier: longest(254), password: PASSWORD })).status,
  ).toBe(201);
});

test('a fund has at most 500 categories, and a page has 50 unless more are asked for', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const path = `/funds/${fund.id}/categories`;
  const filler = (index) => ({
    id: `${fund.id}-${index}`,
    fundId: fund.id,
    name: `${index}`,
    nameKey: `${index}`,
    kind: 'both',
    position: 100 + index,
  });
  await server.services.db.direct
    .insertInto('categories')
    .values(await times(490, filler))
    .execute();
  const answers = await times(6, (index) => owner.post(path, { name: `Last ${index}` }));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 400, 400, 400]);
  expect(answers.find(({ status }) => status === 400).body.error.message).toContain('500');

  await times(51, () => owner.addEntry(fund));
  expect((await owner.ok('GET', `/funds/${fund.id}/entries`)).items).toHaveLength(50);
});

test('a JSON body can have 256 KiB and an image 5 MB, and a far larger one is refused unread', async () => {
  const owner = await server.signUp();
  const padded = (bytes) => owner.patch('/account', { pad: 'x'.repeat(bytes - '{"pad":""}'.length) });
  expect((await padded(256 * 1024)).status).toBe(200);
  const tooLarge = (limit) => ({
    status: 413,
    body: { error: { code: 'too_large', message: expect.stringContaining(limit) } },
  });
  const announce = (line, type, length) =>
    sendRaw(
      server.origin,
      requestHead(line, {
        authorization: `Bearer ${owner.accessToken}`,
        'content-type': type,
        'content-length': length,
      }),
    );
  expect(await announce('PATCH /api/account', 'application/json', 256 * 1024 + 1)).toMatchObject(
    tooLarge('256 KiB'),
  );

  const path = `/entries/${(await owner.addEntry(await owner.createFund())).id}/receipts`;
  const photo = await noisyPhoto();
  const upload = (bytes) => owner.post(path, imageForm(Buffer.concat([photo], bytes)));
  expect((await upload(5 * 1024 * 1024)).status).toBe(201);
  expect(await upload(5 * 1024 * 1024 + 1)).toMatchObject(tooLarge('5 MB'));
  expect(await announce(`POST /api${path}`, 'multipart/form-data; boundary=x', 1e9)).toMatchObject(
    tooLarge('5 MB'),
  );
});

test('ten wrong passwords, recovery codes or invite codes stop an address, and no other', async () => {
  const person = await server.signUp();
  const { identifier } = person;
  const guesses = [
    (address) => person.post('/auth/signin', { identifier, password: 'a guess' }, from(address)),
    (address) =>
      person.post('/auth/recover', { identifier, recoveryCode: 'AAAA', password: PASSWORD }, from(address)),
    (address) => person.post('/invites/AAAAAAAA/join', undefined, from(address)),
  ];
  for (const guess of guesses) {
    // All of these are one IPv6 network.
    for (const { status } of await times(10, (index) => guess(`2001:db8::${index}`)))
      expect([401, 404]).toContain(status);
    expectRateLimited(await guess('2001:db8::ff'), '10 in 15 minutes');
    for (const other of ['2001:db8:1::1', 'unknown'])
      expect([401, 404]).toContain((await guess(other)).status);
  }
});

test('a burst of right passwords locks nobody out afterwards', async () => {
  const { identifier } = await server.signUp();
  const signIn = () => server.anonymous.post('/auth/signin', { identifier, password: PASSWORD });
  await times(40, signIn);
  expect((await signIn()).status).toBe(200);
});

test('an address has 200 sign-ups an hour', async () => {
  const address = '192.0.2.7';
  await times(199, () => spendAttempt({ ...server.services, address }, SIGN_UPS));
  const signUp = (identifier) =>
    server.anonymous.post('/auth/signup', { identifier, password: PASSWORD }, from(address));
  expect((await signUp('last')).status).toBe(201);
  expectRateLimited(await signUp('late'), '200 in 60 minutes');
  server.advanceClock(60 * 60_000);
  expect((await signUp('late')).status).toBe(201);
});
