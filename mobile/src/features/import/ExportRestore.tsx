import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '@/services/documents/documents';
import { useProgress } from '../export/useProgress';
import { RestoreError } from './exportArchive';
import { FileErrorStep, ReadingStep } from './ImportSteps';
import { inspectExport } from './inspectExport';
import { RestorePreviewStep } from './RestorePreviewStep';

export function ExportRestore({ files, onBack }: { files: PickedFile[]; onBack: () => void }): ReactNode {
  const { t } = useTranslation('import');
  const [progress, onProgress] = useProgress();
  const selectionId = useId();
  const { data, error } = useQuery({
    queryKey: ['inspectedExport', selectionId],
    queryFn: () => inspectExport(files, onProgress),
    staleTime: Infinity,
    gcTime: 0,
  });

  const screenProps = { title: t('restore.title'), onBack };
  if (data) return <RestorePreviewStep {...screenProps} inspected={data} />;
  if (!error) return <ReadingStep {...screenProps} progress={progress} />;
  const message =
    error instanceof RestoreError
      ? t(`restoreErrors.${error.code}`, { replace: error.details })
      : t('readFailed');
  return <FileErrorStep {...screenProps} message={message} />;
}
