import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from '../lib/shell.mjs';
import { whenStale } from '../lib/stamps.mjs';

export const CATALOGUE_FOLDER = 'packages/shared/locales';
export const APP_SETTINGS = 'apps/mobile/app.json';
const COMPILED = join(CATALOGUE_FOLDER, 'compiled');

/** A language exists because its .po file does. */
export function catalogueCodes() {
  const files = readdirSync(join(ROOT, CATALOGUE_FOLDER)).filter((file) => file.endsWith('.po'));
  return files.map((file) => basename(file, '.po'));
}

/** @param {string} code */
const poFileOf = (code) => join(CATALOGUE_FOLDER, `${code}.po`);

/** @param {string} name @param {string} content */
const write = (name, content) => writeFileSync(join(ROOT, COMPILED, name), content);

/** What iOS says when it asks for a permission, as pairs of key and English. @returns {[string, string][]} */
export function permissionPrompts() {
  const { infoPlist } = JSON.parse(readFileSync(join(ROOT, APP_SETTINGS), 'utf8')).expo.ios;
  return Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
}

/** @param {string} code */
async function readTranslations(code) {
  const { formatter } = await import('@lingui/format-po');
  const filename = join(ROOT, poFileOf(code));
  const entries = await formatter({ explicitIdAsDefault: true }).parse(readFileSync(filename, 'utf8'), {
    locale: code,
    sourceLocale: 'en',
    filename,
  });
  return new Map(
    Object.entries(entries).flatMap(([message, { translation }]) =>
      translation ? [[message, translation]] : [],
    ),
  );
}

/** @param {string} code @param {Map<string, string>} translations */
async function catalogueModule(code, translations) {
  const { compileMessage } = await import('@lingui/message-utils/compileMessage');
  const names = new Intl.DisplayNames(code, { type: 'currency', fallback: 'none' });
  const tables = {
    messages: [...translations].map(([message, translation]) => [message, compileMessage(translation)]),
    currencyNames: Intl.supportedValuesOf('currency').map((currency) => [currency, names.of(currency)]),
  };
  return Object.entries(tables)
    .map(
      ([name, rows]) =>
        `export const ${name} = JSON.parse(${JSON.stringify(JSON.stringify(Object.fromEntries(rows)))});\n`,
    )
    .join('');
}

/** @param {string} code */
function indexLine(code) {
  const name = JSON.stringify(new Intl.DisplayNames(code, { type: 'language' }).of(code));
  return `  { code: '${code}', name: ${name}, load: () => import('./${code}') },\n`;
}

/** Turns each .po file into a module that every bundler and test runner can load, and lists them. */
export function ensureCataloguesCompiled() {
  const codes = catalogueCodes();
  const inputs = [...codes.map(poFileOf), APP_SETTINGS, 'scripts/translations/compile.mjs'];
  return whenStale({ stamp: join(COMPILED, '.built'), inputs }, async () => {
    mkdirSync(join(ROOT, COMPILED), { recursive: true });
    const prompts = codes.map(async (code) => {
      const translations = await readTranslations(code);
      write(`${code}.ts`, await catalogueModule(code, translations));
      const ios = permissionPrompts().map(([key, english]) => [key, translations.get(english) ?? english]);
      return [code, { ios: Object.fromEntries(ios) }];
    });
    write('permission-prompts.json', JSON.stringify(Object.fromEntries(await Promise.all(prompts))));
    write('index.ts', `export const CATALOGUES = [\n${codes.map(indexLine).join('')}];\n`);
  });
}
