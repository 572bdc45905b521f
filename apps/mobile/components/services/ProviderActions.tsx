import { LIMITS, REVIEW_NOTICES, listingRoutes, t, type Listing } from '@fundbook/shared';
import { router } from 'expo-router';
import { Banner, Button, Inline, Text } from '@/components/ui';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useListingChange } from '@/hooks/data/listings';
import { instantText } from '@/lib/i18n/format';

/** What its provider can do with a listing. */
export function ProviderActions({ listing, onDeleted }: { listing: Listing; onDeleted?(): void }) {
  const { id, review, promoted, promotedUntil } = listing;
  const isPublished = listing.status === 'published';
  const isOffered = isPublished || listing.returnsAfterReview;
  const changeListing = useListingChange();
  const toggle = useAction(async () => {
    await changeListing(({ call }) =>
      call(listingRoutes.edit, {
        params: { id },
        body: { status: isOffered ? 'unpublished' : 'published' },
      }),
    );
    toast(isOffered ? t('Unpublished. Only you can see it now.') : t('Published'));
  });
  const promotion = useAction(async () => {
    await changeListing(({ call }) => call(listingRoutes.promote, { params: { id } }));
    toast(t('Promoted for {days} days', { days: LIMITS.promotionDays }));
  });
  const deletion = useAction(async () => {
    const isSure = await ask({
      title: t('Delete {name}?', { name: listing.title }),
      message: t('Its text and image are deleted for good. Conversations about it stay.'),
      action: t('Delete'),
      isDestructive: true,
    });
    if (!isSure) return;
    await changeListing(async ({ call }) => {
      await call(listingRoutes.remove, { params: { id } });
      onDeleted?.();
    });
    toast(t('Listing deleted'));
  });

  return (
    <>
      {review && <Banner tone="warning" icon="flag" message={REVIEW_NOTICES[review]} />}
      {listing.returnsAfterReview && (
        <Text variant="meta">
          {t('If the review clears it, it is published again, unless you unpublish it.')}
        </Text>
      )}
      {isPublished && promoted && promotedUntil && (
        <Text variant="meta">{t('Shown first until {time}', { time: instantText(promotedUntil) })}</Text>
      )}
      <Inline wrap gap="gutter">
        <Button
          kind="link"
          icon="pencil"
          label={t('Edit')}
          onPress={() => router.push(`/service/${id}/edit`)}
        />
        {(isOffered || !review) && (
          <Button
            kind="link"
            icon={isOffered ? 'eye-slash' : 'eye'}
            label={isOffered ? t('Unpublish') : t('Publish')}
            needsServer
            busy={toggle.isBusy}
            onPress={toggle.run}
          />
        )}
        {isPublished && !promoted && (
          <Button
            kind="link"
            icon="star"
            label={t('Promote')}
            needsServer
            busy={promotion.isBusy}
            onPress={promotion.run}
          />
        )}
        <Button
          kind="dangerLink"
          label={t('Delete')}
          needsServer
          busy={deletion.isBusy}
          onPress={deletion.run}
        />
      </Inline>
    </>
  );
}
