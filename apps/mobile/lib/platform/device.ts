import type { FilePart } from '@fundbook/api-client';

/** The part of AsyncStorage that syncing uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Lasting storage for photos and PDFs that wait to be uploaded. */
export interface ImageVault {
  keep(id: string, uri: string): Promise<void>;
  upload<T>(id: string, send: (image: FilePart) => Promise<T>): Promise<T>;
  read(id: string): Promise<Uint8Array>;
  discard(id: string): Promise<void>;
}

export interface TabChannel<T> {
  tell(message: T): void;
  close(): void;
}

/** All that syncing needs of a phone or a browser, so that the same code also runs in a simulation. */
export interface Device {
  storage: KeyValueStorage;
  images: ImageVault;
  newId(): string;
  openTabChannel<T>(name: string, hear: (message: T) => void): TabChannel<T>;
  /** Multiplies every wait. Simulations make it small. */
  pace: number;
}
