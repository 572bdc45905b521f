import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const REVIEWS = `
  alter table listings add column "withdrawnAt" text;
  alter table listings add column "deletedAt" text;
  update listings set "deletedAt" = "createdAt"
    where "providerId" in (select id from users where identifier is null);

  create table "reportedVersions" (
    "listingId" text not null references listings (id),
    "reporterId" text not null references users (id),
    title text not null,
    category text not null,
    description text not null,
    "contactMethod" text,
    area text,
    "imageKey" text,
    primary key ("listingId", "reporterId")
  );
  insert into "reportedVersions"
    select "listingId", "reporterId", title, category, description, "contactMethod", area, "imageKey"
    from "listingReports" join listings on listings.id = "listingId"
    where dismissed = 0 and "deletedAt" is null;
`;

const UNREAD = `
  alter table conversations add column "seekerReadTo" integer not null default 0;
  alter table conversations add column "providerReadTo" integer not null default 0;
  update conversations set "seekerReadTo" = "messageCount", "providerReadTo" = "messageCount";
`;

export function addReviewsAndUnread(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, REVIEWS + UNREAD);
}
