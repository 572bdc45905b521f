import rateLimit from '@fastify/rate-limit';
import { LIMITS, linkRoutes, msg } from '@fundbook/shared';
import type { FastifyError } from 'fastify';
import { fairShares } from '../../common/database/fair-shares';
import { Refusal } from '../../common/errors';
import { routesTagged, type Api } from '../../common/http/api';
import { noteError, replyWithError } from '../../common/http/error-replies';
import { languageOf } from '../../common/http/language';
import { rateKeyOf } from '../../common/http/request-limits';
import { patiently } from '../../common/jobs/busy';
import type { Services } from '../../common/services';
import { toHtml } from '../statements/pages/Page';
import { sendPage } from '../statements/send-page';
import { Unavailable } from './pages';
import { getLinkPage, getPoster } from './reading';
import { createLink, listLinks, revokeLink } from './service';

export function serveLinks(api: Api): void {
  const on = routesTagged(api, 'Links');
  on(linkRoutes.list, ({ caller, params, query }) => listLinks(caller, params.id, query));
  on(linkRoutes.create, ({ caller, params, body }) => createLink(caller, params.id, body));
  on(linkRoutes.poster, async ({ caller, params, query }, reply) =>
    sendPage(reply, await getPoster(caller, params.id, query.origin)),
  );
  on(linkRoutes.revoke, ({ caller, params }) => revokeLink(caller, params.id));
}

/** For people with a browser and no account, so it has a lower limit, and its refusals are pages. Give it a scope of its own. */
export async function serveLinkPages(
  api: Api,
  services: Services,
  rateLimitPerMinute: number,
): Promise<void> {
  await api.register(rateLimit, {
    max: Math.min(rateLimitPerMinute || Infinity, LIMITS.linkPagesPerMinute),
    timeWindow: '1 minute',
    keyGenerator: rateKeyOf,
    errorResponseBuilder: (_request, { max }) =>
      new Refusal(
        'rate_limited',
        msg('Too many pages were opened from your network: the limit is {max} a minute. Try again shortly.', {
          max,
        }),
      ),
  });
  api.setErrorHandler((error: FastifyError, request, reply) =>
    request.headers.accept?.includes('text/html')
      ? sendPage(reply, toHtml(languageOf(request), Unavailable, noteError(error, request, reply).error))
      : replyWithError(error, request, reply),
  );
  const shareOf = fairShares(services.db);
  routesTagged(api, 'Links')(linkRoutes.page, async (request, reply) => {
    const visitor = {
      ...services,
      db: shareOf(request.ip),
      address: request.ip,
      language: languageOf(request),
    };
    const read = () => getLinkPage(visitor, request.params.secret, request.query.yearsBack);
    return sendPage(reply, await patiently(services.db, read));
  });
}
