import type * as v from 'valibot';
import {
  appointmentSchema,
  checkInSchema,
  injectionLogSchema,
  medicationSchema,
  photoSchema,
  profileSchema,
  questionSchema,
  weightEntrySchema,
} from './entities';

/** The synced entities, by their names in the API. */
export const ENTITY_SCHEMAS = {
  profile: profileSchema,
  medication: medicationSchema,
  weight_entry: weightEntrySchema,
  injection_log: injectionLogSchema,
  check_in: checkInSchema,
  question: questionSchema,
  appointment: appointmentSchema,
  photo: photoSchema,
};

export type EntityName = keyof typeof ENTITY_SCHEMAS;
export type EntityData<Entity extends EntityName> = v.InferOutput<(typeof ENTITY_SCHEMAS)[Entity]>;
export type EntityRecord<Entity extends EntityName> = EntityData<Entity> & { id: string };

export const ENTITY_NAMES = Object.keys(ENTITY_SCHEMAS) as EntityName[];
