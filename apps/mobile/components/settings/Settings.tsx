import { counted, localDayOf, type User } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Card, Screen, SectionLabel } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useSignOut } from '@/hooks/data/account';
import { usePendingChanges } from '@/hooks/data/pending';
import { dayText } from '@/lib/i18n/format';
import { isUnsent } from '@/lib/sync/pending-change';
import { LinkRow } from './LinkRow';

function planText({ plan, premiumUntil }: User): string {
  if (plan === 'free' || !premiumUntil) return 'Free';
  return `Premium until ${dayText(localDayOf(new Date(premiumUntil)))}`;
}

export function Settings() {
  const { user } = useAccount();
  const unsent = usePendingChanges().filter(isUnsent).length;
  const signOut = useSignOut();
  return (
    <Screen kind="tab" title="Settings">
      {unsent > 0 && (
        <Card flush>
          <LinkRow
            to="/pending"
            icon="clock-o"
            title="Unsent changes"
            detail={`${counted(unsent, 'change')} only on this device`}
          />
        </Card>
      )}
      <SectionLabel>Account</SectionLabel>
      <Card flush>
        <LinkRow
          to="/account/profile"
          icon="user"
          title="Profile"
          detail={[user.displayName, user.identifier].join('\n')}
        />
        <LinkRow to="/account/profile" icon="money" title="Currency" detail={user.defaultCurrency} />
        <LinkRow to="/subscription" icon="star" title="Plan" detail={planText(user)} />
      </Card>
      <SectionLabel>Security</SectionLabel>
      <Card flush>
        <LinkRow to="/account/password" icon="lock" title="Change password" />
        <LinkRow to="/account/recovery-code" icon="key" title="New recovery code" />
      </Card>
      <Button kind="secondary" icon="sign-out" label="Sign out" onPress={signOut.run} />
      <Button kind="dangerLink" label="Delete account" onPress={() => router.push('/account/delete')} />
    </Screen>
  );
}
