import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { authRoutes, serverRoutes, type SignedIn } from '@fundbook/shared';
import { createAuthenticator } from '../accounts/sign-in/access-tokens';
import { withRefreshCookie } from '../accounts/sign-in/refresh-cookie';
import { serveSignIn } from '../accounts/sign-in/routes';
import { serveProfile } from '../accounts/profile/routes';
import { serveActivity } from '../sharing/activity/routes';
import { serveBilling } from '../accounts/billing/routes';
import { serveBudgets } from '../books/budgets/routes';
import { serveSchedules } from '../books/schedules/routes';
import { serveCategories } from '../books/categories/routes';
import { notFound } from '../common/errors';
import { OPEN, routesTagged, type Api } from '../common/http/api';
import { languageOf } from '../common/http/language';
import { publishOpenApi } from '../common/http/openapi';
import { limitOpenRequests, limitRequestRate } from '../common/http/request-limits';
import { fairShares } from '../common/database/fair-shares';
import type { Services } from '../common/services';
import { serveDashboard } from '../insight/dashboard/routes';
import { serveEntries } from '../books/entries/routes';
import { serveFunds } from '../books/funds/routes';
import { serveListings } from '../market/listings/routes';
import { readAllParts } from '../sync/feed/parts';
import { serveFeeds } from '../sync/feed/routes';
import { serveLive } from '../sync/live/routes';
import { serveInvites, serveMembers } from '../sharing/members/routes';
import { serveMessages } from '../market/messages/routes';
import { servePlaces } from '../books/places/routes';
import { serveReceipts } from '../books/receipts/routes';
import { serveLinkPages, serveLinks } from '../insight/links/routes';
import { serveStatements } from '../insight/statements/routes';
import { serveReports } from '../insight/reports/routes';
import { serveDues } from '../sharing/dues/routes';
import { servePeople } from '../sharing/people/routes';
import { serveBulkChanges } from '../books/bulk/routes';
import { serveSettlement } from '../sharing/settlement/routes';
import { serveImports } from '../books/imports/routes';

const DOMAINS: ((api: Api, services: Services) => void)[] = [
  serveSignIn,
  serveProfile,
  serveFunds,
  serveEntries,
  serveBulkChanges,
  serveCategories,
  servePlaces,
  serveMembers,
  serveInvites,
  servePeople,
  serveDues,
  serveSchedules,
  serveBudgets,
  serveSettlement,
  serveActivity,
  serveReceipts,
  serveImports,
  serveDashboard,
  (api) => serveReports(api, readAllParts),
  serveStatements,
  serveLinks,
  serveListings,
  serveMessages,
  serveBilling,
  serveFeeds,
  serveLive,
];

function requireSignIn(api: Api, services: Services): void {
  const authenticate = createAuthenticator(services);
  const shareOf = fairShares(services.db);
  api.decorateRequest('visitor');
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { ip: address } = request;
    request.visitor = { ...services, db: shareOf(address), address, language: languageOf(request) };
    if (request.routeOptions.config.open) return;
    const [, token = ''] = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const signIn = await authenticate(token);
    request.caller = { ...request.visitor, ...signIn, db: shareOf(signIn.userId) };
  });
}

/** `?from=&to=`, as a form with empty fields sends it, asks for no range. */
function ignoreEmptyParameters(api: Api): void {
  api.addHook('preValidation', async (request) => {
    request.query = Object.fromEntries(
      Object.entries(request.query ?? {}).filter(([, value]) => value !== ''),
    );
  });
}

export interface ApiOptions {
  rateLimitPerMinute: number;
  /** Given only by the demo, whose data is in memory. No setting leads to it. */
  signInToDemo?: () => Promise<SignedIn>;
}

/** Everything under /api. */
export async function registerApi(
  root: Api,
  services: Services,
  { rateLimitPerMinute, signInToDemo }: ApiOptions,
): Promise<void> {
  await publishOpenApi(root);
  routesTagged(root, 'Server')(serverRoutes.health, async () => ({
    status: 'ok' as const,
    ...(signInToDemo && { demo: true as const }),
    ...(services.isInviteOnly && { signup: 'invite' as const }),
  }));
  root.all('/*', { config: OPEN, schema: { hide: true } }, () => {
    throw notFound('route');
  });

  await root.register((pages: Api) => serveLinkPages(pages, services, rateLimitPerMinute));
  await root.register(async (api: Api) => {
    await api.register(cookie);
    await api.register(multipart);
    // A reply that fits one packet gains nothing.
    await api.register(compress, { encodings: ['gzip'], threshold: 1400, globalDecompression: false });
    requireSignIn(api, services);
    limitOpenRequests(api);
    ignoreEmptyParameters(api);
    if (rateLimitPerMinute > 0) await limitRequestRate(api, rateLimitPerMinute);
    for (const register of DOMAINS) register(api, services);
    if (signInToDemo) {
      routesTagged(api, 'Accounts')(authRoutes.signInToDemo, async (_request, reply) =>
        withRefreshCookie(reply, await signInToDemo()),
      );
    }
  });
}
