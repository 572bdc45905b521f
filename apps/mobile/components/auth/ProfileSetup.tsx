import { t } from '@fundbook/shared';
import { Button } from '@/components/ui';
import { signOut } from '@/context/session';
import { deviceCurrency } from '@/lib/i18n/locale';
import { ProfileForm } from './ProfileForm';

export function ProfileSetup() {
  return (
    <ProfileForm
      screen={{ title: t('Profile setup'), kind: 'alone' }}
      start={{ displayName: '', defaultCurrency: deviceCurrency() }}
      action={t('Continue')}
    >
      <Button kind="link" label={t('Sign out')} onPress={signOut} />
    </ProfileForm>
  );
}
