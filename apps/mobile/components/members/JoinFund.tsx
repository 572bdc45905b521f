import { hasCode } from '@fundbook/api-client';
import { inviteRoutes, joinInput, labels, msg, t, type InvitePreview } from '@fundbook/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Badge,
  Banner,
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
import { InvalidCodeAdvice } from './InvalidCodeAdvice';
import { OpenInApp } from './OpenInApp';
import { A_ROLE, ROLE_POWERS } from './wording';

const OBSTACLES = labels({
  fund_full: msg('This fund is full. Its owner must make room or subscribe before you can join.'),
  fund_archived: msg('This fund is archived. Its owner must unarchive it before you can join.'),
});

function actionFor(invite: InvitePreview | undefined): string {
  if (invite?.obstacle) return t('Check again');
  return invite?.isMember ? t('Open fund') : t('Join');
}

function PreviewCard({
  invite: { fundName, personName, role, isMember, obstacle },
}: {
  invite: InvitePreview;
}) {
  return (
    <Card role="group" aria-label={t('Invite')} aria-live="polite">
      <Inline gap="cards">
        <IconTile icon="users" />
        <Column grow>
          <Text variant="name">{fundName}</Text>
        </Column>
        {!isMember && <Badge label={ROLE_LABELS[role]} />}
      </Inline>
      {isMember && <Text tone="secondary">{t('You are already a member of this fund.')}</Text>}
      {obstacle && <Banner tone="warning" message={OBSTACLES[obstacle]} />}
      {!isMember && !obstacle && (
        <>
          <Text tone="secondary">
            {t('You will join as {role}. {powers}', { role: A_ROLE[role], powers: ROLE_POWERS[role] })}
          </Text>
          {personName && (
            <Text tone="secondary">
              {t('In this fund’s books you will be {name}.', { name: personName })}
            </Text>
          )}
          <Text variant="meta">{t('Members will see your display name, never your username or email.')}</Text>
        </>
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
      if (!preview.data || preview.data.obstacle) return preview.refetch({ cancelRefetch: false });
      const { fundId } = preview.data;
      await changeFund(fundId, ({ call }) => call(inviteRoutes.join, { params: { code } }));
      router.dismissTo(`/fund/${fundId}`);
    },
    (error) => {
      if (hasCode(error, 'fund_full', 'fund_archived')) void preview.refetch();
      else setFailure(messageOf(error));
    },
  );

  return (
    <Screen
      kind="form"
      title={t('Join fund')}
      footer={
        <Button
          label={actionFor(preview.data)}
          needsServer
          busy={join.isBusy || preview.isLoading}
          onPress={join.run}
        />
      }
    >
      <OfflineNote />
      <Input
        label={t('Invite code')}
        hint={t('Type the code from the fund’s owner, or paste their link.')}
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
      {hasCode(preview.error, 'invite_invalid') && <InvalidCodeAdvice typed={typed} />}
      {!refusal && <Failure message={failure} />}
      {code && !refusal && (
        <Loaded read={preview} heights={[140]}>
          {(invite) => <PreviewCard invite={invite} />}
        </Loaded>
      )}
      {linkedCode !== '' && !refusal && <OpenInApp />}
    </Screen>
  );
}

/** `/join`, and `/join/CODE` from an invite link. */
export function JoinRoute() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <JoinFund key={code} linkedCode={code} />;
}
