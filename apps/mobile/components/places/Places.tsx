import { may, sumOf, t, toHundredths, type Place } from '@fundbook/shared';
import { useState } from 'react';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Button, Inline, Money, Screen, SectionLabel, Text, Tile } from '@/components/ui';
import { usePlaces, useWritableViews } from '@/hooks/data/places';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ClosingCard } from './ClosingCard';
import { PlaceCard } from './PlaceCard';
import { PlaceSheet } from './PlaceSheet';

const heldIn = (places: Place[]) => sumOf(places.map(({ balance }) => toHundredths(balance)));

/** Where a fund's money is, and the ways to check and close its books. */
export function Places({ fund }: { fund: ShownFund }) {
  const all = usePlaces(fund.id);
  const hasOtherFunds = useWritableViews().length > 1;
  const [sheet, setSheet] = useState<{ place?: Place }>();
  const places = all
    .filter(({ isPocket }) => !isPocket)
    .sort((a, b) => Number(a.retired) - Number(b.retired));
  const pockets = all.filter(({ isPocket }) => isPocket);
  const card = (place: Place) => (
    <PlaceCard
      key={place.id}
      {...{ fund, place }}
      canMove={all.length > 1 || hasOtherFunds}
      onEdit={() => setSheet({ place })}
    />
  );

  return (
    <Screen title={t('Places')} parent={`/fund/${fund.id}`} strip={<SyncStrip />}>
      {pockets.length > 0 && (
        <Inline align="stretch">
          <Tile label={t('In places')}>
            <Money value={heldIn(places)} currency={fund.currency} />
          </Tile>
          <Tile label={t('In pockets')}>
            <Money value={heldIn(pockets)} currency={fund.currency} tone="text" />
          </Tile>
          <Tile label={t('Balance')}>
            <Money value={fund.balance} currency={fund.currency} />
          </Tile>
        </Inline>
      )}
      <SectionLabel
        end={
          may('managePlaces', fund) && (
            <Button kind="link" icon="plus" label={t('Add a place')} onPress={() => setSheet({})} />
          )
        }
      >
        {t('Where the money is')}
      </SectionLabel>
      {places.map(card)}
      {places.length === 1 && may('managePlaces', fund) && (
        <Text variant="meta">
          {t('Add a place for each bank account or cash box, to see what each one holds.')}
        </Text>
      )}
      {pockets.length > 0 && <SectionLabel>{t('Pockets')}</SectionLabel>}
      {pockets.map(card)}
      <ClosingCard fund={fund} />
      {sheet && <PlaceSheet fund={fund} place={sheet.place} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
