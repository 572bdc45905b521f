import { t, type GrantedRole } from '@fundbook/shared';
import { Field, Segments, optionsOf } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/labels';
import { ROLE_POWERS } from './wording';

const OPTIONS = optionsOf<GrantedRole>({ viewer: ROLE_LABELS.viewer, editor: ROLE_LABELS.editor });

export function RoleChoice({ value, onChange }: { value: GrantedRole; onChange(role: GrantedRole): void }) {
  return (
    <Field label={t('Role')} hint={ROLE_POWERS[value]}>
      <Segments label={t('Role')} options={OPTIONS} {...{ value, onChange }} />
    </Field>
  );
}
