import { t } from '@fundbook/shared';
import { createStore, del, get, set } from 'idb-keyval';
import type { ImageVault } from './device';

const store = createStore('fundbook', 'queued-receipts');

async function load(id: string): Promise<ArrayBuffer> {
  const bytes = await get<ArrayBuffer>(id, store);
  if (!bytes) throw new Error(t('The image is no longer on this device.'));
  return bytes;
}

/** A PDF gets this type too: the server goes by the bytes, and under it a browser runs nothing. */
const blobOf = async (id: string) => new Blob([await load(id)], { type: 'image/jpeg' });

export const plainCopyOf = async (id: string): Promise<string> => URL.createObjectURL(await blobOf(id));

export const imageVault: ImageVault = {
  // Bytes and not a Blob, which Safari cannot store in a private window.
  keep: async (id, uri) => set(id, await (await fetch(uri)).arrayBuffer(), store),
  upload: async (id, send) => send(await blobOf(id)),
  read: async (id) => new Uint8Array(await load(id)),
  discard: (id) => del(id, store),
};
