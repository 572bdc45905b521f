import { LIMITS, type Day, type StatementQuery } from '@fundbook/shared';
import { todayBy } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import type { Caller } from '../../common/services';
import { fundIdOf, fundsOf, loadMemberFund } from '../../ledger/fund-access';
import { readPlaces } from '../../ledger/places';
import { readArrears } from '../../sharing/people/reads';
import { memberNames } from '../reports/names';
import { readFundSummary } from './fund-figures';
import { readListedEntries, tooManyLines } from './listed-entries';
import { entryRows } from './pages/entry-rows';
import { FundStatement } from './pages/FundStatement';
import { PersonStatement } from './pages/PersonStatement';
import { Slip } from './pages/Slip';
import { toHtml } from './pages/Page';
import { renderRows } from './pages/Table';
import { readPersonFigures } from './person-figures';
import { readSlipFacts } from './slip-facts';

async function readFundStatement(
  tx: Reader,
  caller: Caller,
  fund: FundRow,
  query: StatementQuery,
  today: Day,
) {
  const range = { from: query.from, to: query.to };
  const owedOn = range.to && range.to < today ? range.to : today;
  const entries = query.entries ? await readListedEntries(tx, fund.id, range) : undefined;
  const people = await memberNames(tx, fund.id, caller.language);
  const summary = await readFundSummary(tx, fund, range, today);
  return {
    summary,
    people,
    places: await readPlaces(tx, fund.id, range),
    placesBefore: summary.before && (await readPlaces(tx, fund.id, summary.before.range)),
    arrears: query.arrears ? { day: owedOn, accounts: await readArrears(tx, fund.id, owedOn) } : undefined,
    listed: entries && { entries, ownFunds: await fundsOf(tx, caller.userId).execute() },
  };
}

/** All its figures are of one snapshot. */
export async function getStatement(caller: Caller, fundId: string, query: StatementQuery): Promise<string> {
  const { db, userId, language, clock } = caller;
  const { memberId: personId, today = todayBy(clock) } = query;
  const fundIn = (tx: Reader) => loadMemberFund(tx, userId, fundId);
  if (personId) {
    const asked = { ...query, personId, today, mostLines: LIMITS.statementLines };
    const figures = await db.scan(async (tx) => readPersonFigures(tx, await fundIn(tx), asked));
    if (figures.isCut) throw tooManyLines('from');
    return toHtml(language, PersonStatement, figures);
  }
  const snapshot = query.entries || query.arrears ? db.scan : db.read;
  const { listed, ...statement } = await snapshot(async (tx) =>
    readFundStatement(tx, caller, await fundIn(tx), query, today),
  );
  const ledger = listed && (await renderRows(language, entryRows({ ...statement, ...listed })));
  return toHtml(language, FundStatement, { ...statement, ledger });
}

export async function getSlip(
  { db, userId, language, clock }: Caller,
  entryId: string,
  today = todayBy(clock),
) {
  const facts = await db.read(async (tx) => {
    const fund = await loadMemberFund(tx, userId, await fundIdOf(tx, 'entries', entryId), 'entry');
    return readSlipFacts(tx, fund, entryId, today);
  });
  return toHtml(language, Slip, facts);
}
