import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { chooseLanguage } from '@/context/language';
import { PASSWORD } from '../../../backend/src/testing/client';
import { killApp, newPerson, openApp, press, type } from './app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

// As on Hermes.
delete Intl.PluralRules;
require('@/lib/i18n/plural-rules');

const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

function startPhone(languageTag, { isRTL }) {
  getLocales.mockReturnValue([{ languageTag }]);
  I18nManager.isRTL = isRTL;
  reloadAppAsync.mockClear();
  openApp();
}

test('an Arabic phone records an expense, mirrored and in its own digits', async () => {
  const person = await newPerson();
  const fund = await person.createFund({ name: 'البيت', currency: 'KWD' });
  startPhone('ar-KW', { isRTL: true });
  await type('اسم المستخدم أو البريد الإلكتروني', person.identifier);
  await type('كلمة المرور', 'x'.repeat(129));
  await press('تسجيل الدخول');
  await screen.findByText('استخدم ١٢٨ حرفًا على الأكثر');
  await type('كلمة المرور', PASSWORD);
  await press('تسجيل الدخول');
  await press(/البيت/);
  const back = await screen.findByRole('button', { name: 'رجوع' });
  expect(back.findByType('Text')).toHaveStyle({ transform: [{ scaleX: -1 }] });

  await press('إضافة قيد');
  await type('المبلغ', '١٢٫٥٠٠');
  await press('حفظ');
  await screen.findAllByText(/−١٢٫٥٠.*د\.ك/);
  await waitFor(async () => expect((await person.ok('GET', `/funds/${fund.id}`)).balance).toBe('-12.50'));
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test.each([
  ['en-US', 'Sign in', 'ar', 'تسجيل الدخول'],
  ['ar-EG', 'تسجيل الدخول', 'en', 'Sign in'],
])(
  'a phone set to %s starts again, once, for a language of the other direction',
  async (tag, before, code, after) => {
    const isRTL = code === 'en';
    startPhone(tag, { isRTL });
    await screen.findByRole('button', { name: before });
    await chooseLanguage({ code });
    await screen.findByRole('button', { name: after });
    expect(forceRTL).toHaveBeenLastCalledWith(!isRTL);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);

    // As in Expo Go, which puts the direction back.
    await killApp();
    startPhone(tag, { isRTL });
    await screen.findByRole('button', { name: after });
    expect(reloadAppAsync).not.toHaveBeenCalled();
  },
);
