import { may, openingOf, t, type Entry, type FundParts } from '@fundbook/shared';
import { useCallback } from 'react';
import { useAccount } from '@/context/account';
import type { FundView } from '@/lib/sync/overlay';
import { placeNameIn, viewPlaces } from '@/lib/sync/places-view';
import { useFromFund, useFundView, useSynced } from './fund-view';

const NO_VIEWS: FundView[] = [];

/** A fund's places, then the pockets that are not zero, with unsent changes counted. */
export const usePlaces = (fundId: string) => useFromFund(fundId, viewPlaces).data ?? [];

/** No entry changes these, so none causes a render. */
export function useFundParts(fundId: string): FundParts | undefined {
  const { views } = useAccount().sync;
  return useSynced(() => views.of(fundId)?.replica.parts);
}

export function useOpening(fundId: string, placeId: string): Entry | undefined {
  const opening = openingOf(useFundView(fundId)?.entries ?? [], placeId);
  return opening?.deleted ? undefined : opening;
}

/** The funds that the user may move money into or out of. */
export function useWritableViews(): FundView[] {
  return (useSynced(useAccount().sync.views.all) ?? NO_VIEWS).filter(({ fund }) => may('addEntry', fund));
}

export type PlaceOf = (at: { placeId: string; fundId?: string }) => string;

/** What to call a place or a pocket, as seen from one fund. One elsewhere goes by its fund's name. */
export function usePlaceOf(ownFundId: string): PlaceOf {
  const { user, sync } = useAccount();
  const parts = useFundParts(ownFundId);
  return useCallback(
    ({ placeId, fundId = ownFundId }) => {
      if (fundId === ownFundId) return parts ? placeNameIn(parts, placeId || fundId, user.id) : '';
      const other = sync.views.of(fundId)?.replica;
      if (!other) return t('Another fund');
      if (other.parts.places.length === 1 && placeId === fundId) return other.fund.name;
      return t('{fund} ({place})', {
        fund: other.fund.name,
        place: placeNameIn(other.parts, placeId, user.id),
      });
    },
    [ownFundId, parts, sync, user.id],
  );
}
