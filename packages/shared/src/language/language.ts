import { CATALOGUES } from '../../locales/compiled';

/** Western (0123) and Arabic-Indic (٠١٢٣), by Unicode's names for them. */
export const DIGIT_STYLES = ['latn', 'arab'] as const;
export type Digits = (typeof DIGIT_STYLES)[number];

/** How one person reads. It is plain data, so it can be handed to a worker. */
export interface Language {
  /** `en`, or the name of a catalogue. */
  code: string;
  /** The tag whose conventions numbers and sorting follow, such as `ar-KW`. */
  locale: string;
  digits: Digits;
}

export const ENGLISH: Language = { code: 'en', locale: 'en', digits: 'latn' };

/** Each language's own name, by its code. */
export const LANGUAGE_NAMES = new Map([
  [ENGLISH.code, 'English'],
  ...CATALOGUES.map(({ code, name }) => [code, name] as const),
]);

export const languageCodeOf = (tag: string): string => tag.replace(/-.*/, '').toLowerCase();

/** The first of someone's preferred tags whose language Fundbook has. */
export function firstKnownTag(tags: string[]): string | undefined {
  return tags.find((tag) => LANGUAGE_NAMES.has(languageCodeOf(tag)));
}

/** A language as it is written in another tag's region: `en` and `de-DE` give `en-DE`. */
export function tagInRegion(code: string, tag: string): string {
  const [, region] = /^[a-z]+(?:-[a-z]{4})?-([a-z]{2})\b/i.exec(tag) ?? [];
  return region ? `${code}-${region.toUpperCase()}` : code;
}

let current = ENGLISH;

export const currentLanguage = (): Language => current;

/** The tag for whatever has words in it, such as a date. The locale itself may be of a language that we lack. */
export const wordsTag = (): string => tagInRegion(current.code, current.locale);

/** For the app, which has one reader. The server has many, and uses `inLanguage`. */
export function setLanguage(language: Language): void {
  current = language;
}

/** Runs `write` in someone's language. It ends with the first `await`, so no other request can see it. */
export function inLanguage<T>(language: Language | undefined, write: () => T): T {
  const before = current;
  current = language ?? ENGLISH;
  try {
    return write();
  } finally {
    current = before;
  }
}
