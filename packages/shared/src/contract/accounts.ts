import {
  passwordChangeInput,
  passwordCheckInput,
  profilePatch,
  recoverInput,
  recoveryCodeSchema,
  refreshInput,
  signInInput,
  signUpInput,
  signedInSchema,
  signedUpSchema,
  userSchema,
} from '../schemas/account';
import { offersSchema, planStateSchema, purchaseInput } from '../schemas/billing';
import { NO_JSON, type Routes } from './route';

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    open: true,
    body: signUpInput,
    creates: true,
    reply: signedUpSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in',
    open: true,
    body: signInInput,
    reply: signedInSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Renew both tokens',
    open: true,
    body: refreshInput,
    reply: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End a sign-in',
    open: true,
    body: refreshInput,
    reply: NO_JSON,
  },
  recover: {
    method: 'POST',
    path: '/auth/recover',
    summary: 'Reset a password with the recovery code',
    open: true,
    body: recoverInput,
    keyed: true,
    reply: signedUpSchema,
  },
  signInToDemo: {
    method: 'POST',
    path: '/auth/demo',
    summary: "Sign in as the demo's user",
    open: true,
    reply: signedInSchema,
  },
} satisfies Routes;

export const accountRoutes = {
  read: { method: 'GET', path: '/account', summary: 'Read your account', reply: userSchema },
  edit: {
    method: 'PATCH',
    path: '/account',
    summary: 'Change your profile',
    body: profilePatch,
    reply: userSchema,
  },
  remove: { method: 'DELETE', path: '/account', summary: 'Delete your account', reply: NO_JSON },
  changePassword: {
    method: 'POST',
    path: '/account/password',
    summary: 'Change your password',
    body: passwordChangeInput,
    keyed: true,
    reply: NO_JSON,
  },
  replaceRecoveryCode: {
    method: 'POST',
    path: '/account/recovery-code',
    summary: 'Replace your recovery code',
    body: passwordCheckInput,
    keyed: true,
    reply: recoveryCodeSchema,
  },
  confirmRecoveryCode: {
    method: 'POST',
    path: '/account/recovery-code/confirm',
    summary: 'Say that you have saved your recovery code',
    body: recoverInput.pick({ recoveryCode: true }),
    reply: userSchema,
  },
} satisfies Routes;

export const billingRoutes = {
  offers: {
    method: 'GET',
    path: '/billing/offers',
    summary: 'List the offers, with your plan',
    reply: offersSchema,
  },
  purchase: {
    method: 'POST',
    path: '/billing/purchase',
    summary: 'Buy Premium in the sandbox, at no charge',
    body: purchaseInput,
    keyed: true,
    reply: planStateSchema,
  },
  restore: {
    method: 'POST',
    path: '/billing/restore',
    summary: 'Restore your purchases',
    reply: planStateSchema,
  },
} satisfies Routes;
