import type { AuthorizedApis } from '@/api/apiServices';
import { fakeRandom } from '../fakes/random';

interface Account {
  apis: AuthorizedApis;
}

/** Creates a group through the API and returns its invite code. */
export async function createGroup(
  owner: Account,
  members: Account[] = [],
  name = 'Sonntagsrunde',
): Promise<string> {
  const { inviteCode } = await owner.apis.groupApi.createGroup({ name, acceptsRules: true });
  if (inviteCode === null) throw new Error('createGroup returned no inviteCode to the owner');
  for (const { apis } of members) await apis.groupApi.joinGroup({ inviteCode, acceptsRules: true });
  return inviteCode;
}

export async function postMessage({ apis }: Account, text: string): Promise<void> {
  await apis.groupApi.createPost({ id: fakeRandom.createId(), content: { kind: 'message', text } });
}

/** Also switches the account's sharing on. */
export async function postMilestone({ apis }: Account, changePercent: number): Promise<void> {
  await apis.groupApi.setSharing({ shareWeightPercent: true });
  await apis.groupApi.createPost({
    id: fakeRandom.createId(),
    content: { kind: 'milestone', changePercent },
  });
}
