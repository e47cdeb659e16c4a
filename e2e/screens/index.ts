import type { Scenarios } from '../support/scenario';
import { accountScenarios } from './account';
import { diaryScenarios } from './diary';
import { groupScenarios } from './group';
import { importScenarios } from './import';
import { photosScenarios } from './photos';
import { practiceScenarios } from './practice';

export const scenarios: Scenarios = {
  ...accountScenarios,
  ...diaryScenarios,
  ...groupScenarios,
  ...importScenarios,
  ...photosScenarios,
  ...practiceScenarios,
};
