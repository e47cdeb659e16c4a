import type { ApiTypes } from './apiTypes';
import type { SendRequest } from './httpClient';

export type Group = ApiTypes['Group'];
export type GroupMember = ApiTypes['GroupMember'];
export type GroupPost = ApiTypes['GroupPost'];
export type GroupState = ApiTypes['GroupState'];

export interface GroupApi {
  getGroupState: () => Promise<GroupState>;
  dismissDeparture: () => Promise<void>;
  createGroup: (body: ApiTypes['NewGroup']) => Promise<Group>;
  renameGroup: (body: ApiTypes['RenameRequest']) => Promise<Group>;
  regenerateInviteCode: () => Promise<Group>;
  dissolveGroup: () => Promise<void>;
  joinGroup: (body: ApiTypes['JoinRequest']) => Promise<Group>;
  leaveGroup: () => Promise<void>;
  removeMember: (id: string) => Promise<Group>;
  blockMember: (id: string) => Promise<void>;
  unblockMember: (id: string) => Promise<void>;
  setSharing: (body: ApiTypes['SharingRequest']) => Promise<Group>;
  /** Returns the newest posts whose `sequence` is lower than `before`. */
  listPosts: (before?: number) => Promise<ApiTypes['PostPage']>;
  createPost: (body: ApiTypes['NewPost']) => Promise<GroupPost>;
  deletePost: (id: string) => Promise<void>;
  reportPost: (id: string) => Promise<void>;
  markPostsRead: (body: ApiTypes['ReadMarker']) => Promise<void>;
}

export function createHttpGroupApi(send: SendRequest): GroupApi {
  return {
    getGroupState: () => send((client) => client.GET('/group')),
    dismissDeparture: () => send((client) => client.DELETE('/group/departure')),
    createGroup: (body) => send((client) => client.POST('/group', { body })),
    renameGroup: (body) => send((client) => client.PUT('/group/name', { body })),
    regenerateInviteCode: () => send((client) => client.POST('/group/invite-code')),
    dissolveGroup: () => send((client) => client.DELETE('/group')),
    joinGroup: (body) => send((client) => client.POST('/group/join', { body })),
    leaveGroup: () => send((client) => client.POST('/group/leave')),
    removeMember: (id) =>
      send((client) => client.DELETE('/group/members/{id}', { params: { path: { id } } })),
    blockMember: (id) => send((client) => client.PUT('/group/blocks/{id}', { params: { path: { id } } })),
    unblockMember: (id) =>
      send((client) => client.DELETE('/group/blocks/{id}', { params: { path: { id } } })),
    setSharing: (body) => send((client) => client.PUT('/group/sharing', { body })),
    listPosts: (before) => send((client) => client.GET('/group/posts', { params: { query: { before } } })),
    createPost: (body) => send((client) => client.POST('/group/posts', { body })),
    deletePost: (id) => send((client) => client.DELETE('/group/posts/{id}', { params: { path: { id } } })),
    reportPost: (id) =>
      send((client) => client.POST('/group/posts/{id}/report', { params: { path: { id } } })),
    markPostsRead: (body) => send((client) => client.PUT('/group/read-marker', { body })),
  };
}
