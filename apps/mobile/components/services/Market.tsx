import { LIMITS, LISTING_CATEGORY_LABELS, t, type ListingCategory } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import {
  Button,
  Card,
  Chips,
  Column,
  Empty,
  Input,
  OfflineNote,
  Screen,
  Text,
  optionsOf,
  type Option,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useListings } from '@/hooks/data/listings';
import { useSettled } from '@/hooks/screen/settled';
import { ListingCards } from './ListingCards';
import { ListingSummary } from './ListingSummary';

export function Market() {
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<ListingCategory>();
  const q = useSettled(typed.trim() || undefined);
  const listings = useListings({ q, category });
  const filters: Option<ListingCategory | undefined>[] = [
    { value: undefined, label: t('All') },
    ...optionsOf(LISTING_CATEGORY_LABELS),
  ];

  const header = (
    <Column gap="tight">
      <OfflineNote />
      <Input
        label={t('Search services')}
        hideLabel
        placeholder={t('Search services')}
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
        <Chips label={t('Category')} options={filters} value={category} onChange={setCategory} />
      </ScrollView>
    </Column>
  );
  const empty =
    q || category ? (
      <Empty icon="search" message={t('No services match. Try other words or another category.')} />
    ) : (
      <Empty icon="briefcase" message={t('Nobody has published a service yet.')}>
        <Button label={t('Offer a service')} onPress={() => router.push('/service/new')} />
      </Empty>
    );

  return (
    <Screen
      list
      kind="tab"
      title={t('Services')}
      actions={
        <Button
          kind="link"
          label={t('My services')}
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
