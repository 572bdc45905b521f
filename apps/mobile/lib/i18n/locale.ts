import { displayMoney, isCurrencyCode, type Separators } from '@fundbook/shared';
import currencyByRegion from 'country-to-currency';
import { getLocales } from 'expo-localization';

const [device] = getLocales();

/** Without any POSIX modifier, which Intl refuses. */
export const LOCALE = device.languageTag.replace(/@.*/, '');

const marks = displayMoney(123_456_750n, { locale: LOCALE }).replace(/\d/g, '');

/** Read from a shown amount, so that what the app shows can be typed back. */
export const SEPARATORS: Separators = { group: marks.charAt(0), decimal: marks.slice(-1) };

/** A browser names only the region. */
export function deviceCurrency(): string {
  const byRegion: Record<string, string> = currencyByRegion;
  const code = device.currencyCode ?? byRegion[device.regionCode ?? ''];
  return code && isCurrencyCode(code) ? code : 'USD';
}
