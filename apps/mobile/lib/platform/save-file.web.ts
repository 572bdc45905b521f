import type { Receiver } from '@fundbook/api-client';
import { FILE_TYPES, type FileEnding } from '@fundbook/shared';

let lastUrl = '';

export function forgetSavedFiles(): void {
  URL.revokeObjectURL(lastUrl);
}

/** The address stays until the next export or sign-out: Safari reads it only once the user agrees. */
function offer(name: string, ending: FileEnding, content: BlobPart): void {
  forgetSavedFiles();
  // A browser may show a PDF in place of saving it, and this address has our origin.
  const type = ending === 'pdf' ? 'application/octet-stream' : FILE_TYPES[ending];
  lastUrl = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: `${name}.${ending}` }).click();
}

export const saveFile = async (name: string, ending: FileEnding, bytes: ArrayBuffer | Uint8Array) =>
  offer(name, ending, new Uint8Array(bytes));

/** A browser keeps a large Blob on disk. */
export function saveLargeFile(
  name: string,
  ending: FileEnding,
  download: (receive: Receiver) => Promise<void>,
): Promise<void> {
  return download(async (url, headers) => {
    const answer = await fetch(url, { headers });
    if (answer.ok && answer.headers.get('content-type') === FILE_TYPES[ending])
      offer(name, ending, await answer.blob());
    return {
      status: answer.status,
      headers: { 'content-type': answer.headers.get('content-type') ?? '' },
      refusal: answer.ok ? undefined : await answer.arrayBuffer(),
    };
  });
}
