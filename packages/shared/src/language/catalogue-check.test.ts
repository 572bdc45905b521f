import { expect, test } from 'vitest';
import { translationProblem } from '../../../../scripts/translations/check.mjs';
import { callExtractor } from '../../../../scripts/translations/extractor.mjs';

const ENTRIES = '{n, plural, one {# entry} other {# entries}}';

test.each([
  ['Save', '', /not translated/],
  ['{name} left', 'غادر {nom}', /placeholders \[name\]/],
  ['{name} left', 'غادر {name', /not a valid/],
  [ENTRIES, '{n} قيد', /plural forms/],
  [ENTRIES, '{n, plural, one {قيد} other {# قيود}}', /plural forms/],
])('"%s" may not be translated as "%s"', (message, translation, problem) => {
  expect(translationProblem('ar', message, translation)).toMatch(problem);
});

function extracted(code) {
  const messages = [];
  callExtractor.extract('Screen.tsx', code, ({ id }) => messages.push(id));
  return messages;
}

test('messages are extracted from calls, which must spell out their text and values', () => {
  expect(extracted(`<Text label={t('Hi {who}', { who: msg('You') })} />`)).toEqual(['Hi {who}', 'You']);
  expect(() => extracted('t(`Hi ${who}`)')).toThrow('Write the message');
  expect(() => extracted(`t('Hi {who}', { name })`)).toThrow('The values are not');
});
