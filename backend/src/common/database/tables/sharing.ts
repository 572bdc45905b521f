import type { PlanTerms, Role } from '@fundbook/shared';

/** Kept after someone leaves, so that their entries keep their name. */
export interface MembershipRow {
  fundId: string;
  userId: string;
  role: Role;
  joinedAt: string;
  leftAt: string | null;
  /** The fund's revision when they last left or were removed. Older invites do not let them back. */
  leftAtRevision: number | null;
}

/** Everyone who is or was a member has a row under their user's id. Rows stay, so that events keep their names. */
export interface PersonRow {
  fundId: string;
  id: string;
  /** What the fund calls them, or null to go by their account's name. */
  name: string | null;
  userId: string | null;
  status: 'active' | 'retired' | 'merged' | 'deleted';
  /** The person whom this id now names, who is never merged themselves. */
  mergedInto: string | null;
}

export interface DuesPlanRow extends PlanTerms {
  id: string;
  fundId: string;
  position: number;
}

export interface RateRow {
  fundId: string;
  personId: string;
  planId: string;
  /** A day, or '' for the plan's start. */
  holdsFrom: string;
  amount: bigint;
}

export interface ChargeRow {
  id: string;
  fundId: string;
  label: string;
  date: string;
  position: number;
}

export interface ChargeLineRow {
  fundId: string;
  personId: string;
  chargeId: string;
  amount: bigint;
}

export interface InviteRow {
  code: string;
  fundId: string;
  role: 'editor' | 'viewer';
  revision: number;
  usedCount: number;
  /** Whom a personal invite makes the one who uses it. */
  personId: string | null;
  expiresAt: string;
}

export interface LinkRow {
  id: string;
  fundId: string;
  /** Null for the fund's summary. They may since have been merged into another. */
  personId: string | null;
  secret: string;
  timeZone: string;
  revision: number;
  createdAt: string;
}
