import { t, type FundStatus } from '@fundbook/shared';
import { fromTo } from '@/components/entry-facts/wording';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { dotted, monthName } from '@/lib/i18n/format';
import type { Tellers, TypesOf } from './telling';

function changeSentence(before: FundStatus, now: FundStatus, actor: string): string {
  if (before === now) return t('{actor} changed the fund', { actor });
  return now === 'archived'
    ? t('{actor} archived the fund', { actor })
    : t('{actor} unarchived the fund', { actor });
}

export const FUND_TELLERS: Tellers<TypesOf<'fund'>> = {
  fund_created: ({ fund }, { actor }) => ({
    icon: 'book',
    sentence: t('{actor} created the fund', { actor }),
    details: [dotted(fund.name, FUND_TYPE_LOOKS[fund.type].label, fund.currency)],
  }),
  fund_changed({ fund, previous }, { actor }) {
    const before = previous ?? fund;
    return {
      icon: 'book',
      sentence: changeSentence(before.status, fund.status, actor),
      details: [
        ...fromTo(t('Name'), before.name, fund.name),
        ...fromTo(t('Type'), FUND_TYPE_LOOKS[before.type].label, FUND_TYPE_LOOKS[fund.type].label),
        ...fromTo(t('Currency'), before.currency, fund.currency),
        ...fromTo(
          t('Financial year starts in'),
          monthName(before.yearStartMonth),
          monthName(fund.yearStartMonth),
        ),
        ...fromTo(t('Description'), before.description, fund.description),
      ],
    };
  },
};
