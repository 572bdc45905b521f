import { inviteLink, may, t, type Invite } from '@fundbook/shared';
import { setStringAsync } from 'expo-clipboard';
import { Badge, Button, Card, Column, FitText, Inline, Text } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { ask } from '@/context/questions';
import { useSession } from '@/context/session';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useFundChange } from '@/hooks/data/funds';
import { revokeCode } from '@/hooks/data/invites';
import { A_ROLE, inviteStatus, spacedCode } from './wording';
import { shareLink } from '@/lib/platform/share-link';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { useNameOf } from '@/hooks/data/people';

async function copy(text: string, done: string) {
  toast((await setStringAsync(text)) ? done : t('Could not copy. Pass the code on by hand.'));
}

export function InviteCard({ fund, invite }: { fund: ShownFund; invite: Invite }) {
  const { code, role, personId } = invite;
  const nameOf = useNameOf(fund.id);
  const changeFund = useFundChange();
  const link = inviteLink(
    useSession((session) => session.origin),
    code,
  );

  const copyCode = useAction(() => copy(code, t('Code copied')));
  const share = useAction(async () => {
    const words = t('Join {fundName} on Fundbook as {role}:', { fundName: fund.name, role: A_ROLE[role] });
    if (!(await shareLink(words, link))) await copy(link, t('Link copied'));
  });
  const revoke = useAction(async () => {
    const message = t('Nobody else can join with it. Those who already have stay members.');
    if (
      !(await ask({
        title: t('Revoke {code}?', { code: spacedCode(code) }),
        message,
        action: t('Revoke'),
        isDestructive: true,
      }))
    )
      return;
    await changeFund(fund.id, (api) => revokeCode(api, code));
    toast(t('Invite revoked'));
  });

  return (
    <Card
      role="group"
      aria-label={role === 'editor' ? t('Editor invite') : t('Viewer invite')}
      style={{ gap: 0, paddingBottom: SPACE.tight }}
    >
      <Column gap="hair">
        <Inline spread>
          <Text variant="section" style={{ flexShrink: 1 }}>
            {personId ? t('For {name}', { name: nameOf(personId) }) : t('Invite code')}
          </Text>
          <Badge label={ROLE_LABELS[role]} />
        </Inline>
        <FitText testID="invite-code" variant="hero" selectable style={{ letterSpacing: 3 }}>
          {spacedCode(code)}
        </FitText>
        <Text variant="meta">{inviteStatus(invite, new Date())}</Text>
      </Column>
      <Inline spread wrap>
        <Inline gap="wide" wrap>
          {may('invite', fund) && (
            <>
              <Button kind="link" icon="copy" label={t('Copy')} onPress={copyCode.run} />
              <Button kind="link" icon="share-alt" label={t('Share')} onPress={share.run} />
            </>
          )}
        </Inline>
        <Button kind="dangerLink" label={t('Revoke')} needsServer busy={revoke.isBusy} onPress={revoke.run} />
      </Inline>
    </Card>
  );
}
