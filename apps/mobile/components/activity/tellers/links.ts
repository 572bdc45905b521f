import { t, type LinkEvent } from '@fundbook/shared';
import type { Setting, Tellers } from './telling';

const about =
  (sentence: (actor: string) => string) =>
  ({ personIds: [id] }: LinkEvent, { actor, nameInBooks }: Setting) => ({
    icon: 'qrcode' as const,
    sentence: sentence(actor),
    details: [id ? t('The statement of {name}', { name: nameInBooks(id) }) : t('The fund’s summary')],
  });

export const LINK_TELLERS: Tellers<LinkEvent['type']> = {
  link_created: about((actor) => t('{actor} made a link', { actor })),
  link_revoked: about((actor) => t('{actor} revoked a link', { actor })),
};
