// expo-image-manipulator on sharp. Like the phones' version it has no `extent`, and holds memory until released.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

export const unreleased = new Set();
export const saveOptions = jest.fn();

function shared(methods) {
  const object = { ...methods, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

async function render(uri, size) {
  const upright = sharp(await new File(uri).bytes()).autoOrient();
  const { data, info } = await (size ? upright.resize({ ...size, fit: 'fill' }) : upright)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;

  async function saveAsync({ format, compress }) {
    saveOptions({ format, compress });
    const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.${format}`);
    file.create({ intermediates: true });
    const image = sharp(data, { raw: { width, height, channels } });
    file.write(new Uint8Array(await image.toFormat(format, { quality: compress * 100 }).toBuffer()));
    return { uri: file.uri, width, height };
  }
  return shared({ width, height, saveAsync });
}

export const ImageManipulator = {
  manipulate(uri) {
    let size;
    return shared({ resize: (wanted) => (size = wanted), renderAsync: () => render(uri, size) });
  },
};
