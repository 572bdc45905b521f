import { entryInput, shiftDay } from '@fundbook/shared';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  linesFromCell,
  linesToCell,
  withFormulaGuards,
  withoutFormulaGuards,
} from '../../../ledger/entry-sheet';
import { UnreadableFile } from '../cells/table';
import { signedValue } from './amounts';
import { readDay } from './dates';
import { readFile } from './testing/read-file';

const anyDay = fc.nat(9000).map((days) => shiftDay('2002-01-01', days));
const anyCents = fc.oneof(
  fc.integer({ min: 1, max: 5000 }),
  fc.integer({ min: 1, max: 2e9 }),
  fc.integer({ min: 1, max: 9000 }).map((whole) => whole * 100),
);
const anyNet = fc.tuple(anyCents, fc.constantFrom(1, -1)).map(([cents, sign]) => cents * sign);
const anyLocale = fc.constantFrom(
  ...'en-US en-GB en-IN de-DE de-CH fr-FR es-ES pt-BR it-IT nl-NL sv-SE pl-PL tr-TR ru-RU ar-EG ar-MA ja-JP'.split(
    ' ',
  ),
);

/** Intl is the oracle: it writes the values, and knows the order and the mark that it wrote them in. */
function dateWriter(locale, style) {
  const format = new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' });
  const order = format
    .formatToParts(0)
    .flatMap(({ type }) => (['day', 'month', 'year'].includes(type) ? type[0] : []));
  return { order: order.join(''), write: (day) => format.format(new Date(`${day}T23:45Z`)) };
}

function moneyWriter(locale, style) {
  const format = new Intl.NumberFormat(locale, style);
  const mark = format.formatToParts(1.5).find(({ type }) => type === 'decimal').value;
  return { mark: mark === ',' ? ',' : '.', write: (cents) => format.format(cents / 100) };
}

const anyDateStyle = fc.constantFrom(
  {},
  ...['short', 'medium', 'long', 'full'].map((dateStyle) => ({ dateStyle })),
  { dateStyle: 'short', timeStyle: 'short' },
);
const EUROS = { style: 'currency', currency: 'EUR' };
const anyMoneyStyle = fc.constantFrom(
  {},
  { useGrouping: false },
  EUROS,
  { ...EUROS, currencySign: 'accounting' },
  { ...EUROS, currencyDisplay: 'code' },
);

test('a date is read as any locale writes it', () => {
  const property = fc.property(anyDay, anyLocale, anyDateStyle, (day, locale, style) => {
    const { order, write } = dateWriter(locale, style);
    expect(readDay(write(day))[order], write(day)).toBe(day);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an amount is read as any locale writes it', () => {
  const property = fc.property(anyNet, anyLocale, anyMoneyStyle, (net, locale, style) => {
    const { mark, write } = moneyWriter(locale, style);
    expect(signedValue(write(net), mark), write(net)).toBe(BigInt(net));
  });
  fc.assert(property, { seed: 2, numRuns: 2000 });
});

test('a statement of any shape is read right, at once or after its questions', async () => {
  const anyStatement = fc.record({
    rows: fc.array(
      fc.record({
        day: anyDay,
        net: anyNet,
        payee: fc.constantFrom('Bakery', 'Gas, water; power', 'مخبز النور'),
      }),
      { minLength: 3, maxLength: 8 },
    ),
    locale: anyLocale,
    dateStyle: anyDateStyle,
    moneyStyle: anyMoneyStyle,
    form: fc.constantFrom(['Amount'], ['Debit', 'Credit'], ['Sum', 'Type']),
    extras: fc.subarray(['Balance', 'Account']),
    places: fc.array(fc.nat(), { minLength: 6, maxLength: 6 }),
    delimiter: fc.constantFrom(',', ';', '\t'),
    top: fc.constantFrom('nothing', 'headings', 'title'),
  });
  const property = fc.asyncProperty(
    anyStatement,
    async ({ rows, locale, dateStyle, moneyStyle, form, extras, places, delimiter, top }) => {
      const [dates, money] = [dateWriter(locale, dateStyle), moneyWriter(locale, moneyStyle)];
      const names = ['Date', 'Payee', ...form, ...extras];
      const headings = names.toSorted((a, b) => places[names.indexOf(a)] - places[names.indexOf(b)]);
      let balance = 123_456;
      const cells = rows.map(({ day, net, payee }) => {
        const sum = money.write(Math.abs(net));
        const all = {
          Date: dates.write(day),
          Payee: payee,
          Amount: money.write(net),
          Sum: sum,
          Account: '0012345678',
        };
        const side = net < 0 ? 'Debit' : 'Credit';
        Object.assign(all, { [side]: sum, Type: side, Balance: money.write((balance += net)) });
        return headings.map((heading) => all[heading] ?? '');
      });
      const file = stringify(
        [
          ...(top === 'title' ? [['Statement, 2026'], []] : []),
          ...(top === 'nothing' ? [] : [headings]),
          ...cells,
        ],
        { delimiter },
      );

      const at = (...titles) =>
        titles.some((title) => headings.includes(title))
          ? headings.findIndex((heading) => titles.includes(heading))
          : null;
      const answers = {
        dateOrder: { dateOrder: dates.order },
        decimalMark: { decimalMark: money.mark },
        positiveIs: { positiveIs: rows[0].net < 0 ? 'expense' : 'income' },
        guessedMoney: {
          columns: {
            amount: at('Amount', 'Sum'),
            income: at('Credit'),
            expense: at('Debit'),
            kind: at('Type'),
          },
        },
      };
      const { doubts } = await readFile(file);
      const { entries } = await readFile(file, Object.assign({}, ...doubts.map((doubt) => answers[doubt])));
      expect(entries, file).toEqual(
        rows.map(({ day, net, payee }) => `${day} ${net > 0 ? '+' : ''}${(net / 100).toFixed(2)} ${payee}`),
      );
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 400 });
});

test('any text gives entries that the API would take, or is refused as a file', async () => {
  const pieces = [
    'Date',
    'Amount',
    'Note',
    '2026-03-14',
    '1/2/03',
    '0',
    '12',
    '.',
    ',',
    ',',
    ';',
    '\t',
    '\n',
    '\n',
    '\r',
    '"',
    '-',
    '(',
    ')',
    'CR',
    '€',
    '\u0001',
    '٫',
    'Total',
    'b/f',
  ];
  const anyText = fc.array(
    fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...pieces) }, fc.string({ unit: 'binary' })),
    { maxLength: 60, size: 'max' },
  );
  const property = fc.asyncProperty(
    fc.constantFrom('', 'Date,Amount,Note\n2026-03-14,-1'),
    anyText,
    async (start, text) => {
      const { rows } = await readFile(start + text.join('')).catch((error) =>
        error instanceof UnreadableFile ? { rows: [] } : Promise.reject(error),
      );
      for (const { entry } of rows)
        if (entry?.date) expect(entryInput.safeParse(entry).error).toBeUndefined();
      expect(new Set(rows.map(({ line }) => line)).size).toBe(rows.length);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 600 });
});

test('what the exporter does to a text can be undone', () => {
  const anyText = fc.string({ unit: fc.constantFrom(..."'=-;\n |:×1a", ': 1 × 2 | '), minLength: 1 });
  const property = fc.property(anyText, (text) => {
    expect(withoutFormulaGuards(withFormulaGuards(text))).toBe(text);
    const lines = Array(2).fill({ product: `a${text}z`, qty: '1.5', unitPrice: '-2.00' });
    expect(linesFromCell(linesToCell(lines))).toEqual(lines);
  });
  fc.assert(property, { seed: 5, numRuns: 1000 });
});
