import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import type { Group, GroupPost } from '@/api/groupApi';
import type { FakeGroup, FakeMembership, FakeServer } from './fakeServer';
import { findRecord } from './records';

export function getMembership(server: FakeServer, userId: string): FakeMembership {
  const membership = server.memberships.get(userId);
  if (!membership) throw new ApiError('not_in_group');
  return membership;
}

function listMembers(server: FakeServer, group: FakeGroup): FakeMembership[] {
  return [...server.memberships.values()].filter((membership) => membership.group === group);
}

export function getBlockKey(blockerId: string, blockedId: string): string {
  return `${blockerId} ${blockedId}`;
}

export function listVisiblePosts(server: FakeServer, { group, userId }: FakeMembership): GroupPost[] {
  return group.posts.filter(({ authorId }) => !server.blocks.has(getBlockKey(userId, authorId)));
}

export function notifyMembers(server: FakeServer, group: FakeGroup): void {
  for (const { session, sendEvent } of server.connections) {
    if (server.memberships.get(session.userId)?.group === group) sendEvent('group_changed');
  }
}

export function addMember(
  server: FakeServer,
  group: FakeGroup,
  userId: string,
  role: Group['role'],
): FakeMembership {
  if (server.memberships.has(userId)) throw new ApiError('already_in_group');
  const membership = {
    group,
    userId,
    role,
    shareWeightPercent: false,
    lastReadSequence: group.lastSequence,
    joinedAt: server.clock.now(),
  };
  server.memberships.set(userId, membership);
  server.departureReasons.delete(userId);
  return membership;
}

export function deleteMember(
  server: FakeServer,
  { group, userId }: FakeMembership,
  reason?: ApiTypes['DepartureReason'],
): void {
  notifyMembers(server, group);
  server.memberships.delete(userId);
  group.posts = group.posts.filter(({ authorId }) => authorId !== userId);
  if (reason) server.departureReasons.set(userId, reason);
}

/** A member leaves, and an owner's group is dissolved. */
export function endMembership(server: FakeServer, userId: string): void {
  const membership = server.memberships.get(userId);
  if (!membership) return;
  deleteMember(server, membership);
  if (membership.role === 'owner') {
    for (const member of listMembers(server, membership.group)) deleteMember(server, member, 'dissolved');
  }
}

export function toGroup(server: FakeServer, viewer: FakeMembership): Group {
  const { group, role, shareWeightPercent } = viewer;
  const isUnread = (post: GroupPost): boolean =>
    post.sequence > viewer.lastReadSequence && post.authorId !== viewer.userId;
  return {
    id: group.id,
    name: group.name,
    role,
    inviteCode: role === 'owner' ? group.inviteCode : null,
    shareWeightPercent,
    unreadCount: listVisiblePosts(server, viewer).filter(isUnread).length,
    members: listMembers(server, group).map((member) => {
      const user = server.users.get(member.userId);
      return {
        userId: member.userId,
        displayName: (user && findRecord(user, 'profile', user.userId)?.data?.displayName) ?? null,
        role: member.role,
        isBlocked: server.blocks.has(getBlockKey(viewer.userId, member.userId)),
        joinedAt: member.joinedAt,
      };
    }),
    createdAt: group.createdAt,
  };
}

export function exportMembership(server: FakeServer, userId: string): ApiTypes['MembershipExport'] | null {
  const membership = server.memberships.get(userId);
  if (!membership) return null;
  const { group, role, shareWeightPercent, joinedAt } = membership;
  const posts = group.posts.filter(({ authorId }) => authorId === userId);
  return { groupName: group.name, role, shareWeightPercent, joinedAt, posts };
}
