import { labels, msg, searchable, t } from '@fundbook/shared';

const WITHOUT = labels({
  category: msg('Uncategorised'),
  beneficiary: msg('None'),
  product: msg('No product'),
});

/** What to call a group of entries. Null is those without one, and a user's name for another is told apart. */
export function groupName(group: keyof typeof WITHOUT, name: string | null): string {
  if (name === null) return WITHOUT[group];
  return searchable(name) === searchable(WITHOUT[group]) ? t('Named “{name}”', { name }) : name;
}
