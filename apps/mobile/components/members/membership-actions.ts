import { FREE_PLAN, memberRoutes, t, type GrantedRole, type TransferOutlook } from '@fundbook/shared';
import { router } from 'expo-router';
import { useAccount } from '@/context/account';
import { whileLeaving } from '@/context/membership-notices';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useFundChange } from '@/hooks/data/funds';
import { readInvites, revokeCode } from '@/hooks/data/invites';
import { useNameOf } from '@/hooks/data/people';
import { useAction } from '@/hooks/screen/actions';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { isUnsent } from '@/lib/sync/pending-change';
import { A_ROLE } from './wording';

const paragraphs = (...texts: (string | false)[]) => texts.filter(Boolean).join('\n\n');

function transferMessage(fundName: string, { pastMemberLimit, pastFundLimit }: TransferOutlook): string {
  return paragraphs(
    t(
      'They will manage {fundName} and its members, and you become an editor. Only they can give it back. Open invites are revoked.',
      { fundName },
    ),
    pastMemberLimit &&
      t(
        'Their free plan has room for {most} members. Everyone stays, but nobody else can join until they subscribe.',
        {
          most: FREE_PLAN.members,
        },
      ),
    pastFundLimit &&
      t(
        'This takes them past the {most} funds of their free plan. They keep them all, but cannot add another.',
        {
          most: FREE_PLAN.funds,
        },
      ),
  );
}

/** The changes to who is in a fund, each with the question that comes before it. */
export function useMembership(fund: ShownFund) {
  const { user, sync } = useAccount();
  const changeFund = useFundChange();
  const nameOf = useNameOf(fund.id);
  const { id, name: fundName } = fund;

  const changeRole = useAction(async (userId: string, role: GrantedRole) => {
    await changeFund(id, ({ call }) =>
      call(memberRoutes.changeRole, { params: { id, userId }, body: { role } }),
    );
    toast(t('{name} is now {role}', { name: nameOf(userId), role: A_ROLE[role] }));
  });

  async function offerToRevoke(name: string) {
    const open = await readInvites(sync.api, id);
    const count = open.length;
    if (count === 0) return;
    const wantsTo = await ask({
      title: t('Revoke {count, plural, one {# open invite} other {# open invites}}?', { count }),
      message: t(
        '{name} cannot come back by an old code, but could pass one on or use it with another account.',
        { name },
      ),
      action: t('Revoke'),
      cancel: t('Keep open'),
      isDestructive: true,
    });
    if (!wantsTo) return;
    await changeFund(id, async (api) => {
      for (const { code } of open) await revokeCode(api, code);
    });
    toast(t('{count, plural, one {# invite} other {# invites}} revoked', { count }));
  }

  const remove = useAction(async (userId: string) => {
    const name = nameOf(userId);
    const isSure = await ask({
      title: t('Remove {name}?', { name }),
      message: t('They lose access to {fundName} at once. Their entries stay, under their name.', {
        fundName,
      }),
      action: t('Remove'),
      isDestructive: true,
    });
    if (!isSure) return;
    await changeFund(id, ({ call }) => call(memberRoutes.remove, { params: { id, userId } }));
    toast(t('{name} was removed', { name }));
    await offerToRevoke(name);
  });

  const leave = useAction(async () => {
    const count = sync.changes
      .getState()
      .filter((change) => change.fund.id === id && isUnsent(change)).length;
    const isSure = await ask({
      title: t('Leave {fundName}?', { fundName }),
      message: paragraphs(
        t('Your entries stay, under your name. You will need a new invite to come back.'),
        count > 0 &&
          t('{count, plural, one {# unsent change} other {# unsent changes}} will not reach the fund.', {
            count,
          }),
      ),
      action: t('Leave'),
      isDestructive: true,
    });
    if (!isSure) return;
    await changeFund(id, async ({ call }) => {
      await whileLeaving(id, () => call(memberRoutes.remove, { params: { id, userId: user.id } }));
      router.dismissTo('/');
    });
    toast(t('You left {fundName}', { fundName }));
  });

  // Apart from its question, since a second try may come from someone who is no longer the owner.
  const handOver = useAction(async (userId: string, thenLeave: boolean) => {
    await changeFund(id, ({ call }) => call(memberRoutes.transfer, { params: { id }, body: { userId } }));
    toast(t('{name} is now {role}', { name: nameOf(userId), role: A_ROLE.owner }));
    if (thenLeave) await leave.run();
  });

  const transfer = useAction(async (userId: string, { thenLeave }: { thenLeave: boolean }) => {
    const name = nameOf(userId);
    const outlook = await sync.api.call(memberRoutes.previewTransfer, { params: { id, userId } });
    const isSure = await ask({
      title: t('Make {name} the owner?', { name }),
      message: transferMessage(fundName, outlook),
      action: t('Transfer|the ownership of a fund'),
      isDestructive: true,
    });
    if (isSure) await handOver.run(userId, thenLeave);
  });

  return { changeRole, remove, leave, transfer };
}

export type Membership = ReturnType<typeof useMembership>;
