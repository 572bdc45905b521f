import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const LISTINGS = `
  create table listings (
    id text primary key,
    "providerId" text not null references users (id),
    title text not null,
    category text not null,
    description text not null,
    "contactMethod" text,
    area text,
    "imageKey" text,
    "searchText" text not null,
    status text not null,
    review text,
    "createdAt" text not null,
    check (review is null or status != 'published')
  );
  create index listings_by_status on listings (status, "createdAt", id);
  create index listings_by_category on listings (status, category, "createdAt", id);
  create index listings_by_provider on listings ("providerId", "createdAt", id);

  create table promotions (
    "listingId" text not null references listings (id),
    "startsAt" text not null,
    "endsAt" text not null,
    primary key ("listingId", "endsAt")
  ) without rowid;
  create index promotions_by_end on promotions ("endsAt");

  create table "listingReports" (
    "listingId" text not null references listings (id),
    "reporterId" text not null references users (id),
    dismissed integer not null,
    primary key ("listingId", "reporterId")
  ) without rowid;
`;

const MESSAGES = `
  create table conversations (
    id text primary key,
    "listingId" text not null references listings (id),
    "seekerId" text not null references users (id),
    "providerId" text not null references users (id),
    "messageCount" integer not null,
    "lastMessageAt" text not null,
    unique ("listingId", "seekerId")
  ) without rowid;
  create index conversations_by_seeker on conversations ("seekerId", "lastMessageAt");
  create index conversations_by_provider on conversations ("providerId", "lastMessageAt");

  create table messages (
    "conversationId" text not null references conversations (id),
    position integer not null,
    id text not null,
    "senderId" text not null references users (id),
    body text not null,
    "sentAt" text not null,
    primary key ("conversationId", position),
    unique ("conversationId", id)
  );
`;

export function createMarket(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, LISTINGS + MESSAGES);
}
