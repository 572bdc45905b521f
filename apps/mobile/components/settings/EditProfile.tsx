import { t } from '@fundbook/shared';
import { ProfileForm } from '@/components/auth/ProfileForm';
import { useAccount } from '@/context/account';
import { goBack } from '@/hooks/screen/navigation';

export function EditProfile() {
  const { displayName, defaultCurrency } = useAccount().user;
  return (
    <ProfileForm
      screen={{ title: t('Profile'), kind: 'form', parent: '/settings' }}
      start={{ displayName: displayName ?? '', defaultCurrency }}
      action={t('Save')}
      onSaved={() => goBack('/settings')}
    />
  );
}
