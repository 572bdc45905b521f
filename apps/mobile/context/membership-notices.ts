import { t, type Fund, type Role } from '@fundbook/shared';
import type { AccountSync } from '@/lib/sync/account-sync';
import { toast } from './toasts';

const beingLeft = new Set<string>();

/** Runs a departure that the user chose, which is no news to them. */
export async function whileLeaving(fundId: string, leave: () => Promise<unknown>): Promise<void> {
  beingLeft.add(fundId);
  await leave().catch((error: unknown) => {
    beingLeft.delete(fundId);
    throw error;
  });
}

export function tellOfLostFund({ id, name, role }: Fund): void {
  // An owner can only have deleted it themselves.
  if (!beingLeft.delete(id) && role !== 'owner') toast(t('You are no longer a member of {name}.', { name }));
}

function newRoleNotice({ name, role }: Pick<Fund, 'name' | 'role'>): string {
  if (role === 'owner') return t('You are now the owner of {name}.', { name });
  return role === 'editor'
    ? t('You are now an editor in {name}.', { name })
    : t('You are now a viewer in {name}.', { name });
}

/** Tells the user of each new role of theirs, also one given while the app was closed. Answers the way to stop. */
export function watchRoles({ views }: AccountSync): () => void {
  let known: Map<string, Role> | undefined;
  function look(): void {
    const funds = views.all()?.map(({ fund }) => fund);
    if (!funds) return;
    const news = funds.filter(({ id, role }) => {
      const former = known?.get(id);
      // Creating a fund and giving one away are the user's own doing.
      return known && former !== role && (former ?? role) !== 'owner';
    });
    if (news.length > 0) toast(news.map(newRoleNotice).join(' '));
    known = new Map(funds.map(({ id, role }) => [id, role]));
  }
  look();
  return views.subscribe(look);
}
