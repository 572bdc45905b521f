// The words of cash books and bank statements in common languages. No list is any one bank's.
import { searchable, type EntryKind } from '@fundbook/shared';
import type { Cell } from '../cells/table';

/** Folded as for search, with single spaces for all punctuation. */
export const wordsOf = (cell: Cell): string =>
  searchable(String(cell))
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();

const list = (phrases: string) => phrases.split(',').map(wordsOf);

const INCOME = `income, credit, credits, money in, paid in, in, inflow, deposit, deposits, receipts, received, incoming,
  revenue, cr, einnahme, einnahmen, haben, gutschrift, eingang, recette, recettes, entrée, entrées, ingreso, ingresos,
  abono, abonos, haber, crédito, receita, entrada, entradas, entrate, accrediti, avere, bij, inkomsten, insättning, inn,
  innskudd, indsat, kredit, wpływy, uznania, przychód, příjem, příjmy, bevétel, jóváírás, alacak, gelir, приход, доход,
  поступление, masuk, pemasukan, دائن, إيراد, إيرادات, الإيراد, الإيرادات, إيداع, وارد, الوارد, دخل, الدخل, قبض, مقبوضات,
  المقبوضات, له, 收入, 入金, 입금`;
const EXPENSE = `expense, expenses, debit, debits, money out, paid out, out, outflow, withdrawal, withdrawals, withdrawn,
  spent, spending, outgoing, outgoings, expenditure, dr, ausgabe, ausgaben, soll, belastung, ausgang, dépense, dépenses,
  sortie, sorties, gasto, gastos, cargo, cargos, debe, egreso, egresos, retiro, retiros, débito, despesa, saída, saídas,
  uscita, uscite, addebiti, dare, af, uitgaven, debet, uttag, ut, uttak, hævet, wydatki, obciążenia, výdaj, výdaje, kiadás,
  terhelés, borç, gider, расход, списание, keluar, pengeluaran, مدين, مصروف, مصروفات, المصروف, المصروفات, مصاريف,
  المصاريف, سحب, صادر, الصادر, صرف, منصرف, المنصرف, مدفوعات, المدفوعات, عليه, 支出, 出金, 출금`;

/** What a heading can mean. Within a list, the earlier phrase wins when two columns compete. */
export const HEADINGS = {
  date: list(`date, transaction date, booking date, buchungstag, buchungsdatum, date opération, fecha operación, datum,
    fecha, data, dato, tarih, tanggal, päivä, kirjauspäivä, дата, التاريخ, تاريخ, תאריך, ημερομηνία, 日期, 日付, 날짜, posted,
    bokföringsdag, bogført, buchung, created, day, when, اليوم`),
  balance:
    list(`balance, running balance, running total, bal, saldo, kontostand, bestand, solde, zůstatek, zostatok,
    egyenleg, bakiye, sold, остаток, баланс, الرصيد, رصيد, יתרה, υπόλοιπο, 余额, 残高, 잔액`),
  currency:
    list(`currency, ccy, währung, waehrung, devise, moneda, divisa, moeda, valuta, munt, waluta, měna, pénznem,
    para birimi, валюта, العملة, عملة, 币种, 通貨`),
  kind: list(`kind, type, direction, art, typ, sens, tipo, тип, النوع, نوع`),
  income: list(INCOME),
  expense: list(EXPENSE),
  amount:
    list(`amount, net, betrag, umsatz, montant, importe, monto, valor, montante, importo, bedrag, belopp, beløb, beløp,
    kwota, částka, objem, suma, összeg, tutar, määrä, summa, jumlah, сумма, сума, المبلغ, مبلغ, القيمة, قيمة, סכום, ποσό, 金额, 金額,
    금액, amt, sum, summe, total, gross, value, cost, price, cantidad`),
  /** Money out beside a column of money in, and any money when alone. */
  paid: list(`paid, payment, payments, المدفوع`),
  /** Any money when alone, and perhaps one unit's beside a quantity. */
  price: list(`price, cost`),
  quantity:
    list(`quantity, qty, units sold, menge, anzahl, quantité, qté, quantità, quantidade, aantal, ilość, количество,
    الكمية, كمية, 数量`),
  product:
    list(`product, item, article, produkt, artikel, produit, producto, artículo, prodotto, produto, товар, الصنف, صنف,
    المنتج, 商品`),
  status: list(`status, state, statut, estado, stato, статус, الحالة`),
  category:
    list(`category, categories, kategorie, catégorie, categoría, categorie, kategori, kategoria, rubrique, категория,
    التصنيف, تصنيف, الفئة, فئة, البند, 分类`),
  member:
    list(`member, person, paid by, who, resident, flat, apartment, unit, mitglied, membre, adhérent, miembro, socio,
    membro, lid, العضو, عضو, اسم العضو, الشخص, الشقة, الساكن`),
  invoiceNo:
    list(`invoice number, invoice no, invoice, receipt number, receipt no, receipt, voucher, cheque number,
    check number, cheque no, cheque, check, chq, rechnungsnummer, beleg, belegnummer, facture, factura, fattura, رقم الفاتورة,
    الفاتورة, رقم الإيصال, رقم السند`),
  beneficiary:
    list(`beneficiary, payee, paid to, counterparty, counter party, merchant, vendor, supplier, recipient,
    empfänger, zahlungsempfänger, begünstigter, beguenstigter, bénéficiaire, tiers, contrepartie, beneficiario, proveedor,
    tegenpartij, mottagare, odbiorca, kontrahent, název protiúčtu, saaja, получатель, контрагент, المستفيد, الجهة, المورد,
    交易对方, partner, handelaar`),
  /** The other party's, unless a column says so more plainly. */
  name: list(`name, naam, nom, nombre, nome, navn, namn, الاسم`),
  payer: list(
    `payer, received from, sender, auftraggeber, zahlungspflichtige, nadawca, avsändare, плательщик, الدافع`,
  ),
  description:
    list(`description, details, narrative, narration, particulars, verwendungszweck, beschreibung, libellé,
    concepto, descripción, descrição, histórico, descrizione, causale, omschrijving, beskrivning, beskrivelse, forklaring,
    opis, tytuł, tytułem, détail, popis, közlemény, açıklama, keterangan, selitys, описание, назначение, البيان, بيان, الوصف, وصف, التفاصيل, תיאור,
    περιγραφή, 摘要, 内容, buchungstext, bezeichnung, text, tekst, item, what, purpose, transaction`),
  note: list(`note, notes, memo, comment, comments, remark, remarks, message, notiz, bemerkung, kommentar, commentaire,
    communication, nota, notas, observaciones, mededeling, mededelingen, poznámka, zpráva, viesti, комментарий,
    примечание, ملاحظة, ملاحظات, الملاحظات, 备注, メモ, reference, ref, referenz, referencia, المرجع`),
};
export type Meaning = keyof typeof HEADINGS;

/** Beside another word, these make a heading something else: "Original amount", "Account name", "Category ID". */
export const ASIDES =
  list(`original, orig, foreign, local, exchange, rate, fee, fees, vat, tax, due, id, code, iban, bic,
  account name, account number, card, ursprünglicher, fremdwährung, původní, split, unit price, birth`);

const KINDS = new Map<string, EntryKind>([
  ...list(`${INCOME}, c, h, k, i, crdt, receipt`).map((word) => [word, 'income'] as const),
  ...list(`${EXPENSE}, d, s, e, o, db, dbit, payment`).map((word) => [word, 'expense'] as const),
]);

export function kindNamed(cell: Cell): EntryKind | undefined {
  if (cell === '+') return 'income';
  return cell === '-' ? 'expense' : KINDS.get(wordsOf(cell));
}

function startingWith(phrases: string): (words: string) => boolean {
  const pattern = new RegExp(`^(?:${list(phrases).join('|')})(?: |$)`);
  return (words) => pattern.test(words);
}

export const namesOpening =
  startingWith(`opening balance, starting balance, start balance, beginning balance, initial balance,
  previous balance, brought forward, balance brought forward, balance forward, balance b/f, balance b/d, bal b/f, b/f, b/fwd,
  anfangssaldo, anfangsbestand, eröffnungssaldo, saldovortrag, alter kontostand, alter saldo, solde initial, ancien solde,
  solde précédent, solde d'ouverture, report à nouveau, saldo inicial, saldo anterior, saldo iniziale, beginsaldo,
  ingående saldo, saldo początkowe, počáteční zůstatek, входящий остаток, رصيد افتتاحي, الرصيد الافتتاحي, رصيد أول المدة,
  رصيد سابق, الرصيد السابق, رصيد مرحل, رصيد مدور`);

export const namesClosing =
  startingWith(`closing balance, ending balance, end balance, final balance, carried forward,
  balance carried forward, balance c/f, balance c/d, bal c/f, c/f, c/fwd, endsaldo, endbestand, schlusssaldo, neuer kontostand,
  neuer saldo, solde final, nouveau solde, saldo final, saldo do dia, saldo finale, eindsaldo, utgående saldo, saldo końcowe,
  konečný zůstatek, исходящий остаток, رصيد ختامي, الرصيد الختامي, رصيد آخر المدة`);

const TOTAL = new RegExp(
  `(?:^| )(?:${list(`total, totals, subtotal, sum, net, balance, summe, zwischensumme, gesamt, gesamtsumme, saldo, kontostand,
    totaux, solde, totales, suma, totale, totaal, summa, totalt, razem, celkem, összesen, toplam, итого, всего, المجموع, مجموع,
    الإجمالي, إجمالي, الصافي, الرصيد, 合计, 合計`).join('|')})(?: |$)`,
);
export const namesTotal = (words: string): boolean => TOTAL.test(words);

const CHEQUE = new RegExp(
  `(?:^| )(?:${list('cheque, check, chq, chk, scheck, assegno, شيك').join('|')}) (?:\\p{L}+ )?(\\d{3,})(?: |$)`,
  'u',
);
export const chequeNumberIn = (words: string): string | undefined => CHEQUE.exec(words)?.[1];

/** In a column of statuses: no money has moved. */
export const namesUnsettled =
  startingWith(`pending, declined, denied, failed, reverted, rejected, cancelled, canceled, void,
  unpaid, vorgemerkt, storniert, abgelehnt, annulé, refusé, en attente, pendiente, rechazado, cancelado, معلق, مرفوض, ملغى`);
