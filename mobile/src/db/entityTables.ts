import type { EntityName } from '@/domain/entityNames';
import {
  appointments,
  checkIns,
  injectionLogs,
  medications,
  photos,
  profiles,
  questions,
  weightEntries,
} from './schema';

export const ENTITY_TABLES = {
  profile: profiles,
  medication: medications,
  weight_entry: weightEntries,
  injection_log: injectionLogs,
  check_in: checkIns,
  question: questions,
  appointment: appointments,
  photo: photos,
} satisfies Record<EntityName, unknown>;
