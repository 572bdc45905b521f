import {
  DECIMAL_MARKS,
  IMPORT_LIMITS,
  calendarText,
  dayText,
  msg,
  t,
  type ImportQuestion,
  type Phrase,
} from '@fundbook/shared';
import { Refusal, invalidField } from '../../common/errors';
import type { FileFault } from './cells/table';
import type { Doubt } from './reading/doubts';
import type { Reason } from './reading/file-row';

const tooLarge = (message: Phrase) => new Refusal('too_large', message);

export function refusalOf(fault: FileFault): Refusal {
  switch (fault) {
    case 'empty':
      return invalidField('file', msg('This file has no rows to import.'));
    case 'damaged':
      return invalidField(
        'file',
        msg('This is no XLSX workbook, or it is damaged. Save it again as XLSX or CSV.'),
      );
    case 'otherFormat':
      return new Refusal(
        'unsupported_type',
        msg('Fundbook reads CSV, TSV, XLSX and OFX. Download or save this file as one of those.'),
      );
    case 'oldWorkbook':
      return new Refusal(
        'unsupported_type',
        msg('This is an old XLS workbook, or has a password. Save it as XLSX or CSV, with no password.'),
      );
    case 'noSuchSheet':
      return invalidField('sheet', msg('This file has no such sheet'));
    case 'noSuchEncoding':
      return invalidField('encoding', msg('Choose an encoding, such as utf-8 or windows-1256'));
    case 'tooManyRows':
      return tooLarge(
        msg('A file can have at most {most, number} rows. Split it, and import each part.', {
          most: IMPORT_LIMITS.rows,
        }),
      );
    case 'tooManyColumns':
      return tooLarge(
        msg('A file can have at most {most, number} columns.', { most: IMPORT_LIMITS.columns }),
      );
    case 'unpacksTooLarge':
      return tooLarge(
        msg('A workbook can be at most {size} MB when unpacked. Save the sheet as CSV.', {
          size: IMPORT_LIMITS.unpackedBytes / 2 ** 20,
        }),
      );
    case 'tooHeavy':
      return tooLarge(
        msg(
          'This file has too many cells to read. Keep it to one sheet of at most {rows, number} rows, with only the columns that you need.',
          { rows: IMPORT_LIMITS.rows },
        ),
      );
  }
}

export function reasonText({ code, value = '', day = '' }: Reason, currency: string): string {
  const texts: Record<Reason['code'], Phrase> = {
    empty: msg('An empty row.'),
    title: msg('A title or a remark.'),
    heading: msg('The headings again.'),
    total: msg('A total or a closing balance.'),
    zero: msg('No money moved.'),
    unsettled: msg('Its status is “{value}”, so no money moved.', { value }),
    carried: msg('A balance brought forward from earlier entries.'),
    hasOpening: msg('This place already has a starting balance.'),
    byUser: msg('You left it out.'),
    noDate: msg('It has no date.'),
    badDate: msg('“{value}” is not a date like the others.', { value }),
    noAmount: msg('It has no amount.'),
    badAmount: msg('“{value}” is not an amount like the others.', { value }),
    tooFine: msg('The amount “{value}” has more than 2 decimals.', { value }),
    tooLarge: msg('The amount “{value}” is too large.', { value }),
    twoAmounts: msg('It has an amount under both income and expense.'),
    badKind: value
      ? msg('“{value}” is neither income nor expense.', { value })
      : msg('It does not say whether it is income or expense.'),
    otherCurrency: msg('Its currency is {value}, and this fund is kept in {currency}.', { value, currency }),
    extraCells: msg('It has more cells than there are headings. A comma in the amount may have split it.'),
    tooLong: msg('“{value}” is too long for its field.', { value }),
    badLines: msg('Its line items cannot be read, or do not add up to its amount.'),
    badShares: msg('Its shares cannot be read, or do not add up to its amount.'),
    closed: msg('The books are closed through {day}.', { day: () => dayText(day) }),
    noPlace: msg('This fund has no place “{value}”, and only the owner can add one.', { value }),
    retiredPlace: msg('The place “{value}” is retired.', { value }),
    duplicate: msg('Already in the books.'),
    edited: msg('Imported before, and edited since.'),
    similar: value
      ? msg('The entry “{value}” of {day} has the same amount.', { value, day: () => dayText(day) })
      : msg('An entry of {day} has the same amount.', { day: () => dayText(day) }),
    scheduled: value
      ? msg('It records the scheduled “{value}” of {day}.', { value, day: () => dayText(day) })
      : msg('It records what was scheduled for {day}.', { day: () => dayText(day) }),
    opening: msg('From the balance that the file brings forward.'),
  };
  return texts[code]();
}

const longDay = (day: string) => calendarText(day, { day: 'numeric', month: 'long', year: 'numeric' });

const ORDER_NAMES = { dmy: msg('Day first'), mdy: msg('Month first'), ymd: msg('Year first') };

function tooManyText({ role, most }: Extract<Doubt, { type: 'tooMany' }>): string {
  if (role === 'category')
    return t('This file has too many categories: a fund can have {most, number}.', { most });
  return role === 'member'
    ? t('This file names too many people: a fund can have {most, number}.', { most })
    : t('This file names too many places: a fund can have {most, number}.', { most });
}

export function questionOf(doubt: Doubt): ImportQuestion {
  switch (doubt.type) {
    case 'noDateColumn':
      return { about: 'columns', message: t('Which column holds the dates?'), choices: [] };
    case 'noMoneyColumn':
      return { about: 'columns', message: t('Which column holds the amounts?'), choices: [] };
    case 'guessedMoney':
      return {
        about: 'columns',
        message: t(
          'No heading says where the money is. Do the rows show the right amounts, and the right way round?',
        ),
        choices: [
          { label: t('Yes, they are right'), answer: { columns: {} } },
          ...(doubt.income === null
            ? []
            : [
                {
                  label: t('Swap in and out'),
                  answer: { columns: { income: doubt.expense, expense: doubt.income } },
                },
              ]),
        ],
      };
    case 'tooMany':
      return {
        about: 'columns',
        message: tooManyText(doubt),
        choices: [{ label: t('Leave that column out'), answer: { columns: { [doubt.role]: null } } }],
      };
    case 'dateOrder': {
      const choices = doubt.readings.map(({ order, day }) => ({
        label: day ? longDay(day) : ORDER_NAMES[order](),
        answer: { dateOrder: order },
      }));
      const [first = '', second = ''] = choices.map(({ label }) => label);
      const message = doubt.readings.every(({ day }) => day)
        ? t('Does {example} mean {first} or {second}?', { example: doubt.example, first, second })
        : t('The dates are not all in one order. How is {example} meant?', { example: doubt.example });
      return { about: 'dateOrder', message, choices };
    }
    case 'decimalMark': {
      const own = DECIMAL_MARKS.find((mark) => /[.,](?=\d*$)/.exec(doubt.example)?.[0] === mark) ?? '.';
      return {
        about: 'decimalMark',
        message: t('In {example}, what does the “{mark}” set apart?', { example: doubt.example, mark: own }),
        choices: [
          { label: t('Thousands'), answer: { decimalMark: own === '.' ? ',' : '.' } },
          { label: t('Decimals'), answer: { decimalMark: own } },
        ],
      };
    }
    case 'positiveIs':
      return {
        about: 'positiveIs',
        message: t('No amount has a minus. Is {example} income or expense?', { example: doubt.example }),
        choices: [
          { label: t('All are income'), answer: { positiveIs: 'income' } },
          { label: t('All are expenses'), answer: { positiveIs: 'expense' } },
        ],
      };
    case 'similar':
      return {
        about: 'similar',
        message: t(
          '{count, plural, one {# row has the amount of an entry within 3 days of it. Is it the same payment?} other {# rows have the amount of an entry within 3 days of them. Are they the same payments?}}',
          { count: doubt.count },
        ),
        choices: [
          { label: t('The same: skip'), answer: { similar: 'skip' } },
          { label: t('Different: add'), answer: { similar: 'add' } },
        ],
      };
    case 'beforeOpening':
      return {
        about: 'beforeOpening',
        message: t(
          '{count, plural, one {# row is} other {# rows are}} dated before the starting balance of {day}. Was that money counted in it?',
          { count: doubt.count, day: dayText(doubt.day) },
        ),
        choices: [
          { label: t('Yes: keep the balance'), answer: { beforeOpening: 'inside' } },
          { label: t('No: change the balance'), answer: { beforeOpening: 'extra' } },
        ],
      };
  }
}
