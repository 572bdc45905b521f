import {
  FREE_PLAN,
  LIMITS,
  inviteRoutes,
  may,
  memberRoutes,
  t,
  type GrantedRole,
  type InviteInput,
} from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner, Button, Empty, Loaded, PickerField, Sheet, Text, type Option } from '@/components/ui';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useFundChange } from '@/hooks/data/funds';
import { useInvites } from '@/hooks/data/invites';
import { useIsOnline } from '@/hooks/screen/online';
import { A_ROLE } from './wording';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { AddMemberSheet } from './AddMemberSheet';
import { InviteCard } from './InviteCard';
import { RoleChoice } from './RoleChoice';
import { useIsMember, usePeople } from '@/hooks/data/people';

/** More would push the members off the screen. */
const NEWEST_INVITES = 2;

interface InvitesProps {
  fund: ShownFund;
  /** Opens a new invite for this person. */
  personId: string | undefined;
  onPersonDone(): void;
}

/** The owner's open invites, and the two ways to bring someone in. */
export function Invites({ fund, personId: askedFor, onPersonDone }: InvitesProps) {
  const invites = useInvites(fund.id);
  const changeFund = useFundChange();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'invite' | 'add' | null>(null);
  const [role, setRole] = useState<GrantedRole>('viewer');
  const [shownInvites, setShownInvites] = useState(NEWEST_INVITES);
  const folded = (invites.data?.length ?? 0) - shownInvites;
  const mayInvite = may('invite', fund);
  const isFull = useAccount().user.plan === 'free' && fund.memberCount >= FREE_PLAN.members;
  const isMember = useIsMember(fund.id);
  const invitable = usePeople(fund.id).filter(
    (person) =>
      person.id === askedFor || !(person.retired || person.id === person.userId || isMember(person)),
  );
  const [chosenId, setChosenId] = useState<string>();
  const personId = chosenId ?? askedFor ?? '';
  function close() {
    setSheet(null);
    setChosenId(undefined);
    if (askedFor) onPersonDone();
  }

  // A sheet closes first, or it would cover Subscription when the fund is full.
  const create = useAction((body: InviteInput) => {
    close();
    return changeFund(fund.id, ({ call }) => call(inviteRoutes.create, { params: { id: fund.id }, body }));
  });
  const add = useAction(async (person: Option<string>, role: GrantedRole) => {
    close();
    await changeFund(fund.id, ({ call }) =>
      call(memberRoutes.add, { params: { id: fund.id }, body: { userId: person.value, role } }),
    );
    toast(t('{name} is now {role}', { name: person.label, role: A_ROLE[role] }));
  });

  return (
    <>
      {mayInvite && isFull && (
        <Banner
          tone="warning"
          icon="users"
          message={t(
            'This fund is full, so nobody can join by its codes. The free plan has room for {most} members.',
            { most: FREE_PLAN.members },
          )}
        >
          <Button kind="secondary" label={t('See Premium')} onPress={() => router.push('/subscription')} />
        </Banner>
      )}
      {(isOnline || invites.data) && (
        <Loaded read={invites} heights={[88]}>
          {(open) =>
            open
              .slice(0, shownInvites)
              .map((invite) => <InviteCard key={invite.code} fund={fund} invite={invite} />)
          }
        </Loaded>
      )}
      {folded > 0 && (
        <Button
          kind="link"
          icon="angle-down"
          label={t('Show {count, plural, one {# older invite} other {# older invites}}', { count: folded })}
          onPress={() => setShownInvites(Infinity)}
        />
      )}
      {mayInvite && invites.data?.length === 0 && fund.memberCount === 1 && (
        <Empty icon="users" message={t('Only you can see this fund. Invite others to share its books.')} />
      )}
      {mayInvite && (
        <>
          <Button
            label={t('New invite')}
            needsServer
            busy={create.isBusy}
            onPress={() => setSheet('invite')}
          />
          <Button
            kind="link"
            icon="user-plus"
            label={t('Add from another fund')}
            needsServer
            busy={add.isBusy}
            onPress={() => setSheet('add')}
          />
        </>
      )}
      {mayInvite && (sheet === 'invite' || askedFor) && (
        <Sheet title={t('New invite')} onClose={close}>
          <Text tone="secondary">
            {personId
              ? t(
                  'It works once, within {days} days. Whoever joins becomes this person, with their history.',
                  { days: LIMITS.inviteDays },
                )
              : t('Anyone who has the code can join for {days} days, unless you revoke it.', {
                  days: LIMITS.inviteDays,
                })}
          </Text>
          {invitable.length > 0 && (
            <PickerField
              label={t('Who it is for')}
              options={[
                { value: '', label: t('Anyone with the code') },
                ...invitable.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={personId}
              onChange={setChosenId}
            />
          )}
          <RoleChoice value={role} onChange={setRole} />
          <Button
            label={t('Create invite')}
            needsServer
            onPress={() => create.run({ role, ...(personId && { personId }) })}
          />
        </Sheet>
      )}
      {sheet === 'add' && <AddMemberSheet fundId={fund.id} onAdd={add.run} onClose={close} />}
    </>
  );
}
