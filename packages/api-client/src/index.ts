import type { Connection } from './connection';
import { accountApi } from './resources/account';
import { categoriesApi } from './resources/categories';
import { entriesApi } from './resources/entries';
import { fundsApi } from './resources/funds';
import { invitesApi, membersApi } from './resources/members';
import { receiptsApi } from './resources/receipts';
import { reportsApi } from './resources/reports';

export { Connection, type ConnectionOptions, type Tokens } from './connection';
export { RequestFailure, hasCode } from './failure';
export type { ImagePart, PageRequest } from './requests';
export { createAuthApi } from './resources/auth';

export function createApi(connection: Connection) {
  return {
    account: accountApi(connection),
    categories: categoriesApi(connection),
    entries: entriesApi(connection),
    funds: fundsApi(connection),
    invites: invitesApi(connection),
    members: membersApi(connection),
    receipts: receiptsApi(connection),
    reports: reportsApi(connection),
  };
}

export type FundbookApi = ReturnType<typeof createApi>;
