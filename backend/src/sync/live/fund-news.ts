import { entrySchema, fundSchema, toAmount, type FundChanges, type Role } from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { readChanges } from '../feed/changes';

/** A larger change is only announced, and each device reads the feed when it is ready to. */
const MOST_CHANGES = 64;
const MOST_CHARACTERS = 64 * 1024;

/** What to tell each member of a fund whose last news was of the revision `since`. Nothing if the fund has gone. */
export async function readFundNews(tx: Reader, fundId: string, since: number | undefined) {
  const fund = await tx.selectFrom('funds').selectAll().where('id', '=', fundId).executeTakeFirst();
  if (!fund) return undefined;
  if (fund.heldBy) return 'held';
  const members = await tx
    .selectFrom('memberships')
    .select(['userId', 'role'])
    .where('fundId', '=', fundId)
    .where('leftAt', 'is', null)
    .execute();
  const changes = since === undefined ? undefined : await readChanges(tx, fund, since, MOST_CHANGES);
  // No route's schema stands between these rows and the socket.
  const common = changes && {
    ...changes.common,
    items: changes.common.items.map((entry) => entrySchema.parse(entry)),
  };
  const isSmall = common && !changes.hasRegrouped && JSON.stringify(common).length <= MOST_CHARACTERS;

  return {
    members,
    message: { type: 'fund', fundId, balance: toAmount(fund.balance), revision: fund.revision } as const,
    changesFor(userId: string, role: Role): FundChanges | undefined {
      if (!isSmall) return undefined;
      const own = changes.ownTo(userId, role);
      return { ...common, ...own, fund: fundSchema.parse(own.fund) };
    },
  };
}
