// What a device may show, worked out from the server's log. It imports nothing, so it shares no fault with the app.

const centsOf = (amount) => BigInt(amount.replace('.', ''));
const netOf = ({ deleted, kind, amount }) =>
  deleted ? 0n : kind === 'income' ? centsOf(amount) : -centsOf(amount);

function sidesOf(entry) {
  if (!entry.moveId) return [entry];
  const { entryId: id, fundId } = entry.otherSide;
  return [entry, { ...entry, id, fundId, kind: entry.kind === 'income' ? 'expense' : 'income' }];
}

/** Notes each balance that a device shows, with the changes that its user had made and still meant to count. */
export function witness() {
  const made = new Map();
  const sightings = [];
  function note(queue, revision, balances) {
    const blocked = new Set();
    const waiting = queue.filter((change) => {
      made.set(change.id, change);
      if (['failed', 'conflict'].includes(change.status.state)) blocked.add(change.payload.entry.id);
      return change.status.state === 'waiting' && !blocked.has(change.payload.entry.id);
    });
    // A change that the server took must count also after the device has dropped it from its queue.
    const taken = [...made.values()].filter(({ status }) => status.revision > 0);
    sightings.push({ revision, balances, own: [...taken, ...waiting] });
  }
  return { made, sightings, note };
}

/** The balance that the server had at the sighting's revision, with the user's own newer versions of entries in place. */
export function rightBalance(events, { revision, own }) {
  const entries = new Map();
  for (const event of events) if (event.revision <= revision) entries.set(event.entryId, event.snapshot);
  for (const entry of own.flatMap(({ payload }) => sidesOf(payload.entry))) {
    if (entry.fundId !== events[0].fundId) continue;
    if (entry.version > (entries.get(entry.id)?.version ?? 0)) entries.set(entry.id, entry);
  }
  return [...entries.values()].reduce((sum, entry) => sum + netOf(entry), 0n);
}

export function wrongSightings(events, sightings) {
  return sightings.flatMap((sighting) => {
    const right = rightBalance(events, sighting);
    return sighting.balances.every((shown) => centsOf(shown) === right)
      ? []
      : { revision: sighting.revision, shown: sighting.balances, right };
  });
}
