import { linkRoutes, t, type Link } from '@fundbook/shared';
import { setStringAsync } from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import { Linking } from 'react-native';
import { Button, Inline, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { ask } from '@/context/questions';
import { useSession } from '@/context/session';
import { toast } from '@/context/toasts';
import { useFundChange } from '@/hooks/data/funds';
import { useLinkAddress, useLinks, usePage } from '@/hooks/data/statements';
import { useAction } from '@/hooks/screen/actions';
import { goBack } from '@/hooks/screen/navigation';
import { shareLink } from '@/lib/platform/share-link';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { PageScreen } from './PageScreen';

function PassingOn({ fund, link }: { fund: ShownFund; link: Link }) {
  const address = useLinkAddress()(link);
  const copy = useAction(async () =>
    toast(
      (await setStringAsync(address))
        ? t('Link copied')
        : t('Could not copy. Select the text and copy it by hand.'),
    ),
  );
  const share = useAction(async () => (await shareLink(fund.name, address)) || copy.run());
  return (
    <>
      <Text tone="secondary" style={{ marginTop: SPACE.tiles }}>
        {link.personId
          ? t('Whoever has it sees this person’s charges and payments, and nobody else’s.')
          : t(
              'Whoever has it sees each year’s balances and totals by category, but no person, place, beneficiary or note.',
            )}
      </Text>
      <Inline gap="wide" wrap>
        <Button kind="link" icon="share-alt" label={t('Share')} onPress={share.run} />
        <Button kind="link" icon="copy" label={t('Copy')} onPress={copy.run} />
        <Button
          kind="link"
          icon="external-link"
          label={t('Open the page')}
          onPress={() => Linking.openURL(address)}
        />
      </Inline>
    </>
  );
}

/** A link's QR code, as it is printed for the noticeboard. */
export function LinkDetail({ fund }: { fund: ShownFund }) {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const params = { id: linkId };
  const link = useLinks(fund.id).data?.find(({ id }) => id === linkId);
  const page = usePage(fund.id, linkRoutes.poster, {
    params,
    query: { origin: useSession(({ origin }) => origin) },
  });
  const changeFund = useFundChange();
  const parent = `/fund/${fund.id}/links` as const;
  const revoke = useAction(async () => {
    const message = t('It stops working at once, and so does its printed QR code.');
    if (!(await ask({ title: t('Revoke this link?'), message, action: t('Revoke'), isDestructive: true })))
      return;
    await changeFund(fund.id, async ({ call }) => {
      await call(linkRoutes.revoke, { params });
      goBack(parent);
    });
    toast(t('Link revoked'));
  });
  return (
    <PageScreen
      {...{ page, parent }}
      title={t('Link')}
      fileName={[fund.name, 'link']}
      controls={link && <PassingOn {...{ fund, link }} />}
      actions={
        link && (
          <Button
            kind="dangerLink"
            label={t('Revoke')}
            needsServer
            onPress={revoke.run}
            style={{ paddingHorizontal: SPACE.cards }}
          />
        )
      }
    />
  );
}
