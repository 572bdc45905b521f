import { formats } from '@lingui/core';
import { inChosenDigits, westernTag } from './digits';
import { isolated } from './direction';
import { currentLanguage } from './language';
import { t } from './translate';

/** A count or a percentage. Money never passes through a float: see `displayMoney`. */
export function numberText(value: number, options?: Intl.NumberFormatOptions): string {
  return inChosenDigits(formats.number(westernTag(currentLanguage().locale), value, options));
}

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function listText(items: string[]): string {
  const names = items.map(isolated);
  const last = names.pop() ?? '';
  if (names.length === 0) return last;
  return names.join(t(', |between the items of a list')) + t(' and |before the last item of a list') + last;
}

/** A copy, in the alphabetical order of the reader's language, with "Flat 2" before "Flat 10". */
export function alphabetical<T>(items: readonly T[], nameOf: (item: T) => string): T[] {
  const collator = new Intl.Collator(currentLanguage().code, { numeric: true });
  return [...items].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));
}
