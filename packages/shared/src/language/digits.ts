import { currentLanguage } from './language';

/** The code points of zero in Arabic, Persian, Devanagari, Bengali, Gujarati, Tamil, Thai and Burmese. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xae6, 0xbe6, 0xe50, 0x1040];
const ARABIC_INDIC = '٠١٢٣٤٥٦٧٨٩';

export function withWesternDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? digit : String(code - zero);
  });
}

/** Asks Intl for the reader's digits. Hermes on iOS ignores that, so its answer still goes through `inChosenDigits`. */
export const figureTag = (locale: string): string =>
  `${locale.split('-u-')[0]}-u-nu-${currentLanguage().digits}`;

/** Rewrites the figures in a text of our own, never a user's, with the reader's digits. */
export function inChosenDigits(text: string): string {
  const western = withWesternDigits(text);
  return currentLanguage().digits === 'latn'
    ? western.replaceAll('٬', ',').replaceAll('٫', '.')
    : // A middle dot would read as the Arabic-Indic zero.
      western.replaceAll(' · ', ' – ').replace(/\d/g, (digit) => ARABIC_INDIC.charAt(Number(digit)));
}
