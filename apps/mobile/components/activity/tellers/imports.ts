import { isolated, t } from '@fundbook/shared';
import type { Tellers, TypesOf } from './telling';

export const IMPORT_TELLERS: Tellers<TypesOf<'import'>> = {
  import_done: ({ count, fileName, importId }, { actor, fundId }) => ({
    icon: 'upload',
    sentence: t('{actor} imported {count, plural, one {# entry} other {# entries}}', { actor, count }),
    details: [isolated(fileName)],
    opens: `/fund/${fundId}/import/${importId}`,
  }),
  import_undone: ({ count, fileName, importId }, { actor, fundId }) => ({
    icon: 'undo',
    sentence: t('{actor} undid an import of {count, plural, one {# entry} other {# entries}}', {
      actor,
      count,
    }),
    details: [isolated(fileName)],
    opens: `/fund/${fundId}/import/${importId}`,
  }),
};
