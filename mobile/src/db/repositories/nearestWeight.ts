import { least } from 'd3-array';
import { between } from 'drizzle-orm';
import type { Timestamp } from '@/domain/dates';
import { DAY_MS, toTimestamp } from '@/domain/dates';
import type { WeightEntry } from '@/domain/entities';
import type { Database } from '../database';
import { weightEntries } from '../schema';

/** A weight further from a photo than this says little about it. */
const MAX_DISTANCE_MS = 14 * DAY_MS;

export async function findNearestWeightEntry(
  database: Database,
  timestamp: Timestamp,
): Promise<WeightEntry | null> {
  const epochMs = Date.parse(timestamp);
  const entries = await database
    .select()
    .from(weightEntries)
    .where(
      between(
        weightEntries.measuredAt,
        toTimestamp(epochMs - MAX_DISTANCE_MS),
        toTimestamp(epochMs + MAX_DISTANCE_MS),
      ),
    );
  return least(entries, ({ measuredAt }) => Math.abs(Date.parse(measuredAt) - epochMs)) ?? null;
}
