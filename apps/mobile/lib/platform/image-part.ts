import type { FilePart } from '@fundbook/api-client';

/** A picked photo, in the form that this platform uploads. */
export async function imagePartOf(uri: string): Promise<FilePart> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
