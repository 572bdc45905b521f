import {
  LIMITS,
  LIVE_BEAT_MS,
  LIVE_UNAUTHENTICATED,
  liveHelloSchema,
  msg,
  type LiveHello,
  type LiveMessage,
} from '@fundbook/shared';
import type { FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import { createAuthenticator } from '../../accounts/sign-in/access-tokens';
import { Refusal } from '../../common/errors';
import { OPEN, type Api } from '../../common/http/api';
import { senderOf } from '../../common/http/senders';
import { Holdings } from '../../common/turns';
import type { Services } from '../../common/services';
import { LiveHub, type Listener } from './hub';

const HELLO_DEADLINE_MS = 5000;
/** A congregation behind one address reconnects together, but each says hello at once. */
const SILENT_PER_ADDRESS = 200;
const UNREAD_BYTES = 256 * 1024;
const CLOSE = { badMessage: 1008, tryAgain: 1013 };

function dropIfNotReading(socket: WebSocket): void {
  if (socket.bufferedAmount > UNREAD_BYTES) socket.terminate();
}

function send(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
  dropIfNotReading(socket);
}

/** Drops a connection that has not answered one ping by the time of the next. */
function keepAlive(socket: WebSocket): void {
  let hasAnswered = true;
  const timer = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
    send(socket, { type: 'beat' });
  }, LIVE_BEAT_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.once('close', () => clearInterval(timer));
}

function helloIn(message: string): LiveHello | undefined {
  try {
    return liveHelloSchema.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}

export function serveLive(api: Api, services: Services): void {
  const hub = new LiveHub(services);
  const authenticate = createAuthenticator(services);
  const [silentByAddress, byUser] = [new Holdings(), new Holdings()];
  api.addHook('onClose', () => hub.stop());

  async function admit(socket: WebSocket, { token, withChanges }: LiveHello): Promise<void> {
    const signIn = await authenticate(token);
    if (socket.readyState !== socket.OPEN) return;
    if (byUser.of(signIn.userId) >= LIMITS.liveConnections)
      return socket.close(CLOSE.tryAgain, `A user can have ${LIMITS.liveConnections} connections`);
    socket.once('close', byUser.take(signIn.userId));
    const listener: Listener = {
      ...signIn,
      withChanges,
      send: (message) => send(socket, message),
      close: (code) => socket.close(code),
    };
    hub.add(listener);
    socket.once('close', () => hub.remove(listener));
    keepAlive(socket);
  }

  function awaitHello(socket: WebSocket, request: FastifyRequest): void {
    const address = senderOf(request);
    if (silentByAddress.of(address) >= SILENT_PER_ADDRESS) return socket.close(CLOSE.tryAgain);
    const endSilence = silentByAddress.take(address);
    socket.once('close', endSilence).once('message', endSilence);
    const deadline = setTimeout(() => socket.close(LIVE_UNAUTHENTICATED), HELLO_DEADLINE_MS);
    socket.once('close', () => clearTimeout(deadline));
    // Each ping is answered, and the answers would pile up.
    socket.on('ping', () => dropIfNotReading(socket));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      // A client has nothing more to say.
      socket.on('message', () => socket.close(CLOSE.badMessage));
      const hello = helloIn(String(message));
      if (!hello) return socket.close(CLOSE.badMessage);
      admit(socket, hello).catch((error) =>
        socket.close(error instanceof Refusal ? LIVE_UNAUTHENTICATED : CLOSE.tryAgain),
      );
    });
  }

  api.route({
    method: 'GET',
    url: '/live',
    // Counted by address, the limit would turn away a congregation that reconnects together.
    config: { ...OPEN, rateLimit: false },
    schema: { hide: true },
    wsHandler: awaitHello,
    handler() {
      throw new Refusal(
        'invalid',
        msg('This address is a WebSocket. A proxy must pass on its Upgrade header.'),
      );
    },
  });
}
