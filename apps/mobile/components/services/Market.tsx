import { LIMITS, LISTING_CATEGORIES, type ListingCategory } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button, Card, Chips, Column, Empty, Input, Screen, Text, type Option } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useListings } from '@/hooks/data/listings';
import { useSettled } from '@/hooks/screen/settled';
import { ListingCards } from './ListingCards';
import { ListingSummary } from './ListingSummary';

const CATEGORY_FILTERS: Option<ListingCategory | undefined>[] = [
  { value: undefined, label: 'All' },
  ...LISTING_CATEGORIES.map((value) => ({ value, label: value })),
];

export function Market() {
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<ListingCategory>();
  const q = useSettled(typed.trim() || undefined);
  const listings = useListings({ q, category });

  const header = (
    <Column gap="tight">
      <Input
        label="Search services"
        hideLabel
        placeholder="Search services"
        inputMode="search"
        autoCorrect={false}
        maxLength={LIMITS.shortText}
        value={typed}
        onChangeText={setTyped}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -SPACE.gutter, marginBottom: -SPACE.tiles }}
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter }}
      >
        <Chips label="Category" options={CATEGORY_FILTERS} value={category} onChange={setCategory} />
      </ScrollView>
    </Column>
  );
  const empty =
    q || category ? (
      <Empty icon="search" message="No services match. Try other words or another category." />
    ) : (
      <Empty icon="briefcase" message="Nobody has published a service yet.">
        <Button label="Offer a service" onPress={() => router.push('/service/new')} />
      </Empty>
    );

  return (
    <Screen
      list
      kind="tab"
      title="Services"
      actions={
        <Button
          kind="link"
          label="My services"
          style={{ paddingHorizontal: SPACE.cards }}
          onPress={() => router.push('/service/mine')}
        />
      }
    >
      <ListingCards
        read={listings}
        header={header}
        empty={empty}
        card={(listing) => (
          <Card onPress={() => router.push(`/service/${listing.id}`)}>
            <ListingSummary listing={listing} />
            <Text tone="secondary" numberOfLines={2}>
              {listing.description}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
