import { receiptRoutes } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { device } from '@/lib/platform/this-device';
import { jpegUri } from '@/lib/platform/jpeg-uri';
import { fundKey } from '@/lib/sync/queries';

/** An image on the server, in the device's queue, or just picked. */
export interface ReceiptSource {
  place: 'server' | 'queue' | 'picked';
  /** The receipt's id, the change's id, or the picked file's URI. */
  id: string;
}

export function useReceiptUri(fundId: string, { place, id }: ReceiptSource) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: fundKey(fundId, 'receipt', id),
    async queryFn() {
      if (place === 'server') return jpegUri(await api.download(receiptRoutes.file, { params: { id } }));
      return place === 'queue' ? device.images.preview(id) : id;
    },
    // An image never changes, and is too large to hold for long.
    staleTime: 'static',
    gcTime: 60_000,
  });
}
