import { getDocumentAsync } from 'expo-document-picker';
import type { OutgoingFile } from './documents';
import { watchDroppedFiles } from './dropped-files';

const outgoing = (file: File): OutgoingFile => ({ part: file, size: file.size, forget() {} });

export async function pickDocument(): Promise<OutgoingFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (asset) URL.revokeObjectURL(asset.uri);
  return asset?.file && outgoing(asset.file);
}

export const documentOfText = (text: string, name: string): OutgoingFile => outgoing(new File([text], name));

/** Hands over a file that is dropped or pasted on the page, and cells that are pasted outside any field. */
export function watchOfferedDocuments(pastedName: string, onOffer: (file: OutgoingFile) => void): () => void {
  const stopWatchingFiles = watchDroppedFiles(async (files) => {
    const [first] = files;
    if (first) onOffer(outgoing(new File([await (await fetch(first.uri)).blob()], first.fileName)));
    for (const { uri } of files) URL.revokeObjectURL(uri);
  });
  function paste({ target, clipboardData }: ClipboardEvent): void {
    const text = clipboardData?.getData('text/plain');
    const isInField = target instanceof HTMLTextAreaElement || target instanceof HTMLInputElement;
    if (text && !isInField) onOffer(documentOfText(text, pastedName));
  }
  window.addEventListener('paste', paste);
  return () => {
    stopWatchingFiles();
    window.removeEventListener('paste', paste);
  };
}
