import { accountCatalog } from './account';
import { appLockCatalog } from './appLock';
import { checkInsCatalog } from './checkIns';
import { commonCatalog } from './common';
import { exportCatalog } from './export';
import { groupCatalog } from './group';
import { homeCatalog } from './home';
import { importCatalog } from './import';
import { injectionsCatalog } from './injections';
import { legalCatalog } from './legal';
import { onboardingCatalog } from './onboarding';
import { photosCatalog } from './photos';
import { practiceCatalog } from './practice';
import { remindersCatalog } from './reminders';
import { reportCatalog } from './report';
import { settingsCatalog } from './settings';
import { syncCatalog } from './sync';
import { validationCatalog } from './validation';
import { weightCatalog } from './weight';

export const en = {
  account: accountCatalog,
  appLock: appLockCatalog,
  checkIns: checkInsCatalog,
  common: commonCatalog,
  export: exportCatalog,
  group: groupCatalog,
  home: homeCatalog,
  import: importCatalog,
  injections: injectionsCatalog,
  legal: legalCatalog,
  onboarding: onboardingCatalog,
  photos: photosCatalog,
  practice: practiceCatalog,
  reminders: remindersCatalog,
  report: reportCatalog,
  settings: settingsCatalog,
  sync: syncCatalog,
  validation: validationCatalog,
  weight: weightCatalog,
};

/** English is the base: every other catalog must have exactly its keys. */
export type Catalog = typeof en;
