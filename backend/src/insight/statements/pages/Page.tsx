import {
  currentLanguage,
  dayText,
  displayMoney,
  dotted,
  inLanguage,
  isRightToLeft,
  t,
  type Day,
  type Hundredths,
  type Language,
} from '@fundbook/shared';
import { h, type ComponentChildren, type FunctionComponent } from 'preact';
import { render } from 'preact-render-to-string';
import { stylesWith } from './styles';

export const NOTHING_BUT_STYLES =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";
export const NOT_FOR_ROBOTS = 'noindex, nofollow, noarchive';

export function toHtml<Props extends object>(
  language: Language | undefined,
  page: FunctionComponent<Props>,
  props: Props,
): string {
  return `<!doctype html>${inLanguage(language, () => render(h(page, props)))}`;
}

interface PageProps {
  /** What sort of page it is, such as "Statement". */
  kind: string;
  heading: string;
  /** What it covers. It is repeated at the foot of each printed sheet. */
  about?: string;
  /** Its one main figure, and the day on which the page was made. */
  headline?: { label: string; amount: Hundredths; currency: string; today: Day };
  isVoid?: boolean;
  children?: ComponentChildren;
}

/** The one template: what the app previews, a printer prints and a link shows. It runs and loads nothing. */
export function Page({ kind, heading, about, headline, isVoid, children }: PageProps) {
  const { code, digits } = currentLanguage();
  const title = dotted(heading, kind, about);
  const styles = stylesWith({
    text: title,
    isRightToLeft: isRightToLeft(),
    digits: digits === 'arab' ? 'arabic-indic' : 'decimal',
  });
  return (
    <html lang={code} dir={isRightToLeft() ? 'rtl' : 'ltr'}>
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="content-security-policy" content={NOTHING_BUT_STYLES} />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content={NOT_FOR_ROBOTS} />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: styles }} />
      </head>
      <body>
        <main class={isVoid ? 'void' : undefined}>
          <header>
            <div>
              <p class="kind">{kind}</p>
              <h1>
                <bdi>{heading}</bdi>
              </h1>
              {about && <p>{about}</p>}
            </div>
            {headline && (
              <p class="headline">
                <span class="muted">{headline.label}</span>{' '}
                <strong>{displayMoney(headline.amount, { currency: headline.currency })}</strong>{' '}
                <small>
                  {dotted(
                    t('Amounts in {currency}', { currency: headline.currency }),
                    t('Issued {day}', { day: dayText(headline.today) }),
                  )}
                </small>
              </p>
            )}
          </header>
          {children}
        </main>
      </body>
    </html>
  );
}

export function Signatures({ of }: { of: string[] }) {
  return (
    <section class="signatures">
      {of.map((signer) => (
        <div>
          {signer} <small>{t('Name, signature and date')}</small>
        </div>
      ))}
    </section>
  );
}
