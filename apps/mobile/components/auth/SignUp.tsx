import { hasCode } from '@fundbook/api-client';
import { authRoutes, signUpInput, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Failure, FormInput } from '@/components/ui';
import { heldInvite, useOpenedInvite } from '@/context/invite-link';
import { startSession } from '@/context/session';
import { useSubmit } from '@/hooks/screen/actions';
import { useCarefulAuthApi } from '@/hooks/screen/careful-api';
import { useServerHealth } from '@/hooks/screen/server-health';
import { AuthScreen, IDENTIFIER_INPUT } from './AuthScreen';
import { PasswordInput } from './PasswordInput';

export function SignUp() {
  const api = useCarefulAuthApi();
  const form = useForm({
    resolver: zodResolver(signUpInput),
    defaultValues: { identifier: '', password: '', inviteCode: '' },
  });
  const [wasCodeDemanded, setCodeDemanded] = useState(false);
  const needsInvite = useServerHealth()?.signup === 'invite' || wasCodeDemanded;
  const { submit, isBusy, failure } = useSubmit(form, async (input) => {
    const signedUp = await api
      .call(authRoutes.signUp, { body: { ...input, willConfirm: true } })
      .catch((error: unknown) => {
        if (hasCode(error, 'forbidden')) setCodeDemanded(true);
        throw error;
      });
    if (needsInvite && input.inviteCode) await heldInvite.save(input.inviteCode);
    await startSession(signedUp);
  });
  const openedCode = useOpenedInvite()?.code;
  useEffect(() => {
    void heldInvite.load().then((held) => form.setValue('inviteCode', openedCode ?? held ?? ''));
  }, [form, openedCode]);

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
      {needsInvite && (
        <FormInput
          control={form.control}
          name="inviteCode"
          label={t('Invite code')}
          hint={t(
            'This server is for invited people. Ask a fund’s owner for a code. Only the first account needs none.',
          )}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          onSubmitEditing={() => submit()}
        />
      )}
      <Failure message={failure} />
      <Button label={t('Sign up')} busy={isBusy} onPress={submit} />
    </AuthScreen>
  );
}
