import * as fc from 'fast-check';
import { createMedication, parseBerlinTime } from '@/testing/diaryRows';
import { DAY_MS, toTimestamp } from '../dates';
import { calculateDueDate } from '../injectionSchedule';
import { planReminders } from '../reminderPlan';
import { toLocalDate } from '../timeZones';

function planTriggerTimes(injectionTime: string | null, currentTime: string, reminderEnabled = true) {
  return planReminders({
    schedules: [
      { medication: createMedication(), lastInjectedAt: injectionTime && parseBerlinTime(injectionTime) },
    ],
    reminderEnabled,
    reminderTime: '20:00',
    now: parseBerlinTime(currentTime),
    timeZone: 'Europe/Berlin',
  }).map(({ triggerAt }) => triggerAt);
}

test('keeps the due date and the local time across a DST change', () => {
  expect(planTriggerTimes('2027-03-22 23:30', '2027-03-23')).toEqual([
    '2027-03-29T18:00:00.000Z',
    '2027-03-30T07:00:00.000Z',
  ]);
});

test('plans only the follow-up once the reminder time has passed', () => {
  expect(planTriggerTimes('2027-01-01', '2027-01-08 20:00')).toEqual([parseBerlinTime('2027-01-09 09:00')]);
});

test('plans nothing after the follow-up', () => {
  expect(planTriggerTimes('2027-01-01', '2027-01-09 09:00')).toEqual([]);
});

test('plans nothing for a medication without an injection', () => {
  expect(planTriggerTimes(null, '2027-01-08')).toEqual([]);
});

test('plans nothing while reminders are off', () => {
  expect(planTriggerTimes('2027-01-07', '2027-01-08', false)).toEqual([]);
});

describe('in any time zone and season', () => {
  const nowMs = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  const inputs = nowMs.chain((epochMs) =>
    fc.record({
      now: fc.constant(toTimestamp(epochMs)),
      timeZone: fc.constantFrom(
        'Europe/Berlin',
        'America/New_York',
        'America/Santiago',
        'Australia/Lord_Howe',
        'Asia/Kathmandu',
        'Pacific/Kiritimati',
      ),
      reminderEnabled: fc.constant(true),
      reminderTime: fc.constantFrom('00:00', '02:15', '09:00', '23:59'),
      schedules: fc.array(
        fc.record({
          medication: fc
            .integer({ min: 1, max: 28 })
            .map((intervalDays) => createMedication({ intervalDays })),
          lastInjectedAt: fc.integer({ min: epochMs - 30 * DAY_MS, max: epochMs }).map(toTimestamp),
        }),
        { minLength: 1, maxLength: 4 },
      ),
    }),
  );

  async function checkPlans(
    assertPlan: (plan: ReturnType<typeof planReminders>, input: Parameters<typeof planReminders>[0]) => void,
  ) {
    await fc.assert(
      fc.property(inputs, (input) => assertPlan(planReminders(input), input)),
      { seed: 3, numRuns: 3000 },
    );
  }

  test('a medication has at most one reminder and one follow-up', () =>
    checkPlans((plan) =>
      expect(new Set(plan.map(({ kind, medicationId }) => kind + medicationId)).size).toBe(plan.length),
    ));

  test('no notification is in the past', () =>
    checkPlans((plan, { now }) => expect(plan.filter(({ triggerAt }) => triggerAt <= now)).toEqual([])));

  test('every future due date has a reminder on that local date', () =>
    checkPlans((plan, { schedules, now, timeZone }) => {
      const dueDates = schedules.map(({ medication, lastInjectedAt }) =>
        calculateDueDate(lastInjectedAt ?? now, medication.intervalDays, timeZone),
      );
      const reminderDates = plan
        .filter(({ kind }) => kind === 'reminder')
        .map(({ triggerAt }) => toLocalDate(triggerAt, timeZone));

      expect(reminderDates).toEqual(
        expect.arrayContaining(dueDates.filter((date) => date > toLocalDate(now, timeZone))),
      );
    }));
});
