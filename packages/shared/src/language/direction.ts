import { LANGUAGE_NAMES, currentLanguage } from './language';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufefc\u202b\u202e\u2067]/;
/** Whatever could join a neighbouring run in a right-to-left line: all but its own letters and spaces. */
const FOREIGN_TO_RIGHT_TO_LEFT = /[^\s\u0590-\u065f\u066e-\u06ef]/;

export const isRightToLeft = (): boolean =>
  RIGHT_TO_LEFT.test(LANGUAGE_NAMES.get(currentLanguage().code) ?? '');

/** The leading mark is for browsers, which take a line's direction from its first letter even when that is isolated. */
function enclosed(text: string, opening: string): string {
  const [foreign, mark] = isRightToLeft() ? [FOREIGN_TO_RIGHT_TO_LEFT, '\u200f'] : [RIGHT_TO_LEFT, '\u200e'];
  return foreign.test(text) ? `${mark}${opening}${text}\u2069` : text;
}

/** Keeps a user's text in the other direction from reordering the words and figures around it. */
export const isolated = (text: string): string => enclosed(text, '\u2068');

/** For what reads from the left in any language: a signed figure, a code, an address. */
export const leftToRight = (text: string): string => enclosed(text, '\u2066');

/** Keeps a right-to-left sentence that opens with a Latin word, such as "Fundbook", from running the other way. */
export const inOwnDirection = (sentence: string): string =>
  isRightToLeft() && /^\P{L}*[a-z]/iu.test(sentence) ? `\u200f${sentence}` : sentence;

/** Keeps a right-to-left text's last punctuation at its end in an empty field, which a browser reads from the left. */
export const withClosingMark = (text: string): string =>
  isRightToLeft() && /\p{P}$/u.test(text) ? `${text}\u200f` : text;

export const withoutDirectionMarks = (text: string): string =>
  text.replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
