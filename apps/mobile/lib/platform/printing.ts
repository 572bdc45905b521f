import { fileWords } from '@fundbook/shared';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { saveFile } from './save-file';

/** In points. */
const [A4, LETTER] = [
  { width: 595, height: 842 },
  { width: 612, height: 792 },
];
/** As Unicode's locale data lists them. */
const LETTER_REGIONS = /^(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;

function onPaper(html: string) {
  const paper = LETTER_REGIONS.test(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  // Only iOS takes these. Android takes the page's own.
  return { html, ...paper, margins: { top: 42, bottom: 50, left: 45, right: 45 } };
}

export async function printPage(html: string): Promise<void> {
  await printAsync(onPaper(html)).catch((error: { code?: string }) => {
    // That is how iOS tells that the user closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** A browser has none: its print dialog saves the PDF. */
export const sharePdf: ((html: string, name: string[]) => Promise<void>) | undefined = async (html, name) => {
  const made = new File((await printToFileAsync(onPaper(html))).uri);
  const bytes = await made.bytes();
  // It has a random name, and would outlast a sign-out.
  made.delete();
  await saveFile(name.map(fileWords).filter(Boolean).join('-'), 'pdf', bytes);
};
