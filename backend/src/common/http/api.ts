import { errorBodySchema } from '@fundbook/shared';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import * as z from 'zod';
import type { Caller, Visitor } from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Needs no sign-in. Every other route does. */
    open?: true;
  }
  interface FastifyRequest {
    visitor: Visitor;
    /** Set on every route that is not `open`. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const OPEN = { open: true } as const;

const refused = errorBodySchema.meta({ description: 'Refused; `error.code` says why' });

/** A route's `response` schemas. */
export const answers = <T extends z.ZodType>(body: T) => ({ 200: body, '4xx': refused });
export const creates = <T extends z.ZodType>(body: T) => ({ 201: body, '4xx': refused });
export const NO_CONTENT = { 204: z.undefined().meta({ description: 'Done' }), '4xx': refused };
