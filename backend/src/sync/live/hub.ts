import { LIVE_UNAUTHENTICATED, type LiveMessage } from '@fundbook/shared';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { SignIn } from '../../accounts/sign-in/access-tokens';
import type { Signal } from '../../common/database/database';
import type { Services } from '../../common/services';
import { fundsOf } from '../../ledger/fund-access';
import { readFundNews } from './fund-news';

export interface Listener extends SignIn {
  withChanges: boolean;
  send(message: LiveMessage): void;
  close(code: number): void;
}

interface ConnectedUser {
  /** Each connection, with whether it has been told that it is ready. */
  listeners: Map<Listener, boolean>;
  /** The funds that they belong to, with the revision that they last heard of. */
  funds: Map<string, number>;
}

const RETRY_MS = 500;

/**
 * Tells this process's connections of changes. Who may hear of a fund is read from the database after each
 * change, and one task runs at a time, so nothing about a fund follows the news that someone has lost it.
 */
export class LiveHub {
  private readonly users = new Map<string, ConnectedUser>();
  private readonly watchers = new Map<string, Set<string>>();
  /** The revision of each watched fund's last news, which the next one goes on from. */
  private readonly published = new Map<string, number>();
  /** By name, so that changes close together become one task. */
  private readonly tasks = new Map<string, () => Promise<void>>();
  private working: Promise<void> | undefined;

  constructor(private readonly services: Services) {
    services.db.signals.on('signal', this.hear);
  }

  add(listener: Listener): void {
    const { userId } = listener;
    const user = this.users.get(userId) ?? { listeners: new Map(), funds: new Map() };
    this.users.set(userId, user);
    user.listeners.set(listener, false);
    this.schedule(`user ${userId}`, () => this.review(userId));
  }

  remove(listener: Listener): void {
    const user = this.users.get(listener.userId);
    if (!user?.listeners.delete(listener) || user.listeners.size > 0) return;
    for (const fundId of user.funds.keys()) this.unwatch(listener.userId, fundId);
    this.users.delete(listener.userId);
  }

  async stop(): Promise<void> {
    this.services.db.signals.off('signal', this.hear);
    this.users.clear();
    await this.working;
  }

  private readonly hear = (signal: Signal): void => {
    if (this.users.size === 0) return;
    if (signal.type === 'fund') this.schedulePublish(signal.fundId);
    else if (signal.type === 'user') this.tell(signal.userId, signal.message);
    else if (signal.type === 'sessions')
      this.schedule(`user ${signal.userId}`, () => this.review(signal.userId));
    else if (signal.type === 'missed')
      for (const userId of this.users.keys()) this.schedule(`missed ${userId}`, () => this.catchUp(userId));
  };

  private schedulePublish(fundId: string): void {
    this.schedule(`fund ${fundId}`, () => this.publish(fundId));
  }

  private schedule(name: string, task: () => Promise<void>): void {
    this.tasks.set(name, task);
    this.working ??= this.work();
  }

  private async work(): Promise<void> {
    // The writer's own reply goes out first.
    await nextTurn();
    for (const [name, task] of this.tasks) {
      this.tasks.delete(name);
      if (this.users.size === 0) continue;
      await task().catch(async (err: unknown) => {
        this.services.log.warn({ err }, 'could not send a live change; trying again');
        this.tasks.set(name, task);
        await sleep(RETRY_MS);
      });
      if (this.tasks.size > 0) await nextTurn();
    }
    this.working = undefined;
  }

  /** Closes the user's connections whose sign-in has ended, and greets the new ones. */
  private async review(userId: string): Promise<void> {
    const listeners = this.users.get(userId)?.listeners;
    if (!listeners) return;
    const present = [...listeners];
    const { direct } = this.services.db;
    const sessions = await direct.selectFrom('sessions').select('id').where('userId', '=', userId).execute();
    const funds = await fundsOf(direct, userId).clearSelect().select(['funds.id', 'revision']).execute();
    for (const { id, revision } of funds) {
      if (this.watch(userId, id) && !this.published.has(id)) this.published.set(id, revision);
    }
    for (const [listener, isReady] of present) {
      if (!sessions.some(({ id }) => id === listener.sessionId)) {
        this.remove(listener);
        listener.close(LIVE_UNAUTHENTICATED);
      } else if (!isReady && listeners.has(listener)) {
        listeners.set(listener, true);
        listener.send({ type: 'ready' });
      }
    }
  }

  private async catchUp(userId: string): Promise<void> {
    await this.review(userId);
    // A second greeting has the app read everything again, messages too.
    this.tell(userId, { type: 'ready' });
    for (const fundId of this.users.get(userId)?.funds.keys() ?? []) this.schedulePublish(fundId);
  }

  private async publish(fundId: string): Promise<void> {
    const news = await this.services.db.read((tx) => readFundNews(tx, fundId, this.published.get(fundId)));
    // Its release is announced too.
    if (news === 'held') return;
    const gone = new Set(this.watchers.get(fundId));
    if (news) {
      const { members, message, changesFor } = news;
      for (const { userId, role } of members) {
        gone.delete(userId);
        const heard = this.watch(userId, fundId);
        if (!heard || heard.get(fundId) === message.revision) continue;
        heard.set(fundId, message.revision);
        this.published.set(fundId, message.revision);
        this.tell(userId, message, { ...message, changes: changesFor(userId, role) });
      }
    }
    for (const userId of gone) {
      this.unwatch(userId, fundId);
      this.tell(userId, { type: 'removed', fundId });
    }
  }

  private tell(userId: string, message: LiveMessage, withChanges = message): void {
    for (const [listener, isReady] of this.users.get(userId)?.listeners ?? []) {
      if (isReady) listener.send(listener.withChanges ? withChanges : message);
    }
  }

  /** Answers the user's funds, if they are connected. */
  private watch(userId: string, fundId: string): ConnectedUser['funds'] | undefined {
    const funds = this.users.get(userId)?.funds;
    if (!funds || funds.has(fundId)) return funds;
    this.watchers.set(fundId, (this.watchers.get(fundId) ?? new Set<string>()).add(userId));
    return funds.set(fundId, 0);
  }

  private unwatch(userId: string, fundId: string): void {
    this.users.get(userId)?.funds.delete(fundId);
    const watchers = this.watchers.get(fundId);
    if (!watchers?.delete(userId) || watchers.size > 0) return;
    this.watchers.delete(fundId);
    this.published.delete(fundId);
  }
}
