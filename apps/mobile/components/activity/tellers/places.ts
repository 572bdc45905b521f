import { t } from '@fundbook/shared';
import { fromTo } from '@/components/entry-facts/wording';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { EventOf, Setting, Tellers, Telling, TypesOf } from './telling';

function placeSentence({ type, place, previous }: EventOf<TypesOf<'place'>>, actor: string): string {
  if (type === 'place_added') return t('{actor} added a place', { actor });
  if (type === 'place_deleted') return t('{actor} deleted a place', { actor });
  if (place.retired === previous?.retired) return t('{actor} renamed a place', { actor });
  return place.retired
    ? t('{actor} retired a place', { actor })
    : t('{actor} brought a place back', { actor });
}

function tellPlace(event: EventOf<TypesOf<'place'>>, { actor }: Setting): Telling {
  const { name } = event.place;
  const renaming = fromTo(t('Name'), event.previous?.name ?? name, name);
  return {
    icon: 'bank',
    sentence: placeSentence(event, actor),
    details: renaming.length > 0 ? renaming : [dotted(name)],
  };
}

function tellReconciliation(
  { type, reconciliation }: EventOf<TypesOf<'reconciliation'>>,
  { actor, placeOf }: Setting,
): Telling {
  const { date, balance, entryCount: count } = reconciliation;
  const place = placeOf(reconciliation);
  const isDone = type === 'reconciliation_added';
  return {
    icon: isDone ? 'check-circle' : 'undo',
    sentence: isDone
      ? t('{actor} reconciled {place}', { actor, place })
      : t('{actor} undid a reconciliation of {place}', { actor, place }),
    details: [
      dotted(
        dayText(date),
        moneyText(balance),
        t('{count, plural, one {# entry} other {# entries}}', { count }),
      ),
    ],
  };
}

function tellClosing(
  { type, closedThrough, wasClosedThrough }: EventOf<TypesOf<'books'>>,
  { actor }: Setting,
): Telling {
  const isClosing = type === 'books_closed';
  return {
    icon: isClosing ? 'lock' : 'unlock',
    sentence: isClosing
      ? t('{actor} closed the books', { actor })
      : t('{actor} reopened the books', { actor }),
    details: fromTo(
      t('Closed through'),
      wasClosedThrough && dayText(wasClosedThrough),
      closedThrough && dayText(closedThrough),
    ),
  };
}

export const PLACE_TELLERS: Tellers<TypesOf<'place' | 'reconciliation' | 'books'>> = {
  place_added: tellPlace,
  place_changed: tellPlace,
  place_deleted: tellPlace,
  reconciliation_added: tellReconciliation,
  reconciliation_undone: tellReconciliation,
  books_closed: tellClosing,
  books_reopened: tellClosing,
};
