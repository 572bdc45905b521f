import { ROW_STATUSES, counted, type Import, type ImportedRow, type ReadingPatch } from '@fundbook/shared';
import { printable } from '../installation';

const optionName = (field: string) => `--${field.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;

/** Counted from 1, as people count them. */
const columnsText = (columns: ReadingPatch['columns'] = {}) =>
  Object.entries(columns)
    .map(([role, index]) => `${role}=${typeof index === 'number' ? index + 1 : 'none'}`)
    .join();

function rowText({
  line,
  status,
  date,
  kind,
  amount,
  beneficiary,
  note,
  categoryName,
  memberName,
  text,
  reason,
}: ImportedRow): string {
  const money = amount && `${kind === 'expense' ? '-' : '+'}${amount}`.padStart(12);
  const parts = [
    String(line).padStart(6),
    status.padEnd(10),
    date,
    money,
    beneficiary,
    categoryName,
    memberName,
    note,
    text,
    reason && `(${reason})`,
  ];
  return parts.filter(Boolean).join('  ');
}

export function previewText(preview: Import, rows: ImportedRow[]): string {
  const { reading, counts, adding, makes, runningBalance, questions } = preview;
  const columns = Object.fromEntries(Object.entries(reading.columns).filter(([, index]) => index !== null));
  const optionFor = ({ columns: chosen, ...answer }: ReadingPatch) =>
    chosen
      ? `--columns ${columnsText({ ...columns, ...chosen })}`
      : Object.entries(answer)
          .map(([field, value]) => `${optionName(field)} ${value}`)
          .join(' ');
  const lines = [
    ...rows.map(rowText),
    `Rows: ${ROW_STATUSES.map((status) => `${counts[status]} ${status}`).join(', ')}`,
    `Columns: ${columnsText(columns)}`,
    preview.sheets.length > 1 && `Sheet: ${reading.sheet}, of ${preview.sheets.join(', ')}`,
    ...Object.entries(makes).map(
      ([things, names]) => names.length > 0 && `New ${things}: ${names.join(', ')}`,
    ),
    runningBalance &&
      `On ${runningBalance.date} the file's balance is ${runningBalance.inFile}, and the books' would be ${runningBalance.inBooks}.`,
    `With ${counted(adding.count, 'entry', 'entries')} more, the balance is ${preview.balanceAfter} ${preview.currency}.`,
    ...questions.flatMap(({ about, message, choices }) => [
      message,
      ...(choices.length > 0
        ? choices.map(({ label, answer }) => `  ${label}: ${optionFor(answer)}`)
        : [`  Answer with ${optionName(about)}.`]),
    ]),
    counts.unreadable > 0 && 'Leave unreadable rows out with --skip-lines or --skip-unreadable.',
  ];
  return lines.flatMap((line) => (line ? printable(line) : [])).join('\n');
}
