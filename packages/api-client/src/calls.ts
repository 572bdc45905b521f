import { LIMITS, NO_JSON, type Page, type Route } from '@fundbook/shared';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';
import { unreadableReply } from './failure';

/** A Blob in a browser; on a phone, React Native's way to name a file. */
export type FilePart = Blob | { uri: string; name: string; type: string };

declare global {
  interface FormData {
    append(name: string, file: FilePart): void;
  }
}

interface AnyRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  file?: FilePart;
  /** The Idempotency-Key. */
  key?: string;
}

type Part<R, Name extends string> =
  R extends Record<Name, infer Schema> ? Record<Name, z.input<Schema>> : unknown;

/** A query is given as values, such as numbers and booleans, which the address then spells. */
export type RequestOf<R extends Route> = AnyRequest &
  Part<R, 'params'> &
  Part<R, 'body'> & { query?: Partial<z.output<R['query']>> } & (R extends { upload: true }
    ? { file: FilePart }
    : unknown);

/** Sends a request and answers its body. */
export type Send = (config: AxiosRequestConfig) => Promise<unknown>;

/** Makes a request in a way that keeps the answer out of memory. Only the body of a refusal is handed back. */
export type Receiver = (
  url: string,
  headers: Record<string, string>,
) => Promise<{
  status: number;
  headers: Record<string, string>;
  refusal: ArrayBuffer | Uint8Array | undefined;
}>;

const plainHeaders = (headers: object): Record<string, string> =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), String(value)]));

function adapterFor(receive: Receiver): AxiosAdapter {
  return async (config) => {
    const { status, headers, refusal } = await receive(
      axios.getUri(config),
      plainHeaders(config.headers.toJSON()),
    );
    return { config, status, statusText: '', headers: plainHeaders(headers), data: refusal };
  };
}

const UPLOAD_TIMEOUT_MS = 120_000;
/** An export waits its turn, and is made whole before its first byte. */
const DOWNLOAD_TIMEOUT_MS = 600_000;

function configOf(
  { method, path }: Route,
  { params, query, body, file, key }: AnyRequest,
): AxiosRequestConfig {
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
  const config = { method, url, params: query, headers: key ? { 'Idempotency-Key': key } : {} };
  // With no body, axios would call a POST a form.
  if (!file) return { ...config, data: body ?? (method === 'POST' ? {} : undefined) };
  const data = new FormData();
  data.append('file', file);
  return { ...config, data, timeout: UPLOAD_TIMEOUT_MS };
}

/** Node answers a Buffer, and a phone's engine an ArrayBuffer of its own. */
const bytesSchema = z.custom<ArrayBuffer>(
  (data) => typeof data === 'object' && data !== null && 'byteLength' in data,
);

function checked<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const reply = z.safeParse(schema, body);
  if (!reply.success) throw unreadableReply();
  return reply.data;
}

/** Calls routes of the contract. Each reply is read by its route's schema. */
export function createApi(send: Send) {
  return {
    async call<R extends Route>(route: R, request: RequestOf<R>): Promise<z.output<R['reply']>> {
      const body = await send(configOf(route, request));
      return checked<R['reply']>(route.reply, route.reply === NO_JSON ? undefined : body);
    },
    async download<R extends Route & { produces: string[] }>(
      route: R,
      request: RequestOf<R>,
    ): Promise<ArrayBuffer> {
      const config = configOf(route, request);
      return checked(
        bytesSchema,
        await send({ ...config, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS }),
      );
    },
    /** For a file that may not fit in memory. */
    async stream<R extends Route & { produces: string[] }>(
      route: R,
      request: RequestOf<R>,
      receive: Receiver,
    ) {
      await send({ ...configOf(route, request), responseType: 'arraybuffer', adapter: adapterFor(receive) });
    },
  };
}

export type FundbookApi = ReturnType<typeof createApi>;

export interface PageRequest {
  cursor?: string | undefined;
  limit?: number;
}

/** For short lists that are used whole, such as a fund's invites. */
export async function everyPage<T>(read: (query: PageRequest) => Promise<Page<T>>): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: LIMITS.largestPage });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
