import type { Connection } from './connection';
import { accountApi } from './resources/account';
import { billingApi } from './resources/billing';
import { categoriesApi } from './resources/categories';
import { entriesApi } from './resources/entries';
import { fundsApi } from './resources/funds';
import { listingsApi } from './resources/listings';
import { invitesApi, membersApi } from './resources/members';
import { conversationsApi } from './resources/messages';
import { receiptsApi } from './resources/receipts';
import { reportsApi } from './resources/reports';

export { Connection, type ConnectionOptions, type Tokens } from './connection';
export { RequestFailure, hasCode } from './failure';
export type { ImagePart, PageRequest } from './requests';
export { createAuthApi } from './resources/auth';

export function createApi(connection: Connection) {
  return {
    account: accountApi(connection),
    billing: billingApi(connection),
    categories: categoriesApi(connection),
    conversations: conversationsApi(connection),
    entries: entriesApi(connection),
    funds: fundsApi(connection),
    invites: invitesApi(connection),
    listings: listingsApi(connection),
    members: membersApi(connection),
    receipts: receiptsApi(connection),
    reports: reportsApi(connection),
  };
}

export type FundbookApi = ReturnType<typeof createApi>;
