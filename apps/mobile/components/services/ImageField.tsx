import { t, type Listing } from '@fundbook/shared';
import { PhotoPickerNote } from '@/components/receipts/PhotoPickerNote';
import { Button, Field, Inline } from '@/components/ui';
import type { usePhotoPicker } from '@/hooks/screen/photos';
import { ImageBand, ListingImage } from './ListingImage';

/** A picked photo's URI, null to remove the saved image, or undefined to keep it. */
export type ImageEdit = string | null | undefined;

interface ImageFieldProps {
  saved: Listing | undefined;
  edit: ImageEdit;
  picker: ReturnType<typeof usePhotoPicker>;
  disabled: boolean;
  onRemove(): void;
}

export function ImageField({ saved, edit, picker, disabled, onRemove }: ImageFieldProps) {
  const image =
    edit === undefined
      ? saved?.imageKey && <ListingImage listingId={saved.id} imageKey={saved.imageKey} />
      : edit && <ImageBand uri={edit} />;
  return (
    <Field label={t('Image')}>
      {image}
      <Inline wrap gap="wide">
        <Button
          kind="link"
          icon="camera"
          label={t('Camera')}
          disabled={disabled}
          onPress={() => picker.pick('camera')}
        />
        <Button
          kind="link"
          icon="image"
          label={t('Gallery')}
          disabled={disabled}
          onPress={() => picker.pick('gallery')}
        />
        {image && (
          <Button kind="dangerLink" label={t('Remove image')} disabled={disabled} onPress={onRemove} />
        )}
      </Inline>
      <PhotoPickerNote picker={picker} />
    </Field>
  );
}
