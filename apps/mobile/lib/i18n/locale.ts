import {
  ENGLISH,
  currentLanguage,
  displayMoney,
  firstKnownTag,
  inLanguage,
  isCurrencyCode,
  languageCodeOf,
  tagInRegion,
  type Digits,
  type Language,
  type Separators,
  type SheetStyle,
} from '@fundbook/shared';
import currencyByRegion from 'country-to-currency';
import { getLocales } from 'expo-localization';

/** What someone has set on this device. What they have not set follows the device. */
export interface LanguageChoice {
  code?: string;
  digits?: Digits;
}

export function languageFor(choice: LanguageChoice): Language {
  // Without any POSIX modifier, which Intl refuses.
  const tags = getLocales().map(({ languageTag }) => languageTag.replace(/@.*/, ''));
  const [deviceTag = ENGLISH.locale] = tags;
  const code = languageCodeOf(firstKnownTag([choice.code ?? '', ...tags]) ?? ENGLISH.code);
  // Someone who reads English for want of their own language still writes numbers their own way.
  const keepsOwnNumbers = code === ENGLISH.code && !firstKnownTag([deviceTag]);
  const locale =
    keepsOwnNumbers || languageCodeOf(deviceTag) === code ? deviceTag : tagInRegion(code, deviceTag);
  const usualDigits = new Intl.NumberFormat(locale).format(1) === '١' ? 'arab' : 'latn';
  return { code, locale, digits: choice.digits ?? usualDigits };
}

/** Read from a shown amount, so that what the app shows can be typed back. */
const marks = () =>
  inLanguage({ ...ENGLISH, locale: currentLanguage().locale }, () => displayMoney(123_456_750n)).replace(
    /\d/g,
    '',
  );

export const SEPARATORS: Separators = {
  get group() {
    return marks().charAt(0);
  },
  get decimal() {
    return marks().slice(-1);
  },
};

/** Spreadsheets expect semicolons where the comma is the decimal mark, and in Switzerland, which groups by apostrophes. */
export function csvSeparators(): SheetStyle {
  const decimalMark = SEPARATORS.decimal === ',' ? ',' : '.';
  return { decimalMark, delimiter: decimalMark === ',' || /['’]/.test(SEPARATORS.group) ? ';' : ',' };
}

/** Curaçao and Sint Maarten have changed their guilder, which the package and older phones do not know. */
const SUCCESSORS: Record<string, string> = { ANG: 'XCG' };

/** A browser names only the region. */
export function deviceCurrency(): string {
  const [device] = getLocales();
  const byRegion: Record<string, string> = currencyByRegion;
  const code = device.currencyCode ?? byRegion[device.regionCode ?? ''] ?? '';
  return SUCCESSORS[code] ?? (isCurrencyCode(code) ? code : 'USD');
}
