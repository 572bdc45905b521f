import { toHundredths } from '@fundbook/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { duesFund } from '../../testing/dues';
import { addInBulk, serverForTests } from '../../testing/server';
import { outcome } from '../../testing/sharing';

const server = serverForTests();

test('a merge keeps every total', async () => {
  const anyFact = fc.record({
    what: fc.constantFrom('pay', 'spend', 'move', 'charge', 'rate'),
    who: fc.nat(1),
    other: fc.nat(2),
    amount: fc.integer({ min: 1, max: 200 }),
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-02-10', '2027-03-01', '2027-06-01'),
  });
  const property = fc.asyncProperty(fc.array(anyFact, { minLength: 8, maxLength: 14 }), async (facts) => {
    const { owner, fund, at, ids, setUp, pay, read } = await duesFund(server, [
      'Flat 1',
      'Flat one',
      'Flat 2',
    ]);
    const plan = await setUp([{ personId: ids[0], amount: '50' }]);
    for (const { what, who, other, amount, date } of facts) {
      const [personId, twinId] = [ids[who], ids[1 - who]];
      const side = (placeId) => ({ fundId: fund.id, placeId });
      await {
        pay: () => pay(personId, amount, date),
        spend: () => owner.addEntry(fund, { amount, date, memberId: ids[other], placeId: personId }),
        move: () =>
          owner.ok('POST', '/moves', {
            amount,
            date,
            from: side(other ? fund.id : twinId),
            to: side(personId),
          }),
        charge: () =>
          owner.ok('POST', `${at}/charges`, {
            label: 'Roof',
            date,
            lines: [
              { personId, amount },
              { personId: twinId, amount: other ? 7 : -amount },
            ],
          }),
        rate: () =>
          owner.ok('PATCH', `/dues/${plan.id}`, {
            rateChanges: [{ personId, amount: other && amount, from: date }],
          }),
      }[what]();
    }

    async function figures(...personIds) {
      const sums = [];
      for (const today of ['2027-01-01', '2027-02-28', '2028-01-01']) {
        const people = await Promise.all(personIds.map((id) => read(id, today)));
        for (const figure of ['charged', 'paid', 'arrears', 'pocket'])
          sums.push(people.reduce((sum, person) => sum + toHundredths(person[figure]), 0n));
      }
      const { totals } = await owner.ok('GET', `${at}/reports?group=member`);
      return { sums, totals, balance: (await owner.ok('GET', at)).balance, bystander: await read(ids[2]) };
    }
    const before = await figures(ids[0], ids[1]);
    expect(await owner.ok('POST', `${at}/people/${ids[0]}/merge`, { into: ids[1] })).toMatchObject({
      id: ids[1],
      name: 'Flat one',
    });
    expect(await figures(ids[1])).toEqual(before);
    const entries = await owner.listAll(`${at}/entries`);
    expect(JSON.stringify(entries)).not.toContain(ids[0]);
    expect(entries.filter(({ version }) => version !== 1)).toEqual([]);
  });
  await fc.assert(property, { seed: 20270109, numRuns: 10, endOnFailure: true });
});

test('an old id goes on naming the person, through a chain of merges and in a repeat', async () => {
  const {
    owner,
    fund,
    at,
    members: [member],
    ids: [first, second],
    read,
    eventTypes,
  } = await duesFund(server, ['A', 'B'], 'editor');
  const merge = (id, into) => owner.post(`${at}/people/${id}/merge`, { into });
  expect(outcome(await merge(member.id, owner.id))).toBe('400 invalid');
  expect(outcome(await merge(first, first))).toBe('400 invalid');
  for (const [id, into] of [
    [member.id, first],
    [first, second],
    [first, second],
  ])
    expect(outcome(await merge(id, into))).toBe('200');
  expect((await eventTypes()).filter((type) => type === 'people_merged')).toHaveLength(2);
  expect(await read(member.id)).toMatchObject({ id: second, userId: member.id });
  expect(await member.addEntry(fund, { memberId: first })).toMatchObject({
    memberId: second,
    memberName: 'B',
  });
  expect(outcome(await merge(second, owner.id))).toBe('400 invalid');
});

test('nobody sees a large merge half done, and devices are sent their totals afresh', async () => {
  const {
    owner,
    fund,
    at,
    ids: [from, into],
  } = await duesFund(server, ['A', 'B']);
  await addInBulk(server, owner, fund, Array(1200).fill({ memberId: from }));
  const feeds = (markers) => owner.ok('POST', '/feeds', { today: '2027-01-06', markers });
  const { marker } = (await feeds([])).started[0];

  let isDone = false;
  const merging = owner.ok('POST', `${at}/people/${from}/merge`, { into }).finally(() => (isDone = true));
  const count = async () => (await owner.ok('GET', `${at}/totals?memberId=${into}`)).count;
  while (!isDone) expect([0, 1200]).toContain(await count());
  await merging;
  expect(await count()).toBe(1200);
  const { totals } = (await feeds([marker])).changed[0];
  expect(totals.filter(({ dimension, grain }) => dimension === 'member' && grain === 'all')).toMatchObject([
    { key: into, expenseCount: 1200 },
  ]);
});
