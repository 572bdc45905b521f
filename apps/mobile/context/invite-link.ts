import { codeInLink } from '@fundbook/shared';
import * as Linking from 'expo-linking';
import { storedValue } from '@/lib/platform/stored-value';
import { stageOf, useSession } from './session';
import { toast } from './toasts';

const heldInvite = storedValue<string>('held-invite');

function holdUnlessSignedIn(url: string | null): void {
  const code = codeInLink(url ?? '');
  if (!code) return;
  const stage = stageOf(useSession.getState());
  if (stage === 'starting') {
    const unsubscribe = useSession.subscribe(() => {
      unsubscribe();
      holdUnlessSignedIn(url);
    });
  } else if (stage !== 'signedIn') {
    void heldInvite.save(code);
    if (stage === 'signedOut') toast('Sign in or create an account to open your invite.');
  }
}

/** Keeps the code of an invite link through sign-up and Profile setup, and a restart between them. */
export function watchInviteLinks(): void {
  holdUnlessSignedIn(Linking.getLinkingURL());
  Linking.addEventListener('url', ({ url }) => holdUnlessSignedIn(url));
}

export async function takeHeldInvite(): Promise<string | null> {
  const code = await heldInvite.load();
  if (code) await heldInvite.clear();
  return code;
}
