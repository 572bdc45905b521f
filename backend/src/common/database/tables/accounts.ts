/** A deleted account keeps its row, emptied, so that its entries keep their author. */
export interface UserRow {
  id: string;
  identifier: string | null;
  passwordHash: string | null;
  recoveryHash: string | null;
  /** When the recovery code was made, until its owner says that they have saved it. */
  unconfirmedCodeAt: string | null;
  displayName: string | null;
  defaultCurrency: string;
  premiumUntil: string | null;
  createdAt: string;
}

export interface SessionRow {
  id: string;
  userId: string;
  /** The newest generation of refresh token that has been presented. */
  usedGeneration: number;
  expiresAt: string;
}

export interface RefreshTokenRow {
  hash: string;
  sessionId: string;
  generation: number;
  createdAt: string;
  replacedAt: string | null;
}

export interface AttemptRow {
  key: string;
  count: number;
  endsAt: string;
}

/** An Idempotency-Key that has taken effect. Those of entries and receipts are in their fund's log. */
export interface RequestKeyRow {
  /** A hash of the key and its sender. */
  key: string;
  requestHash: string;
  /** What the request made. Null only inside its own transaction. */
  resultId: string | null;
  expiresAt: string;
}
