import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { Chevron } from '@/design/components/Chevron';
import { EmptyState } from '@/design/components/EmptyState';
import { IconButton } from '@/design/components/IconButton';
import { Column, Row } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { QueryState } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import type { Medication } from '@/domain/entities';
import { joinLabels } from '@/i18n/joinLabels';
import { useSaveRecord } from '@/queries/localQueries';
import { useMedications } from '@/queries/medications';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { useGoBack } from '../navigation/useGoBack';

export function MedicationsScreen(): ReactNode {
  const { t } = useTranslation('injections');
  const router = useRouter();
  return (
    <ScrollScreen
      title={t('medications.title')}
      onBack={useGoBack()}
      footer={
        <Button
          label={t('medications.add')}
          icon={Plus}
          onPress={() => router.navigate('/medications/new')}
        />
      }
    >
      <QueryState query={useMedications()}>
        {(medications) => (
          <>
            {medications.every(({ archived }) => archived) && (
              <EmptyState
                icon={Pill}
                accent="injection"
                title={t('noMedication.title')}
                message={t('noMedication.message')}
              />
            )}
            <MedicationList
              title={t('medications.active')}
              medications={medications.filter(({ archived }) => !archived)}
            />
            <MedicationList
              title={t('medications.archived')}
              medications={medications.filter(({ archived }) => archived)}
            />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

function MedicationList({ title, medications }: { title: string; medications: Medication[] }): ReactNode {
  const { t } = useTranslation('injections', { keyPrefix: 'medications' });
  const router = useRouter();
  const { mutate: saveRecord } = useSaveRecord('medication');
  const showWriteError = useWriteErrorToast();
  if (medications.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {medications.map((medication) => (
          <Row key={medication.id} gap="sm">
            <Column fill>
              <ListRow
                icon={Syringe}
                accent="injection"
                title={medication.name}
                subtitle={joinLabels([
                  medication.defaultDose,
                  t('intervalDays', { count: medication.intervalDays }),
                ])}
                trailing={!medication.archived && <Chevron />}
                onPress={() => router.navigate(`/medications/${medication.id}`)}
              />
            </Column>
            {medication.archived && (
              <IconButton
                label={t('restore', { name: medication.name })}
                icon={ArchiveRestore}
                variant="tinted"
                onPress={() => saveRecord({ ...medication, archived: false }, { onError: showWriteError })}
              />
            )}
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
