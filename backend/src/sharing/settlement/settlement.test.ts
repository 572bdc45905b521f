import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay } from '../../testing/arbitraries';
import { serverForTests } from '../../testing/server';
import { flatShare } from '../../testing/shares';
import { outcome, race } from '../../testing/sharing';

const server = serverForTests();
const cents = (amount) => BigInt(amount.replace('.', ''));
const CLEARED = { arrears: '0.00', pocket: '0.00', owingSince: null };

test('one of three flatmates pays 100; the others pay them 33.33 each, the expense is still 100 and the balance 0', async () => {
  const { owner, members, at, spend, propose, settle, everyone, eventTypes } = await flatShare(server);
  const { shares } = await spend(owner, '100');
  expect(shares.map(({ amount }) => amount)).toEqual(['33.34', '33.33', '33.33']);
  const { payments } = await propose();
  expect(payments).toEqual(
    members
      .map(({ id }) => id)
      .sort()
      .map((fromId) => ({ fromId, toId: owner.id, amount: '33.33' })),
  );

  const [before, told] = [await everyone(), await eventTypes()];
  const { status, body } = await settle({ payments });
  expect([status, body.payments]).toEqual([201, payments]);
  expect(await everyone()).toMatchObject([CLEARED, CLEARED, CLEARED]);
  expect(await owner.ok('GET', `${at}/totals`)).toMatchObject({ expense: '100.00', net: '0.00' });
  expect((await owner.ok('GET', at)).balance).toBe('0.00');
  expect((await propose()).payments).toEqual([]);
  expect(await eventTypes()).toEqual(['settlement_recorded', ...told]);

  await owner.ok('POST', `${at}/undo`, { revision: body.revision });
  expect(await everyone()).toEqual(before);
});

test('a payment is recorded once, though payer and payee both record it', async () => {
  const {
    owner,
    members: [ben],
    spend,
    propose,
    settle,
    read,
  } = await flatShare(server);
  await spend(owner, '90');
  const { revision } = await propose();
  const paying = (amount) => ({ payments: [{ fromId: ben.id, toId: owner.id, amount }] });
  expect(await race([owner, ben].map((by) => settle({ ...paying('10'), revision }, by)))).toEqual([
    '201',
    '409 taken',
  ]);
  expect(outcome(await settle({ ...paying('10'), date: '2027-04-14' }))).toBe('409 taken');
  expect(await race([owner, ben].map((by) => settle(paying('20'), by)))).toEqual(['201', '400 invalid']);
  expect(await read(ben.id)).toMatchObject(CLEARED);
  expect((await propose()).payments).toMatchObject([{ toId: owner.id, amount: '30.00' }]);
});

test('a refusal names its cause and records none of the payments', async () => {
  const {
    owner,
    members: [ben, cy],
    at,
    spend,
    settle,
  } = await flatShare(server);
  await spend(owner, '90');
  const { revision } = await owner.ok('PATCH', at, { closedThrough: '2027-01-31' });
  const good = { fromId: ben.id, toId: owner.id, amount: '30' };
  for (const [body, words] of [
    [{ payments: [good, { ...good, fromId: cy.id, amount: '30.01' }] }, /Member 2.? owes, which is .?30\.00/],
    [{ payments: [good, { ...good, fromId: null, toId: cy.id }] }, /is owed, which is .?0\.00/],
    [{ payments: [good, { ...good, fromId: 'nobody' }] }, /person in this fund/],
    [{ payments: [{ ...good, toId: ben.id }] }, /someone else/],
    [{ payments: [good], placeId: cy.id }, /place of this fund/],
    [{ payments: [good], date: '2027-01-31' }, /closed/],
    [{ payments: Array(1001).fill(good) }, /1,000/],
  ])
    expect(JSON.stringify((await settle(body)).body.error)).toMatch(words);
  expect((await owner.ok('GET', at)).revision).toBe(revision);
});

test('people whose spending cancels out are settled with no payment', async () => {
  const { mates, spend, propose, settle, everyone } = await flatShare(server);
  for (const mate of mates) await spend(mate, '30');
  expect((await propose()).payments).toEqual([]);
  await settle({ payments: [] });
  expect(await everyone()).toMatchObject([CLEARED, CLEARED, CLEARED]);
});

const anyDeed = fc.record({
  what: fc.constantFrom('split', 'split', 'split', 'spend', 'pay', 'charge'),
  amount: fc.integer({ min: 1, max: 50_000 }).map((hundredths) => (hundredths / 100).toFixed(2)),
  date: anyDay,
  who: fc.nat(4),
  /** Past the people it is the fund's own place. */
  pocket: fc.nat(6),
  weights: fc.array(fc.nat(3), { minLength: 5, maxLength: 5 }),
});

test('over any history, arrears are the charges less the payments, and settling clears everyone and spends nothing', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyDeed, { minLength: 12, maxLength: 20 }), anyDay, async (deeds, today) => {
      const { owner, mates, ids, at, spend, pay, charge, propose, settle, everyone } = await flatShare(
        server,
        ['Dara', 'Eli'],
      );
      const people = [...mates.map(({ id }) => id), ...ids];
      await owner.ok('POST', `${at}/categories`, { name: 'Kitty', kind: 'income', paysDues: true });
      const charges = [];
      for (const { what, amount, date, who, pocket, weights } of deeds) {
        const [personId, placeId] = [people[who], people[pocket] ?? null];
        const shares = weights.flatMap((weight, index) =>
          weight && what === 'split' ? { personId: people[index], weight } : [],
        );
        if (what === 'pay') await pay(personId, amount, date, { placeId });
        else if (what === 'charge')
          charges.push({ ...(await charge(personId, amount, date)).lines[0], date });
        else
          charges.push(
            ...(await spend(owner, amount, { date, placeId, shares })).shares.map((share) => ({
              ...share,
              date,
            })),
          );
      }

      const before = await everyone(today);
      for (const { id, paid, arrears, owingSince } of before) {
        let [owed, since] = [-cents(paid), null];
        for (const own of charges
          .filter(({ personId, date }) => personId === id && date <= today)
          .sort((a, b) => a.date.localeCompare(b.date)))
          if ((owed += cents(own.amount)) > 0n) since ??= own.date;
        expect([cents(arrears), owingSince]).toEqual([owed, since]);
      }

      const { expense } = await owner.ok('GET', `${at}/totals`);
      expect(outcome(await settle({ ...(await propose(today)), date: today }))).toBe('201');
      const credit = before.map(({ arrears }) => ({ arrears: cents(arrears) < 0n ? arrears : '0.00' }));
      expect(await everyone(today)).toMatchObject(credit);
      for (const id of people) {
        const { net, moved } = await owner.ok('GET', `${at}/totals?placeId=${id}&to=${today}`);
        expect(cents(net) + cents(moved)).toBe(0n);
      }
      expect(await owner.ok('GET', `${at}/totals`)).toMatchObject({ expense });
    }),
    { seed: 16, numRuns: 8, endOnFailure: true },
  ));
