import type { Scenarios } from '../support/scenario';

export const groupScenarios: Scenarios = {};
