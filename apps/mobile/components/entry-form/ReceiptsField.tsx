import { LIMITS, t } from '@fundbook/shared';
import { useWatch } from 'react-hook-form';
import { PhotoPickerNote } from '@/components/receipts/PhotoPickerNote';
import { ReceiptThumbnail } from '@/components/receipts/ReceiptThumbnail';
import { Button, Column, Icon, Inline, SectionLabel, Tap } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import type { ReceiptSource } from '@/hooks/data/receipts';
import { usePhotoPicker } from '@/hooks/screen/photos';
import { themedStyles } from '@/hooks/screen/theme';
import { AMOUNT_HEIGHT } from './AmountField';
import type { EntryFormApi } from './form-values';

/** The receipts that the entry will have once it is saved, and the ways to change them. */
export function useFormReceipts(form: EntryFormApi, existing: ReceiptSource[]) {
  const [photos, removedIds] = useWatch({ control: form.control, name: ['photos', 'removedReceiptIds'] });
  const shown: ReceiptSource[] = [
    ...existing.filter(({ id }) => !removedIds.includes(id)),
    ...photos.map((id) => ({ place: 'picked' as const, id })),
  ];
  const room = Math.max(0, LIMITS.receipts - shown.length);
  const set = (name: 'photos' | 'removedReceiptIds', ids: string[]) => form.setValue(name, ids, { shouldDirty: true });

  function remove({ place, id }: ReceiptSource) {
    if (place === 'picked') set('photos', photos.filter((uri) => uri !== id));
    else set('removedReceiptIds', [...removedIds, id]);
  }

  const picker = usePhotoPicker(room, (uris) => set('photos', [...form.getValues('photos'), ...uris]));
  return { shown, hasRoom: room > 0, picker, remove };
}

export type FormReceipts = ReturnType<typeof useFormReceipts>;

export function CameraButton({ receipts: { picker, hasRoom } }: { receipts: FormReceipts }) {
  return (
    <Tap
      aria-label={t('Camera')}
      disabled={picker.isBusy || !hasRoom}
      onPress={() => picker.pick('camera')}
      style={useStyles().camera}
    >
      <Icon name="camera" size={22} />
    </Tap>
  );
}

export function ReceiptsField({ fundId, receipts: { shown, picker, remove } }: { fundId: string; receipts: FormReceipts }) {
  const [count, most] = [shown.length, LIMITS.receipts];
  return (
    <>
      {count > 0 && (
        <Column gap="tiles">
          <SectionLabel>{t('Receipts · {count} of {most}', { count, most })}</SectionLabel>
          <Inline wrap align="flex-start">
            {shown.map((source, index) => {
              const number = index + 1;
              return (
                <ReceiptThumbnail key={source.id} fundId={fundId} source={source} label={t('Receipt {number}', { number })}>
                  <Button
                    kind="dangerLink"
                    label={t('Remove')}
                    aria-label={t('Remove receipt {number}', { number })}
                    onPress={() => remove(source)}
                  />
                </ReceiptThumbnail>
              );
            })}
          </Inline>
        </Column>
      )}
      <PhotoPickerNote picker={picker} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  camera: {
    width: AMOUNT_HEIGHT,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.base,
    backgroundColor: colors.card,
  },
}));
