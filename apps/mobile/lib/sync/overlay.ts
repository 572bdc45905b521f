import {
  Tally,
  netOfSteps,
  toAmount,
  toHundredths,
  type Entry,
  type Fund,
  type FundSchedule,
  type Hundredths,
  type Step,
  type Total,
} from '@fundbook/shared';
import { countedChanges, isUnsent, touchesFund, type PendingChange } from './pending-change';
import { playQueue, type ShownEntry } from './queued-steps';
import { canFollow, mergedEntries, type Replica } from './replica';
import { playOnSchedules } from './queued-occurrences';

export type { ShownEntry };

/** A replica with the queue laid over it. Every screen of a fund selects from this. */
export interface FundView {
  replica: Replica;
  fund: Fund;
  totals: Total[];
  entries: ShownEntry[];
  schedules: FundSchedule[];
  /** What the queue adds to the replica. */
  queuedSteps: Step<Entry>[];
  /** The changes on their way to the server, and what they add to the balance. */
  waiting: { count: number; net: Hundredths };
}

function overlaid(replica: Replica, missing: PendingChange[], replicas: Replica[]): FundView {
  const { fund, totals, entries } = replica;
  const { schedules } = playOnSchedules(replica.parts.schedules, missing);
  if (missing.length === 0)
    return { replica, fund, totals, entries, schedules, queuedSteps: [], waiting: { count: 0, net: 0n } };

  const { entries: shown, steps: queuedSteps } = playQueue(replica, missing, replicas);
  return {
    replica,
    fund: {
      ...fund,
      balance: toAmount(toHundredths(fund.balance) + netOfSteps(queuedSteps)),
      currencyFixed: true,
    },
    totals: new Tally(totals).follow(queuedSteps).totals,
    entries: mergedEntries(entries, shown),
    schedules,
    queuedSteps,
    waiting: {
      count: missing.filter(isUnsent).length,
      net: netOfSteps(queuedSteps.filter((step) => step.isUnsent)),
    },
  };
}

const isSameList = <T>(a: T[], b: T[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Answers the function that lays a queue over replicas. What has not changed keeps its identity. */
export function createViewer() {
  const made = new WeakMap<Replica, { missing: PendingChange[]; view: FundView }>();
  let last: { replicas: Replica[]; changes: PendingChange[]; views: FundView[] } | undefined;

  return (replicas: Replica[], changes: PendingChange[]): FundView[] => {
    if (last?.replicas === replicas && last.changes === changes) return last.views;
    const revisions = new Map(replicas.map(({ fund }) => [fund.id, fund.revision]));
    // The two funds of a move pass it together, so the one that it was queued in speaks for both.
    const counted = countedChanges(changes).filter(
      ({ fund, status }) =>
        (status.state === 'applied' ? status.revision : Infinity) > (revisions.get(fund.id) ?? Infinity),
    );
    const { overtaken } = playOnSchedules(
      replicas.flatMap(({ parts }) => parts.schedules),
      counted,
    );
    const views = replicas.map((replica) => {
      const missing = counted.filter(
        (change) => touchesFund(change, replica.fund.id) && !overtaken.has(change),
      );
      const earlier = made.get(replica);
      const view =
        earlier && isSameList(earlier.missing, missing) ? earlier.view : overlaid(replica, missing, replicas);
      made.set(replica, { missing, view });
      return view;
    });
    last = { replicas, changes, views: last && isSameList(last.views, views) ? last.views : views };
    return last.views;
  };
}

/** The steps, the queue's included, that a read made at this revision lacks. Undefined if it must be made again. */
export function stepsAfter({ replica, queuedSteps }: FundView, revision: number): Step[] | undefined {
  if (!canFollow(replica, revision)) return undefined;
  return [...replica.steps.filter((step) => step.revision > revision), ...queuedSteps];
}
