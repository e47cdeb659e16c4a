import * as v from 'valibot';

export const MAX_GROUP_SIZE = 10;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 280;
export const INVITE_CODE_LENGTH = 8;
const MILESTONE_STEP_PERCENT = 5;
const FORMATTED_CODE_PATTERN = /\b[A-Z\d]{4}-[A-Z\d]{4}\b/;

export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, INVITE_CODE_LENGTH / 2)}-${inviteCode.slice(INVITE_CODE_LENGTH / 2)}`;
}

/** Ignores case and separators. Also finds the code in a pasted invitation, since messengers copy whole messages. */
export function normalizeInviteCode(input: string): string {
  return (FORMATTED_CODE_PATTERN.exec(input)?.[0] ?? input).toUpperCase().replace(/[^A-Z\d]/g, '');
}

export const inviteCodeSchema = v.pipe(
  v.string(),
  v.transform(normalizeInviteCode),
  v.length(INVITE_CODE_LENGTH, 'invalidInviteCode'),
);

/** Returns the number of whole 5% steps in `changePercent`, negative for a loss. */
export function calculateMilestoneStep(changePercent: number): number {
  return Math.trunc(changePercent / MILESTONE_STEP_PERCENT);
}

/** A step is new if it lies beyond all `offeredSteps`, so a weight that fluctuates around one is offered once. */
export function isNewMilestoneStep(step: number, offeredSteps: number[]): boolean {
  return step < Math.min(0, ...offeredSteps) || step > Math.max(0, ...offeredSteps);
}
