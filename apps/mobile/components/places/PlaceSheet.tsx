import { placeInput, placeRoutes, t, type Place } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, Failure, FormInput, OfflineNote, Sheet, Text } from '@/components/ui';
import { useFundChange } from '@/hooks/data/funds';
import { useAction, useSubmit } from '@/hooks/screen/actions';
import { askToDiscard } from '@/hooks/screen/navigation';
import { useToday } from '@/hooks/screen/today';
import { messageOf } from '@/lib/i18n/format';
import type { FundLabel } from '@/lib/sync/pending-change';
import { OPENING_NAMES, OPENING_SHAPE, OpeningFields, readOpening } from '@/components/funds/OpeningFields';

const placeFormSchema = (currency: string) =>
  z
    .object({ name: placeInput.shape.name, ...OPENING_SHAPE })
    .transform((values, context) => ({ name: values.name, opening: readOpening(values, currency, context) }));

interface PlaceSheetProps {
  fund: FundLabel;
  /** Left out for a new one. */
  place?: Place;
  onClose(): void;
}

export function PlaceSheet({ fund: { id, currency }, place, onClose }: PlaceSheetProps) {
  const changeFund = useFundChange();
  const [isAsking, setIsAsking] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(placeFormSchema(currency)),
    defaultValues: { name: place?.name ?? '', openingAmount: '', openingDate: useToday() },
  });
  const { isDirty } = form.formState;
  const params = { id, placeId: place?.id ?? '' };

  const { submit, isBusy, failure } = useSubmit(form, async (body) => {
    await changeFund(id, ({ call }) =>
      place
        ? call(placeRoutes.edit, { params, body: { name: body.name } })
        : call(placeRoutes.add, { params: { id }, body }),
    );
    onClose();
  });
  const setRetired = useAction(
    async (retired: boolean) => {
      await changeFund(id, async ({ call }) => {
        await (retired
          ? call(placeRoutes.remove, { params })
          : call(placeRoutes.edit, { params, body: { retired } }));
      });
      onClose();
    },
    (error) => setRefusal(messageOf(error)),
  );

  async function leave() {
    // Only one sheet shows at a time.
    setIsAsking(isDirty);
    if (!isDirty || (await askToDiscard())) onClose();
    else setIsAsking(false);
  }

  if (isAsking) return null;
  return (
    <Sheet title={place ? t('Edit place') : t('New place')} onClose={leave}>
      <OfflineNote />
      <Failure message={failure ?? refusal} />
      <FormInput
        control={form.control}
        name="name"
        label={t('Name')}
        placeholder={t('Cash box, savings account…')}
        autoFocus={!place}
        onSubmitEditing={() => submit()}
      />
      {!place && <OpeningFields control={form.control} names={OPENING_NAMES} currency={currency} />}
      <Button label={t('Save')} busy={isBusy} needsServer onPress={submit} />
      {place && place.id !== id && (
        <>
          <Button
            kind={place.retired ? 'link' : 'dangerLink'}
            label={place.retired ? t('Use it again') : t('Remove')}
            busy={setRetired.isBusy}
            needsServer
            onPress={() => setRetired.run(!place.retired)}
          />
          <Text variant="meta" centred>
            {t('A place that has entries is retired: it keeps them, and takes no new ones.')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
