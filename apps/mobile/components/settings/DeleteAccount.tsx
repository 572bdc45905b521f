import { t } from '@fundbook/shared';
import type { Href } from 'expo-router';
import { Banner, Button, Card, Loaded, OfflineNote, Screen, SectionLabel, Text } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { deleteAccount } from '@/context/session';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { useDashboard } from '@/hooks/data/funds';
import { messageOf } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { LinkRow } from './LinkRow';

interface FundLinksProps {
  title: string;
  funds: ShownFund[];
  linkFor(fund: ShownFund): { to: Href; detail: string };
}

function FundLinks({ title, funds, linkFor }: FundLinksProps) {
  if (funds.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card flush role="group" aria-label={title}>
        {funds.map((fund) => (
          <LinkRow
            key={fund.id}
            icon={FUND_TYPE_LOOKS[fund.type].icon}
            title={fund.name}
            {...linkFor(fund)}
          />
        ))}
      </Card>
    </>
  );
}

export function DeleteAccount() {
  const { user, sync } = useAccount();
  const api = useCarefulApi();
  const dashboard = useDashboard();
  const owned = dashboard.data?.funds.filter(({ role }) => role === 'owner') ?? [];
  const shared = owned.filter(({ memberCount }) => memberCount > 1);

  const remove = useAction(
    async () => {
      const count = sync.unsentCount();
      const isSure = await ask({
        title: t('Delete your account?'),
        message:
          count > 0
            ? t(
                'This cannot be undone. You also lose {count, plural, one {# unsent change} other {# unsent changes}}.',
                { count },
              )
            : t('This cannot be undone.'),
        action: t('Delete for good'),
        isDestructive: true,
        typedName: user.displayName ?? user.identifier,
      });
      if (!isSure) return;
      await deleteAccount(api);
    },
    (error) => {
      toast(messageOf(error));
      // Someone may have joined a fund since the list was read.
      void dashboard.refetch();
    },
  );

  return (
    <Screen
      title={t('Delete account')}
      parent="/settings"
      footer={
        <Button
          kind="destructive"
          label={t('Delete my account')}
          needsServer
          disabled={!dashboard.data || shared.length > 0}
          busy={remove.isBusy}
          onPress={remove.run}
        />
      }
    >
      <OfflineNote />
      {shared.length > 0 && (
        <Banner
          tone="warning"
          icon="users"
          message={t('You own funds that have other members. Make one of them the owner first.')}
        />
      )}
      <Text tone="secondary">
        {t(
          'Your name, sign-in and listings are erased. Your entries in other people’s funds stay, under “Deleted user”.',
        )}
      </Text>
      <Loaded read={dashboard}>
        {() => (
          <>
            <FundLinks
              title={t('Transfer first')}
              funds={shared}
              linkFor={({ id, memberCount }) => ({
                to: `/fund/${id}/members`,
                detail: t('{count, plural, one {# other member} other {# other members}}', {
                  count: memberCount - 1,
                }),
              })}
            />
            <FundLinks
              title={t('Deleted with all entries and receipts')}
              funds={owned.filter((fund) => !shared.includes(fund))}
              linkFor={({ id }) => ({ to: `/fund/${id}/reports`, detail: t('Export a copy first') })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
