import type { Scenarios } from '../support/scenario';

export const importScenarios: Scenarios = {};
