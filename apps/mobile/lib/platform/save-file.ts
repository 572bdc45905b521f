import type { Receiver } from '@fundbook/api-client';
import { FILE_TYPES, type FileEnding } from '@fundbook/shared';
import { Directory, File, Paths } from 'expo-file-system';
import { downloadAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

const APPLE_TYPES: Record<FileEnding, string> = {
  csv: 'public.comma-separated-values-text',
  jpg: 'public.jpeg',
  pdf: 'com.adobe.pdf',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
  zip: 'public.zip-archive',
};

const folder = () => new Directory(Paths.cache, 'exports');

export function forgetSavedFiles(): void {
  if (folder().exists) folder().delete();
}

/** The file stays until the next export or sign-out: on Android the chosen app may read it much later. */
async function share(name: string, ending: FileEnding, fill: (file: File) => unknown): Promise<void> {
  forgetSavedFiles();
  const dialogTitle = `${name}.${ending}`;
  const file = new File(folder(), dialogTitle);
  file.create({ intermediates: true });
  await fill(file);
  await shareAsync(file.uri, { mimeType: FILE_TYPES[ending], UTI: APPLE_TYPES[ending], dialogTitle });
}

export const saveFile = (name: string, ending: FileEnding, bytes: ArrayBuffer | Uint8Array): Promise<void> =>
  share(name, ending, (file) => file.write(new Uint8Array(bytes)));

/** For a file that may not fit in memory. `download` makes its request through the receiver that it is given. */
export function saveLargeFile(
  name: string,
  ending: FileEnding,
  download: (receive: Receiver) => Promise<void>,
): Promise<void> {
  return share(name, ending, (file) =>
    download(async (url, headers) => {
      // `File.downloadFileAsync` would drop a refusal's body, and with it the reason.
      const answer = await downloadAsync(url, file.uri, { headers });
      return { ...answer, refusal: answer.status < 300 ? undefined : await file.bytes() };
    }),
  );
}
