import { ProfileForm } from '@/components/auth/ProfileForm';
import { useAccount } from '@/context/account';
import { goBack } from '@/hooks/screen/navigation';

export function EditProfile() {
  const { displayName, defaultCurrency } = useAccount().user;
  return (
    <ProfileForm
      screen={{ title: 'Profile', kind: 'form', parent: '/settings' }}
      start={{ displayName: displayName ?? '', defaultCurrency }}
      action="Save"
      onSaved={() => goBack('/settings')}
    />
  );
}
