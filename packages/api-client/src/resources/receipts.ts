import type { AddedReceipt } from '@fundbook/shared';
import type { Connection } from '../connection';
import { download, keyed, path, upload, type ImagePart } from '../requests';

export const receiptsApi = (http: Connection) => ({
  add: (entryId: string, image: ImagePart, key: string) =>
    http.request<AddedReceipt>({ ...upload(path`/entries/${entryId}/receipts`, image), ...keyed(key) }),
  image: (id: string) => http.request<ArrayBuffer>(download(path`/receipts/${id}`)),
  remove: (id: string, key: string) =>
    http.request<void>({ method: 'DELETE', url: path`/receipts/${id}`, ...keyed(key) }),
});
