import { FILE_TYPES, isPdf, receiptRoutes, type Receipt } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { device } from '@/lib/platform/this-device';
import { jpegUri } from '@/lib/platform/jpeg-uri';
import { contentAt } from '@/lib/platform/picked-files';
import { fundKey } from '@/lib/sync/queries';

/** A photo or a PDF on the server, in the device's queue, or just picked. */
export interface ReceiptSource {
  place: 'server' | 'queue' | 'picked';
  /** The receipt's id, the change's id, or the picked file's URI. */
  id: string;
  contentType?: Receipt['contentType'];
}

export const sourceOf = ({ id, contentType }: Receipt): ReceiptSource => ({
  place: 'server',
  id,
  contentType,
});

export function useReceiptFile(fundId: string, { place, id, contentType }: ReceiptSource) {
  const { api } = useAccount().sync;
  async function read(): Promise<Uint8Array> {
    if (place === 'server') return new Uint8Array(await api.download(receiptRoutes.file, { params: { id } }));
    return place === 'queue' ? device.images.read(id) : (await contentAt(id)).bytes();
  }
  return useQuery({
    queryKey: fundKey(fundId, 'receipt', id),
    async queryFn(): Promise<{ imageUri?: string; pdf?: Uint8Array }> {
      const bytes = await read();
      return isPdf(bytes) ? { pdf: bytes } : { imageUri: place === 'picked' ? id : jpegUri(bytes) };
    },
    // A PDF has no thumbnail, so it is fetched only to be opened.
    enabled: contentType !== FILE_TYPES.pdf,
    // A receipt never changes, and is too large to hold for long.
    staleTime: 'static',
    gcTime: 60_000,
  });
}
