import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** A photo as the picker leaves it: a copy in the cache folder. */
export async function pickedPhoto({ width = 4000, height = 3000, format = 'jpeg', orientation = 1 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: '#e8e2d0' } });
  const file = new File(Paths.cache, 'ImagePicker', `${randomUUID()}.${format}`);
  file.create({ intermediates: true });
  // sharp has no HEVC codec, so a HEIC here is the same container around AV1. The server refuses both.
  const encoded = format === 'heic' ? image.heif({ compression: 'av1' }) : image.toFormat(format);
  file.write(new Uint8Array(await encoded.withMetadata({ orientation }).toBuffer()));
  return { uri: file.uri, width, height, mimeType: `image/${format}`, fileName: file.name };
}

export const filesIn = (folder) =>
  folder.list().flatMap((item) => (item instanceof File ? [item] : filesIn(item)));

/** As the system may, whenever it is short of room. */
export const emptyCache = () => Paths.cache.list().forEach((item) => item.delete());
