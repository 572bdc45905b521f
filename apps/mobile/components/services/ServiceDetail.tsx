import { hasCode } from '@fundbook/api-client';
import { conversationRoutes, listingRoutes, type Listing } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Card, Fact, Loaded, OfflineNote, Screen, SectionLabel, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useListing, useListingChange } from '@/hooks/data/listings';
import { useRouteId } from '@/hooks/screen/navigation';
import { ListingImage } from './ListingImage';
import { ListingSummary } from './ListingSummary';
import { ProviderActions } from './ProviderActions';
import { UnavailableService } from './UnavailableService';

function MessageButton({ listingId }: { listingId: string }) {
  const { api } = useAccount().sync;
  const { run, isBusy } = useAction(async () => {
    const { id } = await api.call(conversationRoutes.open, { body: { listingId } });
    router.push(`/thread/${id}`);
  });
  return <Button label="Message provider" icon="comment" needsServer busy={isBusy} onPress={run} />;
}

function ReportButton({ listingId }: { listingId: string }) {
  const changeListing = useListingChange();
  const { run, isBusy } = useAction(async () => {
    const isSure = await ask({
      title: 'Report this listing?',
      message: 'Report a scam, spam or offensive content. The provider is not told who reported it.',
      action: 'Send report',
      isDestructive: true,
    });
    if (!isSure) return;
    await changeListing(({ call }) => call(listingRoutes.report, { params: { id: listingId } }));
    toast('Report sent. Thank you.');
  });
  return <Button kind="dangerLink" icon="flag" label="Report" needsServer busy={isBusy} onPress={run} />;
}

function ServiceFacts({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { id, imageKey } = listing;
  return (
    <>
      <OfflineNote />
      {imageKey && <ListingImage listingId={id} imageKey={imageKey} />}
      <Card>
        <ListingSummary listing={listing} isOwn={isOwn} />
        {isOwn && <ProviderActions listing={listing} />}
      </Card>
      <Card>
        <SectionLabel>About</SectionLabel>
        <Text selectable>{listing.description}</Text>
      </Card>
      <Card>
        <Fact label="Provider" value={listing.providerName} />
        <Fact label="Area" value={listing.area} />
        <Fact label="Contact" value={listing.contactMethod ?? 'By message in the app'} />
      </Card>
      {!isOwn && <ReportButton listingId={id} />}
    </>
  );
}

export function ServiceDetail() {
  const { user } = useAccount();
  const read = useListing(useRouteId());
  const isGone = hasCode(read.error, 'not_found');
  const isOwn = read.data?.providerId === user.id;
  return (
    <Screen
      title="Service"
      parent="/services"
      onRefresh={read.refetch}
      footer={read.data && !isGone && !isOwn && <MessageButton listingId={read.data.id} />}
    >
      {isGone ? (
        <UnavailableService />
      ) : (
        <Loaded read={read} heights={[88, 120, 96]}>
          {(listing) => <ServiceFacts listing={listing} isOwn={isOwn} />}
        </Loaded>
      )}
    </Screen>
  );
}
