import { nameKeyOf, searchable } from '../folding';
import { t } from '../language';
import { rateAmountField } from '../schemas/dues';
import { personNameField } from '../schemas/person';
import { readTypedNumber, type Separators } from '../typed-number';

export interface PastedPerson {
  line: number;
  name: string;
  rate?: string;
}

export interface PastedList {
  people: PastedPerson[];
  /** A heading or a total. */
  leftOut: string[];
  problems: { line: number; message: string }[];
}

const HEADING = /^(names?|people|persons?|members?|flats?|units?|الاسم|الاسماء|الشقه|العضو)$/;
const TOTAL = /^(totals?|sum|الاجمالي|المجموع):?$/;
const WORD = /\p{L}{3}/u;
const DIGIT = /\p{Nd}/u;
/** A comma before a figure, which may have a sign and a currency. The one in "Smith, John" is part of the name. */
const BEFORE_FIGURE = /^(.+?)[,،]\s*((?:[-−]?\p{Sc}?\s*)\p{Nd}.*)$/u;

function cellsOf(line: string, delimiter: string | undefined): string[] {
  const cells = delimiter ? line.split(delimiter) : (BEFORE_FIGURE.exec(line)?.slice(1) ?? [line]);
  return cells.map((cell) =>
    cell.trim().replace(/^"(.*)"$/, (_, inner: string) => inner.replaceAll('""', '"')),
  );
}

/** Reads names, or names and rates, one person to a line, as typed or as copied from a spreadsheet. */
export function readPastedList(text: string, device: Separators, currency: string): PastedList {
  const delimiter = ['\t', ';'].find((mark) => text.includes(mark));
  const rows = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ line: index + 1, cells: cellsOf(line, delimiter) }))
    .filter(({ cells }) => cells.some(nameKeyOf));
  const read = (cell: string) => readTypedNumber(cell, device, currency);
  // A mistyped figure counts as one, so that it is refused and does not pass for part of a name.
  const isFigure = (cell: string) => DIGIT.test(cell) && (!WORD.test(cell) || read(cell).ok);
  /** A line's first cell is part of the name even if it is a figure, as a flat's number is. */
  const figuresIn = (cells: string[]) =>
    cells.flatMap((cell, column) => (column > cells.findIndex(Boolean) && isFigure(cell) ? column : []));
  const rateColumn =
    rows.reduce((last, { cells }) => Math.max(last, figuresIn(cells).at(-1) ?? 0), 0) || Infinity;

  const list: PastedList = { people: [], leftOut: [], problems: [] };
  const linesByName = new Map<string, number>();
  function readPerson(line: number, cells: string[], name: string): PastedPerson | string | undefined {
    if (figuresIn(cells).some((column) => column !== rateColumn))
      return t('Copy only the names and one column of rates');
    if (!name) return t('The name is missing');
    const named = personNameField.safeParse(name);
    if (!named.success) return named.error.issues[0]?.message;
    const earlier = linesByName.get(nameKeyOf(name));
    if (earlier) return t('“{name}” is also on line {earlier}', { name, earlier });
    linesByName.set(nameKeyOf(name), line);
    const cell = cells[rateColumn];
    if (!cell) return { line, name };
    const typed = read(cell);
    if (!typed.ok) return typed.message;
    const rate = rateAmountField.safeParse(typed.value);
    return rate.success ? { line, name, rate: rate.data } : rate.error.issues[0]?.message;
  }

  for (const [index, { line, cells }] of rows.entries()) {
    const name = cells.slice(0, rateColumn).join(' ').replace(/\s+/g, ' ').trim();
    const title = cells[rateColumn] ?? '';
    const isHeading =
      index === 0 &&
      (HEADING.test(searchable(name)) || (WORD.test(title) && !DIGIT.test(name) && !isFigure(title)));
    if (rows.length > 1 && (isHeading || TOTAL.test(searchable(name)))) {
      list.leftOut.push(cells.join(' ').trim());
      continue;
    }
    const person = readPerson(line, cells, name);
    if (typeof person === 'object') list.people.push(person);
    else list.problems.push({ line, message: person ?? '' });
  }
  return list;
}
