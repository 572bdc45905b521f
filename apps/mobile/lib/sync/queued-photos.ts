import { LIMITS, type Entry } from '@fundbook/shared';
import type { ChangeStore } from './change-store';
import type { FundView } from './overlay';
import { isEntryChange, isPhoto, isStuck, isUnsent, type PendingChange } from './pending-change';

/** What the device can tell, without asking the server, of why a photo cannot go. */
type Hindrance = 'parked' | 'entry_deleted' | 'entry_full';

function hindranceOf({ status }: PendingChange): Hindrance | undefined {
  if (status.state === 'parked') return 'parked';
  const cause = status.state === 'failed' && status.cause;
  return cause === 'entry_deleted' || cause === 'entry_full' ? cause : undefined;
}

/** Judges each photo among one entry's changes, which are those that its replica lacks. */
function judged(
  changes: PendingChange[],
  shown: Entry | undefined,
): [PendingChange, Hindrance | undefined][] {
  const photos = changes.filter(isPhoto);
  const unsent = photos.filter(({ status }) => status.state !== 'applied');
  const edits = changes.filter(isEntryChange).filter(isUnsent);
  if (edits.at(-1)?.op === 'delete') return unsent.map((photo) => [photo, 'parked']);
  if (!shown || edits.some(isStuck)) return [];
  if (shown.deleted)
    return unsent.map((photo) => [photo, photo.status.state === 'parked' ? 'parked' : 'entry_deleted']);
  const room = LIMITS.receipts - shown.receipts.length - (photos.length - unsent.length);
  return unsent.map((photo, index) => [photo, index < room ? undefined : 'entry_full']);
}

/** Holds back the photos that their entry cannot take, and lets them go once it can. Answers whether any may go. */
export function reviewPhotos(store: ChangeStore, views: () => FundView[] | undefined): boolean {
  const withPhotos = new Set(store.all.filter(isPhoto).map(({ payload }) => payload.entry.id));
  if (withPhotos.size === 0) return false;
  const revisions = new Map(views()?.map(({ fund }) => [fund.id, fund.revision]));
  const shown = new Map(
    views()?.flatMap(({ entries }) => entries.map((entry) => [entry.id, entry] as const)),
  );
  const byEntry = new Map<string, PendingChange[]>([...withPhotos].map((id) => [id, []]));
  for (const change of store.all) {
    const { status, fund, payload } = change;
    if (status.state !== 'applied' || status.revision > (revisions.get(fund.id) ?? 0))
      byEntry.get(payload.entry.id)?.push(change);
  }

  const misjudged = [...byEntry]
    .flatMap(([entryId, changes]) => judged(changes, shown.get(entryId)))
    .filter(([photo, hindrance]) => hindranceOf(photo) !== hindrance);
  for (const [{ id }, hindrance] of misjudged) {
    if (hindrance === 'parked') void store.update(id, { status: { state: 'parked' } });
    else if (hindrance) void store.update(id, { status: { state: 'failed', reason: '', cause: hindrance } });
    // It goes behind whatever made way for it.
    else void store.update(id, { status: { state: 'waiting' }, attempts: 0, order: store.nextOrder() });
  }
  return misjudged.some(([, hindrance]) => !hindrance);
}
