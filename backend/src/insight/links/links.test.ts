import { shiftDay } from '@fundbook/shared';
import { describe, expect, test } from 'vitest';
import { deleteFunds } from '../../books/funds/erasing';
import { dayIn } from '../../common/clock';
import { duesFund } from '../../testing/dues';
import { readPage } from '../../testing/pages';
import { serverForTests } from '../../testing/server';
import { outcome } from '../../testing/sharing';

const server = serverForTests();
const today = () => dayIn('UTC', new Date());

async function visit({ path }, query = '', origin = server.origin) {
  const response = await fetch(origin + path + query, { headers: { accept: 'text/html' } });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    ...readPage(await response.text()),
  };
}

async function court() {
  const books = await duesFund(server, ['Zubaida', 'Quentin'], 'editor');
  const { owner, fund, at, ids, charge, pay } = books;
  await owner.ok('PATCH', at, { description: 'Private description' });
  const place = await owner.ok('POST', `${at}/places`, { name: 'Private account 1234' });
  const secrets = {
    beneficiary: 'Private beneficiary',
    note: 'Private note',
    invoiceNo: 'Private invoice',
    placeId: place.id,
  };
  await charge(ids[0], '200', '2020-01-01');
  await charge(ids[1], '777', '2020-01-01');
  await pay(ids[0], '50', today(), secrets);
  await pay(ids[1], '31.41', today(), secrets);
  const lineItems = [{ product: 'Private product', qty: '1', unitPrice: '20' }];
  await owner.addEntry(fund, {
    ...secrets,
    date: today(),
    placeId: ids[1],
    lineItems,
    shares: ids.map((personId) => ({ personId, weight: '1' })),
  });
  return { ...books, makeLink: (body) => owner.ok('POST', `${at}/links`, body) };
}

test("a fund's page holds no name, note or id, loads nothing, and keeps its address to itself", async () => {
  const { owner, fund, at, ids, makeLink } = await court();
  expect(await owner.listAll(`${at}/links`)).toEqual([]);
  const link = await makeLink();
  expect(link.path).toMatch(/^\/api\/view\/[a-z2-9]{26}$/);
  const page = await visit(link, `?entries=true&arrears=true&memberId=${ids[0]}&from=${today()}`);
  expect(page.html).toBe((await visit(link)).html);
  expect(page.tables.Summary.at(-1)).toEqual(['Closing balance', '61.41']);
  expect(page.html).not.toMatch(/Private|Zubaida|Quentin|Amina|Member 1|31\.41|[\da-f]{8}-[\da-f]{4}/);
  expect(page.addresses).toEqual([]);
  expect(page.headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src 'unsafe-inline';/),
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
    'cache-control': 'no-store',
  });
  expect(JSON.stringify(await owner.listAll(`${at}/activity`))).not.toContain(link.path.slice(-26));

  await owner.addEntry(fund, {
    kind: 'income',
    amount: '9',
    date: shiftDay(`${today().slice(0, 4)}-01-01`, -1),
  });
  const [earlier] = (await visit(link)).addresses;
  const lastYear = await visit(link, earlier);
  expect([lastYear.tables.Summary.at(-1)[1], lastYear.addresses]).toEqual(['9.00', ['?yearsBack=0']]);
});

test("a person's page holds their own account and nobody else's, as of the day where they live", async () => {
  const { ids, makeLink, pay } = await court();
  const page = await visit(await makeLink({ personId: ids[0] }), `?memberId=${ids[1]}`);
  expect(page.text).toMatch(/Zubaida.*Amount due \$160\.00/);
  expect(page.html).not.toMatch(/Private|Quentin|Amina|31\.41|777\.00|61\.41|[\da-f]{8}-[\da-f]{4}/);

  await pay(ids[0], '160', dayIn('Pacific/Kiritimati', new Date()));
  for (const [timeZone, due] of [
    ['Pacific/Kiritimati', '$0.00'],
    ['Pacific/Pago_Pago', expect.not.stringMatching(/^\$0/)],
  ])
    expect(
      /Amount due (\S+)/.exec((await visit(await makeLink({ personId: ids[0], timeZone }))).text)[1],
    ).toEqual(due);
});

test('a link follows its person through a merge, and ends with them, with the fund, or when revoked', async () => {
  const { owner, fund, at, ids, makeLink, eventTypes } = await court();
  const passer = await owner.ok('POST', `${at}/people`, { name: 'Passer-by' });
  const [ofFund, revoked, merged, deleted] = [
    await makeLink(),
    await makeLink(),
    await makeLink({ personId: ids[0] }),
    await makeLink({ personId: passer.id }),
  ];
  await owner.ok('POST', `${at}/people/${ids[0]}/merge`, { into: ids[1] });
  await owner.ok('DELETE', `${at}/people/${passer.id}`);
  await owner.ok('DELETE', `/links/${revoked.id}`);
  expect((await eventTypes())[0]).toBe('link_revoked');
  expect(await owner.listAll(`${at}/links?limit=1`)).toEqual([{ ...merged, personId: ids[1] }, ofFund]);
  for (const id of ids)
    expect(await owner.listAll(`${at}/links?personId=${id}`)).toMatchObject([{ id: merged.id }]);
  expect((await visit(merged)).text).toMatch(/Quentin.*Amount due \$915\.59/);
  for (const body of [{ personId: passer.id }, { personId: 'none' }, { timeZone: 'Mars/Olympus' }])
    expect(outcome(await owner.post(`${at}/links`, body))).toBe('400 invalid');

  const { status, html, text } = await visit({ path: '/api/view/%00' });
  expect([status, text]).toEqual([404, expect.stringContaining('ask the treasurer')]);
  for (const link of [revoked, deleted]) expect(await visit(link)).toMatchObject({ status, html });
  await server.services.db.write((tx) => deleteFunds(tx, owner.id, [fund.id]));
  for (const link of [ofFund, merged]) expect(await visit(link)).toMatchObject({ status, html });
});

describe('with a low limit on requests', () => {
  const limited = serverForTests({ RATE_LIMIT_PER_MINUTE: '5' });

  test('good and bad links share it, and the refusal is a page', async () => {
    const owner = await limited.signUp();
    const link = await owner.ok('POST', `/funds/${(await owner.createFund()).id}/links`);
    const pages = [];
    for (const query of ['', 'x', '', 'x', '', '']) pages.push(await visit(link, query, limited.origin));
    expect(pages.map(({ status }) => status)).toEqual([200, 404, 200, 404, 200, 429]);
    expect(pages[5]).toMatchObject({
      text: expect.stringContaining('5 a minute'),
      headers: { 'retry-after': expect.any(String) },
    });
  });
});
