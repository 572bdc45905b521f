import { RequestFailure, hasCode, type FundbookApi } from '@fundbook/api-client';
import { entrySchema } from '@fundbook/shared';
import type { Device } from '@/lib/platform/device';
import type { ChangeStore } from './change-store';
import { deliver } from './delivery';
import type { FeedReader } from './feed-reader';
import { markApplied, markConflict } from './outcomes';
import { MOST_ATTEMPTS, countedChanges, isUnsent, type PendingChange } from './pending-change';
import type { Replicas } from './replicas';
import { occurrenceOf } from './queued-occurrences';

const LONGEST_WAIT_MS = 30_000;
/** The live connection usually brings a change back well within this, which saves a request. */
const ECHO_MS = 500;

const backoffMs = (failures: number) => Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS);

/** None of these is the change's fault, so they use up no attempt, however long they last. */
const WAITING_STATUSES = [0, 401, 408, 429, 502, 503, 504];

interface Pause {
  ms: number;
  /** The server has asked for it, or needs it, so new changes must not cut it short. */
  isBinding: boolean;
}

function neededAfter({ code, fields, body }: RequestFailure, change: PendingChange) {
  if (occurrenceOf(change) && (body?.occurrence || code === 'not_found')) return 'unscheduling';
  if (code === 'move_linked') return 'alone';
  if (code === 'period_closed' && fields.date) return 'date';
  return fields.beforeOpening ? 'beforeOpening' : undefined;
}

/** Sends the queue in order, one change at a time. */
export class Sender {
  private isSending = false;
  private isStopped = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isResting = false;
  private timesWaited = 0;

  constructor(
    private readonly store: ChangeStore,
    private readonly api: FundbookApi,
    private readonly feed: FeedReader,
    private readonly replicas: Replicas,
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

  private async sendAll(): Promise<void> {
    /** A proxy or a full disk can stop uploads alone, for any length of time. Entries go on past them. */
    let uploadPause: Pause | undefined;
    const isDue = (change: PendingChange) =>
      isUnsent(change) && !(uploadPause && change.table === 'receipts');
    try {
      for (let next; !this.isStopped && (next = countedChanges(this.store.all).find(isDue));) {
        const pause = await this.send(next);
        if (pause && next.table !== 'receipts') return this.pause(pause);
        uploadPause ??= pause;
      }
      if (uploadPause) this.pause({ ...uploadPause, isBinding: false });
    } finally {
      this.isSending = false;
    }
  }

  private async send(change: PendingChange): Promise<Pause | undefined> {
    if (!change.inDoubt) await this.store.update(change.id, { inDoubt: true });
    try {
      const revision = await deliver(this.api, this.device.images, change);
      // An answer with no body names no revision, and the feed does.
      if (revision === undefined) await this.feed.read();
      else this.feed.expect(change.fund.id, revision, ECHO_MS);
      await markApplied(this.store, change.id, revision ?? 0);
      this.timesWaited = 0;
      return undefined;
    } catch (error) {
      return this.afterFailure(change, error);
    }
  }

  private async afterFailure(change: PendingChange, error: unknown): Promise<Pause | undefined> {
    const failure = error instanceof RequestFailure ? error : undefined;
    if (failure && WAITING_STATUSES.includes(failure.status)) {
      if (failure.status === 429) await this.store.update(change.id, { inDoubt: change.inDoubt });
      const ms = (failure.retryAfterSeconds ?? 0) * 1000 || backoffMs(this.timesWaited++);
      return { ms, isBinding: failure.retryAfterSeconds !== undefined };
    }
    // This try or an earlier one may have got through, and the fund may not be as the device last read it.
    const hasReadFeed = await this.feed.read().then(
      () => true,
      () => false,
    );
    if (this.store.all.find(({ id }) => id === change.id)?.status.state !== 'waiting') return undefined;
    const serverEntry = hasCode(error, 'version_conflict') && entrySchema.safeParse(error.body?.entry).data;
    if (serverEntry) return void (await markConflict(this.store, change, serverEntry));

    const attempts = change.attempts + 1;
    if (!failure?.isRefusal && attempts < MOST_ATTEMPTS) {
      await this.store.update(change.id, { attempts });
      return { ms: backoffMs(attempts), isBinding: true };
    }
    const isFundLost = hasCode(error, 'not_found') && hasReadFeed && !this.replicas.of(change.fund.id);
    const cause = isFundLost ? 'fund_lost' : failure ? undefined : 'image_lost';
    await this.store.update(change.id, {
      attempts,
      status: {
        state: 'failed',
        reason: failure?.message ?? '',
        cause,
        needs: failure && neededAfter(failure, change),
      },
      inDoubt: !(failure?.isRefusal && hasReadFeed),
    });
    return undefined;
  }

  private pause({ ms, isBinding }: Pause): void {
    if (this.isStopped) return;
    this.isResting = isBinding;
    this.timer = setTimeout(() => {
      this.isResting = false;
      this.wake();
    }, ms * this.device.pace);
  }
}
