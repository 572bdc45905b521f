import { beforeOpeningField, closedThroughPhrase, dayCountedAfter, isClosed, t } from '@fundbook/shared';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { PickerField } from '@/components/ui';
import { useDuesCategories } from '@/hooks/data/dues';
import { useFundView } from '@/hooks/data/fund-view';
import { usePlaceOf } from '@/hooks/data/places';
import type { FundView } from '@/lib/sync/overlay';
import { BeforeOpeningChoice } from './BeforeOpeningChoice';
import { FormDate, chosenDayField } from './FormDate';

const termsSchema = z.object({
  date: chosenDayField,
  categoryId: z.string(),
  placeId: z.string(),
  beforeOpening: beforeOpeningField,
});
type Terms = z.input<typeof termsSchema>;

/** What the server would refuse is told while the sheet is still open. */
export const paymentTermsSchema = (view: FundView | undefined) =>
  termsSchema.superRefine(({ date, placeId, beforeOpening }, context) => {
    if (view && date && isClosed(view.fund, date))
      context.addIssue({ code: 'custom', path: ['date'], message: closedThroughPhrase(view.fund)() });
    else if (!beforeOpening && dayCountedAfter(date, view?.entries ?? [], [placeId]))
      context.addIssue({ code: 'custom', path: ['beforeOpening'], message: t('Choose one of these') });
  });

/** What the payments of one sheet share. Only the date is asked where there is no choice. */
export function PaymentTerms({ fundId }: { fundId: string }) {
  const { control } = useFormContext<Terms>();
  const view = useFundView(fundId);
  const placeOf = usePlaceOf(fundId);
  const categories = useDuesCategories(fundId).map(({ id, name }) => ({ value: id, label: name }));
  const places = (view?.replica.parts.places ?? []).flatMap(({ id, retired }) =>
    retired ? [] : { value: id, label: placeOf({ placeId: id }) },
  );
  const { field: category } = useController({ control, name: 'categoryId' });
  const { field: place } = useController({ control, name: 'placeId' });
  const { field: answer, fieldState } = useController({ control, name: 'beforeOpening' });
  const openedOn = dayCountedAfter(useWatch({ control, name: 'date' }), view?.entries ?? [], [place.value]);
  return (
    <>
      <FormDate control={control} name="date" label={t('Date')} />
      {categories.length > 1 && (
        <PickerField
          label={t('Category')}
          options={categories}
          value={category.value}
          onChange={category.onChange}
        />
      )}
      {places.length > 1 && (
        <PickerField label={t('Paid into')} options={places} value={place.value} onChange={place.onChange} />
      )}
      {openedOn && (
        <BeforeOpeningChoice
          day={openedOn}
          value={answer.value}
          onChange={answer.onChange}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
