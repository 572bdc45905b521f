import { setupI18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { CATALOGUES } from '../../locales/compiled';
import { figureTag, inChosenDigits } from './digits';
import { inOwnDirection, isolated, withoutDirectionMarks } from './direction';
import { currentLanguage, wordsTag } from './language';

/** A message that is not in words yet. Calling it answers it in the language of that moment. */
export type Phrase = () => string;

type Values = Record<string, string | number | Phrase>;

const catalogues = new Map<string, Messages>();
const currencyNames = new Map<string, Record<string, string>>();
const lingui = setupI18n().setMessagesCompiler(compileMessage);

/** English is in the source, and needs no loading. */
export async function loadCatalogue(code: string): Promise<void> {
  const catalogue = CATALOGUES.find((known) => known.code === code);
  if (!catalogue) return;
  const loaded = await catalogue.load();
  catalogues.set(code, loaded.messages);
  currencyNames.set(code, loaded.currencyNames);
}

/** By currency code, unless the language is English. They come with the catalogue, as Hermes has no `Intl.DisplayNames`. */
export const translatedCurrencyNames = () => currencyNames.get(currentLanguage().code);

/** The catalogue in use, in which a message that has no translation stands for itself. */
function catalogueWith(message: string): Messages {
  const { code } = currentLanguage();
  const messages = catalogues.get(code) ?? {};
  catalogues.set(code, messages);
  messages[message] ??= compileMessage(message.replace(/\|.*/, ''));
  return messages;
}

/** Private-use characters hold the places of texts, whose digits and backslashes must stay as they were typed. */
const FIRST_SLOT = 0xe000;
const SLOTS = /([\ue000-\ue0ff])(\.?)/g;

/**
 * Puts an ICU message into the current language. `message` is a literal, so that it can be extracted.
 * What follows a "|" in it is never shown: it tells two meanings of the same English apart.
 */
export function t(message: string, values: Values = {}): string {
  const texts: string[] = [];
  const slotted = Object.entries(values).map(([name, value]) => {
    if (typeof value === 'number') return [name, value];
    texts.push(isolated(typeof value === 'string' ? value : value()));
    return [name, String.fromCharCode(FIRST_SLOT + texts.length - 1)];
  });
  lingui.loadAndActivate({
    locale: currentLanguage().code,
    locales: figureTag(wordsTag()),
    messages: catalogueWith(message),
  });
  const worded = inOwnDirection(inChosenDigits(lingui._(message, Object.fromEntries(slotted))));
  return worded.replace(SLOTS, (_, slot: string, stop: string) => {
    const text = texts[slot.charCodeAt(0) - FIRST_SLOT] ?? slot;
    // The point of an abbreviation, such as most Arabic currency signs, also ends its sentence.
    return stop && withoutDirectionMarks(text).endsWith('.') ? text : text + stop;
  });
}

/** `t` for later: in a constant, a schema or a refusal, which are made before their reader is known. */
export function msg(message: string, values?: Values): Phrase {
  return () => t(message, values);
}

/** A table of labels, each of which is put into words when it is read. */
export function labels<Key extends string>(phrases: Record<Key, Phrase>): Readonly<Record<Key, string>> {
  const getters = Object.entries<Phrase>(phrases).map(([key, get]) => [key, { get, enumerable: true }]);
  return Object.create(null, Object.fromEntries(getters));
}
