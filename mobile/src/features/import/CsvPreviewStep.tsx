import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportedIds } from '@/db/repositories/csvImport';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { ListCard } from '@/design/components/ListCard';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useToast } from '@/design/components/ToastProvider';
import type { CsvContent, CsvOptions } from '@/domain/import/csvTypes';
import type { ImportPlan } from '@/domain/import/importPlan';
import { useLocale } from '@/providers/LocaleProvider';
import { useSaveImport, useUndoImport } from '@/queries/csvImport';
import { TaskProgress } from '../export/TaskProgress';
import { useProgress } from '../export/useProgress';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { CsvOmissions } from './CsvOmissions';
import { CsvSummaryCard } from './CsvSummaryCard';
import { ResultStep, type StepProps } from './ImportSteps';
import { MedicationQuestion } from './MedicationQuestion';

interface Props extends StepProps {
  fileName: string;
  content: CsvContent;
  plan: ImportPlan;
  options: CsvOptions;
  onAnswer: (answers: CsvOptions) => void;
}

const MAX_LISTED_MEDICATION_COUNT = 20;

export function CsvPreviewStep({
  fileName,
  content,
  plan,
  options,
  onAnswer,
  ...screenProps
}: Props): ReactNode {
  const { t } = useTranslation('import');
  const { timeZone } = useLocale();
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();
  const runOnce = useExclusiveRequest().runRequest;
  const [progress, onProgress] = useProgress();
  const [currentNames, setCurrentNames] = useState<string[]>([]);
  const importMutation = useSaveImport();
  const undoMutation = useUndoImport();
  const entryCount = plan.weights.length + plan.injections.length;

  function startImport(): void {
    runOnce(() =>
      importMutation.mutateAsync({ content, currentMedicationNames: currentNames, timeZone, onProgress }),
    );
  }

  async function revertImport(ids: ImportedIds): Promise<void> {
    await undoMutation.mutateAsync(ids);
    importMutation.reset();
    showToast({ message: t('result.undone') });
  }

  const importedIds = importMutation.data;
  if (importedIds) {
    const count = importedIds.weight_entry.length + importedIds.injection_log.length;
    return (
      <ResultStep
        title={screenProps.title}
        heading={t('result.title', { count })}
        message={t('result.message')}
      >
        <Button
          label={t('result.undo')}
          variant="text"
          loading={undoMutation.isPending}
          onPress={() => runOnce(() => revertImport(importedIds).catch(showWriteError))}
        />
      </ResultStep>
    );
  }

  const footer = importMutation.isPending ? (
    <TaskProgress label={t('preview.importing')} progress={progress} />
  ) : (
    <>
      {importMutation.isError && <Banner accent="error" message={t('preview.failed')} />}
      {entryCount > 0 ? (
        <Button label={t('preview.confirm', { count: entryCount })} onPress={startImport} />
      ) : (
        <Banner message={t('preview.nothingNew')} />
      )}
    </>
  );

  return (
    <ScrollScreen {...screenProps} footer={footer}>
      <CsvSummaryCard fileName={fileName} content={content} plan={plan} />
      {content.lacksMedicationColumn && <MedicationQuestion options={options} onAnswer={onAnswer} />}
      {plan.newMedications.length > 0 && (
        <Section title={t('preview.newMedications')}>
          <ListCard>
            {plan.newMedications.slice(0, MAX_LISTED_MEDICATION_COUNT).map(({ name }) => (
              <SwitchRow
                key={name}
                icon={Syringe}
                accent="injection"
                title={t('preview.isCurrent', { name })}
                subtitle={t(currentNames.includes(name) ? 'preview.currentHint' : 'preview.archivedHint')}
                value={currentNames.includes(name)}
                onChange={(isCurrent) =>
                  setCurrentNames(
                    isCurrent ? [...currentNames, name] : currentNames.filter((other) => other !== name),
                  )
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
      <CsvOmissions content={content} />
    </ScrollScreen>
  );
}
