import { Parser } from 'htmlparser2';
import { RowCollector, UnreadableFile, chosenSheet, tidyText, type Cell, type Table } from './table';

type Fields = Map<string, string>;

const HEADINGS = ['Date', 'Amount', 'Currency', 'Payee', 'Memo', 'Cheque number'];
const STATEMENT = /^(CC|INV)?STMTRS$/;

export const isOfx = (text: string): boolean =>
  /^\s*(OFXHEADER|<)/.test(text) && /<OFX>/i.test(text.slice(0, 4000));

function cellsOf(transaction: Fields, statement: Fields): Cell[] {
  const field = (name: string, fields = transaction) => tidyText(fields.get(name) ?? '');
  const amount = field('TRNAMT');
  return [
    field('DTPOSTED').replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3'),
    // OFX groups no thousands, so a lone mark is the decimal one.
    /^[-+]?\d*[.,]?\d+$/.test(amount) ? Number(amount.replace(',', '.')) : amount,
    // Under ORIGCURRENCY the amount has been converted already.
    (transaction.has('CURRENCY') && field('CURSYM')) || field('CURDEF', statement),
    field('NAME'),
    field('MEMO'),
    field('CHECKNUM'),
  ];
}

/** Each account in the file is a sheet. OFX 1 leaves its fields unclosed, which a lenient parser takes. */
export function readOfx(text: string, choice?: string | number | null): Omit<Table, 'encoding'> {
  const accounts = new Map<string, RowCollector>();
  let statement: Fields = new Map();
  let transaction: Fields | undefined;
  let [tag, line, countedTo] = ['', 1, 0];

  function addTransaction(fields: Fields): void {
    const name = tidyText(statement.get('ACCTID') ?? '');
    const collector = accounts.get(name) ?? new RowCollector();
    if (!accounts.has(name)) collector.add(0, HEADINGS);
    accounts.set(name, collector);
    collector.add(line, cellsOf(fields, statement));
  }

  const parser: Parser = new Parser(
    {
      onopentagname(name) {
        tag = name.toUpperCase();
        if (STATEMENT.test(tag)) statement = new Map();
        if (tag === 'STMTTRN') {
          transaction = new Map();
          // Rows are skipped by their line, so in a file that is all one line each takes the next number.
          line += Math.max(1, text.slice(countedTo, parser.startIndex).split('\n').length - 1);
          countedTo = parser.startIndex;
        }
        (transaction ?? statement).set(tag, '');
      },
      ontext(piece) {
        const fields = transaction ?? statement;
        if (tag) fields.set(tag, (fields.get(tag) ?? '') + piece);
      },
      onclosetag(name) {
        tag = '';
        if (name.toUpperCase() !== 'STMTTRN' || !transaction) return;
        addTransaction(transaction);
        transaction = undefined;
      },
    },
    { xmlMode: true },
  );
  parser.end(text);

  const sheets = [...accounts].map(([name, { rows }]) => ({ name, rows }));
  if (sheets.length === 0) throw new UnreadableFile('empty');
  const { name, rows } = chosenSheet(sheets, choice ?? 0);
  return sheets.length > 1
    ? { rows, sheets: [...accounts.keys()], sheet: name, isSigned: true }
    : { rows, sheets: [], sheet: null, isSigned: true };
}
