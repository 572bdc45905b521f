import { RequestFailure, hasCode, type FundbookApi } from '@fundbook/api-client';
import { activityRoutes, type Entry } from '@fundbook/shared';
import type { ChangeStore } from './change-store';
import { deliver } from './delivery';
import type { Device } from '@/lib/platform/device';
import { MOST_ATTEMPTS, isUnsent, standing, unsentChangesTo, type PendingChange } from './pending-change';

const LONGEST_WAIT_MS = 30_000;
const KEYS_PER_QUESTION = 50;

const backoffMs = (failures: number) => Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS);

/** Sends the queue in order, one change at a time. */
export class Sender {
  private isSending = false;
  private isStopped = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Set while the server has asked for, or needs, a rest that new changes must not cut short. */
  private isResting = false;
  private timesUnreachable = 0;

  constructor(
    private readonly store: ChangeStore,
    private readonly api: FundbookApi,
    private readonly device: Device,
  ) {}

  /** Call it after adding a change, on reconnecting, and on returning to the app. */
  wake(): void {
    if (this.isSending || this.isResting) return;
    clearTimeout(this.timer);
    this.isSending = true;
    void this.sendAll();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  /**
   * Reads figures so that each change counts exactly once. Figures can include a change whose answer is late
   * or lost, so before they are shown the server is asked about every change that is still in doubt.
   * `read` adds the entries that it meets to `seen`.
   */
  async readExactly<T>(read: (seen: Entry[]) => Promise<T>): Promise<T> {
    const seen: Entry[] = [];
    const figures = await read(seen);
    await this.settleDoubts();
    await this.noteOvertaken(seen);
    return figures;
  }

  /** Asks the server about the changes in doubt, and marks those that it has. */
  async settleDoubts(): Promise<void> {
    const keys = this.store.all.filter((change) => change.inDoubt && isUnsent(change)).map(({ id }) => id);
    for (let start = 0; start < keys.length; start += KEYS_PER_QUESTION) {
      const { items } = await this.api.call(activityRoutes.appliedKeys, {
        query: { keys: keys.slice(start, start + KEYS_PER_QUESTION) },
      });
      for (const { key, revision } of items) await this.markApplied(key, revision);
      if (items.length > 0) this.wake();
    }
  }

  /**
   * A change made to an older version than the server's is bound to conflict. Marking it now keeps it from
   * being laid over figures that have moved on, for as long as it cannot be sent.
   */
  async noteOvertaken(serverEntries: Entry[]): Promise<void> {
    for (const serverEntry of serverEntries) {
      const [first] = unsentChangesTo(serverEntry.id, this.store.all);
      const isOvertaken = serverEntry.version > (first?.payload.before?.version ?? Infinity);
      if (first && isOvertaken && first.status.state !== 'failed')
        await this.noteConflict(first, serverEntry);
    }
  }

  private markApplied(id: string, revision: number): Promise<void> {
    return this.store.update(id, { status: { state: 'applied', revision }, inDoubt: false });
  }

  private async sendAll(): Promise<void> {
    try {
      for (let next; !this.isStopped && (next = standing(this.store.all).find(isUnsent));) {
        if (!(await this.send(next))) break;
      }
    } finally {
      this.isSending = false;
    }
  }

  /** Answers whether to go straight on to the next change. */
  private async send(change: PendingChange): Promise<boolean> {
    if (!change.inDoubt) await this.store.update(change.id, { inDoubt: true });
    try {
      await this.markApplied(change.id, await deliver(this.api, this.device.images, change));
      this.timesUnreachable = 0;
      return true;
    } catch (error) {
      return this.afterFailure(change, error);
    }
  }

  private async afterFailure(change: PendingChange, error: unknown): Promise<boolean> {
    // A 401, a 429 and being offline are not the change's fault, so they use up no attempt.
    if (hasCode(error, 'rate_limited')) return this.waitFor((error.retryAfterSeconds ?? 30) * 1000, true);
    if (hasCode(error, 'version_conflict')) {
      await this.noteConflict(change, error.body?.entry as Entry);
      return true;
    }
    // This try or an earlier one may have got through. And if the server answers this but not the change, as
    // when a proxy drops uploads, the device is not offline, and the change must not block the queue for good.
    const serverAnswers = await this.settleDoubts().then(
      () => true,
      () => false,
    );
    if (!this.store.all.some((other) => other.id === change.id && isUnsent(other))) return true;
    if (hasCode(error, 'unauthenticated') || (hasCode(error, 'unreachable') && !serverAnswers)) {
      return this.waitFor(backoffMs(this.timesUnreachable++), false);
    }

    const attempts = change.attempts + 1;
    const isFinal =
      error instanceof RequestFailure && !hasCode(error, 'unreachable', 'internal', 'unavailable');
    if (!isFinal && attempts < MOST_ATTEMPTS) {
      await this.store.update(change.id, { attempts });
      return this.waitFor(backoffMs(attempts), true);
    }
    const status = { state: 'failed', reason: reasonFor(change, error) } as const;
    await this.store.update(change.id, { attempts, status, inDoubt: !(isFinal && serverAnswers) });
    return true;
  }

  private noteConflict(change: PendingChange, serverEntry: Entry): Promise<void> {
    const isAlone = unsentChangesTo(serverEntry.id, this.store.all).length === 1;
    // Two people deleted the same entry, so there is nothing to decide.
    if (isAlone && change.op === 'delete' && serverEntry.deleted) return this.markApplied(change.id, 0);
    return this.store.update(change.id, { status: { state: 'conflict', serverEntry }, inDoubt: false });
  }

  private waitFor(ms: number, isResting: boolean): false {
    if (this.isStopped) return false;
    this.isResting = isResting;
    this.timer = setTimeout(() => {
      this.isResting = false;
      this.wake();
    }, ms * this.device.pace);
    return false;
  }
}

function reasonFor(change: PendingChange, error: unknown): string {
  if (hasCode(error, 'not_found')) return `You are no longer a member of ${change.fund.name}.`;
  if (hasCode(error, 'unreachable')) return 'The server can be reached, but did not answer this change.';
  return error instanceof RequestFailure ? error.message : 'The image could not be read from this device.';
}
