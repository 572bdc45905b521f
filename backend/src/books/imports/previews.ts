import {
  NO_FLOW,
  msg,
  netOf,
  personFinder,
  readingPatch,
  toAmount,
  toHundredths,
  type Import,
  type ReadingPatch,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { instantFrom } from '../../common/clock';
import type { ImportRow } from '../../common/database/tables';
import { Refusal, invalidField } from '../../common/errors';
import { createOnce } from '../../common/request-keys';
import { fingerprint } from '../../common/secrets';
import type { Caller } from '../../common/services';
import { loadMemberFund, lockFund, requirePermission } from '../../ledger/fund-access';
import { sumsByKey } from '../../ledger/totals/kept-totals';
import { changedMeanwhile, loadMemberImport, loadOwnImport, requirePreview, requireUploader } from './access';
import { UnreadableFile, tidyText } from './cells/table';
import type { Books } from './planning/books';
import type { Plan } from './planning/plan-schema';
import { withChosenColumns } from './reading/choices';
import { shortened } from './reading/file-row';
import { getImport } from './reads';
import { openArchive, readBooks } from './storage/archive';
import { BundleWriter, discardBundles, loadFile } from './storage/parts';
import { planOf, type StoredPlan } from './storage/records';
import { removePreview, removeSurplusPreviews } from './storage/sweep';
import { planOnThread } from './thread/client';
import { refusalOf } from './wording';

/** Each holds a file in memory while it waits for the thread. */
const READINGS_PER_USER = 6;
const LONGEST_NAME = 120;
const underWay = new Set<{ userId: string }>();

async function asOneOfFew<T>({ userId }: Caller, work: () => Promise<T>): Promise<T> {
  if ([...underWay].filter((slot) => slot.userId === userId).length >= READINGS_PER_USER) {
    const message = msg('Too many files at once: the limit is {most}. Wait for one to be read.', {
      most: READINGS_PER_USER,
    });
    throw new Refusal('rate_limited', message, { retryAfterSeconds: 5 });
  }
  const slot = { userId };
  underWay.add(slot);
  return work().finally(() => underWay.delete(slot));
}

function chosenPlace({ places, people }: Books, { placeId }: ReadingPatch): string | undefined {
  if (!placeId) return undefined;
  const place = places.find(({ id, retired }) => id === placeId && !retired) ?? personFinder(people)(placeId);
  if (!place) throw invalidField('placeId', msg('Choose a place of this fund'));
  return place.id;
}

async function compareBalances(
  { db, userId }: Caller,
  fundId: string,
  { closing, net, reading }: Plan,
): Promise<StoredPlan['runningBalance']> {
  // It also makes sure that no job took the fund while its entries were being read.
  const sums = await db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    return closing && sumsByKey(tx, fundId, 'place', { to: closing.date });
  });
  const inBooks = toAmount(netOf(sums?.get(reading.placeId) ?? NO_FLOW) + toHundredths(net));
  return closing && { ...closing, inBooks, agrees: inBooks === closing.inFile };
}

type Planned = Pick<
  ImportRow,
  | 'plan'
  | 'chosen'
  | 'rowsId'
  | 'headingsHash'
  | 'sinceRevision'
  | 'firstDay'
  | 'lastDay'
  | 'balanceAfter'
  | 'updatedAt'
>;

/** Reads the file against the fund as it is now, and stores its rows. They are dropped again unless `keep` answers true. */
async function planFile(
  caller: Caller,
  { id, fundId }: Pick<ImportRow, 'id' | 'fundId'>,
  bytes: Buffer,
  chosen: ReadingPatch,
  keep: (planned: Planned) => Promise<boolean>,
): Promise<void> {
  const { db, userId, clock } = caller;
  const { fund, books } = await db.scan(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    return { fund, books: await readBooks(tx, fund) };
  });
  const request = {
    importId: id,
    bytes,
    books,
    chosen: { ...chosen, placeId: chosenPlace(books, chosen) },
    today: instantFrom(clock).slice(0, 10),
  };
  const rows = new BundleWriter(caller, fundId);
  let isKept = false;
  try {
    const { plan, headings } = await planOnThread(request, {
      ...openArchive(db, fundId),
      store: ({ data, statuses }) => rows.add(data, statuses),
    });
    const stored: StoredPlan = { ...plan, runningBalance: await compareBalances(caller, fundId, plan) };
    isKept = await keep({
      plan: JSON.stringify(stored),
      chosen: JSON.stringify(chosen),
      rowsId: rows.id,
      headingsHash: fingerprint(headings),
      sinceRevision: fund.revision,
      firstDay: plan.adding.from,
      lastDay: plan.adding.to,
      balanceAfter: toAmount(fund.balance + toHundredths(plan.net)),
      updatedAt: instantFrom(clock),
    });
  } catch (error) {
    throw error instanceof UnreadableFile ? refusalOf(error.fault) : error;
  } finally {
    if (!isKept) await discardBundles(caller, fundId, [rows.id]);
  }
}

/** `receive` is called only once the caller is known to have the right. */
export function previewFile(
  caller: Caller,
  fundId: string,
  receive: () => Promise<{ name: string; bytes: Buffer }>,
  chosen: ReadingPatch = {},
): Promise<Import> {
  return asOneOfFew(caller, async () => {
    requirePermission('importEntries', await loadMemberFund(caller.db.direct, caller.userId, fundId));
    const { name, bytes } = await receive();
    const file = new BundleWriter(caller, fundId);
    const fresh = {
      id: randomUUID(),
      fundId,
      authorId: caller.userId,
      fileId: file.id,
      sizeBytes: bytes.length,
    };
    const fileName = shortened(tidyText(name), LONGEST_NAME);
    let id = '';
    try {
      await planFile(caller, fresh, bytes, chosen, async (planned) => {
        await file.addFile(bytes);
        id = await createOnce(
          caller,
          async (_tx, made) => made,
          async (tx) => {
            requirePermission('importEntries', await lockFund(tx, caller, fundId));
            const unwritten = { status: 'preview', done: 0, lastRevision: 0, corrections: '[]' } as const;
            await tx
              .insertInto('imports')
              .values({ ...fresh, ...planned, ...unwritten, fileName, createdAt: planned.updatedAt })
              .execute();
            return fresh.id;
          },
        );
        return id === fresh.id;
      });
    } finally {
      if (id !== fresh.id) await discardBundles(caller, fundId, [file.id]);
    }
    await removeSurplusPreviews(caller, caller.userId);
    return getImport(caller, id);
  });
}

/** What was chosen for one sheet says nothing of another. */
function withPatch(row: ImportRow, patch: ReadingPatch): ReadingPatch {
  const { reading, fileColumns } = planOf(row);
  const earlier = readingPatch.parse(JSON.parse(row.chosen));
  if (patch.sheet !== undefined && patch.sheet !== reading.sheet)
    return { placeId: earlier.placeId, encoding: earlier.encoding, ...patch };
  if (!patch.columns) return { ...earlier, ...patch };
  const [role] = Object.entries(patch.columns).find(([, index]) => (index ?? 0) >= fileColumns.length) ?? [];
  if (role) throw invalidField(`columns.${role}`, msg('This file has no such column'));
  return { ...earlier, ...patch, columns: withChosenColumns(reading.columns, patch.columns) };
}

/** Reads a preview's file again, with these changes to its reading. */
export function replan(caller: Caller, row: ImportRow, patch: ReadingPatch): Promise<void> {
  return asOneOfFew(caller, async () => {
    const bytes = await loadFile(caller.db.direct, row.fundId, row.fileId);
    if (bytes.length !== row.sizeBytes) throw changedMeanwhile();
    await planFile(caller, row, bytes, withPatch(row, patch), async (planned) => {
      const { numUpdatedRows } = await caller.db.write((tx) =>
        tx
          .updateTable('imports')
          .set(planned)
          .where('id', '=', row.id)
          .where('status', '=', 'preview')
          .where('rowsId', '=', row.rowsId)
          .executeTakeFirstOrThrow(),
      );
      if (!numUpdatedRows) throw changedMeanwhile();
      return true;
    });
    await discardBundles(caller, row.fundId, [row.rowsId]);
  });
}

export async function changeReading(caller: Caller, id: string, patch: ReadingPatch): Promise<Import> {
  const { row } = await loadOwnImport(caller.db.direct, caller, id);
  requirePreview(row);
  await replan(caller, row, patch);
  return getImport(caller, id);
}

export async function discardPreview(caller: Caller, id: string): Promise<void> {
  const { row } = await loadMemberImport(caller.db.direct, caller, id);
  requireUploader(caller, row);
  requirePreview(row);
  await removePreview(caller, row);
}
