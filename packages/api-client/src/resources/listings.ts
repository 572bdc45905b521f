import type { Listing, ListingFilter, ListingInput, ListingPatch, Page } from '@fundbook/shared';
import type { Connection } from '../connection';
import { download, path, upload, type ImagePart, type PageRequest } from '../requests';

export const listingsApi = (http: Connection) => ({
  list: (query: ListingFilter & PageRequest) => http.get<Page<Listing>>('/listings', query),
  read: (id: string) => http.get<Listing>(path`/listings/${id}`),
  create: (input: ListingInput) => http.post<Listing>('/listings', input),
  edit: (id: string, patch: ListingPatch) => http.patch<Listing>(path`/listings/${id}`, patch),
  promote: (id: string) => http.post<Listing>(path`/listings/${id}/promote`),
  report: (id: string) => http.post(path`/listings/${id}/reports`),

  image: (id: string) => http.request<ArrayBuffer>(download(path`/listings/${id}/image`)),
  setImage: (id: string, image: ImagePart) =>
    http.request<Listing>(upload(path`/listings/${id}/image`, image)),
  removeImage: (id: string) => http.delete(path`/listings/${id}/image`),
});
