import {
  inLanguage,
  toAmount,
  toHundredths,
  type Import,
  type ImportRowsQuery,
  type ImportSummary,
  type ImportedRow,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import * as z from 'zod';
import type { Reader } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import type { ImportRow } from '../../common/database/tables';
import { cursorNumber, cursorText, mapPage, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { loadMemberFundEvenIfHeld } from '../../ledger/fund-access';
import { loadMemberImport, requireUploader } from './access';
import type { FileRow } from './reading/file-row';
import { partsOf, rowsIn } from './storage/parts';
import { entriesAddedBy, keptSince, planOf, type StoredPlan } from './storage/records';
import { questionOf, reasonText } from './wording';

function toSummary(row: ImportRow, { counts, adding }: StoredPlan = planOf(row)): ImportSummary {
  const { id, fundId, authorId, fileName, createdAt, status } = row;
  return {
    id,
    fundId,
    authorId,
    fileName,
    createdAt,
    counts,
    adding,
    status: status === 'undoing' ? 'running' : status,
  };
}

export async function listImports(
  { db, userId, clock }: Caller,
  fundId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ImportSummary>> {
  const after = readCursor(cursor, z.tuple([cursorText, cursorText]));
  await loadMemberFundEvenIfHeld(db.direct, userId, fundId);
  const imports = db.direct
    .selectFrom('imports')
    .selectAll()
    .where('fundId', '=', fundId)
    .where((one) =>
      one('status', '!=', 'preview').or(
        one('authorId', '=', userId).and('updatedAt', '>=', keptSince(clock)),
      ),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const rows = await (
    after ? imports.where(pastCursor(['createdAt', 'id'], 'desc', after)) : imports
  ).execute();
  return mapPage(
    toPage(rows, limit, (last) => [last.createdAt, last.id]),
    (row) => toSummary(row),
  );
}

/** What an undo would meet among an import's entries. It visits them all, so it belongs on `db.scan`. */
export function surveyEntries(tx: Reader, row: ImportRow) {
  return entriesAddedBy(tx, row)
    .where('entries.deleted', '=', 0)
    .select(({ fn }) => [
      fn.countAll<bigint>().filterWhere('entries.version', '>', 1).as('edited'),
      fn.count<bigint>('entries.reconciliationId').as('reconciled'),
      fn.min<string | null>('entries.date').as('firstDay'),
    ])
    .executeTakeFirstOrThrow();
}

const failureSchema = z.record(z.string(), z.string());

export async function getImport(caller: Caller, id: string): Promise<Import> {
  const { db, userId, language } = caller;
  const { row, fund } = await db.read((tx) => loadMemberImport(tx, caller, id));
  const isPreview = row.status === 'preview';
  if (isPreview) requireUploader(caller, row);
  const plan = planOf(row);
  const names = (things: { name: string }[]) => things.map(({ name }) => name);
  const failure = failureSchema.parse(JSON.parse(row.failure ?? '{}'));
  const isUndoing = row.status === 'undoing';
  const mayBeEdited = row.status === 'done' && fund.revision > row.lastRevision;
  return {
    ...toSummary(row, plan),
    currency: fund.currency,
    reading: plan.reading,
    questions: inLanguage(language, () => plan.doubts.map(questionOf)),
    balanceAfter:
      isPreview && !fund.heldBy ? toAmount(fund.balance + toHundredths(plan.net)) : row.balanceAfter,
    makes: {
      categories: names(plan.makes.categories),
      people: names(plan.makes.people),
      places: names(plan.makes.places),
    },
    scheduledCount: plan.scheduledCount,
    sheets: plan.sheets,
    fileColumns: plan.fileColumns,
    runningBalance: row.authorId === userId ? plan.runningBalance : null,
    progress:
      isUndoing || row.status === 'running' ? { done: row.done, total: plan.adding.count, isUndoing } : null,
    editedCount: mayBeEdited ? Number((await db.scan((tx) => surveyEntries(tx, row))).edited) : 0,
    failure: failure[language?.code ?? 'en'] ?? failure.en ?? null,
  };
}

function toImportedRow(
  { line, status, reason, entry, text = null }: Omit<FileRow, 'text'> & { text?: string | null },
  currency: string,
): ImportedRow {
  const {
    kind = null,
    amount = null,
    date = null,
    beneficiary = null,
    note = null,
    invoiceNo = null,
  } = entry ?? {};
  const { categoryName = null, memberName = null } = entry ?? {};
  return {
    ...{ line, status, text, kind, amount, date, beneficiary, note, invoiceNo, categoryName, memberName },
    nature: entry?.nature ?? 'ordinary',
    product: entry?.lineItems?.[0]?.product ?? null,
    reason: reason ? reasonText(reason, currency) : null,
  };
}

export async function listImportRows(
  caller: Caller,
  id: string,
  { status, cursor, limit }: ImportRowsQuery,
): Promise<Page<ImportedRow>> {
  const [firstPage, afterLine] = readCursor(cursor, z.tuple([cursorNumber, cursorNumber])) ?? [0, -1];
  const found: (FileRow & { page: number })[] = [];
  const currency = await caller.db.scan(async (tx) => {
    const { row, fund } = await loadMemberImport(tx, caller, id);
    requireUploader(caller, row);
    const pages = partsOf(tx, fund.id, row.rowsId)
      .where('statuses', 'like', `%${status ?? ''}%`)
      .orderBy('position');
    for (let page = firstPage; found.length <= limit; page++) {
      const part = await pages.where('position', '>=', page).executeTakeFirst();
      if (!part) break;
      page = part.position;
      for (const one of rowsIn(part))
        if (one.line > afterLine && one.status === (status ?? one.status)) found.push({ ...one, page });
    }
    return fund.currency;
  });
  const page = toPage(found, limit, (last) => [last.page, last.line]);
  return inLanguage(caller.language, () => mapPage(page, (row) => toImportedRow(row, currency)));
}
