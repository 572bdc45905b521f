import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, anyEntry, plainTotals } from '../../testing/arbitraries';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

const anyFund = fc.record({
  currency: fc.constantFrom('USD', 'EUR', 'JPY'),
  isArchived: fc.constantFrom(false, false, false, true),
  entries: fc.array(anyEntry, { maxLength: 25, size: 'max' }),
});

function monthBefore(today, back) {
  const [year, month] = today.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 - back)).toISOString().slice(0, 7);
}

const EXPENSE_CATEGORIES = ['Food', 'Utilities', 'Maintenance'];

/** Expense less refunds by category, where anything is left. */
function spendingOf(entries) {
  const counted = entries.filter(
    ({ kind, categoryName }) => kind === 'expense' || EXPENSE_CATEGORIES.includes(categoryName),
  );
  return new Map(
    counted.flatMap(({ categoryName }) => {
      const { net } = plainTotals(counted.filter((entry) => entry.categoryName === categoryName));
      return net.startsWith('-') ? [[categoryName, net.slice(1)]] : [];
    }),
  );
}

function expectCurrency(dashboard, currency, entries) {
  const { today } = dashboard;
  const inMonth = (month) => entries.filter(({ date }) => date.startsWith(month));
  expect(dashboard.currencies.find((summary) => summary.currency === currency)).toMatchObject({
    currency,
    balanceToday: plainTotals(entries.filter(({ date }) => date <= today)).net,
    upcomingCount: entries.filter(({ date }) => date > today).length,
    monthToDate: plainTotals(inMonth(monthBefore(today, 0)).filter(({ date }) => date <= today)),
    balance: plainTotals(entries).net,
    month: plainTotals(inMonth(monthBefore(today, 0))),
    months: [5, 4, 3, 2, 1, 0].map((back) => {
      const month = monthBefore(today, back);
      const { income, expense } = plainTotals(inMonth(month));
      return {
        month,
        income,
        expense,
        balance: plainTotals(entries.filter(({ date }) => date <= `${month}-31`)).net,
      };
    }),
  });

  const { income, expense } = plainTotals(
    inMonth(monthBefore(today, 1)).filter(({ date }) => date.slice(8) <= today.slice(8)),
  );
  const compared = dashboard.lastMonthToDate.find((totals) => totals.currency === currency);
  expect(compared ?? { income: '0.00', expense: '0.00' }).toMatchObject({ income, expense });

  const toCome = plainTotals(inMonth(monthBefore(today, 0)).filter(({ date }) => date > today));
  const rest = dashboard.restOfMonth.find((totals) => totals.currency === currency);
  expect(toCome).toMatchObject({ income: rest?.income ?? '0.00', expense: rest?.expense ?? '0.00' });

  const thisMonth = inMonth(monthBefore(today, 0));
  const spending = dashboard.spending.filter(
    (row) => row.currency === currency && row.month === monthBefore(today, 0),
  );
  expect(new Map(spending.map((row) => [row.name, row.expense]))).toEqual(spendingOf(thisMonth));

  const soFar = thisMonth.filter(({ date }) => date <= today);
  const { spendingToDate } = dashboard.currencies.find((summary) => summary.currency === currency);
  expect(new Map(spendingToDate.map((row) => [row.name, row.expense]))).toEqual(spendingOf(soFar));
}

test('every dashboard figure is a plain sum over the entries of active funds', async () => {
  const anyDays = fc.array(anyDay, { minLength: 6, maxLength: 6 });
  const property = fc.asyncProperty(
    fc.array(anyFund, { minLength: 1, maxLength: 7 }),
    anyDays,
    async (funds, days) => {
      const person = await server.signUp();
      await server.grantPremium(person);
      const active = [];
      for (const { currency, isArchived, entries } of funds) {
        const fund = await person.createFund({ currency });
        const categories = await person.listAll(`/funds/${fund.id}/categories`);
        for (const { category, ...fields } of entries) {
          server.advanceClock(1);
          const entry = await person.addEntry(fund, { ...fields, categoryId: categories[category]?.id });
          if (!isArchived) active.push({ ...entry, currency });
        }
        if (isArchived) await person.ok('PATCH', `/funds/${fund.id}`, { status: 'archived' });
      }

      const currencies = new Set(funds.filter((fund) => !fund.isArchived).map((fund) => fund.currency));
      const latest = active.toReversed().sort((a, b) => b.date.localeCompare(a.date));
      for (const today of days) {
        const dashboard = await person.ok('GET', `/dashboard?today=${today}`);
        expect(dashboard.funds).toHaveLength(funds.length);
        expect(dashboard.currencies.map(({ currency }) => currency)).toEqual(
          ['USD', 'EUR', 'JPY'].filter((code) => currencies.has(code)),
        );
        expect(dashboard.latest.map(({ id }) => id)).toEqual(
          latest
            .filter(({ date }) => date <= today)
            .slice(0, 5)
            .map(({ id }) => id),
        );
        for (const currency of currencies)
          expectCurrency(
            dashboard,
            currency,
            active.filter((entry) => entry.currency === currency),
          );
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 10, endOnFailure: true });
});
