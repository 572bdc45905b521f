import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { LanguageRoot } from '@/components/language/LanguageRoot';
import { QuestionHost } from '@/components/shell/QuestionHost';
import { ToastHost } from '@/components/shell/ToastHost';
import { TapShield } from '@/components/ui';
import { watchInviteLinks } from '@/context/invite-link';
import { restoreLanguage } from '@/context/language';
import { restoreSession, stageOf, useSession } from '@/context/session';
import { useColors, useScheme } from '@/hooks/screen/theme';
import { prepareOfflineStart } from '@/lib/platform/start-up';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();
prepareOfflineStart();

export default function Root() {
  useFonts(FontAwesome.font);
  const stage = useSession(stageOf);
  const [failure, setFailure] = useState<unknown>();
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => watchInviteLinks(), []);
  useEffect(() => {
    restoreLanguage().then(restoreSession).catch(setFailure).finally(SplashScreen.hideAsync);
  }, []);
  if (failure) throw failure;
  if (stage === 'starting') return null;

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <StatusBar style="auto" />
      <LanguageRoot>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={stage === 'signedIn'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signedOut'}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'settingUp'}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
        <TapShield />
        <QuestionHost />
        <ToastHost />
      </LanguageRoot>
    </ThemeProvider>
  );
}
