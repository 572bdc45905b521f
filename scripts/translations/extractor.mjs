// Lingui's own extractor reads its Babel macros, which the server's tools could not run. This one reads plain calls.
import ts from 'typescript';
import { permissionPrompts } from './compile.mjs';
import { namesOf, placeholdersOf } from './placeholders.mjs';

const CALL = /\b(t|msg)\(/;

/** The message of a call to `t` or `msg`, which must be given just the values that it names. @param {ts.CallExpression} call */
function messageOf(call) {
  const [message, values] = call.arguments;
  if (!message || !ts.isStringLiteralLike(message) || (values && !ts.isObjectLiteralExpression(values)))
    throw new Error(`Write the message and its values out in the call: ${call.getText()}`);
  const placeholders = placeholdersOf(message.text);
  const given = values?.properties.map(({ name }) => ({ name: name?.getText() ?? '...' })) ?? [];
  if (namesOf(placeholders) !== namesOf(given))
    throw new Error(`The values are not those that the message names: ${call.getText()}`);
  return message.text;
}

/** @type {import('@lingui/conf').ExtractorType} */
export const callExtractor = {
  match: (filename) => /\.tsx?$/.test(filename),
  extract(filename, code, onMessage) {
    /** @param {ts.Node} node */
    function visit(node) {
      if (ts.isCallExpression(node) && ['t', 'msg'].includes(node.expression.getText()))
        onMessage({ id: messageOf(node), origin: [filename, 0] });
      ts.forEachChild(node, visit);
    }
    if (CALL.test(code)) visit(ts.createSourceFile(filename, code, ts.ScriptTarget.Latest, true));
  },
};

/** @type {import('@lingui/conf').ExtractorType} */
export const promptExtractor = {
  match: (filename) => filename.endsWith('app.json'),
  extract(filename, _code, onMessage) {
    for (const [, id] of permissionPrompts()) onMessage({ id, origin: [filename, 0] });
  },
};
