import {
  dayCounted,
  entryChangeBy,
  isClosed,
  may,
  t,
  type BeforeOpening,
  type Entry,
} from '@fundbook/shared';
import { useController, useWatch } from 'react-hook-form';
import { Banner, Chips, Field, type Option } from '@/components/ui';
import { useAccount } from '@/context/account';
import { dayText } from '@/lib/i18n/format';
import { openingsAhead } from './book-rules';
import type { EntryFieldProps } from './field-props';

/** Asks whether an entry dated before a starting balance is already part of it. */
export function BeforeOpeningField({
  form: { control },
  fund,
  recorded,
}: EntryFieldProps & { recorded: Entry | undefined }) {
  const { user, sync } = useAccount();
  const [date, placeId, nature, otherSide] = useWatch({
    control,
    name: ['date', 'placeId', 'nature', 'otherSide'],
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'beforeOpening' });
  if (nature === 'opening') {
    const isEarlier = (other: Entry) =>
      other.placeId === (placeId || fund.id) &&
      other.date < date &&
      !other.deleted &&
      other.id !== recorded?.id;
    const message = t('This place has entries before this date. They count on top of the starting balance.');
    return (
      sync.views.of(fund.id)?.entries.some(isEarlier) && (
        <Banner tone="warning" icon="flag-o" message={message} />
      )
    );
  }
  const openings = openingsAhead(sync.views.of, fund.id, recorded, { date, placeId, nature, otherSide });
  const [first] = openings;
  if (!first || isClosed(fund, date)) return null;

  const mayCorrect = openings.every((opening) =>
    may(entryChangeBy(user.id, opening), sync.views.of(opening.fundId)?.fund ?? fund),
  );
  const whyFixed = openings.some(({ reconciliationId }) => reconciliationId)
    ? t(
        'The starting balance is reconciled, so it keeps its amount and place until the owner undoes the reconciliation.',
      )
    : !mayCorrect && t('Only the owner can correct a starting balance that someone else recorded.');
  const options: Option<BeforeOpening | null>[] = [
    ...(whyFixed ? [] : [{ value: 'inside' as const, label: t('Already in the starting balance') }]),
    { value: 'extra', label: t('On top of it') },
  ];
  const effects = {
    inside: t(
      'The starting balance moves back to this date and is corrected, so that this is not counted twice.',
    ),
    extra: t('The balance changes by this amount.'),
  };
  return (
    <Field
      label={t('Starting balance')}
      hideLabel
      error={error?.message}
      hint={value ? effects[value] : whyFixed || undefined}
    >
      <Banner
        tone="warning"
        icon="flag-o"
        message={t('This is dated before the starting balance of {day}.', {
          day: dayText(dayCounted(first)),
        })}
      >
        <Chips label={t('Starting balance')} {...{ options, value, onChange }} />
      </Banner>
    </Field>
  );
}
