import { labels, msg, t, type ColumnRole, type ImportSummary, type RowStatus } from '@fundbook/shared';

export const ROLE_NAMES = labels<ColumnRole>({
  date: msg('Date'),
  amount: msg('Amount'),
  income: msg('Money in'),
  expense: msg('Money out'),
  kind: msg('Income or expense'),
  beneficiary: msg('Beneficiary'),
  payer: msg('Payer'),
  category: msg('Category'),
  member: msg('Person'),
  invoiceNo: msg('Invoice number'),
  note: msg('Note'),
  details: msg('Second note'),
  balance: msg('Running balance'),
  currency: msg('Currency'),
  status: msg('Status'),
  product: msg('Product'),
  quantity: msg('Quantity'),
  lineItems: msg('Line items'),
  shares: msg('Shares'),
  nature: msg('Nature'),
  place: msg('Place'),
  otherSide: msg('Other side'),
});

export const ROW_STATUS_NAMES = labels<RowStatus>({
  new: msg('New|rows of a file'),
  duplicate: msg('Already recorded'),
  similar: msg('Similar'),
  unreadable: msg('Cannot be imported'),
  skipped: msg('Left out'),
});

export const IMPORT_STATUS_NAMES = labels<ImportSummary['status']>({
  preview: msg('Not imported yet'),
  running: msg('Under way'),
  done: msg('Imported'),
  failed: msg('Not imported'),
  undone: msg('Undone'),
});

export const entriesText = (count: number) =>
  t('{count, plural, one {# entry} other {# entries}}', { count });

export const encodingNames = (): Record<string, string> => ({
  'utf-8': t('Any language'),
  'utf-16le': t('Any language'),
  'windows-1256': t('Arabic'),
  'windows-1252': t('Western European'),
  'windows-1250': t('Central European'),
  'iso-8859-2': t('Central European'),
  'windows-1251': t('Cyrillic'),
  'windows-1253': t('Greek'),
  'windows-1254': t('Turkish'),
  'windows-1255': t('Hebrew'),
  'windows-1257': t('Baltic'),
  macintosh: t('Western European'),
  gb18030: t('Chinese'),
  big5: t('Chinese'),
  shift_jis: t('Japanese'),
  'euc-kr': t('Korean'),
});
