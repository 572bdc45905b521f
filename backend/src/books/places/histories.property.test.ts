import { REPORT_GROUPS, balancesAfter, matcherOf, toAmount } from '@fundbook/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, anyRange, plainTotals } from '../../testing/arbitraries';
import { booksOf } from '../../testing/places';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const RUNS = { seed: 16, numRuns: 8, endOnFailure: true };
const cents = (amount) => BigInt(amount.replace('.', ''));

const anyDeed = fc.record({
  what: fc.constantFrom(
    'add',
    'add',
    'add',
    'start',
    'move',
    'move',
    'edit',
    'redate',
    'delete',
    'uncategorise',
  ),
  kind: fc.constantFrom('income', 'expense'),
  amount: fc.oneof(fc.constant('10.00'), fc.bigInt(1n, 900_000n).map(toAmount)),
  date: anyDay,
  from: fc.nat(3),
  to: fc.nat(3),
  target: fc.nat(),
  beforeOpening: fc.constantFrom('inside', 'extra'),
});
const anyHistory = fc.array(fc.noBias(anyDeed), { minLength: 25, maxLength: 40 });

/** Answers a fund with a second place and a pocket, and what plays deeds on it and on another fund. */
async function newBooks() {
  const owner = await server.signUp();
  const [fund, other] = [await owner.createFund(), await owner.createFund()];
  const books = booksOf(owner, fund);
  const ends = [books.end(), books.end(await books.addPlace('Cash')), books.end(owner), { fundId: other.id }];
  const categories = await owner.listAll(`${books.at}/categories`);
  const ids = [];

  async function send({ what, from, to, target, ...fields }) {
    const { amount, date, beforeOpening } = fields;
    const categoryId = categories[target % categories.length].id;
    if (what === 'uncategorise') return owner.delete(`/categories/${categoryId}`);
    if (what === 'move') return owner.post('/moves', { ...fields, from: ends[from], to: ends[to] });
    const { placeId } = ends[from % 3];
    if (what === 'add' || what === 'start' || ids.length === 0) {
      const nature = what === 'start' ? 'opening' : 'ordinary';
      return owner.post(`${books.at}/entries`, { ...fields, nature, placeId, categoryId });
    }
    const path = `/entries/${ids[target % ids.length]}`;
    const { version, deleted } = await owner.ok('GET', path);
    if (deleted) return owner.post(`${path}/restore`, { version });
    if (what === 'delete') return owner.delete(`${path}?version=${version}&alone=${to === 0}`);
    return owner.patch(path, {
      version,
      beforeOpening,
      ...(what === 'edit' ? { amount, placeId } : { date }),
    });
  }
  async function play(history) {
    for (const deed of history) {
      const { status, body } = await send(deed);
      expect(status).toBeLessThan(500);
      if (status === 201) ids.push(...(body.entries ?? [body.entry]).map(({ id }) => id));
    }
  }
  return { ...books, owner, play };
}

test('places add up to the balance, and every range leads from its opening to its closing', () =>
  fc.assert(
    fc.asyncProperty(
      anyHistory,
      fc.array(anyRange, { minLength: 4, maxLength: 4 }),
      async (history, ranges) => {
        const { owner, at, play, places, balance, report } = await newBooks();
        await play(history);
        const entries = await owner.listAll(`${at}/entries`);
        const netOf = (isCounted) => plainTotals(entries.filter(isCounted)).net;
        const listed = await places();
        expect(listed.reduce((sum, place) => sum + cents(place.balance), 0n)).toBe(cents(await balance()));
        for (const place of listed) expect(place.balance).toBe(netOf(({ placeId }) => placeId === place.id));

        for (const range of ranges) {
          const { from = '', to = '9' } = range;
          const { balances, totals } = await report(range);
          expect(cents(balances.opening) + cents(totals.net) + cents(balances.moved)).toBe(
            cents(balances.closing),
          );
          expect(balances.closing).toBe(netOf(({ date }) => date <= to));
          const within = entries.filter(({ date }) => date >= from && date <= to);
          expect(totals).toEqual(plainTotals(within.filter(({ nature }) => nature === 'ordinary')));
          const steps = entries.map((after) => ({ before: null, after }));
          expect(balancesAfter({ opening: '0', moved: '0', closing: '0' }, steps, range)).toEqual(balances);

          const placeId = listed[from.length % 2].id;
          const filters = [
            {},
            { placeId },
            { placeId: listed[1].id, kind: 'income' },
            { placeId, unreconciled: true },
          ];
          for (const part of [...filters, { nature: 'move', kind: 'expense' }, { categoryId: 'none' }]) {
            const query = new URLSearchParams({ ...part, ...range });
            const matched = entries.filter(matcherOf({ ...part, ...range }));
            const of = (wanted) => plainTotals(matched.filter(({ nature }) => nature === wanted));
            expect(await owner.listAll(`${at}/entries?${query}`)).toEqual(matched);
            expect(await owner.ok('GET', `${at}/totals?${query}`)).toMatchObject({
              ...of('ordinary'),
              opening: of('opening').net,
              moved: of('move').net,
              count: matched.length,
            });
          }
        }
      },
    ),
    RUNS,
  ));

test("nothing changes a closed period's report", () =>
  fc.assert(
    fc.asyncProperty(anyHistory, anyDay, anyHistory, async (earlier, to, later) => {
      const { play, close, report } = await newBooks();
      const reports = () =>
        Promise.all(REPORT_GROUPS.map(async (group) => ({ ...(await report({ group, to })), revision: 0 })));
      await play(earlier);
      await close(to);
      const approved = await reports();
      await play(later);
      expect(await reports()).toEqual(approved);
    }),
    RUNS,
  ));
