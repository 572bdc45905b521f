import { once } from 'node:events';
import { connect } from 'node:net';
import { vi } from 'vitest';

/** A bare connection, for what `fetch` refuses to send. */
export async function openRaw(origin) {
  const socket = connect(Number(new URL(origin).port), '127.0.0.1');
  let received = '';
  socket.on('data', (chunk) => (received += chunk)).on('error', () => {});
  await once(socket, 'connect');
  return {
    socket,
    /** Waits until the server has sent something that matches, and answers all that it sent. */
    until: (pattern) =>
      vi.waitUntil(() => pattern.test(received) && received, { timeout: 60_000, interval: 5 }),
  };
}

export function requestHead(line, headers = {}) {
  const lines = Object.entries({ host: 'localhost', ...headers }).map(([name, value]) => `${name}: ${value}`);
  return `${[`${line} HTTP/1.1`, ...lines].join('\r\n')}\r\n\r\n`;
}

/** Sends the text as it is, and answers the status and JSON body of the reply. */
export async function sendRaw(origin, text) {
  const { socket, until } = await openRaw(origin);
  socket.write(text);
  const [head, body] = (await until(/\r\n\r\n.*\}$/s)).split('\r\n\r\n');
  socket.destroy();
  return { status: Number(head.split(' ')[1]), body: JSON.parse(body) };
}
