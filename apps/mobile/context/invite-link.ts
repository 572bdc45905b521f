import { codeInLink, t } from '@fundbook/shared';
import * as Linking from 'expo-linking';
import * as z from 'zod';
import { create } from 'zustand';
import { serverInLink } from '@/lib/platform/app-link';
import { storedValue } from '@/lib/platform/stored-value';
import { stageOf, useSession } from './session';
import { toast } from './toasts';

/** The invite to open once its holder has signed in. */
export const heldInvite = storedValue('held-invite', z.string());

interface OpenedInvite {
  code: string;
  server: string | undefined;
  isServerSettled?: true;
}

/** The last invite link that the app was opened with. */
export const useOpenedInvite = create<OpenedInvite | null>(() => null);

/** The opened invite's server, where this phone has another. Only the user may switch to it. */
export function useInviteServer() {
  const { server, isServerSettled } = useOpenedInvite() ?? {};
  const origin = useSession((session) => session.origin);
  return {
    offered: isServerSettled || server === origin ? undefined : server,
    settle: () => useOpenedInvite.setState((invite) => invite && { ...invite, isServerSettled: true }, true),
  };
}

function holdUnlessSignedIn(url: string | null): void {
  const code = url && codeInLink(url);
  if (!code) return;
  useOpenedInvite.setState({ code, server: serverInLink(url) }, true);
  const stage = stageOf(useSession.getState());
  if (stage === 'starting') {
    const unsubscribe = useSession.subscribe(() => {
      unsubscribe();
      holdUnlessSignedIn(url);
    });
  } else if (stage !== 'signedIn') {
    void heldInvite.save(code);
    if (stage === 'signedOut') toast(t('Sign in or create an account to open your invite.'));
  }
}

/**
 * Keeps the code of an invite link through sign-up and Profile setup, and a restart between them. It is an effect,
 * because Android can start the app by a link while its JavaScript is still loaded.
 */
export function watchInviteLinks(): () => void {
  holdUnlessSignedIn(Linking.getLinkingURL());
  const links = Linking.addEventListener('url', ({ url }) => holdUnlessSignedIn(url));
  return () => links.remove();
}

export async function takeHeldInvite(): Promise<string | null> {
  const code = await heldInvite.load();
  if (code) await heldInvite.clear();
  return code;
}
