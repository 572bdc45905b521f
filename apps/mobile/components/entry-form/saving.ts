import { newContent, signedHundredths, t, type EntryContent } from '@fundbook/shared';
import { useRef, useState } from 'react';
import { useAccount } from '@/context/account';
import { absorbSecondTap } from '@/context/tap-shield';
import { toast } from '@/context/toasts';
import { useFundCategories } from '@/hooks/data/categories';
import type { DraftGuard } from '@/hooks/data/drafts';
import { sayRefused } from '@/hooks/data/pending';
import { useSubmit } from '@/hooks/screen/actions';
import { moneyText } from '@/lib/i18n/format';
import type { NamedContent } from '@/lib/sync/writes';
import type { EntryFieldProps } from './field-props';
import { formValuesOf, type EntryFormResult } from './form-values';
import { usePayers } from './MemberField';
import { useWayBack } from './way-back';

export type SavedEntry = EntryFormResult & { content: NamedContent };

interface SavingOptions extends EntryFieldProps {
  isNew: boolean;
  draft: DraftGuard;
  /** Answers the entry's id. */
  save(entry: SavedEntry): Promise<string>;
}

/** Saves the entry and confirms it, since the list may not show it. Then it closes the form or starts the next. */
export function useSaving({ form, fund, isNew, draft, save }: SavingOptions) {
  const { user, sync } = useAccount();
  const categories = useFundCategories(fund.id).data ?? [];
  const payers = usePayers({ form, fund });
  const goBackFrom = useWayBack(isNew);
  const isClosing = useRef(false);
  const [savedCount, setSavedCount] = useState(0);

  function startNext({ kind, date, categoryId, memberId }: EntryContent) {
    // A run of payments is seldom one person's, and a guess would credit them to the wrong one.
    const asksWhose = payers.length > 1 && (kind === 'income' || memberId !== user.id);
    form.reset({
      ...formValuesOf(newContent({ kind, date, categoryId }, user.id), fund),
      ...(asksWhose && { memberId: '' }),
      isCategoryChosen: false,
    });
    setSavedCount(savedCount + 1);
  }

  const { submit, failure } = useSubmit(form, async ({ content, ...result }, andAnother: boolean) => {
    // A key can be pressed again while the form is still sliding away.
    if (isClosing.current) return;
    const categoryName = categories.find(({ id }) => id === content.categoryId)?.name ?? null;
    const payer = payers.find(({ userId }) => userId === content.memberId);
    // An address can name someone who is not in this fund.
    if (!payer && payers.length > 0)
      return form.setError('memberId', { message: t('Choose whose payment this is') });
    const memberName = payer?.displayName ?? user.displayName ?? '';
    const entryId = await save({ ...result, content: { ...content, categoryName, memberName } });

    const amount = moneyText(signedHundredths(content), fund.currency, { signed: true });
    toast(
      content.memberId === user.id
        ? t('Saved {amount}', { amount })
        : t('Saved {amount} for {name}', { amount, name: memberName }),
    );
    void sync.outbox
      .outcomeFor(entryId)
      .then((outcome) => outcome === 'stuck' && sayRefused(t('Your change was not saved.')));
    absorbSecondTap();
    if (andAnother) return startNext(content);
    isClosing.current = true;
    draft.leave(() => goBackFrom(fund.id));
  });

  return { submit, failure, savedCount };
}
