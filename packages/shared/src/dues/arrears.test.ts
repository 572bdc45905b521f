import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  INTERVALS,
  Recurrence,
  accountLines,
  chargesByPerson,
  duesAccountOf,
  endingDues,
  firstDayChanged,
  gridCell,
  groupedLines,
  nextInstalment,
  periodAt,
  shiftDay,
  summedRates,
  unpaidCharges,
  withRateChanges,
} from '../index';

const planOf = (rates, terms = {}) => ({
  id: 'plan',
  name: 'Dues',
  every: 'month',
  startsOn: '2027-01-01',
  endsOn: null,
  ...terms,
  rates: groupedLines(rates),
});
const chargeOf = (date, amount) => ({ id: date, label: 'Levy', date, lines: [{ amount, personIds: ['a'] }] });
const chargesOf = (plan, charges = [], id = 'a') => chargesByPerson({ duesPlans: [plan], charges }).get(id);

const EXAMPLE = chargesOf(
  planOf([
    { personId: 'a', amount: '60.00', from: '2027-04-01' },
    { personId: 'a', amount: '50.00', from: null },
  ]),
  [chargeOf('2027-02-10', '200.00')],
);
const MONTHS = [0, 1, 2, 3, 4].map((index) => periodAt(new Recurrence('2027-01-01', 'month'), index));
const statesOf = (account, today) => MONTHS.map((month) => gridCell(account, month, today).state);

test('payments cover the oldest charges first', () => {
  const today = '2027-04-15';
  const account = duesAccountOf(EXAMPLE, 170_00n, today);
  expect(account).toMatchObject({ charged: 410_00n, arrears: 240_00n, owingSince: '2027-02-10' });
  expect(statesOf(account, today)).toEqual(['paid', 'part', 'due', 'due', 'coming']);
  expect(MONTHS.map((month) => gridCell(account, month, today).toClear)).toEqual([
    0n,
    130_00n,
    180_00n,
    240_00n,
    300_00n,
  ]);
  expect(unpaidCharges(account, today).map(({ amount }) => amount)).toEqual([130_00n, 50_00n, 60_00n]);
  const payments = [
    { date: '2027-03-01', paid: 120_00n },
    { date: '2027-01-05', paid: 50_00n },
  ];
  const lines = accountLines(EXAMPLE.list({ to: today }), payments, account.arrears);
  expect(lines.map(({ owed }) => owed / 100n)).toEqual([240n, 180n, 300n, 250n, 50n, 0n, 50n]);
});

test('credit pays ahead, and a charge later in the month is not yet due', () => {
  const ahead = duesAccountOf(EXAMPLE, 480_00n, '2027-04-15');
  expect(ahead).toMatchObject({ arrears: -70_00n, owingSince: null });
  expect(statesOf(ahead, '2027-04-15').at(-1)).toBe('ahead');
  expect(nextInstalment(ahead)).toBe(50_00n);
  expect(statesOf(duesAccountOf(EXAMPLE, 100_00n, '2027-02-09'), '2027-02-09')[1]).toBe('paid');
});

test('a waived period is settled, and neither expected nor collected', () => {
  const charges = chargesOf(planOf([{ personId: 'a', amount: '50.00', from: null }]), [
    chargeOf('2027-01-20', '-50.00'),
  ]);
  expect(gridCell(duesAccountOf(charges, 0n, '2027-01-25'), MONTHS[0], '2027-01-25')).toMatchObject({
    state: 'paid',
    expected: 0n,
    collected: 0n,
  });
  expect(duesAccountOf(charges, 0n, '2027-01-19').arrears).toBe(50_00n);
});

test('charges from a further source count like any other', () => {
  const share = { personId: 'b', sourceId: 'entry', label: 'Taxi', date: '2027-01-03', amount: 33_33n };
  const charges = chargesByPerson({ duesPlans: [], charges: [] }, [share]).get('b');
  expect(duesAccountOf(charges, 3_33n, '2027-01-03')).toMatchObject({
    arrears: 30_00n,
    owingSince: '2027-01-03',
  });
});

const anyDay = fc.oneof(
  fc.nat(1500).map((days) => shiftDay('2023-12-01', days)),
  fc.constantFrom('2024-01-30', '2024-01-31', '2024-02-28', '2024-02-29', '2024-03-31', '2025-01-01'),
);
const anyRates = fc.uniqueArray(
  fc.record({
    personId: fc.constantFrom('a', 'b'),
    from: fc.option(anyDay),
    amount: fc.nat(3).map((n) => `${n}0.00`),
  }),
  { selector: ({ personId, from }) => personId + from, maxLength: 6 },
);
const anyTerms = fc
  .record({ every: fc.constantFrom(...INTERVALS), startsOn: anyDay, endsOn: fc.option(anyDay) })
  .filter(({ startsOn, endsOn }) => !endsOn || endsOn >= startsOn);
const HORIZON = '2036-12-31';
const RUNS = { seed: 20270109, numRuns: 200 };

/** Walks the calendar period by period, and shares no code with what it checks. */
function plainDues({ every, startsOn, endsOn }, rates, id) {
  const [year, month, day] = startsOn.split('-').map(Number);
  const dues = [];
  for (let index = 0; ; index++) {
    const months = month - 1 + index * { week: 0, month: 1, quarter: 3, year: 12 }[every];
    const dayOfMonth =
      every === 'week'
        ? day + 7 * index
        : Math.min(day, new Date(Date.UTC(year, months + 1, 0)).getUTCDate());
    const date = new Date(Date.UTC(year, months, dayOfMonth)).toISOString().slice(0, 10);
    if (date > (endsOn ?? HORIZON)) return dues;
    const begun = rates.filter(({ personId, from }) => personId === id && (from ?? '') <= date);
    const rate = begun.sort((a, b) => (a.from ?? '').localeCompare(b.from ?? '')).at(-1);
    if (Number(rate?.amount)) dues.push({ date, amount: BigInt(Number(rate.amount) * 100) });
  }
}
const total = (charges) => charges.reduce((sum, { amount }) => sum + amount, 0n);

test('arrears equal those of a plain walk through every period', () => {
  const anySingles = fc.array(fc.tuple(anyDay, fc.integer({ min: -40, max: 90 })), { maxLength: 4 });
  const property = fc.property(
    anyTerms,
    anyRates,
    anySingles,
    fc.bigInt(0n, 40n),
    anyDay,
    (terms, rates, singles, tens, today) => {
      const paid = tens * 10_00n;
      const plain = [
        ...plainDues(terms, rates, 'a'),
        ...singles.map(([date, amount]) => ({ date, amount: BigInt(amount * 100) })),
      ]
        .filter(({ date }) => date <= today)
        .sort((a, b) => a.date.localeCompare(b.date));
      let cover = paid - total(plain.filter(({ amount }) => amount < 0n));
      const oldest = plain.find(({ amount }) => amount > 0n && (cover -= amount) < 0n);

      const charges = chargesOf(
        planOf(rates, terms),
        singles.map(([date, amount]) => chargeOf(date, `${amount}.00`)),
      );
      const account = duesAccountOf(charges, paid, today);
      expect(account).toMatchObject({
        charged: total(plain),
        arrears: total(plain) - paid,
        owingSince: oldest?.date ?? null,
      });
      expect(total(unpaidCharges(account, today))).toBe(oldest ? account.arrears : 0n);
    },
  );
  fc.assert(property, RUNS);
});

test('the first day that a change to a plan touches is found', () => {
  const property = fc.property(
    anyTerms,
    anyRates,
    fc.option(anyTerms, { freq: 2 }),
    fc.option(anyRates, { freq: 2 }),
    (terms, rates, newTerms, newRates) => {
      const versions = [
        [terms, rates],
        [newTerms ?? terms, newRates ?? rates],
      ];
      const [old, next] = versions.map(
        (version) =>
          new Set(
            ['a', 'b'].flatMap((id) =>
              plainDues(...version, id).map(({ date, amount }) => date + id + amount),
            ),
          ),
      );
      const [first] = [...old, ...next].filter((line) => old.has(line) !== next.has(line)).sort();
      expect(firstDayChanged(...versions.map(([terms, rates]) => planOf(rates, terms)))).toBe(
        first?.slice(0, 10),
      );
    },
  );
  fc.assert(property, RUNS);
});

test('neither a merge nor a sale changes what is charged in all, and a sale leaves the past alone', () => {
  const property = fc.property(anyTerms, anyRates, anyDay, anyDay, (terms, rates, sold, today) => {
    const charged = (rates, ...ids) =>
      total(ids.flatMap((id) => plainDues(terms, rates, id)).filter(({ date }) => date <= today));
    expect(charged(summedRates(rates, 'b'), 'b')).toBe(charged(rates, 'a', 'b'));
    const sell = (rates) => withRateChanges(rates, endingDues(rates, 'a', sold, 'b'));
    expect(charged(sell(sell(rates)), 'a', 'b')).toBe(charged(rates, 'a', 'b'));
    expect(plainDues(terms, sell(rates), 'a')).toEqual(
      plainDues(terms, rates, 'a').filter(({ date }) => date < sold),
    );
  });
  fc.assert(property, RUNS);
});
