const { NumberFormat } = Intl;

/** Loads the app's formatting as on an iPhone, whose Intl ignores a locale's extensions. */
function formattingFor(languageTag) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }] }));
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((tag, options) => new NumberFormat(tag.split('-u-')[0], options));
  return { ...require('./locale'), ...require('./format') };
}

test.each([
  ['en-US', '1,234,379.50'],
  ['de-DE', '1.234.379,50'],
  ['ar-EG', '1,234,379.50'],
  ['fa-IR', '1,234,379.50'],
  ['bn-BD', '12,34,379.50'],
  ['my-MM', '1,234,379.50'],
])('shows the true amount in %s, and reads it back', (languageTag, shown) => {
  const { moneyText, SEPARATORS } = formattingFor(languageTag);
  const { readTypedNumber } = require('@fundbook/shared');
  expect(moneyText('1234379.50')).toBe(shown);
  expect(moneyText('1234379.50', 'USD')).toContain(shown);
  expect(SEPARATORS).toEqual({ group: shown.at(-7), decimal: shown.at(-3) });
  expect(readTypedNumber(shown, SEPARATORS)).toEqual({ ok: true, value: '1234379.50' });
});
