import { ARCHIVED_DENIAL, may, t } from '@fundbook/shared';
import * as z from 'zod';
import { DuesGrid } from '@/components/dues/DuesGrid';
import { openAddPeople } from '@/components/dues/links';
import { SyncStrip } from '@/components/sync/SyncStrip';
import {
  Banner,
  Column,
  IconButton,
  Inline,
  OfflineNote,
  Screen,
  Segments,
  optionsOf,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useChargeSources, useHasPeopleOrDues } from '@/hooks/data/dues';
import { useAddressState } from '@/hooks/screen/address-state';
import { useColors } from '@/hooks/screen/theme';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { hasCharges } from '@/lib/sync/dues-view';
import { Everyone, SeatCount } from './Everyone';
import { Invites } from './Invites';

/** `invite` is the person for whom a new invite opens. */
const addressSchema = z.object({
  tab: z.enum(['everyone', 'dues', 'invites']).optional(),
  invite: z.string().optional(),
});

/** One list with its invites, until the fund has dues or people without accounts. Then it has a part for each. */
export function Members({ fund }: { fund: ShownFund }) {
  const [address, change] = useAddressState(addressSchema);
  const colors = useColors();
  const hasDues = hasCharges(useChargeSources(fund.id));
  const hasParts = useHasPeopleOrDues(fund.id);
  const seesInvites = may('manageInvites', fund);
  const screen = { title: t('Members'), parent: `/fund/${fund.id}` } as const;

  const archived = fund.status === 'archived' && (
    <Banner tone="warning" icon="archive" message={ARCHIVED_DENIAL.message} />
  );
  const invites = seesInvites && (
    <Invites fund={fund} personId={address.invite} onPersonDone={() => change({ invite: undefined })} />
  );
  if (!hasParts) {
    return (
      <Screen {...screen} list strip={<SyncStrip />} actions={<SeatCount fund={fund} />}>
        <Everyone fund={fund} offersDues>
          {(archived || invites) && (
            <>
              {invites && <OfflineNote />}
              {archived}
              {invites}
            </>
          )}
        </Everyone>
      </Screen>
    );
  }

  const tabs = optionsOf({ everyone: t('Everyone'), dues: t('Dues'), invites: t('Invites') }).filter(
    ({ value }) => seesInvites || value !== 'invites',
  );
  const tab = tabs.find(({ value }) => value === address.tab)?.value ?? (hasDues ? 'dues' : 'everyone');
  const strip = (
    <Column gap="hair" style={{ backgroundColor: colors.card }}>
      <SyncStrip />
      <Inline
        gap="tight"
        style={{ maxWidth: 480, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tiles }}
      >
        <Column grow>
          <Segments
            label={t('Show')}
            options={tabs}
            value={tab}
            onChange={(chosen) => change({ tab: chosen })}
          />
        </Column>
        {may('addPerson', fund) && (
          <IconButton
            label={t('Add people')}
            icon="user-plus"
            onPress={() => openAddPeople(fund.id)}
            style={{ marginEnd: -SPACE.cards }}
          />
        )}
      </Inline>
    </Column>
  );
  return (
    <Screen {...screen} strip={strip} list={tab !== 'invites'} spreads={tab === 'dues'}>
      {tab === 'everyone' && <Everyone fund={fund}>{archived}</Everyone>}
      {tab === 'dues' && <DuesGrid fund={fund} />}
      {tab === 'invites' && (
        <>
          <OfflineNote />
          {archived}
          {invites}
          <Column style={{ alignItems: 'center' }}>
            <SeatCount fund={fund} />
          </Column>
        </>
      )}
    </Screen>
  );
}
