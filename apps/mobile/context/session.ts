import { Connection, createOpenApi, hasCode, type FundbookApi, type Tokens } from '@fundbook/api-client';
import { accountRoutes, authRoutes, t, userSchema, type SignedIn, type User } from '@fundbook/shared';
import * as z from 'zod';
import { create } from 'zustand';
import { setReachable, watchConnectivity } from '@/lib/platform/connectivity';
import { eraseDrafts } from '@/lib/platform/drafts';
import { device } from '@/lib/platform/this-device';
import { forgetSavedFiles } from '@/lib/platform/save-file';
import { CAN_CHOOSE_SERVER, defaultServerOrigin } from '@/lib/platform/server-address';
import { tokenVault } from '@/lib/platform/token-vault';
import { lastFundOf, storedValue } from '@/lib/platform/stored-value';
import { startAccountSync, type AccountSync } from '@/lib/sync/account-sync';
import { tellOfLostFund, watchRoles } from './membership-notices';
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

const storedUser = storedValue('user', userSchema);
const storedOrigin = storedValue('server', z.string());
/** Set from a browser's sign-out until the server has heard of it. */
const unsentSignOut = storedValue('owed-sign-out', z.literal(true));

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
export const authApi = (origin = useSession.getState().origin) => createOpenApi(transport(origin));

async function openAccount(origin: string, user: User, tokens: Tokens) {
  const connection = new Connection({
    ...transport(origin),
    userId: user.id,
    tokens,
    onReachable: setReachable,
    onRenewed: tokenVault.save,
    async onEnded({ isDeleted }) {
      if (isDeleted) await forgetDeletedAccount();
      else if (await closeAccount()) toast(t('Your sign-in has ended. Sign in again to continue.'));
    },
  });
  const sync = await startAccountSync({
    userId: user.id,
    origin,
    connection,
    device,
    onFundLost: tellOfLostFund,
  });
  const stops = [watchConnectivity(origin, sync.resume), watchRoles(sync)];
  return { user, sync, connection, unwatch: () => stops.forEach((stop) => stop()) };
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
    await authApi(origin).call(authRoutes.signOut, { body: { refreshToken: refreshToken ?? undefined } });
    await unsentSignOut.clear();
  } catch {
    if (tokenVault.usesCookie) setTimeout(() => void retryUnsentSignOut(origin), SIGN_OUT_RETRY_MS);
  }
}

async function retryUnsentSignOut(origin: string): Promise<void> {
  if (await unsentSignOut.load()) await endOnServer(origin, null);
}

/** Starts signed in, with no request, if the device was signed in before. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().isReady) return;
  const origin = (CAN_CHOOSE_SERVER && (await storedOrigin.load())) || defaultServerOrigin();
  const user = (await unsentSignOut.load()) ? null : await storedUser.load();
  const account = user && (await openAccount(origin, user, await tokenVault.load()));
  void retryUnsentSignOut(origin);
  useSession.setState({ isReady: true, origin, account });
}

export async function chooseServer(origin: string): Promise<void> {
  await storedOrigin.save(origin);
  useSession.setState({ origin });
}

export async function startSession(signedIn: SignedIn & { recoveryCode?: string }): Promise<void> {
  await Promise.all([tokenVault.save(signedIn), storedUser.save(signedIn.user), unsentSignOut.clear()]);
  setReachable(true);
  dismissToast();
  const account = await openAccount(useSession.getState().origin, signedIn.user, signedIn);
  useSession.setState({ account, recoveryCode: signedIn.recoveryCode ?? null });
}

export async function storeUser(user: User): Promise<void> {
  const { account } = useSession.getState();
  if (account?.user.id !== user.id) return;
  useSession.setState({ account: { ...account, user } });
  await storedUser.save(user);
}

export const forgetRecoveryCode = () => useSession.setState({ recoveryCode: null });

/** Unsent changes stay on the device, for this account's next sign-in. */
export async function signOut(): Promise<void> {
  const { account, origin } = useSession.getState();
  otherTabs.tell('signed out');
  await closeAccount();
  if (tokenVault.usesCookie) await unsentSignOut.save(true);
  await endOnServer(origin, account?.connection.refreshToken ?? null);
}

async function forgetDeletedAccount(account: Account | null = useSession.getState().account): Promise<void> {
  if (!account) return;
  await closeAccount();
  const { id } = account.user;
  await Promise.all([account.sync.erase({ queueToo: true }), lastFundOf(id).clear(), eraseDrafts(id)]);
  toast(t('Your account was deleted'));
}

export async function deleteAccount(api: FundbookApi): Promise<void> {
  const { account } = useSession.getState();
  try {
    await api.call(accountRoutes.remove, {});
    await forgetDeletedAccount(account);
  } catch (error) {
    // After a lost reply the sign-in is refused, and that refusal says whether the account is gone.
    if (!hasCode(error, 'unauthenticated')) throw error;
  }
}
