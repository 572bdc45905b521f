import { LIMITS, REVIEW_NOTICES, listingRoutes, type Listing } from '@fundbook/shared';
import { router } from 'expo-router';
import { Banner, Button, Inline, Text } from '@/components/ui';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useListingChange } from '@/hooks/data/listings';
import { instantText } from '@/lib/i18n/format';

/** What its provider can do with a listing. */
export function ProviderActions({ listing }: { listing: Listing }) {
  const { id, review, promoted, promotedUntil } = listing;
  const isPublished = listing.status === 'published';
  const changeListing = useListingChange();
  const toggle = useAction(async () => {
    await changeListing(({ call }) =>
      call(listingRoutes.edit, {
        params: { id },
        body: { status: isPublished ? 'unpublished' : 'published' },
      }),
    );
    toast(isPublished ? 'Unpublished. Only you can see it now.' : 'Published');
  });
  const promotion = useAction(async () => {
    await changeListing(({ call }) => call(listingRoutes.promote, { params: { id } }));
    toast(`Promoted for ${LIMITS.promotionDays} days`);
  });

  return (
    <>
      {review && <Banner tone="warning" icon="flag" message={REVIEW_NOTICES[review]} />}
      {isPublished && promoted && promotedUntil && (
        <Text variant="meta">Shown first until {instantText(promotedUntil)}</Text>
      )}
      <Inline wrap gap="wide">
        <Button kind="link" icon="pencil" label="Edit" onPress={() => router.push(`/service/${id}/edit`)} />
        {!review && (
          <Button
            kind="link"
            icon={isPublished ? 'eye-slash' : 'eye'}
            label={isPublished ? 'Unpublish' : 'Publish'}
            needsServer
            busy={toggle.isBusy}
            onPress={toggle.run}
          />
        )}
        {isPublished && !promoted && (
          <Button
            kind="link"
            icon="star"
            label="Promote"
            needsServer
            busy={promotion.isBusy}
            onPress={promotion.run}
          />
        )}
      </Inline>
    </>
  );
}
