export const onboardingCatalog = {};
