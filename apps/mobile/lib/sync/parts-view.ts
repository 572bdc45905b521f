import {
  NO_SUMS,
  alphabetical,
  countOf,
  sumsByKeyWithin,
  toAmount,
  type Category,
  type Member,
} from '@fundbook/shared';
import type { FundView } from './overlay';

/** Members, then former members. */
export function viewMembers({ replica, totals }: FundView): Member[] {
  const paid = sumsByKeyWithin(totals, { dimension: 'member', grain: 'year' });
  return replica.parts.members
    .map((member) => {
      const { income, expense } = paid.get(member.userId) ?? NO_SUMS;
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
