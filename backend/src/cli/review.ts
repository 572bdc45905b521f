import type { Command } from 'commander';
import { mediaPath } from '../common/media/directory-store';
import type { Services } from '../common/services';
import { listHeldVersions, removeListing, restoreListing } from '../market/listings/review';
import { printResultOf, printable } from './installation';

const RESTORED = {
  published: 'Restored and published.',
  withdrawn: 'Restored. It stays off the market, because its provider unpublished or deleted it.',
  noRoom: "Restored. It stays unpublished for now, because its provider's plan has no room for it.",
};

async function describeHeld(services: Services, mediaDir: string): Promise<string> {
  const held = await listHeldVersions(services);
  if (held.length === 0) return 'No listings are held for review.';
  const blocks = held.map((listing) => {
    const facts = Object.entries({
      Title: listing.title,
      Provider: listing.providerName,
      Category: listing.category,
      Area: listing.area,
      Contact: listing.contactMethod,
      Description: listing.description,
      Image: listing.imageKey && mediaPath(mediaDir, listing.imageKey),
    });
    const lines = facts.flatMap(([label, text]) => (text ? `  ${label.padEnd(12)} ${printable(text)}` : []));
    return [`${listing.id}, as reported`, ...lines].join('\n');
  });
  return [...blocks, 'Decide with: fundbook review restore <id>, or fundbook review remove <id>'].join(
    '\n\n',
  );
}

export function addReviewCommand(program: Command): void {
  const review = program
    .command('review')
    .description('list the listings that reports have held, and restore or remove one')
    .action(() => printResultOf(describeHeld));

  review
    .command('restore <id>')
    .description('dismiss the reports and publish the listing again')
    .action((id: string) => printResultOf(async (services) => RESTORED[await restoreListing(services, id)]));

  review
    .command('remove <id>')
    .description('keep the listing off the market for good')
    .action((id: string) =>
      printResultOf(async (services) => {
        await removeListing(services, id);
        return 'Removed. It cannot be published again.';
      }),
    );
}
