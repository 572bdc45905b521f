import { t, type Member } from '@fundbook/shared';
import { Badge, Icon, Inline, Money, Row, Text } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/labels';
import { hundredthsOf } from '@/lib/i18n/format';
import { Initial } from './Initial';

interface MemberRowProps {
  member: Member;
  name: string;
  currency: string;
  /** What they owe or are owed, in place of their payments. */
  standing: string | undefined;
  onPress(): void;
}

export function MemberRow({ member, name, currency, standing, onPress }: MemberRowProps) {
  const [paidIn, paidOut] = [hundredthsOf(member.paidIn), -hundredthsOf(member.paidOut)];
  return (
    <Row
      testID="member-row"
      title={name}
      titleLines={5}
      onPress={onPress}
      start={<Initial name={member.displayName} />}
      detail={
        standing ?? (
          <Inline wrap>
            {paidIn !== 0n && <Money signed variant="meta" value={paidIn} currency={currency} />}
            {paidOut !== 0n && <Money signed variant="meta" value={paidOut} currency={currency} />}
            {paidIn === 0n && paidOut === 0n && <Text variant="meta">{t('No payments')}</Text>}
          </Inline>
        )
      }
      end={
        <Inline gap="cards">
          {!member.leftAt && <Badge label={ROLE_LABELS[member.role]} />}
          <Icon name="ellipsis-v" tone="muted" />
        </Inline>
      }
    />
  );
}
