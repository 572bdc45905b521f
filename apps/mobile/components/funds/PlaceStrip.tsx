import { t, toHundredths, type Place } from '@fundbook/shared';
import { ScrollView } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePlaceOf, usePlaces } from '@/hooks/data/places';
import { themedStyles } from '@/hooks/screen/theme';
import { moneyText } from '@/lib/i18n/format';
import type { FundLabel } from '@/lib/sync/pending-change';

interface PlaceStripProps {
  fund: FundLabel;
  chosenId: string | undefined;
  onChoose(placeId: string | undefined): void;
}

/** What each place and pocket holds, once there are two. Tapping one filters the ledger by it. */
export function PlaceStrip({ fund, chosenId, onChoose }: PlaceStripProps) {
  const styles = useStyles();
  const placeOf = usePlaceOf(fund.id);
  const places: Pick<Place, 'id' | 'balance' | 'isPocket'>[] = usePlaces(fund.id).filter(
    ({ retired, balance }) => !retired || toHundredths(balance) !== 0n,
  );
  // The chosen one stays when it is emptied, or nothing would show that the list is narrowed.
  if (chosenId && !places.some(({ id }) => id === chosenId))
    places.push({ id: chosenId, balance: '0', isPocket: false });
  if (places.length < 2) return null;
  // People who pay only from their pockets have no use for the one empty place.
  const isEmpty = ({ id, balance }: (typeof places)[number]) =>
    id !== chosenId && toHundredths(balance) === 0n;
  const hasOnePlace = places.filter(({ isPocket }) => !isPocket).length === 1;
  const shown = hasOnePlace ? places.filter((place) => !isEmpty(place)) : places;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('Places')}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {shown.map(({ id, balance, isPocket }) => (
        <Tap
          key={id}
          role="checkbox"
          aria-checked={id === chosenId}
          onPress={() => onChoose(id === chosenId ? undefined : id)}
          style={[styles.place, id === chosenId && styles.chosen]}
        >
          <Text
            variant="meta"
            tone={id === chosenId ? 'info' : 'muted'}
            numberOfLines={1}
            style={styles.name}
          >
            {placeOf({ placeId: id })}
          </Text>
          <Text
            variant="label"
            tone={!isPocket && toHundredths(balance) < 0n ? 'expense' : 'text'}
            style={styles.figure}
          >
            {moneyText(balance, fund.currency)}
          </Text>
        </Tap>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  content: { gap: SPACE.tiles, paddingHorizontal: SPACE.gutter, paddingVertical: 6 },
  place: {
    minWidth: 96,
    justifyContent: 'center',
    paddingHorizontal: SPACE.cards,
    paddingVertical: SPACE.tight,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.base,
  },
  chosen: { backgroundColor: colors.info.fill, borderColor: colors.link },
  name: { maxWidth: 160 },
  figure: { fontVariant: ['tabular-nums'] },
}));
