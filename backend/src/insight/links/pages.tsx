import { shownName, t } from '@fundbook/shared';
import { renderSVG } from 'uqr';
import type { FundSummary } from '../statements/fund-figures';
import { Page } from '../statements/pages/Page';
import { Summary } from '../statements/pages/Summary';

export function YearSummary({
  summary,
  yearsBack,
  hasEarlier,
}: {
  summary: FundSummary;
  yearsBack: number;
  hasEarlier: boolean;
}) {
  return (
    <Summary summary={summary}>
      <nav>
        {hasEarlier && <a href={`?yearsBack=${yearsBack + 1}`}>{t('Earlier year')}</a>}
        {yearsBack > 0 && <a href={`?yearsBack=${yearsBack - 1}`}>{t('Later year')}</a>}
      </nav>
    </Summary>
  );
}

export function Poster({
  fundName,
  personName,
  address,
}: {
  fundName: string;
  personName: string | undefined;
  address: string;
}) {
  const code = renderSVG(address, { ecc: 'M', border: 4 });
  return (
    <Page
      kind={t('Statement|the title of a printed page')}
      heading={personName ? shownName(personName) : fundName}
      about={personName && fundName}
    >
      <section class="poster">
        <p>
          {personName ? t('Scan to see your charges and payments') : t('Scan to see where the money went')}
        </p>
        <div role="img" aria-label={t('QR code')} dangerouslySetInnerHTML={{ __html: code }} />
        <bdi dir="ltr">{address}</bdi>
        <small>
          {personName
            ? t('Keep this to yourself: whoever has it can read your statement.')
            : t('It is always up to date, and needs no account.')}
        </small>
      </section>
    </Page>
  );
}

export function Unavailable({ message }: { message: string }) {
  return (
    <Page kind="Fundbook" heading={t('This page cannot be shown')}>
      <p class="note">{message}</p>
    </Page>
  );
}
