import { authRoutes, t, type SignedIn } from '@fundbook/shared';
import type { AxiosRequestConfig } from 'axios';
import { createApi, type Send } from './calls';
import { RequestFailure, hasCode } from './failure';
import { createTransport, type TransportOptions } from './transport';

export interface Tokens {
  accessToken: string | null;
  refreshToken: string | null;
}

export interface ConnectionOptions extends TransportOptions {
  userId: string;
  tokens: Tokens;
  /** Awaited before the new tokens are used. */
  onRenewed(signedIn: SignedIn): Promise<void>;
  /** The server refused to renew. An unreachable server never causes this. */
  onEnded(how: { isDeleted: boolean }): void;
}

const ended = () => new RequestFailure('unauthenticated', t('Sign in to continue.'));

/** One account's way to the server. It never sends as anyone else, and sends nothing once closed. */
export class Connection {
  readonly api = createApi((config) => this.sendSignedIn(config));
  private readonly send: Send;
  private tokens: Tokens;
  private renewal: Promise<string> | undefined;
  private isClosed = false;

  constructor(private readonly options: ConnectionOptions) {
    this.send = createTransport(options);
    this.tokens = options.tokens;
  }

  get refreshToken(): string | null {
    return this.tokens.refreshToken;
  }

  close(): void {
    this.isClosed = true;
  }

  /** The access token, renewed first if there is none or it is the one just refused. Callers share one renewal. */
  async accessToken(refused?: string): Promise<string> {
    if (this.isClosed) throw ended();
    const current = this.tokens.accessToken;
    if (current && current !== refused && !this.renewal) return current;
    return (this.renewal ??= this.renew().finally(() => (this.renewal = undefined)));
  }

  private async sendSignedIn(config: AxiosRequestConfig): Promise<unknown> {
    const send = (token: string) =>
      this.send({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });
    const token = await this.accessToken();
    try {
      return await send(token);
    } catch (error) {
      if (!hasCode(error, 'unauthenticated')) throw error;
      return send(await this.accessToken(token));
    }
  }

  private async renew(): Promise<string> {
    try {
      const body = { refreshToken: this.refreshToken ?? undefined, userId: this.options.userId };
      const data = await createApi(this.send).call(authRoutes.refresh, { body });
      // Tabs share one cookie, and another tab may have signed in as someone else.
      if (this.isClosed || data.user.id !== this.options.userId) throw ended();
      await this.options.onRenewed(data);
      this.tokens = data;
      return data.accessToken;
    } catch (error) {
      if (hasCode(error, 'unauthenticated') && !this.isClosed) {
        this.close();
        this.options.onEnded({ isDeleted: error.body?.accountDeleted === true });
      }
      throw error;
    }
  }
}
