import { t } from '@fundbook/shared';
import { useUnreadCount } from '@/hooks/data/messages';

/** The app's own tabs, which are also the top of the sidebar. */
export function useMainPages() {
  return [
    { route: 'index', path: '/', label: t('Dashboard'), icon: 'home', unread: 0 },
    { route: 'reports', path: '/reports', label: t('Reports'), icon: 'pie-chart', unread: 0 },
    { route: 'services', path: '/services', label: t('Services'), icon: 'briefcase', unread: 0 },
    {
      route: 'messages',
      path: '/messages',
      label: t('Messages'),
      icon: 'comments',
      unread: useUnreadCount(),
    },
  ] as const;
}
