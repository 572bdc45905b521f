import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { LANGUAGE_NAMES, LIMITS, loadCatalogue } from '@fundbook/shared';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { registerApi, type ApiOptions } from './api';
import { notFound, notJson } from '../common/errors';
import type { Api } from '../common/http/api';
import { serveAppLinks, type LinkedApps } from '../common/http/app-links';
import { replyToUnreadableRequest, replyWithError } from '../common/http/error-replies';
import { useContractSchemas } from '../common/http/schemas';
import { limitUnreadReplies } from '../common/http/unread-replies';
import { serveWebApp } from '../common/http/web-app';
import { runJobs, runRounds } from '../common/jobs/runner';
import type { Services } from '../common/services';
import { LIVE_SOCKET_SETTINGS, LiveOnlyUpgrade } from '../sync/live/transport';
import { BACKGROUND_JOBS } from './jobs';
import { recordDueOccurrences } from '../books/schedules/timer';

export interface ServerOptions extends ApiOptions, LinkedApps {
  trustProxy?: string | undefined;
  /** The app's web build. Without it only the API is served. */
  webRoot?: string;
}

const OWN_HOST_ONLY = {
  defaultSrc: ["'self'"],
  // Skia is WebAssembly, and React Native writes its styles at run time.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Many clients label every request as JSON, with or without a body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** The upload parser takes any route's request and leaves it no body, which a sign-out would answer as done. */
function refuseFormsForJson(app: FastifyInstance): void {
  app.addHook('preValidation', async ({ routeOptions, headers }) => {
    if (routeOptions.schema?.body && /^multipart\//i.test(headers['content-type'] ?? '')) throw notJson();
  });
}

/** Logs the route and never the URL, which can hold an invite code or a search. */
function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });
}

export async function buildServer(services: Services, options: ServerOptions): Promise<FastifyInstance> {
  await Promise.all([...LANGUAGE_NAMES.keys()].map(loadCatalogue));
  const app = Fastify({
    loggerInstance: services.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToUnreadableRequest,
    // The database stays open until the last connection has closed, so a late request can still be served.
    return503OnClosing: false,
    http: { IncomingMessage: LiveOnlyUpgrade },
  });
  useContractSchemas(app);
  app.setErrorHandler(replyWithError);
  acceptEmptyJson(app);
  refuseFormsForJson(app);
  logRequests(app);
  limitUnreadReplies(app);

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: OWN_HOST_ONLY },
    xFrameOptions: { action: 'deny' },
  });
  await app.register(websocket, LIVE_SOCKET_SETTINGS);
  await app.register((api: Api) => registerApi(api, services, options), { prefix: '/api' });
  serveAppLinks(app, options);
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  else app.setNotFoundHandler(() => Promise.reject(notFound('address')));
  app.addHook('onClose', runJobs(services, BACKGROUND_JOBS));
  app.addHook(
    'onClose',
    runRounds(services, (isStopped) => recordDueOccurrences(services, isStopped)),
  );
  return app;
}
