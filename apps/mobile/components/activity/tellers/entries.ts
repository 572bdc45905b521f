import { t, type EntryEvent, type EntryKind, type EntrySnapshot } from '@fundbook/shared';
import { changeLines, entryTitle, routeText, signedAmount, sortOf } from '@/components/entry-facts/wording';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { EventOf, Setting, Tellers, Telling, TypesOf } from './telling';

const ICONS = {
  entry_added: 'plus',
  entry_changed: 'pencil',
  entry_deleted: 'trash',
  entry_restored: 'undo',
} as const;

/** The sentence has already said its kind. */
const ownTitle = (entry: EntrySnapshot) => entryTitle(entry) !== sortOf(entry) && entryTitle(entry);

const SENTENCES: Record<
  EntryKind | 'opening' | 'move',
  Record<EntryEvent['type'], (actor: string) => string>
> = {
  income: {
    entry_added: (actor) => t('{actor} added income', { actor }),
    entry_changed: (actor) => t('{actor} changed income', { actor }),
    entry_deleted: (actor) => t('{actor} deleted income', { actor }),
    entry_restored: (actor) => t('{actor} restored income', { actor }),
  },
  expense: {
    entry_added: (actor) => t('{actor} added an expense', { actor }),
    entry_changed: (actor) => t('{actor} changed an expense', { actor }),
    entry_deleted: (actor) => t('{actor} deleted an expense', { actor }),
    entry_restored: (actor) => t('{actor} restored an expense', { actor }),
  },
  opening: {
    entry_added: (actor) => t('{actor} added a starting balance', { actor }),
    entry_changed: (actor) => t('{actor} changed a starting balance', { actor }),
    entry_deleted: (actor) => t('{actor} deleted a starting balance', { actor }),
    entry_restored: (actor) => t('{actor} restored a starting balance', { actor }),
  },
  move: {
    entry_added: (actor) => t('{actor} added a move', { actor }),
    entry_changed: (actor) => t('{actor} changed a move', { actor }),
    entry_deleted: (actor) => t('{actor} deleted a move', { actor }),
    entry_restored: (actor) => t('{actor} restored a move', { actor }),
  },
};

function tellEntry(event: EntryEvent, { fundId, actorId, actor, whom, nameOf, placeOf }: Setting): Telling {
  const { type, entryId, snapshot, previous } = event;
  const whose = snapshot.memberId !== actorId && t('for {name}', { name: whom(snapshot.memberId) });
  // It leaves the balance as it is, so its amount has no sign.
  const isWithinFund = snapshot.otherSide?.fundId === fundId;
  return {
    icon: ICONS[type],
    sentence: SENTENCES[snapshot.nature === 'ordinary' ? snapshot.kind : snapshot.nature][type](actor),
    details: [
      dotted(
        ownTitle(snapshot),
        isWithinFund && moneyText(snapshot.amount),
        routeText({ ...snapshot, fundId }, placeOf),
        dayText(snapshot.date),
        snapshot.nature === 'ordinary' && whose,
      ),
      ...(event.scheduled
        ? [
            event.scheduled === 'automatic'
              ? t('Recorded automatically, by a schedule')
              : t('From a schedule'),
          ]
        : []),
      ...(previous ? changeLines(previous, snapshot, nameOf, placeOf) : []),
    ],
    money: isWithinFund
      ? undefined
      : { value: signedAmount(snapshot), isVoid: type === 'entry_deleted' || snapshot.nature !== 'ordinary' },
    opens: `/fund/${fundId}/entry/${entryId}`,
  };
}

function tellReceipt(
  { type, entryId, snapshot }: EventOf<TypesOf<'receipt'>>,
  { fundId, actor }: Setting,
): Telling {
  return {
    icon: 'paperclip',
    sentence:
      type === 'receipt_added'
        ? t('{actor} attached a receipt', { actor })
        : t('{actor} removed a receipt', { actor }),
    details: [dotted(ownTitle(snapshot), moneyText(snapshot.amount), dayText(snapshot.date))],
    opens: `/fund/${fundId}/entry/${entryId}`,
  };
}

export const ENTRY_TELLERS: Tellers<TypesOf<'entry' | 'receipt'>> = {
  entry_added: tellEntry,
  entry_changed: tellEntry,
  entry_deleted: tellEntry,
  entry_restored: tellEntry,
  receipt_added: tellReceipt,
  receipt_removed: tellReceipt,
};
