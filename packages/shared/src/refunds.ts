import type { Flow } from './money';
import type { Category } from './schemas/category';

/** A category's flow with its refunds, which are income in a category of kind expense, taken off its expense. */
export function lessRefunds({ income, expense }: Flow, kind: Category['kind'] | undefined): Flow {
  return kind === 'expense' ? { income: 0n, expense: expense - income } : { income, expense };
}
