import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { imageForm } from '../../testing/client';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const canvas = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const small = await canvas(80, 60).jpeg().toBuffer();

let owner, fund, entry;
beforeEach(async () => {
  owner = await server.signUp();
  fund = await owner.createFund();
  entry = await owner.addEntry(fund);
});
const upload = (bytes, headers) => owner.post(`/entries/${entry.id}/receipts`, imageForm(bytes), headers);
const stored = async (bytes) => sharp((await owner.get(`/receipts/${(await upload(bytes)).body.id}`)).body);
const files = async () =>
  (await readdir(`${server.settings.dataDir}/media`, { recursive: true })).filter((name) =>
    name.endsWith('.jpg'),
  );

describe('what is stored', () => {
  test('a rotated 4000 × 3000 photo with a location is stored upright at 1200 × 1600, without metadata', async () => {
    const located = canvas(4000, 3000).withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    });
    const metadata = await (
      await stored(await located.withMetadata({ orientation: 6 }).jpeg().toBuffer())
    ).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect([metadata.exif, metadata.orientation, metadata.icc]).toEqual([undefined, undefined, undefined]);
  });

  test.each(['png', 'webp'])('a small transparent %s is not enlarged, and is on white', async (format) => {
    const image = await stored(await canvas(800, 600, '#00000000').toFormat(format).toBuffer());
    const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
    expect([info.width, info.height, ...data.subarray(0, 3)]).toEqual([800, 600, 255, 255, 255]);
  });

  test.each([
    ['text', async () => Buffer.from('not an image'), 415],
    ['nothing', async () => Buffer.alloc(0), 415],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
    ],
    ['a GIF', () => canvas(9, 9).gif().toBuffer(), 415],
    [
      'half a JPEG',
      async () =>
        (
          await sharp(randomBytes(270_000), { raw: { width: 300, height: 300, channels: 3 } })
            .jpeg()
            .toBuffer()
        ).subarray(0, 20_000),
      415,
    ],
    ['one byte over 5 MB', async () => Buffer.concat([small], 5 * 1024 * 1024 + 1), 413],
    ['over 50 megapixels', () => canvas(8000, 6251).png({ compressionLevel: 1 }).toBuffer(), 413],
  ])('%s is refused, and leaves no file', async (_name, make, status) => {
    const before = await files();
    expect((await upload(await make())).status).toBe(status);
    expect(await files()).toEqual(before);
  });

  test('exactly 5 MB is taken', async () => {
    expect((await upload(Buffer.concat([small], 5 * 1024 * 1024))).status).toBe(201);
  });
});

describe('the rules', () => {
  test('uploads sent together stop at five, and leave the version alone', async () => {
    const before = (await files()).length;
    const answers = await Promise.all(Array.from({ length: 8 }, () => upload(small)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 409, 409, 409]);
    expect(await owner.ok('GET', `/entries/${entry.id}`)).toMatchObject({
      version: 1,
      receipts: Array(5).fill({ status: 'uploaded' }),
    });
    expect(await files()).toHaveLength(before + 5);
  });

  test('a repeated upload or removal takes effect once, and shows once in the activity', async () => {
    const before = await files();
    const [adding, removing] = [{ 'idempotency-key': randomUUID() }, { 'idempotency-key': randomUUID() }];
    const [first, second] = await Promise.all([upload(small, adding), upload(small, adding)]);
    expect(second.body).toEqual(first.body);
    const remove = async () => (await owner.delete(`/receipts/${first.body.id}`, removing)).status;
    expect([await remove(), await remove()]).toEqual([204, 204]);
    const activity = await owner.listAll(`/funds/${fund.id}/activity`);
    expect(activity.slice(0, 3).map(({ event }) => event.type)).toEqual([
      'receipt_removed',
      'receipt_added',
      'entry_added',
    ]);
    expect(await files()).toEqual(before);
  });

  test("an upload's key names the receipt for its sender alone", async () => {
    const key = randomUUID();
    const { id } = (await upload(small, { 'idempotency-key': key })).body;
    const heir = await owner.admit(fund, await server.signUp('Bilal'));
    await owner.ok('POST', `/funds/${fund.id}/transfer`, { userId: heir.id });
    expect((await heir.delete(`/receipts/${key}`)).status).toBe(404);
    expect((await owner.delete(`/receipts/${key}`)).status).toBe(204);
    expect((await owner.get(`/receipts/${id}`)).status).toBe(404);
  });

  test('only a current member gets a receipt, and never by a token in the address', async () => {
    const path = `/receipts/${(await upload(small)).body.id}`;
    const member = await owner.admit(fund, await server.signUp('Bilal'), 'viewer');
    const { status, headers } = await member.get(path);
    expect([status, headers.get('content-type'), headers.get('cache-control')]).toEqual([
      200,
      'image/jpeg',
      'no-store',
    ]);
    await member.ok('DELETE', `/funds/${fund.id}/members/${member.id}`);
    expect((await member.get(path)).status).toBe(404);
    expect((await server.anonymous.get(`${path}?token=${owner.accessToken}`)).status).toBe(401);
  });

  test('deleting a fund deletes its files', async () => {
    const before = await files();
    await upload(small);
    await owner.ok('DELETE', `/funds/${fund.id}`);
    expect(await files()).toEqual(before);
  });
});
