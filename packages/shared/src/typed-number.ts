import { withoutCurrency } from './currency-marks';
import { msg, t, withWesternDigits, withoutDirectionMarks } from './language';
import { toAmount } from './money';
import { displayMoney, writtenPlaces } from './money-display';

/** How the device writes numbers. It settles only what the text leaves open, such as "3.000". */
export interface Separators {
  decimal: string;
  group: string;
}

export type TypedNumber = { ok: true; value: string } | { ok: false; message: string };

export const NOT_A_NUMBER = msg('Enter a number, such as 12.50');

const ARABIC_DECIMAL = '٫';
const ARABIC_GROUP = '٬';
const SIGNED = /^([-−–+]?)\s*(.*)$/s;
/** Superscripts and fractions, which normalising would turn into plain digits. */
const NOT_DIGITS = /\p{No}/gu;
/** Thousands, or the Indian lakhs and crores, with "_" for the separator. */
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;

function plainly(typed: string): string {
  const text = withoutDirectionMarks(typed).replace(NOT_DIGITS, '?').normalize('NFKC');
  return withWesternDigits(text)
    .replace(/[\u200b-\u200d]/g, '')
    .replaceAll('،', ',')
    .trim();
}

/** Where the decimal separator is: -1 for a whole number, undefined when it cannot be told. */
function decimalPosition(text: string, device: Separators, hasThreePlaces: boolean): number | undefined {
  if (text.includes(ARABIC_DECIMAL)) return text.indexOf(ARABIC_DECIMAL);
  const [, lone] = /^[1-9]\d{0,2}([.,٬])\d{3}$/.exec(text) ?? [];
  if (lone && lone !== device.decimal)
    return !hasThreePlaces && [device.group, ARABIC_GROUP].includes(lone) ? -1 : undefined;
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  return text.indexOf(text.charAt(last)) < last ? -1 : last;
}

function readFigure(plain: string, device: Separators, hasThreePlaces: boolean): TypedNumber {
  const [, sign = '', text = ''] = SIGNED.exec(plain.trim()) ?? [];
  const point = decimalPosition(text, device, hasThreePlaces);
  if (point === undefined) {
    const [whole = '', rest = ''] = text.split(/\D/);
    const [large, small] = [whole + rest, whole + device.decimal + rest.replace(/0$/, '')];
    return {
      ok: false,
      message: t('"{text}" could mean two numbers. Write {large} or {small}', { text, large, small }),
    };
  }
  const integer = point < 0 ? text : text.slice(0, point);
  // One mark groups the whole number, so any other is left in and refused.
  const groupMark = /[\s'’.,٬]/.exec(integer)?.[0];
  const grouped = groupMark ? integer.replaceAll(groupMark, '_') : integer;
  const fraction = point < 0 ? '' : text.slice(point + 1);
  const isWellFormed = /^\d*$/.test(fraction) && (/^\d*$/.test(grouped) || GROUPED.test(grouped));
  if (!isWellFormed || grouped + fraction === '' || text.includes('_'))
    return { ok: false, message: NOT_A_NUMBER() };

  const whole = grouped.replaceAll('_', '') || '0';
  return { ok: true, value: `${sign && sign !== '+' ? '-' : ''}${whole}${fraction && `.${fraction}`}` };
}

/** The amount that the app shows as exactly this text, with its currency. */
function amountShownAs(plain: string, currency: string): bigint | undefined {
  const digits = /^\d{1,18}$/.exec(plain.replace(/\D/g, ''))?.[0];
  const candidates = digits ? [BigInt(digits), BigInt(digits) * 100n] : [];
  return candidates.find((value) => plainly(displayMoney(value, { currency })) === plain);
}

/** Turns money as people type it into a plain decimal. Range and places are the schema's to judge. */
export function readTypedNumber(typed: string, device: Separators, currency?: string): TypedNumber {
  const [, sign = '', plain = ''] = SIGNED.exec(plainly(typed)) ?? [];
  const shown = currency && amountShownAs(plain, currency);
  const hasThreePlaces = currency ? writtenPlaces(currency) === 3 : false;
  const number = readFigure(
    sign + (shown ? toAmount(shown) : withoutCurrency(plain, currency)),
    device,
    hasThreePlaces,
  );
  // Dinars are written "12.500", and a last zero loses nothing.
  return number.ok && hasThreePlaces ? { ok: true, value: number.value.replace(/(\.\d\d)0$/, '$1') } : number;
}

/** A quantity has no currency and up to three decimals, so "1,250" is never taken for thousands. */
export function readTypedQuantity(typed: string, device: Separators): TypedNumber {
  return readFigure(plainly(typed), device, true);
}
