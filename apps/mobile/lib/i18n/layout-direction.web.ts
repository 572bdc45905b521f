import { currentLanguage, isRightToLeft } from '@fundbook/shared';

export async function followLanguageDirection(): Promise<void> {
  document.documentElement.lang = currentLanguage().code;
  document.documentElement.dir = isRightToLeft() ? 'rtl' : 'ltr';
}

/** CSS's own `start` follows each text's first letter, and not the layout. */
export const sideOf = (edge: 'start' | 'end') => ((edge === 'start') === isRightToLeft() ? 'right' : 'left');
