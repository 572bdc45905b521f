import type { EntryKind, FundType, Role } from '@fundbook/shared';

export const FUND_TYPE_LOOKS = {
  personal: { label: 'Personal', icon: 'user' },
  household: { label: 'Household', icon: 'home' },
  business: { label: 'Business', icon: 'briefcase' },
  project: { label: 'Project', icon: 'flag' },
  shared: { label: 'Shared', icon: 'users' },
} as const satisfies Record<FundType, unknown>;

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' };
export const KIND_LABELS: Record<EntryKind, string> = { expense: 'Expense', income: 'Income' };
