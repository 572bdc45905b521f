import type { WebsocketPluginOptions } from '@fastify/websocket';
import { IncomingMessage } from 'node:http';

const options = {
  maxPayload: 4096,
  // How long a peer has to answer our closing. A phone that has lost its network never does.
  closeTimeout: 2000,
};

export const LIVE_SOCKET_SETTINGS: WebsocketPluginOptions = {
  options,
  errorHandler(err, socket, request) {
    request.log.debug({ err }, 'dropped a live connection');
    socket.terminate();
  },
};

/**
 * Node hands every request with an Upgrade header to the WebSocket server, and some HTTP clients offer HTTP/2
 * that way on each call. Node 20 has no setting for it, but it obeys this property.
 */
export class LiveOnlyUpgrade extends IncomingMessage {
  declare private asksForUpgrade: boolean;

  get upgrade(): boolean {
    return this.asksForUpgrade && this.method === 'GET' && this.url?.split('?')[0] === '/api/live';
  }

  set upgrade(asks: boolean) {
    this.asksForUpgrade = asks;
  }
}
