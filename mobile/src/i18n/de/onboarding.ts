import type { Catalog } from '../en';

export const onboardingCatalog: Catalog['onboarding'] = {};
