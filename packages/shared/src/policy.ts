import type { FundStatus, Role } from './schemas/fund';

/** Where someone stands in a fund. A Fund from the API is one. */
export interface FundAccess {
  role: Role;
  status: FundStatus;
}

interface Rule {
  least: Role;
  /** Completes "Only the owner can …". */
  doing: string;
  whenArchived?: true;
}

const RULES = {
  read: { least: 'viewer', doing: 'see this fund', whenArchived: true },
  leave: { least: 'viewer', doing: 'leave this fund', whenArchived: true },
  addEntry: { least: 'editor', doing: 'add entries' },
  changeOwnEntry: { least: 'editor', doing: 'change entries' },
  changeOthersEntry: { least: 'owner', doing: 'change an entry that someone else recorded' },
  addCategory: { least: 'editor', doing: 'add categories' },
  changeCategory: { least: 'owner', doing: 'rename or delete categories' },
  editFund: { least: 'owner', doing: 'edit this fund' },
  unarchive: { least: 'owner', doing: 'edit or unarchive this fund', whenArchived: true },
  deleteFund: { least: 'owner', doing: 'delete this fund', whenArchived: true },
  invite: { least: 'owner', doing: 'add or invite members' },
  manageInvites: { least: 'owner', doing: 'see or revoke invites', whenArchived: true },
  changeRole: { least: 'owner', doing: 'change roles' },
  removeMember: { least: 'owner', doing: 'remove members', whenArchived: true },
  transfer: { least: 'owner', doing: 'transfer ownership', whenArchived: true },
} satisfies Record<string, Rule>;

export type FundAction = keyof typeof RULES;

export interface Denial {
  code: 'forbidden' | 'fund_archived';
  message: string;
}

export const ARCHIVED_DENIAL: Denial = {
  code: 'fund_archived',
  message: 'This fund is archived, so it is read-only.',
};

const RANK: Record<Role, number> = { viewer: 0, editor: 1, owner: 2 };

/** Why a member may not do this, or null. It decides both the server's 403 and the app's hidden button. */
export function denialOf(action: FundAction, { role, status }: FundAccess): Denial | null {
  const rule: Rule = RULES[action];
  if (RANK[role] < RANK[rule.least]) {
    const who = rule.least === 'owner' ? 'the owner' : 'the owner and editors';
    const you = role === 'editor' ? 'an editor' : 'a viewer';
    return { code: 'forbidden', message: `Only ${who} can ${rule.doing}. You are ${you} in this fund.` };
  }
  return status === 'archived' && !rule.whenArchived ? ARCHIVED_DENIAL : null;
}

export const may = (action: FundAction, access: FundAccess): boolean => denialOf(action, access) === null;

/** The action behind editing, deleting or restoring an entry, or changing its receipts. */
export function entryChangeBy(userId: string, entry: { authorId: string }): FundAction {
  return entry.authorId === userId ? 'changeOwnEntry' : 'changeOthersEntry';
}
