import { magnitude, netOwed, t, type Hundredths } from '@fundbook/shared';
import type { Payer } from '@/components/dues/GridRow';
import { sinceText } from '@/components/dues/wording';
import { Badge, Figure, Inline, Money, Text, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';

/** What a person owes or is owed, over the figures that it comes from. */
export function Standing({
  person,
  account,
  pocket,
  currency,
}: Payer & { pocket: Hundredths; currency: string }) {
  const { arrears, owingSince, charged, paid } = account;
  const hasPocket = pocket !== 0n;
  const debt = hasPocket ? netOwed({ arrears, pocket }) : arrears;
  const inTheirFavour = hasPocket ? t('Is owed') : t('In credit');
  return (
    <Tile hero label={debt < 0n ? inTheirFavour : t('Owes')}>
      <Money
        variant="hero"
        value={magnitude(debt)}
        currency={currency}
        tone={debt > 0n ? 'expense' : 'text'}
      />
      <Inline wrap>
        {owingSince && !hasPocket && (
          <Text tone="secondary">{t('Since {day}', { day: sinceText(account.charges, owingSince) })}</Text>
        )}
        {person.retired && <Badge tone="warning" label={t('Retired|a person')} />}
      </Inline>
      <Inline spread wrap style={{ marginTop: SPACE.tiles }}>
        <Figure label={t('Charged')} value={charged} currency={currency} />
        <Figure atEnd={!hasPocket} label={t('Paid')} value={paid} currency={currency} />
        {hasPocket && (
          <Figure
            atEnd
            label={pocket < 0n ? t('Out of pocket') : t('Holds for the fund')}
            value={magnitude(pocket)}
            currency={currency}
          />
        )}
      </Inline>
    </Tile>
  );
}
