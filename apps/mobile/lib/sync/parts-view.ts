import {
  NO_SUMS,
  alphabetical,
  countOf,
  personFinder,
  sumsByKeyWithin,
  toAmount,
  type Category,
  type Member,
} from '@fundbook/shared';
import type { FundView } from './overlay';

/** Members, then former members. */
export function viewMembers({ replica, totals }: FundView): Member[] {
  const paid = sumsByKeyWithin(totals, { dimension: 'member', grain: 'all' });
  const personOf = personFinder(replica.parts.people);
  return replica.parts.members
    .map((member) => {
      const { income, expense } = paid.get(personOf(member.userId)?.id ?? '') ?? NO_SUMS;
      return { ...member, paidIn: toAmount(income), paidOut: toAmount(expense) };
    })
    .sort((a, b) => Number(a.leftAt !== null) - Number(b.leftAt !== null));
}

export function viewCategories({ replica, totals }: FundView): Category[] {
  const used = sumsByKeyWithin(totals, { dimension: 'category', grain: 'year' });
  return alphabetical(replica.parts.categories, ({ name }) => name).map((category) => ({
    ...category,
    entryCount: countOf(used.get(category.id) ?? NO_SUMS),
  }));
}
