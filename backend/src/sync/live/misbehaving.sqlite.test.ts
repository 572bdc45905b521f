import { LIVE_BEAT_MS } from '@fundbook/shared';
import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { watchLive } from '../../testing/live-client';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
afterEach(() => vi.useRealTimers());

async function closeCodeAfter(act) {
  const socket = new WebSocket(`${server.origin.replace('http', 'ws')}/api/live`);
  await once(socket, 'open');
  act(socket);
  return (await once(socket, 'close'))[0];
}

const serversEnd = () => [...server.app.websocketServer.clients].at(-1);

test('a connection that never signs in is closed', async () => {
  expect(await closeCodeAfter(() => {})).toBe(4401);
});

test.each([
  ['no JSON', '{', 1008],
  ['null', 'null', 1008],
  ['deep nesting', '['.repeat(2000) + ']'.repeat(2000), 1008],
  ['a token that is no text', '{"type":"auth","token":1e999}', 1008],
  ['a token with NUL and half a pair', '{"type":"auth","token":"\\u0000\\ud800"}', 4401],
  ['bytes that are no UTF-8', Buffer.from([0xff, 0xfe]), 1007],
  ['an oversized frame', 'x'.repeat(5000), 1009],
])('a first message of %s closes the connection', async (_, message, code) => {
  expect(await closeCodeAfter((socket) => socket.send(message, { binary: false }))).toBe(code);
});

test('a second message closes the connection', async () => {
  const live = await watchLive(server.origin, await server.signUp());
  live.socket.send('{}');
  expect(await live.closed).toBe(1008);
});

test('a connection that stops reading is dropped at the second beat, and one that reads stays', async () => {
  const person = await server.signUp();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const attentive = await watchLive(server.origin, person);
  const answered = once(serversEnd(), 'pong');
  const deaf = await watchLive(server.origin, person);
  deaf.socket.pause();

  vi.advanceTimersByTime(LIVE_BEAT_MS);
  await answered;
  vi.advanceTimersByTime(LIVE_BEAT_MS);
  deaf.socket.resume();
  expect(await deaf.closed).toBe(1006);
  vi.useRealTimers();
  expect(await attentive.heard({ fundId: (await person.createFund()).id })).toBeTruthy();
});

test('a connection that pings and reads no answers is dropped before they pile up', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { socket } = await watchLive(server.origin, await server.signUp());
  const end = serversEnd();
  socket.on('error', () => {}).pause();
  for (let burst = 0; burst < 500 && end.readyState === end.OPEN; burst++) {
    for (let count = 0; count < 1000; count++) socket.ping(Buffer.alloc(125));
    await new Promise((resolve) => socket.ping('', true, resolve));
  }
  expect(end.readyState).not.toBe(end.OPEN);
  socket.terminate();
});
