import {
  NO_PERSON,
  editsBetween,
  hasSlip,
  newContent,
  personFinder,
  signedHundredths,
  t,
  type Entry,
  type EntryContent,
} from '@fundbook/shared';
import { useRef, useState } from 'react';
import { slipAction } from '@/components/ledger/slip-links';
import { useAccount } from '@/context/account';
import { absorbSecondTap } from '@/context/tap-shield';
import { toast } from '@/context/toasts';
import { useFundCategories } from '@/hooks/data/categories';
import type { DraftGuard } from '@/hooks/data/drafts';
import { useAskAboutOtherSide } from '@/hooks/data/other-side';
import { sayRefused } from '@/hooks/data/pending';
import { useSubmit } from '@/hooks/screen/actions';
import { moneyText } from '@/lib/i18n/format';
import type { NamedContent } from '@/lib/sync/writes';
import { bookProblemOf } from './book-rules';
import type { EntryFieldProps } from './field-props';
import { formValuesOf, type EntryFormResult } from './form-values';
import { useWayBack } from './way-back';
import { usePeople } from '@/hooks/data/people';
import { reusableShares } from './split-habit';

export type SavedEntry = EntryFormResult & { content: NamedContent };

interface SavingOptions extends EntryFieldProps {
  isNew: boolean;
  recorded: Entry | undefined;
  draft: DraftGuard;
  /** Answers the entry's id, or nothing if it has only scheduled one. */
  save(entry: SavedEntry): Promise<string | void>;
}

/** Saves the entry and confirms it, since the list may not show it. Then it closes the form or starts the next. */
export function useSaving({ form, fund, isNew, recorded, draft, save }: SavingOptions) {
  const { user, sync } = useAccount();
  const categories = useFundCategories(fund.id).data ?? [];
  const payers = usePeople(fund.id);
  const personOf = personFinder(payers);
  const isOwn = (memberId: string) => personOf(memberId) === personOf(user.id);
  const goBackFrom = useWayBack(isNew);
  const askAboutOtherSide = useAskAboutOtherSide();
  const isClosing = useRef(false);
  const [savedCount, setSavedCount] = useState(0);

  function startNext(saved: EntryContent) {
    const { kind, date, categoryId, memberId, placeId } = saved;
    const shares = reusableShares(saved);
    // A run of payments is seldom one person's, and a guess would credit them to the wrong one.
    const asksWhose = payers.length > 1 && (kind === 'income' || !isOwn(memberId));
    const isPocket = !sync.views.of(fund.id)?.replica.parts.places.some(({ id }) => id === placeId);
    form.reset({
      ...formValuesOf(
        newContent(
          {
            kind,
            date,
            categoryId,
            shares,
            placeId: asksWhose && isPocket && kind === 'expense' ? null : placeId,
          },
          user.id,
        ),
        fund,
      ),
      ...(asksWhose && { memberId: '' }),
      ...(memberId === NO_PERSON && { memberId }),
      isCategoryChosen: false,
    });
    setSavedCount(savedCount + 1);
  }

  function confirm(entryId: string, content: EntryContent) {
    const payer = personOf(content.memberId);
    const amount = moneyText(signedHundredths(content), fund.currency, { signed: true });
    if (content.nature === 'move')
      toast(t('Moved {amount}', { amount: moneyText(content.amount, fund.currency) }));
    else
      toast(
        !payer || isOwn(payer.id) || content.nature === 'opening'
          ? t('Saved {amount}', { amount })
          : t('Saved {amount} for {name}', { amount, name: payer.name }),
        payer && !isOwn(payer.id) && hasSlip(content)
          ? slipAction({ id: entryId, fundId: fund.id })
          : undefined,
      );
    void sync.outbox
      .outcomeFor(entryId)
      .then((outcome) => outcome === 'stuck' && sayRefused(t('Your change was not saved.')));
  }

  const { submit, isBusy, failure } = useSubmit(form, async ({ content, ...result }, andAnother: boolean) => {
    // A key can be pressed again while the form is still sliding away.
    if (isClosing.current) return;
    const categoryName = categories.find(({ id }) => id === content.categoryId)?.name ?? null;
    const payer = personOf(content.memberId);
    // An address can name someone who is not in this fund.
    if (!payer && content.memberId !== NO_PERSON && payers.length > 0 && content.nature === 'ordinary')
      return form.setError('memberId', { message: t('Choose whose payment this is') });
    const memberName = payer?.name ?? '';
    const problem = !result.plan.isUnpaid && bookProblemOf(sync.views.of, fund.id, recorded, content);
    if (problem) return form.setError(problem.field, { message: problem.message });
    const isChanged = recorded && Object.keys(editsBetween(recorded, content)).length > 0;
    const answers = isChanged ? await askAboutOtherSide(recorded, content.date) : {};
    if (!answers) return;
    const entryId = await save({ ...result, content: { ...content, ...answers, categoryName, memberName } });

    if (entryId) confirm(entryId, content);
    absorbSecondTap();
    if (andAnother) return startNext(content);
    isClosing.current = true;
    draft.leave(() => goBackFrom(fund.id));
  });

  return { submit, isBusy, failure, savedCount };
}
