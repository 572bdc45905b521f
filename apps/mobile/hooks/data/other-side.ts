import { entryChangeBy, isClosed, may, t, type Day, type Entry } from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import type { Answers } from '@/lib/sync/writes';

/** Asks before a move is changed whose other side is out of reach. Its function answers null if the user declines. */
export function useAskAboutOtherSide() {
  const { user, sync } = useAccount();

  function whyOutOfReach(entry: Entry, newDate: Day): string | undefined {
    const { moveId, otherSide, fundId, date } = entry;
    if (!moveId || !otherSide || otherSide.fundId === fundId) return undefined;
    const fund = sync.views.of(otherSide.fundId)?.fund;
    if (!fund) return t('The other side of this move is in a fund that you are not a member of.');
    const { name } = fund;
    if (fund.status === 'archived')
      return t('The other side of this move is in {name}, which is archived.', { name });
    if (!may(entryChangeBy(user.id, entry), fund))
      return t('You may not change the other side of this move, in {name}.', { name });
    return isClosed(fund, date) || isClosed(fund, newDate)
      ? t('The other side of this move is in a closed period of {name}.', { name })
      : undefined;
  }

  return async (entry: Entry, newDate = entry.date): Promise<Answers | null> => {
    const cause = whyOutOfReach(entry, newDate);
    if (!cause) return {};
    const message = `${cause} ${t('It will stay as it is, and the two will no longer be linked.')}`;
    const isYes = await ask({
      title: t('Change this side alone?'),
      message,
      action: t('Change this side alone'),
    });
    return isYes ? { alone: true } : null;
  };
}
