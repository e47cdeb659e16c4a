import { ApiError } from '@/api/apiError';
import type { Group, GroupApi, GroupPost } from '@/api/groupApi';
import { createRequiredTextSchema } from '@/domain/fieldSchemas';
import {
  INVITE_CODE_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_GROUP_SIZE,
  MAX_MESSAGE_LENGTH,
  normalizeInviteCode,
} from '@/domain/group';
import { fakeRandom } from '../random';
import type { FakeMembership, FakeServer, FakeUser } from './fakeServer';
import type { SendAuthorizedFakeRequest } from './fakeTransport';
import {
  addMember,
  deleteMember,
  endMembership,
  getBlockKey,
  getMembership,
  listVisiblePosts,
  notifyMembers,
  toGroup,
} from './groups';
import { parseField, requireConsent } from './requestChecks';

const PAGE_SIZE = 50;
const nameSchema = createRequiredTextSchema(MAX_GROUP_NAME_LENGTH);
const messageSchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);

function createInviteCode(): string {
  return fakeRandom.createId().slice(-INVITE_CODE_LENGTH).toUpperCase();
}

function requireConsentAndRules(user: FakeUser, acceptsRules: boolean): void {
  requireConsent(user);
  if (!acceptsRules) throw new ApiError('invalid_field', { field: 'acceptsRules' });
}

function requireOwner({ role }: FakeMembership): void {
  if (role !== 'owner') throw new ApiError('not_group_owner');
}

function getPost({ group }: FakeMembership, id: string): GroupPost {
  const post = group.posts.find((candidate) => candidate.id === id);
  if (!post) throw new ApiError('not_found');
  return post;
}

export function createFakeGroupApi(server: FakeServer, send: SendAuthorizedFakeRequest): GroupApi {
  function sendAsMember<Result>(handler: (membership: FakeMembership) => Result): Promise<Result> {
    return send(({ userId }) => handler(getMembership(server, userId)));
  }

  function publishGroup(membership: FakeMembership): Group {
    notifyMembers(server, membership.group);
    return toGroup(server, membership);
  }

  function sendAsOwner(changeGroup: (owner: FakeMembership) => void): Promise<Group> {
    return sendAsMember((membership) => {
      requireOwner(membership);
      changeGroup(membership);
      return publishGroup(membership);
    });
  }

  function getOtherMember({ group, userId }: FakeMembership, id: string): FakeMembership {
    const member = server.memberships.get(id);
    if (member?.group !== group || id === userId) throw new ApiError('not_found');
    return member;
  }

  return {
    getGroupState: () =>
      send(({ userId }) => {
        const membership = server.memberships.get(userId);
        return {
          group: membership ? toGroup(server, membership) : null,
          departureReason: server.departureReasons.get(userId) ?? null,
        };
      }),
    dismissDeparture: () => send(({ userId }) => void server.departureReasons.delete(userId)),
    createGroup: ({ name, acceptsRules }) =>
      send((user) => {
        requireConsentAndRules(user, acceptsRules);
        const group = {
          id: fakeRandom.createId(),
          name: parseField('name', nameSchema, name),
          inviteCode: createInviteCode(),
          posts: [],
          lastSequence: 0,
          createdAt: server.clock.now(),
        };
        return publishGroup(addMember(server, group, user.userId, 'owner'));
      }),
    renameGroup: ({ name }) =>
      sendAsOwner(({ group }) => {
        group.name = parseField('name', nameSchema, name);
      }),
    regenerateInviteCode: () =>
      sendAsOwner(({ group }) => {
        group.inviteCode = createInviteCode();
      }),
    dissolveGroup: () =>
      sendAsMember((membership) => {
        requireOwner(membership);
        endMembership(server, membership.userId);
      }),
    joinGroup: ({ inviteCode, acceptsRules }) =>
      send((user) => {
        requireConsentAndRules(user, acceptsRules);
        const code = normalizeInviteCode(inviteCode);
        const members = [...server.memberships.values()].filter(({ group }) => group.inviteCode === code);
        if (!members[0]) throw new ApiError('invalid_invite_code');
        if (members.length >= MAX_GROUP_SIZE) throw new ApiError('group_full');
        return publishGroup(addMember(server, members[0].group, user.userId, 'member'));
      }),
    leaveGroup: () =>
      sendAsMember((membership) => {
        if (membership.role === 'owner') throw new ApiError('owner_cannot_leave');
        deleteMember(server, membership);
      }),
    removeMember: (id) =>
      sendAsOwner((owner) => {
        if (id === owner.userId) throw new ApiError('owner_cannot_leave');
        deleteMember(server, getOtherMember(owner, id), 'removed');
        owner.group.inviteCode = createInviteCode();
      }),
    blockMember: (id) =>
      sendAsMember(
        (membership) =>
          void server.blocks.add(getBlockKey(membership.userId, getOtherMember(membership, id).userId)),
      ),
    unblockMember: (id) =>
      sendAsMember(
        (membership) =>
          void server.blocks.delete(getBlockKey(membership.userId, getOtherMember(membership, id).userId)),
      ),
    setSharing: ({ shareWeightPercent }) =>
      sendAsMember((membership) => {
        const { group, userId } = membership;
        membership.shareWeightPercent = shareWeightPercent;
        if (!shareWeightPercent) {
          group.posts = group.posts.filter(
            ({ authorId, content }) => authorId !== userId || content.kind !== 'milestone',
          );
        }
        return publishGroup(membership);
      }),
    listPosts: (before = Infinity) =>
      sendAsMember((membership) => {
        const posts = listVisiblePosts(server, membership).filter(({ sequence }) => sequence < before);
        return { posts: posts.slice(-PAGE_SIZE).reverse(), hasMore: posts.length > PAGE_SIZE };
      }),
    createPost: ({ id, content }) =>
      sendAsMember(({ group, userId, shareWeightPercent }) => {
        if (content.kind === 'message') parseField('text', messageSchema, content.text);
        const existingPost = group.posts.find((post) => post.id === id);
        if (existingPost) return existingPost;
        if (content.kind === 'milestone' && !shareWeightPercent) throw new ApiError('sharing_disabled');
        group.lastSequence += 1;
        const post = {
          id,
          content,
          authorId: userId,
          sequence: group.lastSequence,
          createdAt: server.clock.now(),
        };
        group.posts.push(post);
        notifyMembers(server, group);
        return post;
      }),
    deletePost: (id) =>
      sendAsMember((membership) => {
        if (getPost(membership, id).authorId !== membership.userId) requireOwner(membership);
        membership.group.posts = membership.group.posts.filter((post) => post.id !== id);
        notifyMembers(server, membership.group);
      }),
    reportPost: (id) => sendAsMember((membership) => void server.reportedPosts.push(getPost(membership, id))),
    markPostsRead: ({ sequence }) =>
      sendAsMember((membership) => {
        const clampedSequence = Math.min(sequence, membership.group.lastSequence);
        membership.lastReadSequence = Math.max(membership.lastReadSequence, clampedSequence);
      }),
  };
}
