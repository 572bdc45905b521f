import { listText, t } from '@fundbook/shared';
import type { FundbookApi } from '@fundbook/api-client';
import type { ReactNode } from 'react';
import { FormProvider, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { Button, Failure, OfflineNote, Screen } from '@/components/ui';
import { ask } from '@/context/questions';
import { useFundChange } from '@/hooks/data/funds';
import { useNameOf } from '@/hooks/data/people';
import { useAction, useSubmit } from '@/hooks/screen/actions';
import { goBack, useDiscardGuard } from '@/hooks/screen/navigation';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { ProposedCharges } from '@/lib/sync/dues-view';
import { ArrearsEffect, useArrearsEffect } from './ArrearsEffect';
import { gridAddress } from './links';

/** A change to what people are charged: the request, and the plans and charges as it would leave them. */
export interface Proposal {
  sources: ProposedCharges;
  send(api: FundbookApi): Promise<unknown>;
}

interface ChargingScreenProps<Values extends FieldValues, Output> {
  fund: ShownFund;
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  schema: z.ZodType<Output>;
  propose(values: Output): Proposal;
  removal?: (Proposal & { label: string; question: string }) | undefined;
  /** By default the screen goes back. */
  onDone?: (() => void) | undefined;
  children: ReactNode;
}

function TypedEffect<Values extends FieldValues, Output>({
  fund,
  form,
  schema,
  propose,
}: ChargingScreenProps<Values, Output>) {
  const { data } = schema.safeParse(useWatch({ control: form.control }));
  return <ArrearsEffect fund={fund} proposed={data === undefined ? undefined : propose(data).sources} />;
}

/** The frame of every form that changes charges. It shows the effect on arrears before anything is saved. */
export function ChargingScreen<Values extends FieldValues, Output>(
  props: ChargingScreenProps<Values, Output>,
) {
  const { fund, title, form, propose, removal, onDone, children } = props;
  const changeFund = useFundChange();
  const nameOf = useNameOf(fund.id);
  const { dirtyFields, errors } = form.formState;
  const leave = useDiscardGuard(Object.keys(dirtyFields).length > 0);
  async function carryOut({ send }: Proposal) {
    await changeFund(fund.id, send);
    leave(onDone ?? (() => goBack(gridAddress(fund.id))));
  }
  const { submit, isBusy, failure } = useSubmit(form, (values) => carryOut(propose(values)));

  const effectOf = useArrearsEffect(fund);
  const remove = useAction(async (doomed: NonNullable<typeof removal>) => {
    const effect = effectOf(doomed.sources)?.summary ?? t('Nobody’s arrears change.');
    const message = `${effect} ${t('Payments stay in the books.')}`;
    if (await ask({ title: doomed.question, message, action: t('Delete'), isDestructive: true }))
      await carryOut(doomed);
  });

  // Their fields may be far down the list, or hidden by a search.
  const mistyped = Object.keys(errors.amounts ?? {})
    .slice(0, 3)
    .map((id) => nameOf(id));
  const footer = (
    <>
      <TypedEffect {...props} />
      <Failure
        message={
          mistyped.length > 0 ? t('Check the amount for {names}.', { names: listText(mistyped) }) : failure
        }
      />
      <Button label={t('Save')} needsServer busy={isBusy} onPress={submit} />
    </>
  );
  return (
    <Screen kind="form" title={title} parent={gridAddress(fund.id)} footer={footer}>
      <OfflineNote />
      <FormProvider {...form}>{children}</FormProvider>
      {removal && (
        <Button
          kind="dangerLink"
          icon="trash"
          label={removal.label}
          needsServer
          busy={remove.isBusy}
          onPress={() => remove.run(removal)}
        />
      )}
    </Screen>
  );
}
