import { categoryInput, categoryRoutes, counted, isolated, type Category } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button, Failure, Field, FormInput, OfflineNote, Segments, Sheet, optionsOf } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { ask, type Question } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useAction, useSubmit } from '@/hooks/screen/actions';
import { useFundChange } from '@/hooks/data/funds';
import { messageOf } from '@/lib/i18n/format';

export const CATEGORY_KINDS = { ...KIND_LABELS, both: 'Both' };

const DISCARD = {
  title: 'Discard this name?',
  message: 'It has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
};

const deletionOf = ({ name, entryCount }: Category) => ({
  title: `Delete ${isolated(name)}?`,
  message:
    entryCount === 0
      ? 'No entries use it.'
      : `${counted(entryCount, 'entry becomes', 'entries become')} uncategorised. The balance does not change.`,
  action: 'Delete',
});

interface CategorySheetProps {
  fundId: string;
  /** Left out for a new one. */
  category?: Category;
  onClose(): void;
}

export function CategorySheet({ fundId, category, onClose }: CategorySheetProps) {
  const changeFund = useFundChange();
  const [isAsking, setIsAsking] = useState(false);
  const [deleteFailure, setDeleteFailure] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(categoryInput),
    defaultValues: { name: category?.name ?? '', kind: category?.kind ?? 'both' },
  });
  const { dirtyFields } = form.formState;
  const { submit, isBusy, failure } = useSubmit(form, async (body) => {
    await changeFund(fundId, ({ call }) =>
      category
        ? call(categoryRoutes.edit, { params: { id: category.id }, body })
        : call(categoryRoutes.add, { params: { id: fundId }, body }),
    );
    onClose();
    // It joins the end of the list, which may be out of view.
    if (!category) toast(`${isolated(body.name)} was added`);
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
      toast(`${isolated(doomed.name)} was deleted`);
    },
    (error) => {
      setIsAsking(false);
      setDeleteFailure(messageOf(error));
    },
  );

  async function leave() {
    if (!dirtyFields.name || (await confirm(DISCARD))) onClose();
  }

  if (isAsking) return null;
  return (
    <Sheet title={category ? 'Edit category' : 'New category'} onClose={leave}>
      <OfflineNote />
      <FormInput
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!category}
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={form.control}
        name="kind"
        render={({ field: { value = 'both', onChange } }) => (
          <Field label="Offered for">
            <Segments label="Offered for" options={optionsOf(CATEGORY_KINDS)} {...{ value, onChange }} />
          </Field>
        )}
      />
      <Failure message={failure ?? deleteFailure} />
      <Button label="Save" needsServer busy={isBusy} onPress={submit} />
      {category && (
        <Button
          kind="dangerLink"
          icon="trash"
          label="Delete category"
          needsServer
          onPress={() => remove.run(category)}
        />
      )}
    </Sheet>
  );
}
