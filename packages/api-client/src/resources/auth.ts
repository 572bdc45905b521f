import type { Credentials, Health, RecoverInput, SignedIn, SignedUp } from '@fundbook/shared';
import { createTransport, type TransportOptions } from '../transport';

/** The calls that need no sign-in. */
export function createAuthApi(options: TransportOptions) {
  const http = createTransport(options);
  const post = async <T>(url: string, body: object) => (await http.post<T>(url, body)).data;
  return {
    signUp: (credentials: Credentials) => post<SignedUp>('/auth/signup', credentials),
    signIn: (credentials: Credentials) => post<SignedIn>('/auth/signin', credentials),
    recover: (input: RecoverInput) => post<SignedUp>('/auth/recover', input),
    signOut: (refreshToken: string | null) =>
      post<void>('/auth/signout', { refreshToken: refreshToken ?? undefined }),
    health: async () => (await http.get<Health>('/health')).data,
    /** Only the demo has this route. */
    signInToDemo: () => post<SignedIn>('/auth/demo', {}),
  };
}
