import { NO_JSON, t, takesKey, type Route } from '@fundbook/shared';
import * as z from 'zod';
import type { FundbookApi, RequestOf } from './calls';
import { RequestFailure, hasCode } from './failure';

export interface CarefulOptions {
  newKey(): string;
  /** The pauses before asking again. */
  pausesMs?: number[];
}

/** No further try begins after this long, so that requests which time out do not add up. */
const PATIENCE_MS = 30_000;

/** The request may or may not have taken effect. */
const leavesDoubt = (error: unknown) => hasCode(error, 'unreachable', 'internal', 'unavailable');

const unconfirmed = () =>
  new RequestFailure(
    'unconfirmed',
    t(
      'The server has not confirmed this, so it may or may not be done. Try again: it will not be done twice.',
    ),
  );

const doneBefore = () =>
  new RequestFailure(
    'done_before',
    t('Your earlier try went through, without what you have changed since. Check it before you try again.'),
  );

/**
 * The API for one screen's changes. A change whose reply is lost is sent again until the server says what became of
 * it. If it never does, the change keeps its Idempotency-Key for the next try by hand.
 */
export function createCarefulApi(
  api: FundbookApi,
  { newKey, pausesMs = [200, 600, 1200] }: CarefulOptions,
): FundbookApi {
  /** By route and subject, and not by body: a form corrected after a lost reply must not make a second thing. */
  const keysInDoubt = new Map<string, string>();

  async function tryOnce<R extends Route>(route: R, request: RequestOf<R>): Promise<z.output<R['reply']>> {
    const subject = JSON.stringify([route.method, route.path, request.params]);
    const earlierKey = keysInDoubt.get(subject);
    const key = earlierKey ?? newKey();
    keysInDoubt.delete(subject);
    try {
      return await api.call(route, takesKey(route) ? { key, ...request } : request);
    } catch (error) {
      const isSettled = error instanceof RequestFailure && error.isRefusal;
      if (leavesDoubt(error) || (earlierKey && !isSettled)) keysInDoubt.set(subject, key);
      if (!earlierKey) throw error;
      if (route.method === 'DELETE' && route.reply === NO_JSON && hasCode(error, 'not_found')) {
        return z.parse<R['reply']>(route.reply, undefined);
      }
      throw hasCode(error, 'taken') && error.body?.keyUsed ? doneBefore() : error;
    }
  }

  async function call<R extends Route>(route: R, request: RequestOf<R>): Promise<z.output<R['reply']>> {
    if (route.method === 'GET') return api.call(route, request);
    const deadline = Date.now() + PATIENCE_MS;
    for (let tries = 0; ; tries++) {
      try {
        return await tryOnce(route, request);
      } catch (error) {
        if (!leavesDoubt(error)) throw error;
        if (tries === pausesMs.length || Date.now() > deadline) {
          throw hasCode(error, 'unreachable') ? unconfirmed() : error;
        }
      }
      await new Promise((resolve) => setTimeout(resolve, pausesMs[tries]));
    }
  }

  return { ...api, call };
}
