import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, anyEntry } from '../../../../backend/src/testing/arbitraries';
import { serverForTests } from '../../../../backend/src/testing/server';
import { viewDashboard } from './dashboard-view';
import { eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();

const byName = (a, b) => String(a.name).localeCompare(String(b.name));
const figuresOf = ({ currencies, funds }) => ({
  currencies: currencies.map((summary) => ({ ...summary, spending: summary.spending.toSorted(byName) })),
  funds: funds.map(({ balance, thisMonth }) => ({ balance, thisMonth })),
});

test('with changes waiting, the dashboard shows what it will once they have arrived', async () => {
  const anyStep = fc.tuple(fc.constantFrom('add', 'edit', 'edit', 'remove'), anyEntry, fc.nat());
  const property = fc.asyncProperty(
    fc.array(anyEntry, { minLength: 20, maxLength: 20 }),
    fc.array(anyStep, { minLength: 15, maxLength: 15 }),
    fc.array(anyDay, { minLength: 12, maxLength: 12 }),
    async (entries, steps, days) => {
      const person = await server.signUp();
      const fund = await person.createFund();
      const categories = await person.listAll(`/funds/${fund.id}/categories`);
      const contentOf = ({ category, kind, amount, date }) => ({
        kind,
        amount,
        date,
        categoryId: categories[category]?.id ?? null,
        categoryName: categories[category]?.name ?? null,
      });
      for (const entry of entries) await person.addEntry(fund, contentOf(entry));
      const read = () => Promise.all(days.map((day) => person.ok('GET', `/dashboard?today=${day}`)));
      const before = await read();

      const device = await simulatedDevice(server.origin, person, fund);
      device.goOffline();
      for (const [action, entry, pick] of steps) {
        const { id } = device.lines()[pick % device.lines().length].entry;
        await (action === 'add' ? device.add(contentOf(entry)) : device[action](id, contentOf(entry)));
      }
      const waiting = device.changes();
      device.goOnline();
      await eventually(() => expect(device.unsent()).toEqual([]));

      for (const [index, after] of (await read()).entries()) {
        const expected = figuresOf(viewDashboard(after, [], after.today, 'USD'));
        expect(figuresOf(viewDashboard(before[index], waiting, after.today, 'USD'))).toEqual(expected);

        // A device that has been offline since an earlier day has the same figures, except the comparison.
        for (const stale of before.filter(({ today }) => today < after.today)) {
          const [{ comparison: _unknown, ...rolled }] = figuresOf(
            viewDashboard(stale, waiting, after.today, 'USD'),
          ).currencies;
          expect(expected.currencies[0]).toMatchObject(rolled);
        }
      }
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 5, endOnFailure: true });
});
