import { CURRENCIES, searchable } from '@fundbook/shared';

const keyOf = (mark: string) => searchable(mark).replace(/[\s.]/g, '');

/** In everyday use, and unknown to Intl. */
// prettier-ignore
const LOCAL_MARKS: Record<string, string> = {
  AED: 'dh dhs درهم', BGN: 'лв', BHD: 'bd دينار', CHF: 'fr sfr', CNY: 'rmb 元', DZD: 'da دينار', EGP: 'le جنيه',
  EUR: 'euros', INR: 'rs', IQD: 'دينار', JOD: 'jd دينار', JPY: '円', KES: 'ksh', KRW: '원', KWD: 'kd دينار',
  LYD: 'دينار', MAD: 'dh dhs درهم', OMR: 'ريال', PEN: 's/', QAR: 'qr ريال', RUB: 'rur руб р', SAR: 'sr ريال',
  SDG: 'جنيه', SGD: 's$', TND: 'dt دينار', TRY: 'tl', UAH: 'грн', USD: 'دولار', YER: 'ريال',
};

function marksOf(currency: string, name: string): string[] {
  const shown = (locale: string, currencyDisplay: 'symbol' | 'narrowSymbol' | 'name') =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay })
      .formatToParts(100)
      .find(({ type }) => type === 'currency')?.value ?? currency;
  const narrow = shown('en', 'narrowSymbol');
  return [
    ...[currency, name, narrow, shown('en', 'symbol'), shown('ar', 'symbol'), shown('ar', 'name')],
    ...(narrow === '$'
      ? [`${currency.slice(0, 2)}$`, `${currency.charAt(0)}$`, `$${currency.slice(0, 2)}`]
      : []),
    ...(LOCAL_MARKS[currency]?.split(' ') ?? []),
  ];
}

const BY_MARK = new Map<string, string[]>();
for (const { code, name } of CURRENCIES) {
  for (const key of new Set(marksOf(code, name).map(keyOf)))
    BY_MARK.set(key, [...(BY_MARK.get(key) ?? []), code]);
}

export const isCurrencyMark = (mark: string): boolean => BY_MARK.has(keyOf(mark));

/** Whether a code, sign or name stands for some currency, and cannot stand for this one. */
export const isOtherCurrency = (mark: string, currency: string): boolean =>
  mark !== '' && mark !== currency && BY_MARK.get(keyOf(mark))?.includes(currency) === false;
