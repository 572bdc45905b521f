import type { ErrorCode } from '@fundbook/shared';

interface Particulars {
  fields?: Record<string, string>;
  /** Sent beside `error` in the body. */
  extra?: Record<string, unknown>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An answer other than success, with a message fit to show a person. Throwing one undoes the transaction. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly particulars: Particulars = {},
  ) {
    super(message, { cause: particulars.cause });
  }
}

export const notFound = (thing: string) => new Refusal('not_found', `This ${thing} was not found.`);

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [field]: message } });
}

export const notJson = () => new Refusal('unsupported_type', 'Send the body as application/json.');

export const signedOut = () => new Refusal('unauthenticated', 'Sign in to continue.');

/** A problem that the operator can fix. The command prints its message and no stack. */
export class SetupError extends Error {}
