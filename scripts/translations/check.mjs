import { getCatalogs } from '@lingui/cli/api';
import { makeConfig } from '@lingui/conf';
import settings from '../../lingui.config.js';
import { ROOT, fail } from '../lib/shell.mjs';
import { namesOf, placeholdersOf } from './placeholders.mjs';

/** @param {string} code @param {string} message @param {string | undefined} translation */
export function translationProblem(code, message, translation) {
  if (!translation) return 'is not translated';
  let placeholders;
  try {
    placeholders = placeholdersOf(translation);
  } catch {
    return 'is not a valid ICU message';
  }
  const original = placeholdersOf(message);
  if (namesOf(placeholders) !== namesOf(original)) return `must have the placeholders [${namesOf(original)}]`;
  if (placeholders.some(({ type }) => type && !['plural', 'number'].includes(type)))
    return 'may use only `plural` and `number`';

  const needed = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
  const plurals = placeholders.filter(({ type }) => type === 'plural');
  const isWhole =
    original.every(({ name, type }) => type !== 'plural' || plurals.some((plural) => plural.name === name)) &&
    plurals.every(({ forms }) => needed.every((form) => forms.includes(form)));
  return isWhole ? undefined : `needs the plural forms ${needed.join(', ')}`;
}

/** The catalogues, and the messages that the source has now. */
export async function readMessages() {
  const [catalog] = await getCatalogs(makeConfig({ ...settings, rootDir: ROOT }));
  const inSource = await catalog?.collect();
  return catalog && inSource ? { catalog, inSource } : fail('The messages could not be extracted.');
}

export async function checkTranslations() {
  const { catalog, inSource } = await readMessages();
  const problems = Object.entries(await catalog.readAll()).flatMap(([code, entries]) =>
    Object.keys({ ...inSource, ...entries }).flatMap((message) => {
      const problem =
        message in inSource
          ? translationProblem(code, message, entries[message]?.translation)
          : 'is no longer used';
      return problem ? `${code}.po: "${message}" ${problem}` : [];
    }),
  );
  if (problems.length > 0)
    fail(`${problems.join('\n')}\n\nRun \`npm run translations\`, then fill in what it adds.`);
}
