import { Button } from '@/components/ui';
import { signOut } from '@/context/session';
import { deviceCurrency } from '@/lib/i18n/locale';
import { ProfileForm } from './ProfileForm';

export function ProfileSetup() {
  return (
    <ProfileForm
      screen={{ title: 'Profile setup', kind: 'alone' }}
      start={{ displayName: '', defaultCurrency: deviceCurrency() }}
      action="Continue"
    >
      <Button kind="link" label="Sign out" onPress={signOut} />
    </ProfileForm>
  );
}
