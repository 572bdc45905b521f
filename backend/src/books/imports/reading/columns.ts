import {
  COLUMN_ROLES,
  MONEY_ROLES,
  NO_COLUMNS,
  isCurrencyCode,
  searchable,
  type ColumnRole,
  type Columns,
} from '@fundbook/shared';
import { isFigure } from './amounts';
import { isCurrencyMark, isOtherCurrency } from './currencies';
import { isClearlyDay, isDay } from './dates';
import { isSideMark } from './directions';
import { currencyInHeading, isWholeHeading } from './headings';
import { findMoneyColumns } from './money-columns';
import { mostly, type Profile } from './profiles';
import { bestBy, countWhere } from './ranking';
import { kindNamed, type Meaning } from './vocabulary';

export interface FundFacts {
  currency: string;
  /** Its people's names, folded for search. */
  people: Set<string>;
}

const WORD = /(?<![\p{L}\d])\p{L}{2,}(?![\p{L}\d])/u;

type Test = (column: Profile) => boolean;

/** Under a plain "Income", figures that cannot be read are faults to report, and no reason to pass the column over. */
const holdsMoney = (column: Profile, meaning: Meaning) =>
  !isUsed(column) ||
  mostly(
    column,
    isWholeHeading(column.rankAs(meaning))
      ? (cell) => (/\p{Nd}/u.test(String(cell)) && !isClearlyDay(cell)) || isFigure(cell)
      : isFigure,
  );
const holdsKinds: Test = ({ cells }) =>
  cells.length > 0 && countWhere(cells, kindNamed) >= cells.length * 0.6;
const holdsMarks: Test = ({ cells }) => cells.every(isSideMark);
const isUsed: Test = ({ cells }) => cells.length > 0;
const holdsWords: Test = (column) =>
  mostly(column, (cell) => WORD.test(String(cell)) && !isClearlyDay(cell) && !isFigure(cell));
/** "Debit/Credit" heads a kind, or one signed column. */
const namesBothSides: Test = ({ rankAs }) =>
  rankAs('income') !== undefined && rankAs('expense') !== undefined;

/** Gives each role to at most one column, and each column at most one role. */
class Casting {
  readonly columns: Columns = { ...NO_COLUMNS };

  constructor(private readonly profiles: Profile[]) {}

  get free(): Profile[] {
    const taken = Object.values(this.columns);
    return this.profiles.filter(({ index }) => !taken.includes(index));
  }

  has(role: ColumnRole): boolean {
    return this.columns[role] !== null;
  }

  give(role: ColumnRole, column: Profile | undefined): void {
    this.columns[role] ??= column?.index ?? null;
  }

  /** The free column whose heading says this best, among those whose values fit. */
  headed(meaning: Meaning, fits: Test = () => true): Profile | undefined {
    const candidates = this.free.filter((column) => column.rankAs(meaning) !== undefined && fits(column));
    const used = candidates.filter(isUsed);
    return bestBy(used.length > 0 ? used : candidates, ({ rankAs }) => -(rankAs(meaning) ?? 0));
  }
}

/** Answers whether the user must confirm what it found. */
function castMoney(casting: Casting, currency: string): boolean {
  const isOurs: Test = ({ heading }) => !isOtherCurrency(currencyInHeading(heading) ?? '', currency);
  const saysOurs: Test = (column) => Boolean(currencyInHeading(column.heading)) && isOurs(column);
  const money = (meaning: Meaning, fits: Test = () => true) =>
    [saysOurs, isOurs, () => true]
      .map((isPreferred) =>
        casting.headed(
          meaning,
          (column) => holdsMoney(column, meaning) && fits(column) && isPreferred(column),
        ),
      )
      .find(Boolean);
  const oneSide: Test = (column) => !namesBothSides(column);

  casting.give('balance', money('balance'));
  const income = money('income', oneSide);
  const expense = money('expense', oneSide) ?? (income && money('paid', (column) => column !== income));
  const isOther: Test = (column) => isUsed(column) && column !== income && column !== expense;
  const amount =
    money('amount', isOther) ??
    money('income', (column) => isOther(column) && namesBothSides(column)) ??
    money('paid', isOther);
  const sides = [income, expense].filter((column) => column !== undefined);
  if (sides.some(isUsed) && (sides.length === 2 || !amount)) {
    casting.give('income', income);
    casting.give('expense', expense);
  } else casting.give('amount', amount);
  if (MONEY_ROLES.some((role) => casting.has(role))) return false;

  const { found, isGuess } = findMoneyColumns(casting.free);
  for (const role of COLUMN_ROLES) casting.give(role, found[role]);
  return isGuess;
}

function castKind(casting: Casting): void {
  const isFilled: Test = ({ cells, values }) => cells.length * 2 >= values.length;
  const isHeaded: Test = (column) => column.rankAs('kind') !== undefined || namesBothSides(column);
  // Under no heading that we know, a column that only ever says "C" may mean anything.
  const isTelling: Test = (column) =>
    column.rankAs('description') === undefined &&
    (new Set(column.cells.flatMap((cell) => kindNamed(cell) ?? [])).size === 2 ||
      (!column.heading && holdsWords(column)));
  const likely = casting.free.filter(
    (column) =>
      holdsKinds(column) &&
      (holdsMarks(column) || (isFilled(column) && (isHeaded(column) || isTelling(column)))),
  );
  casting.give(
    'kind',
    bestBy(likely, ({ cells }) => countWhere(cells, kindNamed)),
  );
}

function castCurrency(casting: Casting, profiles: Profile[]): void {
  const money = profiles[casting.columns.amount ?? casting.columns.expense ?? casting.columns.income ?? -1];
  // Beside "Amount (EUR)", a column of currencies tells what was paid abroad.
  if (!money || currencyInHeading(money.heading)) return;
  const candidates = casting.free.filter((column) =>
    column.rankAs('currency') === undefined
      ? (!column.heading || Math.abs(column.index - money.index) === 1) &&
        isUsed(column) &&
        column.cells.length === column.values.length &&
        column.cells.every((cell) => isCurrencyCode(String(cell)))
      : !isUsed(column) || mostly(column, (cell) => isCurrencyMark(String(cell))),
  );
  casting.give(
    'currency',
    bestBy(candidates, ({ index }) => -Math.abs(index - money.index - 0.1)),
  );
}

function castTexts(casting: Casting, { people }: FundFacts): void {
  const namesPeople: Test = (column) => mostly(column, (cell) => people.has(searchable(String(cell))));
  casting.give(
    'status',
    casting.headed('status', ({ rankAs }) => isWholeHeading(rankAs('status'))),
  );
  casting.give('category', casting.headed('category'));
  casting.give(
    'member',
    casting.headed('member', (column) => isWholeHeading(column.rankAs('member')) || holdsWords(column)),
  );
  casting.give('member', casting.headed('name', namesPeople));
  casting.give(
    'invoiceNo',
    casting.headed('invoiceNo', (column) => !mostly(column, isClearlyDay)),
  );

  const isText =
    (meaning: Meaning): Test =>
    (column) =>
      isWholeHeading(column.rankAs(meaning)) || holdsWords(column);
  const text = (meaning: Meaning) => casting.headed(meaning, isText(meaning));
  // Beside "Counterparty name", a plain "Name" is the account's own. Under "Counterparty" there may be only numbers.
  const namesOther = casting.headed('name', ({ rankAs }) => rankAs('beneficiary') !== undefined);
  const parties: Meaning[] = namesOther ? ['beneficiary'] : ['beneficiary', 'name'];
  for (const holds of [holdsWords, isUsed]) {
    for (const meaning of parties)
      casting.give(
        'beneficiary',
        casting.headed(meaning, (column) => holds(column) && isText(meaning)(column)),
      );
  }
  casting.give(casting.has('beneficiary') ? 'payer' : 'beneficiary', text('payer'));
  // A bank's description is all that it says of who was paid.
  casting.give('beneficiary', text('description'));
  for (const role of ['note', 'details'] as const) casting.give(role, text('description') ?? text('note'));

  // With no heading to go by, the column that says the most.
  if (casting.has('beneficiary')) return;
  const wordsIn = ({ cells }: Profile) => new Set(cells.join(' ').match(new RegExp(WORD, 'gu'))).size;
  for (const role of ['beneficiary', 'note', 'details'] as const)
    casting.give(role, bestBy(casting.free.filter(holdsWords), wordsIn));
}

/** What each column holds, by its heading where its values agree, and else by its values. */
export function guessColumns(profiles: Profile[], fund: FundFacts): { columns: Columns; isGuess: boolean } {
  const casting = new Casting(profiles);
  const dated = profiles.filter((column) => mostly(column, isClearlyDay));
  casting.give(
    'date',
    casting.headed('date', (column) => mostly(column, isDay)),
  );
  casting.give(
    'date',
    bestBy(dated, ({ cells }) => countWhere(cells, isClearlyDay)),
  );
  casting.give(
    'date',
    casting.headed('date', ({ rankAs }) => isWholeHeading(rankAs('date'))),
  );
  casting.give(
    'quantity',
    casting.headed('quantity', (column) => isUsed(column) && mostly(column, isFigure)),
  );
  // With no quantity beside it, a "Product" is a bank's kind of account, and an "Item" a description.
  if (casting.has('quantity')) casting.give('product', casting.headed('product', holdsWords));
  const isGuess = castMoney(casting, fund.currency);
  const mayBeUnitPrice =
    casting.has('quantity') && isWholeHeading(profiles[casting.columns.amount ?? -1]?.rankAs('price'));
  if (casting.has('amount')) castKind(casting);
  castCurrency(casting, profiles);
  castTexts(casting, fund);
  return { columns: casting.columns, isGuess: isGuess || mayBeUnitPrice };
}
