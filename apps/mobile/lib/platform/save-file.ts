import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

export function forgetSavedFiles(): void {
  if (folder().exists) folder().delete();
}

/** The file stays until the next export or sign-out: on Android the chosen app may read it much later. */
export async function saveCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  forgetSavedFiles();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}
