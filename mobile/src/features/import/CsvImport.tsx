import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readImportPlan } from '@/db/repositories/csvImport';
import type { CsvOptions } from '@/domain/import/csvTypes';
import { parseCsv } from '@/domain/import/parseCsv';
import { MAX_CSV_BYTE_COUNT } from '@/domain/import/readTable';
import { useAccount } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import type { PickedFile } from '@/services/documents/documents';
import { useProgress } from '../export/useProgress';
import { CsvPreviewStep } from './CsvPreviewStep';
import { CsvQuestionStep } from './CsvQuestionStep';
import { FileErrorStep, ReadingStep } from './ImportSteps';

/** Reads `file` again whenever the user answers a question about it. */
export function CsvImport({ file, onBack }: { file: PickedFile; onBack: () => void }): ReactNode {
  const { t } = useTranslation('import');
  const { timeZone } = useLocale();
  const { database } = useAccount();
  const { clock } = useServices();
  const [options, setOptions] = useState<CsvOptions>({});
  const [progress, onProgress] = useProgress();
  const selectionId = useId();

  const { data: result, isError } = useQuery({
    queryKey: ['csvPreview', selectionId, options],
    async queryFn() {
      if (file.byteCount > MAX_CSV_BYTE_COUNT)
        return { status: 'failed', error: { code: 'fileTooLarge' } } as const;
      await onProgress(0);
      const parsed = await parseCsv(await file.readBytes(), {
        ...options,
        now: clock.now(),
        timeZone,
        onProgress,
      });
      return parsed.status === 'parsed'
        ? { ...parsed, plan: await readImportPlan(database, parsed.content, timeZone) }
        : parsed;
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  const addOptions = (answers: CsvOptions): void => setOptions({ ...options, ...answers });
  const hasAnswers = Object.keys(options).length > 0;
  const screenProps = { title: t('csv.title'), onBack: hasAnswers ? () => setOptions({}) : onBack };

  if (isError) return <FileErrorStep {...screenProps} message={t('readFailed')} />;
  if (!result) return <ReadingStep {...screenProps} progress={progress} />;
  switch (result.status) {
    case 'failed':
      return (
        <FileErrorStep
          {...screenProps}
          message={t(`csvErrors.${result.error.code}`, { replace: result.error })}
        />
      );
    case 'incomplete':
      return <CsvQuestionStep {...screenProps} dateAmbiguity={result.dateAmbiguity} onAnswer={addOptions} />;
    case 'parsed':
      return (
        <CsvPreviewStep
          {...screenProps}
          fileName={file.name}
          content={result.content}
          plan={result.plan}
          options={options}
          onAnswer={addOptions}
        />
      );
  }
}
