import type { EntryEdits, EntryInput, EntryWrite } from '@fundbook/shared';
import type { Caller } from '../../common/services';

export interface Addition {
  type: 'entry_added';
  input: EntryInput;
}

export interface Amendment {
  type: 'entry_changed' | 'entry_deleted' | 'entry_restored';
  entryId: string;
  version: number;
  edits?: EntryEdits;
}

export type EntryChange = (Addition | Amendment) & { fundId: string; key?: string | undefined };

/** One user's changes, which all take effect or none. */
export interface WriteRequest {
  caller: Pick<Caller, 'userId' | 'clock'>;
  changes: EntryChange[];
}

/** `revision` is the one at which the change took effect, which for a repeat lies in the past. */
export type Written = EntryWrite & { isRepeat?: true };
