import sharp from 'sharp';

export const LISTING = {
  title: 'Boiler repairs',
  category: 'Repairs',
  description: 'Boilers serviced and mended, on the same day.',
};

export const draftListing = (provider, fields = {}) =>
  provider.ok('POST', '/listings', { ...LISTING, ...fields });

export const publishListing = (provider, fields = {}) =>
  draftListing(provider, { ...fields, status: 'published' });

export const buyPremium = (person, offerId = 'premium-month') =>
  person.ok('POST', '/billing/purchase', { offerId });

/** Opens the seeker's conversation about a listing and sends a first message. Answers the messages' path. */
export async function startThread(seeker, listing, body = 'Hi') {
  const { id } = await seeker.ok('POST', '/conversations', { listingId: listing.id });
  await seeker.ok('POST', `/conversations/${id}/messages`, { body });
  return `/conversations/${id}/messages`;
}

export const plainPhoto = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
