import { LIMITS, msg } from '@fundbook/shared';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal, notFound } from '../errors';
import type { Caller, Services } from '../services';
import { takingTurns } from '../turns';
import { storeFile, type StoredFile } from './store';

// Every other decoder stays off, so that no upload reaches an SVG or TIFF parser.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

/**
 * A progressive or interlaced image is held whole while it is read, so large ones are read one at a time.
 * Those that the app has resized have a line of their own.
 */
const SMALL_PIXELS = LIMITS.imageSide ** 2;
const [ownTurn, smallImages, largeImages] = [takingTurns(1), pLimit(1), pLimit(1)];

function unreadable(cause: unknown): never {
  throw new Refusal('unsupported_type', msg('This file is not a readable JPEG, PNG or WebP image.'), {
    cause,
  });
}

async function toUprightJpeg(upload: Buffer) {
  if (upload.length === 0) unreadable('empty');
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height, isProgressive, space, depth } = await image.metadata().catch(unreadable);
  // No camera makes these, and they take twice the memory of any other.
  const isBulky = isProgressive && (space === 'cmyk' || depth === 'ushort');
  const mostPixels = LIMITS.imagePixels / (isBulky ? 2 : 1);
  if (width * height > mostPixels) {
    throw new Refusal(
      'too_large',
      msg('An image can have at most {most} megapixels.', { most: mostPixels / 1e6 }),
    );
  }
  const jpeg = image
    .autoOrient()
    .resize(LIMITS.imageSide, LIMITS.imageSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 });
  const inLine = width * height > SMALL_PIXELS ? largeImages : smallImages;
  return inLine(() => jpeg.toBuffer({ resolveWithObject: true })).catch(unreadable);
}

/** Stores an upload as an upright JPEG with no metadata. */
export async function storeImage<T extends { storageKey: string }>(
  services: Caller,
  upload: Buffer,
  record: (image: StoredFile) => Promise<T>,
): Promise<T> {
  const { data, info } = await ownTurn(services.userId, () => toUprightJpeg(upload));
  return storeFile(services, { bytes: data, ending: 'jpg', width: info.width, height: info.height }, record);
}

export async function loadImage({ media }: Services, storageKey: string): Promise<Buffer> {
  const bytes = await media.get(storageKey);
  if (!bytes) throw notFound('image');
  return bytes;
}
