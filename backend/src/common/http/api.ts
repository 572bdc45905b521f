import { NO_JSON, errorBodySchema, idempotencyHeaders, takesKey, type Route } from '@fundbook/shared';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { patiently } from '../jobs/busy';
import type { Caller, KeyedRequest, Visitor } from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Needs no sign-in. Every other route does. */
    open?: true;
    onlyReads?: true;
  }
  interface FastifyRequest {
    visitor: Visitor;
    /** Set on every route that is not `open`. */
    caller: Caller;
  }
}

export type Api = FastifyInstance;

export const OPEN = { open: true } as const;

export const onlyReads = ({ method, routeOptions }: FastifyRequest): boolean =>
  method === 'GET' || method === 'HEAD' || routeOptions.config.onlyReads === true;

/** A request as the route's schemas leave it. */
interface Checked<R extends Route> {
  Params: z.output<R['params']>;
  Querystring: z.output<R['query']>;
  Body: z.output<R['body']>;
  Headers: z.output<typeof idempotencyHeaders>;
}

/** Answers the reply's body, or sends a file itself. */
type Handler<R extends Route> = (
  request: FastifyRequest<Checked<R>>,
  reply: FastifyReply,
) => Promise<z.output<R['reply']> | (R extends { produces: string[] } ? void : never)>;

const REFUSED = errorBodySchema.meta({ description: 'Refused; `error.code` says why' });
const DONE = z.undefined().meta({ description: 'Done' });

function responsesOf({ reply, creates, produces }: Route) {
  if (reply !== NO_JSON) return { 200: reply, ...(creates && { 201: reply }), '4xx': REFUSED };
  return produces ? undefined : { 204: DONE, '4xx': REFUSED };
}

function schemaOf(route: Route, tag: string): FastifySchema {
  const { summary, description, params, query, body, upload, produces } = route;
  const response = responsesOf(route);
  return {
    tags: [tag],
    summary,
    description,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(takesKey(route) && { headers: idempotencyHeaders }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    ...(response ? { response } : { produces }),
  };
}

/** Hands the request's Idempotency-Key to the services, where `createOnce` finds it. */
function noteKey<R extends Route>(route: R, request: FastifyRequest<Checked<R>>): KeyedRequest | undefined {
  const key = request.headers['idempotency-key'];
  if (!key || !takesKey(route)) return undefined;
  const keyed = {
    key,
    sender: route.open ? null : request.caller.userId,
    content: [route.method, route.path, request.params, request.query, request.body],
  };
  (route.open ? request.visitor : request.caller).keyed = keyed;
  return keyed;
}

/** Answers the function that gives a route of the contract its handler, under this heading of the OpenAPI page. */
export function routesTagged(api: Api, tag: string) {
  return <R extends Route>(route: R, handle: Handler<R>): void => {
    const isEmpty = route.reply === NO_JSON && !route.produces;
    const status = route.creates ? 201 : isEmpty ? 204 : 200;
    api.route<Checked<R>>({
      method: route.method,
      url: route.path,
      config: { open: route.open, onlyReads: route.onlyReads },
      // A HEAD would make the whole file, for nobody.
      ...(route.produces && { exposeHeadRoute: false }),
      // A download keeps its length, which tells its reader how far it is.
      ...(route.produces && route.reply === NO_JSON && { compress: false }),
      schema: schemaOf(route, tag),
      async handler(request, reply: FastifyReply) {
        const keyed = noteKey(route, request);
        const answer = () => handle(request, reply.code(status));
        // The health check is served without the database, and so has no visitor.
        const body = await (request.visitor ? patiently(request.visitor.db, answer) : answer());
        if (route.creates && keyed) markingRepeat(reply, keyed);
        return isEmpty ? reply.send() : body;
      },
    });
  };
}

/** A create that was sent before answers 200 in place of 201. */
export function markingRepeat<T extends { isRepeat?: boolean }>(reply: FastifyReply, created: T): T {
  if (created.isRepeat) reply.code(200);
  return created;
}
