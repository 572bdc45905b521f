import { shiftDay } from '@fundbook/shared';
import { expect, test } from './support/fixtures';
import { printedSheets } from './support/printing';

const FIGURE = /^−?[\d,]+\.\d\d$/;
const written = (cents) => (cents / 100).toLocaleString('en', { minimumFractionDigits: 2 });
const textOf = (lines) => lines.map((line) => line.map(({ text }) => text).join(' ')).join('\n');

for (const count of [0, 31, 2000]) {
  test(`a printed statement of ${count} entries has every figure, whole rows and its headings`, async ({
    open,
    signUp,
    server,
  }) => {
    const owner = await signUp();
    const fund = await owner.createFund({
      name: 'Cedar Court',
      opening: { amount: '900000', date: '2024-12-31' },
    });
    let balance = 90_000_000;
    const entries = Array.from({ length: count }, (_, index) => {
      const [kind, cents] = [index % 3 ? 'income' : 'expense', 101 + index * 137];
      balance += kind === 'income' ? cents : -cents;
      const note = `${'a long note '.repeat((index % 4) * 6)}End${index}`;
      const entry = {
        kind,
        amount: (cents / 100).toFixed(2),
        date: shiftDay('2025-01-01', index),
        beneficiary: `Start${index}`,
        note,
      };
      return { entry, figures: [written(cents), written(balance)] };
    });
    for (let start = 0; start < count; start += 100)
      await Promise.all(entries.slice(start, start + 100).map(({ entry }) => owner.addEntry(fund, entry)));

    for (const [locale, format] of [
      ['en', 'A4'],
      ['en', 'Letter'],
      ['ar', 'A4'],
    ].slice(0, count > 100 ? 1 : 3)) {
      const page = await open(
        null,
        `${server.origin}/api/funds/${fund.id}/statement?from=2025-01-01&entries=true`,
        {
          locale,
          extraHTTPHeaders: { authorization: `Bearer ${owner.accessToken}` },
        },
      );
      const sheets = await printedSheets(page, format);
      const [summary, ...list] = sheets;
      const figures = list
        .flat()
        .map((line) => (locale === 'ar' ? line.toReversed() : line).filter(({ text }) => FIGURE.test(text)))
        .filter((line) => line.length > 0);
      expect(figures.slice(0, -1).map((line) => line.map(({ text }) => text))).toEqual([
        ['900,000.00'],
        ...entries.map((row) => row.figures),
      ]);
      expect(figures.at(-1).at(-1).text).toBe(written(balance));
      const edges = figures.map((line) => line.at(-1).right);
      expect(Math.max(...edges) - Math.min(...edges)).toBeLessThan(1);
      for (const text of list.map(textOf))
        expect(text.match(/(?<=End)\d+/g)).toEqual(text.match(/(?<=Start)\d+/g));
      if (locale === 'ar') continue;

      expect(textOf(summary)).toContain(`Closing balance ${written(balance)}`);
      expect(textOf(summary)).toContain('Treasurer Examined by');
      for (const text of list.map(textOf)) expect(text).toContain('Date No. Details In Out Balance');
      for (const [index, sheet] of sheets.entries())
        expect(textOf(sheet.slice(-1))).toMatch(
          new RegExp(`^Cedar Court.* ${index + 1} / ${sheets.length}$`),
        );
    }
  });
}
