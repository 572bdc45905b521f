import type { DroppedFile } from './dropped-files';

export const withAddresses = (files: ArrayLike<File>): DroppedFile[] =>
  Array.from(files, (file) => ({ uri: URL.createObjectURL(file), fileName: file.name, mimeType: file.type }));

/** Hands over the files that are dropped on the page or pasted into it, until the answer is called. */
export function watchDroppedFiles(onFiles: (files: DroppedFile[]) => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;

  function take(event: Event, data: DataTransfer | null) {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles(withAddresses(data.files));
  }

  function allowDrop(event: DragEvent) {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  }

  function paste(event: ClipboardEvent) {
    // Cells copied from a spreadsheet come with a picture of themselves, and the text is what is meant.
    if (!event.clipboardData?.getData('text/plain')) take(event, event.clipboardData);
  }

  window.addEventListener('dragover', allowDrop, { signal });
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  window.addEventListener('paste', paste, { signal });
  return () => watching.abort();
}
