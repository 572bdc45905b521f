import { alphabetical, localDayOf, may, personFinder, t, type Link } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Empty,
  Icon,
  Inline,
  OfflineNote,
  PagedList,
  PickerSheet,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { usePeople } from '@/hooks/data/people';
import { useLinkMaker, useLinks } from '@/hooks/data/statements';
import { useAction } from '@/hooks/screen/actions';
import { dayText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

const showLink = ({ id, fundId }: Link) => router.push(`/fund/${fundId}/link/${id}`);

export function useOpenLink(fundId: string) {
  const makeLink = useLinkMaker(fundId);
  return useAction(async (personId?: string) => showLink(await makeLink(personId)));
}

export function Links({ fund }: { fund: ShownFund }) {
  const { data, error, refetch } = useLinks(fund.id);
  const people = usePeople(fund.id);
  const open = useOpenLink(fund.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const nameIn = ({ personId }: Link) => personFinder(people)(personId ?? '')?.name ?? '';
  const look = { needsServer: true, disabled: open.isBusy, style: { flexGrow: 1 } };

  const header = (
    <>
      <Text tone="secondary">
        {t(
          'A link lets someone with no account read one page, always up to date: the fund’s summary, or one person’s own statement. It works until you revoke it.',
        )}
      </Text>
      <OfflineNote />
      {data && may('makeLink', fund) && (
        <Inline wrap style={{ rowGap: SPACE.tiles, marginBottom: SPACE.cards }}>
          {data.every(({ personId }) => personId) && (
            <Button {...look} label={t('Link to the summary')} onPress={() => open.run()} />
          )}
          <Button
            {...look}
            kind="secondary"
            label={t('Link for a person')}
            onPress={() => setIsChoosing(true)}
          />
        </Inline>
      )}
    </>
  );
  return (
    <Screen list title={t('Links')}>
      <PagedList
        read={{
          data: data && alphabetical(data, nameIn),
          error,
          refetch,
          hasNextPage: false,
          fetchNextPage: refetch,
        }}
        header={header}
        empty={<Empty icon="qrcode" message={t('No links. Only members can see this fund.')} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            title={item.personId ? nameIn(item) : t('The fund’s summary')}
            detail={t('Made {day}', { day: dayText(localDayOf(new Date(item.createdAt))) })}
            end={<Icon name="qrcode" size={20} tone="muted" />}
            onPress={() => showLink(item)}
          />
        )}
      />
      {isChoosing && (
        <PickerSheet
          title={t('Link for a person')}
          options={people.map(({ id, name }) => ({ value: id, label: name }))}
          value=""
          onChange={open.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
