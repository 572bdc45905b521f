import { setupI18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { CATALOGUES } from '../../locales/compiled';
import { inChosenDigits, westernTag } from './digits';
import { isolated } from './direction';
import { currentLanguage } from './language';

/** A message that is not in words yet. Calling it answers it in the language of that moment. */
export type Phrase = () => string;

type Values = Record<string, string | number | Phrase>;

const catalogues = new Map<string, Messages>();
const lingui = setupI18n().setMessagesCompiler(compileMessage);

/** English is in the source, and needs no loading. */
export async function loadCatalogue(code: string): Promise<void> {
  const catalogue = CATALOGUES.find((known) => known.code === code);
  if (catalogue) catalogues.set(code, (await catalogue.load()).messages);
}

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
const SLOTS = /[\ue000-\ue0ff]/g;

/**
 * Puts an ICU message into the current language. `message` is a literal, so that it can be extracted.
 * What follows a "|" in it is never shown: it tells two meanings of the same English apart.
 */
export function t(message: string, values: Values = {}): string {
  const { code, locale } = currentLanguage();
  const texts: string[] = [];
  const slotted = Object.entries(values).map(([name, value]) => {
    if (typeof value === 'number') return [name, value];
    texts.push(isolated(typeof value === 'string' ? value : value()));
    return [name, String.fromCharCode(FIRST_SLOT + texts.length - 1)];
  });
  // Lingui takes plural rules from the same tag as figures, so a tag of another language will not do.
  const locales = westernTag(locale.startsWith(code) ? locale : code);
  lingui.loadAndActivate({ locale: code, locales, messages: catalogueWith(message) });
  return inChosenDigits(lingui._(message, Object.fromEntries(slotted))).replace(
    SLOTS,
    (slot) => texts[slot.charCodeAt(0) - FIRST_SLOT] ?? slot,
  );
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
