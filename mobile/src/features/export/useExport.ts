import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/design/components/ToastProvider';
import { useAccount } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { createExport, type ExportResult } from './createExport';
import { useProgress } from './useProgress';

interface ExportTask {
  start: () => void;
  cancel: () => void;
  shareFile: (fileName: string) => void;
  result: ExportResult | undefined;
  /** The parts whose share sheet has been opened. */
  sharedFileNames: string[];
  isPending: boolean;
  isError: boolean;
  progress: number;
}

class ExportCancelledError extends Error {}

/** An export of one part opens in the share sheet at once. Leaving the screen cancels a running export. */
export function useExport(): ExportTask {
  const { t } = useTranslation('export');
  const { timeZone } = useLocale();
  const account = useAccount();
  const services = useServices();
  const showToast = useToast();
  const [progress, reportProgress] = useProgress();
  const runExportOnce = useExclusiveRequest().runRequest;
  const runShareOnce = useExclusiveRequest().runRequest;
  const [sharedFileNames, setSharedFileNames] = useState<string[]>([]);
  const isCancelledRef = useRef(false);

  useEffect(
    () => () => {
      isCancelledRef.current = true;
    },
    [],
  );

  function shareFile(fileName: string): void {
    runShareOnce(() =>
      services.documents.shareFile(fileName).then(
        () => setSharedFileNames((fileNames) => [...fileNames, fileName]),
        () => showToast({ message: t('shareFailed') }),
      ),
    );
  }

  async function onProgress(fraction: number): Promise<void> {
    await reportProgress(fraction);
    if (isCancelledRef.current) throw new ExportCancelledError();
  }

  const { mutateAsync, data, error, isPending } = useMutation({
    mutationFn: () => createExport({ account, services, t, timeZone, onProgress }),
    onSuccess({ parts: [firstPart, ...otherParts] }) {
      if (firstPart && otherParts.length === 0) shareFile(firstPart.fileName);
    },
    onError: () => services.documents.deleteTemporaryFiles(),
  });

  return {
    start() {
      isCancelledRef.current = false;
      runExportOnce(() => mutateAsync());
    },
    cancel() {
      isCancelledRef.current = true;
    },
    shareFile,
    result: data,
    sharedFileNames,
    isPending,
    isError: error !== null && !(error instanceof ExportCancelledError),
    progress,
  };
}
