import type { PasswordChangeInput, ProfilePatch, User } from '@fundbook/shared';
import type { Connection } from '../connection';

export const accountApi = (http: Connection) => ({
  read: () => http.get<User>('/account'),
  edit: (patch: ProfilePatch) => http.patch<User>('/account', patch),
  remove: () => http.delete('/account'),
  changePassword: (input: PasswordChangeInput) => http.post('/account/password', input),
  replaceRecoveryCode: (input: { currentPassword: string }) =>
    http.post<{ recoveryCode: string }>('/account/recovery-code', input),
});
