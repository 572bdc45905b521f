import { t, type Category } from '@fundbook/shared';
import { KIND_LABELS } from './labels';

export const categoryKindText = (kind: Category['kind']) =>
  kind === 'both' ? t('Income and expense') : KIND_LABELS[kind];
