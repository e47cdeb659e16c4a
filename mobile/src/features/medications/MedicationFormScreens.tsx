import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useToast } from '@/design/components/ToastProvider';
import type { Medication, MedicationData } from '@/domain/entities';
import { useSaveRecord } from '@/queries/localQueries';
import { useMedication } from '@/queries/medications';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen, type ActionResult } from '../forms/FormScreen';
import { MedicationFields, useMedicationForm } from './MedicationFields';

export function NewMedicationScreen(): ReactNode {
  return <MedicationForm medication={null} />;
}

export function EditMedicationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader query={useMedication(id)}>
      {(medication) => <MedicationForm medication={medication} />}
    </FormLoader>
  );
}

function MedicationForm({ medication }: { medication: Medication | null }): ReactNode {
  const { t } = useTranslation('injections', { keyPrefix: 'medications' });
  const showToast = useToast();
  const { mutateAsync: saveRecord } = useSaveRecord('medication');
  const form = useMedicationForm(medication);
  const {
    field: { value: isArchived, onChange },
  } = useController({ control: form.control, name: 'archived' });

  async function saveMedication(data: MedicationData): Promise<ActionResult> {
    await saveRecord({ ...data, id: medication?.id });
    showToast({ message: t('saved') });
    return 'completed';
  }

  return (
    <FormScreen title={t(medication ? 'editTitle' : 'add')} form={form} onSave={saveMedication}>
      <MedicationFields form={form} />
      {medication && (
        <ListCard>
          <SwitchRow
            icon={Archive}
            accent="injection"
            title={t('archive')}
            subtitle={t('archiveHint')}
            value={isArchived}
            onChange={onChange}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
