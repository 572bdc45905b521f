import { isRightToLeft } from '@fundbook/shared';
import { LocaleProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useLanguage } from '@/context/language';

/** Lays the app out in its language's direction, and draws it anew when the language or the digits change. */
export function LanguageRoot({ children }: { children: ReactNode }) {
  const { code, digits } = useLanguage(({ language }) => language);
  const direction = isRightToLeft() ? 'rtl' : 'ltr';
  const isWeb = Platform.OS === 'web';
  return (
    <View
      key={`${code} ${digits}`}
      {...(isWeb && { dir: direction })}
      style={[{ flex: 1 }, !isWeb && { direction }]}
    >
      <LocaleProvider direction={direction}>{children}</LocaleProvider>
    </View>
  );
}
