import { t } from '@fundbook/shared';
import { ProfileSetup } from '@/components/auth/ProfileSetup';
import { RecoveryCode } from '@/components/auth/RecoveryCode';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { forgetRecoveryCode, useSession } from '@/context/session';

export default function Welcome() {
  const recoveryCode = useSession((session) => session.recoveryCode);
  if (recoveryCode) {
    return (
      <AccountProvider>
        <RecoveryCode
          screen={{ title: t('Your recovery code'), kind: 'alone' }}
          code={recoveryCode}
          onDone={forgetRecoveryCode}
        />
      </AccountProvider>
    );
  }
  return (
    <AccountProvider>
      <ProfileSetup />
    </AccountProvider>
  );
}
