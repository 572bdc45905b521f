import { may, t, type FundAccess, type FundAction } from '@fundbook/shared';
import type { IconName } from '@/components/ui';

interface Page {
  path: string;
  label: string;
  icon: IconName;
  /**
   * A `tab` is in a phone's tab bar and a `pill` under More; on a wide window both are pills, and both have
   * their routes in `fund/[id]/(tabs)`. A `button` opens over the tabs, from More or the wide header.
   */
  shownAs: 'tab' | 'pill' | 'button';
  /** Its grey line under More. */
  about?: string;
  needs?: FundAction;
}

const pages = () =>
  [
    { path: '/fund/[id]', label: t('Entries'), icon: 'list', shownAs: 'tab' },
    { path: '/fund/[id]/members', label: t('Members'), icon: 'users', shownAs: 'tab' },
    { path: '/fund/[id]/reports', label: t('Reports'), icon: 'pie-chart', shownAs: 'tab' },
    {
      path: '/fund/[id]/places',
      label: t('Places'),
      icon: 'bank',
      shownAs: 'pill',
      about: t('Bank, cash and pockets. Reconcile and close the books'),
    },
    {
      path: '/fund/[id]/plans',
      label: t('Plans|of a fund'),
      icon: 'calendar',
      shownAs: 'pill',
      about: t('Unpaid bills, schedules, budgets and targets'),
    },
    {
      path: '/fund/[id]/activity',
      label: t('Activity'),
      icon: 'history',
      shownAs: 'pill',
      about: t('Who changed what, and when'),
    },
    {
      path: '/fund/[id]/categories',
      label: t('Categories'),
      icon: 'tags',
      shownAs: 'pill',
      about: t('What entries are sorted into'),
    },
    {
      path: '/fund/[id]/deleted',
      label: t('Deleted entries'),
      icon: 'trash',
      shownAs: 'pill',
      about: t('Kept, and counted in no total'),
    },
    {
      path: '/fund/[id]/statement',
      label: t('Statement'),
      icon: 'print',
      shownAs: 'button',
      about: t('A page to print for the meeting or the noticeboard'),
    },
    {
      path: '/fund/[id]/links',
      label: t('Links'),
      icon: 'qrcode',
      shownAs: 'pill',
      about: t('Pages for people with no account'),
      needs: 'manageLinks',
    },
    {
      path: '/fund/[id]/import',
      label: t('Import'),
      icon: 'upload',
      shownAs: 'button',
      about: t('Entries from a spreadsheet or a bank'),
      needs: 'importEntries',
    },
    {
      path: '/fund/[id]/edit',
      label: t('Edit fund'),
      icon: 'pencil',
      shownAs: 'button',
      about: t('Rename, archive or delete it'),
      needs: 'unarchive',
    },
  ] as const satisfies Page[];

export type FundPage = Page & Pick<ReturnType<typeof pages>[number], 'path'>;

/** The pages of a fund that this member may open. */
export function fundPages(fund: FundAccess): FundPage[] {
  return pages().filter(({ needs = 'read' }: Page) => may(needs, fund));
}

/** The name of a page's route among the fund's tabs. */
export const routeOf = (path: string) => path.split('/')[3] ?? 'index';
