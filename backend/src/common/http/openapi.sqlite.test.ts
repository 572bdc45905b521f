import { expect, test } from 'vitest';
import { operationsIn } from '../../testing/odd-requests';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const readDocument = () => server.anonymous.ok('GET', '/openapi.json');

test('uploads, downloads, line items and empty replies have their shapes', async () => {
  const { paths } = await readDocument();
  const file = { type: 'string', format: 'binary' };
  expect(paths['/entries/{id}/receipts'].post.requestBody.content).toEqual({
    'multipart/form-data': { schema: { type: 'object', properties: { file }, required: ['file'] } },
  });
  expect(paths['/receipts/{id}'].get.responses[200].content).toEqual({
    'image/jpeg': { schema: file },
    'application/pdf': { schema: file },
  });
  expect(paths['/receipts/{id}'].delete.responses[204]).toEqual({ description: 'Done' });
  const { lineItems } =
    paths['/funds/{id}/entries'].post.requestBody.content['application/json'].schema.properties;
  expect(lineItems.anyOf[0]).toMatchObject({
    maxItems: 200,
    items: { required: ['product', 'qty', 'unitPrice'] },
  });
});

test('every route has a summary, and needs a token unless the document says otherwise', async () => {
  const operations = operationsIn(await readDocument());
  expect(operations.filter(({ summary, tags }) => !summary || !tags)).toEqual([]);
  for (const { method, path } of operations.filter(({ security }) => !security)) {
    expect((await server.anonymous.send(method, path.replace(/\{\w+\}/g, 'x'))).status, path).toBe(401);
  }
  expect(operations.filter(({ security }) => security).map(({ path }) => path.split('/')[1])).toEqual([
    'health',
    'view',
    ...Array(5).fill('auth'),
  ]);
});
