import {
  LIMITS,
  kindAndAmountOf,
  magnitude,
  toAmount,
  type ColumnRole,
  type Columns,
  type Day,
  type DecimalMark,
  type Flow,
} from '@fundbook/shared';
import { SHEET_WORDS, withoutFormulaGuards } from '../../../ledger/entry-sheet';
import { cellAt, isEmpty, type Cell, type Row } from '../cells/table';
import { signedValue, sizeOf } from './amounts';
import { isOtherCurrency } from './currencies';
import { kindOf, sumsIn, type SignHabits, type Sum } from './directions';
import { shortened, statusFor, type FileRow, type Reason, type RowEntry } from './file-row';
import type { Layout } from './layout';
import { inAnyLanguage } from './own-export';
import { withProductLine } from './product-lines';
import { countWhere } from './ranking';
import { withTexts } from './row-texts';
import { namesClosing, namesOpening, namesTotal, namesUnsettled, wordsOf } from './vocabulary';

/** All that was decided for the file as a whole. */
export interface RowRules {
  columns: Columns;
  dayOf(cell: Cell): Day | undefined;
  decimalMark: DecimalMark;
  signs: SignHabits;
  fundCurrency: string;
  /** What the headings, or the lines above them, say that the amounts are in. */
  fileCurrency: string;
  isOwnExport: boolean;
  /** Our own CSV, whose texts are guarded against being taken for formulas. */
  isGuarded: boolean;
}

const LIKE_A_DATE = /^\p{Nd}+\D\p{Nd}/u;
const QUOTED_CHARACTERS = 40;
const SHOWN_CHARACTERS = 160;

function rowWithout({ line, cells }: Row, reason: Reason): FileRow {
  const text = shortened(cells.filter((cell) => cell !== '').join(' · '), SHOWN_CHARACTERS);
  const value = reason.value && shortened(reason.value, QUOTED_CHARACTERS);
  return { line, status: statusFor(reason), reason: { ...reason, value }, text };
}

/** Reads a file's rows in their order, since a total is known by the rows above it. */
class RowReader {
  private readonly flow: Flow = { income: 0n, expense: 0n };
  private entries = 0;
  private readonly labelsByName = new Map<string, string[]>();
  private lastBalance: bigint | undefined;
  private readonly width: number;
  private readonly isOpening = inAnyLanguage(SHEET_WORDS.opening);
  private readonly isMove = inAnyLanguage(SHEET_WORDS.move);
  private cells: Cell[] = [];

  constructor(
    private readonly layout: Layout,
    private readonly rules: RowRules,
  ) {
    const { headings, body } = layout;
    const fitsHeadings = countWhere(body, ({ cells }) => cells.length > headings.length) * 2 <= body.length;
    this.width = headings.length > 0 && fitsHeadings ? headings.length : Infinity;
  }

  read(row: Row): FileRow {
    if (isEmpty(row)) return rowWithout(row, { code: 'empty' });
    this.cells = row.cells;
    const balance = signedValue(this.cellIn('balance'), this.rules.decimalMark);
    const read = this.entryOrReason(balance);
    this.lastBalance = balance;
    if ('code' in read) return rowWithout(row, read);
    return {
      line: row.line,
      status: 'new',
      entry: read,
      balance: balance === undefined ? undefined : toAmount(balance),
    };
  }

  private cellIn(role: ColumnRole): Cell {
    return cellAt(this.cells, this.rules.columns[role]);
  }

  private readonly textIn = (role: ColumnRole): string => {
    const text = String(this.cellIn(role));
    return this.rules.isGuarded ? withoutFormulaGuards(text) : text;
  };

  private entryOrReason(balance: bigint | undefined): RowEntry | Reason {
    const { cells, rules } = this;
    const date = rules.dayOf(this.cellIn('date'));
    const sums = sumsIn(cells, rules.columns);
    if (!date && cells.every((cell, index) => cell === this.layout.headings[index]))
      return { code: 'heading' };

    const labels = this.labels(date);
    if (labels.some(namesOpening)) return this.opening(date, sums, balance);
    if (labels.some(namesClosing)) return { code: 'total' };
    const saysTotal = labels.some(namesTotal);
    if (date ? saysTotal && this.addsUp(sums) : this.isUndatedTotal(saysTotal, labels, sums))
      return { code: 'total' };
    const written = this.textIn('date');
    if (!date && !LIKE_A_DATE.test(written) && !sums.some(({ figure }) => figure)) return { code: 'title' };
    // A card's statement has "Pending" where the date will be.
    const status = this.textIn('status') || (date ? '' : written);
    if (status && namesUnsettled(wordsOf(status))) return { code: 'unsettled', value: status };
    if (!date) return written ? { code: 'badDate', value: written } : { code: 'noDate' };
    if (this.hasSplitCell()) return { code: 'extraCells' };

    const money = this.money(sums);
    const onlyStatesBalance =
      sums.length === 0 && balance !== undefined && (saysTotal || balance === this.lastBalance);
    if ('code' in money) return onlyStatesBalance ? { code: 'zero' } : money;
    const nature = this.cellIn('nature');
    const entry: RowEntry = { ...money, date };
    if (nature) entry.nature = this.isMove(nature) ? 'move' : this.isOpening(nature) ? 'opening' : undefined;
    const whole = withTexts(entry, this.textIn, rules.isOwnExport);
    const product = this.textIn('product');
    if ('code' in whole || entry.nature || !product) return whole;
    return withProductLine(whole, product, this.cellIn('quantity'), rules.decimalMark);
  }

  /** The words that could say that this row is no entry. On a dated row a note or a category cannot, beside a name. */
  private labels(date: Day | undefined): string[] {
    if (!date) return this.cells.filter((cell) => /\p{L}/u.test(String(cell))).map(wordsOf);
    if (this.rules.isOwnExport) return [];
    const name =
      this.textIn('beneficiary') || this.textIn('note') || this.textIn('category') || this.textIn('kind');
    const labels = this.labelsByName.get(name) ?? [wordsOf(name)];
    this.labelsByName.set(name, labels);
    return labels;
  }

  private isUndatedTotal(saysTotal: boolean, labels: string[], sums: Sum[]): boolean {
    // A mistyped date beside "Total Fuel" is still an entry.
    if (LIKE_A_DATE.test(this.textIn('date'))) return false;
    return saysTotal || (labels.length === 0 && this.addsUp(sums));
  }

  private addsUp(sums: Sum[]): boolean {
    const { income, expense } = this.flow;
    const totals: unknown[] = [income, expense, income + expense, magnitude(income - expense)];
    return (
      this.entries > 1 &&
      sums.some(({ figure }) => figure && totals.includes(sizeOf(figure, this.rules.decimalMark)))
    );
  }

  /** An unquoted "1,250.00" is two cells, and pushes a number past the last heading. A remark out there is harmless. */
  private hasSplitCell(): boolean {
    if (this.cells.length <= this.width) return false;
    const { amount, income, expense } = this.rules.columns;
    return [amount, income, expense].some((column) => {
      const [whole, rest] = this.cells.slice(column ?? this.cells.length);
      return (
        typeof whole === 'string' && /^\D*[\d.]+$/.test(whole) && /^\d{1,3}(\.\d+)?\W*$/.test(String(rest))
      );
    });
  }

  /** One with no date gets the file's first, once that is known. */
  private opening(date: Day | undefined, sums: Sum[], balance: bigint | undefined): RowEntry | Reason {
    const asHeld = sums.map((sum) => ({ ...sum, stated: sum.stated ?? ('income' as const) }));
    const money =
      balance === undefined
        ? this.money(asHeld, {
            positiveIs: 'income',
            usesMinus: true,
            writesMinus: { income: false, expense: true },
          })
        : (this.otherCurrency([]) ?? kindAndAmountOf(balance));
    if ('code' in money) return money.code === 'noAmount' ? { code: 'title' } : money;
    return balance === 0n ? { code: 'zero' } : { ...money, date: date ?? '', nature: 'opening' };
  }

  private otherCurrency(inAmount: string[]): Reason | undefined {
    const { fileCurrency, fundCurrency } = this.rules;
    const value = [this.textIn('currency') || fileCurrency, ...inAmount].find((mark) =>
      isOtherCurrency(mark, fundCurrency),
    );
    return value ? { code: 'otherCurrency', value } : undefined;
  }

  private money([sum, second]: Sum[], signs = this.rules.signs): Pick<RowEntry, 'kind' | 'amount'> | Reason {
    if (!sum)
      return {
        code: this.textIn('amount') || this.textIn('income') || this.textIn('expense') ? 'zero' : 'noAmount',
      };
    const value = String(sum.cell);
    const size = sum.figure && sizeOf(sum.figure, this.rules.decimalMark);
    if (size === undefined) return { code: 'badAmount', value };
    if (second)
      return second.figure ? { code: 'twoAmounts' } : { code: 'badAmount', value: String(second.cell) };
    const otherCurrency = this.otherCurrency(sum.figure?.currencies ?? []);
    if (otherCurrency) return otherCurrency;
    if (size === 'tooFine') return { code: size, value };
    if (size === 0n) return { code: 'zero' };
    if (size > LIMITS.amount) return { code: 'tooLarge', value };
    const kind = kindOf(sum, signs);
    if (!kind) return { code: 'badKind', value: this.textIn('kind') };
    this.flow[kind] += size;
    this.entries++;
    return { kind, amount: toAmount(size) };
  }
}

/** Every row but the headings, as an entry or with the reason why it is none. Cells are freed as they are read. */
export function readRows(layout: Layout, rules: RowRules): FileRow[] {
  const reader = new RowReader(layout, rules);
  return [
    ...layout.above.map((row) => rowWithout(row, { code: isEmpty(row) ? 'empty' : 'title' })),
    ...layout.body.map(({ line, cells }) => reader.read({ line, cells: cells.splice(0) })),
  ];
}
