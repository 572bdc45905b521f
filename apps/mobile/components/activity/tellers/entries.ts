import { t, type EntryEvent, type EntrySnapshot } from '@fundbook/shared';
import { changeLines, entryTitle, signedAmount } from '@/components/entry-facts/wording';
import { KIND_LABELS } from '@/constants/labels';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { EventOf, Setting, Tellers, Telling, TypesOf } from './telling';

const ICONS = {
  entry_added: 'plus',
  entry_changed: 'pencil',
  entry_deleted: 'trash',
  entry_restored: 'undo',
} as const;

/** The sentence has already said its kind. */
const ownTitle = (entry: EntrySnapshot) => entryTitle(entry) !== KIND_LABELS[entry.kind] && entryTitle(entry);

function entrySentence({ type, snapshot }: EntryEvent, actor: string): string {
  const isIncome = snapshot.kind === 'income';
  switch (type) {
    case 'entry_added':
      return isIncome ? t('{actor} added income', { actor }) : t('{actor} added an expense', { actor });
    case 'entry_changed':
      return isIncome ? t('{actor} changed income', { actor }) : t('{actor} changed an expense', { actor });
    case 'entry_deleted':
      return isIncome ? t('{actor} deleted income', { actor }) : t('{actor} deleted an expense', { actor });
    case 'entry_restored':
      return isIncome ? t('{actor} restored income', { actor }) : t('{actor} restored an expense', { actor });
  }
}

function tellEntry(event: EntryEvent, { fundId, actorId, actor, whom, nameOf }: Setting): Telling {
  const { type, entryId, snapshot, previous } = event;
  const whose = snapshot.memberId !== actorId && t('for {name}', { name: whom(snapshot.memberId) });
  return {
    icon: ICONS[type],
    sentence: entrySentence(event, actor),
    details: [
      dotted(ownTitle(snapshot), dayText(snapshot.date), whose),
      ...(previous ? changeLines(previous, snapshot, nameOf) : []),
    ],
    money: { value: signedAmount(snapshot), isVoid: type === 'entry_deleted' },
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
