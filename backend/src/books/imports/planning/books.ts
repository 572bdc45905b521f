// What a plan needs to know of the fund. It is all plain data, since it crosses to another thread.
import type { Day, Entry, FundPerson, FundPlace, FundSchedule } from '@fundbook/shared';
import type { CategoryRow } from '../../../common/database/tables';
import type { Lessons } from '../reading/choices';

export interface Books {
  fundId: string;
  currency: string;
  closedThrough: Day | null;
  mayAddPlaces: boolean;
  categories: Pick<CategoryRow, 'id' | 'name' | 'paysDues'>[];
  people: FundPerson[];
  places: FundPlace[];
  schedules: FundSchedule[];
  /** By place: the day on which its starting balance was counted. */
  countedOn: Map<string, Day>;
  /** By place: the date of its first entry. */
  firstDays: Map<string, Day>;
}

export type KnownEntry = Pick<
  Entry,
  'id' | 'date' | 'kind' | 'amount' | 'nature' | 'placeId' | 'memberId' | 'beneficiary' | 'note' | 'invoiceNo'
> & {
  /** This is how an entry was imported, and it has been edited since. */
  isFormer?: true;
};

export interface Habit {
  beneficiary: string | null;
  categoryId: string | null;
  memberId: string;
  count: number;
}

/** What is read only once the file is known. */
export interface Archive {
  lessons(headings: string): Promise<Lessons>;
  /** The next page of the entries between two days, and an empty one after the last. */
  entries(range: { from: Day; to: Day }): Promise<KnownEntry[]>;
  /** Latest first. */
  habits(): Promise<Habit[]>;
}
