import { calculateMilestoneStep, formatInviteCode, isNewMilestoneStep, normalizeInviteCode } from '../group';

test('formats an invite code in two halves', () => {
  expect(formatInviteCode('K7MQ4XTA')).toBe('K7MQ-4XTA');
});

test.each(['k7mq4xta', ' K7MQ 4XTA ', 'k7mq–4xta', 'Join my group in the Etappe app. Code: K7MQ-4XTA'])(
  'reads the invite code from "%s"',
  (input) => {
    expect(normalizeInviteCode(input)).toBe('K7MQ4XTA');
  },
);

test.each([
  { changePercent: -4.9, offeredSteps: [], expected: false },
  { changePercent: -5, offeredSteps: [], expected: true },
  { changePercent: -9.9, offeredSteps: [-1], expected: false },
  { changePercent: -10, offeredSteps: [-1], expected: true },
  { changePercent: -9.9, offeredSteps: [-2], expected: false },
  { changePercent: 5, offeredSteps: [-2], expected: true },
])(
  '$changePercent% after steps $offeredSteps is new: $expected',
  ({ changePercent, offeredSteps, expected }) => {
    expect(isNewMilestoneStep(calculateMilestoneStep(changePercent), offeredSteps)).toBe(expected);
  },
);
