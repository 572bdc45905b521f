import { PAGE_HEADER } from '@fundbook/shared';
import type { FastifyReply } from 'fastify';
import { NOTHING_BUT_STYLES, NOT_FOR_ROBOTS } from './pages/Page';

export function sendPage(reply: FastifyReply, html: string) {
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      [PAGE_HEADER]: '1',
      'cache-control': 'no-store',
      'content-security-policy': `${NOTHING_BUT_STYLES}; frame-ancestors 'none'`,
      'x-robots-tag': NOT_FOR_ROBOTS,
    })
    .send(html);
}
