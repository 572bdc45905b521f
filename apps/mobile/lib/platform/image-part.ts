import type { ImagePart } from '@fundbook/api-client';

/** A picked photo, in the form that this platform uploads. */
export async function imagePartOf(uri: string): Promise<ImagePart> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
