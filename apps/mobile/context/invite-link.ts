import * as Linking from 'expo-linking';
import { storedValue } from '@/lib/stored-value';
import { stageOf, useSession } from './session';

const heldInvite = storedValue<string>('held-invite');

function holdUnlessSignedIn(url: string | null): void {
  const code = /\bjoin\/([\w-]+)/.exec(url ?? '')?.[1];
  if (!code) return;
  const stage = stageOf(useSession.getState());
  if (stage === 'starting') {
    const unsubscribe = useSession.subscribe(() => {
      unsubscribe();
      holdUnlessSignedIn(url);
    });
  } else if (stage !== 'signedIn') {
    void heldInvite.save(code);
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
