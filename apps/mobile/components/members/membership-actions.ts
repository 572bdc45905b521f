import { counted, isolated, memberRoutes, type GrantedRole } from '@fundbook/shared';
import { router } from 'expo-router';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { A_ROLE } from './wording';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { isUnsent } from '@/lib/sync/pending-change';
import { useAction } from '@/hooks/screen/actions';
import { useFundChange } from '@/hooks/data/funds';
import { readInvites, revokeCode } from '@/hooks/data/invites';
import { useNameOf } from '@/hooks/data/people';

/** The changes to who is in a fund, each with the question that comes before it. */
export function useMembership(fund: ShownFund) {
  const { user, sync } = useAccount();
  const changeFund = useFundChange();
  const nameOf = useNameOf(fund.id);
  const fundName = isolated(fund.name);

  const changeRole = useAction(async (userId: string, role: GrantedRole) => {
    await changeFund(fund.id, ({ call }) =>
      call(memberRoutes.changeRole, { params: { id: fund.id, userId }, body: { role } }),
    );
    toast(`${isolated(nameOf(userId))} is now ${A_ROLE[role]}`);
  });

  async function offerToRevoke(name: string) {
    const open = await readInvites(sync.api, fund.id);
    if (open.length === 0) return;
    const wantsTo = await ask({
      title: `Revoke ${counted(open.length, 'open invite')}?`,
      message: `${name} cannot come back by an old code, but could pass one on or use it with another account.`,
      action: 'Revoke',
      cancel: 'Keep open',
      isDestructive: true,
    });
    if (!wantsTo) return;
    await changeFund(fund.id, async (api) => {
      for (const { code } of open) await revokeCode(api, code);
    });
    toast(`${counted(open.length, 'invite')} revoked`);
  }

  const remove = useAction(async (userId: string) => {
    const name = isolated(nameOf(userId));
    const message = `They lose access to ${fundName} at once. Their entries stay, under their name.`;
    if (!(await ask({ title: `Remove ${name}?`, message, action: 'Remove', isDestructive: true }))) return;
    await changeFund(fund.id, ({ call }) => call(memberRoutes.remove, { params: { id: fund.id, userId } }));
    toast(`${name} was removed`);
    await offerToRevoke(name);
  });

  const leave = useAction(async () => {
    const unsent = sync.changes.getState().filter((change) => change.fund.id === fund.id && isUnsent(change));
    const loss =
      unsent.length > 0 ? ` ${counted(unsent.length, 'unsent change')} will not reach the fund.` : '';
    const message = `Your entries stay, under your name. You will need an invite to come back.${loss}`;
    if (!(await ask({ title: `Leave ${fundName}?`, message, action: 'Leave', isDestructive: true }))) return;
    await changeFund(fund.id, async ({ call }) => {
      await call(memberRoutes.remove, { params: { id: fund.id, userId: user.id } });
      router.dismissTo('/');
    });
    toast(`You left ${fundName}`);
  });

  const transfer = useAction(async (userId: string, { thenLeave }: { thenLeave: boolean }) => {
    const name = isolated(nameOf(userId));
    const message = `They will manage ${fundName} and its members, and you become an editor. Only they can give it back.`;
    if (!(await ask({ title: `Make ${name} the owner?`, message, action: 'Transfer', isDestructive: true })))
      return;
    await changeFund(fund.id, ({ call }) =>
      call(memberRoutes.transfer, { params: { id: fund.id }, body: { userId } }),
    );
    toast(`${name} is now the owner`);
    if (thenLeave) await leave.run();
  });

  return { changeRole, remove, leave, transfer };
}

export type Membership = ReturnType<typeof useMembership>;
