import { matcherOf } from '@fundbook/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEntry, anyRange, plainTotals } from '../../testing/arbitraries';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

const anyStep = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'edit', 'delete', 'restore', 'dropCategory'),
  target: fc.nat(),
  fields: anyEntry,
  isForOther: fc.boolean(),
});

test('after any writes, concurrent ones too, every kept total is a plain sum of the entries', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp('Bilal')];
  await server.grantPremium(owner);

  const property = fc.asyncProperty(
    fc.array(fc.array(anyStep, { minLength: 1, maxLength: 5 }), { minLength: 4, maxLength: 10 }),
    fc.array(anyRange, { minLength: 3, maxLength: 3 }),
    async (rounds, ranges) => {
      const fund = await owner.createFund();
      await owner.admit(fund, other);
      const categories = await owner.listAll(`/funds/${fund.id}/categories`);
      const known = new Map();

      async function perform({ action, target, fields: { category, ...fields }, isForOther }) {
        const categoryId = categories[category]?.id ?? null;
        const input = { ...fields, categoryId, memberId: isForOther ? other.id : null };
        const { id, version } = [...known.values()][target % known.size] ?? { id: 'none', version: 1 };
        const { status, body } = await {
          add: () => owner.post(`/funds/${fund.id}/entries`, input),
          edit: () => owner.patch(`/entries/${id}`, { ...input, version }),
          delete: () => owner.delete(`/entries/${id}?version=${version}`),
          restore: () => owner.post(`/entries/${id}/restore`, { version }),
          dropCategory: () => owner.delete(`/categories/${categoryId}`),
        }[action]();
        expect([200, 201, 204, 404, 409]).toContain(status);
        if (body.entry) known.set(body.entry.id, body.entry);
      }
      for (const steps of rounds) await Promise.all(steps.map(perform));

      const entries = await owner.listAll(`/funds/${fund.id}/entries`);
      expect((await owner.ok('GET', `/funds/${fund.id}`)).balance).toBe(plainTotals(entries).net);

      const filters = [
        {},
        { kind: 'income' },
        { memberId: other.id },
        { memberId: owner.id, categoryId: 'none' },
        { q: 'cafe', kind: 'expense' },
        ...['none', ...categories.map(({ id }) => id)].map((categoryId) => ({ categoryId })),
      ].flatMap((filter) => [{}, ...ranges].map((range) => ({ ...filter, ...range })));
      for (const filter of filters) {
        const matching = entries.filter(matcherOf(filter));
        const totals = await owner.ok('GET', `/funds/${fund.id}/totals?${new URLSearchParams(filter)}`);
        expect(totals).toMatchObject({ ...plainTotals(matching), count: matching.length });
      }
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 12, endOnFailure: true });
});
