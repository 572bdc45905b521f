import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from '../lib/shell.mjs';
import { whenStale } from '../lib/stamps.mjs';

export const CATALOGUE_FOLDER = 'packages/shared/locales';
const COMPILED = join(CATALOGUE_FOLDER, 'compiled');

/** A language exists because its .po file does. */
export function catalogueCodes() {
  const files = readdirSync(join(ROOT, CATALOGUE_FOLDER)).filter((file) => file.endsWith('.po'));
  return files.map((file) => basename(file, '.po'));
}

/** @param {string} code */
const poFileOf = (code) => join(CATALOGUE_FOLDER, `${code}.po`);

/** @param {string} code */
async function writeCatalogue(code) {
  const { formatter } = await import('@lingui/format-po');
  const { compileMessage } = await import('@lingui/message-utils/compileMessage');
  const filename = join(ROOT, poFileOf(code));
  const entries = await formatter({ explicitIdAsDefault: true }).parse(readFileSync(filename, 'utf8'), {
    locale: code,
    sourceLocale: 'en',
    filename,
  });
  const messages = Object.entries(entries).flatMap(([message, { translation }]) =>
    translation ? [[message, compileMessage(translation)]] : [],
  );
  const json = JSON.stringify(Object.fromEntries(messages));
  writeFileSync(
    join(ROOT, COMPILED, `${code}.ts`),
    `export const messages = JSON.parse(${JSON.stringify(json)});\n`,
  );
}

/** @param {string} code */
function indexLine(code) {
  const name = JSON.stringify(new Intl.DisplayNames(code, { type: 'language' }).of(code));
  return `  { code: '${code}', name: ${name}, load: () => import('./${code}') },\n`;
}

/** Turns each .po file into a module that every bundler and test runner can load, and lists them. */
export function ensureCataloguesCompiled() {
  const codes = catalogueCodes();
  const inputs = [...codes.map(poFileOf), 'scripts/translations/compile.mjs'];
  return whenStale({ stamp: join(COMPILED, '.built'), inputs }, async () => {
    mkdirSync(join(ROOT, COMPILED), { recursive: true });
    await Promise.all(codes.map(writeCatalogue));
    const index = `export const CATALOGUES = [\n${codes.map(indexLine).join('')}];\n`;
    writeFileSync(join(ROOT, COMPILED, 'index.ts'), index);
  });
}
