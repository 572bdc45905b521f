import { LIMITS, t } from '@fundbook/shared';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { PhotoPickerNote } from '@/components/receipts/PhotoPickerNote';
import { ReceiptThumbnail } from '@/components/receipts/ReceiptThumbnail';
import { Badge, Banner, Column, Icon, Inline, SectionLabel, Tap } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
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
  const set = (name: 'photos' | 'removedReceiptIds', ids: string[]) =>
    form.setValue(name, ids, { shouldDirty: true });

  function remove({ place, id }: ReceiptSource) {
    if (place === 'picked')
      set(
        'photos',
        photos.filter((uri) => uri !== id),
      );
    else set('removedReceiptIds', [...removedIds, id]);
  }

  const picker = usePhotoPicker(room, (uris) => set('photos', [...form.getValues('photos'), ...uris]), {
    takesPdfs: true,
  });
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

export function ReceiptsField({
  fundId,
  keepsSaved,
  receipts: { shown, picker, remove },
}: {
  fundId: string;
  /** Those that the server has cannot be removed. */
  keepsSaved?: boolean;
  receipts: FormReceipts;
}) {
  const styles = useStyles();
  const [count, most] = [shown.length, LIMITS.receipts];
  // Someone else may have added receipts while these were waiting.
  const extra = Math.max(0, count - most);
  return (
    <>
      {count > 0 && (
        <Column gap="tiles">
          <SectionLabel>{t('Receipts · {count} of {most}', { count: count - extra, most })}</SectionLabel>
          <Inline wrap gap="gutter" style={{ rowGap: SPACE.gutter }}>
            {shown.map((source, index) => {
              const number = index + 1;
              return (
                <ReceiptThumbnail
                  key={source.id}
                  fundId={fundId}
                  source={source}
                  label={t('Receipt {number}', { number })}
                >
                  {!(keepsSaved && source.place === 'server') && (
                    <Tap
                      aria-label={t('Remove receipt {number}', { number })}
                      onPress={() => remove(source)}
                      style={styles.remove}
                    >
                      <View style={styles.cross}>
                        <Icon name="close" size={12} tone="onFill" />
                      </View>
                    </Tap>
                  )}
                  {number > most && <Badge tone="error" label={t('No room')} />}
                </ReceiptThumbnail>
              );
            })}
          </Inline>
          {extra > 0 && (
            <Banner
              tone="warning"
              message={t(
                '{extra, plural, one {# receipt does not fit, and is not sent} other {# receipts do not fit, and are not sent}} until you make room.',
                { extra },
              )}
            />
          )}
        </Column>
      )}
      <PhotoPickerNote picker={picker} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  remove: { position: 'absolute', top: -SPACE.gutter, end: -SPACE.gutter, alignItems: 'center' },
  cross: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: RADIUS.round,
    backgroundColor: colors.toast,
  },
  camera: {
    width: AMOUNT_HEIGHT,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.base,
    backgroundColor: colors.card,
  },
}));
