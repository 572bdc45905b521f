import {
  closedThroughPhrase,
  editedContent,
  entryChangeBy,
  isClosed,
  magnitude,
  may,
  signedHundredths,
  t,
  toHundredths,
  type Entry,
} from '@fundbook/shared';
import { router } from 'expo-router';
import { openSettleUp } from '@/components/dues/links';
import { entryTitle } from '@/components/entry-facts/wording';
import { useMoveEnds } from '@/components/entry-form/move-ends';
import { openPocketMove } from '@/components/ledger/place-links';
import { Banner, Button, Inline, Prompt } from '@/components/ui';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { useHeldEntries } from '@/hooks/data/past-entries';
import { useFundView } from '@/hooks/data/fund-view';
import { useFundParts, useOpening, usePlaceOf, usePlaces } from '@/hooks/data/places';
import { useAction } from '@/hooks/screen/actions';
import { moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

interface EntryProps {
  fund: ShownFund;
  entry: Entry;
}

/** Says why an entry cannot be changed as others can. */
export function LockNote({ fund, entry }: EntryProps) {
  if (isClosed(fund, entry.date)) return <Banner icon="lock" message={closedThroughPhrase(fund)()} />;
  if (!entry.reconciliationId) return null;
  return (
    <Banner
      icon="check-circle"
      message={t('Reconciled. It keeps its amount, kind and place, and cannot be deleted.')}
    />
  );
}

/** Offers to pay back what came out of a pocket, or to hand over what went in, while the pocket is still off. */
export function PocketPrompt({ fund, entry }: EntryProps) {
  const pocket = usePlaces(fund.id).find(({ id, isPocket }) => isPocket && id === entry.placeId);
  const name = usePlaceOf(fund.id)(entry);
  if (!pocket || entry.nature === 'move' || entry.deleted || !may('addEntry', fund)) return null;
  const [held, own] = [toHundredths(pocket.balance), signedHundredths(entry)];
  if (held < 0n !== own < 0n) return null;
  const amount = moneyText(magnitude(held), fund.currency);
  if (entry.shares.length > 0)
    return (
      <Prompt
        message={t('Whoever paid is repaid by those who share it.')}
        action={t('Settle up')}
        onPress={() => openSettleUp(fund.id)}
      />
    );
  const title = entryTitle(entry);
  const move = (note: string) =>
    openPocketMove(fund.id, pocket.id, magnitude(own) < magnitude(held) ? own : held, note);
  return held < 0n ? (
    <Prompt
      message={t('{name}: the fund owes {amount}.', { name, amount })}
      action={t('Reimburse')}
      onPress={() => move(t('Reimbursement: {title}', { title }))}
    />
  ) : (
    <Prompt
      message={t('{name} holds {amount} of the fund’s money.', { name, amount })}
      action={t('Hand over')}
      onPress={() => move(t('Handed over: {title}', { title }))}
    />
  );
}

/** A move's way to its other side, and any other entry's way to becoming a move, or to and from the starting balance. */
export function NatureLink({ fund, entry }: EntryProps) {
  const { user, sync } = useAccount();
  const { nature, kind, date, placeId, otherSide } = entry;
  const opening = useOpening(fund.id, placeId);
  const isOtherFundHeld = useFundView(otherSide?.fundId ?? '') !== undefined;
  const isInPlace = useFundParts(fund.id)?.places.some(({ id }) => id === placeId);
  const hasMoveEnd = useMoveEnds(fund.id).likeliestFrom(placeId) !== undefined;
  const inPlace = useHeldEntries(fund.id).filter((other) => other.placeId === placeId);
  const leadsOthers = inPlace.length > 1 && inPlace.at(-1)?.id === entry.id;

  const turn = useAction(async () => {
    const question = {
      title: t('Make this the starting balance?'),
      message: t(
        'It stays in the balance, and no longer counts as income or expense. It loses any category and line items.',
      ),
      action: t('Make it the starting balance'),
    };
    if (nature === 'ordinary' && !(await ask(question))) return;
    const content = editedContent(
      entry,
      { nature: nature === 'opening' ? 'ordinary' : 'opening' },
      entry.authorId,
    );
    await sync.outbox.editEntry(fund, entry, { ...entry, ...content });
  });

  function link() {
    if (otherSide) {
      const open = () => router.replace(`/fund/${otherSide.fundId}/entry/${otherSide.entryId}`);
      return (
        isOtherFundHeld && (
          <Button kind="link" icon="exchange" label={t('Open the other side')} onPress={open} />
        )
      );
    }
    if (entry.deleted || isClosed(fund, date) || !may(entryChangeBy(user.id, entry), fund)) return null;
    if (nature === 'opening') {
      const label = kind === 'income' ? t('Count it as income instead') : t('Count it as an expense instead');
      return <Button kind="link" label={label} onPress={turn.run} />;
    }
    const mayBeStart = isInPlace && !opening && (kind === 'income' || leadsOthers);
    const mayBeMove =
      hasMoveEnd && !entry.reconciliationId && entry.shares.length + entry.receipts.length === 0;
    const makeMove = () => router.push(`/fund/${fund.id}/entry/${entry.id}/move`);
    return (
      (mayBeStart || mayBeMove) && (
        <>
          {mayBeMove && <Button kind="link" icon="exchange" label={t('Make it a move')} onPress={makeMove} />}
          {mayBeStart && (
            <Button kind="link" icon="flag-o" label={t('Make it the starting balance')} onPress={turn.run} />
          )}
        </>
      )
    );
  }
  const shown = link();
  return (
    shown && (
      <Inline wrap gap="gutter" style={{ rowGap: 0 }}>
        {shown}
      </Inline>
    )
  );
}
