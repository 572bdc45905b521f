import { FILE_TYPES, LIMITS } from '@fundbook/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { dropPhotoCopy } from './photo-copies';
import { pickFiles } from './picked-files';

export type PhotoSource = 'camera' | 'gallery' | 'files';
export type Photo = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'mimeType' | 'fileName'>;

const JPEG = { format: SaveFormat.JPEG, compress: 0.7 };

/** Android 9 and older also ask for storage as the camera opens, and a refusal there is an error. */
const isRefusal = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';

async function takePhoto(): Promise<Photo[] | 'denied'> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    return (await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
  } catch (error) {
    if (isRefusal(error)) return 'denied';
    throw error;
  }
}

/** Answers no photos if the user backs out. The gallery is the system's own picker, which needs no permission. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
  takesPdfs = false,
): Promise<Photo[] | 'denied'> {
  if (source === 'files' || Platform.OS === 'web') {
    const capture = source === 'camera';
    const types = takesPdfs && !capture ? ['image/*', FILE_TYPES.pdf] : ['image/*'];
    return pickFiles({ types, multiple: most > 1 && !capture, capture });
  }
  if (source === 'camera') return takePhoto();
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  return assets ?? [];
}

/** Answers the URI of a JPEG whose longest side is at most 1600 px. It takes the picked copy's place. */
export async function shrinkPhoto({ uri, mimeType }: Photo): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes some 50 MB that the garbage collector does not see.
  const held: { release(): void }[] = [context];
  async function render() {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  }

  try {
    // Measured once decoded, because the picker's own figures can ignore the photo's rotation.
    const original = await render();
    const scale = Math.min(1, LIMITS.imageSide / Math.max(original.width, original.height));
    const size = {
      width: Math.max(1, Math.round(original.width * scale)),
      height: Math.max(1, Math.round(original.height * scale)),
    };
    if (scale < 1) context.resize(size);

    // A JPEG turns transparency black. A browser can paint white behind it; Android leaves that to the server.
    if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: '#ffffff' });
    const mayBeTransparent = Platform.OS === 'android' && /png|webp/.test(mimeType ?? '');
    const resized = await render();
    return (await resized.saveAsync(mayBeTransparent ? { ...JPEG, format: SaveFormat.WEBP } : JPEG)).uri;
  } finally {
    for (const object of held) object.release();
    dropPhotoCopy(uri);
  }
}
