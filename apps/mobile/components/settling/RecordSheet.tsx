import {
  beforeOpeningField,
  dayCountedAfter,
  msg,
  settlementRoutes,
  t,
  type Settlement,
  type SettlementPayment,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { BeforeOpeningChoice } from '@/components/dues/BeforeOpeningChoice';
import { FormDate, chosenDayField } from '@/components/dues/FormDate';
import { SomeAtATime } from '@/components/dues/PersonSearch';
import {
  Button,
  Failure,
  Inline,
  Money,
  MoneyInput,
  OfflineNote,
  PickerField,
  Sheet,
  Text,
  typedAmountField,
  typedDecimal,
} from '@/components/ui';
import { TYPE } from '@/constants/theme';
import { absorbSecondTap } from '@/context/tap-shield';
import { useFundView } from '@/hooks/data/fund-view';
import { useFundChange } from '@/hooks/data/funds';
import { useFundParts } from '@/hooks/data/places';
import { useUndo } from '@/hooks/data/undo';
import { useSubmit } from '@/hooks/screen/actions';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';

interface RecordSheetProps {
  fund: ShownFund;
  /** As it was when the sheet opened: what is recorded must be what the user read. */
  proposal: Settlement;
  textOf(payment: SettlementPayment): string;
  onClose(): void;
}

/** Records one payment, in whole or part, or several. */
export function RecordSheet({
  fund: { id, currency },
  proposal: { payments, revision },
  textOf,
  onClose,
}: RecordSheetProps) {
  const change = useFundChange();
  const { offer } = useUndo(id);
  const today = useToday();
  const places = useFundParts(id)?.places.filter(({ retired }) => !retired) ?? [];
  const sole = payments.length === 1 ? payments[0] : undefined;
  const entries = useFundView(id)?.entries ?? [];
  const openingAhead = (date: string, placeId: string) =>
    dayCountedAfter(
      date,
      entries,
      payments.flatMap(({ fromId, toId }) => [fromId ?? placeId, toId ?? placeId]),
    );
  const schema = z
    .object({
      amount: sole ? typedAmountField(currency) : z.string(),
      date: chosenDayField.refine((day) => day <= today, {
        error: msg('Record a payment once it has been made'),
      }),
      placeId: z.string(),
      beforeOpening: beforeOpeningField,
    })
    .refine(({ date, placeId, beforeOpening }) => beforeOpening ?? !openingAhead(date, placeId), {
      path: ['beforeOpening'],
      error: msg('Choose one of these'),
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: typedDecimal(sole?.amount ?? ''), date: today, placeId: places[0]?.id ?? id },
  });
  const { control } = form;
  const openedOn = openingAhead(...useWatch({ control, name: ['date', 'placeId'] }));

  const { submit, isBusy, failure } = useSubmit(form, async ({ amount, ...terms }) => {
    const body = { ...terms, today, revision, payments: sole ? [{ ...sole, amount }] : payments };
    const recorded = await change(id, (api) => api.call(settlementRoutes.record, { params: { id }, body }));
    absorbSecondTap();
    onClose();
    offer(
      t('{count, plural, =0 {Settled up} one {Payment recorded} other {# payments recorded}}', {
        count: payments.length,
      }),
      recorded,
    );
  });

  return (
    <Sheet title={sole ? textOf(sole) : t('Settle up')} onClose={onClose}>
      <OfflineNote />
      {sole && (
        <MoneyInput
          {...{ control, currency }}
          name="amount"
          label={t('Amount')}
          selectTextOnFocus
          onSubmitEditing={() => submit()}
          style={TYPE.figure}
        />
      )}
      {payments.length > 1 && (
        <SomeAtATime items={payments}>
          {(payment) => (
            <Inline key={`${payment.fromId} ${payment.toId}`} spread>
              <Text style={{ flex: 1 }}>{textOf(payment)}</Text>
              <Money atEnd variant="label" value={payment.amount} currency={currency} />
            </Inline>
          )}
        </SomeAtATime>
      )}
      <FormDate control={control} name="date" label={t('Date')} />
      {places.length > 1 && payments.some(({ fromId, toId }) => !fromId || !toId) && (
        <Controller
          control={control}
          name="placeId"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PickerField
              label={t('Place')}
              options={places.map((place) => ({ value: place.id, label: place.name }))}
              error={error?.message}
              {...{ value, onChange }}
            />
          )}
        />
      )}
      {openedOn && (
        <Controller
          control={control}
          name="beforeOpening"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <BeforeOpeningChoice day={openedOn} error={error?.message} {...{ value, onChange }} />
          )}
        />
      )}
      <Text variant="meta">{t('Fundbook sends no money. Record what has been paid.')}</Text>
      <Failure message={failure} />
      <Button needsServer label={t('Save')} busy={isBusy} onPress={submit} />
    </Sheet>
  );
}
