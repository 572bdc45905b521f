import { t } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { messageOf } from '@/lib/i18n/format';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Banner } from './Notices';
import { Text } from './Text';

export function Empty({
  icon,
  message,
  children,
}: {
  icon?: IconName;
  message: string;
  children?: ReactNode;
}) {
  return (
    <View style={useStyles().empty}>
      {icon && <Icon name={icon} size={28} tone="muted" />}
      <Text variant="input" tone="secondary" centred>
        {message}
      </Text>
      {children}
    </View>
  );
}

const ROWS = [56, 56, 56];

/** Grey blocks of these heights, in the shape of what is coming. */
export function Loading({ heights = ROWS }: { heights?: number[] }) {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t('Loading')}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

export interface Read<T> {
  data: T | undefined;
  error: Error | null;
  refetch(): unknown;
}

export function ReadFailure({ read }: { read: Read<unknown> }) {
  return (
    <Banner tone="error" message={messageOf(read.error)}>
      <Button kind="secondary" label={t('Retry')} onPress={read.refetch} />
    </Banner>
  );
}

/** Shows a read's data, also when a later read of it has failed, and otherwise its error or its shape. */
export function Loaded<T>({
  read,
  heights,
  children,
}: {
  read: Read<T>;
  heights?: number[];
  children(data: T): ReactNode;
}) {
  if (read.data !== undefined) return children(read.data);
  return read.error ? <ReadFailure read={read} /> : <Loading heights={heights} />;
}

const useStyles = themedStyles((colors) => ({
  empty: {
    alignItems: 'center',
    gap: SPACE.cards,
    padding: SPACE.wide,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.base,
  },
  block: { borderRadius: RADIUS.base, backgroundColor: colors.cardBorder },
}));
