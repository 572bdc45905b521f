import { LIMITS, financialYear, msg, shiftDay } from '@fundbook/shared';
import { dayIn, instantFrom } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { Refusal } from '../../common/errors';
import type { Caller, Visitor } from '../../common/services';
import { requireReleased } from '../../ledger/hold';
import { loadPerson } from '../../ledger/people';
import { readFundSummary } from '../statements/fund-figures';
import { countEntries } from '../statements/listed-entries';
import { toHtml } from '../statements/pages/Page';
import { PersonStatement } from '../statements/pages/PersonStatement';
import { readPersonFigures } from '../statements/person-figures';
import { Poster, YearSummary } from './pages';
import { loadOwnLink, selectLinks } from './service';

/** The same for a link that never was, so that the answer tells a guesser nothing. */
const deadLink = () =>
  new Refusal(
    'not_found',
    msg('This link does not work. It may have been revoked: ask the treasurer for a new one.'),
  );

async function loadLinkedFund(tx: Reader, fundId: string) {
  const fund = await tx
    .selectFrom('funds')
    .selectAll()
    .where('id', '=', fundId)
    .where('memberCount', '>', 0)
    .executeTakeFirstOrThrow(deadLink);
  requireReleased([fund]);
  return fund;
}

/** A summary comes only by whole years: figures for a chosen day would give single entries away. */
export async function getLinkPage(
  { db, clock, language }: Visitor,
  secret: string,
  yearsBack: number,
): Promise<string> {
  if (!/^\w+$/.test(secret)) throw deadLink();
  const { fundId, personId, timeZone } = await selectLinks(db.direct)
    .where('secret', '=', secret.toLowerCase())
    .executeTakeFirstOrThrow(deadLink);
  const today = dayIn(timeZone, instantFrom(clock));
  if (personId) {
    const asked = { personId, today, mostLines: LIMITS.linkedLines };
    const figures = await db.scan(async (tx) =>
      readPersonFigures(tx, await loadLinkedFund(tx, fundId), asked),
    );
    return toHtml(language, PersonStatement, figures);
  }
  const year = await db.read(async (tx) => {
    const fund = await loadLinkedFund(tx, fundId);
    const range = financialYear(today, fund.yearStartMonth, -yearsBack);
    const hasEarlier = (await countEntries(tx, fundId, { to: shiftDay(range.from, -1) })) > 0;
    return { summary: await readFundSummary(tx, fund, range, today), yearsBack, hasEarlier };
  });
  return toHtml(language, YearSummary, year);
}

export async function getPoster(
  { db, userId, language }: Caller,
  id: string,
  origin: string,
): Promise<string> {
  const poster = await db.read(async (tx) => {
    const { fund, link } = await loadOwnLink(tx, userId, id);
    const personName = link.personId ? (await loadPerson(tx, fund.id, link.personId)).name : undefined;
    return { fundName: fund.name, personName, address: new URL(link.path, origin).href };
  });
  return toHtml(language, Poster, poster);
}
