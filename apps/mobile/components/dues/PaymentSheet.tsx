import {
  LIMITS,
  duesCategoryIds,
  isPayment,
  newContent,
  nextInstalment,
  sumOf,
  t,
  toAmount,
  toHundredths,
  type DuesAccount,
  type Hundredths,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { slipAction } from '@/components/ledger/slip-links';
import {
  Banner,
  Button,
  Failure,
  Inline,
  Money,
  MoneyInput,
  Segments,
  Sheet,
  Text,
  typedAmountField,
  typedDecimal,
} from '@/components/ui';
import { TYPE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { absorbSecondTap } from '@/context/tap-shield';
import { toast } from '@/context/toasts';
import { useDuesCategories } from '@/hooks/data/dues';
import { useFundView } from '@/hooks/data/fund-view';
import { sayRefused } from '@/hooks/data/pending';
import { useSubmit } from '@/hooks/screen/actions';
import { useToday } from '@/hooks/screen/today';
import { dotted, moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { FundView } from '@/lib/sync/overlay';
import type { Payer } from './GridRow';
import { openPerson } from './links';
import { PaymentTerms, paymentTermsSchema } from './PaymentTerms';
import { SomeAtATime } from './PersonSearch';
import { standingText } from './wording';

const allOwed = (account: DuesAccount) => (account.arrears > 0n ? account.arrears : nextInstalment(account));

/** The category and the place of the latest payment. */
function usualTerms(view: FundView | undefined) {
  const categoryIds = duesCategoryIds(view?.replica.parts.categories ?? []);
  const latest = view?.entries.find((entry) => isPayment(entry, categoryIds));
  const places = view?.replica.parts.places.filter(({ retired }) => !retired) ?? [];
  const place = places.find(({ id }) => id === latest?.placeId) ?? places[0];
  return { categoryId: latest?.categoryId ?? categoryIds[0] ?? '', placeId: place?.id ?? '' };
}

interface PaymentSheetProps {
  fund: ShownFund;
  payers: Payer[];
  /** For one payer. By default it is all that they owe. */
  amount?: Hundredths | undefined;
  linksToPerson?: boolean;
  onSaved?(): void;
  onClose(): void;
}

/** Records the dues of one person or of several, through the queue, so also offline. */
export function PaymentSheet({ fund, amount, linksToPerson, onSaved, onClose, ...props }: PaymentSheetProps) {
  // As they were when the sheet opened: what is saved must be what the user read.
  const [payers] = useState(props.payers);
  const { currency } = fund;
  const { user, sync } = useAccount();
  const categories = useDuesCategories(fund.id);
  const view = useFundView(fund.id);
  const [isOldestOnly, setIsOldestOnly] = useState(false);
  const sole = payers.length === 1 ? payers[0] : undefined;
  const suggested = payers
    .map(({ person, account }) => ({
      person,
      amount: amount ?? (isOldestOnly ? nextInstalment : allOwed)(account),
    }))
    .filter((payment) => payment.amount > 0n);
  const total = sumOf(suggested.map((payment) => payment.amount));

  const form = useForm({
    resolver: zodResolver(
      paymentTermsSchema(view).safeExtend({ amount: sole ? typedAmountField(currency) : z.string() }),
    ),
    defaultValues: {
      amount: total ? typedDecimal(toAmount(total)) : '',
      date: useToday(),
      ...usualTerms(view),
    },
  });
  const { submit, failure } = useSubmit(form, async ({ amount: typed, beforeOpening, ...terms }) => {
    const payments = sole ? [{ person: sole.person, amount: toHundredths(typed) }] : suggested;
    const categoryName = categories.find(({ id }) => id === terms.categoryId)?.name ?? null;
    const contents = payments.map(({ person, amount }) => ({
      ...newContent({ ...terms, kind: 'income', amount: toAmount(amount) }, person.id),
      categoryName,
      beforeOpening,
      memberName: person.name,
    }));
    const [first] = await sync.outbox.addEntries(
      fund,
      { id: user.id, name: user.displayName ?? '' },
      contents,
    );
    const sum = moneyText(sumOf(payments.map((payment) => payment.amount)), currency, { signed: true });
    toast(
      sole
        ? t('Saved {amount} for {name}', { amount: sum, name: sole.person.name })
        : t('Saved {amount}', { amount: sum }),
      sole && first && slipAction(first),
    );
    void sync.outbox
      .outcomeFor(first?.id ?? '')
      .then((outcome) => outcome === 'stuck' && sayRefused(t('Your change was not saved.')));
    absorbSecondTap();
    onSaved?.();
    onClose();
  });

  const most = LIMITS.entriesTogether;
  const obstacle =
    (categories.length === 0 && t('No category counts as dues. The owner can mark one under Categories.')) ||
    (payers.length > most && t('Record at most {most, number} payments at once.', { most })) ||
    (!sole && suggested.length === 0 && t('These people have nothing left to pay.'));
  const title = sole
    ? t('Payment from {name}', { name: sole.person.name })
    : t('{count, plural, one {# payment} other {# payments}}', { count: suggested.length });
  if (obstacle)
    return (
      <Sheet {...{ title, onClose }}>
        <Banner tone="warning" message={obstacle} />
      </Sheet>
    );

  return (
    <Sheet {...{ title, onClose }}>
      {sole ? (
        <>
          <Text tone="secondary">
            {dotted(standingText(sole.account, currency), categories.length === 1 && categories[0]?.name)}
          </Text>
          <MoneyInput
            control={form.control}
            name="amount"
            label={t('Amount')}
            currency={currency}
            selectTextOnFocus
            onSubmitEditing={() => submit()}
            style={TYPE.figure}
          />
        </>
      ) : (
        <>
          <Money variant="hero" signed value={total} currency={currency} />
          {payers.some(({ account }) => allOwed(account) !== nextInstalment(account)) && (
            <Segments
              label={t('Amount')}
              options={[
                { value: false, label: t('All they owe') },
                { value: true, label: t('Oldest charge only') },
              ]}
              value={isOldestOnly}
              onChange={setIsOldestOnly}
            />
          )}
        </>
      )}
      <FormProvider {...form}>
        <PaymentTerms fundId={fund.id} />
      </FormProvider>
      <Failure message={failure} />
      <Button label={t('Save')} onPress={submit} />
      {sole && linksToPerson && (
        <Button
          kind="link"
          label={t('Charges and payments')}
          onPress={() => {
            onClose();
            openPerson(fund.id, sole.person.id);
          }}
        />
      )}
      {!sole && (
        <SomeAtATime items={suggested}>
          {({ person, amount }) => (
            <Inline key={person.id} spread>
              <Text numberOfLines={1} style={{ flex: 1 }}>
                {person.name}
              </Text>
              <Money atEnd variant="label" value={amount} currency={currency} />
            </Inline>
          )}
        </SomeAtATime>
      )}
    </Sheet>
  );
}
