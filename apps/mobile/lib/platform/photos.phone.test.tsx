import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { emptyCache, filesIn, pickedPhoto } from '@/testing/photos';
import { saveOptions, unreleased } from '@/testing/stand-ins/image-manipulator';
import { shrinkPhoto } from './photos';

const factsOf = async (uri) => sharp(await new File(uri).bytes()).metadata();

beforeEach(emptyCache);

test.each([
  ['a wide photo', { width: 4000, height: 3000 }, 1600, 1200],
  ['a photo stored on its side', { width: 4000, height: 3000, orientation: 6 }, 1200, 1600],
  ['a small photo', { width: 800, height: 600 }, 800, 600],
  ['a sliver', { width: 1, height: 5000 }, 1, 1600],
])('saves %s as a JPEG of quality 0.7, within 1600 px', async (_name, photo, width, height) => {
  const uri = await shrinkPhoto(await pickedPhoto(photo));
  expect(await factsOf(uri)).toMatchObject({ format: 'jpeg', width, height });
  expect(saveOptions).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(filesIn(Paths.cache).map((file) => file.uri)).toEqual([uri]);
  expect(unreleased.size).toBe(0);
});

test('keeps a PNG from a JPEG encoder that would turn its transparency black', async () => {
  const uri = await shrinkPhoto(await pickedPhoto({ width: 80, height: 60, format: 'png' }));
  expect((await factsOf(uri)).format).toBe(Platform.select({ ios: 'jpeg', android: 'webp' }));
});

test('holds nothing after a file that is no image', async () => {
  const photo = await pickedPhoto({ width: 8, height: 8 });
  new File(photo.uri).write('Not an image');
  await expect(shrinkPhoto(photo)).rejects.toThrow('unsupported image format');
  expect(unreleased.size).toBe(0);
  expect(filesIn(Paths.cache)).toEqual([]);
});
