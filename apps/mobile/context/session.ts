import { Connection, createAuthApi, type Tokens } from '@fundbook/api-client';
import { isolated, type SignedIn, type User } from '@fundbook/shared';
import { create } from 'zustand';
import { noteReachable, watchConnectivity } from '@/lib/connectivity';
import { device } from '@/lib/device';
import { forgetSavedFiles } from '@/lib/platform/save-file';
import { CAN_CHOOSE_SERVER, defaultServerOrigin } from '@/lib/platform/server-address';
import { tokenVault } from '@/lib/platform/token-vault';
import { lastFundOf, storedValue } from '@/lib/stored-value';
import { startAccountSync, type AccountSync } from '@/lib/sync/account-sync';
import { ask } from './questions';
import { dismissToast, toast } from './toasts';

export interface Account {
  user: User;
  sync: AccountSync;
}

interface Session {
  isReady: boolean;
  /** The server's address; empty on a phone until one is set. */
  origin: string;
  account: (Account & { connection: Connection; unwatch(): void }) | null;
  /** Shown once, after sign-up or recovery. */
  recoveryCode: string | null;
}

const storedUser = storedValue<User>('user');
/** The user who was shown a recovery code and has not said that it is saved. */
const owesRecoveryCode = storedValue<string>('unsaved-recovery-code');
const storedOrigin = storedValue<string>('server');
/** Set from a browser's sign-out until the server has heard of it. */
const owedSignOut = storedValue<true>('owed-sign-out');

const SIGN_OUT_RETRY_MS = 5000;
const otherTabs = device.openTabChannel<'signed out'>('fundbook.session', () => void closeAccount());

export const useSession = create<Session>(() => ({
  isReady: false,
  origin: '',
  account: null,
  recoveryCode: null,
}));

export function stageOf({ isReady, account, recoveryCode }: Session) {
  if (!isReady) return 'starting';
  if (!account) return 'signedOut';
  return recoveryCode || !account.user.displayName ? 'settingUp' : 'signedIn';
}

const transport = (origin: string) => ({ origin, usesCookie: tokenVault.usesCookie });
export const authApi = (origin = useSession.getState().origin) => createAuthApi(transport(origin));

async function openAccount(origin: string, user: User, tokens: Tokens) {
  const connection = new Connection({
    ...transport(origin),
    userId: user.id,
    tokens,
    onReachable: noteReachable,
    onRenewed: tokenVault.save,
    onEnded: () =>
      void closeAccount().then(
        (wasOpen) => wasOpen && toast('Your sign-in has ended. Sign in again to continue.'),
      ),
  });
  const sync = await startAccountSync({
    userId: user.id,
    origin,
    connection,
    device,
    // An owner can only have deleted it themselves.
    onFundLost: (fund) =>
      fund.role !== 'owner' && toast(`You are no longer a member of ${isolated(fund.name)}.`),
  });
  return { user, sync, connection, unwatch: watchConnectivity(origin, sync.resume) };
}

/** Answers whether an account was open. */
async function closeAccount(): Promise<boolean> {
  const { account } = useSession.getState();
  if (!account) return false;
  useSession.setState({ account: null, recoveryCode: null });
  dismissToast();
  account.unwatch();
  account.sync.stop();
  forgetSavedFiles();
  // Another tab may already have signed in as someone else.
  if ((await storedUser.load())?.id === account.user.id) await storedUser.clear();
  await Promise.all([tokenVault.clear(), account.sync.erase({ queueToo: false })]);
  return true;
}

/** A browser keeps trying, because only the server can take its cookie away. A phone has erased its tokens. */
async function endOnServer(origin: string, refreshToken: string | null): Promise<void> {
  try {
    await authApi(origin).signOut(refreshToken);
    await owedSignOut.clear();
  } catch {
    if (tokenVault.usesCookie) setTimeout(() => void payOwedSignOut(origin), SIGN_OUT_RETRY_MS);
  }
}

async function payOwedSignOut(origin: string): Promise<void> {
  if (await owedSignOut.load()) await endOnServer(origin, null);
}

/** Starts signed in, with no request, if the device was signed in before. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().isReady) return;
  const origin = (CAN_CHOOSE_SERVER && (await storedOrigin.load())) || defaultServerOrigin();
  const user = (await owedSignOut.load()) ? null : await storedUser.load();
  const account = user && (await openAccount(origin, user, await tokenVault.load()));
  void payOwedSignOut(origin);
  useSession.setState({ isReady: true, origin, account });
  if (user && (await owesRecoveryCode.load()) === user.id) void remindOfRecoveryCode();
}

async function remindOfRecoveryCode(): Promise<void> {
  const isSaved = await ask({
    title: 'Did you save your recovery code?',
    message: 'It cannot be shown again, and a forgotten password needs it. Settings can make you a new one.',
    action: 'I have saved it',
    cancel: 'Remind me next time',
  });
  if (isSaved) forgetRecoveryCode();
}

export async function chooseServer(origin: string): Promise<void> {
  await storedOrigin.save(origin);
  useSession.setState({ origin });
}

export async function startSession(signedIn: SignedIn & { recoveryCode?: string }): Promise<void> {
  await Promise.all([tokenVault.save(signedIn), storedUser.save(signedIn.user), owedSignOut.clear()]);
  if (signedIn.recoveryCode) await owesRecoveryCode.save(signedIn.user.id);
  noteReachable(true);
  dismissToast();
  const account = await openAccount(useSession.getState().origin, signedIn.user, signedIn);
  useSession.setState({ account, recoveryCode: signedIn.recoveryCode ?? null });
}

export async function noteUser(user: User): Promise<void> {
  const { account } = useSession.getState();
  if (account?.user.id !== user.id) return;
  useSession.setState({ account: { ...account, user } });
  await storedUser.save(user);
}

export function forgetRecoveryCode(): void {
  useSession.setState({ recoveryCode: null });
  void owesRecoveryCode.clear();
}

/** Unsent changes stay on the device, for this account's next sign-in. */
export async function signOut(): Promise<void> {
  const { account, origin } = useSession.getState();
  otherTabs.tell('signed out');
  await closeAccount();
  if (tokenVault.usesCookie) await owedSignOut.save(true);
  await endOnServer(origin, account?.connection.refreshToken ?? null);
}

export async function deleteAccount(): Promise<void> {
  const { account } = useSession.getState();
  await account?.sync.api.account.remove();
  await closeAccount();
  // The ended live connection may have closed the account first.
  await account?.sync.erase({ queueToo: true });
  if (account) await lastFundOf(account.user.id).clear();
}
