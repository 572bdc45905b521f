// A sheet of entries: all that the exporter and the importer must agree on.
import {
  msg,
  t,
  withoutDirectionMarks,
  type ColumnRole,
  type EntryKind,
  type Line,
  type Nature,
  type Phrase,
} from '@fundbook/shared';

export const PLAIN_COLUMNS = [
  ['date', msg('Date')],
  ['kind', msg('Kind')],
  ['amount', msg('Amount')],
  ['currency', msg('Currency')],
  ['category', msg('Category')],
  ['beneficiary', msg('Beneficiary')],
  ['member', msg('Member')],
  ['invoiceNo', msg('Invoice number')],
  ['note', msg('Note')],
  ['lineItems', msg('Line items')],
  ['author', msg('Recorded by')],
  ['id', msg('Entry ID')],
] as const;

/** In their order. A released column keeps its place, so add new ones at the end. */
export const SHEET_COLUMNS = [
  ...PLAIN_COLUMNS,
  ['nature', msg('Nature')],
  ['place', msg('Place')],
  ['otherSide', msg('Other side')],
  ['shares', msg('Shares')],
] as const satisfies (readonly [ColumnRole | 'author' | 'id', Phrase])[];

export type SheetColumn = (typeof SHEET_COLUMNS)[number][0];

export const SHEET_WORDS: Record<EntryKind | Nature, Phrase> = {
  income: msg('income|a cell in a file'),
  expense: msg('expense|a cell in a file'),
  ordinary: msg('ordinary|a cell in a file'),
  opening: msg('opening|a cell in a file'),
  move: msg('move|a cell in a file'),
};

export const pocketName = (name: string): string => withoutDirectionMarks(t('{name}’s pocket', { name }));

/** "Bulb: 2 × 3.00 | Cable: 1 × 9.50". A bar in a name is doubled, so that no name can end an item. */
export const namedToCell = (items: { name: string; value: string }[]): string =>
  items.map(({ name, value }) => `${name.replaceAll('|', '||')}: ${value}`).join(' | ');

export function namedFromCell(cell: string): { name: string; value: string }[] {
  return cell.split(' | ').map((text) => {
    const end = text.lastIndexOf(': ');
    return { name: text.slice(0, Math.max(end, 0)).replaceAll('||', '|'), value: text.slice(end + 2) };
  });
}

export const linesToCell = (lines: Line[]): string =>
  namedToCell(
    lines.map(({ product, qty, unitPrice }) => ({ name: product, value: `${qty} × ${unitPrice}` })),
  );

export function linesFromCell(cell: string): Partial<Line>[] {
  return namedFromCell(cell).map(({ name, value }) => {
    const [qty, unitPrice] = value.split(' × ');
    return { product: name, qty, unitPrice };
  });
}

/** The signs that start a formula, with their full-width twins. */
const EQUALS = '=＝﹦';
const SIGNS = `-+@−－＋＠﹣﹢﹫${EQUALS}`;
/** Calls a function or another program, or ends in a way that would draw the next cell into a formula. */
const COULD_ACT = /[\p{L}\p{N}]\(|\||[-+*/^&=<>(]$/u;

/**
 * A spreadsheet that expects the other separator ignores our quotes, so a cell can also start after a separator
 * or a line break. A text's own apostrophes there get one more, so that taking one off is always right.
 */
function guardsFor(innerSigns: string) {
  const before = (signs: string) => String.raw`(?='*(?:[\p{Zs}\p{Cf}"]|[^\P{Cc}\r\n])*[${signs}])`;
  const at = (guard: string) =>
    new RegExp(String.raw`^${guard}${before(SIGNS)}|(?<=[;,\r\n])${guard}${before(innerSigns)}`, 'gu');
  return { missing: at(''), present: at("'") };
}

const [STRICT, MILD] = [guardsFor(SIGNS), guardsFor(EQUALS)];
/** Inside harmless text, a list's dashes and a phone number's plus stay as they were typed. */
const guardsOf = (text: string) => (COULD_ACT.test(text) ? STRICT : MILD);

export const withFormulaGuards = (text: string): string => text.replace(guardsOf(text).missing, "'");
export const withoutFormulaGuards = (text: string): string => text.replace(guardsOf(text).present, '');
