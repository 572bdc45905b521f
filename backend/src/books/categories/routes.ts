import { categoryRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { addCategory, editCategory, listFundCategories, removeCategory } from './service';

export function serveCategories(api: Api): void {
  const on = routesTagged(api, 'Categories');
  on(categoryRoutes.list, ({ caller, params, query }) => listFundCategories(caller, params.id, query));
  on(categoryRoutes.add, ({ caller, params, body }) => addCategory(caller, params.id, body));
  on(categoryRoutes.edit, ({ caller, params, body }) => editCategory(caller, params.id, body));
  on(categoryRoutes.remove, ({ caller, params }) => removeCategory(caller, params.id));
}
