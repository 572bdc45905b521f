import { createStore } from 'zustand/vanilla';
import type { Device, TabChannel } from '@/lib/platform/device';
import { readChange, writeChange } from './change-format';
import { isPhoto, type PendingChange } from './pending-change';

interface Update {
  put?: PendingChange[];
  removed?: string[];
  /** The changes were applied, but the server has lost them. */
  isReopening?: boolean;
}

/** One account's queue: each change under its own key in storage, and all of them in order in memory. */
export class ChangeStore {
  readonly state = createStore<PendingChange[]>(() => []);
  /** Records that are damaged, or from a newer release. They stay in storage until the user discards them. */
  readonly unreadable = createStore<{ key: string; text: string }[]>(() => []);
  private readonly prefix: string;
  private readonly tabs: TabChannel<Update>;

  constructor(
    private readonly device: Device,
    userId: string,
  ) {
    this.prefix = `fundbook.change.${userId}.`;
    this.tabs = device.openTabChannel<Update>(this.prefix, (update) => this.apply(update));
  }

  get all(): PendingChange[] {
    return this.state.getState();
  }

  nextOrder(): number {
    return Math.max(Date.now(), (this.all.at(-1)?.order ?? 0) + 1);
  }

  async load(): Promise<void> {
    const { storage } = this.device;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const records = (await storage.multiGet(keys)).flatMap(([key, text]) =>
      text === null ? [] : { key, text, change: readChange(text) },
    );
    this.unreadable.setState(
      records.flatMap(({ change, ...record }) => (change ? [] : record)),
      true,
    );
    this.apply({ put: records.flatMap(({ change }) => change ?? []) });
    const outdated = records.flatMap(({ change, text }) =>
      change && writeChange(change).length !== text.length ? change : [],
    );
    if (outdated.length > 0) await this.write(outdated).catch(() => {});
  }

  async discardUnreadable(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.device.storage.multiRemove(keys);
    await Promise.allSettled(keys.map((key) => this.device.images.discard(key.slice(this.prefix.length))));
    this.unreadable.setState((records) => records.filter(({ key }) => !keys.includes(key)), true);
  }

  /** Stores all the changes or none, and shows them only once they are stored. */
  async add(changes: PendingChange[]): Promise<void> {
    try {
      await this.write(changes);
    } catch (error) {
      await this.erase(changes);
      throw error;
    }
    this.share({ put: changes });
  }

  /** Stores changes in place of those with the same ids. */
  async rewrite(changes: PendingChange[]): Promise<void> {
    if (changes.length > 0) await this.write(changes);
    this.share({ put: changes });
  }

  /** If this cannot be stored, the change is at worst sent again after a restart, which is harmless. */
  async update(
    id: string,
    progress: Partial<Pick<PendingChange, 'status' | 'attempts' | 'inDoubt' | 'order'>>,
  ): Promise<void> {
    const current = this.all.find((change) => change.id === id);
    if (!current || current.status.state === 'applied') return;
    const next = { ...current, ...progress };
    this.share({ put: [next] });
    await this.write([next]).catch(() => {});
  }

  /** Has applied changes wait again, for a server that was restored from a backup without them. */
  async reopen(ids: string[]): Promise<void> {
    const put = this.all
      .filter(({ id }) => ids.includes(id))
      .map((change): PendingChange => ({ ...change, status: { state: 'waiting' } }));
    this.share({ put, isReopening: true });
    if (put.length > 0) await this.write(put).catch(() => {});
  }

  async remove(changes: PendingChange[]): Promise<void> {
    await this.erase(changes);
    this.share({ removed: changes.map(({ id }) => id) });
  }

  /** Removes changes that the sender could pick up at any moment, so they leave the queue before they leave storage. */
  async withdraw(changes: PendingChange[]): Promise<void> {
    this.share({ removed: changes.map(({ id }) => id) });
    await this.erase(changes);
  }

  /** Forgets applied changes. Other tabs are not told: each needs them until its own figures are new enough. */
  async retire(changes: PendingChange[]): Promise<void> {
    await this.erase(changes);
    this.apply({ removed: changes.map(({ id }) => id) });
  }

  close(): void {
    this.tabs.close();
  }

  private write(changes: PendingChange[]): Promise<void> {
    return this.device.storage.multiSet(
      changes.map((change) => [this.prefix + change.id, writeChange(change)]),
    );
  }

  private async erase(changes: PendingChange[]): Promise<void> {
    if (changes.length === 0) return;
    await this.device.storage.multiRemove(changes.map(({ id }) => this.prefix + id));
    await Promise.allSettled(changes.filter(isPhoto).map(({ id }) => this.device.images.discard(id)));
  }

  private share(update: Update): void {
    this.apply(update);
    this.tabs.tell(update);
  }

  private apply({ put = [], removed = [], isReopening }: Update): void {
    if (put.length + removed.length === 0) return;
    const byId = new Map(this.all.map((change) => [change.id, change]));
    for (const change of put) {
      // Two tabs can send one change, and the one that got through has the last word.
      if (isReopening || byId.get(change.id)?.status.state !== 'applied') byId.set(change.id, change);
    }
    for (const id of removed) byId.delete(id);
    this.state.setState(
      [...byId.values()].sort((a, b) => a.order - b.order),
      true,
    );
  }
}
