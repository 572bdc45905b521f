import {
  displayMoney,
  inLanguage,
  numberText,
  sumOf,
  t,
  type Hundredths,
  type Language,
} from '@fundbook/shared';
import { setImmediate } from 'node:timers/promises';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';

/** An entry's number, as its slip and the statements give it. */
export const entryNumberText = (number: number) => numberText(number, { useGrouping: false });

export interface RenderedRows {
  __html: string;
}

const ROWS_PER_PIECE = 50;

/** For a long table. Other requests get their turn between pieces. */
export async function renderRows(
  language: Language | undefined,
  rows: Iterator<VNode, void>,
): Promise<RenderedRows> {
  const pieces: string[] = [];
  for (;;) {
    const piece = inLanguage(language, () =>
      render(<>{Array.from({ length: ROWS_PER_PIECE }, () => rows.next().value)}</>),
    );
    if (!piece) return { __html: pieces.join('') };
    pieces.push(piece);
    await setImmediate();
  }
}

interface TableProps {
  title: string;
  /** The headings over its figures. */
  figures: string[];
  /** Its rows are one of these two. */
  children?: ComponentChildren;
  rendered?: RenderedRows | undefined;
}

const figureHeadings = (titles: string[]) =>
  titles.map((title) => (
    <th scope="col" class="figure">
      {title}
    </th>
  ));

function Table({
  title,
  headings,
  children,
  rendered,
}: Omit<TableProps, 'figures'> & { headings: ComponentChildren }) {
  return (
    <div class="scrolls" role="group" aria-label={title} tabindex={0}>
      <table aria-label={title}>
        <thead>
          <tr>{headings}</tr>
        </thead>
        <tbody dangerouslySetInnerHTML={rendered}>{children}</tbody>
      </table>
    </div>
  );
}

/** A table of labels and figures. Its title is its first heading, and so is repeated on each sheet. */
export function FigureTable({ title, figures, children }: TableProps) {
  const headings = [
    <th scope="col" class="title">
      {title}
    </th>,
    figureHeadings(figures),
  ];
  return (
    <section class="periods">
      <Table {...{ title, headings }}>{children}</Table>
    </section>
  );
}

/** A table whose rows are `dated`. */
export function DatedTable({ title, figures, ...rows }: TableProps) {
  const headings = [
    <th scope="col" class="short">
      {t('Date')}
    </th>,
    <th scope="col" class="short roomy">
      {t('No.|short for number')}
    </th>,
    <th scope="col">{t('Details')}</th>,
    figureHeadings(figures),
  ];
  return (
    <section>
      <h2>{title}</h2>
      <Table {...{ title, headings }} {...rows} />
    </section>
  );
}

interface RowProps {
  dated?: { day?: string; number?: number | undefined };
  label: string;
  /** Grey lines under the label. */
  details?: (string | null | undefined | false)[];
  /** An undefined one leaves its cell empty. */
  figures: (Hundredths | undefined)[];
  isTotal?: boolean;
}

export function Row({ dated, label, details = [], figures, isTotal }: RowProps) {
  return (
    <tr class={isTotal ? 'total' : undefined}>
      {dated && [
        <td class="short">{dated.day}</td>,
        <td class="short roomy muted">{dated.number && entryNumberText(dated.number)}</td>,
      ]}
      <th scope="row">
        <bdi>{label}</bdi>
        {details.map(
          (detail) =>
            detail && (
              <small>
                {' '}
                <bdi>{detail}</bdi>
              </small>
            ),
        )}
      </th>
      {figures.map((figure) => (
        <td class="figure">{figure !== undefined && displayMoney(figure)}</td>
      ))}
    </tr>
  );
}

/** A signed amount as two columns, of which one is empty. */
export const inTwoColumns = (amount: Hundredths) =>
  amount < 0n ? [undefined, -amount] : [amount, undefined];

/** The sums of those two columns. */
export function columnSums(amounts: Hundredths[]): Hundredths[] {
  return [sumOf(amounts.filter((amount) => amount > 0n)), -sumOf(amounts.filter((amount) => amount < 0n))];
}
