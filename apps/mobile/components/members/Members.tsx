import { ARCHIVED_DENIAL, FREE_PLAN, alphabetical, may, t, type Member } from '@fundbook/shared';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import {
  Banner,
  Column,
  Loaded,
  OfflineNote,
  Screen,
  Text,
  usePullToRefresh,
  ListHeading,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useMembership } from './membership-actions';
import { useIsOnline } from '@/hooks/screen/online';
import { useNameOf, usePeople } from '@/hooks/data/people';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { Invites } from './Invites';
import { LeaveFund } from './LeaveFund';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

/** The reader, then the owner, then the others by name. A change of role moves no row under the owner's thumb. */
function inOrder(people: Member[], ownId: string): Member[] {
  const place = ({ userId, role }: Member) => (userId === ownId ? 0 : role === 'owner' ? 1 : 2);
  return alphabetical(people, ({ displayName }) => displayName).sort((a, b) => place(a) - place(b));
}

const section = (title: string, people: Member[]) => (people.length > 0 ? [title, ...people] : []);

export function Members({ fund }: { fund: ShownFund }) {
  const { user, sync } = useAccount();
  const people = usePeople(fund.id);
  const nameOf = useNameOf(fund.id);
  const membership = useMembership(fund);
  const isOnline = useIsOnline();
  const pull = usePullToRefresh(() => sync.refresher.fundChanged(fund.id, { atOnce: true }));
  const [openId, setOpenId] = useState<string>();

  const everyone = useMemo(() => inOrder(people.data ?? [], user.id), [people.data, user.id]);
  const members = everyone.filter(({ leftAt }) => !leftAt);
  const former = everyone.filter(({ leftAt }) => leftAt);
  const opened = everyone.find(({ userId }) => userId === openId);
  const seesInvites = may('manageInvites', fund);
  const isArchived = fund.status === 'archived';
  const hasLimit = fund.role === 'owner' && user.plan === 'free' && fund.memberCount <= FREE_PLAN.members;

  const header = (seesInvites || isArchived || !isOnline) && (
    <Column gap="tiles" style={{ padding: SPACE.gutter, paddingBottom: 0 }}>
      <OfflineNote />
      {isArchived && <Banner tone="warning" icon="archive" message={ARCHIVED_DENIAL.message} />}
      {seesInvites && <Invites fund={fund} />}
    </Column>
  );
  return (
    <Screen
      list
      title={t('Members')}
      parent={`/fund/${fund.id}`}
      actions={
        <Text variant="badge" tone="muted" style={{ paddingHorizontal: SPACE.cards }}>
          {hasLimit
            ? t('{count} of {most}', { count: fund.memberCount, most: FREE_PLAN.members })
            : t('{count, plural, one {# member} other {# members}}', { count: fund.memberCount })}
        </Text>
      }
    >
      <FlashList
        {...pull}
        data={[...section(t('Members · paid in and out'), members), ...section(t('Former members'), former)]}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.userId)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          <Column style={{ padding: SPACE.gutter }}>
            <Loaded read={people}>{() => null}</Loaded>
          </Column>
        }
        ListFooterComponent={people.data && <LeaveFund {...{ fund, members, membership }} />}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ListHeading>{item}</ListHeading>
          ) : (
            <MemberRow
              member={item}
              name={nameOf(item.userId)}
              currency={fund.currency}
              onPress={() => setOpenId(item.userId)}
            />
          )
        }
      />
      {opened && (
        <MemberSheet
          {...{ fund, membership }}
          member={opened}
          name={nameOf(opened.userId)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}
