import type { Href } from 'expo-router';
import type { PendingChange } from '@/db/repositories/pendingChanges';
import type { Timestamp } from '@/domain/dates';
import { toLocalDate } from '@/domain/timeZones';
import type { Locale } from '@/providers/LocaleProvider';
import { toSyncRecord } from '@/sync/syncRecords';

interface ChangeDescription {
  /** What identifies the entry to the user. */
  summary: string;
  editHref: Href;
}

/** Returns null for a deletion, which has no content to show or edit. */
export function describeChange(
  change: PendingChange,
  { formatDate, formatTime, timeZone }: Locale,
): ChangeDescription | null {
  const record = toSyncRecord(change.entity, {
    id: change.rowId,
    updatedAt: change.updatedAt,
    data: change.payload,
  });
  if (!record.data) return null;

  function formatEntryTime(timestamp: Timestamp): string {
    return `${formatDate(toLocalDate(timestamp, timeZone), 'dayMonthYear')}, ${formatTime(timestamp)}`;
  }

  switch (record.entity) {
    case 'profile':
      return { summary: record.data.displayName, editHref: '/profile' };
    case 'medication':
      return { summary: record.data.name, editHref: `/medications/${record.id}` };
    case 'weight_entry':
      return { summary: formatEntryTime(record.data.measuredAt), editHref: `/weight/${record.id}` };
    case 'injection_log':
      return { summary: formatEntryTime(record.data.injectedAt), editHref: `/injections/${record.id}` };
    case 'check_in':
      return {
        summary: formatDate(record.data.date, 'dayMonthYear'),
        editHref: `/check-in?date=${record.data.date}`,
      };
    case 'question':
      return { summary: record.data.text, editHref: `/questions/${record.id}` };
    case 'appointment':
      return { summary: formatEntryTime(record.data.scheduledAt), editHref: `/appointments/${record.id}` };
    case 'photo':
      return { summary: formatEntryTime(record.data.takenAt), editHref: `/photos/edit/${record.id}` };
  }
}
