import { categoryInput, categoryRoutes, t, type Category } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  Button,
  Failure,
  Field,
  FormInput,
  Inline,
  OfflineNote,
  Segments,
  Sheet,
  Tap,
  Text,
  Tick,
  optionsOf,
} from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { ask, type Question } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useAction, useSubmit } from '@/hooks/screen/actions';
import { useChangedFields } from '@/hooks/screen/changed-fields';
import { useFundChange } from '@/hooks/data/funds';
import { messageOf } from '@/lib/i18n/format';

const discarding = () => ({
  title: t('Discard this name?'),
  message: t('It has not been saved.'),
  action: t('Discard'),
  cancel: t('Keep editing'),
});

const deletionOf = ({ name, entryCount }: Category) => ({
  title: t('Delete {name}?', { name }),
  message:
    entryCount === 0
      ? t('No entries use it.')
      : t(
          '{count, plural, one {# entry becomes} other {# entries become}} uncategorised. The balance does not change.',
          { count: entryCount },
        ),
  action: t('Delete'),
});

interface CategorySheetProps {
  fundId: string;
  /** Left out for a new one. */
  category?: Category;
  offersDues: boolean;
  onClose(): void;
}

export function CategorySheet({ fundId, category, offersDues, onClose }: CategorySheetProps) {
  const changeFund = useFundChange();
  const [isAsking, setIsAsking] = useState(false);
  const [deleteFailure, setDeleteFailure] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(categoryInput),
    defaultValues: {
      name: category?.name ?? '',
      kind: category?.kind ?? 'both',
      paysDues: category?.paysDues ?? false,
    },
  });
  const { dirtyFields } = form.formState;
  const changedIn = useChangedFields(form);
  const { submit, isBusy, failure } = useSubmit(form, async (body) => {
    await changeFund(fundId, ({ call }) =>
      category
        ? call(categoryRoutes.edit, { params: { id: category.id }, body: changedIn(body) })
        : call(categoryRoutes.add, { params: { id: fundId }, body }),
    );
    onClose();
    // Its place in the list may be out of view.
    if (!category) toast(t('{name} was added', { name: body.name }));
  });

  /** Only one sheet shows at a time. This one comes back, as it was, unless the answer is yes. */
  async function confirm(question: Question): Promise<boolean> {
    setIsAsking(true);
    const isYes = await ask({ ...question, isDestructive: true });
    setIsAsking(isYes);
    return isYes;
  }

  const remove = useAction(
    async (doomed: Category) => {
      if (!(await confirm(deletionOf(doomed)))) return;
      await changeFund(fundId, ({ call }) => call(categoryRoutes.remove, { params: { id: doomed.id } }));
      onClose();
      toast(t('{name} was deleted', { name: doomed.name }));
    },
    (error) => {
      setIsAsking(false);
      setDeleteFailure(messageOf(error));
    },
  );

  async function leave() {
    if (!dirtyFields.name || (await confirm(discarding()))) onClose();
  }

  if (isAsking) return null;
  return (
    <Sheet title={category ? t('Edit category') : t('New category')} onClose={leave}>
      <OfflineNote />
      <FormInput
        control={form.control}
        name="name"
        label={t('Name')}
        autoFocus={!category}
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={form.control}
        name="kind"
        render={({ field: { value = 'both', onChange } }) => (
          <Field label={t('Offered for')}>
            <Segments
              label={t('Offered for')}
              options={optionsOf({ ...KIND_LABELS, both: t('Both') })}
              {...{ value, onChange }}
            />
          </Field>
        )}
      />
      {(offersDues || category?.paysDues) && (
        <Controller
          control={form.control}
          name="paysDues"
          render={({ field: { value = false, onChange } }) => (
            <Tap role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
              <Inline>
                <Tick isOn={value} />
                <Text style={{ flex: 1 }}>{t('Its income counts as dues payments')}</Text>
              </Inline>
            </Tap>
          )}
        />
      )}
      <Failure message={failure ?? deleteFailure} />
      <Button label={t('Save')} needsServer busy={isBusy} onPress={submit} />
      {category && !category.paysDues && (
        <Button
          kind="dangerLink"
          icon="trash"
          label={t('Delete category')}
          needsServer
          onPress={() => remove.run(category)}
        />
      )}
    </Sheet>
  );
}
