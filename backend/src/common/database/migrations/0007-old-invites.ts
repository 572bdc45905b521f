import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

// Until now only a removal closed the older codes to someone, and a transfer closed none.
const INVITES = `
  alter table memberships rename column "removedAtRevision" to "leftAtRevision";
  update memberships set "leftAtRevision" = coalesce((
      select max(revision) from events
      where events."fundId" = memberships."fundId" and "actorId" = memberships."userId" and type = 'member_left'
        and revision > coalesce(memberships."leftAtRevision", 0)
    ), "leftAtRevision")
    where "leftAt" is not null and "fundId" in (select "fundId" from invites);
  delete from invites where exists (
    select 1 from events
    where events."fundId" = invites."fundId" and events.revision > invites.revision and type = 'ownership_transferred');
`;

const LISTING_SEARCH = `
  insert into jobs (id, type, state) select 'index-listings', 'index-listings', '{}' from listings limit 1;
`;

export function closeOldInvites(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, INVITES + LISTING_SEARCH);
}
