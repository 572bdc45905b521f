import { REPORT_GROUPS, sumAmounts } from '@fundbook/shared';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { anyDay, anyEntry, anyRange } from '../../../../backend/src/testing/arbitraries';
import { addInBulk, serverForTests } from '../../../../backend/src/testing/server';
import { viewTotals } from './ledger';
import { viewCategories, viewMembers } from './parts-view';
import { viewReport } from './report-view';
import { eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();
afterEach(() => vi.useRealTimers());

/** Which spelling names a group is not fixed. */
const figuresOf = ({ rows, totals }) => ({
  totals,
  rows: rows.map((row) => ({ ...row, label: row.label.trim().toLowerCase() })),
});

test('with changes waiting, and on any later day, a device shows what the server will once they have arrived', async () => {
  const anyStep = fc.tuple(fc.constantFrom('add', 'edit', 'edit', 'remove'), anyEntry, fc.nat());
  const property = fc.asyncProperty(
    fc.array(anyEntry, { minLength: 30, maxLength: 30 }),
    fc.array(anyStep, { minLength: 15, maxLength: 15 }),
    fc.array(anyDay, { minLength: 8, maxLength: 8 }),
    anyRange,
    async (entries, steps, days, range) => {
      vi.useFakeTimers({ toFake: ['Date'], now: new Date(`${days.toSorted()[0]}T12:00:00`) });
      const person = await server.signUp();
      const fund = await person.createFund();
      const read = (part, query = {}) =>
        person.ok('GET', `/funds/${fund.id}/${part}?${new URLSearchParams(query)}`);
      const categories = (await read('categories')).items;
      const contentOf = ({ category, ...content }) => ({
        ...content,
        categoryId: categories[category]?.id ?? null,
      });
      await addInBulk(server, person, fund, entries.slice(10).map(contentOf));

      const device = await simulatedDevice(server.origin, person, fund);
      const queries = REPORT_GROUPS.map((group) => ({ group, ...range }));
      const filter = { beneficiary: 'ali', ...range };
      const earlier = {
        reports: await Promise.all(queries.map((query) => read('reports', query))),
        starts: await Promise.all(queries.map((query) => read('reports', { ...query, limit: 2 }))),
        totals: await read('totals', filter),
      };
      await addInBulk(server, person, fund, entries.slice(0, 10).map(contentOf));
      await eventually(() => expect(device.lines()).toHaveLength(30));

      device.goOffline();
      for (const [action, entry, pick] of steps) {
        const { id } = device.lines()[pick % device.lines().length].entry;
        const content = contentOf({ ...entry, lineItems: [] });
        await (action === 'add' ? device.add(content) : device[action](id, content));
      }
      const [view, dashboards] = [device.fundView(), days.map((day) => device.view(day))];
      device.goOnline();
      await eventually(() => expect(device.unsent()).toEqual([]));

      for (const [index, { currencies, latest }] of dashboards.entries()) {
        const after = await person.ok('GET', `/dashboard?today=${days[index]}`);
        expect(currencies).toMatchObject(after.currencies);
        expect(latest.map(({ date }) => date)).toEqual(after.latest.map(({ date }) => date));
      }
      for (const [index, query] of queries.entries()) {
        const whole = figuresOf(await read('reports', query));
        expect(figuresOf(viewReport(view, query, earlier.reports[index]))).toEqual(whole);
        // As on a device that lacks entries, and has read only the largest rows.
        const start = viewReport(
          { ...view, replica: { ...view.replica, ends: {} } },
          query,
          earlier.starts[index],
        );
        expect(whole.rows).toEqual(expect.arrayContaining(figuresOf(start).rows));
        expect([start.totals, sumAmounts(start.rows.concat(start.rest ?? []))]).toEqual([
          whole.totals,
          whole.totals,
        ]);
      }
      expect(viewTotals(view, filter, earlier.totals)).toEqual(viewTotals(view, filter, undefined));
      expect(viewTotals(view, filter, earlier.totals).count).toBe((await read('totals', filter)).count);
      expect(viewMembers(view)).toEqual((await read('members')).items);
      expect(viewCategories(view)).toEqual(
        (await read('categories')).items.sort((a, b) => a.name.localeCompare(b.name)),
      );
      device.kill();
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 6, endOnFailure: true });
});
