import type { Scenarios } from '../support/scenario';

export const accountScenarios: Scenarios = {};
