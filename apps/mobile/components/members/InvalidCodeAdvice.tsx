import { t } from '@fundbook/shared';
import { Text } from '@/components/ui';
import { useOpenedInvite } from '@/context/invite-link';
import { useSession } from '@/context/session';
import { serverInLink } from '@/lib/platform/app-link';

/** What to do about a code that the server does not know. `typed` is the code, or a pasted link. */
export function InvalidCodeAdvice({ typed }: { typed: string }) {
  const origin = useSession((session) => session.origin);
  const opened = useOpenedInvite();
  const server = (opened?.code === typed ? opened.server : serverInLink(typed)) ?? origin;
  return (
    <Text tone="secondary">
      {server === origin
        ? t('Check the code, or ask the owner for a new one.')
        : t(
            'This invite is for {server}, and you are signed in at {origin}. To join, sign out and open the link.',
            { server, origin },
          )}
    </Text>
  );
}
