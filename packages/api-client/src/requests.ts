import { LIMITS, type Page } from '@fundbook/shared';
import type { AxiosRequestConfig } from 'axios';

/** Tags a URL so that each value in it stays one segment: path`/funds/${id}`. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

export interface PageRequest {
  cursor?: string | undefined;
  limit?: number;
}

/** For short lists that are used whole, such as a fund's categories. */
export async function everyPage<T>(read: (page: PageRequest) => Promise<Page<T>>): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: LIMITS.largestPage });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export const keyed = (key: string) => ({ headers: { 'Idempotency-Key': key } });

/** A Blob in a browser; on a phone, React Native's way to name a file. */
export type ImagePart = Blob | { uri: string; name: string; type: string };

const TRANSFER_TIMEOUT_MS = 120_000;

export function upload(url: string, image: ImagePart): AxiosRequestConfig {
  const data = new FormData();
  data.append('file', image as Blob);
  return { method: 'POST', url, data, timeout: TRANSFER_TIMEOUT_MS };
}

export function download(url: string, params?: object): AxiosRequestConfig {
  return { url, params, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS };
}
