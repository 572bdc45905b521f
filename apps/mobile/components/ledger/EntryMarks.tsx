import { numberText, t } from '@fundbook/shared';
import { signedAmount } from '@/components/entry-facts/wording';
import { Icon, Inline, Money, Text, type TextProps } from '@/components/ui';
import type { ShownEntry } from '@/lib/sync/overlay';

export function ReceiptMark({ entry }: { entry: ShownEntry }) {
  const count = entry.receipts.length + (entry.queuedReceipts ?? 0);
  if (count === 0) return null;
  return (
    <Inline
      gap="hair"
      role="img"
      aria-label={t('{count, plural, one {# receipt} other {# receipts}}', { count })}
    >
      <Icon name="paperclip" size={14} tone="muted" />
      {count > 1 && <Text variant="meta">{numberText(count)}</Text>}
    </Inline>
  );
}

export function ReconciledMark({ entry }: { entry: ShownEntry }) {
  if (!entry.reconciliationId) return null;
  return (
    <Inline role="img" aria-label={t('Reconciled')}>
      <Icon name="check-circle" size={13} tone="muted" />
    </Inline>
  );
}

interface EntryAmountProps extends Pick<TextProps, 'variant'> {
  entry: ShownEntry;
  currency: string;
}

export function EntryAmount({ entry, ...props }: EntryAmountProps) {
  const tone = entry.isWaiting || entry.deleted || entry.nature !== 'ordinary' ? 'secondary' : undefined;
  return <Money {...props} atEnd signed value={signedAmount(entry)} tone={tone} />;
}
