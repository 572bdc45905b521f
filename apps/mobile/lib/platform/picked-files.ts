import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DroppedFile } from './dropped-files';

export interface FileChoice {
  types: string[];
  multiple: boolean;
  /** A phone's browser then opens its camera. */
  capture: boolean;
}

/** Answers copies in the cache, and none if the user backs out. */
export async function pickFiles({ types, multiple }: FileChoice): Promise<DroppedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType = '' }) => ({ uri, fileName: name, mimeType }));
}

export interface PickedContent {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export const contentAt = async (uri: string): Promise<PickedContent> => new File(uri);
