import type { Day } from './dates';
import { dayText, msg, type Phrase } from './language';
import type { Fund } from './schemas/fund';

export const isClosed = ({ closedThrough }: Pick<Fund, 'closedThrough'>, day: Day): boolean =>
  closedThrough !== null && day <= closedThrough;

export const closedThroughPhrase = ({ closedThrough }: Pick<Fund, 'closedThrough'>): Phrase =>
  msg('The books are closed through {day}.', { day: () => (closedThrough ? dayText(closedThrough) : '') });
