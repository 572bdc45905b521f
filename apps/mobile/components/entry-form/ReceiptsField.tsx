import { LIMITS } from '@fundbook/shared';
import { PhotoPickerNote } from '@/components/receipts/PhotoPickerNote';
import { ReceiptThumbnail, THUMBNAIL_SIZE } from '@/components/receipts/ReceiptThumbnail';
import { Badge, Button, Icon, Inline, SectionLabel, Tap, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { usePhotoPicker } from '@/hooks/screen/photos';
import type { ReceiptSource } from '@/hooks/data/receipts';
import { themedStyles } from '@/hooks/screen/theme';
import type { ReceiptEdits } from '@/lib/sync/outbox';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera' },
  { source: 'gallery', label: 'Gallery', icon: 'image' },
] as const;

/** The receipts that an entry would have after these edits. */
export function receiptsAfter(
  existing: ReceiptSource[],
  { added, removedIds }: ReceiptEdits,
): ReceiptSource[] {
  return [
    ...existing.filter(({ id }) => !removedIds.includes(id)),
    ...added.map((id) => ({ place: 'picked' as const, id })),
  ];
}

interface ReceiptsFieldProps {
  fundId: string;
  shown: ReceiptSource[];
  picker: ReturnType<typeof usePhotoPicker>;
  edits: ReceiptEdits;
  onChange(edits: ReceiptEdits): void;
}

export function ReceiptsField({ fundId, shown, picker, edits, onChange }: ReceiptsFieldProps) {
  const styles = useStyles();

  function remove({ place, id }: ReceiptSource) {
    if (place === 'picked') onChange({ ...edits, added: edits.added.filter((uri) => uri !== id) });
    else onChange({ ...edits, removedIds: [...edits.removedIds, id] });
  }

  return (
    <>
      <SectionLabel>{`Receipts · ${shown.length} of ${LIMITS.receipts}`}</SectionLabel>
      <Inline wrap align="flex-start" style={styles.row}>
        {shown.map((source, index) => (
          <ReceiptThumbnail key={source.id} fundId={fundId} source={source} label={`Receipt ${index + 1}`}>
            {source.place === 'queue' ? (
              <Badge tone="warning" label="Pending" />
            ) : (
              <Button
                kind="dangerLink"
                label="Remove"
                aria-label={`Remove receipt ${index + 1}`}
                onPress={() => remove(source)}
              />
            )}
          </ReceiptThumbnail>
        ))}
        {shown.length < LIMITS.receipts &&
          SOURCES.map(({ source, label, icon }) => (
            <Tap key={source} disabled={picker.isBusy} onPress={() => picker.pick(source)} style={styles.add}>
              <Icon name={icon} size={20} />
              <Text variant="badge" tone="link">
                {label}
              </Text>
            </Tap>
          ))}
      </Inline>
      <PhotoPickerNote picker={picker} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { rowGap: SPACE.tiles },
  add: {
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: 'center',
    gap: SPACE.tight,
    borderRadius: RADIUS.base,
    backgroundColor: colors.info.fill,
  },
}));
