import { t, type ChargeEvent, type DuesEvent } from '@fundbook/shared';
import { planTermsText } from '@/components/dues/wording';
import { fromTo } from '@/components/entry-facts/wording';
import { dayText, dotted, moneyText, rangeText } from '@/lib/i18n/format';
import { whoText } from './people';
import type { Setting, Tellers, Telling } from './telling';

function tellDues(sentence: string, event: DuesEvent, setting: Setting): Telling {
  const { plan, rate, count } = event;
  const previous = event.previous ?? plan;
  const rateText =
    rate &&
    dotted(
      t('{amount} each', { amount: moneyText(rate.amount) }),
      rate.from && rangeText({ from: rate.from }),
    );
  return {
    icon: 'calendar',
    sentence,
    details: [
      dotted(plan.name, planTermsText(plan)),
      ...fromTo(t('Name'), previous.name, plan.name),
      ...fromTo(t('Due'), planTermsText(previous), planTermsText(plan)),
      ...(count > 0 ? [dotted(t('Rates of {names}', { names: whoText(event, setting) }), rateText)] : []),
    ],
  };
}

function tellCharge(sentence: string, event: ChargeEvent, setting: Setting): Telling {
  const { label, date, total } = event.charge;
  const previous = event.previous ?? event.charge;
  return {
    icon: 'file-text-o',
    sentence,
    details: [
      dotted(label, dayText(date), t('{amount} in all', { amount: moneyText(total) })),
      ...fromTo(t('Name'), previous.label, label),
      ...fromTo(t('Date'), dayText(previous.date), dayText(date)),
      ...fromTo(t('Total'), moneyText(previous.total), moneyText(total)),
      ...(event.count > 0 ? [whoText(event, setting)] : []),
    ],
  };
}

export const DUES_TELLERS: Tellers<(DuesEvent | ChargeEvent)['type']> = {
  dues_added: (event, setting) =>
    tellDues(t('{actor} set up dues', { actor: setting.actor }), event, setting),
  dues_changed: (event, setting) =>
    tellDues(t('{actor} changed dues', { actor: setting.actor }), event, setting),
  dues_deleted: (event, setting) =>
    tellDues(t('{actor} deleted dues', { actor: setting.actor }), event, setting),
  charge_added(event, setting) {
    const { actor } = setting;
    const isWaiver = event.charge.total.startsWith('-');
    return tellCharge(
      isWaiver ? t('{actor} waived an amount', { actor }) : t('{actor} added a charge', { actor }),
      event,
      setting,
    );
  },
  charge_changed: (event, setting) =>
    tellCharge(t('{actor} changed a charge', { actor: setting.actor }), event, setting),
  charge_deleted: (event, setting) =>
    tellCharge(t('{actor} deleted a charge', { actor: setting.actor }), event, setting),
};
