import { randomUUID } from 'node:crypto';
import { PASSWORD, imageForm } from '../../../src/testing/client';
import { fileForm, longStatement } from '../../../src/testing/imports';
import { LISTING, plainPhoto } from '../../../src/testing/market';
import { moveOf } from '../../../src/testing/places';
import { chargeFor, duesFor } from './scene';
import { BUDGET, scheduleFor } from '../../../src/testing/plans';

/** The table's columns. `former` was an editor and has been removed; `stranger` owns another fund. */
export const CALLERS = ['owner', 'editor', 'viewer', 'former', 'stranger', 'signedOut'];

/** What a cell's word stands for. Any other cell is a status of success. */
export const REFUSALS = {
  400: '400 invalid',
  401: '401 unauthenticated',
  403: '403 forbidden',
  arc: '403 fund_archived',
  404: '404 not_found',
  inv: '404 invite_invalid',
  own: '409 transfer_required',
  mem: '409 fund_has_members',
};

const ENTRY = { kind: 'income', amount: '5.00', date: '2027-01-05' };
const upload = async () => imageForm(await plainPhoto());
const newcomer = () => ({ identifier: randomUUID(), password: PASSWORD, recoveryCode: 'WRONG' });
const ownersEntry = { about: "the owner's entry", id: (scene) => scene.ownersEntry.id };
const ownersImport = { about: "the owner's finished one", id: (scene) => scene.ownersImport.id };
const ownersSchedule = { about: "the owner's schedule", id: (scene) => scene.ownersSchedule.id };
const draft = { about: 'a draft', id: async (scene) => (await scene.newDraft()).id };

const KNOWN_MESSAGE = { id: randomUUID(), body: 'Hello' };
async function threadWithKnownMessage({ editor, newListing }) {
  const { id } = await editor.ok('POST', '/conversations', { listingId: (await newListing()).id });
  return (await editor.ok('POST', `/conversations/${id}/messages`, KNOWN_MESSAGE)).conversationId;
}

const MEMBERS_READ = '200 200 200 404 404 401';
const SIGNED_IN = '200 200 200 200 200 401';

/**
 * Every route, with what each caller gets, written from the rules and not from the policy's code:
 *
 *   [route, on an active fund, on an archived fund ('same' if no different), request]
 *
 * `request` may hold a `body`, a `query`, and an `id` or `userId` in place of the usual one (see `pathOf` in
 * scene.ts). Each is a value, or a function of the scene. `about` names a route's second row.
 */
// prettier-ignore
export const TABLE = [
  //                                      own edi vie for str out    own edi vie for str out
  ['GET /health',                        '200 200 200 200 200 200', 'same'],
  ['GET /openapi.json',                  '200 200 200 200 200 200', 'same'],
  ['POST /auth/signup',                  '201 201 201 201 201 201', 'same', { body: newcomer }],
  // An access token is no stand-in for the secret that these ask for.
  ['POST /auth/signin',                  '401 401 401 401 401 401', 'same', { body: newcomer }],
  ['POST /auth/recover',                 '401 401 401 401 401 401', 'same', { body: newcomer }],
  ['POST /auth/refresh',                 '401 401 401 401 401 401', 'same', { body: { refreshToken: 'unknown' } }],
  ['POST /auth/signout',                 '204 204 204 204 204 204', 'same', { body: { refreshToken: 'unknown' } }],

  ['GET /account',                       SIGNED_IN,                 'same'],
  ['PATCH /account',                     SIGNED_IN,                 'same', { body: { defaultCurrency: 'EUR' } }],
  ['DELETE /account',                    'own 204 204 204 204 401', 'same', { endsAccounts: true }],
  ['POST /account/password',             '204 204 204 204 204 401', 'same', { body: { currentPassword: PASSWORD, password: PASSWORD } }],
  ['POST /account/recovery-code',        SIGNED_IN,                 'same', { body: { currentPassword: PASSWORD } }],
  ['POST /account/recovery-code/confirm', '400 400 400 400 400 401', 'same', { body: { recoveryCode: 'WRONG' } }],
  ['GET /dashboard',                     SIGNED_IN,                 'same', { query: 'today=2027-01-06' }],
  ['POST /feeds',                        SIGNED_IN,                 'same', { body: { today: '2027-01-06' } }],

  ['GET /funds',                         SIGNED_IN,                 'same'],
  ['POST /funds',                        '201 201 201 201 201 401', 'same', { body: { name: 'New', type: 'shared', currency: 'USD' } }],
  ['GET /funds/:id',                     MEMBERS_READ,              'same'],
  ['PATCH /funds/:id',                   '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { name: 'Renamed' } }],
  ['PATCH /funds/:id',                   '200 403 403 404 404 401', 'arc 403 403 404 404 401', { about: 'archiving', body: { status: 'archived' } }],
  ['PATCH /funds/:id',                   '200 403 403 404 404 401', 'same', { about: 'unarchiving', body: { status: 'active' } }],
  ['DELETE /funds/:id',                  'mem 403 403 404 404 401', 'same'],
  ['GET /funds/:id/activity',            MEMBERS_READ,              'same'],
  ['GET /funds/:id/reports',             MEMBERS_READ,              'same', { query: 'group=member' }],
  ['GET /funds/:id/reports',             MEMBERS_READ,              'same', { about: 'as CSV', query: 'group=member&format=csv' }],
  ['GET /funds/:id/export',              MEMBERS_READ,              'same'],
  ['GET /funds/:id/export',              MEMBERS_READ,              'same', { about: 'as a workbook', query: 'format=xlsx' }],
  ['GET /funds/:id/archive',             '200 403 403 404 404 401', 'same'],
  ['GET /reports',                       SIGNED_IN,                 'same'],

  ['GET /funds/:id/entries',             MEMBERS_READ,              'same'],
  ['GET /funds/:id/entries',             MEMBERS_READ,              'same', { about: 'deleted ones', query: 'deleted=true' }],
  ['GET /funds/:id/entry-changes',       MEMBERS_READ,              'same', { query: 'since=0' }],
  ['GET /funds/:id/totals',              MEMBERS_READ,              'same'],
  ['GET /funds/:id/beneficiaries',       MEMBERS_READ,              'same'],
  ['GET /funds/:id/products',            MEMBERS_READ,              'same'],
  ['POST /funds/:id/entries',            '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: ENTRY }],
  ['GET /entries/:id',                   MEMBERS_READ,              'same'],
  ['GET /entries/:id/history',           MEMBERS_READ,              'same'],
  ['PATCH /entries/:id',                 '200 200 403 404 404 401', 'arc arc 403 404 404 401', { body: { version: 1, note: 'x' } }],
  ['PATCH /entries/:id',                 '200 403 403 404 404 401', 'arc 403 403 404 404 401', { ...ownersEntry, body: { version: 1, note: 'x' } }],
  ['DELETE /entries/:id',                '200 200 403 404 404 401', 'arc arc 403 404 404 401', { query: 'version=1' }],
  ['DELETE /entries/:id',                '200 403 403 404 404 401', 'arc 403 403 404 404 401', { ...ownersEntry, query: 'version=1' }],
  ['POST /entries/:id/restore',          '200 200 403 404 404 401', 'arc arc 403 404 404 401', { id: (scene) => scene.editorsDeleted.id, body: { version: 2 } }],
  ['POST /entries/:id/restore',          '200 403 403 404 404 401', 'arc 403 403 404 404 401', { about: "a former member's entry", id: (scene) => scene.formersDeleted.id, body: { version: 2 } }],
  ['POST /funds/:id/bulk-changes',       '200 200 403 404 404 401', 'arc arc 403 404 404 401', { body: (scene) => ({ action: 'delete', entries: [scene.editorsEntry] }) }],
  ['POST /funds/:id/bulk-changes',       '200 403 403 404 404 401', 'arc arc 403 404 404 401', { about: "with the owner's entry", body: (scene) => ({ action: 'delete', entries: [scene.editorsEntry, scene.ownersEntry] }) }],
  ['POST /funds/:id/undo',               '200 200 403 404 404 401', 'arc arc 403 404 404 401', { body: ({ tidied: { revision } }) => ({ revision }) }],
  ['POST /entries/:id/receipts',         '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: upload }],
  ['POST /entries/:id/receipts',         '201 403 403 404 404 401', 'arc 403 403 404 404 401', { ...ownersEntry, body: upload }],
  ['GET /receipts/:id',                  MEMBERS_READ,              'same'],
  ['DELETE /receipts/:id',               '204 204 403 404 404 401', 'arc arc 403 404 404 401'],
  ['DELETE /receipts/:id',               '204 403 403 404 404 401', 'arc 403 403 404 404 401', { about: "the owner's entry", id: (scene) => scene.ownersReceipt.id }],

  ['GET /funds/:id/imports',             MEMBERS_READ,              'same'],
  ['POST /funds/:id/imports',            '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: () => fileForm(longStatement(1)) }],
  ['GET /imports/:id',                   '403 200 403 404 404 401', 'same'],
  ['GET /imports/:id',                   MEMBERS_READ,              'same', ownersImport],
  ['GET /imports/:id/rows',              '403 200 403 404 404 401', 'same'],
  ['PATCH /imports/:id',                 '403 200 403 404 404 401', 'arc arc 403 404 404 401', { body: { similar: 'add' } }],
  ['POST /imports/:id/commit',           '403 200 403 404 404 401', 'arc arc 403 404 404 401'],
  ['POST /imports/:id/undo',             '200 403 403 404 404 401', 'arc 403 403 404 404 401', ownersImport],
  // Once the editor has discarded it, it is gone for the viewer too.
  ['DELETE /imports/:id',                '403 204 404 404 404 401', 'same'],

  ['GET /funds/:id/categories',          MEMBERS_READ,              'same'],
  ['POST /funds/:id/categories',         '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: { name: 'Lift' } }],
  ['PATCH /categories/:id',              '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { name: 'Meals' } }],
  ['DELETE /categories/:id',             '204 403 403 404 404 401', 'arc 403 403 404 404 401'],

  ['GET /funds/:id/places',              MEMBERS_READ,              'same'],
  ['POST /funds/:id/places',             '201 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { name: 'Cash' } }],
  ['PATCH /funds/:id/places/:placeId',   '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { name: 'Safe' } }],
  ['DELETE /funds/:id/places/:placeId',  '204 403 403 404 404 401', 'arc 403 403 404 404 401'],
  ['POST /moves',                        '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: ({ fund, place }) => moveOf('5', { fundId: fund.id }, { fundId: fund.id, placeId: place.id }) }],
  ['POST /moves',                        '201 404 403 404 404 401', 'arc arc 403 404 404 401', { about: "to the owner's other fund", body: ({ fund, otherFund }) => moveOf('5', { fundId: fund.id }, { fundId: otherFund.id }) }],
  ['POST /moves',                        '201 404 404 404 404 401', 'arc 404 404 404 404 401', { about: "from the owner's other fund", body: ({ fund, otherFund }) => moveOf('5', { fundId: otherFund.id }, { fundId: fund.id }) }],
  ['GET /funds/:id/reconciliations',     MEMBERS_READ,              'same'],
  ['POST /funds/:id/reconciliations',    '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: ({ fund }) => ({ placeId: fund.id, date: '2027-01-05', balance: '0', entryIds: [] }) }],
  ['DELETE /reconciliations/:id',        '204 403 403 404 404 401', 'arc 403 403 404 404 401', { id: (scene) => scene.reconciliation.id }],

  ['GET /funds/:id/members',             MEMBERS_READ,              'same'],
  ['GET /funds/:id/members',             MEMBERS_READ,              'same', { about: 'former ones', query: 'former=true' }],
  ['GET /funds/:id/candidates',          '200 403 403 404 404 401', 'arc 403 403 404 404 401'],
  ['POST /funds/:id/members',            '201 403 403 404 404 401', 'arc 403 403 404 404 401', { body: (scene) => ({ userId: scene.friend.id, role: 'viewer' }) }],
  ['PATCH /funds/:id/members/:userId',   '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { role: 'editor' } }],
  ['DELETE /funds/:id/members/:userId',  '204 403 204 404 404 401', 'same', { about: 'the viewer' }],
  ['DELETE /funds/:id/members/:userId',  '204 204 403 404 404 401', 'same', { about: 'the editor', userId: (scene) => scene.editor.id }],
  ['DELETE /funds/:id/members/:userId',  'own 403 403 404 404 401', 'same', { about: 'the owner', userId: (scene) => scene.owner.id }],
  ['GET /funds/:id/members/:userId/transfer', '200 403 403 404 404 401', 'same'],
  ['POST /funds/:id/transfer',           '200 403 403 404 404 401', 'same', { body: (scene) => ({ userId: scene.editor.id }) }],

  ['GET /funds/:id/people',              MEMBERS_READ,              'same'],
  ['GET /funds/:id/people/:personId',    MEMBERS_READ,              'same'],
  ['GET /funds/:id/arrears',             MEMBERS_READ,              'same'],
  ['POST /funds/:id/people',             '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: { name: 'Flat 2' } }],
  ['POST /funds/:id/people-lists',       '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: { names: ['Flat 1', 'Flat 2'] } }],
  ['PATCH /funds/:id/people/:personId',  '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { name: 'The Mews' } }],
  ['DELETE /funds/:id/people/:personId', '204 403 403 404 404 401', 'arc 403 403 404 404 401'],
  ['POST /funds/:id/people/:personId/merge', '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: (scene) => ({ into: scene.editor.id }) }],
  ['GET /funds/:id/settlement',          MEMBERS_READ,              'same'],
  ['POST /funds/:id/settlement',         '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: ({ personId }) => ({ date: '2027-01-05', payments: [{ fromId: personId, toId: null, amount: '5' }] }) }],
  ['GET /funds/:id/dues',                MEMBERS_READ,              'same'],
  ['POST /funds/:id/dues',               '201 403 403 404 404 401', 'arc 403 403 404 404 401', { body: duesFor }],
  ['PATCH /dues/:id',                    '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { every: 'year' } }],
  ['DELETE /dues/:id',                   '204 403 403 404 404 401', 'arc 403 403 404 404 401'],
  ['GET /funds/:id/charges',             MEMBERS_READ,              'same'],
  ['POST /funds/:id/charges',            '201 403 403 404 404 401', 'arc 403 403 404 404 401', { body: chargeFor }],
  ['PATCH /charges/:id',                 '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { label: 'Lift' } }],
  ['DELETE /charges/:id',                '204 403 403 404 404 401', 'arc 403 403 404 404 401'],

  ['GET /funds/:id/statement',           MEMBERS_READ,              'same', { query: 'entries=true&arrears=true' }],
  ['GET /funds/:id/statement',           MEMBERS_READ,              'same', { about: "a person's", query: (scene) => `memberId=${scene.personId}` }],
  ['GET /entries/:id/slip',              MEMBERS_READ,              'same', { id: (scene) => scene.payment.id }],
  ['GET /funds/:id/links',               '200 403 403 404 404 401', 'same'],
  ['POST /funds/:id/links',              '201 403 403 404 404 401', 'arc 403 403 404 404 401'],
  ['GET /links/:id/poster',              '200 403 403 404 404 401', 'same', { query: 'origin=https://funds.example.org' }],
  ['DELETE /links/:id',                  '204 403 403 404 404 401', 'same'],
  ['GET /view/:secret',                  '200 200 200 200 200 200', 'same'],

  ['GET /funds/:id/schedules',           MEMBERS_READ,              'same'],
  ['POST /funds/:id/schedules',          '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: scheduleFor() }],
  ['POST /funds/:id/schedules',          '201 403 403 404 404 401', 'arc arc 403 404 404 401', { about: "in place of the owner's entry", body: (scene) => scheduleFor({ insteadOf: scene.ownersEntry }) }],
  ['POST /funds/:id/schedules',          '201 404 403 404 404 401', 'arc arc 403 404 404 401', { about: "to the owner's other fund", body: (scene) => scheduleFor({ entry: { otherSide: { fundId: scene.otherFund.id } } }) }],
  ['PATCH /schedules/:id',               '200 200 403 404 404 401', 'arc arc 403 404 404 401', { body: { paused: true } }],
  ['PATCH /schedules/:id',               '200 403 403 404 404 401', 'arc 403 403 404 404 401', { ...ownersSchedule, body: { paused: true } }],
  ['DELETE /schedules/:id',              '204 204 403 404 404 401', 'arc arc 403 404 404 401'],
  ['DELETE /schedules/:id',              '204 403 403 404 404 401', 'arc 403 403 404 404 401', ownersSchedule],
  ['POST /schedules/:id/receipts',       '201 201 403 404 404 401', 'arc arc 403 404 404 401', { body: upload }],
  ['POST /schedules/:id/receipts',       '201 403 403 404 404 401', 'arc 403 403 404 404 401', { ...ownersSchedule, body: upload }],
  ['GET /funds/:id/upcoming',            MEMBERS_READ,              'same'],
  ['POST /schedules/:id/occurrences/:date', '201 201 403 404 404 401', 'arc arc 403 404 404 401', { id: ownersSchedule.id, body: { amount: '5' } }],
  ['DELETE /schedules/:id/occurrences/:date', '204 204 403 404 404 401', 'arc arc 403 404 404 401', { id: ownersSchedule.id }],
  ['POST /schedules/:id/occurrences/:date/restore', '204 204 403 404 404 401', 'arc arc 403 404 404 401'],
  ['GET /funds/:id/budgets',             MEMBERS_READ,              'same'],
  ['GET /funds/:id/budget-proposals',    MEMBERS_READ,              'same'],
  ['POST /funds/:id/budgets',            '201 403 403 404 404 401', 'arc 403 403 404 404 401', { body: BUDGET }],
  ['PATCH /budgets/:id',                 '200 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { amount: '5' } }],
  ['DELETE /budgets/:id',                '204 403 403 404 404 401', 'arc 403 403 404 404 401'],

  ['GET /funds/:id/invites',             '200 403 403 404 404 401', 'same'],
  ['POST /funds/:id/invites',            '201 403 403 404 404 401', 'arc 403 403 404 404 401', { body: { role: 'editor' } }],
  ['GET /invites/:code',                 '200 200 200 inv 200 401', 'same'],
  ['DELETE /invites/:code',              '204 403 403 inv inv 401', 'same'],
  ['POST /invites/:code/join',           '200 200 200 inv 200 401', '200 200 200 inv arc 401'],

  // A role in a fund counts for nothing here. The owner provides each listing, and the editor asks about it.
  ['GET /listings',                      SIGNED_IN,                 'same'],
  ['POST /listings',                     '201 201 201 201 201 401', 'same', { body: LISTING }],
  ['GET /listings/:id',                  SIGNED_IN,                 'same'],
  ['GET /listings/:id',                  '200 404 404 404 404 401', 'same', draft],
  ['PATCH /listings/:id',                '200 403 403 403 403 401', 'same', { body: { area: 'North' } }],
  ['PATCH /listings/:id',                '200 404 404 404 404 401', 'same', { ...draft, body: { area: 'North' } }],
  ['DELETE /listings/:id',               '204 403 403 403 403 401', 'same'],
  ['POST /listings/:id/promote',         '200 403 403 403 403 401', 'same'],
  ['POST /listings/:id/reports',         '403 204 204 204 204 401', 'same'],
  ['POST /listings/:id/image',           '201 403 403 403 403 401', 'same', { body: upload }],
  ['GET /listings/:id/image',            SIGNED_IN,                 'same'],
  ['GET /listings/:id/image',            '200 404 404 404 404 401', 'same', draft],
  ['DELETE /listings/:id/image',         '204 403 403 403 403 401', 'same'],
  ['GET /conversations',                 SIGNED_IN,                 'same'],
  ['POST /conversations',                '403 201 201 201 201 401', 'same', { body: async (scene) => ({ listingId: (await scene.newListing()).id }) }],
  ['GET /conversations/:id',             '200 200 404 404 404 401', 'same'],
  ['GET /conversations/:id/messages',    '200 200 404 404 404 401', 'same'],
  ['POST /conversations/:id/messages',   '201 201 404 404 404 401', 'same', { body: { body: 'Hello' } }],
  ['POST /conversations/:id/read',       '204 204 404 404 404 401', 'same', { id: threadWithKnownMessage, body: { messageId: KNOWN_MESSAGE.id } }],
  ['GET /unread-messages',               SIGNED_IN,                 'same'],

  ['GET /billing/offers',                SIGNED_IN,                 'same'],
  ['POST /billing/purchase',             SIGNED_IN,                 'same', { body: { offerId: 'premium-month' } }],
  ['POST /billing/restore',              SIGNED_IN,                 'same'],
];
