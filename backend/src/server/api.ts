import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { authRoutes, msg, serverRoutes, type SignedIn } from '@fundbook/shared';
import { createAuthenticator } from '../accounts/sign-in/access-tokens';
import { withRefreshCookie } from '../accounts/sign-in/refresh-cookie';
import { serveSignIn } from '../accounts/sign-in/routes';
import { serveProfile } from '../accounts/profile/routes';
import { serveActivity } from '../sharing/activity/routes';
import { serveBilling } from '../accounts/billing/routes';
import { serveCategories } from '../books/categories/routes';
import { Refusal, notFound } from '../common/errors';
import { OPEN, routesTagged, type Api } from '../common/http/api';
import { languageOf } from '../common/http/language';
import { publishOpenApi } from '../common/http/openapi';
import type { Services } from '../common/services';
import { serveDashboard } from '../insight/dashboard/routes';
import { serveEntries } from '../books/entries/routes';
import { serveFunds } from '../books/funds/routes';
import { serveListings } from '../market/listings/routes';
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
  serveSettlement,
  serveActivity,
  serveReceipts,
  serveImports,
  serveDashboard,
  serveReports,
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
  api.decorateRequest('visitor');
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.visitor = { ...services, address: request.ip, language: languageOf(request) };
    if (request.routeOptions.config.open) return;
    const [, token = ''] = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.caller = { ...request.visitor, ...(await authenticate(token)) };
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

function limitRequests(api: Api, perMinute: number) {
  return api.register(rateLimit, {
    max: perMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) =>
      request.routeOptions.config.open ? normalizeIP(request.ip) : request.caller.userId,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal(
        'rate_limited',
        msg(
          'Too many requests: the limit is {perMinute} a minute. Try again in {seconds, plural, =60 {1 minute} one {# second} other {# seconds}}.',
          { perMinute, seconds: Math.ceil(ttl / 1000) },
        ),
      ),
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
  }));
  root.all('/*', { config: OPEN, schema: { hide: true } }, () => {
    throw notFound('route');
  });

  await root.register((pages: Api) => serveLinkPages(pages, services, rateLimitPerMinute));
  await root.register(async (api: Api) => {
    await api.register(cookie);
    await api.register(multipart);
    requireSignIn(api, services);
    ignoreEmptyParameters(api);
    if (rateLimitPerMinute > 0) await limitRequests(api, rateLimitPerMinute);
    for (const register of DOMAINS) register(api, services);
    if (signInToDemo) {
      routesTagged(api, 'Accounts')(authRoutes.signInToDemo, async (_request, reply) =>
        withRefreshCookie(reply, await signInToDemo()),
      );
    }
  });
}
