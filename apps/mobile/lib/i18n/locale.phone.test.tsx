import { ENGLISH, readTypedNumber, setLanguage, withoutDirectionMarks } from '@fundbook/shared';
import { getLocales } from 'expo-localization';
import { dayText, moneyText, shortDayText } from './format';
import { SEPARATORS, deviceCurrency, languageFor } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

// As on an iPhone, whose Intl ignores a locale's extensions.
const { NumberFormat } = Intl;
jest
  .spyOn(Intl, 'NumberFormat')
  .mockImplementation((tag, options) => new NumberFormat(tag.split('-u-')[0], options));

function onDevice(tags, choice = {}) {
  getLocales.mockReturnValue(tags.split(' ').map((languageTag) => ({ languageTag })));
  setLanguage(languageFor(choice));
  return languageFor(choice);
}

afterEach(() => setLanguage(ENGLISH));

test.each([
  ['ar-EG', {}, 'ar ar-EG arab'],
  ['ar-MA', {}, 'ar ar-MA latn'],
  ['fr-MA ar-MA', {}, 'ar ar-MA latn'],
  ['de-DE', {}, 'en de-DE latn'],
  ['en-US@posix', {}, 'en en-US latn'],
  ['ar-EG', { code: 'en' }, 'en en-EG latn'],
  ['en-GB', { code: 'ar', digits: 'arab' }, 'ar ar-GB arab'],
  ['ar-MA', { code: 'withdrawn' }, 'ar ar-MA latn'],
])('a device set to %s, with the choice %j, reads %s', (tags, choice, expected) => {
  expect(Object.values(onDevice(tags, choice)).join(' ')).toBe(expected);
});

test.each([
  ['en-US', '1,234,379.50'],
  ['de-DE', '1.234.379,50'],
  ['ar-EG', '1,234,379.50'],
  ['ar-TN', '1.234.379,50'],
  ['fa-IR', '1,234,379.50'],
  ['bn-BD', '12,34,379.50'],
  ['my-MM', '1,234,379.50'],
])('shows the true amount in %s, and reads it back', (tag, shown) => {
  onDevice(tag, { digits: 'latn' });
  expect(withoutDirectionMarks(moneyText('1234379.50'))).toBe(shown);
  expect(moneyText('1234379.50', 'USD')).toContain(shown);
  expect({ ...SEPARATORS }).toEqual({ group: shown.at(-7), decimal: shown.at(-3) });
  expect(readTypedNumber(shown, SEPARATORS)).toEqual({ ok: true, value: '1234379.50' });

  onDevice(tag, { digits: 'arab' });
  expect(moneyText('1234379.50')).toMatch(/٣٧٩.٥٠/);
  expect(readTypedNumber(moneyText('1234379.50'), SEPARATORS)).toEqual({ ok: true, value: '1234379.50' });
});

test.each([
  ['en-US', 'Jan 5, 2027'],
  ['en-GB', '5 Jan 2027'],
  ['de-DE', '5 Jan 2027'],
  ['fa-IR', 'Jan 5, 2027'],
  ['ar-SA', '٥ يناير ٢٠٢٧'],
  ['ar-TN', '5 جانفي 2027'],
])('writes a Gregorian day in %s, in words of the language in use', (tag, shown) => {
  onDevice(tag);
  expect(dayText('2027-01-05')).toBe(shown);
});

test('a short day names its year only when that is another', () => {
  expect(shortDayText('2027-01-05', '2027-12-31')).toBe('Jan 5');
  expect(shortDayText('2026-12-31', '2027-01-01')).toBe('Dec 31, 2026');
});

test.each([
  [{ regionCode: 'CW' }, 'XCG'],
  [{ regionCode: 'SX', currencyCode: 'ANG' }, 'XCG'],
  [{ regionCode: 'KW' }, 'KWD'],
  [{}, 'USD'],
])('the currency of %j is %s', (device, currency) => {
  getLocales.mockReturnValue([device]);
  expect(deviceCurrency()).toBe(currency);
});
