import { t } from '@fundbook/shared';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FundFigures } from '@/components/funds/FundFigures';
import { Button, Chip, IconButton, Inline, Text } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/theme';
import { useCoveredProps, usePaneWidth } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { Tab } from './TabBar';

interface FundHeaderProps {
  fund: ShownFund;
  pills: Tab[];
  buttons: Tab[];
  onAdd: (() => unknown) | undefined;
}

/** With less, as beside an open entry, the buttons would wrap and push the list down. */
const WORDED_BUTTONS_FROM = 1000;

/** The top of every page of a fund on a wide window. */
export function FundHeader({ fund, pills, buttons, onAdd }: FundHeaderProps) {
  const styles = useStyles();
  const isTight = usePaneWidth() < WORDED_BUTTONS_FROM;
  return (
    <View
      {...useCoveredProps()}
      role="banner"
      style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}
    >
      <Inline gap="wide" wrap style={styles.top}>
        <Inline gap="wide" style={[styles.facts, isTight && styles.tightFacts]}>
          <Text variant="title" role="heading" aria-level={1} numberOfLines={1} style={styles.name}>
            {fund.name}
          </Text>
          <FundFigures fund={fund} />
        </Inline>
        <Inline gap={isTight ? 'hair' : 'tiles'}>
          {buttons.map(({ label, icon, open }) =>
            isTight ? (
              <IconButton key={label} {...{ label, icon }} tone="link" onPress={open} />
            ) : (
              <Button key={label} kind="secondary" label={label} onPress={open} style={styles.button} />
            ),
          )}
          {onAdd && <Button label={t('Add entry')} onPress={onAdd} style={styles.button} />}
        </Inline>
      </Inline>
      <Inline wrap role="tablist" style={styles.pills}>
        {pills.map(({ label, isCurrent, open }) => (
          <Chip
            key={label}
            role="tab"
            aria-selected={isCurrent}
            chosen={isCurrent}
            label={label}
            onPress={open}
          />
        ))}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  top: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.cards, rowGap: SPACE.tight },
  facts: { flexGrow: 1, maxWidth: '100%' },
  tightFacts: { flexBasis: 480 },
  name: { flexShrink: 1, maxWidth: 360 },
  button: { minHeight: TARGET },
  pills: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tight },
}));
