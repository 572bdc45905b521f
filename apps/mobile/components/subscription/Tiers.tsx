import { FREE_PLAN, LIMITS, msg, t, type Phrase, type PlanState } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { Badge, Card, Icon, Inline, Text } from '@/components/ui';
import { instantText } from '@/lib/i18n/format';

const FREE = [
  msg('{count, plural, one {# active fund} other {# active funds}}', { count: FREE_PLAN.funds }),
  msg('{count, plural, one {# member} other {# members}} in each fund', { count: FREE_PLAN.members }),
  msg('{count, plural, one {# published service} other {# published services}}', {
    count: FREE_PLAN.publishedListings,
  }),
];
const PREMIUM = [
  msg('Unlimited funds and members'),
  msg('Unlimited published services'),
  msg('Promote a service for {days} days at a time', { days: LIMITS.promotionDays }),
];

interface TierProps {
  name: string;
  features: Phrase[];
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
        {isCurrent && <Badge label={t('Your plan')} />}
      </Inline>
      {features.map((feature) => (
        <Inline key={feature()}>
          <Icon name="check" size={14} tone="income" />
          <Text style={{ flex: 1 }}>{feature()}</Text>
        </Inline>
      ))}
      {children}
    </Card>
  );
}

export function Tiers({ plan, premiumUntil }: PlanState) {
  const isPremium = plan === 'premium';
  const time = premiumUntil && instantText(premiumUntil);
  return (
    <>
      <Tier name={t('Free')} features={FREE} isCurrent={!isPremium} />
      <Tier name={t('Premium')} features={PREMIUM} isCurrent={isPremium}>
        {time && (
          <Text variant="meta">
            {isPremium ? t('Yours until {time}.', { time }) : t('Ended on {time}.', { time })}
          </Text>
        )}
        <Text variant="meta">
          {t('It does not renew by itself, and nothing is locked or deleted when it ends.')}
        </Text>
      </Tier>
    </>
  );
}
