import { ProfileSetup } from '@/components/auth/ProfileSetup';
import { RecoveryCodeCard } from '@/components/auth/RecoveryCodeCard';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { Button, Screen } from '@/components/ui';
import { forgetRecoveryCode, useSession } from '@/context/session';

export default function Welcome() {
  const recoveryCode = useSession((session) => session.recoveryCode);
  if (recoveryCode) {
    return (
      <Screen
        title="Your recovery code"
        kind="alone"
        footer={<Button label="I have saved it" onPress={forgetRecoveryCode} />}
      >
        <RecoveryCodeCard code={recoveryCode} />
      </Screen>
    );
  }
  return (
    <AccountProvider>
      <ProfileSetup />
    </AccountProvider>
  );
}
