import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Footnote } from '@/design/components/Footnote';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { QueryState } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import { SwitchRow } from '@/design/components/SwitchRow';
import type { Accent } from '@/design/theme';
import { getPresetRange, REPORT_SECTIONS, type RangeAnchors, type ReportSection } from '@/domain/report';
import { toTimestampRange } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalValue, useWriteLocalValue } from '@/queries/localValues';
import { usePhotos } from '@/queries/photos';
import { reportSectionsValue, useRangeAnchors, useRangeSummary } from '@/queries/report';
import { ENTRY_KIND_DETAILS } from '../diary/entryKinds';
import { TaskProgress } from '../export/TaskProgress';
import { useGoBack } from '../navigation/useGoBack';
import { PhotoSelection } from './PhotoSelection';
import { RangeCard, type RangeChoice } from './RangeCard';
import { useReportCreation } from './useReportCreation';

const SECTION_ICONS: Record<ReportSection, { icon: LucideIcon; accent?: Accent }> = {
  weight: ENTRY_KIND_DETAILS.weight,
  injections: ENTRY_KIND_DETAILS.injection,
  checkIns: ENTRY_KIND_DETAILS.checkIn,
  questions: ENTRY_KIND_DETAILS.question,
  notes: { icon: PencilLine },
  photos: ENTRY_KIND_DETAILS.photo,
};

function ReportOptions({
  anchors,
  initialSections,
}: {
  anchors: RangeAnchors;
  initialSections: ReportSection[];
}): ReactNode {
  const { t } = useTranslation(['report', 'export']);
  const router = useRouter();
  const goBack = useGoBack();
  const creation = useReportCreation();
  const storeSections = useWriteLocalValue(reportSectionsValue);
  const hasPastAppointment = anchors.lastAppointmentDate !== null;
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(
    hasPastAppointment ? 'sinceAppointment' : 'all',
  );
  const [sections, setSections] = useState(initialSections);
  const [photoIds, setPhotoIds] = useState<string[]>([]);

  const range = typeof rangeChoice === 'string' ? getPresetRange(rangeChoice, anchors) : rangeChoice;
  const counts = useRangeSummary(range).data?.counts;
  const { start, end } = toTimestampRange(range, useLocale().timeZone);
  const photosInRange = (usePhotos().data ?? []).filter(({ takenAt }) => takenAt >= start && takenAt < end);
  const selectedPhotos = sections.includes('photos')
    ? photosInRange.filter(({ id }) => photoIds.includes(id)).reverse()
    : [];
  const hasContent =
    selectedPhotos.length > 0 || sections.some((section) => section !== 'notes' && section !== 'photos');

  function switchSection(section: ReportSection, isIncluded: boolean): void {
    const nextSections = isIncluded ? [...sections, section] : sections.filter((other) => other !== section);
    setSections(nextSections);
    storeSections.mutate(nextSections);
  }

  const footer = creation.isPending ? (
    <TaskProgress label={t('creating')} progress={creation.progress} />
  ) : (
    <>
      {creation.isError && <Banner accent="error" message={t('failed')} />}
      {!hasContent && <Footnote text={t('noSections')} />}
      <Button
        label={t('create')}
        icon={FileText}
        disabled={!hasContent}
        onPress={() => creation.start({ range, sections, selectedPhotos })}
      />
    </>
  );

  return (
    <ScrollScreen title={t('title')} onBack={goBack} footer={footer}>
      <RangeCard
        choice={rangeChoice}
        range={range}
        hasPastAppointment={hasPastAppointment}
        onChange={setRangeChoice}
      />
      <Section title={t('contents')}>
        <ListCard>
          {REPORT_SECTIONS.map((section) => (
            <SwitchRow
              key={section}
              {...SECTION_ICONS[section]}
              title={t(`sections.${section}`)}
              subtitle={
                counts &&
                t(`sectionDetails.${section}`, {
                  count: section === 'photos' ? selectedPhotos.length : counts[section],
                })
              }
              value={sections.includes(section)}
              onChange={(isIncluded) => switchSection(section, isIncluded)}
            />
          ))}
        </ListCard>
      </Section>
      {sections.includes('photos') && (
        <PhotoSelection candidates={photosInRange} selectedPhotos={selectedPhotos} onChange={setPhotoIds} />
      )}
      <Footnote icon={Lock} text={t('privacy')} />
      <ListCard>
        <ListRow
          icon={FileArchive}
          title={t('export:title')}
          subtitle={t('export:subtitle')}
          onPress={() => router.push('/export')}
        />
      </ListCard>
    </ScrollScreen>
  );
}

export function ReportScreen(): ReactNode {
  const { t } = useTranslation('report');
  const goBack = useGoBack();
  const anchorsQuery = useRangeAnchors();
  const sectionsQuery = useLocalValue(reportSectionsValue);

  if (anchorsQuery.data && sectionsQuery.data) {
    return <ReportOptions anchors={anchorsQuery.data} initialSections={sectionsQuery.data} />;
  }
  return (
    <ScrollScreen title={t('title')} onBack={goBack}>
      <QueryState<unknown> query={anchorsQuery.data ? sectionsQuery : anchorsQuery}>{() => null}</QueryState>
    </ScrollScreen>
  );
}
