import * as z from 'zod';
import { isCurrencyCode } from '../currencies';
import { PLAIN_DECIMAL, decimalPlaces, fromScaled, magnitude, toScaled } from '../decimal';
import { msg, t, type Phrase } from '../language';
import { LIMITS } from '../limits';
import { PLACES } from '../money';
import { displayMoney } from '../money-display';
import { NOT_A_NUMBER } from '../typed-number';

/** Control characters other than tabs and line breaks, and halves of a surrogate pair. */
const UNSTORABLE =
  // eslint-disable-next-line no-control-regex -- finding them is the point
  /[\u0000-\u0008\u000b\u000c\u000e-\u001f]|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

const characters = (text: string): number => [...text].length;

const REQUIRED = { error: msg('Required') };

/** Text taken exactly as given, with its length counted in characters. */
export function exactTextField(least: number, most: number, base = z.string(REQUIRED)) {
  return base
    .refine((text) => !UNSTORABLE.test(text), {
      error: msg('Holds a character that cannot be stored'),
      abort: true,
    })
    .refine(
      (text) => characters(text) >= least,
      least === 1 ? REQUIRED : { error: msg('Use at least {least, number} characters', { least }) },
    )
    .refine((text) => characters(text) <= most, {
      error: msg('Use at most {most, number} characters', { most }),
    })
    .meta({ minLength: least, maxLength: most });
}

export const textField = (least: number, most: number) =>
  exactTextField(least, most, z.string(REQUIRED).trim());

/** Text that may be left out. Blank counts as null, which clears it. */
export function optionalTextField(most: number) {
  return textField(0, most)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

/** An id that names something. One that names nothing is a 404, whatever it looks like. */
export const idField = textField(1, 64);
export const idParams = z.object({ id: idField });

export const dayField = z.iso
  .date({ error: msg('Enter a date as YYYY-MM-DD'), abort: true })
  .refine((day) => day >= LIMITS.firstDay && day <= LIMITS.lastDay, {
    error: msg('Choose a date from {first} to {last}', { first: LIMITS.firstDay, last: LIMITS.lastDay }),
  });

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZoneField = textField(1, 64).refine(isTimeZone, {
  error: msg('Choose a time zone, such as Europe/London'),
});

export const currencyField = z
  .string({ error: msg('Choose a currency') })
  .trim()
  .toUpperCase()
  .refine(isCurrencyCode, { error: msg('Choose an ISO 4217 currency, such as USD') });

export function choiceField<const T extends readonly string[]>(choices: T) {
  return z.enum(choices, { error: msg('Choose one of: {choices}', { choices: choices.join(', ') }) });
}

export const flagField = z.stringbool({ error: msg('Use true or false') });

interface DecimalRule {
  places: number;
  leastPlaces: number;
  mayBeNegative?: true;
}

/** A double holds any decimal of this many digits, so a JSON number that short is what was written. */
const EXACT_DIGITS = 15;
export const TOO_LARGE = msg('Must be at most {most}', { most: () => displayMoney(LIMITS.amount) });

function decimalProblem(input: string | number, rule: DecimalRule): Phrase | undefined {
  const text = String(input);
  if (!PLAIN_DECIMAL.test(text)) return NOT_A_NUMBER;
  if (decimalPlaces(text) > rule.places) return msg('Use at most {places} decimals', { places: rule.places });
  if (text.length > 64) return TOO_LARGE;
  const units = toScaled(text, rule.places);
  if (units <= 0n && !rule.mayBeNegative) return msg('Must be more than 0');
  if (magnitude(units) / 10n ** BigInt(rule.places - PLACES.amount) > LIMITS.amount) return TOO_LARGE;
  const isRounded = typeof input === 'number' && text.replace(/\D/g, '').length > EXACT_DIGITS;
  return isRounded ? msg('Send a number this long as a string') : undefined;
}

function decimalField(rule: DecimalRule) {
  return z.union([z.string(), z.number()], { error: NOT_A_NUMBER }).transform((input, context) => {
    const problem = decimalProblem(input, rule);
    if (!problem) return fromScaled(toScaled(String(input), rule.places), rule.places, rule.leastPlaces);
    context.addIssue(problem());
    return z.NEVER;
  });
}

export const amountField = decimalField({ places: PLACES.amount, leastPlaces: 2 });
export const balanceField = decimalField({ places: PLACES.amount, leastPlaces: 2, mayBeNegative: true });
export const qtyField = decimalField({ places: PLACES.qty, leastPlaces: 0 });
export const unitPriceField = decimalField({ places: PLACES.unitPrice, leastPlaces: 2, mayBeNegative: true });

export const moneySchema = z.string().meta({ description: 'A decimal with two places', example: '379.50' });
export const instantSchema = z.string().meta({ format: 'date-time' });
export const flowSchema = z.object({ income: moneySchema, expense: moneySchema, net: moneySchema });

/** A whole number in a query string. */
export function wholeNumberField(least: number, most = Number.MAX_SAFE_INTEGER) {
  const message = {
    error: () =>
      most < Number.MAX_SAFE_INTEGER
        ? t('Enter a whole number from {least} to {most}', { least, most })
        : t('Enter a whole number from {least}', { least }),
  };
  return z.coerce.number<number>(message).int(message).min(least, message).max(most, message);
}

export const pageQuery = z.object({
  cursor: textField(1, 2000).optional(),
  limit: wholeNumberField(1, LIMITS.largestPage).default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<T extends z.ZodType>(item: T) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const dayRangeFields = { from: dayField.optional(), to: dayField.optional() };

/** For `.check()` on a schema that has `dayRangeFields`. */
export const rangeInOrder = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  {
    path: ['to'],
    error: msg('The end date is before the start date'),
  },
);
