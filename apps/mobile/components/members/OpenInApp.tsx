import { t } from '@fundbook/shared';
import { openURL } from 'expo-linking';
import { Button } from '@/components/ui';
import { useOpenedInvite } from '@/context/invite-link';
import { appInviteLink } from '@/lib/platform/app-link';
import { IS_PHONE_BROWSER } from '@/lib/platform/phone-browser';

/** A link opens the app by itself only if the app was built for this server, and a page cannot tell who has it. */
export function OpenInApp() {
  const { code, server } = useOpenedInvite() ?? {};
  if (!IS_PHONE_BROWSER || !code || !server) return null;
  return (
    <Button
      kind="link"
      icon="external-link"
      label={t('Have the app? Open the invite there')}
      onPress={() => openURL(appInviteLink(server, code))}
    />
  );
}
