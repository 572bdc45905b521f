import { OWN_NAME, isolated, type Activity, type FundEvent } from '@fundbook/shared';
import { FUND_TYPE_LOOKS, KIND_LABELS, ROLE_LABELS } from '@/constants/labels';
import { ENTRY_VERBS, changeLines, entryTitle, fromTo } from '@/components/entry-facts/wording';
import type { NameOf } from '@/hooks/data/people';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import { A_ROLE } from '@/components/members/wording';

type EventWith<Key extends string> = Extract<FundEvent, Record<Key, unknown>>;

/** What the actor did, then the lines that go under it. */
type Telling = [deed: string, ...details: string[]];

const CATEGORY_KINDS = { ...KIND_LABELS, both: 'Income and expense' };

function tellEntry(event: EventWith<'snapshot'>, actorId: string, nameOf: NameOf): Telling {
  const { snapshot } = event;
  const title = entryTitle(snapshot) !== KIND_LABELS[snapshot.kind] && isolated(entryTitle(snapshot));
  if ('receipt' in event) {
    const deed = event.type === 'receipt_added' ? 'attached a receipt' : 'removed a receipt';
    return [deed, dotted(title, moneyText(snapshot.amount), dayText(snapshot.date))];
  }
  const member = nameOf(snapshot.memberId);
  const whose = snapshot.memberId !== actorId && `for ${member === OWN_NAME ? 'you' : isolated(member)}`;
  return [
    `${ENTRY_VERBS[event.type]} ${snapshot.kind === 'income' ? 'income' : 'an expense'}`,
    dotted(title, dayText(snapshot.date), whose),
    ...(event.previous ? changeLines(event.previous, snapshot, nameOf) : []),
  ];
}

function tellMember({ type, userId, role, previousRole }: EventWith<'userId'>, nameOf: NameOf): Telling {
  const whom = nameOf(userId) === OWN_NAME ? 'you' : isolated(nameOf(userId));
  switch (type) {
    case 'member_joined':
      return [`joined as ${A_ROLE[role]}`];
    case 'member_added':
      return [`added ${whom} as ${A_ROLE[role]}`];
    case 'member_left':
      return ['left the fund'];
    case 'member_removed':
      return [`removed ${whom}`];
    case 'role_changed':
      return [
        `made ${whom} ${A_ROLE[role]}`,
        ...fromTo('Role', previousRole && ROLE_LABELS[previousRole], ROLE_LABELS[role]),
      ];
    case 'ownership_transferred':
      return [`transferred ownership to ${whom}`];
  }
}

function tellCategory({ type, category, previous }: EventWith<'category'>): Telling {
  const name = isolated(category.name);
  if (!previous) return [type === 'category_added' ? 'added a category' : 'deleted a category', name];
  const kindChange = fromTo('Kind', CATEGORY_KINDS[previous.kind], CATEGORY_KINDS[category.kind]);
  return previous.name === category.name
    ? ['changed a category', name, ...kindChange]
    : ['renamed a category', ...fromTo('Name', previous.name, category.name), ...kindChange];
}

function tellFund({ fund, previous }: EventWith<'fund'>): Telling {
  const type = FUND_TYPE_LOOKS[fund.type].label;
  if (!previous) return ['created the fund', dotted(isolated(fund.name), type, fund.currency)];
  const newStatus = fund.status === 'archived' ? 'archived' : 'unarchived';
  return [
    `${fund.status === previous.status ? 'changed' : newStatus} the fund`,
    ...fromTo('Name', previous.name, fund.name),
    ...fromTo('Type', FUND_TYPE_LOOKS[previous.type].label, type),
    ...fromTo('Currency', previous.currency, fund.currency),
    ...fromTo('Description', previous.description, fund.description),
  ];
}

function tell({ event, actorId }: Activity, nameOf: NameOf): Telling {
  if ('snapshot' in event) return tellEntry(event, actorId, nameOf);
  if ('userId' in event) return tellMember(event, nameOf);
  return 'category' in event ? tellCategory(event) : tellFund(event);
}

/** One event in words: "Amina changed an expense", over "Amount 120.50 → 125.00". */
export function activityText(activity: Activity, nameInFund: NameOf) {
  const { actorId, actorName, names } = activity;
  const [deed, ...details] = tell(activity, (userId) => nameInFund(userId, names[userId]));
  const sentence = `${isolated(nameInFund(actorId, actorName))} ${deed}`;
  return { sentence, details };
}
