import type {
  Entry,
  EntryEdits,
  EntryInput,
  EntryWrite,
  MoveInput,
  Nature,
  OccurrenceInput,
  OccurrenceKey,
} from '@fundbook/shared';
import type { Refusal } from '../../common/errors';
import type { Caller } from '../../common/services';

export type MoveTarget = MoveInput['to'] & { amount?: MoveInput['toAmount'] };

export interface Addition {
  type: 'entry_added';
  /** An import can add a move whose other side is in no fund here. */
  input: Omit<EntryInput, 'nature'> & { nature?: Nature };
  /** Makes it a move. See `moveChange`. */
  to?: MoveTarget;
  /** Records a day of a schedule. A repeat is told by what was `asked`, since the schedule may have changed. */
  occurrence?: OccurrenceKey & { asked?: OccurrenceInput; isAutomatic?: boolean };
}

export interface Amendment {
  type: 'entry_changed' | 'entry_deleted' | 'entry_restored';
  entryId: string;
  version: number;
  edits?: EntryEdits;
  /** A starting balance as `openingWithout` leaves it, for many entries inside it at once. */
  corrected?: Entry;
  /** Changes this side of a move and unlinks the other. */
  alone?: boolean | undefined;
  /** The fund of a move's other side, or null for none. A caller that has read it saves the writer a statement. */
  otherFundId?: string | null;
}

export type EntryChange = (Addition | Amendment) & {
  fundId: string;
  key?: string | undefined;
  /** The caller corrects the starting balances itself, once for many entries. */
  leavesOpenings?: true;
};

/** One user's changes, which all take effect or none. */
export interface WriteRequest {
  caller: Pick<Caller, 'userId' | 'clock' | 'language'>;
  changes: EntryChange[];
  /** Rewords a refusal, to say which of many changes met it. */
  explain?(refusal: Refusal, change: EntryChange): Refusal;
}

/** `revision` is the one at which the change took effect, which for a repeat lies in the past. */
export type Written = EntryWrite & { isRepeat?: true; otherEntry?: Entry | undefined };

/** A move is one change, which makes both of its entries. */
export function moveChange({ from, to, toAmount, ...fields }: MoveInput, key?: string): EntryChange {
  const { fundId, entryId: id, ...place } = from;
  const input = { ...fields, ...place, id, kind: 'expense' } as const;
  return { type: 'entry_added', fundId, key, input, to: { ...to, amount: toAmount } };
}
