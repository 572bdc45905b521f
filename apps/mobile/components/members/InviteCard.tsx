import { inviteLink, isolated, may, type Invite } from '@fundbook/shared';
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

async function copy(text: string, what: string) {
  toast((await setStringAsync(text)) ? `${what} copied` : 'Could not copy. Pass the code on by hand.');
}

export function InviteCard({ fund, invite }: { fund: ShownFund; invite: Invite }) {
  const { code, role } = invite;
  const changeFund = useFundChange();
  const link = inviteLink(
    useSession((session) => session.origin),
    code,
  );

  const copyCode = useAction(() => copy(code, 'Code'));
  const share = useAction(async () => {
    const words = `Join ${isolated(fund.name)} on Fundbook as ${A_ROLE[role]}:`;
    if (!(await shareLink(words, link))) await copy(link, 'Link');
  });
  const revoke = useAction(async () => {
    const message = 'Nobody else can join with it. Those who already have stay members.';
    if (
      !(await ask({ title: `Revoke ${spacedCode(code)}?`, message, action: 'Revoke', isDestructive: true }))
    )
      return;
    await changeFund(fund.id, (api) => revokeCode(api, code));
    toast('Invite revoked');
  });

  return (
    <Card
      role="group"
      aria-label={`${ROLE_LABELS[role]} invite`}
      style={{ gap: 0, paddingBottom: SPACE.tight }}
    >
      <Column gap="hair">
        <Inline spread>
          <Text variant="section">Invite code</Text>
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
              <Button kind="link" icon="copy" label="Copy" onPress={copyCode.run} />
              <Button kind="link" icon="share-alt" label="Share" onPress={share.run} />
            </>
          )}
        </Inline>
        <Button kind="dangerLink" label="Revoke" needsServer busy={revoke.isBusy} onPress={revoke.run} />
      </Inline>
    </Card>
  );
}
