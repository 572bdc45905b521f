import { getDocumentProxy } from 'unpdf';

/** Prints a page as Chromium does, and answers each sheet's lines, top to bottom, as pieces of text with their places. */
export async function printedSheets(page, format) {
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ format })));
  const sheets = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const lines = new Map();
    for (const {
      str: text,
      width,
      transform: [, , , , left, y],
    } of items) {
      if (text.trim())
        lines.set(Math.round(y), [...(lines.get(Math.round(y)) ?? []), { text, left, right: left + width }]);
    }
    sheets.push([...lines].sort(([a], [b]) => b - a).map(([, line]) => line.sort((a, b) => a.left - b.left)));
  }
  return sheets;
}

/** Stands in for the print dialog, which a browser without a screen lacks. `window.printed` is the text that it was given. */
export const notePrinting = (page) =>
  page.addInitScript(() => {
    const note = ({ target: { contentWindow: frame } }) => {
      if (frame) frame.print = () => void (window.printed = frame.document.body.textContent);
    };
    document.addEventListener('load', note, true);
  });

/** A preview runs no scripts, and says so of Playwright's own. */
export const BLOCKED_IN_PREVIEW = /Blocked script execution in 'about:/;
