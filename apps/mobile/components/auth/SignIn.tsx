import { authRoutes, signInInput, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { LanguageLink } from '@/components/language/LanguageSetting';
import { OpenInApp } from '@/components/members/OpenInApp';
import { Button, Column, FormInput, IconTile, Inline, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { authApi, startSession } from '@/context/session';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { messageOf } from '@/lib/i18n/format';
import { AuthScreen, IDENTIFIER_INPUT } from './AuthScreen';
import { DemoButton } from './DemoButton';
import { PasswordInput } from './PasswordInput';

export function SignIn() {
  const form = useForm({
    resolver: zodResolver(signInInput),
    defaultValues: { identifier: '', password: '' },
  });
  const signIn = useAction(
    () =>
      form.handleSubmit(async (credentials) =>
        startSession(await authApi().call(authRoutes.signIn, { body: credentials })),
      )(),
    (error, retry) => toast(messageOf(error), { label: t('Retry'), run: retry }),
  );

  return (
    <AuthScreen title="Fundbook" kind="alone">
      <Inline gap="cards" style={{ paddingVertical: SPACE.cards }}>
        <IconTile icon="book" />
        <Column gap="hair" grow>
          <Text variant="name">{t('Books that everyone can check')}</Text>
          <Text tone="muted">{t('Record income and expenses, and share one exact balance.')}</Text>
        </Column>
      </Inline>
      <DemoButton />
      <OpenInApp />
      <FormInput
        control={form.control}
        name="identifier"
        {...IDENTIFIER_INPUT}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordInput control={form.control} name="password" label={t('Password')} onSubmit={signIn.run} />
      <Button label={t('Sign in')} busy={signIn.isBusy} onPress={signIn.run} />
      <Button kind="secondary" label={t('Create account')} onPress={() => router.push('/sign-up')} />
      <Button kind="link" label={t('Forgot your password?')} onPress={() => router.push('/recover')} />
      <LanguageLink />
    </AuthScreen>
  );
}
