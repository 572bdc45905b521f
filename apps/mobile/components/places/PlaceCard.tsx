import { may, t, toHundredths, type Place } from '@fundbook/shared';
import { openEntries, openEntry } from '@/components/ledger/links';
import {
  Button,
  Card,
  Column,
  IconTile,
  Inline,
  Money,
  Row,
  figuresAtEnd,
  type ButtonProps,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFundView } from '@/hooks/data/fund-view';
import { useOpening, usePlaceOf } from '@/hooks/data/places';
import { useToday } from '@/hooks/screen/today';
import { dayText, dotted } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { openNewMove, openNewOpening, openPocketMove, openReconcile } from '@/components/ledger/place-links';

interface PlaceCardProps {
  fund: ShownFund;
  place: Place;
  /** There is somewhere to move its money to. */
  canMove: boolean;
  onEdit(): void;
}

function detailOf({ isPocket, balance, retired, reconciledThrough }: Place): string {
  if (isPocket) return toHundredths(balance) < 0n ? t('The fund owes this') : t('Holds the fund’s money');
  return dotted(
    retired && t('Retired|of a place'),
    reconciledThrough
      ? t('Reconciled through {day}', { day: dayText(reconciledThrough) })
      : t('Never reconciled'),
  );
}

/** A place or a pocket with its balance, over what can be done with it. */
export function PlaceCard({ fund, place, canMove, onEdit }: PlaceCardProps) {
  const { id: placeId, isPocket, retired } = place;
  const name = usePlaceOf(fund.id)({ placeId });
  const opening = useOpening(fund.id, placeId);
  const balance = toHundredths(place.balance);
  const today = useToday();
  const oldest = useFundView(fund.id)?.entries.findLast(
    (entry) => entry.placeId === placeId && !entry.deleted,
  );
  const firstDay = oldest && oldest.date < today ? oldest.date : today;
  const mayRecord = may('addEntry', fund);

  const offered: (Pick<ButtonProps, 'label' | 'onPress'> | false)[] = isPocket
    ? [
        mayRecord && {
          label: balance < 0n ? t('Reimburse') : t('Hand over'),
          onPress: () => openPocketMove(fund.id, placeId, balance),
        },
      ]
    : [
        mayRecord &&
          canMove &&
          (!retired || balance > 0n) && { label: t('Move'), onPress: () => openNewMove(fund.id, placeId) },
        may('reconcile', fund) && { label: t('Reconcile'), onPress: () => openReconcile(fund.id, placeId) },
        (opening !== undefined || (mayRecord && !retired)) && {
          label: t('Starting balance'),
          onPress: () => (opening ? openEntry(opening) : openNewOpening(fund.id, placeId, firstDay)),
        },
        may('managePlaces', fund) && { label: t('Edit'), onPress: onEdit },
      ];
  const actions = offered.filter((action) => action !== false);

  return (
    <Card flush role="group" aria-label={name}>
      <Row
        title={name}
        detail={detailOf(place)}
        start={<IconTile icon={isPocket ? 'user' : retired ? 'archive' : 'bank'} />}
        end={
          <Column style={figuresAtEnd}>
            <Money atEnd value={balance} currency={fund.currency} tone={isPocket ? 'text' : undefined} />
          </Column>
        }
        onPress={() => openEntries(fund.id, { placeId })}
      />
      {actions.length > 0 && (
        <Inline wrap gap="gutter" style={{ paddingHorizontal: SPACE.gutter }}>
          {actions.map((action) => (
            <Button key={action.label} kind="link" {...action} />
          ))}
        </Inline>
      )}
    </Card>
  );
}
