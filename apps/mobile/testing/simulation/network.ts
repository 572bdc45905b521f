import { setImmediate as nextTurn } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { createAuthenticator } from '../../../../backend/src/accounts/sign-in/access-tokens';
import { LiveHub } from '../../../../backend/src/sync/live/hub';
import { cannedError } from '../simulated-device';

/**
 * A network to the real server in which nothing moves by itself. Each request, reply and live message waits
 * until `tick` picks it by the dice, and time is faked, so that a seed gives the same run every time.
 */
export function scriptedNetwork(server, roll) {
  const hub = new LiveHub(server.services);
  const authenticate = createAuthenticator(server.services);
  const inTransit = [];
  const sockets = [];
  const network = { isFaulty: false, adapter, tick };
  const goesWrong = (percent) => network.isFaulty && roll(100) < percent;

  async function serve(config) {
    const query = config.params ? `?${config.paramsSerializer.serialize(config.params)}` : '';
    const request = {
      method: config.method,
      url: `/api${config.url}${query}`,
      headers: { ...config.headers.toJSON() },
      body: config.data,
    };
    const reply = await server.app.inject(request);
    return { config, status: reply.statusCode, headers: reply.headers, data: reply.body };
  }

  function adapter(config) {
    return new Promise((resolve, reject) =>
      inTransit.push(async () => {
        if (goesWrong(8)) return reject(new Error('The request was dropped'));
        if (goesWrong(4)) return resolve(cannedError(config, 503, 'unavailable'));
        const reply = await serve(config);
        inTransit.push(() => {
          if (goesWrong(15)) reject(new Error('The reply was lost'));
          else resolve(goesWrong(5) ? cannedError(config, 500, 'internal') : reply);
        });
      }),
    );
  }

  class ScriptedSocket {
    unread = [];
    deliveries = [];
    constructor() {
      sockets.push(this);
      inTransit.push(() => (goesWrong(50) ? this.onclose?.({ code: 1006 }) : this.onopen?.()));
    }
    send(hello) {
      const { token, withChanges } = JSON.parse(hello);
      inTransit.push(async () => {
        this.listener = {
          ...(await authenticate(token)),
          withChanges,
          send: (message) => this.receive(message),
        };
        if (this.onmessage) hub.add(this.listener);
      });
    }
    receive(message) {
      this.unread.push(JSON.stringify(message));
      this.deliveries.push(() =>
        goesWrong(10) ? this.onclose?.({ code: 1006 }) : this.onmessage?.({ data: this.unread.shift() }),
      );
    }
    close() {
      if (this.listener) hub.remove(this.listener);
    }
  }

  async function tick() {
    const [next] = roll(8) ? inTransit.splice(roll(inTransit.length || 1), 1) : [];
    if (next) await next();
    else vi.advanceTimersByTime(roll(1500));
    // The hub works a turn after the commit.
    for (let turn = 0; turn < 3; turn++) await nextTurn();
    // It tells members in the order of their random ids.
    for (const { deliveries } of sockets) inTransit.push(...deliveries.splice(0));
  }

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], now: Date.now() - 24 * 3_600_000 });
  vi.spyOn(Math, 'random').mockImplementation(() => roll(1000) / 1000);
  vi.stubGlobal('WebSocket', ScriptedSocket);
  network.close = () => {
    vi.useRealTimers();
    vi.restoreAllMocks();
    return hub.stop();
  };
  onTestFinished(network.close);
  return network;
}
