import { t, type BulkEvent } from '@fundbook/shared';
import { firstLines } from '@/components/entry-facts/wording';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { Setting, Tellers, Telling, TypesOf } from './telling';

function givenLines({ set }: BulkEvent, { nameOf, placeOf }: Setting): string[] {
  const given: [string, string | undefined][] = [
    [t('Category'), set.categoryName === null ? t('Uncategorised') : set.categoryName],
    [t('Member'), set.memberId && nameOf(set.memberId)],
    [t('Place'), set.placeId && placeOf({ placeId: set.placeId })],
    [t('Beneficiary'), set.beneficiary === null ? t('(none)') : set.beneficiary],
  ];
  return given.flatMap(([filter, name]) => (name ? t('{filter}: {name}', { filter, name }) : []));
}

const ICONS = { bulk_edit: 'pencil', bulk_delete: 'trash', bulk_restore: 'undo', bulk_undo: 'undo' } as const;

const SENTENCES: Record<BulkEvent['type'], (actor: string, count: number) => string> = {
  bulk_edit: (actor, count) =>
    t('{actor} changed {count, plural, one {# entry} other {# entries}}', { actor, count }),
  bulk_delete: (actor, count) =>
    t('{actor} deleted {count, plural, one {# entry} other {# entries}}', { actor, count }),
  bulk_restore: (actor, count) =>
    t('{actor} restored {count, plural, one {# entry} other {# entries}}', { actor, count }),
  bulk_undo: (actor, count) =>
    t('{actor} undid a change to {count, plural, one {# entry} other {# entries}}', { actor, count }),
};

const pageOf = ({ fundId, revision }: Setting) => `/fund/${fundId}/change/${revision}` as const;

function tellBulk(event: BulkEvent, setting: Setting): Telling {
  const { type, count, net } = event;
  return {
    icon: ICONS[type],
    sentence: SENTENCES[type](setting.actor, count),
    details: givenLines(event, setting),
    money: net === '0.00' ? undefined : { value: net },
    opens: pageOf(setting),
  };
}

/** Each stands for many events, which its page lists. */
export const BULK_TELLERS: Tellers<TypesOf<'bulk' | 'settlement'>> = {
  bulk_edit: tellBulk,
  bulk_delete: tellBulk,
  bulk_restore: tellBulk,
  bulk_undo: tellBulk,
  settlement_recorded({ date, payments }, setting) {
    const { actor, nameOf } = setting;
    const partyOf = (id: string | null) => (id ? nameOf(id) : t('The fund'));
    const lines = payments.map(({ fromId, toId, amount }) =>
      dotted(t('{from} → {to}', { from: partyOf(fromId), to: partyOf(toId) }), moneyText(amount)),
    );
    return {
      icon: 'handshake-o',
      sentence: t('{actor} recorded a settlement', { actor }),
      details: [...firstLines(lines), dayText(date)],
      opens: pageOf(setting),
    };
  },
};
