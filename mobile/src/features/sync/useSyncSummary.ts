import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { isConnectionErrorCode } from '@/api/apiError';
import type { SyncOverview } from '@/queries/sync';
import { useSyncOverview, useSyncStatus } from '@/queries/sync';
import type { SyncStatus } from '@/sync/syncEngine';

/** Each of these needs the user's attention; every other state resolves itself. */
type SyncProblem = 'accountDeleted' | 'upgradeRequired' | 'storageError' | 'rejected';
type SyncCondition = SyncProblem | 'offline' | 'serverError' | 'syncing' | 'waiting' | 'synced';

interface SyncSummary {
  icon: LucideIcon;
  title: string;
  message: string;
  problem: SyncProblem | null;
}

const PROBLEMS_BY_ERROR_CODE: Record<string, SyncProblem> = {
  account_deleted: 'accountDeleted',
  upgrade_required: 'upgradeRequired',
  storage_error: 'storageError',
};

const ICONS: Partial<Record<SyncCondition, LucideIcon>> = {
  offline: CloudOff,
  serverError: CloudOff,
  syncing: CloudSync,
  waiting: Smartphone,
  synced: CloudCheck,
};

function findProblem({ errorCode }: SyncStatus, overview: SyncOverview | undefined): SyncProblem | null {
  return (errorCode && PROBLEMS_BY_ERROR_CODE[errorCode]) ?? (overview?.rejectedCount ? 'rejected' : null);
}

function getCondition(
  { isSyncing, errorCode }: SyncStatus,
  overview: SyncOverview | undefined,
): SyncCondition {
  if (errorCode) return isConnectionErrorCode(errorCode) ? 'offline' : 'serverError';
  if (!overview) return 'syncing';
  // A pull alone is not reported, so that the status stays still at every launch and foreground.
  if (overview.waitingCount + overview.pendingUploadCount === 0) return 'synced';
  return isSyncing ? 'syncing' : 'waiting';
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const { data: overview } = useSyncOverview();
  const problem = findProblem(status, overview);
  const condition = problem ?? getCondition(status, overview);
  return {
    icon: ICONS[condition] ?? CloudAlert,
    title: t(`conditions.${condition}.title`),
    message: t(`conditions.${condition}.message`),
    problem,
  };
}
