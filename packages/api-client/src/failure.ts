import { errorBodySchema, t, type ErrorCode } from '@fundbook/shared';
import type { AxiosResponse } from 'axios';
import * as z from 'zod';

const { error: knownError } = errorBodySchema.shape;

/** A newer server may refuse with a code that this release has not heard of. Its message still holds. */
const refusalSchema = errorBodySchema.extend({
  error: knownError.extend({
    code: knownError.shape.code.or(z.string().transform(() => 'unknown' as const)),
  }),
});
type Refusal = z.output<typeof refusalSchema>;

type ClientCode =
  | 'unknown'
  | 'unreadable'
  /** No Fundbook server answered, so the request may or may not have arrived. */
  | 'unreachable'
  /** A change was sent several times, and never answered. */
  | 'unconfirmed'
  /** An unconfirmed change turned out to be done, when it was tried again with other values. */
  | 'done_before';

/** A request that did not succeed. Its message is fit to show a person. */
export class RequestFailure extends Error {
  constructor(
    readonly code: ErrorCode | ClientCode,
    message: string,
    /** 0 when no Fundbook server answered. */
    readonly status = 0,
    readonly body?: Refusal,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get fields(): Record<string, string> {
    return this.body?.error.fields ?? {};
  }

  /** The server has looked at the request and turned it down, so sending it again changes nothing. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

export const unreachable = () =>
  new RequestFailure('unreachable', t('Cannot reach the server. Check your connection and try again.'));

/** Unlike any other silence, this one says nothing about the connection. */
export const tooSlow = () =>
  new RequestFailure('unreachable', t('The file took too long to transfer. Try again.'));

export const unreadableReply = () =>
  new RequestFailure(
    'unreadable',
    t("This app cannot read the server's answer. One of the two needs updating."),
    200,
  );

export function hasCode(error: unknown, ...codes: RequestFailure['code'][]): error is RequestFailure {
  return error instanceof RequestFailure && codes.includes(error.code);
}

/** An error without our body came from something in between, such as a proxy or a Wi-Fi sign-in page. */
export function failureOf({ status, data, headers }: AxiosResponse): RequestFailure {
  const body = refusalSchema.safeParse(data).data;
  if (body) {
    const { code, message } = body.error;
    return new RequestFailure(code, message, status, body, Number(headers['retry-after']) || undefined);
  }
  return status === 413
    ? new RequestFailure('too_large', t('This is too large for the server.'), status)
    : unreachable();
}
