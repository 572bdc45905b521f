import { authRoutes, signUpInput, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button, Failure, FormInput } from '@/components/ui';
import { startSession } from '@/context/session';
import { useSubmit } from '@/hooks/screen/actions';
import { useCarefulAuthApi } from '@/hooks/screen/careful-api';
import { AuthScreen, IDENTIFIER_INPUT } from './AuthScreen';
import { PasswordInput } from './PasswordInput';

export function SignUp() {
  const api = useCarefulAuthApi();
  const form = useForm({
    resolver: zodResolver(signUpInput),
    defaultValues: { identifier: '', password: '' },
  });
  const { submit, isBusy, failure } = useSubmit(form, async (credentials) =>
    startSession(await api.call(authRoutes.signUp, { body: { ...credentials, willConfirm: true } })),
  );
  return (
    <AuthScreen title={t('Create account')} parent="/sign-in">
      <FormInput
        control={form.control}
        name="identifier"
        {...IDENTIFIER_INPUT}
        hint={t('Only for signing in. Nobody else sees it.')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordInput control={form.control} name="password" label={t('Password')} isNew onSubmit={submit} />
      <Failure message={failure} />
      <Button label={t('Sign up')} busy={isBusy} onPress={submit} />
    </AuthScreen>
  );
}
