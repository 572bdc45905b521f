import { t, type BulkEvent } from '@fundbook/shared';
import { firstLines } from '@/components/entry-facts/wording';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { Setting, Tellers, TypesOf } from './telling';

function givenLines({ set }: BulkEvent, { nameOf, placeOf }: Setting): string[] {
  const given: [string, string | undefined][] = [
    [t('Category'), set.categoryName === null ? t('Uncategorised') : set.categoryName],
    [t('Member'), set.memberId && nameOf(set.memberId)],
    [t('Place'), set.placeId && placeOf({ placeId: set.placeId })],
    [t('Beneficiary'), set.beneficiary === null ? t('(none)') : set.beneficiary],
  ];
  return given.flatMap(([filter, name]) => (name ? t('{filter}: {name}', { filter, name }) : []));
}

const moneyOf = ({ net }: BulkEvent) => (net === '0.00' ? undefined : { value: net });

/** Each stands for many events. */
export const BULK_TELLERS: Tellers<TypesOf<'bulk' | 'settlement'>> = {
  bulk_edit: (event, setting) => ({
    icon: 'pencil',
    sentence: t('{actor} changed {count, plural, one {# entry} other {# entries}}', {
      actor: setting.actor,
      count: event.count,
    }),
    details: givenLines(event, setting),
    money: moneyOf(event),
  }),
  bulk_delete: (event, { actor }) => ({
    icon: 'trash',
    sentence: t('{actor} deleted {count, plural, one {# entry} other {# entries}}', {
      actor,
      count: event.count,
    }),
    money: moneyOf(event),
  }),
  bulk_restore: (event, { actor }) => ({
    icon: 'undo',
    sentence: t('{actor} restored {count, plural, one {# entry} other {# entries}}', {
      actor,
      count: event.count,
    }),
    money: moneyOf(event),
  }),
  bulk_undo: (event, { actor }) => ({
    icon: 'undo',
    sentence: t('{actor} undid a change to {count, plural, one {# entry} other {# entries}}', {
      actor,
      count: event.count,
    }),
    money: moneyOf(event),
  }),
  settlement_recorded({ date, payments }, { actor, nameOf }) {
    const partyOf = (id: string | null) => (id ? nameOf(id) : t('The fund'));
    const lines = payments.map(({ fromId, toId, amount }) =>
      dotted(t('{from} → {to}', { from: partyOf(fromId), to: partyOf(toId) }), moneyText(amount)),
    );
    return {
      icon: 'handshake-o',
      sentence: t('{actor} recorded a settlement', { actor }),
      details: [...firstLines(lines), dayText(date)],
    };
  },
};
