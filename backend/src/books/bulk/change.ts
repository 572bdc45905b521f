import {
  editedContent,
  editsBetween,
  msg,
  type BulkInput,
  type BulkResult,
  type Entry,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { Refusal, invalidField, notFound } from '../../common/errors';
import type { Caller } from '../../common/services';
import { categoriesOf } from '../../ledger/categories';
import type { Amendment } from '../../ledger/writer/changes';
import { changeTogether } from './together';

/** The writer would take a deleted category for none, as it must for a queued entry. */
async function nameOfCategory(tx: Reader, fundId: string, id: string): Promise<string> {
  const { name } = await categoriesOf(tx, fundId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => invalidField('set.categoryId', msg('Choose a category of this fund')));
  return name;
}

export function changeEntries(
  caller: Caller,
  fundId: string,
  { action, entries, set = {}, beforeOpening }: BulkInput,
): Promise<BulkResult> {
  const versions = new Map(entries.map(({ id, version }) => [id, version]));

  function amendmentsOf(entry: Entry | undefined): Amendment[] {
    if (!entry) throw notFound('entry');
    const which = { entryId: entry.id, version: versions.get(entry.id) ?? 0 };
    if (action === 'delete') return entry.deleted ? [] : [{ type: 'entry_deleted', ...which }];
    if (action === 'restore') return entry.deleted ? [{ type: 'entry_restored', ...which }] : [];
    if (entry.nature !== 'ordinary')
      throw new Refusal('invalid', msg('Moves and starting balances are edited one at a time.'), {
        extra: { entryId: entry.id },
      });
    const isAsAsked =
      Object.keys(editsBetween(entry, editedContent(entry, set, entry.authorId))).length === 0;
    return isAsAsked ? [] : [{ type: 'entry_changed', ...which, edits: { ...set, beforeOpening } }];
  }

  return changeTogether(caller, fundId, async (tx) => {
    const { categoryId, ...others } = set;
    const categoryName = categoryId && (await nameOfCategory(tx, fundId, categoryId));
    return {
      type: `bulk_${action}`,
      set: { ...others, categoryName },
      entryIds: [...versions.keys()],
      amendmentsOf,
    };
  });
}
