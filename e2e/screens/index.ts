import type { Scenarios } from '../support/scenario';
import { accountScenarios } from './account';
import { diaryScenarios } from './diary';
import { faultsScenarios } from './faults';
import { formsScenarios } from './forms';
import { groupScenarios } from './group';
import { importScenarios } from './import';
import { onboardingScenarios } from './onboarding';
import { photosScenarios } from './photos';
import { practiceScenarios } from './practice';
import { settingsScenarios } from './settings';

export const scenarios: Scenarios = {
  ...accountScenarios,
  ...diaryScenarios,
  ...faultsScenarios,
  ...formsScenarios,
  ...groupScenarios,
  ...importScenarios,
  ...onboardingScenarios,
  ...photosScenarios,
  ...practiceScenarios,
  ...settingsScenarios,
};
