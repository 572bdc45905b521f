import { msg, type EntryContent } from '@fundbook/shared';
import { invalidField } from '../../common/errors';
import { pairKey, type Batch } from './batch';

/** Refuses a category or member from outside the fund, and finds their names. A deleted category becomes none. */
export function resolveReferences(batch: Batch, fundId: string, authorId: string, content: EntryContent) {
  const member = batch.members.get(pairKey(fundId, content.memberId));
  if (!member) throw invalidField('memberId', msg('Choose a member of this fund'));
  const named = batch.categories.get(content.categoryId ?? '');
  if (content.categoryId && named?.fundId !== fundId)
    throw invalidField('categoryId', msg('Choose a category of this fund'));
  const category = named?.nameKey === null ? undefined : named;
  return {
    content: { ...content, categoryId: category?.id ?? null },
    names: {
      authorName: batch.members.get(pairKey(fundId, authorId))?.name ?? '',
      memberName: member.name,
      categoryName: category?.name ?? null,
    },
  };
}
