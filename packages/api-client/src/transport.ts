import { FILE_TYPES, PAGE_HEADER, SESSION_MODE_HEADER, figureTag, wordsTag } from '@fundbook/shared';
import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import { createApi, type FundbookApi, type Send } from './calls';
import { failureOf, tooSlow, unreachable } from './failure';

export interface TransportOptions {
  /** Such as `https://funds.example.org`. */
  origin: string;
  /** In a browser the refresh token is an HttpOnly cookie. */
  usesCookie?: boolean;
  /** Told after every request whether the server answered. */
  onReachable?: (isReachable: boolean) => void;
  adapter?: CreateAxiosDefaults['adapter'];
}

const TIMEOUT_MS = 20_000;
const OUR_TYPES = ['application/json', ...Object.values(FILE_TYPES)];

const GATEWAY_TIMEOUT = 504;

const carriesFile = ({ responseType, data }: AxiosRequestConfig = {}) =>
  responseType === 'arraybuffer' || data instanceof FormData;

/** Errors are JSON even where bytes were asked for. */
function withJsonError(response: AxiosResponse): AxiosResponse {
  if (response.config.responseType !== 'arraybuffer') return response;
  const isJson = String(response.headers['content-type']).includes('json');
  return { ...response, data: isJson ? JSON.parse(new TextDecoder().decode(response.data)) : undefined };
}

/** Answers only real successes of our server, and otherwise throws a RequestFailure. */
export function createTransport({ origin, usesCookie, onReachable, adapter }: TransportOptions): Send {
  const http = axios.create({
    baseURL: `${origin}/api`,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    paramsSerializer: (query) =>
      new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined)).toString(),
    headers: usesCookie ? { [SESSION_MODE_HEADER]: 'cookie' } : {},
    ...(adapter && { adapter }),
  });
  http.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', figureTag(wordsTag()));
    return config;
  });
  http.interceptors.response.use(
    (response) => {
      if (response.status === GATEWAY_TIMEOUT && carriesFile(response.config)) throw tooSlow();
      const type = String(response.headers['content-type']);
      const isOurs =
        response.status === 204 ||
        PAGE_HEADER in response.headers ||
        OUR_TYPES.some((ours) => type.startsWith(ours));
      const failure = response.status < 300 && isOurs ? undefined : failureOf(withJsonError(response));
      onReachable?.(failure?.code !== 'unreachable');
      if (failure) throw failure;
      return response;
    },
    (error: AxiosError) => {
      if (error.code === AxiosError.ETIMEDOUT && carriesFile(error.config)) throw tooSlow();
      onReachable?.(false);
      throw unreachable();
    },
  );
  return async (config) => (await http.request<unknown>(config)).data;
}

/** For the routes that need no sign-in. */
export const createOpenApi = (options: TransportOptions): FundbookApi => createApi(createTransport(options));
