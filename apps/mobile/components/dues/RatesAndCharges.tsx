import {
  may,
  ratesOn,
  sumOf,
  t,
  toHundredths,
  ungroupedLines,
  type ChargeLine,
  type FundPlan,
} from '@fundbook/shared';
import { router } from 'expo-router';
import {
  Button,
  Card,
  Chip,
  Column,
  Empty,
  Icon,
  Inline,
  Money,
  Row,
  Screen,
  SectionLabel,
  Text,
  figuresAtEnd,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useChargeSources } from '@/hooks/data/dues';
import { useNameOf, type NameOf } from '@/hooks/data/people';
import { useToday } from '@/hooks/screen/today';
import { dayText, dotted, moneyText, rangeText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { CHARGE_TITLES } from './ChargeForm';
import { CHARGE_KINDS, gridAddress, openNewCharge, openNewPlan, openRates } from './links';
import { SomeAtATime } from './PersonSearch';
import { peopleCount, planTermsText } from './wording';

/** "Flat 4: $350.00", or "24 people · $300.00 – $420.00". */
function linesText(lines: ChargeLine[], currency: string, nameOf: NameOf): string {
  if (lines.length <= 2)
    return dotted(
      ...lines.map(({ personId, amount }) =>
        t('{name}: {amount}', { name: nameOf(personId), amount: moneyText(amount, currency) }),
      ),
    );
  const amounts = [...new Set(lines.map(({ amount }) => amount))]
    .map(toHundredths)
    .sort((a, b) => Number(a - b));
  const [from, to] = [moneyText(amounts[0] ?? 0n, currency), moneyText(amounts.at(-1) ?? 0n, currency)];
  return dotted(
    peopleCount(lines.length),
    from === to ? t('{amount} each', { amount: from }) : t('{from} – {to}', { from, to }),
  );
}

function PlanCard({ fund, plan }: { fund: ShownFund; plan: FundPlan }) {
  const nameOf = useNameOf(fund.id);
  const today = useToday();
  const mayChange = may('changeDues', fund);
  const rates = ungroupedLines(plan.rates).map((rate) => ({ ...rate, day: rate.from ?? plan.startsOn }));
  const inForce = ratesOn(rates, today > plan.startsOn ? today : plan.startsOn);
  const hasEnded = (plan.endsOn ?? today) < today;
  return (
    <Card flush role="group" aria-label={plan.name}>
      <Row
        title={plan.name}
        detail={planTermsText(plan)}
        end={
          !hasEnded && (
            <Column gap="hair" style={figuresAtEnd}>
              <Money atEnd value={sumOf([...inForce.values()].map(toHundredths))} currency={fund.currency} />
              <Text variant="meta">{t('each period')}</Text>
            </Column>
          )
        }
      />
      {[...new Set(rates.map(({ day }) => day))].sort().map((from) => (
        <Row
          key={from}
          start={<Icon name="calendar-o" tone="muted" />}
          title={rangeText({ from })}
          detail={linesText(
            rates.filter(({ day }) => day === from),
            fund.currency,
            nameOf,
          )}
          end={mayChange && <Icon name="angle-right" tone="muted" />}
          onPress={mayChange ? () => openRates(fund.id, plan.id, { from }) : undefined}
        />
      ))}
      {mayChange && (
        <Inline spread wrap style={{ paddingHorizontal: SPACE.gutter }}>
          <Button
            kind="link"
            icon="line-chart"
            label={t('Change rates')}
            onPress={() => openRates(fund.id, plan.id)}
          />
          <Button
            kind="link"
            icon="pencil"
            label={t('Edit dues')}
            onPress={() => router.push(`/fund/${fund.id}/dues/${plan.id}`)}
          />
        </Inline>
      )}
    </Card>
  );
}

/** All that a fund charges. Every member reads it, and the owner changes it. */
export function RatesAndCharges({ fund }: { fund: ShownFund }) {
  const { duesPlans, charges } = useChargeSources(fund.id);
  const nameOf = useNameOf(fund.id);
  const mayChange = may('changeDues', fund);
  return (
    <Screen title={t('Rates and charges')} parent={gridAddress(fund.id)}>
      <SectionLabel
        end={
          mayChange && (
            <Button kind="link" icon="plus" label={t('Set up dues')} onPress={() => openNewPlan(fund.id)} />
          )
        }
      >
        {t('Dues')}
      </SectionLabel>
      {duesPlans.map((plan) => (
        <PlanCard key={plan.id} {...{ fund, plan }} />
      ))}
      {duesPlans.length === 0 && <Empty message={t('No regular dues.')} />}

      <SectionLabel>{t('One-off charges')}</SectionLabel>
      {mayChange && (
        <Inline wrap>
          {CHARGE_KINDS.map((kind) => (
            <Chip
              key={kind}
              acts
              icon="plus"
              label={CHARGE_TITLES[kind]}
              onPress={() => openNewCharge(fund.id, kind)}
            />
          ))}
        </Inline>
      )}
      {charges.length === 0 ? (
        <Empty message={t('No levies, debts brought forward or waivers.')} />
      ) : (
        <Card flush>
          <SomeAtATime items={charges}>
            {({ id, label, date, lines }) => (
              <Row
                key={id}
                title={label}
                detail={dotted(dayText(date), linesText(ungroupedLines(lines), fund.currency, nameOf))}
                end={
                  <Column style={figuresAtEnd}>
                    <Money
                      atEnd
                      tone="text"
                      value={sumOf(
                        lines.map(({ amount, personIds }) => toHundredths(amount) * BigInt(personIds.length)),
                      )}
                      currency={fund.currency}
                    />
                  </Column>
                }
                onPress={mayChange ? () => router.push(`/fund/${fund.id}/charge/${id}`) : undefined}
              />
            )}
          </SomeAtATime>
        </Card>
      )}
    </Screen>
  );
}
