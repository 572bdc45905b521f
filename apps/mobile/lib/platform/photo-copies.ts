import { Directory, File, Paths } from 'expo-file-system';

/** Where an image is decrypted for as long as it is being sent. */
export const UPLOADS_FOLDER = 'uploads';

/** With the folders that expo-image-manipulator and expo-document-picker write to. */
const FOLDERS = [UPLOADS_FOLDER, 'ImageManipulator', 'DocumentPicker'];

/** Deletes a plain copy of a photo. Only the cache holds copies, so the user's own file is never touched. */
export function dropPhotoCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** At start, for the copies that were in use when the system last ended the app. */
export function dropLeftPhotoCopies(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Apart from the others, because the camera may have written here while the app was not running. */
export function dropPickerCopies({ except }: { except: string[] }): void {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  for (const file of folder.exists ? folder.list() : []) {
    if (!except.some((uri) => uri.endsWith(`/${file.name}`))) file.delete();
  }
}
