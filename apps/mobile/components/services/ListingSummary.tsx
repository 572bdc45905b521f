import { isolated, type Listing, type ListingCategory } from '@fundbook/shared';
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
  draft: { label: 'Draft', tone: 'warning' },
  published: { label: 'Published', tone: 'info' },
  unpublished: { label: 'Unpublished', tone: 'warning' },
  held: { label: 'Held for review', tone: 'error' },
  removed: { label: 'Removed', tone: 'error' },
} as const;

/** `isOwn` shows the provider the listing's state in place of their own name. */
export function ListingSummary({ listing, isOwn }: { listing: Listing; isOwn?: boolean }) {
  const { title, category, area, providerName, status, review } = listing;
  const isPromoted = listing.promoted && status === 'published';
  return (
    <Inline gap="cards" align="flex-start">
      <IconTile icon={CATEGORY_ICONS[category]} />
      <Column gap="tight" grow>
        <Text variant="name">{title}</Text>
        <Text variant="meta">
          {dotted(category, area && isolated(area), !isOwn && isolated(providerName))}
        </Text>
        {(isOwn || isPromoted) && (
          <Inline wrap>
            {isOwn && <Badge {...STATE_BADGES[review ?? status]} />}
            {isPromoted && <Badge label="Promoted" />}
          </Inline>
        )}
      </Column>
    </Inline>
  );
}
