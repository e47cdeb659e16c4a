import { randomUUID } from 'node:crypto';
import { formatInviteCode } from '@/domain/group';
import { createTestProfile } from '@/testing/fakeAccount';
import { createBackendAccount, createTestBackend } from '@/testing/testBackend';
import { createGroup, postMessage, postMilestone } from '../../accounts/groups';

const backend = createTestBackend();

async function createUser(displayName = 'Jonas') {
  const account = await createBackendAccount(backend, (userId) => ({
    profile: createTestProfile(userId, { displayName }),
  }));
  return { ...account, ...account.apis.groupApi };
}

async function createOwnerAndMember() {
  const [owner, member] = await Promise.all([createUser('Anna'), createUser('Mira')]);
  return { owner, member, inviteCode: await createGroup(owner, [member]) };
}

test('a member sees names and roles, but no invite code', async () => {
  const { member } = await createOwnerAndMember();

  expect((await member.getGroupState()).group).toMatchObject({
    role: 'member',
    inviteCode: null,
    shareWeightPercent: false,
    members: [
      { displayName: 'Anna', role: 'owner', isBlocked: false },
      { displayName: 'Mira', role: 'member', isBlocked: false },
    ],
  });
});

test('an invite code is accepted in lower case with a hyphen', async () => {
  const inviteCode = formatInviteCode(await createGroup(await createUser())).toLowerCase();

  const group = await (await createUser()).joinGroup({ inviteCode, acceptsRules: true });

  expect(group.members).toHaveLength(2);
});

test('a regenerated invite code replaces the old one', async () => {
  const { owner, inviteCode } = await createOwnerAndMember();

  await owner.regenerateInviteCode();

  await expect((await createUser()).joinGroup({ inviteCode, acceptsRules: true })).rejects.toMatchObject({
    code: 'invalid_invite_code',
  });
});

test('an eleventh member is refused', async () => {
  const members = await Promise.all(Array.from({ length: 9 }, () => createUser()));
  const inviteCode = await createGroup(await createUser(), members);

  await expect((await createUser()).joinGroup({ inviteCode, acceptsRules: true })).rejects.toMatchObject({
    code: 'group_full',
  });
});

test('a second group is refused', async () => {
  const { member } = await createOwnerAndMember();

  await expect(createGroup(member)).rejects.toMatchObject({ code: 'already_in_group' });
});

test('only the owner renames the group', async () => {
  const { owner, member } = await createOwnerAndMember();

  await expect(member.renameGroup({ name: 'Walkers' })).rejects.toMatchObject({ code: 'not_group_owner' });
  await expect(owner.renameGroup({ name: 'Walkers' })).resolves.toMatchObject({ name: 'Walkers' });
});

test('the owner cannot be removed', async () => {
  const { owner } = await createOwnerAndMember();

  await expect(owner.removeMember(owner.userId)).rejects.toMatchObject({ code: 'owner_cannot_leave' });
});

test('a removed member learns the reason', async () => {
  const { owner, member } = await createOwnerAndMember();

  await owner.removeMember(member.userId);

  expect(await member.getGroupState()).toEqual({ group: null, departureReason: 'removed' });
});

test("deleting the owner's account dissolves the group", async () => {
  const { owner, member } = await createOwnerAndMember();

  await owner.apis.accountApi.deleteAccount();

  expect(await member.getGroupState()).toEqual({ group: null, departureReason: 'dissolved' });
});

test("leaving deletes the member's posts", async () => {
  const { owner, member } = await createOwnerAndMember();
  await postMessage(member, 'Hallo');

  await member.leaveGroup();

  expect((await owner.listPosts()).posts).toEqual([]);
});

test('posts come in pages of 50, the newest first', async () => {
  const { owner, member } = await createOwnerAndMember();
  for (let index = 1; index <= 51; index += 1) await postMessage(owner, `Post ${index}`);

  const firstPage = await member.listPosts();
  const secondPage = await member.listPosts(firstPage.posts.at(-1)?.sequence);

  expect(firstPage.hasMore).toBe(true);
  expect(secondPage).toMatchObject({ hasMore: false, posts: [{ content: { text: 'Post 1' } }] });
});

test('a repeated post ID returns the first post', async () => {
  const { member } = await createOwnerAndMember();
  const body = { id: randomUUID(), content: { kind: 'message', text: 'Hallo' } } as const;

  expect(await member.createPost(body)).toEqual(await member.createPost(body));
});

test('a milestone is refused while sharing is off', async () => {
  const { member } = await createOwnerAndMember();

  const request = member.createPost({ id: randomUUID(), content: { kind: 'milestone', changePercent: -5 } });

  await expect(request).rejects.toMatchObject({ code: 'sharing_disabled' });
});

test('switching sharing off deletes the milestones', async () => {
  const { owner, member } = await createOwnerAndMember();
  await postMilestone(member, -5);

  await member.setSharing({ shareWeightPercent: false });

  expect((await owner.listPosts()).posts).toEqual([]);
});

test('posts after the read marker are unread', async () => {
  const { owner, member } = await createOwnerAndMember();
  await postMessage(owner, 'read');
  await postMessage(owner, 'unread');

  await member.markPostsRead({ sequence: 1 });

  expect((await member.getGroupState()).group?.unreadCount).toBe(1);
});

test('a read marker does not cover later posts', async () => {
  const { owner, member } = await createOwnerAndMember();
  await member.markPostsRead({ sequence: 100 });

  await postMessage(owner, 'unread');

  expect((await member.getGroupState()).group?.unreadCount).toBe(1);
});

test("a block hides the member's posts", async () => {
  const { owner, member } = await createOwnerAndMember();
  await postMessage(owner, 'Hallo');

  await member.blockMember(owner.userId);

  expect((await member.listPosts()).posts).toEqual([]);
});

test("the account export holds only the user's own posts", async () => {
  const { owner, member } = await createOwnerAndMember();
  await postMessage(owner, 'from Anna');
  await postMessage(member, 'from Mira');

  const { groupMembership } = await member.apis.accountApi.exportAccount();

  expect(groupMembership).toMatchObject({ role: 'member', posts: [{ content: { text: 'from Mira' } }] });
});
