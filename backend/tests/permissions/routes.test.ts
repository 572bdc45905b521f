import { subscribe } from 'node:diagnostics_channel';
import { beforeAll, describe, expect, test } from 'vitest';
import { serverForTests } from '../../src/testing/server';
import { outcome } from '../../src/testing/sharing';
import { newCast, newScene, pathOf, valueIn } from './testing/scene';
import { CALLERS, REFUSALS, TABLE } from './testing/table';

// Heard from Fastify itself, so that a route hidden from the OpenAPI page still needs a row.
const registered = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const one of [method].flat()) registered.add(`${one} ${url.replace(/^\/api/, '')}`);
  }),
);
/** HEAD runs a GET's handler, `/*` is the 404, `/docs` and `/.well-known` are static, and the live connection has its own tests. */
const NEEDS_NO_ROW = /^HEAD |^\w+ \/\*$|^GET \/(docs|\.well-known)\b|^GET \/live$/;

const server = serverForTests();

test('every route has a row in permissions/testing/table.ts, and every row a route', () => {
  const routes = [...registered].filter((route) => !NEEDS_NO_ROW.test(route));
  expect([...new Set(TABLE.map(([route]) => route))].sort()).toEqual(routes.sort());
});

function expectNoSecrets(scene, caller, { body }) {
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  for (const person of scene.people) if (person !== caller) expect(text).not.toContain(person.identifier);
  if (caller !== scene.owner) expect(text).not.toContain(scene.code);
  if (caller === scene.former) expect(text).not.toContain(scene.fund.id);
}

describe.each(['active', 'archived'])('on an %s fund', (status) => {
  const rows = TABLE.map(([route, active, archived, request = {}]) => ({
    title: request.about ? `${route}, ${request.about}` : route,
    cells: (status === 'active' || archived === 'same' ? active : archived).split(' '),
    route,
    request,
  }));
  let cast, scene;
  beforeAll(async () => {
    cast = await newCast(server);
    scene = await newScene(cast, status);
  });

  test.each(rows)('$title', async ({ route, cells, request }) => {
    const [method, pattern] = route.split(' ');
    const outcomes = {};
    // Those who end their accounts do so in a scene of their own, one after another.
    const ownScene = request.endsAccounts && (await newScene(await newCast(server), status));

    for (const name of CALLERS) {
      const here = ownScene || scene;
      const path = await pathOf(here, pattern, request);
      const answer = await here[name].send(method, path, await valueIn(here, request.body));
      outcomes[name] = outcome(answer);
      expectNoSecrets(here, here[name], answer);
      if (method === 'GET' || (await scene.isUntouched())) continue;
      scene = await newScene(cast, status);
      expect(answer.status, `${name} was refused, yet the fund changed`).toBeLessThan(300);
    }
    expect(outcomes).toEqual(
      Object.fromEntries(cells.map((cell, index) => [CALLERS[index], REFUSALS[cell] ?? cell])),
    );
  });
});
