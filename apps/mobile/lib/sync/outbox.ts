import {
  t,
  type Day,
  type Entry,
  type MoveInput,
  type Occurrence,
  type OccurrenceKey,
} from '@fundbook/shared';
import { QUEUE_FORMAT } from './change-format';
import type { ChangeStore } from './change-store';
import type { Device } from '@/lib/platform/device';
import type { FeedReader } from './feed-reader';
import { outcomeWithin, type Outcome } from './outcomes';
import {
  isPhoto,
  isStuck,
  unsentChangesTo,
  withDependents,
  type EntryChange,
  type FundLabel,
  type PendingChange,
  type Write,
} from './pending-change';
import type { Replica } from './replica';
import type { ReplicaStorage } from './replica-storage';
import type { Sender } from './sender';
import {
  amendments,
  contentForFund,
  fromOtherSide,
  insertion,
  moveContent,
  reapplication,
  type Answers,
  type Author,
  type NamedContent,
} from './writes';

export interface ReceiptEdits {
  /** URIs of resized images. */
  added: string[];
  removedIds: string[];
}

const NO_RECEIPT_EDITS: ReceiptEdits = { added: [], removedIds: [] };
const WAITING = { status: { state: 'waiting' }, attempts: 0 } as const;
/** About as long as someone waits to hear how a tap went. */
const OUTCOME_MS = 1500;

const answersIn = (chain: EntryChange[]): Answers => ({
  alone: chain.some(({ payload: { entry, before } }) => before && before.moveId !== entry.moveId),
  beforeOpening: chain.flatMap(({ payload }) => payload.beforeOpening ?? []).at(-1),
  occurrence: chain[0]?.payload.occurrence,
});

/** The only way that the app writes an entry. Each method resolves once the change is safe on the device. */
export class Outbox {
  constructor(
    private readonly store: ChangeStore,
    private readonly sender: Sender,
    private readonly feed: FeedReader,
    private readonly device: Device,
    private readonly replicaStorage: ReplicaStorage,
  ) {}

  async addEntry(
    fund: FundLabel,
    author: Author,
    content: NamedContent,
    receipts = NO_RECEIPT_EDITS,
  ): Promise<Entry> {
    const write = insertion({ id: this.device.newId(), fundId: fund.id }, author, content);
    await this.enqueue(fund, [write], { entry: write.payload.entry, receipts });
    return write.payload.entry;
  }

  /** `fund` is the one that the money leaves. Answers that side. */
  addMove(fund: FundLabel, author: Author, move: MoveInput, receipts = NO_RECEIPT_EDITS): Promise<Entry> {
    return this.addEntry(fund, author, moveContent(move, author, this.device.newId()), receipts);
  }

  /** They are stored together, so that all are queued or none. */
  async addEntries(fund: FundLabel, author: Author, contents: NamedContent[]): Promise<Entry[]> {
    const writes = contents.map((content) =>
      insertion({ id: this.device.newId(), fundId: fund.id }, author, content),
    );
    await this.enqueue(fund, writes);
    return writes.map(({ payload }) => payload.entry);
  }

  recordOccurrence(
    fund: FundLabel,
    author: Author,
    { scheduleId, date }: OccurrenceKey,
    content: NamedContent,
    receipts = NO_RECEIPT_EDITS,
  ): Promise<Entry> {
    const otherSide = content.otherSide && { ...content.otherSide, entryId: this.device.newId() };
    return this.addEntry(fund, author, { ...content, otherSide, occurrence: { scheduleId, date } }, receipts);
  }

  setSkipped(
    fund: FundLabel,
    author: Author,
    { scheduleId, date, entry }: Occurrence,
    isSkipped: boolean,
  ): Promise<void> {
    const ids = { id: this.device.newId(), fundId: fund.id };
    const unmade = insertion(ids, author, { ...entry, categoryName: null, memberName: '' }).payload.entry;
    const payload = { entry: unmade, occurrence: { scheduleId, date } };
    return this.enqueue(fund, [{ table: 'skips', op: isSkipped ? 'insert' : 'delete', payload }]);
  }

  /** `seen` is the entry as it was shown when the user began, unsent changes included. Restores it if need be. */
  async editEntry(
    fund: FundLabel,
    seen: Entry,
    content: NamedContent,
    receipts = NO_RECEIPT_EDITS,
  ): Promise<void> {
    const writes = amendments(seen, content);
    await this.enqueue(fund, writes, { entry: writes.at(-1)?.payload.entry ?? seen, receipts });
  }

  /** Answers the deleted entry, which Undo restores. */
  async deleteEntry(fund: FundLabel, seen: Entry, answers?: Answers): Promise<Entry> {
    const writes = amendments(seen, 'deleted', answers);
    await this.enqueue(fund, writes);
    return writes.at(-1)?.payload.entry ?? seen;
  }

  async restoreEntry(fund: FundLabel, seen: Entry, answers?: Answers): Promise<void> {
    const chain = unsentChangesTo(seen.id, this.store.all);
    const last = chain.at(-1);
    // A deletion that the server has not taken is undone by dropping it.
    if (last?.op === 'delete' && !last.inDoubt && chain.some(isStuck)) return this.discard(last);
    await this.editEntry(fund, seen, { ...seen, ...answers });
  }

  outcomeFor(entryId: string): Promise<Outcome> {
    return outcomeWithin(OUTCOME_MS, this.store, entryId);
  }

  async retry(...changes: PendingChange[]): Promise<void> {
    await Promise.all(changes.map(({ id }) => this.store.update(id, WAITING)));
    this.sender.wake();
  }

  /** Whether the server has a stuck change after all. If it may, it is asked. */
  async isOnServer({ id }: PendingChange): Promise<'yes' | 'no' | 'unknown'> {
    const current = () => this.store.all.find((change) => change.id === id);
    const isKnown = !current()?.inDoubt || (await this.askServer());
    if ((current()?.status.state ?? 'applied') === 'applied') return 'yes';
    return isKnown ? 'no' : 'unknown';
  }

  async discard(change: PendingChange): Promise<void> {
    const receipts = { added: [], removedIds: [change.id] };
    if (isPhoto(change)) return this.enqueue(change.fund, [], { entry: change.payload.entry, receipts });
    await this.store.remove(withDependents(change, this.store.all));
    this.sender.wake();
  }

  /** Settles a conflict in the user's favour, for the fields that they changed. */
  async reapply(entryId: string): Promise<void> {
    const chain = unsentChangesTo(entryId, this.store.all);
    const [first] = chain;
    const mine = chain.at(-1)?.payload.entry;
    if (first?.status.state !== 'conflict' || !first.payload.before || !mine) return;
    await this.replace(
      first.fund,
      chain,
      reapplication(first.status.serverEntry, first.payload.before, mine, answersIn(chain)),
    );
  }

  /** Sends a new entry that failed, with its photos, to another fund. It keeps its id, so it cannot be in both. */
  async redirect(entryId: string, { fund, parts }: Replica): Promise<void> {
    const chain = unsentChangesTo(entryId, this.store.all);
    const [first] = chain;
    const mine = chain.at(-1)?.payload.entry;
    if (first?.status.state !== 'failed' || first.op !== 'insert' || !mine) return;
    const author = { id: mine.authorId, name: mine.authorName };
    const write = insertion({ id: entryId, fundId: fund.id }, author, contentForFund(mine, parts.categories));
    const photo = { table: 'receipts', op: 'insert', payload: { entry: write.payload.entry } } as const;
    await this.store.rewrite(
      withDependents(first, this.store.all)
        .filter(isPhoto)
        .map(({ id, order }) => ({ ...this.toChange(fund, photo, order), id })),
    );
    await this.replace(fund, chain, [write]);
  }

  /** Sends an entry whose change failed again, with corrected content. `seen` is the user's failed copy. */
  async revise(
    fund: FundLabel,
    seen: Entry,
    content: NamedContent,
    receipts = NO_RECEIPT_EDITS,
  ): Promise<void> {
    const serverAnswers = await this.askServer();
    const chain = unsentChangesTo(seen.id, this.store.all);
    const [first] = chain;
    if (first?.status.state !== 'failed' || (first.inDoubt && !serverAnswers)) {
      // The server has the first try, or may have, and would take a replacement for a repeat of it.
      await this.editEntry(fund, seen, content, receipts);
      return first && this.retry(first);
    }
    const { before } = first.payload;
    const author = { id: seen.authorId, name: seen.authorName };
    const ids = { id: seen.id, fundId: fund.id };
    const answered = { ...answersIn(chain), ...content };
    await this.replace(
      fund,
      chain,
      before ? amendments(before, answered) : [insertion(ids, author, answered)],
    );
    await this.enqueue(fund, [], { entry: seen, receipts });
  }

  /** Reads the feed, which tells of every change in doubt. Answers whether it could. */
  private askServer(): Promise<boolean> {
    return this.feed.read().then(
      () => true,
      () => false,
    );
  }

  /** Sends a refused change again with what it lacked. */
  async supply(change: PendingChange, lacking: Answers & { date?: Day }): Promise<void> {
    const chain = unsentChangesTo(change.payload.entry.id, this.store.all);
    const [before, mine] = [chain[0]?.payload.before, chain.at(-1)?.payload.entry];
    if (!mine) return;
    if (!mine.deleted) return this.revise(change.fund, mine, { ...mine, ...lacking });
    await this.replace(change.fund, chain, before ? amendments(before, 'deleted', lacking) : []);
  }

  /** The new changes take the old ones' place in line, and are stored before those go. */
  private async replace(fund: FundLabel, old: PendingChange[], writes: Write[]): Promise<void> {
    const place = old[0]?.order ?? 0;
    await this.save(writes.map((write, index) => this.toChange(fund, write, place + (index + 1) / 64)));
    await this.store.remove(old);
    this.sender.wake();
  }

  private async enqueue(
    fund: FundLabel,
    writes: Write[],
    attached?: { entry: Entry; receipts: ReceiptEdits },
  ): Promise<void> {
    let order = this.store.nextOrder();
    const changes = writes.map((write) => this.toChange(...this.inOneChain(fund, write), order++));
    const images = new Map<string, string>();
    if (attached) {
      const { entry, receipts } = attached;
      for (const receiptId of await this.withdrawPhotos(receipts.removedIds)) {
        changes.push(
          this.toChange(fund, { table: 'receipts', op: 'delete', payload: { entry, receiptId } }, order++),
        );
      }
      for (const uri of receipts.added) {
        const change = this.toChange(fund, { table: 'receipts', op: 'insert', payload: { entry } }, order++);
        images.set(change.id, uri);
        changes.push(change);
      }
    }
    await this.save(changes, images);
    this.sender.wake();
  }

  /** Drops those of these receipts that are still queued. Answers those that the server has, or may have. */
  private async withdrawPhotos(ids: string[]): Promise<string[]> {
    const queued = this.store.all.filter(({ id, status }) => status.state !== 'applied' && ids.includes(id));
    if (queued.length > 0) await this.store.withdraw(queued);
    return ids.filter((id) => !queued.some((photo) => photo.id === id && !photo.inDoubt));
  }

  /** A move's unsent changes are all made to one side, so that a stuck one holds back those made on top of it. */
  private inOneChain(fund: FundLabel, write: Write): [FundLabel, Write] {
    const { moveId, otherSide } = write.payload.entry;
    const [earlier] = moveId && otherSide ? unsentChangesTo(otherSide.entryId, this.store.all) : [];
    return earlier ? [earlier.fund, fromOtherSide(write)] : [fund, write];
  }

  private async save(changes: PendingChange[], images = new Map<string, string>()): Promise<void> {
    if (changes.length === 0) return;
    await this.replicaStorage.saveEntriesAmendedBy(changes);
    const attempt = async () => {
      for (const [id, uri] of images) await this.device.images.keep(id, uri);
      await this.store.add(changes);
    };
    await attempt()
      .catch(() => this.replicaStorage.makeRoom().then(attempt))
      .catch(async (cause: unknown) => {
        await Promise.allSettled([...images.keys()].map((id) => this.device.images.discard(id)));
        throw new Error(t('This could not be stored on your device. Free some space and try again.'), {
          cause,
        });
      });
  }

  private toChange({ id, name, currency }: FundLabel, write: Write, order: number): PendingChange {
    return {
      ...write,
      ...WAITING,
      format: QUEUE_FORMAT,
      id: this.device.newId(),
      order,
      fund: { id, name, currency },
      inDoubt: false,
    };
  }
}
