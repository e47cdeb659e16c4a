import type { Scenarios } from '../support/scenario';

export const diaryScenarios: Scenarios = {};
