// A file and its rows are kept in the database, in parts. So they are private, in every backup, and within reach of
// every server process. A bundle is the parts of one file, or of one reading of it.
import * as z from 'zod';
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { instantFrom } from '../../../common/clock';
import type { Reader } from '../../../common/database/database';
import type { Caller, Services } from '../../../common/services';
import { countInFund } from '../../../ledger/storage';
import { fileRowSchema, type FileRow } from '../reading/file-row';

const FILE_PART_BYTES = 384 * 1024;
const PARTS_DELETED_AT_ONCE = 4;

export class BundleWriter {
  readonly id = randomUUID();
  private parts = 0;

  constructor(
    private readonly caller: Caller,
    private readonly fundId: string,
  ) {}

  async add(data: string, statuses = ''): Promise<void> {
    const { db, clock, userId } = this.caller;
    const part = {
      bundleId: this.id,
      position: this.parts++,
      fundId: this.fundId,
      createdAt: instantFrom(clock),
    };
    await db.write(async (tx) => {
      await countInFund(tx, this.fundId, Buffer.byteLength(data), userId);
      await tx
        .insertInto('importParts')
        .values({ ...part, statuses, data })
        .execute();
    });
    await nextTurn();
  }

  async addFile(bytes: Buffer): Promise<void> {
    for (let start = 0; start < bytes.length; start += FILE_PART_BYTES)
      await this.add(bytes.toString('base64', start, start + FILE_PART_BYTES));
  }
}

export const partsOf = (tx: Reader, fundId: string, bundleId: string | null) =>
  tx
    .selectFrom('importParts')
    .select(['position', 'data'])
    .where('fundId', '=', fundId)
    .where('bundleId', '=', bundleId ?? '')
    .limit(1);

export async function loadFile(tx: Reader, fundId: string, bundleId: string | null): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (;;) {
    const part = await partsOf(tx, fundId, bundleId).where('position', '=', parts.length).executeTakeFirst();
    if (!part) return Buffer.concat(parts);
    parts.push(Buffer.from(part.data, 'base64'));
    await nextTurn();
  }
}

const pageSchema = z.array(fileRowSchema);
export const rowsIn = ({ data }: { data: string }): FileRow[] => pageSchema.parse(JSON.parse(data));

export async function discardBundles(
  { db }: Services,
  fundId: string,
  bundleIds: (string | null)[],
): Promise<void> {
  for (const bundleId of bundleIds.filter((id) => id !== null)) {
    for (let deleted = PARTS_DELETED_AT_ONCE; deleted === PARTS_DELETED_AT_ONCE; await nextTurn()) {
      deleted = await db.write(async (tx) => {
        const parts = await tx
          .deleteFrom('importParts')
          .where('fundId', '=', fundId)
          .where('bundleId', '=', bundleId)
          .where(
            'position',
            'in',
            partsOf(tx, fundId, bundleId).clearSelect().select('position').limit(PARTS_DELETED_AT_ONCE),
          )
          .returning(({ fn }) => fn('octet_length', ['data']).as('bytes'))
          .execute();
        await countInFund(
          tx,
          fundId,
          parts.reduce((sum, { bytes }) => sum - Number(bytes), 0),
        );
        return parts.length;
      });
    }
  }
}
