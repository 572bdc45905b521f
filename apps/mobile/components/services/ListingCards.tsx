import type { Listing } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, type ListRead } from '@/components/ui';
import { SPACE } from '@/constants/theme';

interface ListingCardsProps {
  read: ListRead<Listing>;
  header?: ReactNode;
  empty: ReactNode;
  /** Under the last card. */
  room?: number;
  card(listing: Listing): ReactNode;
}

export function ListingCards({ card, room = SPACE.gutter, ...list }: ListingCardsProps) {
  return (
    <PagedList
      {...list}
      contentContainerStyle={{ paddingBottom: room }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View testID="listing" style={styles.card}>
          {card(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.cards } });
