import { msg, t, type Phrase } from './language';
import type { FundStatus, Role } from './schemas/fund';

/** Where someone stands in a fund. A Fund from the API is one. */
export interface FundAccess {
  role: Role;
  status: FundStatus;
}

/** `only` tells someone of a lower role who may. */
type Rule = { whenArchived?: true } & ({ least: 'viewer' } | { least: 'editor' | 'owner'; only: Phrase });

const RULES = {
  read: { least: 'viewer', whenArchived: true },
  leave: { least: 'viewer', whenArchived: true },
  addEntry: { least: 'editor', only: msg('Only the owner and editors can add entries.') },
  changeOwnEntry: { least: 'editor', only: msg('Only the owner and editors can change entries.') },
  changeOthersEntry: {
    least: 'owner',
    only: msg('Only the owner can change an entry that someone else recorded.'),
  },
  importEntries: { least: 'editor', only: msg('Only the owner and editors can import.') },
  undoOthersImport: {
    least: 'owner',
    only: msg('Only the owner can undo an import that someone else made.'),
  },
  addCategory: { least: 'editor', only: msg('Only the owner and editors can add categories.') },
  changeCategory: { least: 'owner', only: msg('Only the owner can rename or delete categories.') },
  managePlaces: { least: 'owner', only: msg('Only the owner can add or change places.') },
  reconcile: { least: 'editor', only: msg('Only the owner and editors can reconcile.') },
  undoReconciliation: { least: 'owner', only: msg('Only the owner can undo a reconciliation.') },
  addPerson: { least: 'editor', only: msg('Only the owner and editors can add people.') },
  changePerson: { least: 'owner', only: msg('Only the owner can rename, retire or merge people.') },
  changeDues: { least: 'owner', only: msg('Only the owner can change dues and charges.') },
  addSchedule: { least: 'editor', only: msg('Only the owner and editors can add or change schedules.') },
  changeOthersSchedule: {
    least: 'owner',
    only: msg('Only the owner can change a schedule that someone else set up.'),
  },
  changeBudgets: { least: 'owner', only: msg('Only the owner can set budgets and targets.') },
  editFund: { least: 'owner', only: msg('Only the owner can edit this fund.') },
  unarchive: {
    least: 'owner',
    only: msg('Only the owner can edit or unarchive this fund.'),
    whenArchived: true,
  },
  exportEverything: {
    least: 'owner',
    only: msg('Only the owner can export everything.'),
    whenArchived: true,
  },
  deleteFund: { least: 'owner', only: msg('Only the owner can delete this fund.'), whenArchived: true },
  invite: { least: 'owner', only: msg('Only the owner can add or invite members.') },
  manageInvites: {
    least: 'owner',
    only: msg('Only the owner can see or revoke invites.'),
    whenArchived: true,
  },
  makeLink: { least: 'owner', only: msg('Only the owner can make links.') },
  manageLinks: { least: 'owner', only: msg('Only the owner can see or revoke links.'), whenArchived: true },
  changeRole: { least: 'owner', only: msg('Only the owner can change roles.') },
  removeMember: { least: 'owner', only: msg('Only the owner can remove members.'), whenArchived: true },
  transfer: { least: 'owner', only: msg('Only the owner can transfer ownership.'), whenArchived: true },
} satisfies Record<string, Rule>;

export type FundAction = keyof typeof RULES;

export interface Denial {
  code: 'forbidden' | 'fund_archived';
  /** In the language of the moment at which it is read. */
  readonly message: string;
}

export const ARCHIVED_DENIAL: Denial = {
  code: 'fund_archived',
  get message() {
    return t('This fund is archived, so it is read-only.');
  },
};

const RANK: Record<Role, number> = { viewer: 0, editor: 1, owner: 2 };

/** Why a member may not do this, or null. It decides both the server's 403 and the app's hidden button. */
export function denialOf(action: FundAction, { role, status }: FundAccess): Denial | null {
  const rule: Rule = RULES[action];
  if (rule.least !== 'viewer' && RANK[role] < RANK[rule.least]) {
    const you =
      role === 'editor' ? msg('You are an editor in this fund.') : msg('You are a viewer in this fund.');
    return {
      code: 'forbidden',
      get message() {
        return `${rule.only()} ${you()}`;
      },
    };
  }
  return status === 'archived' && !rule.whenArchived ? ARCHIVED_DENIAL : null;
}

export const may = (action: FundAction, access: FundAccess): boolean => denialOf(action, access) === null;

/** The action behind editing, deleting or restoring an entry, or changing its receipts. */
export function entryChangeBy(userId: string, entry: { authorId: string }): FundAction {
  return entry.authorId === userId ? 'changeOwnEntry' : 'changeOthersEntry';
}

export function scheduleChangeBy(userId: string, schedule: { authorId: string }): FundAction {
  return schedule.authorId === userId ? 'addSchedule' : 'changeOthersSchedule';
}
