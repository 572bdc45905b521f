import {
  LIMITS,
  linkRoutes,
  msg,
  type Link,
  type LinkInput,
  type LinksQuery,
  type Page,
} from '@fundbook/shared';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Reader } from '../../common/database/database';
import { Refusal, notFound } from '../../common/errors';
import { cursorNumber, mapPage, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import { randomCode } from '../../common/secrets';
import type { Caller } from '../../common/services';
import { recordEvent } from '../../ledger/events';
import { loadMemberFund, lockFund, requirePermission } from '../../ledger/fund-access';
import { ownIdOf } from '../../ledger/people';
import { chosenPerson } from '../../sharing/people/rows';

/** 128 bits, in letters and digits alone, which no messenger cuts off the end of an address. */
const SECRET_LENGTH = 26;

/** The links that work. One follows its person through a merge, and ends when they are deleted. */
export function selectLinks(tx: Reader) {
  return tx
    .selectFrom('links')
    .leftJoin('people as named', (join) =>
      join.onRef('named.fundId', '=', 'links.fundId').onRef('named.id', '=', 'links.personId'),
    )
    .leftJoin('people', (join) =>
      join
        .onRef('people.fundId', '=', 'links.fundId')
        .on('people.id', '=', sql<string>`coalesce(named."mergedInto", named.id)`),
    )
    .select([
      'links.id',
      'links.fundId',
      'people.id as personId',
      'secret',
      'timeZone',
      'links.revision',
      'links.createdAt',
    ])
    .where((link) => link('links.personId', 'is', null).or('people.status', '!=', 'deleted'));
}

const withPath = <Row extends { secret: string }>(row: Row) => ({
  ...row,
  path: `/api${linkRoutes.page.path.replace(':secret', row.secret)}`,
});

const loadLink = (tx: Reader, id: string) =>
  selectLinks(tx)
    .where('links.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('link'));

/** A link and its fund, for the fund's owner alone. */
export async function loadOwnLink(tx: Reader, userId: string, id: string) {
  const link = await loadLink(tx, id);
  const fund = await loadMemberFund(tx, userId, link.fundId, 'link');
  requirePermission('manageLinks', fund);
  return { fund, link: withPath(link) };
}

export function listLinks(
  { db, userId }: Caller,
  fundId: string,
  { cursor, limit, personId }: LinksQuery,
): Promise<Page<Link>> {
  const before = readCursor(cursor, cursorNumber);
  return db.read(async (tx) => {
    requirePermission('manageLinks', await loadMemberFund(tx, userId, fundId));
    let links = selectLinks(tx)
      .where('links.fundId', '=', fundId)
      .orderBy('links.revision', 'desc')
      .limit(limit + 1);
    if (before !== undefined) links = links.where('links.revision', '<', before);
    if (personId) links = links.where('people.id', '=', await ownIdOf(tx, fundId, personId));
    return mapPage(
      toPage(await links.execute(), limit, (last) => last.revision),
      withPath,
    );
  });
}

export function createLink(caller: Caller, fundId: string, input: LinkInput): Promise<Link> {
  const read = async (tx: Reader, id: string) => (await loadOwnLink(tx, caller.userId, id)).link;
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('makeLink', fund);
    const personId = input.personId ? (await chosenPerson(tx, fundId, input.personId, 'personId')).id : null;
    const lastAllowed = await selectLinks(tx)
      .where('links.fundId', '=', fundId)
      .limit(1)
      .offset(LIMITS.links - 1)
      .executeTakeFirst();
    if (lastAllowed)
      throw new Refusal(
        'invalid',
        msg('A fund can have at most {most, number} links.', { most: LIMITS.links }),
      );
    const id = randomUUID();
    const revision = await recordEvent(tx, fund, {
      type: 'link_created',
      personIds: personId ? [personId] : [],
    });
    const secret = randomCode(SECRET_LENGTH).toLowerCase();
    await tx
      .insertInto('links')
      .values({ id, fundId, personId, secret, timeZone: input.timeZone, revision, createdAt: fund.now })
      .execute();
    return id;
  });
}

export function revokeLink(caller: Caller, id: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, (await loadLink(tx, id)).fundId, 'link');
    const { personId } = (await loadOwnLink(tx, caller.userId, id)).link;
    await tx.deleteFrom('links').where('id', '=', id).execute();
    await recordEvent(tx, fund, { type: 'link_revoked', personIds: personId ? [personId] : [] });
  });
}
