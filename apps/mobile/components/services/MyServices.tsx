import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { ADD_BUTTON_ROOM, AddButton, Card, Empty, OfflineNote, Screen, Tap } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useListings } from '@/hooks/data/listings';
import { useIsOnline } from '@/hooks/screen/online';
import { ListingCards } from './ListingCards';
import { ListingSummary } from './ListingSummary';
import { ProviderActions } from './ProviderActions';

export function MyServices() {
  const listings = useListings({ mine: true });
  const isOnline = useIsOnline();
  return (
    <Screen
      list
      title={t('My services')}
      parent="/services"
      floating={<AddButton label={t('New service')} onPress={() => router.push('/service/new')} />}
    >
      <ListingCards
        read={listings}
        room={ADD_BUTTON_ROOM}
        header={!isOnline && <OfflineNote />}
        empty={<Empty icon="briefcase" message={t('You offer no services yet. Tap + to list one.')} />}
        card={(listing) => (
          <Card style={{ paddingBottom: SPACE.tight }}>
            <Tap onPress={() => router.push(`/service/${listing.id}`)}>
              <ListingSummary isOwn listing={listing} />
            </Tap>
            <ProviderActions key={listing.id} listing={listing} />
          </Card>
        )}
      />
    </Screen>
  );
}
