import type { Scenarios } from '../support/scenario';

export const practiceScenarios: Scenarios = {};
