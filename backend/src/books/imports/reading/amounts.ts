import {
  DECIMAL_MARKS,
  divideRounded,
  withWesternDigits,
  type DecimalMark,
  type EntryKind,
  type Hundredths,
} from '@fundbook/shared';
import type { Cell } from '../cells/table';
import { isCurrencyMark } from './currencies';
import { allBestBy, countWhere } from './ranking';

/** A cell of money, taken apart. What its digits are worth depends on the file's decimal mark. */
export interface Figure {
  digits: string;
  /** Where the cell settles it by itself. */
  mark?: DecimalMark;
  sign?: '+' | '-';
  /** From CR or DR. */
  kind?: EntryKind;
  currencies?: string[];
}

const LONGEST_FIGURE = 60;
const PLAIN = /^-?\d[\d.,]*$/;
const PARTS = /^(.*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,' ]*\d)?)(.*)$/u;
const SIGNS = /[-+()]/g;
/** What a spreadsheet's accounting format shows for nothing. */
const DASH_FOR_ZERO = /^\p{Sc}?\s*[-–—]+\s*\p{Sc}?$/u;
const SIDE = /(?<!\p{L})(?:(cr|c)|dr|db|d)\.?(?![\p{L}$])/iu;

function plainly(text: string): string {
  return withWesternDigits(text.replace(/\p{No}/gu, '?').normalize('NFKC'))
    .replace(/\p{Cf}|^'/gu, '')
    .replace(/[−‐-―]/g, '-')
    .replace(/[’٬]/g, "'")
    .replace(/(?<=\d)([.,])-+(?!\d)/, '$100');
}

/** Undefined unless the cell holds one number, with at most a sign, CR or DR, and a currency around it. */
export function readFigure(cell: Cell): Figure | undefined {
  if (typeof cell === 'number') {
    // A formula's result has any number of places, and the sheet shows it rounded. Three are a dinar's own.
    const exact = Math.abs(cell).toFixed(9);
    const digits =
      Number(Math.abs(cell).toFixed(3)) === Math.abs(cell) ? String(Math.abs(cell)) : `${exact}1`;
    return { digits, mark: '.', sign: cell < 0 ? '-' : undefined };
  }
  if (cell === '' || cell.length > LONGEST_FIGURE) return undefined;
  if (PLAIN.test(cell)) return cell.startsWith('-') ? { digits: cell.slice(1), sign: '-' } : { digits: cell };
  if (DASH_FOR_ZERO.test(cell)) return { digits: '0' };

  const text = plainly(cell);
  const [, before, digits, after] = PARTS.exec(text.replace('٫', '.')) ?? [];
  if (digits === undefined) return undefined;
  const around = `${before}\n${after}`;
  const signs = (around.match(SIGNS) ?? []).join('');
  const side = SIDE.exec(around);
  const currencies = around
    .replace(SIDE, '')
    .replace(SIGNS, '')
    .split('\n')
    .map((mark) => mark.trim())
    .filter(Boolean);
  // "5k" is thousands, though K is also the kwacha.
  if (
    !['', '+', '-', '()', '(-)'].includes(signs) ||
    /^\s*[kmb]$/i.test(after ?? '') ||
    !currencies.every(isCurrencyMark)
  )
    return undefined;
  return {
    digits,
    currencies,
    mark: text.includes('٫') ? '.' : undefined,
    sign: signs === '' ? undefined : signs === '+' ? '+' : '-',
    kind: side ? (side[1] ? 'income' : 'expense') : undefined,
  };
}

/** Thousands, or the Indian lakhs and crores, under one separator. */
const GROUPED = /^[1-9]\d{0,2}(\D)(?:\d{3}\1)*\d{3}$|^[1-9]\d?(\D)(?:\d\d\2)+\d{3}$/;

function split(figure: Figure, mark: DecimalMark): [whole: string, fraction: string] | undefined {
  const [whole = '', fraction = '', more] = figure.digits.split(figure.mark ?? mark);
  if (more !== undefined || !/^\d*$/.test(fraction)) return undefined;
  if (/^\d*$/.test(whole)) return [whole, fraction];
  return GROUPED.test(whole) ? [whole.replace(/\D/g, ''), fraction] : undefined;
}

/** Nobody types this many places: they are a float's noise, or a division's remainder. */
const COMPUTED_PLACES = 7;

/** A figure's worth, without its sign. `tooFine` is a number with a part of a hundredth that someone meant. */
export function sizeOf(figure: Figure, mark: DecimalMark): Hundredths | 'tooFine' | undefined {
  const [whole, written] = split(figure, mark) ?? [];
  if (whole === undefined || written === undefined) return undefined;
  const fraction = written.length > 2 ? written.replace(/0+$/, '') : written;
  if (fraction.length <= 2) return BigInt(whole + fraction.padEnd(2, '0'));
  if (fraction.length < COMPUTED_PLACES) return 'tooFine';
  return divideRounded(BigInt(whole + fraction), 10n ** BigInt(fraction.length - 2));
}

export const isNegative = ({ sign, kind }: Figure): boolean => (kind ? kind === 'expense' : sign === '-');
export const isZero = ({ digits }: Figure): boolean => !/[1-9]/.test(digits);

/** A cell's worth with its sign, as a running balance is read. */
export function signedValue(cell: Cell, mark: DecimalMark): Hundredths | undefined {
  const figure = readFigure(cell);
  const size = figure && sizeOf(figure, mark);
  if (!figure || typeof size !== 'bigint') return undefined;
  return isNegative(figure) ? -size : size;
}

export function isFigure(cell: Cell): boolean {
  const figure = readFigure(cell);
  return figure !== undefined && DECIMAL_MARKS.some((mark) => split(figure, mark));
}

/** The marks that read most of a file's figures. If there are two, they disagree about the `example`. */
export function likelyDecimalMarks(figures: Figure[]): { marks: DecimalMark[]; example?: Figure } {
  const marks = allBestBy(DECIMAL_MARKS, (mark) => countWhere(figures, (figure) => split(figure, mark)));
  const example =
    marks.length > 1 ? figures.find((figure) => sizeOf(figure, '.') !== sizeOf(figure, ',')) : undefined;
  return example ? { marks, example } : { marks: marks.slice(0, 1) };
}
