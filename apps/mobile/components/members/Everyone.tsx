import {
  FREE_PLAN,
  NO_CHARGES,
  alphabetical,
  may,
  netOwed,
  personFinder,
  t,
  type FundPerson,
  type Member,
} from '@fundbook/shared';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { openAddPeople, openNewPlan, openPerson } from '@/components/dues/links';
import { debtText } from '@/components/dues/OwnDebt';
import { SEARCH_FROM, usePersonSearch } from '@/components/dues/PersonSearch';
import { netStandingText } from '@/components/dues/wording';
import {
  Chip,
  Column,
  Icon,
  Inline,
  ListCell,
  ListHeading,
  Loaded,
  Row,
  Text,
  usePullToRefresh,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useDuesAccounts } from '@/hooks/data/dues';
import { useMembers, useNameOf, usePeople } from '@/hooks/data/people';
import { useNettedPockets } from '@/hooks/data/positions';
import { dotted } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { Initial } from './Initial';
import { LeaveFund } from './LeaveFund';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { useMembership } from './membership-actions';

/** The reader, then the owner, then the others by name. A change of role moves no row under the owner's thumb. */
function inOrder(members: Member[], ownId: string): Member[] {
  const place = ({ userId, role }: Member) => (userId === ownId ? 0 : role === 'owner' ? 1 : 2);
  return alphabetical(members, ({ displayName }) => displayName).sort((a, b) => place(a) - place(b));
}

type Item = string | Member | FundPerson;

const section = (title: string, items: Item[]): Item[] => (items.length > 0 ? [title, ...items] : []);

export function SeatCount({ fund: { role, memberCount: count } }: { fund: ShownFund }) {
  const hasLimit = useAccount().user.plan === 'free' && role === 'owner' && count <= FREE_PLAN.members;
  return (
    <Text variant="badge" tone="muted" style={{ paddingHorizontal: SPACE.cards }}>
      {hasLimit
        ? t('{count} of {most}', { count, most: FREE_PLAN.members })
        : t('{count, plural, one {# member} other {# members}}', { count })}
    </Text>
  );
}

interface EveryoneProps {
  fund: ShownFund;
  /** For a fund that has neither dues nor people without accounts yet. */
  offersDues?: boolean;
  /** Above the list. */
  children: ReactNode;
}

/** Members, people without accounts, and those who have gone. */
export function Everyone({ fund, offersDues, children }: EveryoneProps) {
  const { user, sync } = useAccount();
  const read = useMembers(fund.id);
  const people = usePeople(fund.id);
  const accountOf = useDuesAccounts(fund.id);
  const pocketOf = useNettedPockets(fund);
  const nameOf = useNameOf(fund.id);
  const membership = useMembership(fund);
  const search = usePersonSearch();
  const pull = usePullToRefresh(() => sync.refresher.fundChanged(fund.id, { atOnce: true }));
  const [openId, setOpenId] = useState<string>();

  /** "Sam · Flat 12", for a member who has another name in the books. */
  function titleOf({ userId }: Member): string {
    const person = personFinder(people)(userId);
    return person && person.id !== userId ? dotted(nameOf(userId), person.name) : nameOf(userId);
  }
  const ever = useMemo(() => inOrder(read.data ?? [], user.id), [read.data, user.id]);
  const members = ever.filter(({ leftAt }) => !leftAt);
  const opened = ever.find(({ userId }) => userId === openId);
  const found = ever.filter((member) => search.matches({ name: `${member.displayName} ${titleOf(member)}` }));
  const others = people.filter((person) => !person.userId && search.matches(person));
  const items = [
    ...section(
      fund.splitsExpenses ? t('Members') : t('Members · paid in and out'),
      found.filter(({ leftAt }) => !leftAt),
    ),
    ...section(
      t('People without an account'),
      others.filter(({ retired }) => !retired),
    ),
    ...section(
      t('Former members'),
      found.filter(({ leftAt }) => leftAt),
    ),
    ...section(
      t('Retired people'),
      others.filter(({ retired }) => retired),
    ),
  ];

  function standingOf(personId: string) {
    const [account, pocket] = [accountOf?.(personId), pocketOf(personId)];
    if (account && personId === personFinder(people)(user.id)?.id)
      return debtText(netOwed({ ...account, pocket }), fund.currency);
    const hasFigures = account && (fund.splitsExpenses || account.charges !== NO_CHARGES);
    return hasFigures ? netStandingText(account, pocket, fund.currency) : undefined;
  }

  function rowOf({ item }: { item: Item }) {
    if (typeof item === 'string') return <ListHeading>{item}</ListHeading>;
    if ('role' in item)
      return (
        <MemberRow
          member={item}
          name={titleOf(item)}
          currency={fund.currency}
          standing={
            fund.splitsExpenses ? standingOf(personFinder(people)(item.userId)?.id ?? item.userId) : undefined
          }
          onPress={() => setOpenId(item.userId)}
        />
      );
    return (
      <Row
        title={item.name}
        detail={standingOf(item.id)}
        start={<Initial name={item.name} />}
        end={<Icon name="angle-right" tone="muted" />}
        onPress={() => openPerson(fund.id, item.id)}
      />
    );
  }

  const searchBox = people.length >= SEARCH_FROM && search.box;
  const header = (children || searchBox) && (
    <Column gap="tiles" style={{ padding: SPACE.gutter, paddingBottom: 0 }}>
      {children}
      {searchBox}
    </Column>
  );
  const footer = (
    <>
      {offersDues && may('addPerson', fund) && (
        <Inline wrap style={{ paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tiles }}>
          <Chip
            acts
            icon="plus"
            label={t('People without an account')}
            aria-label={t('Add people without an account')}
            onPress={() => openAddPeople(fund.id)}
          />
          {may('changeDues', fund) && (
            <Chip
              acts
              icon="calendar-check-o"
              label={t('Set up dues')}
              onPress={() => openNewPlan(fund.id)}
            />
          )}
        </Inline>
      )}
      <LeaveFund {...{ fund, members, membership }} />
    </>
  );
  return (
    <>
      <FlashList
        {...pull}
        data={items}
        keyboardShouldPersistTaps="handled"
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(item) => (typeof item === 'string' ? item : 'role' in item ? item.userId : item.id)}
        getItemType={(item) => (typeof item === 'string' ? 'heading' : 'role' in item ? 'member' : 'person')}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          <Column style={{ padding: SPACE.gutter }}>
            <Loaded read={read}>
              {() => (
                <Text tone="muted" centred>
                  {t('Nothing matches. Try other words.')}
                </Text>
              )}
            </Loaded>
          </Column>
        }
        ListFooterComponent={read.data && footer}
        renderItem={rowOf}
      />
      {opened && (
        <MemberSheet
          {...{ fund, membership }}
          member={opened}
          name={titleOf(opened)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
