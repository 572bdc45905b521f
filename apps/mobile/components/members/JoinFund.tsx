import { hasCode } from '@fundbook/api-client';
import { inviteRoutes, joinInput, type InvitePreview } from '@fundbook/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  Failure,
  IconTile,
  Inline,
  Input,
  Loaded,
  OfflineNote,
  Screen,
  Text,
} from '@/components/ui';
import { ROLE_LABELS } from '@/constants/labels';
import { useAction } from '@/hooks/screen/actions';
import { useFundChange } from '@/hooks/data/funds';
import { useInvitePreview } from '@/hooks/data/invites';
import { messageOf } from '@/lib/i18n/format';
import { A_ROLE, ROLE_POWERS } from './wording';

function PreviewCard({ invite: { fundName, role, isMember } }: { invite: InvitePreview }) {
  return (
    <Card role="group" aria-label="Invite" aria-live="polite">
      <Inline gap="cards">
        <IconTile icon="users" />
        <Column grow>
          <Text variant="name">{fundName}</Text>
        </Column>
        {!isMember && <Badge label={ROLE_LABELS[role]} />}
      </Inline>
      <Text tone="secondary">
        {isMember
          ? 'You are already a member of this fund.'
          : `You will join as ${A_ROLE[role]}. ${ROLE_POWERS[role]}`}
      </Text>
      {!isMember && (
        <Text variant="meta">Members will see your display name, never your username or email.</Text>
      )}
    </Card>
  );
}

function JoinFund({ linkedCode }: { linkedCode: string }) {
  const changeFund = useFundChange();
  const [typed, setTyped] = useState(linkedCode);
  const [isSubmitted, setIsSubmitted] = useState(Boolean(linkedCode));
  const [failure, setFailure] = useState<string | null>(null);
  const input = joinInput.safeParse({ code: typed });
  const code = input.data?.code;
  const preview = useInvitePreview(code);
  const refusal = hasCode(preview.error, 'invite_invalid', 'rate_limited')
    ? preview.error.message
    : undefined;

  const join = useAction(
    async () => {
      setIsSubmitted(true);
      setFailure(null);
      if (!code || hasCode(preview.error, 'invite_invalid')) return;
      // Nobody joins a fund whose name they have not seen.
      if (!preview.data) return preview.refetch({ cancelRefetch: false });
      const { fundId } = preview.data;
      await changeFund(fundId, ({ call }) => call(inviteRoutes.join, { params: { code } }));
      router.dismissTo(`/fund/${fundId}`);
    },
    (error) => setFailure(messageOf(error)),
  );

  return (
    <Screen
      kind="form"
      title="Join fund"
      footer={
        <Button
          label={preview.data?.isMember ? 'Open fund' : 'Join'}
          needsServer
          busy={join.isBusy || preview.isLoading}
          onPress={join.run}
        />
      }
    >
      <OfflineNote />
      <Input
        label="Invite code"
        hint="Type the code from the fund's owner, or paste their link."
        error={refusal ?? (isSubmitted ? input.error?.issues[0]?.message : undefined)}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setIsSubmitted(false);
          setFailure(null);
        }}
        onSubmitEditing={() => join.run()}
      />
      {hasCode(preview.error, 'invite_invalid') && (
        <Text tone="secondary">Check the code, or ask the owner for a new one.</Text>
      )}
      {!refusal && <Failure message={failure} />}
      {code && !refusal && (
        <Loaded read={preview} heights={[140]}>
          {(invite) => <PreviewCard invite={invite} />}
        </Loaded>
      )}
    </Screen>
  );
}

/** `/join`, and `/join/CODE` from an invite link. */
export function JoinRoute() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <JoinFund key={code} linkedCode={code} />;
}
