import type { Import } from '@fundbook/shared';

export interface ImportRow {
  id: string;
  fundId: string;
  authorId: string;
  fileName: string;
  sizeBytes: number;
  status: Import['status'] | 'undoing';
  /** The bundles that hold its file and its rows, for as long as they are kept. */
  fileId: string | null;
  rowsId: string | null;
  headingsHash: string;
  /** The fund's revision when it was planned, and from its commit on the one before its first event. */
  sinceRevision: number;
  lastRevision: number;
  firstDay: string | null;
  lastDay: string | null;
  /** How many entries its job has added, or deleted. */
  done: number;
  balanceAfter: string;
  createdAt: string;
  updatedAt: string;
  /** These four are JSON. */
  failure: string | null;
  corrections: string;
  chosen: string;
  plan: string;
}

export interface ImportPartRow {
  fundId: string;
  bundleId: string;
  position: number;
  createdAt: string;
  /** Those that occur in a page of rows. */
  statuses: string;
  /** A piece of a file in Base64, or a page of rows in JSON. */
  data: string;
}
