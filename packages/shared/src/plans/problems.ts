import { isClosed } from '../closing';
import type { Day } from '../dates';
import { labels, msg } from '../language';
import { personFinder } from '../people';
import { may } from '../policy';
import type { FundParts } from '../schemas/feed';
import type { Fund } from '../schemas/fund';
import { NO_PERSON } from '../schemas/person';
import type { FundSchedule, ScheduleProblem } from '../schemas/schedule';

/** What a schedule can name. */
export interface Surroundings extends Pick<FundParts, 'people' | 'places'> {
  fund: Pick<Fund, 'id' | 'status' | 'closedThrough'>;
  categories: { id: string }[];
  members: Pick<FundParts['members'][number], 'userId' | 'role' | 'leftAt'>[];
}

export const PROBLEM_TEXTS = labels<ScheduleProblem>({
  fund_archived: msg('The fund is archived, so it waits.'),
  period_closed: msg('It falls in a closed period. Record it on another day, or skip it.'),
  place_gone: msg('Its place is no longer in use. Choose another.'),
  person_gone: msg('Someone it names is no longer among the fund’s people. Choose someone else.'),
  author_gone: msg('Whoever set it up can no longer record here, so it waits for a tap.'),
  category_gone: msg('Its category was deleted, so it is recorded as uncategorised.'),
  before_opening: msg(
    'It is dated before the starting balance. Say whether it is inside that balance or extra.',
  ),
  other_fund: msg('The other fund could not take this move.'),
  refused: msg('It could not be recorded automatically. Record it by hand to see why.'),
});

/** What has become of the things that a schedule names, or keeps its occurrence of `date` from being recorded. */
export function problemOf(
  { entry, authorId, refusal }: FundSchedule,
  date: Day | undefined,
  { fund, people, places, categories, members }: Surroundings,
): ScheduleProblem | null {
  const isPerson = (id: string) => personFinder(people)(id)?.retired === false;
  const isPlace = (id: string) => isPerson(id) || places.some((place) => place.id === id && !place.retired);
  const { otherSide, categoryId, memberId, shares } = entry;
  const author = members.find(({ userId, leftAt }) => userId === authorId && !leftAt);

  if (fund.status === 'archived') return 'fund_archived';
  if (date && isClosed(fund, date)) return 'period_closed';
  if (!isPlace(entry.placeId) || (otherSide?.fundId === fund.id && !isPlace(otherSide.placeId)))
    return 'place_gone';
  const named = otherSide || memberId === NO_PERSON ? [] : [memberId];
  if (![...named, ...shares.map(({ personId }) => personId)].every(isPerson)) return 'person_gone';
  if (!author || !may('addEntry', { ...author, status: fund.status })) return 'author_gone';
  if (refusal && date && date <= refusal.through && !FOUND_ABOVE.includes(refusal.problem))
    return refusal.problem;
  return categoryId && !categories.some(({ id }) => id === categoryId) ? 'category_gone' : null;
}

/** These are told from the fund as it is now, so an older refusal of theirs is out of date. */
const FOUND_ABOVE: ScheduleProblem[] = [
  'fund_archived',
  'period_closed',
  'place_gone',
  'person_gone',
  'author_gone',
];

/** Whether the server leaves such an occurrence to a person. */
export const stopsAutomatic = (problem: ScheduleProblem | null): boolean =>
  problem !== null && problem !== 'category_gone';
