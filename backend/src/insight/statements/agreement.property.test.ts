import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, anyEntry, anyRange, plainTotals } from '../../testing/arbitraries';
import { statementOf } from '../../testing/pages';
import { booksOf, recordMove } from '../../testing/places';
import { serverForTests } from '../../testing/server';
import { rowsIn } from '../../testing/workbooks';

const server = serverForTests();

const anyBooks = fc.record({
  opening: fc.record({ amount: fc.constantFrom('0', '8400.50', '-12.01'), date: anyDay }),
  steps: fc.array(
    fc.record({
      entry: anyEntry,
      place: fc.nat(2),
      fate: fc.constantFrom('kept', 'kept', 'edited', 'deleted', 'moved', 'moved out'),
    }),
    { maxLength: 25, size: 'max' },
  ),
  ranges: fc.array(anyRange, { minLength: 4, maxLength: 4 }),
});

async function keepBooks(owner, { opening, steps }) {
  const [fund, reserve] = [await owner.createFund({ opening }), await owner.createFund()];
  const books = booksOf(owner, fund);
  const places = [fund, await books.addPlace('Cash'), owner];
  const categories = await owner.listAll(`${books.at}/categories`);
  const extra = { beforeOpening: 'extra' };
  for (const { entry, place, fate } of steps) {
    if (fate.startsWith('moved')) {
      const to = fate === 'moved' ? books.end(places[(place + 1) % 3]) : { fundId: reserve.id };
      await recordMove(owner, entry.amount, books.end(places[place]), to, { date: entry.date, ...extra });
      continue;
    }
    const { id } = await owner.addEntry(fund, {
      ...entry,
      ...extra,
      placeId: places[place].id,
      categoryId: categories[entry.category]?.id,
    });
    if (fate === 'edited')
      await owner.ok('PATCH', `/entries/${id}`, { version: 1, date: '2026-06-15', ...extra });
    if (fate === 'deleted') await owner.ok('DELETE', `/entries/${id}?version=1`);
  }
  await owner.ok('DELETE', `/categories/${categories[0].id}`);
  return { fund, books };
}

test('statement, report, workbook and ledger agree on any range of any books', async () => {
  const owner = await server.signUp();
  await server.grantPremium(owner);
  await fc.assert(
    fc.asyncProperty(anyBooks, async (history) => {
      const { fund, books } = await keepBooks(owner, history);
      const ledger = (await owner.listAll(`${books.at}/entries`)).reverse();
      for (const range of history.ranges) {
        const through = ledger.filter(({ date }) => date <= (range.to ?? date));
        const inside = through.filter(({ date }) => date >= (range.from ?? date));
        const ofNature = (nature) => inside.filter((entry) => entry.nature === nature);
        const totals = plainTotals(ofNature('ordinary'));
        const balances = {
          opening: plainTotals(
            through.filter((entry) => entry.nature === 'opening' || !inside.includes(entry)),
          ).net,
          moved: plainTotals(ofNature('move')).net,
          closing: plainTotals(through).net,
        };
        const report = await books.report(range);
        expect(report).toMatchObject({ totals, balances });

        const workbook = async (part) =>
          rowsIn(await owner.ok('GET', `${books.at}/${part}?format=xlsx&${new URLSearchParams(range)}`));
        const nets = new Map((await workbook('reports')).map((row) => [row[0], row[3]]));
        expect(
          ['Opening balance', 'Total', 'Moved', 'Closing balance'].map((label) => Number(nets.get(label))),
        ).toEqual([balances.opening, totals.net, balances.moved, balances.closing].map(Number));
        expect((await workbook('export')).slice(3).map(([date, , amount]) => [date, amount])).toEqual(
          inside.map((entry) => [new Date(entry.date), Number(plainTotals([entry]).net)]),
        );

        const { tables } = await statementOf(owner, fund, { ...range, entries: true });
        const figuresOf = (rows) =>
          Object.fromEntries(rows.filter(([, figure]) => !/^-?0\.00$/.test(figure)));
        expect(figuresOf(tables.Summary)).toEqual(
          figuresOf([
            ['Opening balance', balances.opening],
            ['Income', totals.income],
            ['Expense', `-${totals.expense}`],
            ['Moved to or from other funds', balances.moved],
            ['Closing balance', balances.closing],
          ]),
        );
        for (const [kind, rows] of [
          ['income', tables.Income],
          ['expense', tables.Expense],
        ])
          expect(figuresOf(rows)).toEqual(
            figuresOf([...report.rows.map((row) => [row.label, row[kind]]), ['Total', totals[kind]]]),
          );
        expect(tables['Closing balance by place'].at(-1).slice(1)).toEqual(tables.Summary.at(-1).slice(1));
        expect(
          tables.Entries.slice(1, -1).map(([, number, , ...figures]) => [Number(number), ...figures]),
        ).toEqual(
          inside.map((entry) => [
            entry.position,
            ...(entry.kind === 'income' ? [entry.amount, ''] : ['', entry.amount]),
            plainTotals(through.slice(0, through.indexOf(entry) + 1)).net,
          ]),
        );
      }
    }),
    { seed: 7, numRuns: 12 },
  );
});
