import { FREE_PLAN, LIMITS, counted, type PlanState } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { Badge, Card, Icon, Inline, Text } from '@/components/ui';
import { instantText } from '@/lib/i18n/format';

const FREE = [
  counted(FREE_PLAN.funds, 'active fund'),
  `${counted(FREE_PLAN.members, 'member')} in each fund`,
  counted(FREE_PLAN.publishedListings, 'published service'),
];
const PREMIUM = [
  'Unlimited funds and members',
  'Unlimited published services',
  `Promote a service for ${LIMITS.promotionDays} days at a time`,
];

interface TierProps {
  name: string;
  features: string[];
  isCurrent: boolean;
  children?: ReactNode;
}

function Tier({ name, features, isCurrent, children }: TierProps) {
  return (
    <Card role="group" aria-label={name}>
      <Inline spread wrap>
        <Text variant="sheetTitle" role="heading" aria-level={2}>
          {name}
        </Text>
        {isCurrent && <Badge label="Your plan" />}
      </Inline>
      {features.map((feature) => (
        <Inline key={feature}>
          <Icon name="check" size={14} tone="income" />
          <Text style={{ flex: 1 }}>{feature}</Text>
        </Inline>
      ))}
      {children}
    </Card>
  );
}

export function Tiers({ plan, premiumUntil }: PlanState) {
  const isPremium = plan === 'premium';
  return (
    <>
      <Tier name="Free" features={FREE} isCurrent={!isPremium} />
      <Tier name="Premium" features={PREMIUM} isCurrent={isPremium}>
        <Text variant="meta">
          {premiumUntil && `${isPremium ? 'Yours until' : 'Ended on'} ${instantText(premiumUntil)}. `}
          It does not renew by itself, and nothing is locked or deleted when it ends.
        </Text>
      </Tier>
    </>
  );
}
