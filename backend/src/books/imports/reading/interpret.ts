import {
  IMPORT_LIMITS,
  MONEY_ROLES,
  type Columns,
  type Day,
  type Reading,
  type ReadingPatch,
} from '@fundbook/shared';
import { UnreadableFile, cellAt, isEmpty, type Cell, type Row, type Table } from '../cells/table';
import { likelyDecimalMarks, readFigure } from './amounts';
import { withChosenColumns, type Lessons } from './choices';
import { guessColumns, type FundFacts } from './columns';
import { isCurrencyMark } from './currencies';
import { likelyDateOrders, readDay, type DayReadings } from './dates';
import { kindOf, learnSigns, sumsIn, type Sum } from './directions';
import type { Doubt } from './doubts';
import { shortened, type FileRow } from './file-row';
import { currencyInHeading, headingWords, isWholeHeading, readHeading } from './headings';
import { findLayout, type Layout } from './layout';
import { columnsOfOwnExport } from './own-export';
import { profileColumns } from './profiles';
import { countWhere } from './ranking';
import { readRows } from './rows';

export interface Circumstances extends FundFacts {
  today: Day;
  chosen: ReadingPatch;
  lessonsFor(headings: string): Promise<Lessons>;
}

export interface Interpretation {
  rows: FileRow[];
  reading: Pick<Reading, 'columns' | 'dateOrder' | 'decimalMark' | 'positiveIs'>;
  doubts: Doubt[];
  fileColumns: { heading: string; examples: string[] }[];
  isOwnExport: boolean;
  /** Equal for files with the same headings, and blank for one that has none. */
  headings: string;
  lessons: Lessons;
}

const EXAMPLES = 3;
const EXAMPLE_CHARACTERS = 60;
const shown = (cell: Cell) => shortened(String(cell), EXAMPLE_CHARACTERS);

/** The user's word, else the file's, else an earlier file's if this one allows it. */
function settled<T>(chosen: T | null | undefined, likely: T[], learnt: T | null | undefined): T | null {
  return chosen ?? (likely.length === 1 ? likely[0] : likely.find((value) => value === learnt)) ?? null;
}

function currencyOfFile({ headings, above }: Layout, columns: Columns): string {
  const inHeadings = MONEY_ROLES.map((role) => currencyInHeading(cellAt(headings, columns[role])));
  const inTitles = above.map(({ cells }) => {
    const [label = '', value = ''] = cells
      .flatMap((cell) => String(cell).split(':'))
      .filter((part) => part.trim());
    return isWholeHeading(readHeading(label)('currency')) && isCurrencyMark(value) ? value.trim() : undefined;
  });
  return [...inHeadings, ...inTitles].find(Boolean) ?? '';
}

function settleDates({ body }: Layout, columns: Columns, { chosen, today }: Circumstances, lessons: Lessons) {
  const dates = new Map<Cell, DayReadings>();
  for (const { cells } of body) {
    const cell = cellAt(cells, columns.date);
    if (!dates.has(cell)) dates.set(cell, readDay(cell));
  }
  const { orders, example = '' } = likelyDateOrders(dates, today);
  const dateOrder = settled(chosen.dateOrder, orders, lessons.dateOrder);
  const readings = orders.map((order) => ({ order, day: dates.get(example)?.[order] }));
  const doubts: Doubt[] = dateOrder ? [] : [{ type: 'dateOrder', example: shown(example), readings }];
  const matters = [...dates.values()].some(({ dmy, mdy }) => dmy !== mdy);
  return {
    dateOrder,
    doubts,
    matters,
    dayOf: (cell: Cell) => dates.get(cell)?.[dateOrder ?? orders[0] ?? 'ymd'],
  };
}

function settleMark(sums: Sum[], balances: Cell[], chosen: ReadingPatch, lessons: Lessons) {
  const figures = [...sums.map(({ figure }) => figure), ...balances.map(readFigure)].filter(
    (figure) => figure !== undefined,
  );
  const { marks, example } = likelyDecimalMarks(figures);
  const decimalMark = settled(chosen.decimalMark, marks, lessons.decimalMark);
  const doubts: Doubt[] = decimalMark ? [] : [{ type: 'decimalMark', example: example?.digits ?? '' }];
  return { decimalMark, doubts, matters: figures.some(({ digits, mark }) => !mark && /[.,]/.test(digits)) };
}

function settleSigns(sums: Sum[], isSigned: boolean, chosen: ReadingPatch, lessons: Lessons) {
  const habits = learnSigns(sums);
  const inFile = isSigned ? 'income' : habits.positiveIs;
  const form = inFile ? 'signed' : 'unsigned';
  const given = chosen.positiveIs ?? lessons.positiveIs?.[form];
  const positiveIs = given ?? inFile;
  // Beside a column of kinds, a row that lacks one is that row's fault.
  const open = sums.some(({ stated }) => stated)
    ? undefined
    : sums.find((sum) => sum.figure && !kindOf(sum, { ...habits, positiveIs }));
  const doubts: Doubt[] = open ? [{ type: 'positiveIs', example: shown(open.cell) }] : [];
  return {
    positiveIs: positiveIs ?? null,
    doubts,
    signs: { ...habits, positiveIs: open ? 'expense' : positiveIs } satisfies typeof habits,
    learnt: { ...lessons.positiveIs, ...(given && { [form]: given }) },
  };
}

function settleMoney(
  rows: Row[],
  columns: Columns,
  isSigned: boolean,
  chosen: ReadingPatch,
  lessons: Lessons,
) {
  const sums = rows.flatMap(({ cells }) => sumsIn(cells, columns));
  const balances = rows.map(({ cells }) => cellAt(cells, columns.balance));
  return {
    mark: settleMark(sums, balances, chosen, lessons),
    signs: settleSigns(sums, isSigned, chosen, lessons),
  };
}

function doubtsAbout(columns: Columns, isGuess: boolean): Doubt[] {
  const { date, income, expense } = columns;
  const doubts: Doubt[] = date === null ? [{ type: 'noDateColumn' }] : [];
  if (MONEY_ROLES.every((role) => columns[role] === null)) return [...doubts, { type: 'noMoneyColumn' }];
  return isGuess ? [...doubts, { type: 'guessedMoney', income, expense }] : doubts;
}

/** From cells to rows, which uses the table up. While a doubt is open, the rows follow its first answer. */
export async function interpret(table: Table, circumstances: Circumstances): Promise<Interpretation> {
  const { chosen, currency } = circumstances;
  const layout = findLayout(table.rows);
  if (layout.body.every(isEmpty)) throw new UnreadableFile('empty');
  const headings = layout.headings.map(headingWords).join('|');
  const lessons = headings ? await circumstances.lessonsFor(headings) : {};

  const profiles = profileColumns(layout);
  const own = columnsOfOwnExport(layout.headings);
  const known = lessons.columns ?? own;
  const guess = known ? { columns: known, isGuess: false } : guessColumns(profiles, circumstances);
  const columns = withChosenColumns(guess.columns, chosen.columns);

  const dates = settleDates(layout, columns, circumstances, lessons);
  // Totals and footers, which have no date, have no say in how the entries are written.
  const dated = layout.body.filter(({ cells }) => dates.dayOf(cellAt(cells, columns.date)));
  const { mark, signs } = settleMoney(dated, columns, Boolean(table.isSigned ?? own), chosen, lessons);

  const rows = readRows(layout, {
    columns,
    dayOf: dates.dayOf,
    decimalMark: mark.decimalMark ?? '.',
    signs: signs.signs,
    fundCurrency: currency,
    fileCurrency: currencyOfFile(layout, columns),
    isOwnExport: Boolean(own),
    isGuarded: Boolean(own && table.encoding),
  });
  if (countWhere(rows, ({ status }) => status !== 'skipped') > IMPORT_LIMITS.rows)
    throw new UnreadableFile('tooManyRows');
  return {
    rows,
    headings,
    isOwnExport: Boolean(own),
    reading: {
      columns,
      dateOrder: dates.dateOrder,
      decimalMark: mark.decimalMark,
      positiveIs: signs.positiveIs,
    },
    doubts: [
      ...doubtsAbout(columns, guess.isGuess && !chosen.columns),
      ...dates.doubts,
      ...mark.doubts,
      ...signs.doubts,
    ],
    fileColumns: profiles.map(({ heading, cells }) => ({
      heading: shown(heading),
      examples: [...new Set(cells)].slice(0, EXAMPLES).map(shown),
    })),
    lessons: {
      ...lessons,
      ...(chosen.columns && { columns }),
      ...(dates.matters && { dateOrder: dates.dateOrder }),
      ...(mark.matters && { decimalMark: mark.decimalMark }),
      positiveIs: signs.learnt,
    },
  };
}
