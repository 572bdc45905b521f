SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.attempts (
    key text NOT NULL COLLATE pg_catalog."C",
    count integer NOT NULL,
    "endsAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.budgets (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    kind text NOT NULL COLLATE pg_catalog."C",
    "categoryId" text COLLATE pg_catalog."C",
    name text COLLATE pg_catalog."C",
    amount bigint NOT NULL,
    "formerAmounts" text NOT NULL COLLATE pg_catalog."C",
    every text NOT NULL COLLATE pg_catalog."C",
    "startsOn" text NOT NULL COLLATE pg_catalog."C",
    "endsOn" text COLLATE pg_catalog."C",
    "position" integer NOT NULL
);
CREATE TABLE public.categories (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL COLLATE pg_catalog."C",
    "nameKey" text COLLATE pg_catalog."C",
    kind text NOT NULL COLLATE pg_catalog."C",
    "position" integer NOT NULL,
    "paysDues" integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."chargeLines" (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "personId" text NOT NULL COLLATE pg_catalog."C",
    "chargeId" text NOT NULL COLLATE pg_catalog."C",
    amount bigint NOT NULL
);
CREATE TABLE public.charges (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    label text NOT NULL COLLATE pg_catalog."C",
    date text NOT NULL COLLATE pg_catalog."C",
    "position" integer NOT NULL
);
CREATE TABLE public.conversations (
    id text NOT NULL COLLATE pg_catalog."C",
    "listingId" text NOT NULL COLLATE pg_catalog."C",
    "seekerId" text NOT NULL COLLATE pg_catalog."C",
    "providerId" text NOT NULL COLLATE pg_catalog."C",
    "messageCount" integer NOT NULL,
    "lastMessageAt" text NOT NULL COLLATE pg_catalog."C",
    "seekerReadTo" integer DEFAULT 0 NOT NULL,
    "providerReadTo" integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."duesPlans" (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL COLLATE pg_catalog."C",
    every text NOT NULL COLLATE pg_catalog."C",
    "startsOn" text NOT NULL COLLATE pg_catalog."C",
    "endsOn" text COLLATE pg_catalog."C",
    "position" integer NOT NULL
);
CREATE TABLE public.entries (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    deleted integer NOT NULL,
    date text NOT NULL COLLATE pg_catalog."C",
    "position" integer NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    kind text NOT NULL COLLATE pg_catalog."C",
    amount bigint NOT NULL,
    "categoryId" text COLLATE pg_catalog."C",
    "memberId" text NOT NULL COLLATE pg_catalog."C",
    "searchText" text NOT NULL COLLATE pg_catalog."C",
    "authorId" text NOT NULL COLLATE pg_catalog."C",
    beneficiary text COLLATE pg_catalog."C",
    "invoiceNo" text COLLATE pg_catalog."C",
    note text COLLATE pg_catalog."C",
    "lineItems" text NOT NULL COLLATE pg_catalog."C",
    version integer NOT NULL,
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    "updatedAt" text NOT NULL COLLATE pg_catalog."C",
    "nameKeys" text DEFAULT ''::text NOT NULL COLLATE pg_catalog."C",
    nature text DEFAULT 'ordinary'::text NOT NULL COLLATE pg_catalog."C",
    "placeId" text DEFAULT ''::text NOT NULL COLLATE pg_catalog."C",
    "otherSide" text COLLATE pg_catalog."C",
    "moveId" text COLLATE pg_catalog."C",
    "countedOn" text COLLATE pg_catalog."C",
    "reconciliationId" text COLLATE pg_catalog."C",
    shares text DEFAULT '[]'::text NOT NULL COLLATE pg_catalog."C",
    CONSTRAINT entries_amount_check CHECK ((amount > 0))
);
CREATE TABLE public.events (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    revision integer NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    "actorId" text NOT NULL COLLATE pg_catalog."C",
    "entryId" text COLLATE pg_catalog."C",
    "idempotencyKey" text COLLATE pg_catalog."C",
    detail text NOT NULL COLLATE pg_catalog."C",
    at text NOT NULL COLLATE pg_catalog."C",
    "requestHash" text COLLATE pg_catalog."C",
    format integer DEFAULT 1 NOT NULL
);
CREATE TABLE public.funds (
    id text NOT NULL COLLATE pg_catalog."C",
    "ownerId" text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL COLLATE pg_catalog."C",
    type text NOT NULL COLLATE pg_catalog."C",
    currency text NOT NULL COLLATE pg_catalog."C",
    "currencyFixed" integer NOT NULL,
    description text COLLATE pg_catalog."C",
    status text NOT NULL COLLATE pg_catalog."C",
    balance bigint NOT NULL,
    revision integer NOT NULL,
    "memberCount" integer NOT NULL,
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    "updatedAt" text NOT NULL COLLATE pg_catalog."C",
    income bigint DEFAULT 0 NOT NULL,
    expense bigint DEFAULT 0 NOT NULL,
    "heldBy" text COLLATE pg_catalog."C",
    "closedThrough" text COLLATE pg_catalog."C",
    "openedOn" text COLLATE pg_catalog."C",
    "storedBytes" bigint DEFAULT 0 NOT NULL,
    "yearStartMonth" integer DEFAULT 1 NOT NULL
);
CREATE TABLE public."importParts" (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "bundleId" text NOT NULL COLLATE pg_catalog."C",
    "position" integer NOT NULL,
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    statuses text NOT NULL COLLATE pg_catalog."C",
    data text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.imports (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "authorId" text NOT NULL COLLATE pg_catalog."C",
    "fileName" text NOT NULL COLLATE pg_catalog."C",
    "sizeBytes" integer NOT NULL,
    status text NOT NULL COLLATE pg_catalog."C",
    "fileId" text COLLATE pg_catalog."C",
    "rowsId" text COLLATE pg_catalog."C",
    "headingsHash" text NOT NULL COLLATE pg_catalog."C",
    "sinceRevision" integer NOT NULL,
    "lastRevision" integer NOT NULL,
    "firstDay" text COLLATE pg_catalog."C",
    "lastDay" text COLLATE pg_catalog."C",
    done integer NOT NULL,
    "balanceAfter" text NOT NULL COLLATE pg_catalog."C",
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    "updatedAt" text NOT NULL COLLATE pg_catalog."C",
    failure text COLLATE pg_catalog."C",
    corrections text NOT NULL COLLATE pg_catalog."C",
    chosen text NOT NULL COLLATE pg_catalog."C",
    plan text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.invites (
    code text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    role text NOT NULL COLLATE pg_catalog."C",
    revision integer NOT NULL,
    "usedCount" integer NOT NULL,
    "expiresAt" text NOT NULL COLLATE pg_catalog."C",
    "personId" text COLLATE pg_catalog."C"
);
CREATE TABLE public.jobs (
    id text NOT NULL COLLATE pg_catalog."C",
    type text NOT NULL COLLATE pg_catalog."C",
    state text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.links (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "personId" text COLLATE pg_catalog."C",
    secret text NOT NULL COLLATE pg_catalog."C",
    "timeZone" text NOT NULL COLLATE pg_catalog."C",
    revision integer NOT NULL,
    "createdAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public."listingReports" (
    "listingId" text NOT NULL COLLATE pg_catalog."C",
    "reporterId" text NOT NULL COLLATE pg_catalog."C",
    dismissed integer NOT NULL
);
CREATE TABLE public.listings (
    id text NOT NULL COLLATE pg_catalog."C",
    "providerId" text NOT NULL COLLATE pg_catalog."C",
    title text NOT NULL COLLATE pg_catalog."C",
    category text NOT NULL COLLATE pg_catalog."C",
    description text NOT NULL COLLATE pg_catalog."C",
    "contactMethod" text COLLATE pg_catalog."C",
    area text COLLATE pg_catalog."C",
    "imageKey" text COLLATE pg_catalog."C",
    "searchText" text NOT NULL COLLATE pg_catalog."C",
    status text NOT NULL COLLATE pg_catalog."C",
    review text COLLATE pg_catalog."C",
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    "withdrawnAt" text COLLATE pg_catalog."C",
    "deletedAt" text COLLATE pg_catalog."C",
    "imageBytes" integer DEFAULT 0 NOT NULL,
    CONSTRAINT listings_check CHECK (((review IS NULL) OR (status <> 'published'::text)))
);
CREATE TABLE public.memberships (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C",
    role text NOT NULL COLLATE pg_catalog."C",
    "joinedAt" text NOT NULL COLLATE pg_catalog."C",
    "leftAt" text COLLATE pg_catalog."C",
    "leftAtRevision" integer
);
CREATE TABLE public.messages (
    "conversationId" text NOT NULL COLLATE pg_catalog."C",
    "position" integer NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    "senderId" text NOT NULL COLLATE pg_catalog."C",
    body text NOT NULL COLLATE pg_catalog."C",
    "sentAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.occurrences (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "scheduleId" text NOT NULL COLLATE pg_catalog."C",
    date text NOT NULL COLLATE pg_catalog."C",
    "entryId" text COLLATE pg_catalog."C",
    "actorId" text NOT NULL COLLATE pg_catalog."C",
    amount text COLLATE pg_catalog."C"
);
CREATE TABLE public.people (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    name text COLLATE pg_catalog."C",
    "userId" text COLLATE pg_catalog."C",
    status text NOT NULL COLLATE pg_catalog."C",
    "mergedInto" text COLLATE pg_catalog."C"
);
CREATE TABLE public.places (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL COLLATE pg_catalog."C",
    retired integer NOT NULL,
    "position" integer NOT NULL
);
CREATE TABLE public.promotions (
    "listingId" text NOT NULL COLLATE pg_catalog."C",
    "startsAt" text NOT NULL COLLATE pg_catalog."C",
    "endsAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.rates (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "personId" text NOT NULL COLLATE pg_catalog."C",
    "planId" text NOT NULL COLLATE pg_catalog."C",
    "holdsFrom" text NOT NULL COLLATE pg_catalog."C",
    amount bigint NOT NULL
);
CREATE TABLE public.receipts (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "entryId" text NOT NULL COLLATE pg_catalog."C",
    revision integer NOT NULL,
    "storageKey" text NOT NULL COLLATE pg_catalog."C",
    width integer NOT NULL,
    height integer NOT NULL,
    "sizeBytes" integer NOT NULL
);
CREATE TABLE public.reconciliations (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "placeId" text NOT NULL COLLATE pg_catalog."C",
    revision integer NOT NULL,
    date text NOT NULL COLLATE pg_catalog."C",
    balance bigint NOT NULL,
    "entryCount" integer NOT NULL,
    "authorId" text NOT NULL COLLATE pg_catalog."C",
    "createdAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public."refreshTokens" (
    hash text NOT NULL COLLATE pg_catalog."C",
    "sessionId" text NOT NULL COLLATE pg_catalog."C",
    generation integer NOT NULL,
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    "replacedAt" text COLLATE pg_catalog."C"
);
CREATE TABLE public."reportedVersions" (
    "listingId" text NOT NULL COLLATE pg_catalog."C",
    "reporterId" text NOT NULL COLLATE pg_catalog."C",
    title text NOT NULL COLLATE pg_catalog."C",
    category text NOT NULL COLLATE pg_catalog."C",
    description text NOT NULL COLLATE pg_catalog."C",
    "contactMethod" text COLLATE pg_catalog."C",
    area text COLLATE pg_catalog."C",
    "imageKey" text COLLATE pg_catalog."C"
);
CREATE TABLE public."requestKeys" (
    key text NOT NULL COLLATE pg_catalog."C",
    "requestHash" text NOT NULL COLLATE pg_catalog."C",
    "resultId" text COLLATE pg_catalog."C",
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.schedules (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "authorId" text NOT NULL COLLATE pg_catalog."C",
    entry text NOT NULL COLLATE pg_catalog."C",
    every text NOT NULL COLLATE pg_catalog."C",
    "startsOn" text NOT NULL COLLATE pg_catalog."C",
    "endsOn" text COLLATE pg_catalog."C",
    automatic integer NOT NULL,
    "timeZone" text NOT NULL COLLATE pg_catalog."C",
    paused integer NOT NULL,
    "recordedThrough" text COLLATE pg_catalog."C",
    waiting text NOT NULL COLLATE pg_catalog."C",
    status text NOT NULL COLLATE pg_catalog."C",
    "dueAt" text COLLATE pg_catalog."C",
    problem text COLLATE pg_catalog."C",
    "refusedThrough" text COLLATE pg_catalog."C",
    "position" integer NOT NULL
);
CREATE TABLE public.sessions (
    id text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C",
    "usedGeneration" integer NOT NULL,
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.totals (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    dimension text NOT NULL COLLATE pg_catalog."C",
    grain text NOT NULL COLLATE pg_catalog."C",
    period text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    label text NOT NULL COLLATE pg_catalog."C",
    "searchText" text NOT NULL COLLATE pg_catalog."C",
    income bigint NOT NULL,
    expense bigint NOT NULL,
    "incomeCount" integer NOT NULL,
    "expenseCount" integer NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL COLLATE pg_catalog."C",
    identifier text COLLATE pg_catalog."C",
    "passwordHash" text COLLATE pg_catalog."C",
    "recoveryHash" text COLLATE pg_catalog."C",
    "displayName" text COLLATE pg_catalog."C",
    "defaultCurrency" text NOT NULL COLLATE pg_catalog."C",
    "premiumUntil" text COLLATE pg_catalog."C",
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    "unconfirmedCodeAt" text COLLATE pg_catalog."C",
    "storedBytes" bigint DEFAULT 0 NOT NULL
);
INSERT INTO public.attempts VALUES ('371ebbc125f2f8f2d76068b6d28f12dd4e518192b47c2a020b4c55406b3c55cee3500503d476eca54182f318b1390fbd73842586836f4cda8a6f906315cdeaee', 1, '2027-01-09T09:33:04.119Z');
INSERT INTO public.attempts VALUES ('a1b30bf0ff3c9c2855ff905eee3ca9d9bbc897652899c28604d58fd1b02f93580ebd9dce5b80551ae2f3056218d938bf9aa4430dcaf4977898746fb4551c0711', 0, '2027-01-09T09:33:05.402Z');
INSERT INTO public.attempts VALUES ('b74a5a9fd82bef34a42851ba556ab4990caaa3056d28ad31a35eeb174d0a3c671b0724929af1b8df76687ef723f6ccef19072b09ce5fd785dba86ea8eb1bf5d1', 2, '2027-01-09T10:17:58.988Z');
INSERT INTO public.attempts VALUES ('f37a31e00bb5249708a355c14f33f8a842240998298e94429c1d3454bc98ebcf38c67dda629c2a3384affddbd54ddcb85865ef827c663a1d2db61e9bb52e8123', 0, '2027-01-09T09:32:59.723Z');
INSERT INTO public.budgets VALUES ('9d7ff60f-913e-4c63-8fa6-3c2f47f10de9', '5cee8f61-8387-451d-b031-2bec8b775227', 'expense', NULL, NULL, 40000, '[]', 'month', '2026-11-01', NULL, 23);
INSERT INTO public.categories VALUES ('03242539-dfe7-4cbc-a517-f4f3a44f22d4', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('0ff6159e-14d9-40ea-8b92-4f9a9859f32d', '1df80eb8-d765-4988-98bd-3154952d0901', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('1152c9cb-1102-4d96-a993-dfce98c1ed48', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('140d5c26-4217-4e94-be71-b2d047336621', '1df80eb8-d765-4988-98bd-3154952d0901', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('1b59d87e-71aa-4774-b1da-563eb138085b', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('24a2dd71-480c-4f98-854e-55e64bb24c64', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('37515cf0-16eb-4c79-9d87-bc4a81ce7cc3', '1df80eb8-d765-4988-98bd-3154952d0901', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('3d748796-264a-4e99-bbf3-b1ff6ffc216c', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('44590608-111c-4e45-b4da-eba2bb90b018', '1df80eb8-d765-4988-98bd-3154952d0901', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('4b6d93ca-eebb-41ea-b4bf-afbc27bde4dc', '5cee8f61-8387-451d-b031-2bec8b775227', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('5718dca1-d60c-4364-9679-bd4b6ec4ccd3', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('5aec2954-e48e-4e30-aa66-4f51dfd2da5a', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('5f460d86-74a6-4188-81cc-78a677565ede', '5cee8f61-8387-451d-b031-2bec8b775227', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('6ce70622-0b6e-4ec5-bd67-9aa37fe87a30', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('6f940436-b991-4fe7-a7cb-29ca9a661d99', '1df80eb8-d765-4988-98bd-3154952d0901', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('729f831a-9bb5-4e38-b3c8-5d3d3f5f0f59', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('73ed452e-e186-4294-890f-fa1aab81715d', '1df80eb8-d765-4988-98bd-3154952d0901', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('82cf8106-da88-4358-90d3-d6a9a83ad49e', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('8980c1d6-72d3-475d-b59a-93e2431e77d9', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('8ac78e16-d7ef-40fb-a559-d1d81173b4bc', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('8c7609ee-62d5-46f7-92de-1b6f6b309d7c', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('9c20df5b-78f8-4da2-a1b7-50ad5a71901b', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('a781d6b4-c3aa-4aa7-8cfd-3bf5bfa94bb5', '5cee8f61-8387-451d-b031-2bec8b775227', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('ab97d7b5-76df-469d-86c7-529cb54e9d61', '1df80eb8-d765-4988-98bd-3154952d0901', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('af253e01-164d-4cf3-84c9-e0ab670518c2', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('b6995786-0d36-463d-8d61-cb6f68f1d4f1', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('bc3c7d75-c63e-4a08-9ad3-86b839c7a5f6', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('bcf84c0d-0542-4543-8cb9-9564699feca2', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('c053073e-9449-4893-a191-f05e5bbdb5ba', '5cee8f61-8387-451d-b031-2bec8b775227', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('c4c1ac53-a1ff-4e65-92c6-326c330ae2ba', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('d24142f6-8130-4ccf-94aa-2743924ee05e', '5cee8f61-8387-451d-b031-2bec8b775227', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('d5c719e3-5e7a-4007-a1aa-dcbfff8b11cd', '5cee8f61-8387-451d-b031-2bec8b775227', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('e86da304-6e15-4fd2-81cb-f8161c513a9f', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('ea46c4ea-f60a-42d1-a55c-217ba94d8baf', '5cee8f61-8387-451d-b031-2bec8b775227', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('ecd8d2cf-0d02-4bf2-b3e7-f9e85ad4874e', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('fe35ee64-eae9-41ef-af70-c81119fa881c', '5cee8f61-8387-451d-b031-2bec8b775227', 'Dues', 'dues', 'income', 8, 1);
INSERT INTO public."chargeLines" VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '91549418-2830-4792-a4cb-3d2f0adc3d07', '26689538-a792-4997-8461-a111e7b9b8df', 20000);
INSERT INTO public."chargeLines" VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fda2737e-2677-4251-81ec-f194719cc37e', '26689538-a792-4997-8461-a111e7b9b8df', 20000);
INSERT INTO public.charges VALUES ('26689538-a792-4997-8461-a111e7b9b8df', '5cee8f61-8387-451d-b031-2bec8b775227', 'Roof', '2026-11-01', 10);
INSERT INTO public.conversations VALUES ('4353940c-d4b4-4043-b5ab-4f5a34543c13', 'd045eb84-71d4-4e7a-ac22-6e685e715b6f', '06b05815-1202-4de8-9103-502ea05511ac', '45813594-9475-4c55-bf7c-91de872d866e', 1, '2027-01-09T09:18:04.085Z', 1, 0);
INSERT INTO public."duesPlans" VALUES ('95a8b2ac-aeaf-43e7-bf7c-6bda8de032ca', '5cee8f61-8387-451d-b031-2bec8b775227', 'Dues', 'month', '2026-10-01', NULL, 9);
INSERT INTO public.entries VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 0, '2026-12-31', 4, '3db5c1d6-d02f-4b79-8192-5dd1bf0547ea', 'income', 50000, NULL, '45813594-9475-4c55-bf7c-91de872d866e', 'dues500.00', '06b05815-1202-4de8-9103-502ea05511ac', 'Dues', NULL, NULL, '[]', 1, '2027-01-09T09:18:00.028Z', '2027-01-09T09:18:00.028Z', 'bduesp', 'ordinary', '12faa7c8-655f-4405-aadf-dbaf8aa89680', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 0, '2027-01-05', 5, '9d5ff4b5-8a84-40de-a265-ccd601d97c53', 'expense', 12500, 'b6995786-0d36-463d-8d61-cb6f68f1d4f1', '45813594-9475-4c55-bf7c-91de872d866e', 'صيانه125.00', '45813594-9475-4c55-bf7c-91de872d866e', 'صيانة', NULL, NULL, '[]', 2, '2027-01-09T09:18:00.179Z', '2027-01-09T09:18:00.268Z', 'bصيانةp', 'ordinary', '12faa7c8-655f-4405-aadf-dbaf8aa89680', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 0, '2027-01-05', 8, '935183db-d6a1-48ad-a5d5-b89dc6dd7725', 'expense', 3050, NULL, '06b05815-1202-4de8-9103-502ea05511ac', 'hardware shopled bulb30.50', '06b05815-1202-4de8-9103-502ea05511ac', 'Hardware shop', NULL, NULL, '[{"product":"LED bulb","qty":"2","unitPrice":"15.25"}]', 1, '2027-01-09T09:18:00.439Z', '2027-01-09T09:18:00.439Z', 'bhardware shoppled bulb', 'ordinary', '12faa7c8-655f-4405-aadf-dbaf8aa89680', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 0, '2027-01-05', 9, '3a8b410a-dee8-43b0-9fab-69a4c7d28e55', 'expense', 900, NULL, '06b05815-1202-4de8-9103-502ea05511ac', 'mistake9.00', '06b05815-1202-4de8-9103-502ea05511ac', 'Mistake', NULL, NULL, '[]', 1, '2027-01-09T09:18:00.466Z', '2027-01-09T09:18:00.466Z', 'bmistakep', 'ordinary', '12faa7c8-655f-4405-aadf-dbaf8aa89680', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 1, '2027-01-05', 10, '8d1489ae-e1d1-44b7-b16d-b24c78d49f53', 'expense', 7700, NULL, '06b05815-1202-4de8-9103-502ea05511ac', '77.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 2, '2027-01-09T09:18:00.491Z', '2027-01-09T09:18:00.530Z', 'bp', 'ordinary', '12faa7c8-655f-4405-aadf-dbaf8aa89680', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 0, '2027-01-05', 2, '7c560444-4601-4116-9bce-566e4fe22754', 'expense', 1000, NULL, '45813594-9475-4c55-bf7c-91de872d866e', '10.00', '45813594-9475-4c55-bf7c-91de872d866e', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:04.231Z', '2027-01-09T09:18:04.231Z', 'bp', 'ordinary', '1df80eb8-d765-4988-98bd-3154952d0901', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2026-10-01', 2, 'c9a089be-9bfa-461f-a9e3-9be951204547', 'income', 100000, NULL, '06b05815-1202-4de8-9103-502ea05511ac', '1000.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:00.702Z', '2027-01-09T09:18:00.702Z', 'bp', 'opening', '5cee8f61-8387-451d-b031-2bec8b775227', NULL, NULL, NULL, '54e3695b-d8da-4f91-8195-b06ea8351b5b', '[]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2026-10-03', 11, '1bdee04a-1bc8-45a7-a2a3-8c0d0c867dc4', 'income', 12000, 'fe35ee64-eae9-41ef-af70-c81119fa881c', '91549418-2830-4792-a4cb-3d2f0adc3d07', '120.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:01.066Z', '2027-01-09T09:18:01.066Z', 'bp', 'ordinary', '5cee8f61-8387-451d-b031-2bec8b775227', NULL, NULL, NULL, '54e3695b-d8da-4f91-8195-b06ea8351b5b', '[]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2026-11-01', 25, '70450eed-b679-4d8d-8355-7588bcc29192', 'expense', 4500, NULL, '06b05815-1202-4de8-9103-502ea05511ac', 'lift service45.00', '06b05815-1202-4de8-9103-502ea05511ac', 'Lift service', NULL, NULL, '[]', 1, '2027-01-09T09:18:03.838Z', '2027-01-09T09:18:03.838Z', 'blift servicep', 'ordinary', '5cee8f61-8387-451d-b031-2bec8b775227', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2026-11-20', 21, '0e5fbee4-0a97-46f5-988e-a05a72f00000', 'expense', 950, '5f460d86-74a6-4188-81cc-78a677565ede', '06b05815-1202-4de8-9103-502ea05511ac', 'grocer9.50', '06b05815-1202-4de8-9103-502ea05511ac', 'Grocer', NULL, NULL, '[]', 1, '2027-01-09T09:18:03.545Z', '2027-01-09T09:18:03.545Z', 'bgrocerp', 'ordinary', '5cee8f61-8387-451d-b031-2bec8b775227', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2027-01-05', 12, '527c437e-e18a-4348-92f8-20ceb133492f', 'expense', 1001, NULL, 'fda2737e-2677-4251-81ec-f194719cc37e', '10.01', '45813594-9475-4c55-bf7c-91de872d866e', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:01.107Z', '2027-01-09T09:18:01.107Z', 'bp', 'ordinary', 'fda2737e-2677-4251-81ec-f194719cc37e', NULL, NULL, NULL, NULL, '[{"personId":"fda2737e-2677-4251-81ec-f194719cc37e","weight":"1"},{"personId":"91549418-2830-4792-a4cb-3d2f0adc3d07","weight":"1"}]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2027-01-05', 15, 'ea12be81-f83b-4b9a-8334-7d265decac76', 'expense', 4000, NULL, '06b05815-1202-4de8-9103-502ea05511ac', '40.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:01.207Z', '2027-01-09T09:18:01.207Z', 'bp', 'move', '5cee8f61-8387-451d-b031-2bec8b775227', '{"entryId":"4df844c9-166f-464b-9a7e-5c8508f8485c","fundId":"5cee8f61-8387-451d-b031-2bec8b775227","placeId":"42de6983-742b-417c-87bc-e78f396d746d","amount":null}', 'ea12be81-f83b-4b9a-8334-7d265decac76', NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2027-01-05', 16, '4df844c9-166f-464b-9a7e-5c8508f8485c', 'income', 4000, NULL, '06b05815-1202-4de8-9103-502ea05511ac', '40.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:01.207Z', '2027-01-09T09:18:01.207Z', 'bp', 'move', '42de6983-742b-417c-87bc-e78f396d746d', '{"entryId":"ea12be81-f83b-4b9a-8334-7d265decac76","fundId":"5cee8f61-8387-451d-b031-2bec8b775227","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","amount":null}', 'ea12be81-f83b-4b9a-8334-7d265decac76', NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 0, '2027-01-05', 17, '7280368f-801b-4601-8502-f4fd01f95cfb', 'expense', 30000, NULL, '06b05815-1202-4de8-9103-502ea05511ac', '300.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:01.265Z', '2027-01-09T09:18:01.265Z', 'bp', 'move', '5cee8f61-8387-451d-b031-2bec8b775227', '{"entryId":"8a6e9b30-8880-4c32-99c4-05d8e22d8cc9","fundId":"cc751fcb-14e3-47a4-9948-dd29be3e6667","placeId":"cc751fcb-14e3-47a4-9948-dd29be3e6667","amount":"276.00"}', '7280368f-801b-4601-8502-f4fd01f95cfb', NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 0, '2027-01-05', 2, '54a90201-a8e8-44ec-acbe-27aaad36623a', 'income', 300000000000, NULL, '06b05815-1202-4de8-9103-502ea05511ac', '3000000000.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:00.650Z', '2027-01-09T09:18:00.650Z', 'bp', 'ordinary', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 0, '2027-01-05', 2, '8a6e9b30-8880-4c32-99c4-05d8e22d8cc9', 'income', 27600, NULL, '06b05815-1202-4de8-9103-502ea05511ac', '276.00', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:18:01.265Z', '2027-01-09T09:18:01.265Z', 'bp', 'move', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '{"entryId":"7280368f-801b-4601-8502-f4fd01f95cfb","fundId":"5cee8f61-8387-451d-b031-2bec8b775227","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","amount":"300.00"}', '7280368f-801b-4601-8502-f4fd01f95cfb', NULL, NULL, '[]');
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 1, 'fund_created', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"fund_created","fund":{"name":"Cedar Court","type":"shared","currency":"USD","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:17:59.581Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 2, 'invite_created', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"invite_created","role":"editor"}', '2027-01-09T09:17:59.615Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 3, 'member_joined', '45813594-9475-4c55-bf7c-91de872d866e', NULL, NULL, '{"type":"member_joined","userId":"45813594-9475-4c55-bf7c-91de872d866e","role":"editor","previousRole":null}', '2027-01-09T09:17:59.778Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 4, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '3db5c1d6-d02f-4b79-8192-5dd1bf0547ea', NULL, '{"type":"entry_added","entryId":"3db5c1d6-d02f-4b79-8192-5dd1bf0547ea","snapshot":{"kind":"income","amount":"500.00","date":"2026-12-31","categoryId":null,"memberId":"45813594-9475-4c55-bf7c-91de872d866e","beneficiary":"Dues","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:00.028Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 5, 'entry_added', '45813594-9475-4c55-bf7c-91de872d866e', '9d5ff4b5-8a84-40de-a265-ccd601d97c53', NULL, '{"type":"entry_added","entryId":"9d5ff4b5-8a84-40de-a265-ccd601d97c53","snapshot":{"kind":"expense","amount":"120.50","date":"2027-01-05","categoryId":"b6995786-0d36-463d-8d61-cb6f68f1d4f1","memberId":"45813594-9475-4c55-bf7c-91de872d866e","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:00.179Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 6, 'entry_changed', '06b05815-1202-4de8-9103-502ea05511ac', '9d5ff4b5-8a84-40de-a265-ccd601d97c53', NULL, '{"type":"entry_changed","entryId":"9d5ff4b5-8a84-40de-a265-ccd601d97c53","snapshot":{"kind":"expense","amount":"125.00","date":"2027-01-05","categoryId":"b6995786-0d36-463d-8d61-cb6f68f1d4f1","memberId":"45813594-9475-4c55-bf7c-91de872d866e","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":2},"previous":{"kind":"expense","amount":"120.50","date":"2027-01-05","categoryId":"b6995786-0d36-463d-8d61-cb6f68f1d4f1","memberId":"45813594-9475-4c55-bf7c-91de872d866e","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":1}}', '2027-01-09T09:18:00.268Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 7, 'receipt_added', '06b05815-1202-4de8-9103-502ea05511ac', '9d5ff4b5-8a84-40de-a265-ccd601d97c53', NULL, '{"type":"receipt_added","entryId":"9d5ff4b5-8a84-40de-a265-ccd601d97c53","receipt":{"id":"ea4842e8-6cc9-4b91-946d-19b6082ae063","entryId":"9d5ff4b5-8a84-40de-a265-ccd601d97c53","storageKey":"36b436d4-43ea-4310-97a3-88978afae642.jpg","contentType":"image/jpeg","width":64,"height":48,"sizeBytes":287,"status":"uploaded"},"snapshot":{"kind":"expense","amount":"125.00","date":"2027-01-05","categoryId":"b6995786-0d36-463d-8d61-cb6f68f1d4f1","memberId":"45813594-9475-4c55-bf7c-91de872d866e","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":2}}', '2027-01-09T09:18:00.403Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 8, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '935183db-d6a1-48ad-a5d5-b89dc6dd7725', NULL, '{"type":"entry_added","entryId":"935183db-d6a1-48ad-a5d5-b89dc6dd7725","snapshot":{"kind":"expense","amount":"30.50","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Hardware shop","invoiceNo":null,"note":null,"lineItems":[{"product":"LED bulb","qty":"2","unitPrice":"15.25"}],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:00.439Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 9, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '3a8b410a-dee8-43b0-9fab-69a4c7d28e55', NULL, '{"type":"entry_added","entryId":"3a8b410a-dee8-43b0-9fab-69a4c7d28e55","snapshot":{"kind":"expense","amount":"9.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Mistake","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:00.466Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 10, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '8d1489ae-e1d1-44b7-b16d-b24c78d49f53', NULL, '{"type":"entry_added","entryId":"8d1489ae-e1d1-44b7-b16d-b24c78d49f53","snapshot":{"kind":"expense","amount":"77.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:00.491Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 11, 'entry_deleted', '06b05815-1202-4de8-9103-502ea05511ac', '8d1489ae-e1d1-44b7-b16d-b24c78d49f53', NULL, '{"type":"entry_deleted","entryId":"8d1489ae-e1d1-44b7-b16d-b24c78d49f53","snapshot":{"kind":"expense","amount":"77.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"12faa7c8-655f-4405-aadf-dbaf8aa89680","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":true,"version":2},"previous":null}', '2027-01-09T09:18:00.530Z', NULL, 1);
INSERT INTO public.events VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 12, 'place_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"place_added","place":{"name":"Cash","retired":false},"previous":null}', '2027-01-09T09:18:00.581Z', NULL, 1);
INSERT INTO public.events VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 1, 'fund_created', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"fund_created","fund":{"name":"Shop","type":"personal","currency":"VND","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:18:00.625Z', NULL, 1);
INSERT INTO public.events VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 2, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '54a90201-a8e8-44ec-acbe-27aaad36623a', NULL, '{"type":"entry_added","entryId":"54a90201-a8e8-44ec-acbe-27aaad36623a","snapshot":{"kind":"income","amount":"3000000000.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"b2a0a9d1-4922-4519-b5ef-149e32f312ce","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:00.650Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 1, 'fund_created', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"fund_created","fund":{"name":"Club","type":"shared","currency":"USD","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:18:00.701Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 2, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', 'c9a089be-9bfa-461f-a9e3-9be951204547', NULL, '{"type":"entry_added","entryId":"c9a089be-9bfa-461f-a9e3-9be951204547","snapshot":{"kind":"income","amount":"1000.00","date":"2026-10-01","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"opening","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:00.702Z', NULL, 1);
INSERT INTO public.events VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 1, 'fund_created', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"fund_created","fund":{"name":"Reserve","type":"personal","currency":"EUR","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:18:00.726Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 3, 'people_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"people_added","personIds":["fda2737e-2677-4251-81ec-f194719cc37e","91549418-2830-4792-a4cb-3d2f0adc3d07","f8148ef0-7022-4e34-af6c-479cdf0efdc7"],"count":3}', '2027-01-09T09:18:00.750Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 4, 'invite_created', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"invite_created","role":"editor"}', '2027-01-09T09:18:00.779Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 5, 'member_joined', '45813594-9475-4c55-bf7c-91de872d866e', NULL, NULL, '{"type":"member_joined","userId":"45813594-9475-4c55-bf7c-91de872d866e","role":"editor","previousRole":null}', '2027-01-09T09:18:00.823Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 6, 'person_claimed', '45813594-9475-4c55-bf7c-91de872d866e', NULL, NULL, '{"type":"person_claimed","personIds":["45813594-9475-4c55-bf7c-91de872d866e","fda2737e-2677-4251-81ec-f194719cc37e"],"count":2}', '2027-01-09T09:18:00.823Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 7, 'people_merged', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"people_merged","personIds":["f8148ef0-7022-4e34-af6c-479cdf0efdc7","91549418-2830-4792-a4cb-3d2f0adc3d07"],"count":2}', '2027-01-09T09:18:00.880Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 8, 'category_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"category_added","category":{"name":"Dues","kind":"income"},"previous":null}', '2027-01-09T09:18:00.930Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 9, 'dues_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"dues_added","plan":{"name":"Dues","every":"month","startsOn":"2026-10-01","endsOn":null},"previous":null,"personIds":["fda2737e-2677-4251-81ec-f194719cc37e","91549418-2830-4792-a4cb-3d2f0adc3d07"],"count":2,"rate":{"amount":"50.00","from":null}}', '2027-01-09T09:18:00.930Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 10, 'charge_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"charge_added","charge":{"label":"Roof","date":"2026-11-01","total":"400.00"},"previous":null,"personIds":["fda2737e-2677-4251-81ec-f194719cc37e","91549418-2830-4792-a4cb-3d2f0adc3d07"],"count":2}', '2027-01-09T09:18:00.983Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 11, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '1bdee04a-1bc8-45a7-a2a3-8c0d0c867dc4', NULL, '{"type":"entry_added","entryId":"1bdee04a-1bc8-45a7-a2a3-8c0d0c867dc4","snapshot":{"kind":"income","amount":"120.00","date":"2026-10-03","categoryId":"fe35ee64-eae9-41ef-af70-c81119fa881c","memberId":"91549418-2830-4792-a4cb-3d2f0adc3d07","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[],"categoryName":"Dues","moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:01.066Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 12, 'entry_added', '45813594-9475-4c55-bf7c-91de872d866e', '527c437e-e18a-4348-92f8-20ceb133492f', NULL, '{"type":"entry_added","entryId":"527c437e-e18a-4348-92f8-20ceb133492f","snapshot":{"kind":"expense","amount":"10.01","date":"2027-01-05","categoryId":null,"memberId":"fda2737e-2677-4251-81ec-f194719cc37e","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"fda2737e-2677-4251-81ec-f194719cc37e","otherSide":null,"shares":[{"personId":"fda2737e-2677-4251-81ec-f194719cc37e","weight":"1"},{"personId":"91549418-2830-4792-a4cb-3d2f0adc3d07","weight":"1"}],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:01.107Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 13, 'receipt_added', '45813594-9475-4c55-bf7c-91de872d866e', '527c437e-e18a-4348-92f8-20ceb133492f', NULL, '{"type":"receipt_added","entryId":"527c437e-e18a-4348-92f8-20ceb133492f","receipt":{"id":"924d96d1-3322-4206-bc76-e29a40cbeb06","entryId":"527c437e-e18a-4348-92f8-20ceb133492f","storageKey":"e34bca13-9dfc-41df-ae55-93503645a558.pdf","contentType":"application/pdf","width":0,"height":0,"sizeBytes":1096,"status":"uploaded"},"snapshot":{"kind":"expense","amount":"10.01","date":"2027-01-05","categoryId":null,"memberId":"fda2737e-2677-4251-81ec-f194719cc37e","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"fda2737e-2677-4251-81ec-f194719cc37e","otherSide":null,"shares":[{"personId":"fda2737e-2677-4251-81ec-f194719cc37e","weight":"1"},{"personId":"91549418-2830-4792-a4cb-3d2f0adc3d07","weight":"1"}],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1}}', '2027-01-09T09:18:01.165Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 14, 'place_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"place_added","place":{"name":"Cash","retired":false},"previous":null}', '2027-01-09T09:18:01.179Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 15, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', 'ea12be81-f83b-4b9a-8334-7d265decac76', NULL, '{"type":"entry_added","entryId":"ea12be81-f83b-4b9a-8334-7d265decac76","snapshot":{"kind":"expense","amount":"40.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":{"entryId":"4df844c9-166f-464b-9a7e-5c8508f8485c","fundId":"5cee8f61-8387-451d-b031-2bec8b775227","placeId":"42de6983-742b-417c-87bc-e78f396d746d","amount":null},"shares":[],"categoryName":null,"moveId":"ea12be81-f83b-4b9a-8334-7d265decac76","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:01.207Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 16, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '4df844c9-166f-464b-9a7e-5c8508f8485c', NULL, '{"type":"entry_added","entryId":"4df844c9-166f-464b-9a7e-5c8508f8485c","snapshot":{"kind":"income","amount":"40.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"42de6983-742b-417c-87bc-e78f396d746d","otherSide":{"entryId":"ea12be81-f83b-4b9a-8334-7d265decac76","fundId":"5cee8f61-8387-451d-b031-2bec8b775227","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","amount":null},"shares":[],"categoryName":null,"moveId":"ea12be81-f83b-4b9a-8334-7d265decac76","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:01.207Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 17, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '7280368f-801b-4601-8502-f4fd01f95cfb', NULL, '{"type":"entry_added","entryId":"7280368f-801b-4601-8502-f4fd01f95cfb","snapshot":{"kind":"expense","amount":"300.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":{"entryId":"8a6e9b30-8880-4c32-99c4-05d8e22d8cc9","fundId":"cc751fcb-14e3-47a4-9948-dd29be3e6667","placeId":"cc751fcb-14e3-47a4-9948-dd29be3e6667","amount":"276.00"},"shares":[],"categoryName":null,"moveId":"7280368f-801b-4601-8502-f4fd01f95cfb","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:01.265Z', NULL, 1);
INSERT INTO public.events VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 2, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '8a6e9b30-8880-4c32-99c4-05d8e22d8cc9', NULL, '{"type":"entry_added","entryId":"8a6e9b30-8880-4c32-99c4-05d8e22d8cc9","snapshot":{"kind":"income","amount":"276.00","date":"2027-01-05","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"cc751fcb-14e3-47a4-9948-dd29be3e6667","otherSide":{"entryId":"7280368f-801b-4601-8502-f4fd01f95cfb","fundId":"5cee8f61-8387-451d-b031-2bec8b775227","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","amount":"300.00"},"shares":[],"categoryName":null,"moveId":"7280368f-801b-4601-8502-f4fd01f95cfb","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:01.265Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 18, 'reconciliation_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"reconciliation_added","reconciliation":{"placeId":"5cee8f61-8387-451d-b031-2bec8b775227","date":"2026-10-31","balance":"1120.00","entryCount":2}}', '2027-01-09T09:18:01.518Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 19, 'books_closed', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"books_closed","closedThrough":"2026-10-31","wasClosedThrough":null}', '2027-01-09T09:18:01.569Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 20, 'link_created', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"link_created","personIds":["91549418-2830-4792-a4cb-3d2f0adc3d07"]}', '2027-01-09T09:18:01.583Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 21, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '0e5fbee4-0a97-46f5-988e-a05a72f00000', NULL, '{"type":"entry_added","entryId":"0e5fbee4-0a97-46f5-988e-a05a72f00000","snapshot":{"kind":"expense","amount":"9.50","date":"2026-11-20","categoryId":"5f460d86-74a6-4188-81cc-78a677565ede","memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Grocer","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[],"categoryName":"Food","moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:03.545Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 22, 'import_done', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"import_done","importId":"cb4846c9-ed1e-4e9f-81bf-d25f1f8f0af1","fileName":"books.csv","count":1,"since":20}', '2027-01-09T09:18:03.557Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 23, 'budget_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"budget_added","budget":{"kind":"expense","categoryId":null,"name":null,"amount":"400.00","every":"month","startsOn":"2026-11-01","endsOn":null,"categoryName":null},"previous":null}', '2027-01-09T09:18:03.748Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 24, 'schedule_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"schedule_added","scheduleId":"e163a43c-3275-4ec1-9cee-1c7ea4528c83","schedule":{"entry":{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[]},"every":"month","startsOn":"2026-11-01","endsOn":null,"automatic":false,"timeZone":"UTC","paused":false},"previous":null}', '2027-01-09T09:18:03.787Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 25, 'entry_added', '06b05815-1202-4de8-9103-502ea05511ac', '70450eed-b679-4d8d-8355-7588bcc29192', NULL, '{"type":"entry_added","entryId":"70450eed-b679-4d8d-8355-7588bcc29192","snapshot":{"kind":"expense","amount":"45.00","date":"2026-11-01","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null,"scheduled":"manual"}', '2027-01-09T09:18:03.838Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 26, 'occurrences_changed', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"occurrences_changed"}', '2027-01-09T09:18:03.838Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 27, 'occurrence_skipped', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"occurrence_skipped","scheduleId":"e163a43c-3275-4ec1-9cee-1c7ea4528c83","date":"2026-12-01","schedule":{"entry":{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[]},"every":"month","startsOn":"2026-11-01","endsOn":null,"automatic":false,"timeZone":"UTC","paused":false}}', '2027-01-09T09:18:03.872Z', NULL, 1);
INSERT INTO public.events VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 28, 'schedule_receipt_added', '06b05815-1202-4de8-9103-502ea05511ac', NULL, NULL, '{"type":"schedule_receipt_added","scheduleId":"e163a43c-3275-4ec1-9cee-1c7ea4528c83","schedule":{"entry":{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[]},"every":"month","startsOn":"2026-11-01","endsOn":null,"automatic":false,"timeZone":"UTC","paused":false},"previous":null}', '2027-01-09T09:18:03.938Z', NULL, 1);
INSERT INTO public.events VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 1, 'fund_created', '45813594-9475-4c55-bf7c-91de872d866e', NULL, NULL, '{"type":"fund_created","fund":{"name":"Home","type":"personal","currency":"USD","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:18:04.214Z', NULL, 1);
INSERT INTO public.events VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 2, 'entry_added', '45813594-9475-4c55-bf7c-91de872d866e', '7c560444-4601-4116-9bce-566e4fe22754', NULL, '{"type":"entry_added","entryId":"7c560444-4601-4116-9bce-566e4fe22754","snapshot":{"kind":"expense","amount":"10.00","date":"2027-01-05","categoryId":null,"memberId":"45813594-9475-4c55-bf7c-91de872d866e","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"1df80eb8-d765-4988-98bd-3154952d0901","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:18:04.231Z', NULL, 1);
INSERT INTO public.funds VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', '06b05815-1202-4de8-9103-502ea05511ac', 'Cedar Court', 'shared', 'USD', 1, NULL, 'active', 33550, 12, 2, '2027-01-09T09:17:59.570Z', '2027-01-09T09:18:00.530Z', 50000, 16450, NULL, NULL, NULL, 14294, 1);
INSERT INTO public.funds VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', '45813594-9475-4c55-bf7c-91de872d866e', 'Home', 'personal', 'USD', 1, NULL, 'archived', -1000, 2, 0, '2027-01-09T09:18:04.214Z', '2027-01-09T09:18:04.231Z', 0, 1000, NULL, NULL, NULL, 4591, 1);
INSERT INTO public.funds VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '06b05815-1202-4de8-9103-502ea05511ac', 'Club', 'shared', 'USD', 1, NULL, 'active', 75549, 28, 2, '2027-01-09T09:18:00.700Z', '2027-01-09T09:18:03.838Z', 116000, 40451, NULL, '2026-10-31', '2026-10-01', 28698, 1);
INSERT INTO public.funds VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', '06b05815-1202-4de8-9103-502ea05511ac', 'Shop', 'personal', 'VND', 1, NULL, 'active', 300000000000, 2, 1, '2027-01-09T09:18:00.621Z', '2027-01-09T09:18:00.650Z', 300000000000, 0, NULL, NULL, NULL, 4606, 1);
INSERT INTO public.funds VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', '06b05815-1202-4de8-9103-502ea05511ac', 'Reserve', 'personal', 'EUR', 1, NULL, 'active', 27600, 2, 1, '2027-01-09T09:18:00.726Z', '2027-01-09T09:18:01.265Z', 27600, 0, NULL, NULL, NULL, 4786, 1);
INSERT INTO public."importParts" VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'be0126ec-8be4-4010-aa58-4f0486b6e1d4', 0, '2027-01-09T09:18:03.465Z', 'new', '[{"line":2,"status":"new","entry":{"kind":"expense","amount":"9.50","date":"2026-11-20","categoryName":"Food","beneficiary":"Grocer","categoryId":"5f460d86-74a6-4188-81cc-78a677565ede","placeId":"5cee8f61-8387-451d-b031-2bec8b775227"}}]');
INSERT INTO public."importParts" VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '90f24c2b-e245-434a-b296-e29fddeb84fd', 0, '2027-01-09T09:18:03.709Z', 'new', '[{"line":2,"status":"new","entry":{"kind":"expense","amount":"3.25","date":"2026-12-20","beneficiary":"Baker","placeId":"5cee8f61-8387-451d-b031-2bec8b775227"}}]');
INSERT INTO public."importParts" VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'd0c6391c-562a-4b2a-aa52-bed6e0a861be', 0, '2027-01-09T09:18:03.719Z', '', 'RGF0ZSxQYXllZSxBbW91bnQKMjAyNi0xMi0yMCxCYWtlciwtMy4yNQ==');
INSERT INTO public.imports VALUES ('cb4846c9-ed1e-4e9f-81bf-d25f1f8f0af1', '5cee8f61-8387-451d-b031-2bec8b775227', '06b05815-1202-4de8-9103-502ea05511ac', 'books.csv', 55, 'done', NULL, 'be0126ec-8be4-4010-aa58-4f0486b6e1d4', 'HgcmtAjAj1nYW8bL-UBYB8dyKiw0f8Qq_9grg1ijitg', 20, 22, '2026-11-20', '2026-11-20', 1, '800.49', '2027-01-09T09:18:03.478Z', '2027-01-09T09:18:03.557Z', NULL, '[]', '{}', '{"counts":{"new":1,"duplicate":0,"similar":0,"unreadable":0,"skipped":0},"adding":{"count":1,"income":"0.00","expense":"9.50","from":"2026-11-20","to":"2026-11-20"},"reading":{"columns":{"date":0,"amount":3,"income":null,"expense":null,"kind":null,"beneficiary":1,"payer":null,"category":2,"member":null,"invoiceNo":null,"note":null,"details":null,"balance":null,"currency":null,"status":null,"lineItems":null,"shares":null,"nature":null,"place":null,"otherSide":null},"dateOrder":"ymd","decimalMark":".","positiveIs":"income","similar":null,"beforeOpening":null,"skipLines":[],"skipUnreadable":false,"sheet":null,"encoding":"utf-8","placeId":"5cee8f61-8387-451d-b031-2bec8b775227"},"doubts":[],"lessons":{"decimalMark":".","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","positiveIs":{}},"makes":{"categories":[],"people":[],"places":[]},"sheets":[],"fileColumns":[],"net":"-9.50","inside":[],"closing":null,"scheduledCount":0,"isNewestFirst":false,"digest":"fNYSGR6tytfyT6dn_h8nX54r7w9Tjx5m9-eM1v7MFjQ","runningBalance":null}');
INSERT INTO public.imports VALUES ('d08d6718-4c5c-42e8-a3cf-3df55d27924b', '5cee8f61-8387-451d-b031-2bec8b775227', '06b05815-1202-4de8-9103-502ea05511ac', 'books.csv', 40, 'preview', 'd0c6391c-562a-4b2a-aa52-bed6e0a861be', '90f24c2b-e245-434a-b296-e29fddeb84fd', 'HuzZiROXbFmbFTMnj8ZqFnTkQ5eY6ahGfX3cpqTVohI', 22, 0, '2026-12-20', '2026-12-20', 0, '797.24', '2027-01-09T09:18:03.719Z', '2027-01-09T09:18:03.719Z', NULL, '[]', '{}', '{"counts":{"new":1,"duplicate":0,"similar":0,"unreadable":0,"skipped":0},"adding":{"count":1,"income":"0.00","expense":"3.25","from":"2026-12-20","to":"2026-12-20"},"reading":{"columns":{"date":0,"amount":2,"income":null,"expense":null,"kind":null,"beneficiary":1,"payer":null,"category":null,"member":null,"invoiceNo":null,"note":null,"details":null,"balance":null,"currency":null,"status":null,"lineItems":null,"shares":null,"nature":null,"place":null,"otherSide":null},"dateOrder":"ymd","decimalMark":".","positiveIs":"income","similar":null,"beforeOpening":null,"skipUnreadable":false,"skipLines":[],"sheet":null,"encoding":"utf-8","placeId":"5cee8f61-8387-451d-b031-2bec8b775227"},"doubts":[],"sheets":[],"inside":[],"isNewestFirst":false,"scheduledCount":0,"makes":{"categories":[],"people":[],"places":[]},"lessons":{"decimalMark":".","positiveIs":{},"placeId":"5cee8f61-8387-451d-b031-2bec8b775227"},"fileColumns":[{"heading":"Date","examples":["2026-12-20"]},{"heading":"Payee","examples":["Baker"]},{"heading":"Amount","examples":["-3.25"]}],"net":"-3.25","closing":null,"digest":"EE-Lr_XHfu_bQ3g1xKB3odkvCyVxh-tBUDLjqzbZIbU","runningBalance":null}');
INSERT INTO public.invites VALUES ('38YARJZH', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'editor', 2, 1, '2027-01-16T09:17:59.616Z', NULL);
INSERT INTO public.invites VALUES ('R7FJDUY7', '5cee8f61-8387-451d-b031-2bec8b775227', 'editor', 4, 1, '2027-01-16T09:18:00.780Z', 'fda2737e-2677-4251-81ec-f194719cc37e');
INSERT INTO public.jobs VALUES ('80e0ec5f-5485-494d-88e1-ab06815c6bbb', 'erase-funds', '{"ownerId":"45813594-9475-4c55-bf7c-91de872d866e","imageKeys":[],"isLastStep":false}');
INSERT INTO public.kysely_migration VALUES ('0001-ledger', '2027-01-09T09:18:37.029Z');
INSERT INTO public.kysely_migration VALUES ('0002-market', '2027-01-09T09:18:37.083Z');
INSERT INTO public.kysely_migration VALUES ('0003-request-keys', '2027-01-09T09:18:37.098Z');
INSERT INTO public.kysely_migration VALUES ('0004-reviews-and-unread', '2027-01-09T09:18:37.110Z');
INSERT INTO public.kysely_migration VALUES ('0005-writer', '2027-01-09T09:18:37.150Z');
INSERT INTO public.kysely_migration VALUES ('0006-holds', '2027-01-09T09:18:37.160Z');
INSERT INTO public.kysely_migration VALUES ('0007-old-invites', '2027-01-09T09:18:37.171Z');
INSERT INTO public.kysely_migration VALUES ('0008-people', '2027-01-09T09:18:37.182Z');
INSERT INTO public.kysely_migration VALUES ('0009-places', '2027-01-09T09:18:37.260Z');
INSERT INTO public.kysely_migration VALUES ('0010-dues', '2027-01-09T09:18:37.308Z');
INSERT INTO public.kysely_migration VALUES ('0011-shares', '2027-01-09T09:18:37.323Z');
INSERT INTO public.kysely_migration VALUES ('0012-imports', '2027-01-09T09:18:37.352Z');
INSERT INTO public.kysely_migration VALUES ('0013-links', '2027-01-09T09:18:37.361Z');
INSERT INTO public.kysely_migration VALUES ('0014-storage', '2027-01-09T09:18:37.369Z');
INSERT INTO public.kysely_migration VALUES ('0015-plans', '2027-01-09T09:18:37.394Z');
INSERT INTO public.kysely_migration VALUES ('0016-years-and-quantities', '2027-01-09T09:18:37.398Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.links VALUES ('54c42447-0d0a-4730-bcb4-909c4913b711', '5cee8f61-8387-451d-b031-2bec8b775227', '91549418-2830-4792-a4cb-3d2f0adc3d07', 'x6punyczeax9m47vvcwbnk3k8x', 'UTC', 20, '2027-01-09T09:18:01.583Z');
INSERT INTO public."listingReports" VALUES ('d045eb84-71d4-4e7a-ac22-6e685e715b6f', '06b05815-1202-4de8-9103-502ea05511ac', 0);
INSERT INTO public.listings VALUES ('d045eb84-71d4-4e7a-ac22-6e685e715b6f', '45813594-9475-4c55-bf7c-91de872d866e', 'Lift repairs', 'Repairs', 'Servicing and repairs for small lifts.', NULL, NULL, 'c58eada3-5a31-4b61-8c99-0221d5187765.jpg', 'lift repairsrepairsاصلاحاتneighbourservicing and repairs for small lifts.', 'published', NULL, '2027-01-09T09:18:03.974Z', NULL, NULL, 287);
INSERT INTO public.memberships VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', '06b05815-1202-4de8-9103-502ea05511ac', 'owner', '2027-01-09T09:17:59.570Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', '45813594-9475-4c55-bf7c-91de872d866e', 'editor', '2027-01-09T09:17:59.778Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '06b05815-1202-4de8-9103-502ea05511ac', 'owner', '2027-01-09T09:18:00.700Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '45813594-9475-4c55-bf7c-91de872d866e', 'editor', '2027-01-09T09:18:00.823Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', '06b05815-1202-4de8-9103-502ea05511ac', 'owner', '2027-01-09T09:18:00.621Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', '06b05815-1202-4de8-9103-502ea05511ac', 'owner', '2027-01-09T09:18:00.726Z', NULL, NULL);
INSERT INTO public.messages VALUES ('4353940c-d4b4-4043-b5ab-4f5a34543c13', 1, 'd7ace0d1-c373-48ad-9923-faeaf74efada', '06b05815-1202-4de8-9103-502ea05511ac', 'Hi', '2027-01-09T09:18:04.085Z');
INSERT INTO public.occurrences VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'e163a43c-3275-4ec1-9cee-1c7ea4528c83', '2026-11-01', '70450eed-b679-4d8d-8355-7588bcc29192', '06b05815-1202-4de8-9103-502ea05511ac', NULL);
INSERT INTO public.occurrences VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'e163a43c-3275-4ec1-9cee-1c7ea4528c83', '2026-12-01', NULL, '06b05815-1202-4de8-9103-502ea05511ac', NULL);
INSERT INTO public.people VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', '06b05815-1202-4de8-9103-502ea05511ac', NULL, '06b05815-1202-4de8-9103-502ea05511ac', 'active', NULL);
INSERT INTO public.people VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', '45813594-9475-4c55-bf7c-91de872d866e', NULL, '45813594-9475-4c55-bf7c-91de872d866e', 'active', NULL);
INSERT INTO public.people VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', '45813594-9475-4c55-bf7c-91de872d866e', NULL, '45813594-9475-4c55-bf7c-91de872d866e', 'active', NULL);
INSERT INTO public.people VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '06b05815-1202-4de8-9103-502ea05511ac', NULL, '06b05815-1202-4de8-9103-502ea05511ac', 'active', NULL);
INSERT INTO public.people VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '45813594-9475-4c55-bf7c-91de872d866e', NULL, '45813594-9475-4c55-bf7c-91de872d866e', 'merged', 'fda2737e-2677-4251-81ec-f194719cc37e');
INSERT INTO public.people VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '91549418-2830-4792-a4cb-3d2f0adc3d07', 'شقة ٢', NULL, 'active', NULL);
INSERT INTO public.people VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'f8148ef0-7022-4e34-af6c-479cdf0efdc7', 'Flat two', NULL, 'merged', '91549418-2830-4792-a4cb-3d2f0adc3d07');
INSERT INTO public.people VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fda2737e-2677-4251-81ec-f194719cc37e', 'Flat 1', '45813594-9475-4c55-bf7c-91de872d866e', 'active', NULL);
INSERT INTO public.people VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', '06b05815-1202-4de8-9103-502ea05511ac', NULL, '06b05815-1202-4de8-9103-502ea05511ac', 'active', NULL);
INSERT INTO public.people VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', '06b05815-1202-4de8-9103-502ea05511ac', NULL, '06b05815-1202-4de8-9103-502ea05511ac', 'active', NULL);
INSERT INTO public.places VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Main', 0, 0);
INSERT INTO public.places VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', '1df80eb8-d765-4988-98bd-3154952d0901', 'Main', 0, 0);
INSERT INTO public.places VALUES ('42de6983-742b-417c-87bc-e78f396d746d', '5cee8f61-8387-451d-b031-2bec8b775227', 'Cash', 0, 14);
INSERT INTO public.places VALUES ('4ad8e6d2-68f1-4ec3-b3ec-ea01d7ba67cb', '12faa7c8-655f-4405-aadf-dbaf8aa89680', 'Cash', 0, 12);
INSERT INTO public.places VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '5cee8f61-8387-451d-b031-2bec8b775227', 'Main', 0, 0);
INSERT INTO public.places VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'Main', 0, 0);
INSERT INTO public.places VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', 'Main', 0, 0);
INSERT INTO public.promotions VALUES ('d045eb84-71d4-4e7a-ac22-6e685e715b6f', '2027-01-09T09:18:04.043Z', '2027-01-16T09:18:04.043Z');
INSERT INTO public.rates VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', '91549418-2830-4792-a4cb-3d2f0adc3d07', '95a8b2ac-aeaf-43e7-bf7c-6bda8de032ca', '', 5000);
INSERT INTO public.rates VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fda2737e-2677-4251-81ec-f194719cc37e', '95a8b2ac-aeaf-43e7-bf7c-6bda8de032ca', '', 5000);
INSERT INTO public.receipts VALUES ('3e2354c0-f872-457d-a009-6981a508dc94', '5cee8f61-8387-451d-b031-2bec8b775227', 'e163a43c-3275-4ec1-9cee-1c7ea4528c83', 28, 'f3b37e49-c1ab-4583-8fdc-bc64c614b302.jpg', 64, 48, 287);
INSERT INTO public.receipts VALUES ('924d96d1-3322-4206-bc76-e29a40cbeb06', '5cee8f61-8387-451d-b031-2bec8b775227', '527c437e-e18a-4348-92f8-20ceb133492f', 13, 'e34bca13-9dfc-41df-ae55-93503645a558.pdf', 0, 0, 1096);
INSERT INTO public.receipts VALUES ('ea4842e8-6cc9-4b91-946d-19b6082ae063', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '9d5ff4b5-8a84-40de-a265-ccd601d97c53', 7, '36b436d4-43ea-4310-97a3-88978afae642.jpg', 64, 48, 287);
INSERT INTO public.reconciliations VALUES ('54e3695b-d8da-4f91-8195-b06ea8351b5b', '5cee8f61-8387-451d-b031-2bec8b775227', '5cee8f61-8387-451d-b031-2bec8b775227', 18, '2026-10-31', 112000, 2, '06b05815-1202-4de8-9103-502ea05511ac', '2027-01-09T09:18:01.518Z');
INSERT INTO public."refreshTokens" VALUES ('1wzXEXPCpx8bnhh6Xse98sviuiEA4bU7_AlR-H_RqSA', 'd65010f5-958b-4c4b-a848-e2a1e1946981', 1, '2027-01-09T09:17:59.085Z', NULL);
INSERT INTO public."refreshTokens" VALUES ('53adaGxrxVYj0T9aD0mVXyhlHNGj9cUMxSHL_MgkrXo', '4c4150ce-005d-4c0f-98cb-c1574d812ad7', 1, '2027-01-09T09:18:05.474Z', '2027-01-09T09:18:13.109Z');
INSERT INTO public."refreshTokens" VALUES ('U8WSiBniivPcC9MOP9LCHaI557vX6S26ISfBz0Tc4go', '814685d0-d086-496e-8e30-719ffa8af472', 1, '2027-01-09T09:17:59.491Z', NULL);
INSERT INTO public."refreshTokens" VALUES ('r4SVzYg-eisn4rdSZSGDGvX1Y2h6U6jBIZlCY3-1q0w', '4c4150ce-005d-4c0f-98cb-c1574d812ad7', 2, '2027-01-09T09:18:13.109Z', NULL);
INSERT INTO public."reportedVersions" VALUES ('d045eb84-71d4-4e7a-ac22-6e685e715b6f', '06b05815-1202-4de8-9103-502ea05511ac', 'Lift repairs', 'Repairs', 'Servicing and repairs for small lifts.', NULL, NULL, 'c58eada3-5a31-4b61-8c99-0221d5187765.jpg');
INSERT INTO public."requestKeys" VALUES ('fqpXQJ6dUCMJxgzUuMdZTywssYoovrt9YxNDG6iNG0Q', 'RRhqqJrljEpieLF4X69IY6BdrUCHJJhMS1WiRRkPynA', '4ad8e6d2-68f1-4ec3-b3ec-ea01d7ba67cb', '2027-01-16T09:18:00.580Z');
INSERT INTO public.schedules VALUES ('e163a43c-3275-4ec1-9cee-1c7ea4528c83', '5cee8f61-8387-451d-b031-2bec8b775227', '06b05815-1202-4de8-9103-502ea05511ac', '{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"06b05815-1202-4de8-9103-502ea05511ac","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"5cee8f61-8387-451d-b031-2bec8b775227","otherSide":null,"shares":[]}', 'month', '2026-11-01', NULL, 0, 'UTC', 0, NULL, '[{"every":"month","startsOn":"2026-11-01","from":"2026-12-02","to":"2100-12-31","amount":null}]', 'open', NULL, NULL, NULL, 24);
INSERT INTO public.sessions VALUES ('4c4150ce-005d-4c0f-98cb-c1574d812ad7', '06b05815-1202-4de8-9103-502ea05511ac', 1, '2027-03-10T09:18:13.109Z');
INSERT INTO public.sessions VALUES ('814685d0-d086-496e-8e30-719ffa8af472', '45813594-9475-4c55-bf7c-91de872d866e', 0, '2027-03-10T09:17:59.491Z');
INSERT INTO public.sessions VALUES ('d65010f5-958b-4c4b-a848-e2a1e1946981', '06b05815-1202-4de8-9103-502ea05511ac', 0, '2027-03-10T09:17:59.080Z');
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'day', '2026-12-31', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'day', '2027-01-05', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'day', '2027-01-05', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'day', '2027-01-05', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'day', '2027-01-05', 'صيانة', 'صيانة', 'صيانه', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'month', '2026-12', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'month', '2027-01', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'month', '2027-01', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'month', '2027-01', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'month', '2027-01', 'صيانة', 'صيانة', 'صيانه', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'year', '2026', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'year', '2027', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'year', '2027', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'year', '2027', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'beneficiary', 'year', '2027', 'صيانة', 'صيانة', 'صيانه', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'day', '2027-01-05', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'day', '2027-01-05', 'b6995786-0d36-463d-8d61-cb6f68f1d4f1', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'month', '2027-01', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'month', '2027-01', 'b6995786-0d36-463d-8d61-cb6f68f1d4f1', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'year', '2027', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'category', 'year', '2027', 'b6995786-0d36-463d-8d61-cb6f68f1d4f1', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'fund', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'fund', 'day', '2027-01-05', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'fund', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'fund', 'month', '2027-01', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'fund', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'fund', 'year', '2027', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'all', '', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'all', '', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 50000, 12500, 1, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'day', '2026-12-31', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'day', '2027-01-05', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'day', '2027-01-05', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'month', '2026-12', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'month', '2027-01', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'month', '2027-01', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'year', '2026', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'year', '2027', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'member', 'year', '2027', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'place', 'all', '', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '', '', 50000, 16450, 1, 3);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'place', 'day', '2026-12-31', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'place', 'day', '2027-01-05', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'place', 'month', '2026-12', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'place', 'month', '2027-01', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'place', 'year', '2026', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'place', 'year', '2027', '12faa7c8-655f-4405-aadf-dbaf8aa89680', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'day', '2027-01-05', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'day', '2027-01-05', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'month', '2027-01', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'month', '2027-01', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'year', '2027', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'product', 'year', '2027', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'quantity', 'day', '2027-01-05', 'led bulb', '', '', 0, 2000, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'quantity', 'month', '2027-01', 'led bulb', '', '', 0, 2000, 0, 1);
INSERT INTO public.totals VALUES ('12faa7c8-655f-4405-aadf-dbaf8aa89680', 'quantity', 'year', '2027', 'led bulb', '', '', 0, 2000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'beneficiary', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'beneficiary', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'beneficiary', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'category', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'category', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'category', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'fund', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'fund', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'fund', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'member', 'all', '', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'member', 'day', '2027-01-05', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'member', 'month', '2027-01', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'member', 'year', '2027', '45813594-9475-4c55-bf7c-91de872d866e', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'place', 'all', '', '1df80eb8-d765-4988-98bd-3154952d0901', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'place', 'day', '2027-01-05', '1df80eb8-d765-4988-98bd-3154952d0901', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'place', 'month', '2027-01', '1df80eb8-d765-4988-98bd-3154952d0901', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'place', 'year', '2027', '1df80eb8-d765-4988-98bd-3154952d0901', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'product', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'product', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('1df80eb8-d765-4988-98bd-3154952d0901', 'product', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'day', '2026-10-03', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'day', '2026-11-01', 'lift service', 'Lift service', 'lift service', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'day', '2026-11-20', 'grocer', 'Grocer', 'grocer', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'month', '2026-10', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'month', '2026-11', 'grocer', 'Grocer', 'grocer', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'month', '2026-11', 'lift service', 'Lift service', 'lift service', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'year', '2026', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'year', '2026', 'grocer', 'Grocer', 'grocer', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'year', '2026', 'lift service', 'Lift service', 'lift service', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'beneficiary', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'day', '2026-10-03', 'fe35ee64-eae9-41ef-af70-c81119fa881c', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'day', '2026-11-01', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'day', '2026-11-20', '5f460d86-74a6-4188-81cc-78a677565ede', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'month', '2026-10', 'fe35ee64-eae9-41ef-af70-c81119fa881c', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'month', '2026-11', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'month', '2026-11', '5f460d86-74a6-4188-81cc-78a677565ede', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'year', '2026', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'year', '2026', '5f460d86-74a6-4188-81cc-78a677565ede', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'year', '2026', 'fe35ee64-eae9-41ef-af70-c81119fa881c', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'category', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'day', '2026-10-03', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'day', '2026-11-01', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'day', '2026-11-20', '', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'month', '2026-10', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'month', '2026-11', '', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'year', '2026', '', '', '', 12000, 5450, 1, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'fund', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'all', '', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'all', '', '91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'all', '', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'day', '2026-10-03', '91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'day', '2026-11-01', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'day', '2026-11-20', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'day', '2027-01-05', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'month', '2026-10', '91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'month', '2026-11', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'month', '2027-01', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'year', '2026', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'year', '2026', '91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'member', 'year', '2027', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'move', 'day', '2027-01-05', '42de6983-742b-417c-87bc-e78f396d746d', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'move', 'day', '2027-01-05', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'move', 'month', '2027-01', '42de6983-742b-417c-87bc-e78f396d746d', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'move', 'month', '2027-01', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'move', 'year', '2027', '42de6983-742b-417c-87bc-e78f396d746d', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'move', 'year', '2027', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'opening', 'day', '2026-10-01', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'opening', 'month', '2026-10', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'opening', 'year', '2026', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'payment', 'all', '', 'fe35ee64-eae9-41ef-af70-c81119fa881c 91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'payment', 'day', '2026-10-03', 'fe35ee64-eae9-41ef-af70-c81119fa881c 91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'payment', 'month', '2026-10', 'fe35ee64-eae9-41ef-af70-c81119fa881c 91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'payment', 'year', '2026', 'fe35ee64-eae9-41ef-af70-c81119fa881c 91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'all', '', '42de6983-742b-417c-87bc-e78f396d746d', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'all', '', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 112000, 39450, 2, 4);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'all', '', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'day', '2026-10-01', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'day', '2026-10-03', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'day', '2026-11-01', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'day', '2026-11-20', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'day', '2027-01-05', '42de6983-742b-417c-87bc-e78f396d746d', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'day', '2027-01-05', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'day', '2027-01-05', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'month', '2026-10', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 112000, 0, 2, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'month', '2026-11', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'month', '2027-01', '42de6983-742b-417c-87bc-e78f396d746d', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'month', '2027-01', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'month', '2027-01', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'year', '2026', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 112000, 5450, 2, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'year', '2027', '42de6983-742b-417c-87bc-e78f396d746d', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'year', '2027', '5cee8f61-8387-451d-b031-2bec8b775227', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'place', 'year', '2027', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'day', '2026-10-03', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'day', '2026-11-01', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'day', '2026-11-20', '', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'month', '2026-10', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'month', '2026-11', '', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'year', '2026', '', '', '', 12000, 5450, 1, 2);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'product', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'share', 'day', '2027-01-05', '91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 0, 500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'share', 'day', '2027-01-05', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 501, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'share', 'month', '2027-01', '91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 0, 500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'share', 'month', '2027-01', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 501, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'share', 'year', '2027', '91549418-2830-4792-a4cb-3d2f0adc3d07', '', '', 0, 500, 0, 1);
INSERT INTO public.totals VALUES ('5cee8f61-8387-451d-b031-2bec8b775227', 'share', 'year', '2027', 'fda2737e-2677-4251-81ec-f194719cc37e', '', '', 0, 501, 0, 1);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'beneficiary', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'beneficiary', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'beneficiary', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'category', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'category', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'category', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'fund', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'fund', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'fund', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'member', 'all', '', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'member', 'day', '2027-01-05', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'member', 'month', '2027-01', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'member', 'year', '2027', '06b05815-1202-4de8-9103-502ea05511ac', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'place', 'all', '', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'place', 'day', '2027-01-05', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'place', 'month', '2027-01', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'place', 'year', '2027', 'b2a0a9d1-4922-4519-b5ef-149e32f312ce', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'product', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'product', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('b2a0a9d1-4922-4519-b5ef-149e32f312ce', 'product', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'move', 'day', '2027-01-05', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'move', 'month', '2027-01', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'move', 'year', '2027', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'place', 'all', '', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'place', 'day', '2027-01-05', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'place', 'month', '2027-01', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('cc751fcb-14e3-47a4-9948-dd29be3e6667', 'place', 'year', '2027', 'cc751fcb-14e3-47a4-9948-dd29be3e6667', '', '', 27600, 0, 1, 0);
INSERT INTO public.users VALUES ('06b05815-1202-4de8-9103-502ea05511ac', '5204cc26-2dc1-4f2b-afed-63fbc748d7c5@example.org', '$argon2id$v=19$m=19456,t=2,p=1$EFICskQMk52tbt1XnPFfbA$eU9YGPgh5gjlKkpx+Kx09OBNaMTvfuz1ZhbIlgNxmXg', 'BEB9STCd7zTrCab3eQwZxkdbY70F91xRAtR0_4W2Djw', 'Treasurer', 'USD', '2028-01-09T09:18:00.682Z', '2027-01-09T09:17:59.057Z', NULL, 302);
INSERT INTO public.users VALUES ('45813594-9475-4c55-bf7c-91de872d866e', '1f8e7559-336a-4bf1-9f8f-f148152393d1@example.org', '$argon2id$v=19$m=19456,t=2,p=1$E7g8Q5Wc94UBjnb4DFNJHQ$y6Br1Sniv4ZLHLpSb6R1k1MnkFjF9LmP9DLO6FfewgY', 'q0KddXsRTHHVTzQxDwi3ZAkygRGobzdZxrpAwEU56Fo', 'Neighbour', 'USD', '2027-02-08T09:18:04.029Z', '2027-01-09T09:17:59.480Z', NULL, 987);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.budgets
    ADD CONSTRAINT budgets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT "categories_fundId_nameKey_key" UNIQUE ("fundId", "nameKey");
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."chargeLines"
    ADD CONSTRAINT "chargeLines_pkey" PRIMARY KEY ("fundId", "personId", "chargeId");
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_listingId_seekerId_key" UNIQUE ("listingId", "seekerId");
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."duesPlans"
    ADD CONSTRAINT "duesPlans_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_id_key UNIQUE (id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_pkey PRIMARY KEY ("fundId", deleted, date, "position");
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY ("fundId", revision);
ALTER TABLE ONLY public.funds
    ADD CONSTRAINT funds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."importParts"
    ADD CONSTRAINT "importParts_pkey" PRIMARY KEY ("fundId", "bundleId", "position");
ALTER TABLE ONLY public.imports
    ADD CONSTRAINT imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_secret_key UNIQUE (secret);
ALTER TABLE ONLY public."listingReports"
    ADD CONSTRAINT "listingReports_pkey" PRIMARY KEY ("listingId", "reporterId");
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY ("fundId", "userId");
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_conversationId_id_key" UNIQUE ("conversationId", id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY ("conversationId", "position");
ALTER TABLE ONLY public.occurrences
    ADD CONSTRAINT occurrences_pkey PRIMARY KEY ("fundId", "scheduleId", date);
ALTER TABLE ONLY public.people
    ADD CONSTRAINT people_pkey PRIMARY KEY ("fundId", id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT promotions_pkey PRIMARY KEY ("listingId", "endsAt");
ALTER TABLE ONLY public.rates
    ADD CONSTRAINT rates_pkey PRIMARY KEY ("fundId", "personId", "planId", "holdsFrom");
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT receipts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reconciliations
    ADD CONSTRAINT reconciliations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."refreshTokens"
    ADD CONSTRAINT "refreshTokens_pkey" PRIMARY KEY (hash);
ALTER TABLE ONLY public."reportedVersions"
    ADD CONSTRAINT "reportedVersions_pkey" PRIMARY KEY ("listingId", "reporterId");
ALTER TABLE ONLY public."requestKeys"
    ADD CONSTRAINT "requestKeys_pkey" PRIMARY KEY (key);
ALTER TABLE ONLY public.schedules
    ADD CONSTRAINT schedules_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.totals
    ADD CONSTRAINT totals_pkey PRIMARY KEY ("fundId", dimension, grain, period, key, label);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_identifier_key UNIQUE (identifier);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX attempts_by_end ON public.attempts USING btree ("endsAt");
CREATE INDEX budgets_by_fund ON public.budgets USING btree ("fundId", "position");
CREATE INDEX charge_lines_by_charge ON public."chargeLines" USING btree ("chargeId");
CREATE INDEX charges_by_fund ON public.charges USING btree ("fundId", date, "position");
CREATE INDEX conversations_by_provider ON public.conversations USING btree ("providerId", "lastMessageAt");
CREATE INDEX conversations_by_seeker ON public.conversations USING btree ("seekerId", "lastMessageAt");
CREATE INDEX dues_plans_by_fund ON public."duesPlans" USING btree ("fundId", "position");
CREATE INDEX entries_by_category ON public.entries USING btree ("fundId", deleted, "categoryId", date, "position");
CREATE INDEX entries_by_member ON public.entries USING btree ("fundId", deleted, "memberId", date, "position", "categoryId", kind, amount, nature);
CREATE INDEX entries_by_place ON public.entries USING btree ("fundId", deleted, "placeId", date, "position") WHERE ("placeId" <> "fundId");
CREATE INDEX entries_opening ON public.entries USING btree ("fundId") WHERE (nature = 'opening'::text);
CREATE INDEX entries_reconciled ON public.entries USING btree ("reconciliationId") WHERE ("reconciliationId" IS NOT NULL);
CREATE INDEX entries_with_shares ON public.entries USING btree ("fundId", deleted, date, "position") WHERE (shares <> '[]'::text);
CREATE INDEX events_by_entry ON public.events USING btree ("entryId", revision);
CREATE UNIQUE INDEX events_by_key ON public.events USING btree ("actorId", "idempotencyKey") WHERE ("idempotencyKey" IS NOT NULL);
CREATE INDEX funds_by_owner ON public.funds USING btree ("ownerId");
CREATE INDEX imports_by_author ON public.imports USING btree ("authorId", status);
CREATE INDEX imports_by_fund ON public.imports USING btree ("fundId", "createdAt", id);
CREATE INDEX invites_by_fund ON public.invites USING btree ("fundId", revision);
CREATE INDEX links_by_fund ON public.links USING btree ("fundId", revision);
CREATE INDEX listings_by_category ON public.listings USING btree (status, category, "createdAt", id);
CREATE INDEX listings_by_provider ON public.listings USING btree ("providerId", "createdAt", id);
CREATE INDEX listings_by_status ON public.listings USING btree (status, "createdAt", id);
CREATE INDEX memberships_by_user ON public.memberships USING btree ("userId");
CREATE UNIQUE INDEX occurrences_by_entry ON public.occurrences USING btree ("entryId") WHERE ("entryId" IS NOT NULL);
CREATE UNIQUE INDEX one_owner ON public.memberships USING btree ("fundId") WHERE (role = 'owner'::text);
CREATE INDEX places_by_fund ON public.places USING btree ("fundId", "position");
CREATE INDEX promotions_by_end ON public.promotions USING btree ("endsAt");
CREATE INDEX rates_by_plan ON public.rates USING btree ("planId");
CREATE INDEX receipts_by_entry ON public.receipts USING btree ("entryId", revision);
CREATE INDEX receipts_by_fund ON public.receipts USING btree ("fundId");
CREATE INDEX reconciliations_by_place ON public.reconciliations USING btree ("fundId", "placeId", revision);
CREATE INDEX refresh_tokens_by_session ON public."refreshTokens" USING btree ("sessionId", "createdAt");
CREATE INDEX request_keys_by_end ON public."requestKeys" USING btree ("expiresAt");
CREATE INDEX schedules_by_fund ON public.schedules USING btree ("fundId", status, "position");
CREATE INDEX schedules_by_time ON public.schedules USING btree ("dueAt", id) WHERE ("dueAt" IS NOT NULL);
CREATE INDEX sessions_by_user ON public.sessions USING btree ("userId");
CREATE INDEX settlements ON public.events USING btree ("fundId", revision) WHERE (type = 'settlement_recorded'::text);
ALTER TABLE ONLY public.budgets
    ADD CONSTRAINT "budgets_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT "categories_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."chargeLines"
    ADD CONSTRAINT "chargeLines_chargeId_fkey" FOREIGN KEY ("chargeId") REFERENCES public.charges(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT "charges_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES public.listings(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_providerId_fkey" FOREIGN KEY ("providerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_seekerId_fkey" FOREIGN KEY ("seekerId") REFERENCES public.users(id);
ALTER TABLE ONLY public."duesPlans"
    ADD CONSTRAINT "duesPlans_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT "entries_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT "events_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.funds
    ADD CONSTRAINT "funds_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public."importParts"
    ADD CONSTRAINT "importParts_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.imports
    ADD CONSTRAINT "imports_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT "invites_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.links
    ADD CONSTRAINT "links_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."listingReports"
    ADD CONSTRAINT "listingReports_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES public.listings(id);
ALTER TABLE ONLY public."listingReports"
    ADD CONSTRAINT "listingReports_reporterId_fkey" FOREIGN KEY ("reporterId") REFERENCES public.users(id);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT "listings_providerId_fkey" FOREIGN KEY ("providerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT "memberships_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT "memberships_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES public.conversations(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_senderId_fkey" FOREIGN KEY ("senderId") REFERENCES public.users(id);
ALTER TABLE ONLY public.occurrences
    ADD CONSTRAINT "occurrences_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.people
    ADD CONSTRAINT "people_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.people
    ADD CONSTRAINT "people_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT "places_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT "promotions_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES public.listings(id);
ALTER TABLE ONLY public.rates
    ADD CONSTRAINT "rates_planId_fkey" FOREIGN KEY ("planId") REFERENCES public."duesPlans"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT "receipts_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reconciliations
    ADD CONSTRAINT "reconciliations_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."refreshTokens"
    ADD CONSTRAINT "refreshTokens_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."reportedVersions"
    ADD CONSTRAINT "reportedVersions_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES public.listings(id);
ALTER TABLE ONLY public."reportedVersions"
    ADD CONSTRAINT "reportedVersions_reporterId_fkey" FOREIGN KEY ("reporterId") REFERENCES public.users(id);
ALTER TABLE ONLY public.schedules
    ADD CONSTRAINT "schedules_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.totals
    ADD CONSTRAINT "totals_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
