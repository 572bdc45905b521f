import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Empty, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { usePendingChanges } from '@/hooks/data/pending';
import { isStuck, isUnsent } from '@/lib/sync/pending-change';
import { ChangeCard } from './ChangeCard';

export function PendingChanges() {
  const changes = usePendingChanges()
    .filter(isUnsent)
    .sort((a, b) => Number(isStuck(b)) - Number(isStuck(a)));
  return (
    <Screen list title="Unsent changes">
      <FlashList
        data={changes}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: SPACE.gutter }}
        renderItem={({ item }) => (
          <View style={{ paddingTop: SPACE.cards }}>
            <ChangeCard key={item.id} change={item} />
          </View>
        )}
        ListHeaderComponent={
          changes.length > 0 ? (
            <Text tone="muted">
              These are saved on this device only. Waiting ones count in your balances; the others do not.
            </Text>
          ) : null
        }
        ListEmptyComponent={<Empty icon="check" message="Everything has been sent." />}
      />
    </Screen>
  );
}
