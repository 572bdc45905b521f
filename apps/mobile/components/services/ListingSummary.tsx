import {
  LISTING_CATEGORY_LABELS,
  msg,
  shownName,
  t,
  type Listing,
  type ListingCategory,
} from '@fundbook/shared';
import { Badge, Column, IconTile, Inline, Text, type IconName } from '@/components/ui';
import { dotted } from '@/lib/i18n/format';

const CATEGORY_ICONS: Record<ListingCategory, IconName> = {
  Repairs: 'wrench',
  Cleaning: 'tint',
  Accounting: 'calculator',
  Teaching: 'graduation-cap',
  Transport: 'truck',
  Catering: 'cutlery',
  Design: 'paint-brush',
  Other: 'briefcase',
};

const STATE_BADGES = {
  draft: { label: msg('Draft'), tone: 'warning' },
  published: { label: msg('Published'), tone: 'info' },
  unpublished: { label: msg('Unpublished'), tone: 'warning' },
  held: { label: msg('Held for review'), tone: 'error' },
  removed: { label: msg('Removed'), tone: 'error' },
} as const;

/** `isOwn` shows the provider the listing's state in place of their own name. */
export function ListingSummary({ listing, isOwn }: { listing: Listing; isOwn?: boolean }) {
  const { title, category, area, providerName, status, review } = listing;
  const state = STATE_BADGES[review ?? status];
  const isPromoted = listing.promoted && status === 'published';
  return (
    <Inline gap="cards" align="flex-start">
      <IconTile icon={CATEGORY_ICONS[category]} />
      <Column gap="tight" grow>
        <Text variant="name">{title}</Text>
        <Text variant="meta">
          {dotted(LISTING_CATEGORY_LABELS[category], area, !isOwn && shownName(providerName))}
        </Text>
        {(isOwn || isPromoted) && (
          <Inline wrap>
            {isOwn && <Badge label={state.label()} tone={state.tone} />}
            {isPromoted && <Badge label={t('Promoted')} />}
          </Inline>
        )}
      </Column>
    </Inline>
  );
}
