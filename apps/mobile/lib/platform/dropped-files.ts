export interface DroppedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** A phone's files come from its pickers. */
export function watchDroppedFiles(_onFiles: (files: DroppedFile[]) => void): () => void {
  return () => {};
}
