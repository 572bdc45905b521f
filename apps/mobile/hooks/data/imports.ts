import type { FundbookApi } from '@fundbook/api-client';
import { importRoutes, type Import, type RowStatus } from '@fundbook/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/account';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { changedByEvents, fundKey } from '@/lib/sync/queries';
import { usePaged } from './paged';

const PROGRESS_MS = 700;

const listKey = (fundId: string) => fundKey(fundId, 'imports');
const importKey = (fundId: string, id: string) => fundKey(fundId, 'import', id);
const rowsKey = (fundId: string, id: string) => fundKey(fundId, 'import-rows', id);

export function useImports(fundId: string) {
  const { api } = useAccount().sync;
  return usePaged(
    listKey(fundId),
    (query) => api.call(importRoutes.list, { params: { id: fundId }, query }),
    {
      meta: changedByEvents(/^import_/),
    },
  );
}

/** It follows an import that is running, and has the fund read again when that ends. */
export function useImport(fundId: string, id: string) {
  const { api, refresher } = useAccount().sync;
  const read = useQuery({
    queryKey: importKey(fundId, id),
    queryFn: () => api.call(importRoutes.get, { params: { id } }),
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_MS,
  });
  const status = read.data?.status;
  useEffect(() => {
    if (status && status !== 'preview' && status !== 'running') void refresher.fundChanged(fundId);
  }, [status, refresher, fundId]);
  return read;
}

export function useImportRows({ fundId, id }: Import, status: RowStatus | undefined) {
  const { api } = useAccount().sync;
  return usePaged(
    [...rowsKey(fundId, id), status],
    (page) => api.call(importRoutes.rows, { params: { id }, query: { ...page, status } }),
    { meta: { changedBy: () => false } },
  );
}

/** Answers a function that sends a request about an import, and has every screen show what came of it. */
export function useImportChange(fundId: string) {
  const api = useCarefulApi();
  const client = useQueryClient();
  return async <Result extends Import | void>(
    request: (api: FundbookApi) => Promise<Result>,
    id = '',
  ): Promise<Result> => {
    try {
      const result = await request(api);
      if (result) client.setQueryData(importKey(fundId, result.id), result);
      if (result?.status === 'preview') await client.invalidateQueries({ queryKey: rowsKey(fundId, id) });
      return result;
    } catch (error) {
      // A refused commit may have brought the preview up to date.
      for (const keyOf of [importKey, rowsKey])
        void client.invalidateQueries({ queryKey: keyOf(fundId, id) });
      throw error;
    } finally {
      void client.invalidateQueries({ queryKey: listKey(fundId) });
    }
  };
}
