import { NO_CHARGES, peopleRoutes, t } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { openNewCharge, openRates } from '@/components/dues/links';
import { Icon, IconButton, Row, Sheet, type IconName } from '@/components/ui';
import { useChargeSources } from '@/hooks/data/dues';
import { useFundChange } from '@/hooks/data/funds';
import { useIsMember } from '@/hooks/data/people';
import { useAction } from '@/hooks/screen/actions';
import type { PersonSheetProps } from './ChangeSheet';
import { LeavingSheet } from './LeavingSheet';
import { DeleteSheet, MergeSheet, RenameSheet } from './PersonSheets';

const SHEETS = {
  rename: RenameSheet,
  merge: MergeSheet,
  delete: DeleteSheet,
  retire: LeavingSheet,
  sale: (props: PersonSheetProps) => <LeavingSheet {...props} isSale />,
};

interface Choice {
  icon: IconName;
  title: string;
  detail?: string;
  /** A sheet to open, or something to do. */
  leadsTo: keyof typeof SHEETS | (() => unknown);
}

/** What the owner can do with a person. */
export function PersonMenu(props: Omit<PersonSheetProps, 'onClose'>) {
  const { fund, person, account } = props;
  const { id } = fund;
  const personId = person.id;
  const { duesPlans } = useChargeSources(id);
  const isMember = useIsMember(id)(person);
  const changeFund = useFundChange();
  const [open, setOpen] = useState<keyof typeof SHEETS | 'menu'>();
  const onClose = () => setOpen(undefined);
  const reinstate = useAction(() =>
    changeFund(id, ({ call }) =>
      call(peopleRoutes.edit, { params: { id, personId }, body: { retired: false } }),
    ),
  );
  const isCharged = account.charges !== NO_CHARGES;
  const invite = () =>
    router.dismissTo({ pathname: '/fund/[id]/members', params: { id, tab: 'invites', invite: personId } });

  const choices: (Choice | false)[] = [
    ...duesPlans.map((plan): Choice => ({
      icon: 'line-chart',
      title: t('Change their rate'),
      detail: plan.name,
      leadsTo: () => openRates(id, plan.id, { personId }),
    })),
    { icon: 'plus', title: t('Add a one-off charge'), leadsTo: () => openNewCharge(id, 'levy', personId) },
    isCharged && {
      icon: 'minus',
      title: t('Waive an amount'),
      leadsTo: () => openNewCharge(id, 'waiver', personId),
    },
    isCharged &&
      duesPlans.length > 0 && {
        icon: 'exchange',
        title: t('Hand over their dues'),
        detail: t('After a sale or a move'),
        leadsTo: 'sale',
      },
    !isMember && {
      icon: 'envelope-o',
      title: t('Invite them'),
      detail: t('Whoever joins becomes this person'),
      leadsTo: invite,
    },
    { icon: 'pencil', title: t('Rename'), leadsTo: 'rename' },
    { icon: 'compress', title: t('Merge'), leadsTo: 'merge' },
    !isMember && !person.retired && { icon: 'archive', title: t('Retire|a person'), leadsTo: 'retire' },
    person.retired && { icon: 'undo', title: t('Bring back'), leadsTo: reinstate.run },
    !person.userId &&
      !isCharged &&
      account.paid === 0n && { icon: 'trash', title: t('Delete'), leadsTo: 'delete' },
  ];
  function choose({ leadsTo }: Choice) {
    setOpen(typeof leadsTo === 'string' ? leadsTo : undefined);
    if (typeof leadsTo === 'function') leadsTo();
  }

  const Opened = open && open !== 'menu' && SHEETS[open];
  return (
    <>
      <IconButton
        label={t('Manage {name}', { name: person.name })}
        icon="ellipsis-v"
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet flush title={person.name} onClose={onClose}>
          {choices.map(
            (choice, index) =>
              choice && (
                <Row
                  key={index}
                  title={choice.title}
                  detail={choice.detail}
                  start={
                    <View style={{ width: 20 }}>
                      <Icon name={choice.icon} />
                    </View>
                  }
                  onPress={() => choose(choice)}
                />
              ),
          )}
        </Sheet>
      )}
      {Opened && <Opened {...props} onClose={onClose} />}
    </>
  );
}
