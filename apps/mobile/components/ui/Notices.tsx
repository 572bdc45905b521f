import { t } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Notice } from '@/constants/theme';
import { useIsOnline } from '@/hooks/screen/online';
import { useColors } from '@/hooks/screen/theme';
import { useErrorInView } from './errors-in-view';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export function Badge({ label, tone = 'info' }: { label: string; tone?: Notice }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[tone].fill }]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

interface BannerProps {
  message: string;
  tone?: Notice;
  icon?: IconName;
  /** Buttons or details, under the message. */
  children?: ReactNode;
}

export function Banner({ message, tone = 'info', icon, children }: BannerProps) {
  const { fill, border } = useColors()[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <Inline>
        {icon && <Icon name={icon} tone={tone} />}
        <Text tone={tone} style={styles.message}>
          {message}
        </Text>
      </Inline>
      {children}
    </View>
  );
}

export function Failure({ message }: { message: string | null }) {
  const view = useErrorInView(Boolean(message));
  return message ? (
    <View ref={view} collapsable={false}>
      <Banner tone="error" message={message} />
    </View>
  ) : null;
}

/** Says why a form's button is disabled. */
export function OfflineNote({
  message = t('You are offline. This needs a connection.'),
}: {
  message?: string;
}) {
  return useIsOnline() ? null : <Banner tone="warning" icon="plug" message={message} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: SPACE.hair, borderRadius: RADIUS.badge },
  banner: { padding: SPACE.cards, gap: SPACE.tiles, borderWidth: 1, borderRadius: RADIUS.base },
  message: { flex: 1 },
});
