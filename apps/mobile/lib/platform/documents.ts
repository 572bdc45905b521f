import type { FilePart } from '@fundbook/api-client';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

/** A file on its way to the server. */
export interface OutgoingFile {
  part: FilePart;
  size: number;
  /** Removes the copy that was made to send it. */
  forget(): void;
}

function outgoing(file: File, name: string): OutgoingFile {
  return {
    // The server tells a file's kind from its bytes.
    part: { uri: file.uri, name, type: 'application/octet-stream' },
    size: file.size,
    forget: () => file.exists && file.delete(),
  };
}

/** It offers every file, because phones know no media type for OFX and disagree on CSV's. */
export async function pickDocument(): Promise<OutgoingFile | undefined> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset && outgoing(new File(asset.uri), asset.name);
}

export function documentOfText(text: string, name: string): OutgoingFile {
  const file = new File(Paths.cache, 'pasted-cells.txt');
  file.create({ overwrite: true });
  file.write(text);
  return outgoing(file, name);
}

/** Nothing is dropped on a phone, and it pastes only into fields. */
export function watchOfferedDocuments(
  _pastedName: string,
  _onOffer: (file: OutgoingFile) => void,
): () => void {
  return () => {};
}
