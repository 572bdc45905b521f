SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.attempts (
    key text NOT NULL COLLATE pg_catalog."C",
    count integer NOT NULL,
    "endsAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.categories (
    id text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL COLLATE pg_catalog."C",
    "nameKey" text COLLATE pg_catalog."C",
    kind text NOT NULL COLLATE pg_catalog."C",
    "position" integer NOT NULL
);
CREATE TABLE public.conversations (
    id text NOT NULL COLLATE pg_catalog."C",
    "listingId" text NOT NULL COLLATE pg_catalog."C",
    "seekerId" text NOT NULL COLLATE pg_catalog."C",
    "providerId" text NOT NULL COLLATE pg_catalog."C",
    "messageCount" integer NOT NULL,
    "lastMessageAt" text NOT NULL COLLATE pg_catalog."C"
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
    at text NOT NULL COLLATE pg_catalog."C"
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
    "updatedAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.invites (
    code text NOT NULL COLLATE pg_catalog."C",
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    role text NOT NULL COLLATE pg_catalog."C",
    revision integer NOT NULL,
    "usedCount" integer NOT NULL,
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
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
    CONSTRAINT listings_check CHECK (((review IS NULL) OR (status <> 'published'::text)))
);
CREATE TABLE public.memberships (
    "fundId" text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C",
    role text NOT NULL COLLATE pg_catalog."C",
    "joinedAt" text NOT NULL COLLATE pg_catalog."C",
    "leftAt" text COLLATE pg_catalog."C",
    "removedAtRevision" integer
);
CREATE TABLE public.messages (
    "conversationId" text NOT NULL COLLATE pg_catalog."C",
    "position" integer NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    "senderId" text NOT NULL COLLATE pg_catalog."C",
    body text NOT NULL COLLATE pg_catalog."C",
    "sentAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.promotions (
    "listingId" text NOT NULL COLLATE pg_catalog."C",
    "startsAt" text NOT NULL COLLATE pg_catalog."C",
    "endsAt" text NOT NULL COLLATE pg_catalog."C"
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
CREATE TABLE public."refreshTokens" (
    hash text NOT NULL COLLATE pg_catalog."C",
    "sessionId" text NOT NULL COLLATE pg_catalog."C",
    generation integer NOT NULL,
    "createdAt" text NOT NULL COLLATE pg_catalog."C",
    "replacedAt" text COLLATE pg_catalog."C"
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
    "createdAt" text NOT NULL COLLATE pg_catalog."C"
);
INSERT INTO public.attempts VALUES ('caWzr5wovTbVhyWywkjfLPOjA_QW2B-ZquYLFtntCvM', 0, '2027-01-06T12:24:10.803Z');
INSERT INTO public.attempts VALUES ('iDTO1fPDiqGelD7yvxXekw39gksalhklwmrjVVcfoVo', 2, '2027-01-06T13:09:10.657Z');
INSERT INTO public.attempts VALUES ('tWVJl6RvesWYH20HuvG9KNxIW7JEQGWf0cI2_L_FnRg', 0, '2027-01-06T12:24:11.311Z');
INSERT INTO public.categories VALUES ('04900210-a2ed-49dc-b387-681a39b65ee5', '1ca51385-1f2a-479e-8984-28e8482d70ba', 'Utilities', 'utilities', 'expense', -6);
INSERT INTO public.categories VALUES ('06382630-9b92-4427-98da-31e74f41a750', '1ca51385-1f2a-479e-8984-28e8482d70ba', 'Donations', 'donations', 'both', -3);
INSERT INTO public.categories VALUES ('2cf7b1a4-0777-4afe-99f9-e0e4775ca589', '1ca51385-1f2a-479e-8984-28e8482d70ba', 'Food', 'food', 'expense', -7);
INSERT INTO public.categories VALUES ('305906f2-2809-43a2-a691-7518b108f888', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'Donations', 'donations', 'both', -3);
INSERT INTO public.categories VALUES ('3af34568-42cb-452a-886e-902d7f934cb8', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'Other', 'other', 'both', -1);
INSERT INTO public.categories VALUES ('865ee9bc-fed7-4ff9-bde1-d06002ea82f7', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'Food', 'food', 'expense', -7);
INSERT INTO public.categories VALUES ('880226d5-897e-44c6-9c61-ff5cb163349c', '1ca51385-1f2a-479e-8984-28e8482d70ba', 'Maintenance', 'maintenance', 'expense', -5);
INSERT INTO public.categories VALUES ('aa09ffa3-9f35-430c-9302-a191e870d69e', '1ca51385-1f2a-479e-8984-28e8482d70ba', 'Salaries', 'salaries', 'both', -4);
INSERT INTO public.categories VALUES ('b8932705-74d7-481d-9b78-e526fe503fae', '1ca51385-1f2a-479e-8984-28e8482d70ba', 'Other', 'other', 'both', -1);
INSERT INTO public.categories VALUES ('c528c40a-3dcf-4ef6-bad3-e2ba063a9088', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'Utilities', 'utilities', 'expense', -6);
INSERT INTO public.categories VALUES ('c962a71d-66b8-4360-b01c-8313ed3b992e', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'Maintenance', 'maintenance', 'expense', -5);
INSERT INTO public.categories VALUES ('ce3b2b95-6673-4902-9be5-1ef64c583466', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'Salaries', 'salaries', 'both', -4);
INSERT INTO public.categories VALUES ('d1e496bc-7f21-4e54-8da1-8cef4fba9dda', '1ca51385-1f2a-479e-8984-28e8482d70ba', 'Sales', 'sales', 'income', -2);
INSERT INTO public.categories VALUES ('da7ae074-cc5d-4181-a454-09ae9fd60823', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'Sales', 'sales', 'income', -2);
INSERT INTO public.conversations VALUES ('d8dfb419-b079-4fa0-b62e-82cc87197312', '827c9eb5-b1bb-4f69-84a8-97a82ceba963', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 1, '2027-01-06T12:09:10.990Z');
INSERT INTO public.entries VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 0, '2027-01-05', 2, '5dd7d47f-867a-4b2b-b6f9-fdb456be2809', 'income', 300000000000, NULL, '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '84427f5b-4bec-4bc2-9137-0600b837f31d', NULL, NULL, NULL, '[]', 1, '2027-01-06T12:09:10.960Z', '2027-01-06T12:09:10.960Z');
INSERT INTO public.entries VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 0, '2026-12-31', 4, '4c9c8488-df54-4801-b8dd-a691e4da1cb1', 'income', 50000, NULL, 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 'dues', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'Dues', NULL, NULL, '[]', 1, '2027-01-06T12:09:10.817Z', '2027-01-06T12:09:10.817Z');
INSERT INTO public.entries VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 0, '2027-01-05', 5, 'ccd2af6b-dc86-45fc-8e7b-a9a6e769f955', 'expense', 12500, 'c528c40a-3dcf-4ef6-bad3-e2ba063a9088', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 'صيانة', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 'صيانة', NULL, NULL, '[]', 2, '2027-01-06T12:09:10.843Z', '2027-01-06T12:09:10.856Z');
INSERT INTO public.entries VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 0, '2027-01-05', 8, 'd2423d06-3f4a-48a3-a4b1-e819e0a607f6', 'expense', 3050, NULL, '84427f5b-4bec-4bc2-9137-0600b837f31d', 'hardware shopled bulb', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'Hardware shop', NULL, NULL, '[{"product":"LED bulb","qty":"2","unitPrice":"15.25"}]', 1, '2027-01-06T12:09:10.909Z', '2027-01-06T12:09:10.909Z');
INSERT INTO public.entries VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 0, '2027-01-05', 9, '04b03a42-c8e4-4b6e-815b-127802a0308b', 'expense', 900, NULL, '84427f5b-4bec-4bc2-9137-0600b837f31d', 'mistake', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'Mistake', NULL, NULL, '[]', 1, '2027-01-06T12:09:10.919Z', '2027-01-06T12:09:10.919Z');
INSERT INTO public.entries VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 1, '2027-01-05', 10, 'ea56718a-ceb0-4d70-bfb9-464483639f2b', 'expense', 7700, NULL, '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '84427f5b-4bec-4bc2-9137-0600b837f31d', NULL, NULL, NULL, '[]', 2, '2027-01-06T12:09:10.929Z', '2027-01-06T12:09:10.939Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 1, 'fund_created', '84427f5b-4bec-4bc2-9137-0600b837f31d', NULL, NULL, '{"type":"fund_created","fund":{"name":"Cedar Court","type":"shared","currency":"USD","description":null,"status":"active"},"previous":null}', '2027-01-06T12:09:10.784Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 3, 'member_joined', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', NULL, NULL, '{"type":"member_joined","userId":"b746eee9-a705-4ea1-a4b2-824c74c1d9eb","role":"editor","previousRole":null}', '2027-01-06T12:09:10.807Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 4, 'entry_added', '84427f5b-4bec-4bc2-9137-0600b837f31d', '4c9c8488-df54-4801-b8dd-a691e4da1cb1', NULL, '{"type":"entry_added","entryId":"4c9c8488-df54-4801-b8dd-a691e4da1cb1","snapshot":{"kind":"income","amount":"500.00","date":"2026-12-31","categoryId":null,"memberId":"b746eee9-a705-4ea1-a4b2-824c74c1d9eb","beneficiary":"Dues","invoiceNo":null,"note":null,"lineItems":[],"categoryName":null,"deleted":false,"version":1},"previous":null}', '2027-01-06T12:09:10.817Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 5, 'entry_added', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 'ccd2af6b-dc86-45fc-8e7b-a9a6e769f955', NULL, '{"type":"entry_added","entryId":"ccd2af6b-dc86-45fc-8e7b-a9a6e769f955","snapshot":{"kind":"expense","amount":"120.50","date":"2027-01-05","categoryId":"c528c40a-3dcf-4ef6-bad3-e2ba063a9088","memberId":"b746eee9-a705-4ea1-a4b2-824c74c1d9eb","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"categoryName":"Utilities","deleted":false,"version":1},"previous":null}', '2027-01-06T12:09:10.843Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 6, 'entry_changed', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'ccd2af6b-dc86-45fc-8e7b-a9a6e769f955', NULL, '{"type":"entry_changed","entryId":"ccd2af6b-dc86-45fc-8e7b-a9a6e769f955","snapshot":{"kind":"expense","amount":"125.00","date":"2027-01-05","categoryId":"c528c40a-3dcf-4ef6-bad3-e2ba063a9088","memberId":"b746eee9-a705-4ea1-a4b2-824c74c1d9eb","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"categoryName":"Utilities","deleted":false,"version":2},"previous":{"kind":"expense","amount":"120.50","date":"2027-01-05","categoryId":"c528c40a-3dcf-4ef6-bad3-e2ba063a9088","memberId":"b746eee9-a705-4ea1-a4b2-824c74c1d9eb","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"categoryName":"Utilities","deleted":false,"version":1}}', '2027-01-06T12:09:10.856Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 7, 'receipt_added', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'ccd2af6b-dc86-45fc-8e7b-a9a6e769f955', NULL, '{"type":"receipt_added","entryId":"ccd2af6b-dc86-45fc-8e7b-a9a6e769f955","receipt":{"id":"c746e106-2e9e-44ac-8bf8-bc4fe8f9db49","entryId":"ccd2af6b-dc86-45fc-8e7b-a9a6e769f955","storageKey":"ec6e5df1-ad18-4105-b0ac-45946439896d.jpg","width":64,"height":48,"sizeBytes":287,"status":"uploaded"},"snapshot":{"kind":"expense","amount":"125.00","date":"2027-01-05","categoryId":"c528c40a-3dcf-4ef6-bad3-e2ba063a9088","memberId":"b746eee9-a705-4ea1-a4b2-824c74c1d9eb","beneficiary":"صيانة","invoiceNo":null,"note":null,"lineItems":[],"categoryName":"Utilities","deleted":false,"version":2}}', '2027-01-06T12:09:10.898Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 8, 'entry_added', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'd2423d06-3f4a-48a3-a4b1-e819e0a607f6', NULL, '{"type":"entry_added","entryId":"d2423d06-3f4a-48a3-a4b1-e819e0a607f6","snapshot":{"kind":"expense","amount":"30.50","date":"2027-01-05","categoryId":null,"memberId":"84427f5b-4bec-4bc2-9137-0600b837f31d","beneficiary":"Hardware shop","invoiceNo":null,"note":null,"lineItems":[{"product":"LED bulb","qty":"2","unitPrice":"15.25"}],"categoryName":null,"deleted":false,"version":1},"previous":null}', '2027-01-06T12:09:10.909Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 9, 'entry_added', '84427f5b-4bec-4bc2-9137-0600b837f31d', '04b03a42-c8e4-4b6e-815b-127802a0308b', NULL, '{"type":"entry_added","entryId":"04b03a42-c8e4-4b6e-815b-127802a0308b","snapshot":{"kind":"expense","amount":"9.00","date":"2027-01-05","categoryId":null,"memberId":"84427f5b-4bec-4bc2-9137-0600b837f31d","beneficiary":"Mistake","invoiceNo":null,"note":null,"lineItems":[],"categoryName":null,"deleted":false,"version":1},"previous":null}', '2027-01-06T12:09:10.919Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 10, 'entry_added', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'ea56718a-ceb0-4d70-bfb9-464483639f2b', NULL, '{"type":"entry_added","entryId":"ea56718a-ceb0-4d70-bfb9-464483639f2b","snapshot":{"kind":"expense","amount":"77.00","date":"2027-01-05","categoryId":null,"memberId":"84427f5b-4bec-4bc2-9137-0600b837f31d","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"categoryName":null,"deleted":false,"version":1},"previous":null}', '2027-01-06T12:09:10.929Z');
INSERT INTO public.events VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 11, 'entry_deleted', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'ea56718a-ceb0-4d70-bfb9-464483639f2b', NULL, '{"type":"entry_deleted","entryId":"ea56718a-ceb0-4d70-bfb9-464483639f2b","snapshot":{"kind":"expense","amount":"77.00","date":"2027-01-05","categoryId":null,"memberId":"84427f5b-4bec-4bc2-9137-0600b837f31d","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"categoryName":null,"deleted":true,"version":2},"previous":null}', '2027-01-06T12:09:10.939Z');
INSERT INTO public.events VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 1, 'fund_created', '84427f5b-4bec-4bc2-9137-0600b837f31d', NULL, NULL, '{"type":"fund_created","fund":{"name":"Shop","type":"personal","currency":"VND","description":null,"status":"active"},"previous":null}', '2027-01-06T12:09:10.951Z');
INSERT INTO public.events VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 2, 'entry_added', '84427f5b-4bec-4bc2-9137-0600b837f31d', '5dd7d47f-867a-4b2b-b6f9-fdb456be2809', NULL, '{"type":"entry_added","entryId":"5dd7d47f-867a-4b2b-b6f9-fdb456be2809","snapshot":{"kind":"income","amount":"3000000000.00","date":"2027-01-05","categoryId":null,"memberId":"84427f5b-4bec-4bc2-9137-0600b837f31d","beneficiary":null,"invoiceNo":null,"note":null,"lineItems":[],"categoryName":null,"deleted":false,"version":1},"previous":null}', '2027-01-06T12:09:10.960Z');
INSERT INTO public.funds VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'Shop', 'personal', 'VND', 1, NULL, 'active', 300000000000, 2, 1, '2027-01-06T12:09:10.950Z', '2027-01-06T12:09:10.960Z');
INSERT INTO public.funds VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'Cedar Court', 'shared', 'USD', 1, NULL, 'active', 33550, 11, 2, '2027-01-06T12:09:10.782Z', '2027-01-06T12:09:10.939Z');
INSERT INTO public.invites VALUES ('4246HDEK', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'editor', 2, 1, '2027-01-13T12:09:10.795Z');
INSERT INTO public.kysely_migration VALUES ('0001-ledger', '2027-01-09T08:52:39.154Z');
INSERT INTO public.kysely_migration VALUES ('0002-market', '2027-01-09T08:52:39.253Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.listings VALUES ('827c9eb5-b1bb-4f69-84a8-97a82ceba963', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 'Lift repairs', 'Repairs', 'Servicing and repairs for small lifts.', NULL, NULL, NULL, 'lift repairsservicing and repairs for small lifts.', 'published', NULL, '2027-01-06T12:09:10.971Z');
INSERT INTO public.memberships VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'owner', '2027-01-06T12:09:10.950Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'owner', '2027-01-06T12:09:10.782Z', NULL, NULL);
INSERT INTO public.memberships VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 'editor', '2027-01-06T12:09:10.807Z', NULL, NULL);
INSERT INTO public.messages VALUES ('d8dfb419-b079-4fa0-b62e-82cc87197312', 1, '69061670-f4f3-41cd-8dc1-941ab09fb534', '84427f5b-4bec-4bc2-9137-0600b837f31d', 'Hi', '2027-01-06T12:09:10.990Z');
INSERT INTO public.receipts VALUES ('c746e106-2e9e-44ac-8bf8-bc4fe8f9db49', 'f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'ccd2af6b-dc86-45fc-8e7b-a9a6e769f955', 7, 'ec6e5df1-ad18-4105-b0ac-45946439896d.jpg', 64, 48, 287);
INSERT INTO public."refreshTokens" VALUES ('7Ffvc3hX66IkAxuUcFOVMrBr4LRHCsNVGPo7Ic0C9H0', 'd6519aee-688b-493f-84cb-2fc6f75b76e3', 1, '2027-01-06T12:09:11.334Z', '2027-01-06T12:09:12.661Z');
INSERT INTO public."refreshTokens" VALUES ('RbB250A2gc_hI0fV0I1snAEWDlb-DGCW4Az440jsO_g', '43c16a89-5424-4b98-b603-b1a7b806ad31', 1, '2027-01-06T12:09:10.702Z', NULL);
INSERT INTO public."refreshTokens" VALUES ('VujH4myepDhl6wWoZDu-0tcoTxnRQP9lNvMoatiN2e4', 'ed5e0b64-de74-4efa-9d3b-57f1476a25b0', 1, '2027-01-06T12:09:10.764Z', NULL);
INSERT INTO public."refreshTokens" VALUES ('W8oXD07BFBqLUYSz3QjdHMNgc84tBsKHc1Y-aXPV5ds', 'd6519aee-688b-493f-84cb-2fc6f75b76e3', 2, '2027-01-06T12:09:12.662Z', NULL);
INSERT INTO public.sessions VALUES ('43c16a89-5424-4b98-b603-b1a7b806ad31', '84427f5b-4bec-4bc2-9137-0600b837f31d', 0, '2027-03-07T12:09:10.701Z');
INSERT INTO public.sessions VALUES ('d6519aee-688b-493f-84cb-2fc6f75b76e3', '84427f5b-4bec-4bc2-9137-0600b837f31d', 1, '2027-03-07T12:09:12.661Z');
INSERT INTO public.sessions VALUES ('ed5e0b64-de74-4efa-9d3b-57f1476a25b0', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 0, '2027-03-07T12:09:10.764Z');
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'beneficiary', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'beneficiary', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'beneficiary', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'category', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'category', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'category', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'fund', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'fund', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'fund', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'member', 'day', '2027-01-05', '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'member', 'month', '2027-01', '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'member', 'year', '2027', '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'product', 'day', '2027-01-05', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'product', 'month', '2027-01', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('1ca51385-1f2a-479e-8984-28e8482d70ba', 'product', 'year', '2027', '', '', '', 300000000000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'day', '2026-12-31', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'day', '2027-01-05', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'day', '2027-01-05', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'day', '2027-01-05', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'day', '2027-01-05', 'صيانة', 'صيانة', 'صيانة', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'month', '2026-12', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'month', '2027-01', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'month', '2027-01', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'month', '2027-01', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'month', '2027-01', 'صيانة', 'صيانة', 'صيانة', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'year', '2026', 'dues', 'Dues', 'dues', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'year', '2027', '', '', '', 0, 0, 0, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'year', '2027', 'hardware shop', 'Hardware shop', 'hardware shop', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'year', '2027', 'mistake', 'Mistake', 'mistake', 0, 900, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'beneficiary', 'year', '2027', 'صيانة', 'صيانة', 'صيانة', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'day', '2027-01-05', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'day', '2027-01-05', 'c528c40a-3dcf-4ef6-bad3-e2ba063a9088', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'month', '2027-01', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'month', '2027-01', 'c528c40a-3dcf-4ef6-bad3-e2ba063a9088', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'year', '2027', '', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'category', 'year', '2027', 'c528c40a-3dcf-4ef6-bad3-e2ba063a9088', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'fund', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'fund', 'day', '2027-01-05', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'fund', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'fund', 'month', '2027-01', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'fund', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'fund', 'year', '2027', '', '', '', 0, 16450, 0, 3);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'day', '2026-12-31', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'day', '2027-01-05', '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'day', '2027-01-05', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'month', '2026-12', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'month', '2027-01', '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'month', '2027-01', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'year', '2026', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'year', '2027', '84427f5b-4bec-4bc2-9137-0600b837f31d', '', '', 0, 3950, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'member', 'year', '2027', 'b746eee9-a705-4ea1-a4b2-824c74c1d9eb', '', '', 0, 12500, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'day', '2026-12-31', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'day', '2027-01-05', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'day', '2027-01-05', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'month', '2026-12', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'month', '2027-01', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'month', '2027-01', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'year', '2026', '', '', '', 50000, 0, 1, 0);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'year', '2027', '', '', '', 0, 13400, 0, 2);
INSERT INTO public.totals VALUES ('f89fc7ee-0bc4-430d-94be-7555a3eae2da', 'product', 'year', '2027', 'led bulb', 'LED bulb', 'led bulb', 0, 3050, 0, 1);
INSERT INTO public.users VALUES ('84427f5b-4bec-4bc2-9137-0600b837f31d', '6bcfa4de-6e68-445e-ba92-b9fc9d4c2fc5@example.org', '$argon2id$v=19$m=19456,t=2,p=1$yApMSlP30ZbJJ6M5/hx3Zg$ELYp5If9I6J3KBregn+yAVKRC9ef/LMGVSMfPSrmKkc', 'xT0kpoIfuLsSgysf2lZEbcE0Bhm8xW1KwJcZNa4GhzY', 'Treasurer', 'USD', NULL, '2027-01-06T12:09:10.700Z');
INSERT INTO public.users VALUES ('b746eee9-a705-4ea1-a4b2-824c74c1d9eb', 'b78201fd-26a2-49f3-bcdf-ce2503958ee9@example.org', '$argon2id$v=19$m=19456,t=2,p=1$DO5uOqsDsLSiSuQwkkP5Yw$HIm+X+IZLRH5c/q/+POmIv7VN1rZbI8uPSwKVjPKpvY', 'J9k7Fz7GmqriTrXrI1LsMS8mUQcBfclRVBJN2fHmb8k', 'Neighbour', 'USD', NULL, '2027-01-06T12:09:10.763Z');
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT "categories_fundId_nameKey_key" UNIQUE ("fundId", "nameKey");
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_listingId_seekerId_key" UNIQUE ("listingId", "seekerId");
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_id_key UNIQUE (id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_pkey PRIMARY KEY ("fundId", deleted, date, "position");
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY ("fundId", revision);
ALTER TABLE ONLY public.funds
    ADD CONSTRAINT funds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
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
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT promotions_pkey PRIMARY KEY ("listingId", "endsAt");
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT receipts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."refreshTokens"
    ADD CONSTRAINT "refreshTokens_pkey" PRIMARY KEY (hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.totals
    ADD CONSTRAINT totals_pkey PRIMARY KEY ("fundId", dimension, grain, period, key);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_identifier_key UNIQUE (identifier);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX attempts_by_end ON public.attempts USING btree ("endsAt");
CREATE INDEX conversations_by_provider ON public.conversations USING btree ("providerId", "lastMessageAt");
CREATE INDEX conversations_by_seeker ON public.conversations USING btree ("seekerId", "lastMessageAt");
CREATE INDEX entries_by_category ON public.entries USING btree ("fundId", deleted, "categoryId", date, "position");
CREATE INDEX entries_by_member ON public.entries USING btree ("fundId", deleted, "memberId", date, "position", "categoryId", kind, amount);
CREATE INDEX events_by_entry ON public.events USING btree ("entryId", revision);
CREATE UNIQUE INDEX events_by_key ON public.events USING btree ("actorId", "idempotencyKey") WHERE ("idempotencyKey" IS NOT NULL);
CREATE INDEX funds_by_owner ON public.funds USING btree ("ownerId");
CREATE INDEX invites_by_fund ON public.invites USING btree ("fundId", revision);
CREATE INDEX listings_by_category ON public.listings USING btree (status, category, "createdAt", id);
CREATE INDEX listings_by_provider ON public.listings USING btree ("providerId", "createdAt", id);
CREATE INDEX listings_by_status ON public.listings USING btree (status, "createdAt", id);
CREATE INDEX memberships_by_user ON public.memberships USING btree ("userId");
CREATE UNIQUE INDEX one_owner ON public.memberships USING btree ("fundId") WHERE (role = 'owner'::text);
CREATE INDEX promotions_by_end ON public.promotions USING btree ("endsAt");
CREATE INDEX receipts_by_entry ON public.receipts USING btree ("entryId", revision);
CREATE INDEX receipts_by_fund ON public.receipts USING btree ("fundId");
CREATE INDEX refresh_tokens_by_session ON public."refreshTokens" USING btree ("sessionId", "createdAt");
CREATE INDEX sessions_by_user ON public.sessions USING btree ("userId");
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT "categories_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES public.listings(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_providerId_fkey" FOREIGN KEY ("providerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_seekerId_fkey" FOREIGN KEY ("seekerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT "entries_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT "events_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.funds
    ADD CONSTRAINT "funds_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT "invites_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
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
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT "promotions_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES public.listings(id);
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT "receipts_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."refreshTokens"
    ADD CONSTRAINT "refreshTokens_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.totals
    ADD CONSTRAINT "totals_fundId_fkey" FOREIGN KEY ("fundId") REFERENCES public.funds(id) ON DELETE CASCADE;
