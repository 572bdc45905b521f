import { inLanguage, loadCatalogue, t, withoutDirectionMarks } from '@fundbook/shared';
import { expect } from '@playwright/test';

await loadCatalogue('ar');

/** A message as the Arabic app shows it. */
export const ar = (message, values = undefined) =>
  inLanguage({ code: 'ar', locale: 'ar', digits: 'latn' }, () => t(message, values));

/** Expects of a locator's text as it reads, without the invisible marks that keep its parts in order. */
export const expectWords = (locator) =>
  expect.poll(async () =>
    withoutDirectionMarks((await locator.allTextContents()).join(' ')).replace(/\s/g, ' '),
  );

/** The product's name, the language's own, and addresses. Codes, such as USD, have no small letters. */
const LATIN_BY_RIGHT = /Fundbook|English|\S+@\S+|https?:\S+/g;

/** Every text and accessible name on the page that has an English word in it. */
export async function englishOn(page) {
  const texts = await page.evaluate(() =>
    [...document.body.querySelectorAll(':not(script, style, noscript)')].flatMap((element) => [
      ...[...element.childNodes].filter((node) => node instanceof Text).map((node) => node.data),
      ...['aria-label', 'placeholder', 'title', 'alt'].map((name) => element.getAttribute(name) ?? ''),
    ]),
  );
  return [...new Set([await page.title(), ...texts])].filter((text) =>
    /[A-Za-z][a-z]/.test(text.replace(LATIN_BY_RIGHT, '')),
  );
}
