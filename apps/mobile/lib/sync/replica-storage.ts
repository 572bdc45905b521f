import { isStartingBalance, type Entry } from '@fundbook/shared';
import * as z from 'zod';
import type { Device } from '@/lib/platform/device';
import type { PendingChange } from './change-format';
import type { ChangeStore } from './change-store';
import { entryIdsOf } from './pending-change';
import { UNFILTERED, isUpTo, mergedEntries, type Replica } from './replica';
import type { Replicas } from './replicas';
import { readReplica, writeReplica } from './replica-format';

export const ENTRIES_KEPT = 500;
/** For all funds' entries. It is about a third of AsyncStorage, and the rest is the queue's. */
const MOST_CHARACTERS = 1_600_000;
const FEWEST_CHARACTERS = 20_000;
const SAVE_DELAY_MS = 400;

const sizes = new WeakMap<Entry, number>();

function sizeOf(entry: Entry): number {
  const size = sizes.get(entry) ?? JSON.stringify(entry).length;
  sizes.set(entry, size);
  return size;
}

/** The newest entries of each fund that fit. Small funds choose first, and leave the rest of their share. */
function shareRoom(replicas: Replica[], characters: number) {
  let room = characters;
  const smallestFirst = [...replicas].sort((a, b) => a.entries.length - b.entries.length);
  return smallestFirst.map((replica, index) => {
    const floor = room - room / (replicas.length - index);
    const end = replica.ends[UNFILTERED] ?? null;
    const kept: Entry[] = [];
    for (const entry of replica.entries) {
      if (!isUpTo(end, entry)) break;
      if (entry.deleted) continue;
      const last = kept.at(-1);
      if (last && (kept.length === ENTRIES_KEPT || room - sizeOf(entry) < floor)) {
        return { replica, kept, end: { date: last.date, position: last.position }, hasRoom: false };
      }
      kept.push(entry);
      room -= sizeOf(entry);
    }
    return { replica, kept, end, hasRoom: kept.length < ENTRIES_KEPT };
  });
}

/** One account's replicas in AsyncStorage, for starting with no connection. */
export class ReplicaStorage {
  /** Holds the funds' ids. Each fund's key starts with it. */
  private readonly indexKey: string;
  /** What each fund was last stored from, so that an unchanged one is not written again. */
  private readonly stored = new Map<string, string>();
  private characters = MOST_CHARACTERS;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly replicas: Replicas,
    private readonly store: ChangeStore,
    private readonly device: Device,
    userId: string,
  ) {
    this.indexKey = `fundbook.cache.${userId}`;
  }

  /** All the funds or none, since a total of only some would mislead. */
  async load(): Promise<void> {
    const read = async (key: string) => (await this.device.storage.multiGet([key]))[0]?.[1] ?? 'null';
    try {
      const fundIds = z.array(z.string()).parse(JSON.parse(await read(this.indexKey)));
      const stored = (await Promise.all(fundIds.map((id) => read(this.keyOf(id))))).map(readReplica);
      this.replicas.put(
        stored.map(({ end, ...rest }) => ({
          ...rest,
          ends: { [UNFILTERED]: end },
          steps: [],
          stepsSince: rest.fund.revision,
        })),
      );
    } catch {
      await this.erase().catch(() => {});
    }
  }

  /** A fund with older entries on the server that there is room for here. */
  fundWithRoom(): string | undefined {
    return shareRoom(this.replicas.all ?? [], this.characters).find(({ end, hasRoom }) => end && hasRoom)
      ?.replica.fund.id;
  }

  saveSoon(): void {
    if (this.isStopped) return;
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      // Left unsaved, the replicas are only older, and applied changes are kept to be laid over them.
      this.save().catch(() => this.saveInLessRoom());
    }, SAVE_DELAY_MS * this.device.pace);
  }

  /** An edit is counted against the server's copy of its entry, so that copy is stored before the edit is. */
  async saveEntriesAmendedBy(changes: PendingChange[]): Promise<void> {
    const amendments = changes.filter(({ table, op }) => table === 'entries' && op !== 'insert');
    if (amendments.length > 0 && !this.isStopped) await this.save(amendments).catch(() => {});
  }

  /** The queue comes first. The replicas are then stored again in less room. */
  async makeRoom(): Promise<void> {
    await this.erase();
    this.saveInLessRoom();
  }

  erase(): Promise<void> {
    this.stored.clear();
    return this.eraseAllBut([]);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private saveInLessRoom(): void {
    if (this.characters < FEWEST_CHARACTERS) return;
    this.characters /= 2;
    this.saveSoon();
  }

  private keyOf(fundId: string): string {
    return `${this.indexKey}.${fundId}`;
  }

  private async eraseAllBut(kept: string[]): Promise<void> {
    const { storage } = this.device;
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(this.indexKey) && !kept.includes(key),
    );
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  private async save(coming: PendingChange[] = []): Promise<void> {
    const replicas = this.replicas.all;
    if (!replicas) return;
    const changes = this.store.all;
    const queued = new Set([...changes, ...coming].flatMap(entryIdsOf));
    const due = shareRoom(replicas, this.characters).flatMap(({ replica, kept, end }) => {
      const { fund, marker, parts, totals, totalsDay } = replica;
      // A queued change is counted against the server's copy of its entry and the starting balance, however old.
      const entries = mergedEntries(
        kept,
        replica.entries.filter((entry) => queued.has(entry.id) || isStartingBalance(entry)),
      );
      const source = `${marker} ${entries.map(({ position }) => position)}`;
      if (this.stored.get(fund.id) === source) return [];
      const json = writeReplica({ fund, marker, parts, totals, totalsDay, entries, end });
      return { id: fund.id, source, json };
    });
    const revisions = new Map(replicas.map(({ fund }) => [fund.id, fund.revision]));
    const fundIds = [...revisions.keys()];
    await this.device.storage.multiSet([
      ...due.map(({ id, json }): [string, string] => [this.keyOf(id), json]),
      [this.indexKey, JSON.stringify(fundIds)],
    ]);
    for (const { id, source } of due) this.stored.set(id, source);
    await this.eraseAllBut([this.indexKey, ...fundIds.map((id) => this.keyOf(id))]);
    await this.store.retire(
      changes.filter(
        ({ fund, status }) =>
          status.state === 'applied' && status.revision <= (revisions.get(fund.id) ?? Infinity),
      ),
    );
  }
}
