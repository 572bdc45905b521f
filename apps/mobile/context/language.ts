import { DIGIT_STYLES, ENGLISH, loadCatalogue, setLanguage, t, type Language } from '@fundbook/shared';
import * as z from 'zod';
import { create } from 'zustand';
import { followLanguageDirection } from '@/lib/i18n/layout-direction';
import { languageFor, type LanguageChoice } from '@/lib/i18n/locale';
import { storedValue } from '@/lib/platform/stored-value';

/** It belongs to the device, so it outlasts a sign-out. */
const storedChoice = storedValue(
  'language',
  z.object({ code: z.string(), digits: z.enum(DIGIT_STYLES) }).partial(),
);

export const useLanguage = create<{ choice: LanguageChoice; language: Language }>(() => ({
  choice: {},
  language: ENGLISH,
}));

async function switchTo(language: Language, choice: LanguageChoice): Promise<void> {
  setLanguage(language);
  useLanguage.setState({ choice, language });
  await followLanguageDirection();
}

/** A browser fetches a catalogue when it first needs it. */
const isAtHand = ({ code }: Language) =>
  loadCatalogue(code).then(
    () => true,
    () => false,
  );

export async function restoreLanguage(): Promise<void> {
  const choice = (await storedChoice.load()) ?? {};
  const wanted = languageFor(choice);
  await switchTo((await isAtHand(wanted)) ? wanted : languageFor({ code: ENGLISH.code }), choice);
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  const language = languageFor(choice);
  if (!(await isAtHand(language)))
    throw new Error(t('This language could not be loaded. Check your connection and try again.'));
  await storedChoice.save(choice);
  await switchTo(language, choice);
}
