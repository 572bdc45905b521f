import { t } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { Button, Screen, type ScreenProps } from '@/components/ui';
import { useInviteServer } from '@/context/invite-link';
import { useSession } from '@/context/session';
import { CAN_CHOOSE_SERVER } from '@/lib/platform/server-address';
import { ServerSheet } from './ServerSheet';

/** Props for the field that names an account. */
export const IDENTIFIER_INPUT = {
  get label() {
    return t('Username or email');
  },
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
  inputMode: 'email',
  enterKeyHint: 'next',
  // Keeps the keyboard open on the way to the next field.
  submitBehavior: 'submit',
} as const;

/** A screen before sign-in. On a phone it ends with the server's address, which it asks for if there is none. */
export function AuthScreen({ children, ...screen }: ScreenProps & { children: ReactNode }) {
  const origin = useSession((session) => session.origin);
  const [isChoosing, setIsChoosing] = useState(!origin);
  const { offered, settle } = useInviteServer();
  function closeSheet() {
    setIsChoosing(false);
    settle();
  }
  return (
    <Screen {...screen}>
      {children}
      {CAN_CHOOSE_SERVER && (
        <Button
          kind="link"
          icon="server"
          label={origin ? t('Server: {origin}', { origin }) : t('Set your server')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {(isChoosing || offered) && (
        <ServerSheet
          key={offered}
          origin={offered ?? origin}
          isFromInvite={Boolean(offered)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
