import { peopleRoutes, t } from '@fundbook/shared';
import { useState } from 'react';
import { standingText } from '@/components/dues/wording';
import { Banner, Input, PickerField, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { useDuesAccounts } from '@/hooks/data/dues';
import { useIsMember, usePeople } from '@/hooks/data/people';
import { goBack } from '@/hooks/screen/navigation';
import { ChangeSheet, type PersonSheetProps } from './ChangeSheet';

export const paramsOf = ({ fund, person }: PersonSheetProps) => ({ id: fund.id, personId: person.id });

export function RenameSheet(props: PersonSheetProps) {
  const { userId } = props.person;
  const [name, setName] = useState(props.person.name);
  return (
    <ChangeSheet
      {...props}
      title={t('Rename')}
      button={{ label: t('Save'), disabled: !userId && !name.trim() }}
      send={({ call }) =>
        call(peopleRoutes.edit, { params: paramsOf(props), body: { name: name.trim() || null } })
      }
    >
      <Input
        label={t('Name')}
        autoFocus
        value={name}
        onChangeText={setName}
        hint={userId ? t('Leave it empty to use the name of their account.') : undefined}
      />
    </ChangeSheet>
  );
}

export function MergeSheet(props: PersonSheetProps) {
  const { fund, person } = props;
  const isMember = useIsMember(fund.id);
  const accountOf = useDuesAccounts(fund.id);
  const [into, setInto] = useState('');
  const others = usePeople(fund.id).filter(
    (other) => other.id !== person.id && !(isMember(person) && isMember(other)),
  );
  const kept = others.find(({ id }) => id === into);
  return (
    <ChangeSheet
      {...props}
      title={t('Merge {name}', { name: person.name })}
      button={{ label: t('Merge'), kind: 'destructive', disabled: !kept }}
      send={({ call }) => call(peopleRoutes.merge, { params: paramsOf(props), body: { into } })}
    >
      <Text tone="secondary">
        {t('For someone who is in the books twice. Two members cannot be merged.')}
      </Text>
      <PickerField
        label={t('The person to keep')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        hint={kept && accountOf && standingText(accountOf(kept.id), fund.currency)}
        value={into}
        onChange={setInto}
      />
      {kept && (
        <Banner
          tone="warning"
          message={t(
            'The entries and charges of {name} go to {kept}, and their rates are added together. This cannot be undone.',
            { name: person.name, kept: kept.name },
          )}
        />
      )}
    </ChangeSheet>
  );
}

export function DeleteSheet(props: PersonSheetProps) {
  const {
    fund,
    person: { id, name },
  } = props;
  const { views } = useAccount().sync;
  function tellOutcome() {
    const isKept = views.of(fund.id)?.replica.parts.people.some((person) => person.id === id);
    toast(isKept ? t('{name} has history, and so was retired', { name }) : t('{name} was deleted', { name }));
    goBack(`/fund/${fund.id}/members`);
  }
  return (
    <ChangeSheet
      {...props}
      title={t('Delete {name}?', { name })}
      button={{ label: t('Delete'), kind: 'destructive' }}
      send={({ call }) => call(peopleRoutes.remove, { params: paramsOf(props) })}
      onDone={tellOutcome}
    >
      <Text tone="secondary">
        {t('Someone who is named in an entry is retired instead, so that the books stay whole.')}
      </Text>
    </ChangeSheet>
  );
}
