import { listingRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { readUpload, sendJpeg } from '../../common/http/image-transfer';
import { deleteListing } from './deletion';
import { loadListingImage, removeListingImage, setListingImage } from './images';
import { getListing, listListings } from './reads';
import { reportListing } from './review';
import { createListing, editListing, promoteListing } from './writes';

export function serveListings(api: Api): void {
  const on = routesTagged(api, 'Listings');
  on(listingRoutes.list, ({ caller, query }) => listListings(caller, query));
  on(listingRoutes.create, ({ caller, body }) => createListing(caller, body));
  on(listingRoutes.read, ({ caller, params }) => getListing(caller, params.id));
  on(listingRoutes.edit, ({ caller, params, body }) => editListing(caller, params.id, body));
  on(listingRoutes.remove, ({ caller, params }) => deleteListing(caller, params.id));
  on(listingRoutes.promote, ({ caller, params }) => promoteListing(caller, params.id));
  on(listingRoutes.report, ({ caller, params }) => reportListing(caller, params.id));
  on(listingRoutes.setImage, (request) =>
    setListingImage(request.caller, request.params.id, () => readUpload(request)),
  );
  on(listingRoutes.image, async ({ caller, params }, reply) =>
    sendJpeg(reply, await loadListingImage(caller, params.id)),
  );
  on(listingRoutes.removeImage, ({ caller, params }) => removeListingImage(caller, params.id));
}
