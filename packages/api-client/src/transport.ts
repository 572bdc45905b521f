import { SESSION_MODE_HEADER } from '@fundbook/shared';
import axios, { type AxiosInstance, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { failureOf, unreachable } from './failure';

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
const OUR_TYPES = /^(application\/json|image\/jpeg|text\/csv)/;

/** Errors are JSON even where bytes were asked for. */
function withJsonError(response: AxiosResponse): AxiosResponse {
  if (response.config.responseType !== 'arraybuffer') return response;
  const isJson = String(response.headers['content-type']).includes('json');
  return { ...response, data: isJson ? JSON.parse(new TextDecoder().decode(response.data)) : undefined };
}

/** An axios instance that answers only real successes of our server, and otherwise throws a RequestFailure. */
export function createTransport({
  origin,
  usesCookie,
  onReachable,
  adapter,
}: TransportOptions): AxiosInstance {
  const http = axios.create({
    baseURL: `${origin}/api`,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    headers: usesCookie ? { [SESSION_MODE_HEADER]: 'cookie' } : {},
    ...(adapter && { adapter }),
  });
  http.interceptors.response.use(
    (response) => {
      const isOurs = response.status === 204 || OUR_TYPES.test(String(response.headers['content-type']));
      const failure = response.status < 300 && isOurs ? undefined : failureOf(withJsonError(response));
      onReachable?.(failure?.code !== 'unreachable');
      if (failure) throw failure;
      return response;
    },
    () => {
      onReachable?.(false);
      throw unreachable();
    },
  );
  return http;
}
