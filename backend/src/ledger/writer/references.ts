import { NO_PERSON, msg, sharesUnder, type EntryContent } from '@fundbook/shared';
import { invalidField } from '../../common/errors';
import { pairKey, type Batch } from './batch';

const NOBODY = { id: NO_PERSON, name: '' };

/** Refuses a category or person from outside the fund, and finds their names. A deleted category becomes none. */
export function resolveReferences(batch: Batch, fundId: string, authorId: string, content: EntryContent) {
  const person =
    content.memberId === NO_PERSON ? NOBODY : batch.people.get(pairKey(fundId, content.memberId));
  if (!person) throw invalidField('memberId', msg('Choose a person in this fund'));
  const named = batch.categories.get(content.categoryId ?? '');
  if (content.categoryId && named?.fundId !== fundId)
    throw invalidField('categoryId', msg('Choose a category of this fund'));
  const category = named?.nameKey === null ? undefined : named;
  function ownIdOfSharer(id: string): string {
    const sharer = batch.people.get(pairKey(fundId, id));
    if (sharer) return sharer.id;
    const index = content.shares.findIndex(({ personId }) => personId === id);
    throw invalidField(`shares.${index}.personId`, msg('Choose a person in this fund'));
  }
  return {
    content: {
      ...content,
      shares: sharesUnder(ownIdOfSharer, content),
      memberId: person.id,
      categoryId: category?.id ?? null,
    },
    names: {
      authorName: batch.members.get(pairKey(fundId, authorId))?.name ?? '',
      memberName: person.name,
      categoryName: category?.name ?? null,
    },
  };
}
