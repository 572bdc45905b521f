import { LIMITS, msg } from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal, notFound } from '../errors';
import type { Caller, Services } from '../services';
import { takingTurns } from '../turns';
import { discardImages } from './store';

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

export interface StoredImage {
  storageKey: string;
  width: number;
  height: number;
  sizeBytes: number;
}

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

/**
 * Stores an upload as an upright JPEG with no metadata, then lets `record` refer to it. The file goes again
 * if `record` refuses, or answers with another image.
 */
export async function storeImage<T extends { storageKey: string }>(
  services: Caller,
  upload: Buffer,
  record: (image: StoredImage) => Promise<T>,
): Promise<T> {
  const { data, info } = await ownTurn(services.userId, () => toUprightJpeg(upload));
  const storageKey = `${randomUUID()}.jpg`;
  await services.media.put(storageKey, data);
  try {
    const recorded = await record({
      storageKey,
      width: info.width,
      height: info.height,
      sizeBytes: info.size,
    });
    if (recorded.storageKey !== storageKey) await discardImages(services, [storageKey]);
    return recorded;
  } catch (error) {
    // After any other failure the commit may have happened, and a spare file is better than a lost one.
    if (error instanceof Refusal) await discardImages(services, [storageKey]);
    throw error;
  }
}

export async function loadImage({ media }: Services, storageKey: string): Promise<Buffer> {
  const bytes = await media.get(storageKey);
  if (!bytes) throw notFound('image');
  return bytes;
}
