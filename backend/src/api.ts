import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { healthSchema, type SignedIn } from '@fundbook/shared';
import { createAuthenticator } from './accounts/access-tokens';
import { accountRoutes } from './accounts/routes';
import { activityRoutes } from './activity/routes';
import { billingRoutes } from './billing/routes';
import { categoryRoutes } from './categories/routes';
import { Refusal, notFound } from './common/errors';
import { OPEN, type Api } from './common/http/api';
import { publishOpenApi } from './common/http/openapi';
import type { Services } from './common/services';
import { dashboardRoutes } from './dashboard/routes';
import { demoRoutes } from './demo/routes';
import { entryRoutes } from './entries/routes';
import { fundRoutes } from './funds/routes';
import { listingRoutes } from './listings/routes';
import { liveRoutes } from './live/routes';
import { inviteRoutes, memberRoutes } from './members/routes';
import { messageRoutes } from './messages/routes';
import { receiptRoutes } from './receipts/routes';
import { reportRoutes } from './reports/routes';

const DOMAINS: ((api: Api, services: Services) => void)[] = [
  accountRoutes,
  fundRoutes,
  entryRoutes,
  categoryRoutes,
  memberRoutes,
  inviteRoutes,
  activityRoutes,
  receiptRoutes,
  dashboardRoutes,
  reportRoutes,
  listingRoutes,
  messageRoutes,
  billingRoutes,
  liveRoutes,
];

function requireSignIn(api: Api, services: Services): void {
  const authenticate = createAuthenticator(services);
  api.decorateRequest('visitor');
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.visitor = { ...services, address: request.ip };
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
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(
        'rate_limited',
        `Too many requests: the limit is ${perMinute} a minute. Try again in ${after}.`,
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
  root.get(
    '/health',
    {
      config: OPEN,
      schema: { tags: ['Server'], summary: 'Check that the server answers', response: { 200: healthSchema } },
    },
    () => ({ status: 'ok' as const, ...(signInToDemo && { demo: true as const }) }),
  );
  root.all('/*', { config: OPEN, schema: { hide: true } }, () => {
    throw notFound('route');
  });

  await root.register(async (api: Api) => {
    await api.register(cookie);
    await api.register(multipart);
    requireSignIn(api, services);
    ignoreEmptyParameters(api);
    if (rateLimitPerMinute > 0) await limitRequests(api, rateLimitPerMinute);
    for (const register of DOMAINS) register(api, services);
    if (signInToDemo) demoRoutes(api, signInToDemo);
  });
}
