import type { AuthorizedApis } from '@/api/apiServices';
import type { Database } from '@/db/database';
import type { EntityName } from '@/domain/entityNames';
import type { PhotoFiles } from '@/services/photos/photoFiles';
import type { Clock } from '@/services/platform/clock';
import type { Random } from '@/services/storage/random';

export interface SyncContext {
  apis: AuthorizedApis;
  clock: Clock;
  database: Database;
  photoFiles: PhotoFiles;
  random: Random;
  /** Called after each commit with the entities whose rows it changed. */
  onChange: (entities: EntityName[]) => void;
}
