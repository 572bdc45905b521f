import { localDayOf, may, personFinder, t, type Member } from '@fundbook/shared';
import { openEntries } from '@/components/ledger/links';
import { Button, Card, Figure, Inline, OfflineNote, Sheet, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import type { Membership } from './membership-actions';
import { dayText, dotted } from '@/lib/i18n/format';
import { ROLE_POWERS } from './wording';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { openPerson } from '@/components/dues/links';
import { useHasPeopleOrDues } from '@/hooks/data/dues';
import { usePeople } from '@/hooks/data/people';

interface MemberSheetProps {
  fund: ShownFund;
  member: Member;
  name: string;
  membership: Membership;
  onClose(): void;
}

const dayOf = (instant: string) => dayText(localDayOf(new Date(instant)));

/** One member's figures and, for the owner, what can be done with them. */
export function MemberSheet({ fund, member, name, membership, onClose }: MemberSheetProps) {
  const { userId, role, joinedAt, leftAt } = member;
  const isOtherMember = userId !== useAccount().user.id && !leftAt;
  const hasPages = useHasPeopleOrDues(fund.id) || fund.splitsExpenses;
  const personId = personFinder(usePeople(fund.id))(userId)?.id ?? userId;
  const otherRole = role === 'viewer' ? 'editor' : 'viewer';
  const actions = [
    {
      action: 'changeRole',
      button: {
        kind: 'secondary',
        icon: 'id-badge',
        label: otherRole === 'editor' ? t('Make an editor') : t('Make a viewer'),
      },
      run: () => membership.changeRole.run(userId, otherRole),
    },
    {
      action: 'transfer',
      button: { kind: 'secondary', icon: 'key', label: t('Transfer ownership') },
      run: () => membership.transfer.run(userId, { thenLeave: false }),
    },
    {
      action: 'removeMember',
      button: { kind: 'dangerLink', icon: 'user-times', label: t('Remove from fund') },
      run: () => membership.remove.run(userId),
    },
  ] as const;
  const isBusy = Object.values(membership).some((change) => change.isBusy);
  const allowed = actions.filter(({ action }) => isOtherMember && may(action, fund));
  const totals = [
    { kind: 'income', label: t('Paid in'), value: member.paidIn },
    { kind: 'expense', label: t('Paid out'), value: member.paidOut },
  ] as const;

  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="meta">
        {dotted(
          t('Joined {day}', { day: dayOf(joinedAt) }),
          leftAt && t('left {day}', { day: dayOf(leftAt) }),
        )}
      </Text>
      <Inline align="stretch">
        {totals.map(({ kind, ...total }) => (
          <Card key={kind} style={{ flex: 1 }}>
            <Figure
              {...total}
              variant="figure"
              currency={fund.currency}
              onPress={() => {
                onClose();
                openEntries(fund.id, { kind, memberId: personId });
              }}
            >
              <Text variant="badge" tone="link">
                {t('See entries')}
              </Text>
            </Figure>
          </Card>
        ))}
      </Inline>
      <Text tone="secondary">{leftAt ? t('Their entries stay in the books.') : ROLE_POWERS[role]}</Text>
      {hasPages && (
        <Button
          kind="secondary"
          icon="address-book-o"
          label={t('Charges and payments')}
          onPress={() => {
            onClose();
            openPerson(fund.id, userId);
          }}
        />
      )}
      {allowed.length > 0 && <OfflineNote />}
      {allowed.map(({ action, button, run }) => (
        <Button
          key={action}
          {...button}
          needsServer
          disabled={isBusy}
          onPress={() => {
            onClose();
            return run();
          }}
        />
      ))}
    </Sheet>
  );
}
