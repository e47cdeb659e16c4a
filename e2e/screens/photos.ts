import type { Scenarios } from '../support/scenario';

export const photosScenarios: Scenarios = {};
