import { errorBodySchema, type ErrorBody, type ErrorCode } from '@fundbook/shared';
import type { AxiosResponse } from 'axios';

/** A request that did not succeed. Its message is fit to show a person. */
export class RequestFailure extends Error {
  constructor(
    /** `unreachable` means that no Fundbook server answered, so the request may or may not have arrived. */
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly body?: ErrorBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get fields(): Record<string, string> {
    return this.body?.error.fields ?? {};
  }
}

export const unreachable = () =>
  new RequestFailure('unreachable', 'Cannot reach the server. Check your connection and try again.');

export function hasCode(error: unknown, ...codes: RequestFailure['code'][]): error is RequestFailure {
  return error instanceof RequestFailure && codes.includes(error.code);
}

/** An error without our body came from something in between, such as a proxy or a Wi-Fi sign-in page. */
export function failureOf({ status, data, headers }: AxiosResponse): RequestFailure {
  const body = errorBodySchema.safeParse(data).data;
  if (body)
    return new RequestFailure(
      body.error.code,
      body.error.message,
      body,
      Number(headers['retry-after']) || undefined,
    );
  return status === 413
    ? new RequestFailure('too_large', 'This is too large for the server.')
    : unreachable();
}
