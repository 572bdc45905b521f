import { accountRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { deleteAccount, editProfile, getAccount } from './service';

export function serveProfile(api: Api): void {
  const on = routesTagged(api, 'Accounts');
  on(accountRoutes.read, ({ caller }) => getAccount(caller));
  on(accountRoutes.edit, ({ caller, body }) => editProfile(caller, body));
  on(accountRoutes.remove, ({ caller }) => deleteAccount(caller));
}
