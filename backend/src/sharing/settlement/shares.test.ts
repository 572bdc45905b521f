import { equalShares } from '@fundbook/shared';
import { expect, test } from 'vitest';
import { addInBulk, serverForTests } from '../../testing/server';
import { flatShare } from '../../testing/shares';
import { outcome } from '../../testing/sharing';

const server = serverForTests();
const amountsOf = ({ shares }) => shares.map(({ amount }) => amount).join(' ');

test('shares are charges that follow their entry, and leave out whoever joins later', async () => {
  const {
    owner,
    mates: [, ben],
    fund,
    at,
    spend,
    read,
    pay,
    duesCategory,
  } = await flatShare(server);
  const { id } = await spend(owner, '90', { date: '2027-01-20' });
  await spend(owner, '30', { date: '2027-01-08' });
  await spend(owner, '300', { date: '2027-04-16' });
  expect((await duesCategory()).name).toBe('Dues');
  expect(await read(ben.id)).toMatchObject({ charged: '40.00', arrears: '40.00', owingSince: '2027-01-08' });
  await pay(ben.id, '10', '2027-02-01');
  expect(await read(ben.id)).toMatchObject({ arrears: '30.00', owingSince: '2027-01-20' });

  const late = await owner.admit(fund, await server.signUp());
  const edit = async (edits) => (await owner.ok('PATCH', `/entries/${id}`, edits)).entry;
  expect(amountsOf(await edit({ version: 1, amount: '0.05', date: '2027-03-09' }))).toBe('0.02 0.02 0.01');
  expect(await read(ben.id)).toMatchObject({ arrears: '0.02', owingSince: '2027-03-09' });
  expect((await read(late.id)).charged).toBe('0.00');
  expect(await owner.listAll(`${at}/entries?sharedBy=${late.id}`)).toEqual([]);
  expect(await owner.ok('GET', `${at}/totals?sharedBy=${ben.id}`)).toMatchObject({
    count: 3,
    expense: '330.05',
  });

  await owner.ok('DELETE', `/entries/${id}?version=2`);
  expect((await read(ben.id)).arrears).toBe('0.00');
  await owner.ok('POST', `/entries/${id}/restore`, { version: 3 });
  expect(amountsOf(await edit({ version: 4, shares: [{ personId: ben.id, weight: 2.5 }] }))).toBe('0.05');
  expect((await edit({ version: 5, kind: 'income' })).shares).toEqual([]);
  const [latest] = await owner.listAll(`/entries/${id}/history`);
  expect(latest.previous.shares).toEqual([{ personId: ben.id, weight: '2.5' }]);
});

test('shares that cannot be are refused by their field', async () => {
  const { owner, at } = await flatShare(server);
  const own = { personId: owner.id, weight: 1 };
  for (const [fields, field, words] of [
    [{ shares: [own, own] }, 'shares', /twice/],
    [{ shares: [{ ...own, weight: 0 }] }, 'shares.0.weight', /more than 0/],
    [
      { shares: [own, { personId: (await server.signUp()).id, weight: 1 }] },
      'shares.1.personId',
      /in this fund/,
    ],
    [{ shares: equalShares(['none']) }, 'shares.0.personId', /in this fund/],
    [{ shares: Array(201).fill(own) }, 'shares', /200/],
    [{ shares: [own], kind: 'income' }, 'shares', /Only an expense/],
    [{ shares: [own], nature: 'opening' }, 'shares', /Only an expense/],
  ]) {
    const { body } = await owner.post(`${at}/entries`, {
      kind: 'expense',
      amount: '9',
      date: '2027-01-05',
      ...fields,
    });
    expect(body.error.fields).toEqual({ [field]: expect.stringMatching(words) });
  }
});

test('a merge hands over every share, and one who has shares cannot be deleted or, once they are closed, merged', async () => {
  const {
    owner,
    fund,
    at,
    ids: [twin, guest],
    read,
  } = await flatShare(server, ['Amina again', 'Guest']);
  const input = {
    kind: 'expense',
    amount: '0.05',
    date: '2027-02-05',
    shares: equalShares([twin, owner.id, guest]),
  };
  await addInBulk(server, owner, fund, Array(300).fill(input));
  const merge = () => owner.post(`${at}/people/${twin}/merge`, { into: owner.id });
  await owner.ok('PATCH', at, { closedThrough: '2027-02-05' });
  expect(outcome(await merge())).toBe('403 period_closed');
  await owner.ok('PATCH', at, { closedThrough: '2027-02-04' });
  expect(outcome(await merge())).toBe('200');

  // As from a device that has not heard of the merge.
  const queued = await owner.addEntry(fund, input);
  expect(queued.shares).toMatchObject([
    { personId: owner.id, amount: '0.04' },
    { personId: guest, amount: '0.01' },
  ]);
  expect((await read(owner.id)).charged).toBe('12.04');
  await owner.ok('DELETE', `${at}/people/${guest}`);
  expect(await read(guest)).toMatchObject({ retired: true, charged: '3.01' });
});
