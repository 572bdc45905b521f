import { hasCode } from '@fundbook/api-client';
import { conversationRoutes, listingRoutes, shownName, t, type Listing } from '@fundbook/shared';
import { router } from 'expo-router';
import { Banner, Button, Card, Fact, Loaded, OfflineNote, Screen, SectionLabel, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { useListing, useListingChange } from '@/hooks/data/listings';
import { useLeaveWhenDone } from '@/hooks/screen/focus';
import { goBack, useRouteId } from '@/hooks/screen/navigation';
import { ListingImage } from './ListingImage';
import { ListingSummary } from './ListingSummary';
import { ProviderActions } from './ProviderActions';
import { UnavailableService } from './UnavailableService';

function MessageButton({ listingId }: { listingId: string }) {
  const api = useCarefulApi();
  const { run, isBusy } = useAction(async () => {
    const { id } = await api.call(conversationRoutes.open, { body: { listingId } });
    router.push(`/thread/${id}`);
  });
  return <Button label={t('Message provider')} icon="comment" needsServer busy={isBusy} onPress={run} />;
}

function ReportButton({ listingId }: { listingId: string }) {
  const changeListing = useListingChange();
  const { run, isBusy } = useAction(async () => {
    const isSure = await ask({
      title: t('Report this listing?'),
      message: t('Report a scam, spam or offensive content. The provider is not told who reported it.'),
      action: t('Send report'),
      isDestructive: true,
    });
    if (!isSure) return;
    const params = { id: listingId };
    const wasReported = await changeListing(async ({ call }) => {
      // It may have been, on another device, since this screen read it.
      const { reported } = await call(listingRoutes.read, { params });
      if (!reported) await call(listingRoutes.report, { params });
      return reported;
    });
    toast(wasReported ? t('You have already reported this listing.') : t('Report sent. Thank you.'));
  });
  return <Button kind="dangerLink" icon="flag" label={t('Report')} needsServer busy={isBusy} onPress={run} />;
}

function ServiceFacts({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { id, imageKey } = listing;
  const leave = useLeaveWhenDone(() => goBack('/service/mine'));
  return (
    <>
      <OfflineNote />
      {imageKey && <ListingImage listingId={id} imageKey={imageKey} />}
      <Card>
        <ListingSummary listing={listing} isOwn={isOwn} />
        {isOwn && <ProviderActions listing={listing} onDeleted={leave} />}
      </Card>
      <Card>
        <SectionLabel>{t('About')}</SectionLabel>
        <Text selectable>{listing.description}</Text>
      </Card>
      <Card>
        <Fact label={t('Provider')} value={shownName(listing.providerName)} />
        <Fact label={t('Area')} value={listing.area} />
        <Fact label={t('Contact')} value={listing.contactMethod ?? t('By message in the app')} />
      </Card>
      {listing.reported && <Banner icon="flag" message={t('You have already reported this listing.')} />}
      {!isOwn && !listing.reported && <ReportButton listingId={id} />}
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
      title={t('Service')}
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
