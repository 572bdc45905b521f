import { labels, msg, t, type EntryKind, type FundType, type Role } from '@fundbook/shared';

export const FUND_TYPE_LOOKS = {
  personal: {
    get label() {
      return t('Personal');
    },
    icon: 'user',
  },
  household: {
    get label() {
      return t('Household');
    },
    icon: 'home',
  },
  business: {
    get label() {
      return t('Business');
    },
    icon: 'briefcase',
  },
  project: {
    get label() {
      return t('Project');
    },
    icon: 'flag',
  },
  shared: {
    get label() {
      return t('Shared');
    },
    icon: 'users',
  },
} as const satisfies Record<FundType, unknown>;

export const ROLE_LABELS = labels<Role>({
  owner: msg('Owner'),
  editor: msg('Editor'),
  viewer: msg('Viewer'),
});
export const KIND_LABELS = labels<EntryKind>({ expense: msg('Expense'), income: msg('Income') });
