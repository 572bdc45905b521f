import type { Category, CategoryInput, CategoryPatch } from '@fundbook/shared';
import type { Connection } from '../connection';
import { everyPage, path } from '../requests';

export const categoriesApi = (http: Connection) => ({
  all: (fundId: string) => everyPage<Category>((page) => http.get(path`/funds/${fundId}/categories`, page)),
  add: (fundId: string, input: CategoryInput) =>
    http.post<Category>(path`/funds/${fundId}/categories`, input),
  edit: (id: string, patch: CategoryPatch) => http.patch<Category>(path`/categories/${id}`, patch),
  remove: (id: string) => http.delete(path`/categories/${id}`),
});
