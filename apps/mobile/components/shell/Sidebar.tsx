import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Money, Tap, Text, type IconName } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { DENSE_ROW, RADIUS, SPACE, WIDTHS } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useDashboard } from '@/hooks/data/funds';
import { themedStyles } from '@/hooks/screen/theme';
import { useMainPages } from './main-pages';
import { UnreadMark, withUnread } from './UnreadMark';

interface LinkProps {
  label: string;
  icon: IconName;
  isCurrent: boolean;
  /** In place of the label and what follows it. */
  spoken?: string;
  onPress(): void;
  children?: ReactNode;
}

function Link({ label, icon, isCurrent, spoken, onPress, children }: LinkProps) {
  const styles = useStyles();
  const tone = isCurrent ? 'link' : 'secondary';
  return (
    <Tap
      aria-label={spoken}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isCurrent && styles.current]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={15} tone={tone} />
      </View>
      <Text variant={isCurrent ? 'label' : 'body'} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {children}
    </Tap>
  );
}

interface SidebarProps {
  /** The name of the page's route, or the id of its fund. */
  current: string;
  onOpenFund(fundId: string): void;
}

export function Sidebar({ current, onOpenFund }: SidebarProps) {
  const styles = useStyles();
  const { user } = useAccount();
  const { top, bottom } = useSafeAreaInsets();
  const pages = useMainPages();
  const funds =
    useDashboard().data?.funds.filter(({ id, status }) => status === 'active' || id === current) ?? [];
  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}>
      <Text variant="title" style={styles.brand}>
        Fundbook
      </Text>
      <ScrollView contentContainerStyle={styles.links}>
        {pages.map(({ route, path, unread, ...look }) => (
          <Link
            key={route}
            {...look}
            spoken={withUnread(look.label, unread)}
            isCurrent={route === current}
            onPress={() => (router.canDismiss() ? router.dismissTo(path) : router.navigate(path))}
          >
            <UnreadMark count={unread} />
          </Link>
        ))}
        {funds.length > 0 && (
          <Text variant="section" style={styles.section}>
            {t('Funds')}
          </Text>
        )}
        {funds.map(({ id, name, type, balance, currency }) => (
          <Link
            key={id}
            label={name}
            icon={FUND_TYPE_LOOKS[type].icon}
            isCurrent={id === current}
            onPress={() => onOpenFund(id)}
          >
            <Money atEnd variant="meta" tone="secondary" value={balance} currency={currency} />
          </Link>
        ))}
      </ScrollView>
      <View style={styles.foot}>
        <Link
          label={t('Settings')}
          spoken={t('Settings')}
          icon="cog"
          isCurrent={current === 'settings'}
          onPress={() => router.navigate('/settings')}
        >
          <Text variant="meta" tone="secondary" numberOfLines={1} style={styles.user}>
            {user.displayName}
          </Text>
        </Link>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: { width: WIDTHS.sidebar, borderEndWidth: 1, borderColor: colors.cardBorder },
  brand: { padding: SPACE.gutter, paddingTop: 20, paddingBottom: SPACE.tiles },
  links: { padding: SPACE.tiles, gap: SPACE.hair },
  section: { paddingHorizontal: SPACE.tiles, paddingTop: SPACE.gutter, paddingBottom: SPACE.tight },
  link: {
    minHeight: DENSE_ROW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tiles,
    paddingHorizontal: SPACE.tiles,
    borderRadius: RADIUS.base,
  },
  current: { backgroundColor: colors.info.fill },
  icon: { width: 18, alignItems: 'center' },
  label: { flex: 1, minWidth: '35%' },
  user: { flexShrink: 1 },
  foot: { padding: SPACE.tiles, borderTopWidth: 1, borderColor: colors.cardBorder },
}));
