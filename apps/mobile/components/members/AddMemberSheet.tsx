import { alphabetical, distinctNames, t, type Candidate, type GrantedRole } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Empty, Loaded, PickerField, Sheet, type Option } from '@/components/ui';
import { useCandidates } from '@/hooks/data/invites';
import { RoleChoice } from './RoleChoice';

interface AddMemberSheetProps {
  fundId: string;
  onAdd(person: Option<string>, role: GrantedRole): unknown;
  onClose(): void;
}

function optionsFor(candidates: Candidate[]): Option<string>[] {
  const names = distinctNames(candidates);
  const options = candidates.map(({ userId, displayName, fundName }) => ({
    value: userId,
    label: names.get(userId) ?? displayName,
    detail: t('In {fundName}', { fundName }),
  }));
  return alphabetical(options, ({ label }) => label);
}

export function AddMemberSheet({ fundId, onAdd, onClose }: AddMemberSheetProps) {
  const candidates = useCandidates(fundId);
  const [userId, setUserId] = useState('');
  const [role, setRole] = useState<GrantedRole>('viewer');
  const options = optionsFor(candidates.data ?? []);
  const person = options.find(({ value }) => value === userId);
  return (
    <Sheet title={t('Add from another fund')} onClose={onClose}>
      <Loaded read={candidates}>
        {() =>
          options.length === 0 ? (
            <Empty
              icon="users"
              message={t('Nobody from your other funds is left to add. Send an invite instead.')}
            />
          ) : (
            <>
              <PickerField label={t('Person')} options={options} value={userId} onChange={setUserId} />
              <RoleChoice value={role} onChange={setRole} />
              <Button
                label={t('Add member')}
                needsServer
                disabled={!person}
                onPress={() => person && onAdd(person, role)}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
