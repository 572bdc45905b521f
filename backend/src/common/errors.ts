import { ENGLISH, inLanguage, msg, type Denial, type ErrorCode, type Phrase } from '@fundbook/shared';

interface Particulars {
  fields?: Record<string, Phrase>;
  /** Sent beside `error` in the body. */
  extra?: Record<string, unknown>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An answer other than success, with a message fit to show a person. Throwing one undoes the transaction. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    /** Put into words when the reply is sent, since one transaction may refuse readers of several languages. */
    readonly wording: Phrase,
    readonly particulars: Particulars = {},
  ) {
    super(inLanguage(ENGLISH, wording), { cause: particulars.cause });
  }
}

const NOT_FOUND = {
  address: msg('This address was not found.'),
  budget: msg('This budget was not found.'),
  category: msg('This category was not found.'),
  charge: msg('This charge was not found.'),
  conversation: msg('This conversation was not found.'),
  dues: msg('These dues were not found.'),
  entry: msg('This entry was not found.'),
  fund: msg('This fund was not found.'),
  image: msg('This image was not found.'),
  import: msg('This import was not found.'),
  invite: msg('This invite was not found.'),
  link: msg('This link was not found.'),
  listing: msg('This listing was not found.'),
  member: msg('This member was not found.'),
  message: msg('This message was not found.'),
  person: msg('This person was not found.'),
  place: msg('This place was not found.'),
  receipt: msg('This receipt was not found.'),
  reconciliation: msg('This reconciliation was not found.'),
  route: msg('This route was not found.'),
  schedule: msg('This schedule was not found.'),
};

export type Findable = keyof typeof NOT_FOUND;

export const notFound = (thing: Findable) => new Refusal('not_found', NOT_FOUND[thing]);

export const denied = (denial: Denial) => new Refusal(denial.code, () => denial.message);

export function invalidField(field: string, message: Phrase): Refusal {
  return new Refusal('invalid', message, { fields: { [field]: message } });
}

export const notJson = () => new Refusal('unsupported_type', msg('Send the body as application/json.'));

export const signedOut = () => new Refusal('unauthenticated', msg('Sign in to continue.'));

/** A problem that the operator can fix. The command prints its message and no stack. */
export class SetupError extends Error {}
