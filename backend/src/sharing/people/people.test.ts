import { LIMITS } from '@fundbook/shared';
import { expect, test } from 'vitest';
import { duesFund } from '../../testing/dues';
import { serverForTests } from '../../testing/server';
import { outcome, race } from '../../testing/sharing';

const server = serverForTests();
const namesIn = (people) => people.map(({ name }) => name);

test('people are listed in natural order or by arrears, and searched', async () => {
  const { owner, at, ids, charge } = await duesFund(server, ['Flat 10', 'flat 2', 'Émile', 'Flat 1']);
  const list = async (query) =>
    namesIn(await owner.listAll(`${at}/people?today=2027-02-01&limit=2&${query}`));
  await charge(ids[0], '9', '2027-01-01');
  await charge(ids[1], '10', '2027-01-01');
  expect(await list('')).toEqual(['Amina', 'Émile', 'Flat 1', 'flat 2', 'Flat 10']);
  expect(await list('order=arrears')).toEqual(['flat 2', 'Flat 10', 'Amina', 'Émile', 'Flat 1']);
  expect(await list('q=1+FLAT')).toEqual(['Flat 1', 'Flat 10']);
});

test('a name is added once, takes no seat of the plan, and the limit refuses a list whole', async () => {
  const { owner, at, ids } = await duesFund(server, ['Flat 1']);
  expect(outcome(await owner.post(`${at}/people`, { name: ' flat  1' }))).toBe('409 taken');
  expect(outcome(await owner.post(`${at}/people`, { name: '\u200f' }))).toBe('400 invalid');
  const names = Array.from({ length: LIMITS.people }, (_, index) => `Flat ${index + 1}`);
  expect((await owner.post(`${at}/people-lists`, { names })).body.error.message).toMatch(/2,000/);
  const { items } = await owner.ok('POST', `${at}/people-lists`, { names: ['amina', ...names.slice(0, -1)] });
  expect(items.slice(0, 2).map(({ id }) => id)).toEqual([owner.id, ...ids]);
  expect(outcome(await owner.post(`${at}/people`, { name: 'One more' }))).toBe('400 invalid');
  expect((await owner.ok('GET', at)).memberCount).toBe(1);
});

test('an entry names any person or nobody, in filters, reports and exports', async () => {
  const {
    owner,
    fund,
    at,
    ids: [flat],
  } = await duesFund(server, ['Flat 1']);
  await owner.addEntry(fund, { kind: 'income', amount: '7', memberId: 'none' });
  const { id } = await owner.addEntry(fund, { kind: 'income', memberId: flat });
  await owner.ok('PATCH', `${at}/people/${flat}`, { name: 'The Mews' });
  expect(await owner.listAll(`${at}/entries?memberId=${flat}`)).toMatchObject([
    { id, memberName: 'The Mews' },
  ]);
  expect((await owner.ok('GET', `${at}/totals?memberId=none`)).income).toBe('7.00');
  const { rows } = await owner.ok('GET', `${at}/reports?group=member`);
  expect(rows.map(({ label }) => label)).toEqual(['The Mews', 'No one in particular']);
  expect(String(await owner.ok('GET', `${at}/export`))).toContain('The Mews');
});

test('someone with history is retired and not deleted, and a member is neither', async () => {
  const { owner, fund, at, ids, charge } = await duesFund(server, ['Charged', 'Holds cash', 'Paid', 'Typo']);
  await charge(ids[0], '5', '2027-01-01');
  await owner.addEntry(fund, { placeId: ids[1] });
  await owner.ok('DELETE', `/entries/${(await owner.addEntry(fund, { memberId: ids[2] })).id}?version=1`);
  for (const id of ids) await owner.ok('DELETE', `${at}/people/${id}`);
  expect((await owner.listAll(`${at}/people`)).map(({ retired }) => retired)).toEqual([
    false,
    true,
    true,
    true,
  ]);
  expect(outcome(await owner.delete(`${at}/people/${owner.id}`))).toBe('400 invalid');
  expect((await owner.ok('PATCH', `${at}/people/${ids[0]}`, { retired: false })).retired).toBe(false);
});

test('a personal invite makes one joiner that person, history and all', async () => {
  const {
    owner,
    fund,
    at,
    ids: [flat],
    setUp,
    pay,
    read,
  } = await duesFund(server, ['Flat 1']);
  await setUp([{ personId: flat, amount: '50' }]);
  await pay(flat, '50', '2027-01-05');
  const { code } = await owner.ok('POST', `${at}/invites`, { role: 'editor', personId: flat });
  const rivals = [await server.signUp('Bilal'), await server.signUp('Carla')];
  expect((await rivals[0].ok('GET', `/invites/${code}`)).personName).toBe('Flat 1');
  await owner.ok('POST', `/invites/${code}/join`);
  expect(await race(rivals.map((rival) => rival.post(`/invites/${code}/join`)))).toEqual([
    '200',
    '404 invite_invalid',
  ]);

  const { userId } = await read(flat);
  const joiner = rivals.find(({ id }) => id === userId);
  expect(outcome(await joiner.post(`/invites/${code}/join`))).toBe('200');
  expect(await owner.listAll(`${at}/invites`)).toEqual([]);
  expect(await joiner.addEntry(fund)).toMatchObject({
    memberId: flat,
    memberName: 'Flat 1',
    authorName: joiner.displayName,
  });
  await pay(joiner.id, '20', '2027-02-05');
  expect(await read(joiner.id)).toMatchObject({ id: flat, arrears: '130.00' });
  expect(await owner.listAll(`${at}/entries?memberId=${joiner.id}`)).toHaveLength(3);
  expect((await owner.ok('GET', `${at}/totals?memberId=${joiner.id}`)).income).toBe('70.00');
  expect((await owner.listAll(`${at}/members`))[1]).toMatchObject({
    displayName: joiner.displayName,
    paidIn: '70.00',
  });
  expect(namesIn(await owner.listAll(`${at}/people`))).toEqual(['Amina', 'Flat 1']);
  expect(outcome(await owner.post(`${at}/invites`, { role: 'viewer', personId: flat }))).toBe('400 invalid');
});

test('a flat passes to its next tenant, and the last one comes back as themselves', async () => {
  const {
    owner,
    fund,
    at,
    ids: [flat],
    read,
  } = await duesFund(server, ['Flat 1']);
  const [last, next] = [await server.signUp('Bilal'), await server.signUp('Carla')];
  for (const tenant of [last, next]) {
    const { code } = await owner.ok('POST', `${at}/invites`, { role: 'viewer', personId: flat });
    await tenant.ok('POST', `/invites/${code}/join`);
    if (tenant === last) await last.ok('DELETE', `${at}/members/${last.id}`);
  }
  await owner.admit(fund, last);
  expect([await read(flat), await read(last.id)]).toMatchObject([
    { name: 'Flat 1', userId: next.id },
    { id: last.id, name: 'Bilal' },
  ]);
});

test('a deleted account leaves its debt and no name', async () => {
  const {
    owner,
    at,
    ids: [typed, twin],
    charge,
    read,
  } = await duesFund(server, ['Bilal Haddad', 'B. Haddad']);
  await charge(typed, '50', '2027-01-01');
  await owner.ok('POST', `${at}/people/${twin}/merge`, { into: typed });
  const member = await server.signUp('Haddad');
  const { code } = await owner.ok('POST', `${at}/invites`, { role: 'viewer', personId: typed });
  await member.ok('POST', `/invites/${code}/join`);
  await member.ok('DELETE', '/account');

  expect(await read(typed)).toMatchObject({ name: 'Deleted user', arrears: '50.00' });
  const stored = ['people', 'events'].map((table) =>
    server.services.db.direct.selectFrom(table).selectAll().execute(),
  );
  expect(JSON.stringify([await Promise.all(stored), await owner.listAll(`${at}/activity`)])).not.toContain(
    'Haddad',
  );
  expect((await owner.ok('PATCH', `${at}/people/${typed}`, { name: 'Flat 1' })).name).toBe('Flat 1');
});
