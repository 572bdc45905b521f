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
INSERT INTO public.attempts VALUES ('3dab09a1adccb580c6d0da05201da9b7ae72ae10a56e537887e5168ae5dc9ea8015b5e3bcdf40a01c58cd116e3c56c12188c7753de8be876b90bf329595d6e11', 0, '2027-01-09T09:22:08.893Z');
INSERT INTO public.attempts VALUES ('3ef976118e5907b24d3635f6937dbd7968596334ca3ea67b4471b33c9cc389632becedff33d9baec2edb00790c436edcb720e8a3c73e5393de0cbc0dcf1980e9', 2, '2027-01-09T10:06:50.780Z');
INSERT INTO public.attempts VALUES ('55345864116a64d4126459aba60b8f18ef2685c559d93a9ee3947f465e34d62a4b44ed3d13a65200f45ca1dcb34bc1a78a01ede14b7ada1f08c1c3c733a05a21', 0, '2027-01-09T09:21:53.093Z');
INSERT INTO public.attempts VALUES ('8c5ab3f9a80f3f3644d1dd9e00234528dc6a272df564c315b6032ea7308c64390041622f9582b9fbcf371392cdf6f282febbeb4afe9936b2d6680e8bd3bfa34e', 1, '2027-01-09T09:22:04.606Z');
INSERT INTO public.budgets VALUES ('ff29771a-e12c-486c-8cd6-1457155c8752', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'expense', NULL, NULL, 40000, '[]', 'month', '2026-11-01', NULL, 23);
INSERT INTO public.categories VALUES ('026e23c2-dc5c-4a27-8ad5-ce017fc68741', '772ea989-2c7a-485d-9212-839859fc1133', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('060a584b-10d6-407f-a57d-bae30ba0702d', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('0b6b78cc-0c9c-4ee5-8084-8c5147ae884b', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('0e4f5c1d-c082-4a49-a137-b0a4a4fc6d1c', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('14d8c4f5-b435-4afb-af37-b75da790dbd3', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('15b231e5-0b8a-41d1-8e60-dba716e6155c', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('1b40fa19-f710-416b-8980-1f576244f543', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('1efd21e2-5194-404c-ab88-2ea67eebdf17', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('22ccfc10-e289-4ad9-a27d-1b4749daeb91', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('2542324b-a657-4926-84b3-b9698c7a69c7', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('29b5d23a-030c-4412-99d5-aa53489f387e', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('2db342ca-f498-49ab-839b-db85bfc80379', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Dues', 'dues', 'income', 8, 1);
INSERT INTO public.categories VALUES ('365abfc1-9dbc-4c38-a6e3-675236c03d34', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('4b3d905f-58a3-4477-897e-3946227a0279', '772ea989-2c7a-485d-9212-839859fc1133', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('57ba9723-6c07-4ce4-a8f8-470c88dc14a9', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('5bfd1f28-cc54-4d16-8a55-a9245859fd01', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('5fefde9c-49f6-4b61-8bfa-6662b5ca77a5', '772ea989-2c7a-485d-9212-839859fc1133', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('7ea688c9-829d-4298-9157-9fe8a0208297', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('804405b4-18e2-4a97-8aa0-3082ccecb662', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('81b4f87b-3209-4f52-b4ef-4e3d4df3cfa5', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('8e8be46f-f1a1-4560-a3de-632bc3098e57', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('a17a2f89-9de7-4a28-b783-445eb50d184a', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Salaries', 'salaries', 'both', -4, 0);
INSERT INTO public.categories VALUES ('b368034b-5be3-4ca6-b641-e90132804c97', '772ea989-2c7a-485d-9212-839859fc1133', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('b61be762-e2c6-43c8-b639-33b9ddbbc3f7', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('b92e38a1-3480-4f04-a39b-2f45aa8816b9', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('bbc753a2-e990-4c87-a39e-b3d973c95d1f', '772ea989-2c7a-485d-9212-839859fc1133', 'Donations', 'donations', 'both', -3, 0);
INSERT INTO public.categories VALUES ('bc79c2f6-a072-4bae-b07c-c51044651fdf', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('be9cf950-547d-4505-9b4c-d1a0dea7e2d8', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('cd46553e-01e6-4afe-bbee-cbdbdeb5bf05', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Maintenance', 'maintenance', 'expense', -5, 0);
INSERT INTO public.categories VALUES ('cd5141b8-55e9-4e71-a4db-be6a082bc84b', '772ea989-2c7a-485d-9212-839859fc1133', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('d2c13ea1-f435-40c8-8229-0dc6cfbb5e0f', '772ea989-2c7a-485d-9212-839859fc1133', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('dc3cf5e9-a755-4f83-ac6c-dbf2af8c686f', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Sales', 'sales', 'income', -2, 0);
INSERT INTO public.categories VALUES ('e8e55b74-8d17-447a-b0d2-99f8accc088d', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Other', 'other', 'both', -1, 0);
INSERT INTO public.categories VALUES ('e95f592e-0ca4-454c-a2ce-f9a5139cf0cb', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Food', 'food', 'expense', -7, 0);
INSERT INTO public.categories VALUES ('eb0e3ae3-f189-4967-931b-4c16d304a424', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public.categories VALUES ('ec0a7e6e-45fa-41c7-9d23-4f40490e8073', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Utilities', 'utilities', 'expense', -6, 0);
INSERT INTO public."chargeLines" VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '529d47c7-321f-4518-bd5b-487afcfb74c1', '6ca4060b-8b2a-42d9-b6f3-42e94b85ab0b', 20000);
INSERT INTO public."chargeLines" VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '6ca4060b-8b2a-42d9-b6f3-42e94b85ab0b', 20000);
INSERT INTO public.charges VALUES ('6ca4060b-8b2a-42d9-b6f3-42e94b85ab0b', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Roof', '2026-11-01', 10);
INSERT INTO public.conversations VALUES ('45ad555e-88e8-497d-8ebb-114c2d1615a8', 'e81f9582-6879-4344-9dac-9f2508b76eb5', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 1, '2027-01-09T09:07:04.520Z', 1, 0);
INSERT INTO public."duesPlans" VALUES ('cc69ec90-72a7-4460-94fc-c5a6ea0f0c0d', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Dues', 'month', '2026-10-01', NULL, 9);
INSERT INTO public.entries VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 0, '2027-01-05', 2, '0ae358d5-10d1-435a-aca5-0575fd04b918', 'income', 27600, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '276.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:56.279Z', '2027-01-09T09:06:56.279Z', 'bp', 'move', '2ad96266-6fd6-463a-a12f-ad18345e107d', '{"entryId":"5d6a7fc0-dcba-49b9-973e-e445a1a01e59","fundId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","amount":"300.00"}', '5d6a7fc0-dcba-49b9-973e-e445a1a01e59', NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2026-10-01', 2, '976dc989-e59b-4204-adfc-2d2b2a32800d', 'income', 100000, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '1000.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:55.011Z', '2027-01-09T09:06:55.011Z', 'bp', 'opening', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', NULL, NULL, NULL, '71b32528-2ca7-4608-a7e2-d7eae34bbed0', '[]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2026-10-03', 11, '40224527-4a37-457f-8848-16f2958e22a1', 'income', 12000, '2db342ca-f498-49ab-839b-db85bfc80379', '529d47c7-321f-4518-bd5b-487afcfb74c1', '120.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:55.777Z', '2027-01-09T09:06:55.777Z', 'bp', 'ordinary', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', NULL, NULL, NULL, '71b32528-2ca7-4608-a7e2-d7eae34bbed0', '[]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2026-11-15', 25, 'b42f3888-a971-4c2a-9320-baa0317dae39', 'expense', 4500, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'lift service45.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Lift service', NULL, NULL, '[]', 1, '2027-01-09T09:07:03.858Z', '2027-01-09T09:07:03.858Z', 'blift servicep', 'ordinary', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2026-11-20', 21, '3d9455ea-428a-4517-b9bf-170633400000', 'expense', 950, '15b231e5-0b8a-41d1-8e60-dba716e6155c', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'grocer9.50', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Grocer', NULL, NULL, '[]', 1, '2027-01-09T09:07:02.912Z', '2027-01-09T09:07:02.912Z', 'bgrocerp', 'ordinary', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2027-01-05', 12, '64a02b76-8288-4b2c-bb22-4c8a9a8c6239', 'expense', 1001, NULL, '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '10.01', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:55.831Z', '2027-01-09T09:06:55.831Z', 'bp', 'ordinary', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', NULL, NULL, NULL, NULL, '[{"personId":"61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","weight":"1"},{"personId":"529d47c7-321f-4518-bd5b-487afcfb74c1","weight":"1"}]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2027-01-05', 15, '1cf9da9c-a5f0-4d12-84b6-76f4df06490d', 'expense', 4000, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '40.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:56.152Z', '2027-01-09T09:06:56.152Z', 'bp', 'move', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '{"entryId":"43eba72f-f5dd-4019-98a2-7229914d7c8c","fundId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","placeId":"155c1e71-1316-4332-bce0-d1b3efd503f7","amount":null}', '1cf9da9c-a5f0-4d12-84b6-76f4df06490d', NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2027-01-05', 16, '43eba72f-f5dd-4019-98a2-7229914d7c8c', 'income', 4000, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '40.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:56.152Z', '2027-01-09T09:06:56.152Z', 'bp', 'move', '155c1e71-1316-4332-bce0-d1b3efd503f7', '{"entryId":"1cf9da9c-a5f0-4d12-84b6-76f4df06490d","fundId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","amount":null}', '1cf9da9c-a5f0-4d12-84b6-76f4df06490d', NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 0, '2027-01-05', 17, '5d6a7fc0-dcba-49b9-973e-e445a1a01e59', 'expense', 30000, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '300.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:56.279Z', '2027-01-09T09:06:56.279Z', 'bp', 'move', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '{"entryId":"0ae358d5-10d1-435a-aca5-0575fd04b918","fundId":"2ad96266-6fd6-463a-a12f-ad18345e107d","placeId":"2ad96266-6fd6-463a-a12f-ad18345e107d","amount":"276.00"}', '5d6a7fc0-dcba-49b9-973e-e445a1a01e59', NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 0, '2026-12-31', 4, '73935107-97fc-4041-b1c6-2cf2c66626ae', 'income', 50000, NULL, 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'dues500.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Dues', NULL, NULL, '[]', 1, '2027-01-09T09:06:53.391Z', '2027-01-09T09:06:53.391Z', 'bduesp', 'ordinary', '772ea989-2c7a-485d-9212-839859fc1133', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 0, '2027-01-05', 5, 'bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2', 'expense', 12500, 'cd5141b8-55e9-4e71-a4db-be6a082bc84b', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'صيانه125.00', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'صيانة', NULL, NULL, '[]', 2, '2027-01-09T09:06:53.714Z', '2027-01-09T09:06:53.978Z', 'bصيانةp', 'ordinary', '772ea989-2c7a-485d-9212-839859fc1133', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 0, '2027-01-05', 8, 'e558bbe2-f0da-4cfb-98f9-c09e06f09d87', 'expense', 3050, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'hardware shopled bulb30.50', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Hardware shop', NULL, NULL, '[{"product":"LED bulb","qty":"2","unitPrice":"15.25"}]', 1, '2027-01-09T09:06:54.211Z', '2027-01-09T09:06:54.211Z', 'bhardware shoppled bulb', 'ordinary', '772ea989-2c7a-485d-9212-839859fc1133', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 0, '2027-01-05', 9, 'ea7f3e98-cefc-401b-bda3-148040bc0881', 'expense', 900, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'mistake9.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Mistake', NULL, NULL, '[]', 1, '2027-01-09T09:06:54.339Z', '2027-01-09T09:06:54.339Z', 'bmistakep', 'ordinary', '772ea989-2c7a-485d-9212-839859fc1133', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 1, '2027-01-05', 10, 'b026d9a4-88ab-470b-b348-cb44de5e9e4f', 'expense', 7700, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '77.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 2, '2027-01-09T09:06:54.394Z', '2027-01-09T09:06:54.483Z', 'bp', 'ordinary', '772ea989-2c7a-485d-9212-839859fc1133', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 0, '2027-01-05', 2, '1cd3956e-9124-4e42-9d6d-efe463538e26', 'income', 300000000000, NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '3000000000.00', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:06:54.800Z', '2027-01-09T09:06:54.800Z', 'bp', 'ordinary', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.entries VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 0, '2027-01-05', 2, 'a00a9857-326e-4c19-84cf-63bcd61533b6', 'expense', 1000, NULL, 'd56b497f-a7e2-4125-b337-1922cb9582f4', '10.00', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, NULL, NULL, '[]', 1, '2027-01-09T09:07:04.914Z', '2027-01-09T09:07:04.914Z', 'bp', 'ordinary', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', NULL, NULL, NULL, NULL, '[]');
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 1, 'fund_created', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"fund_created","fund":{"name":"Cedar Court","type":"shared","currency":"USD","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:06:52.831Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 2, 'invite_created', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"invite_created","role":"editor"}', '2027-01-09T09:06:52.976Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 3, 'member_joined', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, NULL, '{"type":"member_joined","userId":"d56b497f-a7e2-4125-b337-1922cb9582f4","role":"editor","previousRole":null}', '2027-01-09T09:06:53.158Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 4, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '73935107-97fc-4041-b1c6-2cf2c66626ae', NULL, '{"type":"entry_added","entryId":"73935107-97fc-4041-b1c6-2cf2c66626ae","snapshot":{"kind":"income","amount":"500.00","date":"2026-12-31","categoryId":null,"memberId":"d56b497f-a7e2-4125-b337-1922cb9582f4","beneficiary":"Dues","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:53.391Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 5, 'entry_added', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2', NULL, '{"type":"entry_added","entryId":"bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2","snapshot":{"kind":"expense","amount":"120.50","date":"2027-01-05","categoryId":"cd5141b8-55e9-4e71-a4db-be6a082bc84b","memberId":"d56b497f-a7e2-4125-b337-1922cb9582f4","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:53.714Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 6, 'entry_changed', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2', NULL, '{"type":"entry_changed","entryId":"bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2","snapshot":{"kind":"expense","amount":"125.00","date":"2027-01-05","categoryId":"cd5141b8-55e9-4e71-a4db-be6a082bc84b","memberId":"d56b497f-a7e2-4125-b337-1922cb9582f4","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":2},"previous":{"kind":"expense","amount":"120.50","date":"2027-01-05","categoryId":"cd5141b8-55e9-4e71-a4db-be6a082bc84b","memberId":"d56b497f-a7e2-4125-b337-1922cb9582f4","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":1}}', '2027-01-09T09:06:53.978Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 7, 'receipt_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2', NULL, '{"type":"receipt_added","entryId":"bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2","receipt":{"id":"89ebf9a7-7af1-4e83-9d5e-f4181fb97deb","entryId":"bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2","storageKey":"05cfeb7c-a102-4e90-9eea-3d2d5d13340a.jpg","contentType":"image/jpeg","width":64,"height":48,"sizeBytes":287,"status":"uploaded"},"snapshot":{"kind":"expense","amount":"125.00","date":"2027-01-05","categoryId":"cd5141b8-55e9-4e71-a4db-be6a082bc84b","memberId":"d56b497f-a7e2-4125-b337-1922cb9582f4","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":"Utilities","moveId":null,"reconciliationId":null,"deleted":false,"version":2}}', '2027-01-09T09:06:54.156Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 8, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'e558bbe2-f0da-4cfb-98f9-c09e06f09d87', NULL, '{"type":"entry_added","entryId":"e558bbe2-f0da-4cfb-98f9-c09e06f09d87","snapshot":{"kind":"expense","amount":"30.50","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Hardware shop","invoiceNo":null,"note":null,"lineItems":[{"product":"LED bulb","qty":"2","unitPrice":"15.25"}],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:54.211Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 9, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'ea7f3e98-cefc-401b-bda3-148040bc0881', NULL, '{"type":"entry_added","entryId":"ea7f3e98-cefc-401b-bda3-148040bc0881","snapshot":{"kind":"expense","amount":"9.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Mistake","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:54.339Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 10, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'b026d9a4-88ab-470b-b348-cb44de5e9e4f', NULL, '{"type":"entry_added","entryId":"b026d9a4-88ab-470b-b348-cb44de5e9e4f","snapshot":{"kind":"expense","amount":"77.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:54.394Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 11, 'entry_deleted', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'b026d9a4-88ab-470b-b348-cb44de5e9e4f', NULL, '{"type":"entry_deleted","entryId":"b026d9a4-88ab-470b-b348-cb44de5e9e4f","snapshot":{"kind":"expense","amount":"77.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"772ea989-2c7a-485d-9212-839859fc1133","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":true,"version":2},"previous":null}', '2027-01-09T09:06:54.483Z', NULL, 1);
INSERT INTO public.events VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 12, 'place_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"place_added","place":{"name":"Cash","retired":false},"previous":null}', '2027-01-09T09:06:54.622Z', NULL, 1);
INSERT INTO public.events VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 1, 'fund_created', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"fund_created","fund":{"name":"Shop","type":"personal","currency":"VND","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:06:54.739Z', NULL, 1);
INSERT INTO public.events VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 2, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '1cd3956e-9124-4e42-9d6d-efe463538e26', NULL, '{"type":"entry_added","entryId":"1cd3956e-9124-4e42-9d6d-efe463538e26","snapshot":{"kind":"income","amount":"3000000000.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"ce350699-b2bb-46c1-a3e9-93d8f85481cb","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:54.800Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 1, 'fund_created', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"fund_created","fund":{"name":"Club","type":"shared","currency":"USD","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:06:55.009Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 2, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '976dc989-e59b-4204-adfc-2d2b2a32800d', NULL, '{"type":"entry_added","entryId":"976dc989-e59b-4204-adfc-2d2b2a32800d","snapshot":{"kind":"income","amount":"1000.00","date":"2026-10-01","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"opening","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:55.011Z', NULL, 1);
INSERT INTO public.events VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 1, 'fund_created', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"fund_created","fund":{"name":"Reserve","type":"personal","currency":"EUR","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:06:55.092Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 3, 'people_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"people_added","personIds":["61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","529d47c7-321f-4518-bd5b-487afcfb74c1","b913afbb-616f-427d-8639-5e43c8925336"],"count":3}', '2027-01-09T09:06:55.169Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 4, 'invite_created', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"invite_created","role":"editor"}', '2027-01-09T09:06:55.214Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 5, 'member_joined', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, NULL, '{"type":"member_joined","userId":"d56b497f-a7e2-4125-b337-1922cb9582f4","role":"editor","previousRole":null}', '2027-01-09T09:06:55.304Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 6, 'person_claimed', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, NULL, '{"type":"person_claimed","personIds":["d56b497f-a7e2-4125-b337-1922cb9582f4","61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b"],"count":2}', '2027-01-09T09:06:55.304Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 7, 'people_merged', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"people_merged","personIds":["b913afbb-616f-427d-8639-5e43c8925336","529d47c7-321f-4518-bd5b-487afcfb74c1"],"count":2}', '2027-01-09T09:06:55.428Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 8, 'category_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"category_added","category":{"name":"Dues","kind":"income"},"previous":null}', '2027-01-09T09:06:55.509Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 9, 'dues_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"dues_added","plan":{"name":"Dues","every":"month","startsOn":"2026-10-01","endsOn":null},"previous":null,"personIds":["61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","529d47c7-321f-4518-bd5b-487afcfb74c1"],"count":2,"rate":{"amount":"50.00","from":null}}', '2027-01-09T09:06:55.509Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 10, 'charge_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"charge_added","charge":{"label":"Roof","date":"2026-11-01","total":"400.00"},"previous":null,"personIds":["61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","529d47c7-321f-4518-bd5b-487afcfb74c1"],"count":2}', '2027-01-09T09:06:55.580Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 11, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '40224527-4a37-457f-8848-16f2958e22a1', NULL, '{"type":"entry_added","entryId":"40224527-4a37-457f-8848-16f2958e22a1","snapshot":{"kind":"income","amount":"120.00","date":"2026-10-03","categoryId":"2db342ca-f498-49ab-839b-db85bfc80379","memberId":"529d47c7-321f-4518-bd5b-487afcfb74c1","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[],"categoryName":"Dues","moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:55.777Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 12, 'entry_added', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '64a02b76-8288-4b2c-bb22-4c8a9a8c6239', NULL, '{"type":"entry_added","entryId":"64a02b76-8288-4b2c-bb22-4c8a9a8c6239","snapshot":{"kind":"expense","amount":"10.01","date":"2027-01-05","categoryId":null,"memberId":"61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","otherSide":null,"shares":[{"personId":"61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","weight":"1"},{"personId":"529d47c7-321f-4518-bd5b-487afcfb74c1","weight":"1"}],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:55.831Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 13, 'receipt_added', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '64a02b76-8288-4b2c-bb22-4c8a9a8c6239', NULL, '{"type":"receipt_added","entryId":"64a02b76-8288-4b2c-bb22-4c8a9a8c6239","receipt":{"id":"ca056385-5827-4a1a-9a60-7a36b56efd99","entryId":"64a02b76-8288-4b2c-bb22-4c8a9a8c6239","storageKey":"79344b58-cd72-4bd9-a317-46037273fda2.pdf","contentType":"application/pdf","width":0,"height":0,"sizeBytes":1096,"status":"uploaded"},"snapshot":{"kind":"expense","amount":"10.01","date":"2027-01-05","categoryId":null,"memberId":"61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","otherSide":null,"shares":[{"personId":"61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b","weight":"1"},{"personId":"529d47c7-321f-4518-bd5b-487afcfb74c1","weight":"1"}],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1}}', '2027-01-09T09:06:56.038Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 14, 'place_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"place_added","place":{"name":"Cash","retired":false},"previous":null}', '2027-01-09T09:06:56.072Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 15, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '1cf9da9c-a5f0-4d12-84b6-76f4df06490d', NULL, '{"type":"entry_added","entryId":"1cf9da9c-a5f0-4d12-84b6-76f4df06490d","snapshot":{"kind":"expense","amount":"40.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":{"entryId":"43eba72f-f5dd-4019-98a2-7229914d7c8c","fundId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","placeId":"155c1e71-1316-4332-bce0-d1b3efd503f7","amount":null},"shares":[],"categoryName":null,"moveId":"1cf9da9c-a5f0-4d12-84b6-76f4df06490d","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:56.152Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 16, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '43eba72f-f5dd-4019-98a2-7229914d7c8c', NULL, '{"type":"entry_added","entryId":"43eba72f-f5dd-4019-98a2-7229914d7c8c","snapshot":{"kind":"income","amount":"40.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"155c1e71-1316-4332-bce0-d1b3efd503f7","otherSide":{"entryId":"1cf9da9c-a5f0-4d12-84b6-76f4df06490d","fundId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","amount":null},"shares":[],"categoryName":null,"moveId":"1cf9da9c-a5f0-4d12-84b6-76f4df06490d","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:56.152Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 17, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '5d6a7fc0-dcba-49b9-973e-e445a1a01e59', NULL, '{"type":"entry_added","entryId":"5d6a7fc0-dcba-49b9-973e-e445a1a01e59","snapshot":{"kind":"expense","amount":"300.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":{"entryId":"0ae358d5-10d1-435a-aca5-0575fd04b918","fundId":"2ad96266-6fd6-463a-a12f-ad18345e107d","placeId":"2ad96266-6fd6-463a-a12f-ad18345e107d","amount":"276.00"},"shares":[],"categoryName":null,"moveId":"5d6a7fc0-dcba-49b9-973e-e445a1a01e59","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:56.279Z', NULL, 1);
INSERT INTO public.events VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 2, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '0ae358d5-10d1-435a-aca5-0575fd04b918', NULL, '{"type":"entry_added","entryId":"0ae358d5-10d1-435a-aca5-0575fd04b918","snapshot":{"kind":"income","amount":"276.00","date":"2027-01-05","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"move","placeId":"2ad96266-6fd6-463a-a12f-ad18345e107d","otherSide":{"entryId":"5d6a7fc0-dcba-49b9-973e-e445a1a01e59","fundId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","amount":"300.00"},"shares":[],"categoryName":null,"moveId":"5d6a7fc0-dcba-49b9-973e-e445a1a01e59","reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:06:56.279Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 18, 'reconciliation_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"reconciliation_added","reconciliation":{"placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","date":"2026-10-31","balance":"1120.00","entryCount":2}}', '2027-01-09T09:06:57.243Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 19, 'books_closed', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"books_closed","closedThrough":"2026-10-31","wasClosedThrough":null}', '2027-01-09T09:06:57.406Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 20, 'link_created', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"link_created","personIds":["529d47c7-321f-4518-bd5b-487afcfb74c1"]}', '2027-01-09T09:06:57.520Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 21, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '3d9455ea-428a-4517-b9bf-170633400000', NULL, '{"type":"entry_added","entryId":"3d9455ea-428a-4517-b9bf-170633400000","snapshot":{"kind":"expense","amount":"9.50","date":"2026-11-20","categoryId":"15b231e5-0b8a-41d1-8e60-dba716e6155c","memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Grocer","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[],"categoryName":"Food","moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:07:02.912Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 22, 'import_done', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"import_done","importId":"aaf1e05b-c702-47c7-a25c-e5653a70426e","fileName":"books.csv","count":1,"since":20}', '2027-01-09T09:07:02.927Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 23, 'budget_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"budget_added","budget":{"kind":"expense","categoryId":null,"name":null,"amount":"400.00","every":"month","startsOn":"2026-11-01","endsOn":null,"categoryName":null},"previous":null}', '2027-01-09T09:07:03.407Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 24, 'schedule_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"schedule_added","scheduleId":"37f16774-1c1d-4719-ad9d-65c87531dc9d","schedule":{"entry":{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[]},"every":"month","startsOn":"2026-11-15","endsOn":null,"automatic":false,"timeZone":"UTC","paused":false},"previous":null}', '2027-01-09T09:07:03.668Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 25, 'entry_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'b42f3888-a971-4c2a-9320-baa0317dae39', NULL, '{"type":"entry_added","entryId":"b42f3888-a971-4c2a-9320-baa0317dae39","snapshot":{"kind":"expense","amount":"45.00","date":"2026-11-15","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null,"scheduled":"manual"}', '2027-01-09T09:07:03.858Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 26, 'occurrences_changed', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"occurrences_changed"}', '2027-01-09T09:07:03.858Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 27, 'occurrence_skipped', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"occurrence_skipped","scheduleId":"37f16774-1c1d-4719-ad9d-65c87531dc9d","date":"2026-12-15","schedule":{"entry":{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[]},"every":"month","startsOn":"2026-11-15","endsOn":null,"automatic":false,"timeZone":"UTC","paused":false}}', '2027-01-09T09:07:03.939Z', NULL, 1);
INSERT INTO public.events VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 28, 'schedule_receipt_added', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, NULL, '{"type":"schedule_receipt_added","scheduleId":"37f16774-1c1d-4719-ad9d-65c87531dc9d","schedule":{"entry":{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[]},"every":"month","startsOn":"2026-11-15","endsOn":null,"automatic":false,"timeZone":"UTC","paused":false},"previous":null}', '2027-01-09T09:07:04.014Z', NULL, 1);
INSERT INTO public.events VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 1, 'fund_created', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, NULL, '{"type":"fund_created","fund":{"name":"Home","type":"personal","currency":"USD","description":null,"status":"active","yearStartMonth":1},"previous":null}', '2027-01-09T09:07:04.862Z', NULL, 1);
INSERT INTO public.events VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 2, 'entry_added', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'a00a9857-326e-4c19-84cf-63bcd61533b6', NULL, '{"type":"entry_added","entryId":"a00a9857-326e-4c19-84cf-63bcd61533b6","snapshot":{"kind":"expense","amount":"10.00","date":"2027-01-05","categoryId":null,"memberId":"d56b497f-a7e2-4125-b337-1922cb9582f4","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"fb5e03f0-8d13-441f-afc6-d8181c31609d","otherSide":null,"shares":[],"categoryName":null,"moveId":null,"reconciliationId":null,"deleted":false,"version":1},"previous":null}', '2027-01-09T09:07:04.914Z', NULL, 1);
INSERT INTO public.funds VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Reserve', 'personal', 'EUR', 1, NULL, 'active', 27600, 2, 1, '2027-01-09T09:06:55.091Z', '2027-01-09T09:06:56.279Z', 27600, 0, NULL, NULL, NULL, 4786, 1);
INSERT INTO public.funds VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Club', 'shared', 'USD', 1, NULL, 'active', 75549, 28, 2, '2027-01-09T09:06:54.983Z', '2027-01-09T09:07:03.858Z', 116000, 40451, NULL, '2026-10-31', '2026-10-01', 28698, 1);
INSERT INTO public.funds VALUES ('772ea989-2c7a-485d-9212-839859fc1133', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Cedar Court', 'shared', 'USD', 1, NULL, 'active', 33550, 12, 2, '2027-01-09T09:06:52.803Z', '2027-01-09T09:06:54.483Z', 50000, 16450, NULL, NULL, NULL, 14294, 1);
INSERT INTO public.funds VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Shop', 'personal', 'VND', 1, NULL, 'active', 300000000000, 2, 1, '2027-01-09T09:06:54.718Z', '2027-01-09T09:06:54.800Z', 300000000000, 0, NULL, NULL, NULL, 4606, 1);
INSERT INTO public.funds VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'Home', 'personal', 'USD', 1, NULL, 'archived', -1000, 2, 0, '2027-01-09T09:07:04.862Z', '2027-01-09T09:07:04.914Z', 0, 1000, NULL, NULL, NULL, 4591, 1);
INSERT INTO public."importParts" VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'ec0a536e-aa13-4f6a-8e1b-58c31b972c9e', 0, '2027-01-09T09:07:02.728Z', 'new', '[{"line":2,"status":"new","entry":{"kind":"expense","amount":"9.50","date":"2026-11-20","categoryName":"Food","beneficiary":"Grocer","categoryId":"15b231e5-0b8a-41d1-8e60-dba716e6155c","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264"}}]');
INSERT INTO public."importParts" VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '3ed9ced3-1f02-414d-9301-2b851941b314', 0, '2027-01-09T09:07:03.286Z', 'new', '[{"line":2,"status":"new","entry":{"kind":"expense","amount":"3.25","date":"2026-12-20","beneficiary":"Baker","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264"}}]');
INSERT INTO public."importParts" VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '08cd0dde-b484-46aa-b68a-1bc7f19f0b32', 0, '2027-01-09T09:07:03.300Z', '', 'RGF0ZSxQYXllZSxBbW91bnQKMjAyNi0xMi0yMCxCYWtlciwtMy4yNQ==');
INSERT INTO public.imports VALUES ('aaf1e05b-c702-47c7-a25c-e5653a70426e', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'books.csv', 55, 'done', NULL, 'ec0a536e-aa13-4f6a-8e1b-58c31b972c9e', 'HgcmtAjAj1nYW8bL-UBYB8dyKiw0f8Qq_9grg1ijitg', 20, 22, '2026-11-20', '2026-11-20', 1, '800.49', '2027-01-09T09:07:02.749Z', '2027-01-09T09:07:02.927Z', NULL, '[]', '{}', '{"counts":{"new":1,"duplicate":0,"similar":0,"unreadable":0,"skipped":0},"adding":{"count":1,"income":"0.00","expense":"9.50","from":"2026-11-20","to":"2026-11-20"},"reading":{"columns":{"date":0,"amount":3,"income":null,"expense":null,"kind":null,"beneficiary":1,"payer":null,"category":2,"member":null,"invoiceNo":null,"note":null,"details":null,"balance":null,"currency":null,"status":null,"lineItems":null,"shares":null,"nature":null,"place":null,"otherSide":null},"dateOrder":"ymd","decimalMark":".","positiveIs":"income","similar":null,"beforeOpening":null,"skipLines":[],"skipUnreadable":false,"sheet":null,"encoding":"utf-8","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264"},"doubts":[],"lessons":{"decimalMark":".","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","positiveIs":{}},"makes":{"categories":[],"people":[],"places":[]},"sheets":[],"fileColumns":[],"net":"-9.50","inside":[],"closing":null,"isNewestFirst":false,"digest":"SKvAcykBueTnozOI4f7amaD7WAmc0p69O0tIhVw04nw","runningBalance":null}');
INSERT INTO public.imports VALUES ('f78ad221-e2cb-4866-b2a6-373c13af9dfb', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'books.csv', 40, 'preview', '08cd0dde-b484-46aa-b68a-1bc7f19f0b32', '3ed9ced3-1f02-414d-9301-2b851941b314', 'HuzZiROXbFmbFTMnj8ZqFnTkQ5eY6ahGfX3cpqTVohI', 22, 0, '2026-12-20', '2026-12-20', 0, '797.24', '2027-01-09T09:07:03.300Z', '2027-01-09T09:07:03.300Z', NULL, '[]', '{}', '{"counts":{"new":1,"duplicate":0,"similar":0,"unreadable":0,"skipped":0},"adding":{"count":1,"income":"0.00","expense":"3.25","from":"2026-12-20","to":"2026-12-20"},"reading":{"columns":{"date":0,"amount":2,"income":null,"expense":null,"kind":null,"beneficiary":1,"payer":null,"category":null,"member":null,"invoiceNo":null,"note":null,"details":null,"balance":null,"currency":null,"status":null,"lineItems":null,"shares":null,"nature":null,"place":null,"otherSide":null},"dateOrder":"ymd","decimalMark":".","positiveIs":"income","similar":null,"beforeOpening":null,"skipUnreadable":false,"skipLines":[],"sheet":null,"encoding":"utf-8","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264"},"doubts":[],"sheets":[],"inside":[],"isNewestFirst":false,"makes":{"categories":[],"people":[],"places":[]},"lessons":{"decimalMark":".","positiveIs":{},"placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264"},"fileColumns":[{"heading":"Date","examples":["2026-12-20"]},{"heading":"Payee","examples":["Baker"]},{"heading":"Amount","examples":["-3.25"]}],"net":"-3.25","closing":null,"digest":"-Hbdj0oTGJAQaB9rDHphilwMRESpFXcFFXtTNKqs0PM","runningBalance":null}');
INSERT INTO public.invites VALUES ('6PJPPNAT', '772ea989-2c7a-485d-9212-839859fc1133', 'editor', 2, 1, '2027-01-16T09:06:52.977Z', NULL);
INSERT INTO public.invites VALUES ('Q7G5NNEB', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'editor', 4, 1, '2027-01-16T09:06:55.214Z', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b');
INSERT INTO public.jobs VALUES ('8830dc6a-011e-403a-abaa-7e46cdfbed8d', 'erase-funds', '{"ownerId":"d56b497f-a7e2-4125-b337-1922cb9582f4","imageKeys":[],"isLastStep":false}');
INSERT INTO public.kysely_migration VALUES ('0001-ledger', '2027-01-09T09:08:00.210Z');
INSERT INTO public.kysely_migration VALUES ('0002-market', '2027-01-09T09:08:00.287Z');
INSERT INTO public.kysely_migration VALUES ('0003-request-keys', '2027-01-09T09:08:00.297Z');
INSERT INTO public.kysely_migration VALUES ('0004-reviews-and-unread', '2027-01-09T09:08:00.332Z');
INSERT INTO public.kysely_migration VALUES ('0005-writer', '2027-01-09T09:08:00.378Z');
INSERT INTO public.kysely_migration VALUES ('0006-holds', '2027-01-09T09:08:00.391Z');
INSERT INTO public.kysely_migration VALUES ('0007-old-invites', '2027-01-09T09:08:00.415Z');
INSERT INTO public.kysely_migration VALUES ('0008-people', '2027-01-09T09:08:00.436Z');
INSERT INTO public.kysely_migration VALUES ('0009-places', '2027-01-09T09:08:00.524Z');
INSERT INTO public.kysely_migration VALUES ('0010-dues', '2027-01-09T09:08:00.588Z');
INSERT INTO public.kysely_migration VALUES ('0011-shares', '2027-01-09T09:08:00.620Z');
INSERT INTO public.kysely_migration VALUES ('0012-imports', '2027-01-09T09:08:00.643Z');
INSERT INTO public.kysely_migration VALUES ('0013-links', '2027-01-09T09:08:00.665Z');
INSERT INTO public.kysely_migration VALUES ('0014-storage', '2027-01-09T09:08:00.702Z');
INSERT INTO public.kysely_migration VALUES ('0015-plans', '2027-01-09T09:08:00.771Z');
INSERT INTO public.kysely_migration VALUES ('0016-years-and-quantities', '2027-01-09T09:08:00.786Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.links VALUES ('1937733f-4cdc-44ae-be9b-5f59938eedde', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '529d47c7-321f-4518-bd5b-487afcfb74c1', 'yxc3fa7gkxy26um7v49j97dn9a', 'UTC', 20, '2027-01-09T09:06:57.520Z');
INSERT INTO public."listingReports" VALUES ('e81f9582-6879-4344-9dac-9f2508b76eb5', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 0);
INSERT INTO public.listings VALUES ('e81f9582-6879-4344-9dac-9f2508b76eb5', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'Lift repairs', 'Repairs', 'Servicing and repairs for small lifts.', NULL, NULL, '72f1dd20-80f2-437c-8281-8ee43ffae074.jpg', 'lift repairsrepairsاصلاحاتneighbourservicing and repairs for small lifts.', 'published', NULL, '2027-01-09T09:07:04.058Z', NULL, NULL, 287);
INSERT INTO public.memberships VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'owner', '2027-01-09T09:06:55.091Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'owner', '2027-01-09T09:06:54.983Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'editor', '2027-01-09T09:06:55.304Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('772ea989-2c7a-485d-9212-839859fc1133', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'owner', '2027-01-09T09:06:52.803Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'editor', '2027-01-09T09:06:53.158Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'owner', '2027-01-09T09:06:54.718Z', NULL, NULL);
INSERT INTO public.messages VALUES ('45ad555e-88e8-497d-8ebb-114c2d1615a8', 1, 'c2502096-b571-451f-985b-0a9957644a91', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Hi', '2027-01-09T09:07:04.520Z');
INSERT INTO public.occurrences VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '37f16774-1c1d-4719-ad9d-65c87531dc9d', '2026-11-15', 'b42f3888-a971-4c2a-9320-baa0317dae39', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL);
INSERT INTO public.occurrences VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '37f16774-1c1d-4719-ad9d-65c87531dc9d', '2026-12-15', NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL);
INSERT INTO public.people VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'active', NULL);
INSERT INTO public.people VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '529d47c7-321f-4518-bd5b-487afcfb74c1', 'شقة ٢', NULL, 'active', NULL);
INSERT INTO public.people VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', 'Flat 1', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'active', NULL);
INSERT INTO public.people VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'active', NULL);
INSERT INTO public.people VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'b913afbb-616f-427d-8639-5e43c8925336', 'Flat two', NULL, 'merged', '529d47c7-321f-4518-bd5b-487afcfb74c1');
INSERT INTO public.people VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'merged', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b');
INSERT INTO public.people VALUES ('772ea989-2c7a-485d-9212-839859fc1133', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'active', NULL);
INSERT INTO public.people VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'active', NULL);
INSERT INTO public.people VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', '6a139a7d-22da-4a0a-9389-4268121a7d0f', NULL, '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'active', NULL);
INSERT INTO public.people VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'd56b497f-a7e2-4125-b337-1922cb9582f4', NULL, 'd56b497f-a7e2-4125-b337-1922cb9582f4', 'active', NULL);
INSERT INTO public.places VALUES ('155c1e71-1316-4332-bce0-d1b3efd503f7', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Cash', 0, 14);
INSERT INTO public.places VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', '2ad96266-6fd6-463a-a12f-ad18345e107d', 'Main', 0, 0);
INSERT INTO public.places VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'Main', 0, 0);
INSERT INTO public.places VALUES ('772ea989-2c7a-485d-9212-839859fc1133', '772ea989-2c7a-485d-9212-839859fc1133', 'Main', 0, 0);
INSERT INTO public.places VALUES ('c7778c99-2e33-48a3-9243-9570a245056a', '772ea989-2c7a-485d-9212-839859fc1133', 'Cash', 0, 12);
INSERT INTO public.places VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'Main', 0, 0);
INSERT INTO public.places VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', 'Main', 0, 0);
INSERT INTO public.promotions VALUES ('e81f9582-6879-4344-9dac-9f2508b76eb5', '2027-01-09T09:07:04.398Z', '2027-01-16T09:07:04.398Z');
INSERT INTO public.rates VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '529d47c7-321f-4518-bd5b-487afcfb74c1', 'cc69ec90-72a7-4460-94fc-c5a6ea0f0c0d', '', 5000);
INSERT INTO public.rates VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', 'cc69ec90-72a7-4460-94fc-c5a6ea0f0c0d', '', 5000);
INSERT INTO public.receipts VALUES ('89ebf9a7-7af1-4e83-9d5e-f4181fb97deb', '772ea989-2c7a-485d-9212-839859fc1133', 'bd7af75b-f9a9-41b6-b1d5-a50cdaf642f2', 7, '05cfeb7c-a102-4e90-9eea-3d2d5d13340a.jpg', 64, 48, 287);
INSERT INTO public.receipts VALUES ('974785e9-25b7-47c1-adda-f3c70c3cd305', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '37f16774-1c1d-4719-ad9d-65c87531dc9d', 28, 'e9690369-e01d-4789-b046-35ce8aec54d2.jpg', 64, 48, 287);
INSERT INTO public.receipts VALUES ('ca056385-5827-4a1a-9a60-7a36b56efd99', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '64a02b76-8288-4b2c-bb22-4c8a9a8c6239', 13, '79344b58-cd72-4bd9-a317-46037273fda2.pdf', 0, 0, 1096);
INSERT INTO public.reconciliations VALUES ('71b32528-2ca7-4608-a7e2-d7eae34bbed0', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 18, '2026-10-31', 112000, 2, '6a139a7d-22da-4a0a-9389-4268121a7d0f', '2027-01-09T09:06:57.243Z');
INSERT INTO public."refreshTokens" VALUES ('FiMzXx0L4PdQyD6ufoKnrszVC_4NvDmmFp5rgf73TRE', '038e39df-9b23-404c-bffa-448ec66e5105', 1, '2027-01-09T09:06:52.672Z', NULL);
INSERT INTO public."refreshTokens" VALUES ('OX2LnmG8m1EM6Lal-Y5wybAC7Gmt7C-z0CNaI3GAUQ0', '1aef05a4-f659-4e43-adf7-53d7598d06a8', 1, '2027-01-09T09:07:09.037Z', '2027-01-09T09:07:19.626Z');
INSERT INTO public."refreshTokens" VALUES ('YhT0yKkAgEik8Afjsd7ZP6MGiEpXY8Ucn1mPGakG5sg', '1aef05a4-f659-4e43-adf7-53d7598d06a8', 2, '2027-01-09T09:07:19.627Z', NULL);
INSERT INTO public."refreshTokens" VALUES ('n4sWGAZ6llOtRo1Az8VATezR-rfLZcuNpUOlsR-wptk', '1979c77e-d889-44dd-8f03-bbcc654d2276', 1, '2027-01-09T09:06:51.413Z', NULL);
INSERT INTO public."reportedVersions" VALUES ('e81f9582-6879-4344-9dac-9f2508b76eb5', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 'Lift repairs', 'Repairs', 'Servicing and repairs for small lifts.', NULL, NULL, '72f1dd20-80f2-437c-8281-8ee43ffae074.jpg');
INSERT INTO public."requestKeys" VALUES ('kJewnjfWC_VjdV3ZlzFO45bbTJqQCa8cYVNU5uxqQFU', 'DR7OP3gcow0IWonfQWYSh3L4UMkU4s6bPROX4fqsZGE', 'c7778c99-2e33-48a3-9243-9570a245056a', '2027-01-16T09:06:54.599Z');
INSERT INTO public.schedules VALUES ('37f16774-1c1d-4719-ad9d-65c87531dc9d', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '{"kind":"expense","amount":"45.00","categoryId":null,"memberId":"6a139a7d-22da-4a0a-9389-4268121a7d0f","beneficiary":"Lift service","invoiceNo":null,"note":null,"lineItems":[],"nature":"ordinary","placeId":"36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264","otherSide":null,"shares":[]}', 'month', '2026-11-15', NULL, 0, 'UTC', 0, NULL, '[{"every":"month","startsOn":"2026-11-15","from":"2026-12-16","to":"2100-12-31","amount":null}]', 'open', NULL, NULL, NULL, 24);
INSERT INTO public.sessions VALUES ('038e39df-9b23-404c-bffa-448ec66e5105', 'd56b497f-a7e2-4125-b337-1922cb9582f4', 0, '2027-03-10T09:06:52.672Z');
INSERT INTO public.sessions VALUES ('1979c77e-d889-44dd-8f03-bbcc654d2276', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 0, '2027-03-10T09:06:51.412Z');
INSERT INTO public.sessions VALUES ('1aef05a4-f659-4e43-adf7-53d7598d06a8', '6a139a7d-22da-4a0a-9389-4268121a7d0f', 1, '2027-03-10T09:07:19.627Z');
INSERT INTO public.totals VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 'move', 'day', '2027-01-05', '2ad96266-6fd6-463a-a12f-ad18345e107d', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 'move', 'month', '2027-01', '2ad96266-6fd6-463a-a12f-ad18345e107d', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 'move', 'year', '2027', '2ad96266-6fd6-463a-a12f-ad18345e107d', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 'place', 'all', '', '2ad96266-6fd6-463a-a12f-ad18345e107d', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 'place', 'day', '2027-01-05', '2ad96266-6fd6-463a-a12f-ad18345e107d', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 'place', 'month', '2027-01', '2ad96266-6fd6-463a-a12f-ad18345e107d', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('2ad96266-6fd6-463a-a12f-ad18345e107d', 'place', 'year', '2027', '2ad96266-6fd6-463a-a12f-ad18345e107d', '', '', 27600, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'day', '2026-10-03', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'day', '2026-11-15', 'lift service', 'Lift service', 'lift service', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'day', '2026-11-20', 'grocer', 'Grocer', 'grocer', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'month', '2026-10', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'month', '2026-11', 'grocer', 'Grocer', 'grocer', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'month', '2026-11', 'lift service', 'Lift service', 'lift service', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'year', '2026', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'year', '2026', 'grocer', 'Grocer', 'grocer', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'year', '2026', 'lift service', 'Lift service', 'lift service', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'beneficiary', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'day', '2026-10-03', '2db342ca-f498-49ab-839b-db85bfc80379', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'day', '2026-11-15', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'day', '2026-11-20', '15b231e5-0b8a-41d1-8e60-dba716e6155c', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'month', '2026-10', '2db342ca-f498-49ab-839b-db85bfc80379', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'month', '2026-11', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'month', '2026-11', '15b231e5-0b8a-41d1-8e60-dba716e6155c', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'year', '2026', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'year', '2026', '15b231e5-0b8a-41d1-8e60-dba716e6155c', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'year', '2026', '2db342ca-f498-49ab-839b-db85bfc80379', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'category', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'day', '2026-10-03', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'day', '2026-11-15', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'day', '2026-11-20', '', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'month', '2026-10', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'month', '2026-11', '', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'year', '2026', '', '', '', 12000, 5450, 1, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'fund', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'all', '', '529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'all', '', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'all', '', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'day', '2026-10-03', '529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'day', '2026-11-15', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'day', '2026-11-20', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'day', '2027-01-05', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'month', '2026-10', '529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'month', '2026-11', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'month', '2027-01', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'year', '2026', '529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'year', '2026', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'member', 'year', '2027', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'move', 'day', '2027-01-05', '155c1e71-1316-4332-bce0-d1b3efd503f7', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'move', 'day', '2027-01-05', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'move', 'month', '2027-01', '155c1e71-1316-4332-bce0-d1b3efd503f7', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'move', 'month', '2027-01', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'move', 'year', '2027', '155c1e71-1316-4332-bce0-d1b3efd503f7', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'move', 'year', '2027', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'opening', 'day', '2026-10-01', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'opening', 'month', '2026-10', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'opening', 'year', '2026', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'payment', 'all', '', '2db342ca-f498-49ab-839b-db85bfc80379 529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'payment', 'day', '2026-10-03', '2db342ca-f498-49ab-839b-db85bfc80379 529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'payment', 'month', '2026-10', '2db342ca-f498-49ab-839b-db85bfc80379 529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'payment', 'year', '2026', '2db342ca-f498-49ab-839b-db85bfc80379 529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'all', '', '155c1e71-1316-4332-bce0-d1b3efd503f7', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'all', '', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 112000, 39450, 2, 4);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'all', '', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'day', '2026-10-01', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 100000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'day', '2026-10-03', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'day', '2026-11-15', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'day', '2026-11-20', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'day', '2027-01-05', '155c1e71-1316-4332-bce0-d1b3efd503f7', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'day', '2027-01-05', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'day', '2027-01-05', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'month', '2026-10', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 112000, 0, 2, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'month', '2026-11', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'month', '2027-01', '155c1e71-1316-4332-bce0-d1b3efd503f7', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'month', '2027-01', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'month', '2027-01', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'year', '2026', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 112000, 5450, 2, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'year', '2027', '155c1e71-1316-4332-bce0-d1b3efd503f7', '', '', 4000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'year', '2027', '36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', '', '', 0, 34000, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'place', 'year', '2027', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'day', '2026-10-03', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'day', '2026-11-15', '', '', '', 0, 4500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'day', '2026-11-20', '', '', '', 0, 950, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'day', '2027-01-05', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'month', '2026-10', '', '', '', 12000, 0, 1, 0);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'month', '2026-11', '', '', '', 0, 5450, 0, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'month', '2027-01', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'year', '2026', '', '', '', 12000, 5450, 1, 2);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'product', 'year', '2027', '', '', '', 0, 1001, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'share', 'day', '2027-01-05', '529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 0, 500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'share', 'day', '2027-01-05', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 501, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'share', 'month', '2027-01', '529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 0, 500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'share', 'month', '2027-01', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 501, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'share', 'year', '2027', '529d47c7-321f-4518-bd5b-487afcfb74c1', '', '', 0, 500, 0, 1);
INSERT INTO public.totals VALUES ('36a4c0e7-a64d-49bd-9ac3-1f7a9e37c264', 'share', 'year', '2027', '61e4c8a3-6f61-46ce-8fc5-ab99d5c6ed6b', '', '', 0, 501, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'day', '2026-12-31', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'day', '2027-01-05', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'day', '2027-01-05', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'day', '2027-01-05', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'day', '2027-01-05', 'صيانة', 'صيانة', 'صيانه', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'month', '2026-12', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'month', '2027-01', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'month', '2027-01', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'month', '2027-01', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'month', '2027-01', 'صيانة', 'صيانة', 'صيانه', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'year', '2026', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'year', '2027', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'year', '2027', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'year', '2027', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'beneficiary', 'year', '2027', 'صيانة', 'صيانة', 'صيانه', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'day', '2027-01-05', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'day', '2027-01-05', 'cd5141b8-55e9-4e71-a4db-be6a082bc84b', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'month', '2027-01', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'month', '2027-01', 'cd5141b8-55e9-4e71-a4db-be6a082bc84b', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'year', '2027', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'category', 'year', '2027', 'cd5141b8-55e9-4e71-a4db-be6a082bc84b', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'fund', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'fund', 'day', '2027-01-05', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'fund', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'fund', 'month', '2027-01', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'fund', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'fund', 'year', '2027', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'all', '', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'all', '', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 50000, 12500, 1, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'day', '2026-12-31', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'day', '2027-01-05', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'day', '2027-01-05', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'month', '2026-12', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'month', '2027-01', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'month', '2027-01', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'year', '2026', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'year', '2027', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'member', 'year', '2027', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'place', 'all', '', '772ea989-2c7a-485d-9212-839859fc1133', '', '', 50000, 16450, 1, 3);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'place', 'day', '2026-12-31', '772ea989-2c7a-485d-9212-839859fc1133', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'place', 'day', '2027-01-05', '772ea989-2c7a-485d-9212-839859fc1133', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'place', 'month', '2026-12', '772ea989-2c7a-485d-9212-839859fc1133', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'place', 'month', '2027-01', '772ea989-2c7a-485d-9212-839859fc1133', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'place', 'year', '2026', '772ea989-2c7a-485d-9212-839859fc1133', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'place', 'year', '2027', '772ea989-2c7a-485d-9212-839859fc1133', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'day', '2027-01-05', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'day', '2027-01-05', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'month', '2027-01', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'month', '2027-01', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'year', '2027', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'product', 'year', '2027', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'quantity', 'day', '2027-01-05', 'led bulb', '', '', 0, 2000, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'quantity', 'month', '2027-01', 'led bulb', '', '', 0, 2000, 0, 1);
INSERT INTO public.totals VALUES ('772ea989-2c7a-485d-9212-839859fc1133', 'quantity', 'year', '2027', 'led bulb', '', '', 0, 2000, 0, 1);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'beneficiary', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'beneficiary', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'beneficiary', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'category', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'category', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'category', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'fund', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'fund', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'fund', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'member', 'all', '', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'member', 'day', '2027-01-05', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'member', 'month', '2027-01', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'member', 'year', '2027', '6a139a7d-22da-4a0a-9389-4268121a7d0f', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'place', 'all', '', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'place', 'day', '2027-01-05', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'place', 'month', '2027-01', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'place', 'year', '2027', 'ce350699-b2bb-46c1-a3e9-93d8f85481cb', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'product', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'product', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('ce350699-b2bb-46c1-a3e9-93d8f85481cb', 'product', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'beneficiary', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'beneficiary', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'beneficiary', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'category', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'category', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'category', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'fund', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'fund', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'fund', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'member', 'all', '', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'member', 'day', '2027-01-05', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'member', 'month', '2027-01', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'member', 'year', '2027', 'd56b497f-a7e2-4125-b337-1922cb9582f4', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'place', 'all', '', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'place', 'day', '2027-01-05', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'place', 'month', '2027-01', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'place', 'year', '2027', 'fb5e03f0-8d13-441f-afc6-d8181c31609d', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'product', 'day', '2027-01-05', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'product', 'month', '2027-01', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.totals VALUES ('fb5e03f0-8d13-441f-afc6-d8181c31609d', 'product', 'year', '2027', '', '', '', 0, 1000, 0, 1);
INSERT INTO public.users VALUES ('6a139a7d-22da-4a0a-9389-4268121a7d0f', '3af8c8ad-ace2-4b2d-8e53-86ee3991935e@example.org', '$argon2id$v=19$m=19456,t=2,p=1$mjo46Y72zDN0rT5gm+Pqwg$cmAMw2Uv4fhGdJXZ5/mn2SiI+fIwsx2m3ZSKapZIXlk', 'Lgqd76slE-RS8fdDXA7Ihg4jhuby-LOIdYz4aNheFjA', 'Treasurer', 'USD', '2028-01-09T09:06:54.927Z', '2027-01-09T09:06:51.294Z', NULL, 302);
INSERT INTO public.users VALUES ('d56b497f-a7e2-4125-b337-1922cb9582f4', '80176f1f-4a92-4d50-940f-ebe64f3f1a3a@example.org', '$argon2id$v=19$m=19456,t=2,p=1$c1m3RwSVde1472gbH2/URA$DnDyO/ika2JlxXiZfptsRlqkUEAU1LZmC6t96kW6Ahk', '0xyt9gNMoxGQET6lx5ruq5PuvQp_NPiILtAC1VvCwuE', 'Neighbour', 'USD', '2027-02-08T09:07:04.229Z', '2027-01-09T09:06:52.625Z', NULL, 987);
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
