import { isolated, t } from '@fundbook/shared';
import { categoryKindText } from '@/constants/category-kinds';
import { fromTo } from '@/components/entry-facts/wording';
import type { EventOf, Setting, Tellers, Telling, TypesOf } from './telling';

const icon = 'tag';

function tellChange({ category, previous }: EventOf<'category_changed'>, { actor }: Setting): Telling {
  const { name, kind } = previous ?? category;
  const kindChange = fromTo(t('Kind'), categoryKindText(kind), categoryKindText(category.kind));
  if (name === category.name) {
    return {
      icon,
      sentence: t('{actor} changed a category', { actor }),
      details: [isolated(name), ...kindChange],
    };
  }
  const details = [...fromTo(t('Name'), name, category.name), ...kindChange];
  return { icon, sentence: t('{actor} renamed a category', { actor }), details };
}

export const CATEGORY_TELLERS: Tellers<TypesOf<'category'>> = {
  category_added: ({ category }, { actor }) => ({
    icon,
    sentence: t('{actor} added a category', { actor }),
    details: [isolated(category.name)],
  }),
  category_changed: tellChange,
  category_marked: ({ category: { name } }, { actor }) => ({
    icon,
    sentence: t('{actor} made income in {name} count as dues', { actor, name }),
  }),
  category_unmarked: ({ category: { name } }, { actor }) => ({
    icon,
    sentence: t('{actor} stopped counting income in {name} as dues', { actor, name }),
  }),
  category_deleted: ({ category }, { actor }) => ({
    icon,
    sentence: t('{actor} deleted a category', { actor }),
    details: [isolated(category.name)],
  }),
};
