import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

/** @typedef {{ name: string, type: string | undefined, forms: string[] }} Placeholder */

/** @param {import('@lingui/message-utils/compileMessage').CompiledMessage} tokens @returns {Placeholder[]} */
function placeholdersAmong(tokens) {
  return tokens.flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, type, format] = token;
    const forms = format instanceof Object ? format : {};
    const nested = Object.values(forms).filter(Array.isArray).flatMap(placeholdersAmong);
    return [{ name, type, forms: Object.keys(forms) }, ...nested];
  });
}

/** Throws if the message is not valid ICU. @param {string} message */
export const placeholdersOf = (message) => placeholdersAmong(compileMessageOrThrow(message));

/** Equal for the same names in any order. @param {{ name: string }[]} placeholders */
export const namesOf = (placeholders) => [...new Set(placeholders.map(({ name }) => name))].sort().join(', ');
