import { isCurrencyCode } from './currencies';

/** How the device writes numbers. It settles only what the text leaves open, such as "3.000". */
export interface Separators {
  decimal: string;
  group: string;
}

export type TypedNumber = { ok: true; value: string } | { ok: false; message: string };

/** The code points of zero in Arabic, Persian, Devanagari, Bengali, Gujarati, Tamil, Thai and Burmese. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xae6, 0xbe6, 0xe50, 0x1040];
const ARABIC_DECIMAL = '٫';
/** No cent sign, which would change the amount. */
const SYMBOL = '[$£-¥֏৳฿₠-⃀]';
/** A country's letters may come before a symbol ("US$"), but no others: "10k€" and "2M$" are multiples. */
const CURRENCY_MARK = new RegExp(
  `(?:US|CA|AU|NZ|HK|SG|MX|NT|CN|JP|^[A-Z]{1,2})?${SYMBOL}|\\b(?:Rp|Rs|RM|kr)\\.?|zł|[A-Z]{3}`,
  'gi',
);
/** Superscripts and fractions, which normalising would turn into plain digits. */
const NOT_A_DIGIT = /\p{No}/u;
/** Thousands, or the Indian lakhs and crores, with "_" for the separator. */
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
const NOT_A_NUMBER: TypedNumber = { ok: false, message: 'Enter a number, such as 12.50' };

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

function withoutCurrency(text: string): string {
  return text.replace(CURRENCY_MARK, (mark, at: number) => {
    const isWord = /^[a-z]{3}$/i.test(mark) && !isCurrencyCode(mark.toUpperCase());
    const isBetweenDigits = /\d/.test(text.slice(0, at)) && /\d/.test(text.slice(at + mark.length));
    return isWord || isBetweenDigits ? mark : '';
  });
}

/** Where the decimal separator is: -1 for a whole number, undefined when it cannot be told. */
function decimalPosition(text: string, device: Separators): number | undefined {
  if (text.includes(ARABIC_DECIMAL)) return text.indexOf(ARABIC_DECIMAL);
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(last);
  if (last < 0 || text.indexOf(mark) < last) return -1;
  const couldBeThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (!couldBeThousands || mark === device.decimal) return last;
  return mark === device.group ? -1 : undefined;
}

/** Turns a number as people type it into a plain decimal. Range and places are the schema's to judge. */
export function readTypedNumber(typed: string, device: Separators): TypedNumber {
  if (NOT_A_DIGIT.test(typed)) return NOT_A_NUMBER;
  const plain = [...typed.normalize('NFKC')]
    .map(westernDigit)
    .join('')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace('،', ',');
  const [, sign = '', text = ''] = /^([-−–+]?)\s*(.*)$/s.exec(withoutCurrency(plain).trim()) ?? [];

  const point = decimalPosition(text, device);
  if (point === undefined) {
    const [whole, rest] = text.split(/[.,]/);
    return {
      ok: false,
      message: `"${text}" could mean two numbers. Write ${whole}${rest} or ${whole}${device.decimal}${rest}`,
    };
  }
  const integer = point < 0 ? text : text.slice(0, point);
  // One mark groups the whole number, so any other is left in and refused.
  const groupMark = /[\s'’.,٬]/.exec(integer)?.[0];
  const grouped = groupMark ? integer.replaceAll(groupMark, '_') : integer;
  const fraction = point < 0 ? '' : text.slice(point + 1);
  const isWellFormed = /^\d*$/.test(fraction) && (/^\d*$/.test(grouped) || GROUPED.test(grouped));
  if (!isWellFormed || grouped + fraction === '' || text.includes('_')) return NOT_A_NUMBER;

  const whole = grouped.replaceAll('_', '') || '0';
  return { ok: true, value: `${sign && sign !== '+' ? '-' : ''}${whole}${fraction && `.${fraction}`}` };
}
