import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Signals } from './database';

export const SIGNAL_CHANNEL = 'fundbook';
const RETRY_MS = 500;

/** Hears every process's signals, its own too, until the returned function is called. */
export async function listenForSignals(settings: pg.ClientConfig, signals: Signals, log: FastifyBaseLogger) {
  let isStopped = false;
  let retry: NodeJS.Timeout | undefined;
  let client: pg.Client;

  async function connect() {
    client = new pg.Client(settings);
    client.on('error', (err) => log.warn({ err }, 'lost the connection that hears live changes'));
    client.on('notification', ({ payload = '' }) => signals.emit('signal', JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', reconnectSoon);
  }

  function reconnectSoon() {
    if (isStopped) return;
    retry = setTimeout(
      () => connect().then(() => signals.emit('signal', { type: 'missed' }), reconnectSoon),
      RETRY_MS,
    );
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
