import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';

/**
 * Gives everyone a line of their own, of which only the first few run. Whatever they then wait for, such as a
 * connection, nobody has more than those few ahead of anybody else.
 */
export function takingTurns(atOnce: number) {
  const lines = new Map<string, { limit: LimitFunction; length: number }>();
  return <T>(who: string, work: () => Promise<T>): Promise<T> => {
    const line = lines.get(who) ?? { limit: pLimit(atOnce), length: 0 };
    lines.set(who, line);
    line.length++;
    return new Promise((resolve, reject) => {
      void line.limit(async () => {
        await Promise.resolve().then(work).then(resolve, reject);
        // SQLite answers without yielding, so a long line would run to its end before any other request was read.
        await nextTurn();
        if (--line.length === 0) lines.delete(who);
      });
    });
  };
}

/** How much of something, such as sockets or bytes, each holder has just now. */
export class Holdings {
  private readonly amounts = new Map<string, number>();

  of(who: string): number {
    return this.amounts.get(who) ?? 0;
  }

  /** Answers the function that gives it back, which is safe to call twice. */
  take(who: string, amount = 1): () => void {
    let held = amount;
    this.amounts.set(who, this.of(who) + held);
    return () => {
      const left = this.of(who) - held;
      held = 0;
      if (left > 0) this.amounts.set(who, left);
      else this.amounts.delete(who);
    };
  }
}
