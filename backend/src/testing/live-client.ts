import { once } from 'node:events';
import { vi } from 'vitest';
import WebSocket from 'ws';

/** Opens the live connection and says hello. `closed` resolves to the close code. */
export async function openLive(origin, token) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  const heard = (expected) =>
    vi.waitUntil(
      () =>
        messages.find((message) => Object.entries(expected).every(([key, value]) => message[key] === value)),
      {
        timeout: 20_000,
        interval: 5,
      },
    );
  return { socket, messages, closed, heard };
}

export async function watchLive(origin, person) {
  const live = await openLive(origin, person.accessToken);
  await live.heard({ type: 'ready' });
  return live;
}
