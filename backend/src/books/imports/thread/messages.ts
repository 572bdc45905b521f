import type { FileFault } from '../cells/table';
import type { Archive } from '../planning/books';
import type { Plan } from '../planning/plan-schema';

/** What the thread can ask of the server, which has the database. */
export interface Host extends Archive {
  /** Stores the next page of rows, as JSON, under the statuses that occur in it. */
  store(page: { data: string; statuses: string }): Promise<void>;
}

export type Call = { [Name in keyof Host]: { call: Name; argument: Parameters<Host[Name]>[0] } }[keyof Host];

export interface Planned {
  plan: Plan;
  headings: string;
}

export type FromThread = Call | { planned: Planned } | { fault: FileFault };
