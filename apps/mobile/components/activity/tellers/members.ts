import { t } from '@fundbook/shared';
import { fromTo } from '@/components/entry-facts/wording';
import { A_ROLE } from '@/components/members/wording';
import { ROLE_LABELS } from '@/constants/labels';
import type { Tellers, TypesOf } from './telling';

export const MEMBER_TELLERS: Tellers<TypesOf<'member' | 'role' | 'ownership' | 'invite'>> = {
  member_joined: ({ role }, { actor }) => ({
    icon: 'user-plus',
    sentence: t('{actor} joined as {role}', { actor, role: A_ROLE[role] }),
  }),
  member_added: ({ userId, role }, { actor, whom }) => ({
    icon: 'user-plus',
    sentence: t('{actor} added {name} as {role}', { actor, name: whom(userId), role: A_ROLE[role] }),
  }),
  member_left: (_event, { actor }) => ({ icon: 'sign-out', sentence: t('{actor} left the fund', { actor }) }),
  member_removed: ({ userId }, { actor, whom }) => ({
    icon: 'user-times',
    sentence: t('{actor} removed {name}', { actor, name: whom(userId) }),
  }),
  role_changed: ({ userId, role, previousRole }, { actor, whom }) => ({
    icon: 'id-badge',
    sentence: t('{actor} made {name} {role}', { actor, name: whom(userId), role: A_ROLE[role] }),
    details: fromTo(t('Role'), previousRole && ROLE_LABELS[previousRole], ROLE_LABELS[role]),
  }),
  ownership_transferred: ({ userId }, { actor, whom }) => ({
    icon: 'key',
    sentence: t('{actor} transferred ownership to {name}', { actor, name: whom(userId) }),
  }),
  invite_created: ({ role }, { actor }) => ({
    icon: 'envelope',
    sentence: t('{actor} created an invite to join as {role}', { actor, role: A_ROLE[role] }),
  }),
  invite_revoked: ({ role }, { actor }) => ({
    icon: 'ban',
    sentence: t('{actor} revoked an invite to join as {role}', { actor, role: A_ROLE[role] }),
  }),
};
