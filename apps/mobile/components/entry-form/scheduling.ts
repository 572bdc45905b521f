import { hasCode, type FundbookApi } from '@fundbook/api-client';
import {
  receiptRoutes,
  runHolding,
  scheduleRoutes,
  shiftDay,
  t,
  type Day,
  type FundSchedule,
  type ScheduleInput,
} from '@fundbook/shared';
import { useRef } from 'react';
import { toast } from '@/context/toasts';
import { useFundChange } from '@/hooks/data/funds';
import { shortDayText } from '@/lib/i18n/format';
import { imagePartOf } from '@/lib/platform/image-part';
import { moveOf } from './move-ends';
import type { SavedEntry } from './saving';

/** The form's values as the API takes them. A move is scheduled in the fund that the money leaves. */
function termsOf(fundId: string, { content, plan: { every, automatic, endsOn } }: SavedEntry) {
  const move = moveOf(fundId, content);
  const entry: ScheduleInput['entry'] = move
    ? {
        kind: 'expense',
        amount: move.amount,
        placeId: move.from.placeId,
        note: move.note,
        otherSide: { ...move.to, amount: move.toAmount },
      }
    : content;
  return {
    homeId: move?.from.fundId ?? fundId,
    entry,
    every,
    automatic,
    endsOn: (every !== 'once' && endsOn) || null,
  };
}

/** Keeps an earlier first day of which the chosen one is a repeat, so that after 28 February the 31st comes back. */
function startFor({ content: { date }, plan: { every } }: SavedEntry, startsOn: Day): Day {
  return runHolding([{ every, startsOn, from: date, to: date, amount: null }], date) ? startsOn : date;
}

/** Saves the Entry form as a schedule. A second try goes on from where the first failed, and makes nothing twice. */
export function useScheduling() {
  const changeFund = useFundChange();
  const done = useRef<{ id?: string; photos: Set<string> }>({ photos: new Set() });

  async function saveReceipts({ call }: FundbookApi, id: string, { receipts }: SavedEntry) {
    for (const receiptId of receipts.removedIds) {
      await call(receiptRoutes.remove, { params: { id: receiptId } }).catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      });
    }
    for (const uri of receipts.added.filter((one) => !done.current.photos.has(one))) {
      await call(scheduleRoutes.attach, { params: { id }, file: await imagePartOf(uri) });
      done.current.photos.add(uri);
    }
  }

  async function finish(api: FundbookApi, id: string, saved: SavedEntry) {
    done.current.id = id;
    // Otherwise they belong to the entry that is recorded now.
    if (saved.plan.isUnpaid) await saveReceipts(api, id, saved);
    done.current = { photos: new Set() };
    toast(t('Saved. It is due {day}.', { day: shortDayText(saved.content.date) }));
  }

  return {
    add(fundId: string, saved: SavedEntry, insteadOf?: ScheduleInput['insteadOf']) {
      const { homeId, ...terms } = termsOf(fundId, saved);
      const { date } = saved.content;
      const startsOn = startFor(saved, saved.plan.origin || date);
      const recordedThrough = saved.plan.isUnpaid ? (startsOn < date ? shiftDay(date, -1) : null) : date;
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      const body = { ...terms, startsOn, recordedThrough, timeZone, insteadOf };
      return changeFund(homeId, async (api) => {
        const { id } = await (done.current.id
          ? api.call(scheduleRoutes.edit, { params: { id: done.current.id }, body })
          : api.call(scheduleRoutes.add, { params: { id: homeId }, body }));
        await finish(api, id, saved);
      });
    },

    change({ id, fundId, startsOn }: FundSchedule, saved: SavedEntry) {
      const body = { ...termsOf(fundId, saved), startsOn: startFor(saved, startsOn) };
      return changeFund(fundId, async (api) => {
        await api.call(scheduleRoutes.edit, { params: { id }, body });
        await finish(api, id, saved);
      });
    },
  };
}
