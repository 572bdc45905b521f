import type { Connection } from '@fundbook/api-client';
import { LIVE_BEAT_MS, LIVE_UNAUTHENTICATED, liveMessageSchema, type LiveMessage } from '@fundbook/shared';

const LONGEST_WAIT_MS = 10_000;
const OPENING_DEADLINE_MS = 10_000;

/** Keeps the server's live connection open, and comes back by itself when it drops or falls silent. */
export class LiveConnection {
  private socket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private state: 'waiting' | 'connecting' | 'ready' | 'stopped' = 'waiting';
  private failures = 0;
  private refusedToken: string | undefined;

  constructor(
    private readonly origin: string,
    private readonly connection: Connection,
    private readonly hear: (message: LiveMessage) => void,
    /** The connection could not be made, or was lost. */
    private readonly onDown: () => void,
  ) {}

  /** Connects now unless it already is. */
  wake(): void {
    if (this.state === 'waiting') void this.connect();
  }

  /** For when the network has changed under a socket that has not noticed. */
  restart(): void {
    if (this.state === 'ready') this.drop();
    this.wake();
  }

  stop(): void {
    this.drop();
    this.state = 'stopped';
  }

  private async connect(): Promise<void> {
    this.drop();
    this.state = 'connecting';
    const token = await this.connection.accessToken(this.refusedToken).catch(() => undefined);
    if (this.state !== 'connecting') return;
    if (!token) return this.retryLater();

    const socket = new WebSocket(`${this.origin.replace(/^http/, 'ws')}/api/live`);
    this.socket = socket;
    this.giveUpAfter(OPENING_DEADLINE_MS);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token, withChanges: true }));
    socket.onmessage = ({ data }) => {
      this.state = 'ready';
      this.failures = 0;
      this.giveUpAfter(2 * LIVE_BEAT_MS + OPENING_DEADLINE_MS);
      // What a newer server says in other words is caught up with as after a new connection.
      this.hear(liveMessageSchema.catch({ type: 'ready' }).parse(JSON.parse(data)));
    };
    // A close event always follows.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (code === LIVE_UNAUTHENTICATED) this.refusedToken = token;
      this.retryLater();
    };
  }

  private giveUpAfter(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.retryLater(), ms);
  }

  /** The spread keeps every device from coming back in the same instant after a restart. */
  private retryLater(): void {
    this.drop();
    const wait = Math.min(250 * 2 ** this.failures++, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
    this.timer = setTimeout(() => this.wake(), wait);
    this.onDown();
  }

  private drop(): void {
    clearTimeout(this.timer);
    this.state = 'waiting';
    if (!this.socket) return;
    this.socket.onclose = this.socket.onmessage = this.socket.onopen = null;
    this.socket.close();
    this.socket = undefined;
  }
}
