import { NO_FLOW, netOf, sumOf, toAmount, type Flow } from './money';
import type { FundPlace, Place } from './schemas/place';

/** A fund's places, then its people's pockets unless they are zero. Together they hold its balance. */
export function placesWithBalances(
  places: FundPlace[],
  people: { id: string; name: string; aliases: string[] }[],
  sums: Map<string, Flow>,
): Place[] {
  const netIn = (id: string) => netOf(sums.get(id) ?? NO_FLOW);
  const pockets = people.flatMap(({ id, name, aliases }) => {
    // Entries keep the id of someone who was merged away until a job has rewritten them.
    const net = sumOf([...new Set([id, ...aliases])].map(netIn));
    return net === 0n
      ? []
      : { id, name, retired: false, reconciledThrough: null, isPocket: true, balance: toAmount(net) };
  });
  return [
    ...places.map((place) => ({ ...place, isPocket: false, balance: toAmount(netIn(place.id)) })),
    ...pockets,
  ];
}
