import { LIMITS } from '@fundbook/shared';
import { beforeEach, expect, test } from 'vitest';
import { imageForm } from '../../testing/client';
import { samplePdf } from '../../testing/pdfs';
import { plainPhoto } from '../../testing/market';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
let owner, entry;
beforeEach(async () => {
  owner = await server.signUp();
  entry = await owner.addEntry(await owner.createFund());
});

/** The file's name and type are not what decides. */
const attach = (bytes, type = 'text/html') =>
  owner.post(`/entries/${entry.id}/receipts`, imageForm(bytes, type));

test('a PDF comes back as it was sent, only to members, and only as a download', async () => {
  const { status, body: receipt } = await attach(samplePdf());
  expect([status, receipt]).toMatchObject([
    201,
    { contentType: 'application/pdf', sizeBytes: samplePdf().length },
  ]);
  await attach(await plainPhoto(), 'application/pdf');
  const { receipts } = await owner.ok('GET', `/entries/${entry.id}`);
  expect(receipts.map(({ contentType }) => contentType)).toEqual(['application/pdf', 'image/jpeg']);

  const { body, headers } = await owner.get(`/receipts/${receipt.id}`);
  expect(body).toEqual(samplePdf());
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="receipt.pdf"',
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect((await (await server.signUp()).get(`/receipts/${receipt.id}`)).status).toBe(404);
  await owner.ok('DELETE', `/receipts/${receipt.id}`);
  expect(await server.services.media.get(receipt.storageKey)).toBeUndefined();
});

test('PDFs share the limits of photos', async () => {
  const spare = LIMITS.imageBytes - samplePdf().length;
  expect((await attach(samplePdf(spare + 1))).body.error).toEqual({
    code: 'too_large',
    message: 'A receipt can be at most 5 MB.',
  });
  const withMark = Buffer.from(`\ufeff\r\n${samplePdf()}`);
  for (const bytes of [samplePdf(spare), withMark, samplePdf(), await plainPhoto(), await plainPhoto()])
    expect((await attach(bytes)).status).toBe(201);
  expect((await attach(samplePdf())).body.error.code).toBe('too_many_receipts');
});

test.each([
  ['cut short', samplePdf().subarray(0, 100), 'This PDF is incomplete'],
  ['inside a web page', Buffer.from(`<script>alert(1)</script>${samplePdf()}`), 'not a readable'],
])('a PDF %s is refused', async (_, bytes, message) => {
  expect((await attach(bytes, 'application/pdf')).body.error).toEqual({
    code: 'unsupported_type',
    message: expect.stringContaining(message),
  });
});
