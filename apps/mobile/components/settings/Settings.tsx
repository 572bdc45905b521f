import { isolated, localDayOf, t, type User } from '@fundbook/shared';
import { router } from 'expo-router';
import { LanguageRow } from '@/components/language/LanguageSetting';
import { Button, Card, Screen, SectionLabel } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useSignOut } from '@/hooks/data/account';
import { usePendingChanges } from '@/hooks/data/pending';
import { dayText } from '@/lib/i18n/format';
import { isUnsent } from '@/lib/sync/pending-change';
import { LinkRow } from './LinkRow';

function planText({ plan, premiumUntil }: User): string {
  if (plan === 'free' || !premiumUntil) return t('Free');
  return t('Premium until {day}', { day: dayText(localDayOf(new Date(premiumUntil))) });
}

export function Settings() {
  const { user } = useAccount();
  const unsent = usePendingChanges().filter(isUnsent).length;
  const signOut = useSignOut();
  return (
    <Screen title={t('Settings')}>
      {unsent > 0 && (
        <Card flush>
          <LinkRow
            to="/pending"
            icon="clock-o"
            title={t('Unsent changes')}
            detail={t('{count, plural, one {# change} other {# changes}} only on this device', {
              count: unsent,
            })}
          />
        </Card>
      )}
      <SectionLabel>{t('Account')}</SectionLabel>
      <Card flush>
        <LinkRow
          to="/account/profile"
          icon="user"
          title={t('Profile')}
          detail={[user.displayName ?? '', user.identifier].map(isolated).join('\n')}
        />
        <LinkRow to="/account/profile" icon="money" title={t('Currency')} detail={user.defaultCurrency} />
        <LinkRow to="/subscription" icon="star" title={t('Plan')} detail={planText(user)} />
        <LanguageRow />
      </Card>
      <SectionLabel>{t('Security')}</SectionLabel>
      <Card flush>
        <LinkRow to="/account/password" icon="lock" title={t('Change password')} />
        <LinkRow
          to="/account/recovery-code"
          icon="key"
          title={t('New recovery code')}
          detail={user.recoveryCodeConfirmed ? undefined : t('Your latest code was never confirmed as saved')}
        />
      </Card>
      <Button kind="secondary" icon="sign-out" label={t('Sign out')} onPress={signOut.run} />
      <Button kind="dangerLink" label={t('Delete account')} onPress={() => router.push('/account/delete')} />
    </Screen>
  );
}
