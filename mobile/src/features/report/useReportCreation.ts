import { useMutation } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { readReportSource } from '@/db/repositories/report';
import { useConfirm } from '@/design/components/ConfirmProvider';
import type { DateRange } from '@/domain/dates';
import type { Photo } from '@/domain/photos';
import { createReport, type ReportPhoto, type ReportSection } from '@/domain/report';
import { useAccount } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import { createPhotoFileResolver } from '../export/photoFileResolver';
import { useProgress } from '../export/useProgress';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { renderReport } from './pdf/renderReport';
import { formatEntryDate, REPORT_NAMESPACES } from './pdf/reportLocale';

export interface ReportSelection {
  range: DateRange;
  sections: ReportSection[];
  /** Oldest first. */
  selectedPhotos: Photo[];
}

interface ReportCreation {
  start: (selection: ReportSelection) => void;
  isPending: boolean;
  isError: boolean;
  progress: number;
}

const MAX_PHOTO_EDGE_PX = 900;
const PROGRESS_AFTER = { photos: 0.4, layout: 0.7 };

/** Prints the report and opens it in the share sheet. */
export function useReportCreation(): ReportCreation {
  const { t } = useTranslation(REPORT_NAMESPACES);
  const locale = useLocale();
  const account = useAccount();
  const { documents } = useServices();
  const confirm = useConfirm();
  const [progress, reportProgress] = useProgress();
  const runOnce = useExclusiveRequest().runRequest;

  /** Returns null when photos are missing and the user does not want the report without them. */
  async function loadPhotos(selectedPhotos: Photo[]): Promise<ReportPhoto[] | null> {
    const resolveFile = createPhotoFileResolver(account.loadPhotoFile);
    const loadedPhotos: ReportPhoto[] = [];
    const missingDates: string[] = [];
    for (const [index, photo] of selectedPhotos.entries()) {
      await reportProgress((index / selectedPhotos.length) * PROGRESS_AFTER.photos);
      const fileName = await resolveFile(photo);
      const dataUri = fileName && (await account.photoFiles.createDataUri(fileName, MAX_PHOTO_EDGE_PX));
      if (dataUri) loadedPhotos.push({ ...photo, dataUri });
      else missingDates.push(formatEntryDate(photo.takenAt, locale));
    }
    if (missingDates.length === 0) return loadedPhotos;

    const isConfirmed = await confirm({
      icon: ImageOff,
      title: t('missingPhotos.title', { count: missingDates.length }),
      message: t('missingPhotos.message', { dates: missingDates.join(', ') }),
      confirmLabel: t('missingPhotos.confirm'),
    });
    return isConfirmed ? loadedPhotos : null;
  }

  async function shareReport({ range, sections, selectedPhotos }: ReportSelection): Promise<void> {
    const reportPhotos = await loadPhotos(selectedPhotos);
    if (!reportPhotos) return;
    await reportProgress(PROGRESS_AFTER.photos);

    const request = { range, sections, today: locale.today, timeZone: locale.timeZone };
    const report = createReport(await readReportSource(account.database, request), request, reportPhotos);
    const html = renderReport(report, { ...locale, t });
    await reportProgress(PROGRESS_AFTER.layout);

    const fileName = t('fileName', { date: locale.today });
    await documents.printPdf(fileName, html);
    await reportProgress(1);
    await documents.shareFile(fileName);
  }

  const { mutateAsync, isPending, isError } = useMutation({ mutationFn: shareReport });
  return { start: (selection) => runOnce(() => mutateAsync(selection)), isPending, isError, progress };
}
