import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Footnote } from '@/design/components/Footnote';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import { ENTITY_NAMES } from '@/domain/entityNames';
import { toLocalDate } from '@/domain/timeZones';
import { useAccount } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalMutation } from '@/queries/localQueries';
import { ENTRY_KIND_DETAILS } from '../diary/entryKinds';
import { TaskProgress } from '../export/TaskProgress';
import { useProgress } from '../export/useProgress';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { ResultStep, type StepProps } from './ImportSteps';
import type { InspectedExport } from './inspectExport';
import { restoreExport } from './restoreExport';

const COUNTED_ENTITIES = ['weight_entry', 'injection_log', 'check_in', 'question', 'appointment'] as const;

const ENTITY_ICONS = {
  weight_entry: ENTRY_KIND_DETAILS.weight,
  injection_log: ENTRY_KIND_DETAILS.injection,
  check_in: ENTRY_KIND_DETAILS.checkIn,
  question: ENTRY_KIND_DETAILS.question,
  appointment: { icon: Calendar },
  photo: ENTRY_KIND_DETAILS.photo,
};

export function RestorePreviewStep({
  inspected,
  ...screenProps
}: StepProps & { inspected: InspectedExport }): ReactNode {
  const { t } = useTranslation('import');
  const { formatDate, timeZone } = useLocale();
  const { photoFiles } = useAccount();
  const runOnce = useExclusiveRequest().runRequest;
  const [progress, onProgress] = useProgress();
  const mutation = useLocalMutation({
    entities: ENTITY_NAMES,
    // A failure is returned as null, because the steps before it are committed and must be shown and synced.
    write: (context) => restoreExport({ ...context, photoFiles }, inspected, onProgress).catch(() => null),
  });

  if (mutation.data) {
    const hasChanges = mutation.data.recordCount + mutation.data.photoCount > 0;
    const message = hasChanges
      ? t('restore.resultMessage', { replace: mutation.data })
      : t('restore.nothingNew');
    return <ResultStep title={screenProps.title} heading={t('restore.resultTitle')} message={message} />;
  }

  const { createdAt, records, parts, partCount, missingPartNumbers } = inspected;
  const photoRows = parts.flatMap((part) => part.photos);
  const omittedPhotoCount = photoRows.filter(({ file }) => file === null).length;
  const counts = [
    ...COUNTED_ENTITIES.map((entity) => [entity, records?.[entity].length ?? 0] as const),
    ['photo', photoRows.length - omittedPhotoCount] as const,
  ];
  const footer = mutation.isPending ? (
    <TaskProgress label={t('restore.restoring')} progress={progress} />
  ) : (
    <>
      {mutation.data === null && <Banner accent="error" message={t('restore.failed')} />}
      <Button label={t('restore.confirm')} onPress={() => runOnce(() => mutation.mutateAsync())} />
    </>
  );

  return (
    <ScrollScreen {...screenProps} footer={footer}>
      {missingPartNumbers.length > 0 && (
        <Banner
          accent="photo"
          message={t('restore.missingParts', {
            count: missingPartNumbers.length,
            partNumbers: missingPartNumbers.join(', '),
            partCount,
          })}
        />
      )}
      {omittedPhotoCount > 0 && (
        <Banner accent="photo" message={t('restore.omittedPhotos', { count: omittedPhotoCount })} />
      )}
      <Section
        title={t('restore.exportDate', {
          date: formatDate(toLocalDate(createdAt, timeZone), 'dayMonthYear'),
        })}
      >
        <ListCard>
          {counts.map(([entity, count]) => (
            <ListRow
              key={entity}
              {...ENTITY_ICONS[entity]}
              title={t(`restore.entities.${entity}`)}
              trailing={
                <AppText variant="bodyStrong" tabular>
                  {count}
                </AppText>
              }
            />
          ))}
        </ListCard>
      </Section>
      <Footnote text={t('restore.mergeHint')} />
    </ScrollScreen>
  );
}
