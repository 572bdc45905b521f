import { t, type Entry } from '@fundbook/shared';
import { QUEUE_FORMAT } from './change-format';
import type { ChangeStore } from './change-store';
import type { Device } from '@/lib/platform/device';
import type { FeedReader } from './feed-reader';
import {
  isStuck,
  unsentChangesTo,
  withDependents,
  type FundLabel,
  type PendingChange,
  type Write,
} from './pending-change';
import type { Sender } from './sender';
import { amendments, insertion, reapplied, type Author, type NamedContent } from './writes';

export interface ReceiptEdits {
  /** URIs of resized images. */
  added: string[];
  removedIds: string[];
}

const NO_RECEIPT_EDITS: ReceiptEdits = { added: [], removedIds: [] };
const WAITING = { status: { state: 'waiting' }, attempts: 0 } as const;

/** The only way that the app writes an entry. Each method resolves once the change is safe on the device. */
export class Outbox {
  constructor(
    private readonly store: ChangeStore,
    private readonly sender: Sender,
    private readonly feed: FeedReader,
    private readonly device: Device,
    /** Frees storage, because the replicas must never crowd out the queue. */
    private readonly makeRoom: () => Promise<void>,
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
  async deleteEntry(fund: FundLabel, seen: Entry): Promise<Entry> {
    const writes = amendments(seen, 'deleted');
    await this.enqueue(fund, writes);
    return writes.at(-1)?.payload.entry ?? seen;
  }

  async restoreEntry(fund: FundLabel, seen: Entry): Promise<void> {
    const chain = unsentChangesTo(seen.id, this.store.all);
    const last = chain.at(-1);
    // A deletion that the server has not taken is undone by dropping it.
    if (last?.op === 'delete' && !last.inDoubt && chain.some(isStuck)) return this.discard(last);
    await this.editEntry(fund, seen, seen);
  }

  async retry(change: PendingChange): Promise<void> {
    await this.store.update(change.id, WAITING);
    this.sender.wake();
  }

  async discard(change: PendingChange): Promise<void> {
    await this.store.remove(withDependents(change, this.store.all));
    this.sender.wake();
  }

  /** Settles a conflict in the user's favour, for the fields that they changed. */
  async reapply(entryId: string): Promise<void> {
    const chain = unsentChangesTo(entryId, this.store.all);
    const [first] = chain;
    const mine = chain.at(-1)?.payload.entry;
    if (first?.status.state !== 'conflict' || !first.payload.before || !mine) return;
    const { serverEntry } = first.status;
    const goal = mine.deleted ? 'deleted' : reapplied(serverEntry, first.payload.before, mine);
    await this.replace(first.fund, chain, amendments(serverEntry, goal));
  }

  /** Sends an entry whose change failed again, with corrected content. `seen` is the user's failed copy. */
  async revise(
    fund: FundLabel,
    seen: Entry,
    content: NamedContent,
    receipts = NO_RECEIPT_EDITS,
  ): Promise<void> {
    const serverAnswers = await this.feed.read().then(
      () => true,
      () => false,
    );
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
    await this.replace(fund, chain, before ? amendments(before, content) : [insertion(ids, author, content)]);
    await this.enqueue(fund, [], { entry: seen, receipts });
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
    let order = Math.max(Date.now(), (this.store.all.at(-1)?.order ?? 0) + 1);
    const changes = writes.map((write) => this.toChange(fund, write, order++));
    const images = new Map<string, string>();
    if (attached) {
      const { entry, receipts } = attached;
      for (const receiptId of receipts.removedIds) {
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

  private async save(changes: PendingChange[], images = new Map<string, string>()): Promise<void> {
    if (changes.length === 0) return;
    const attempt = async () => {
      for (const [id, uri] of images) await this.device.images.keep(id, uri);
      await this.store.add(changes);
    };
    await attempt()
      .catch(() => this.makeRoom().then(attempt))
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
