import { useLocalSearchParams, useRouter } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useInjectionFormData, type InjectionFormData } from '@/queries/injectionLogs';
import { FormLoader } from '../forms/FormLoader';
import { useGoBack } from '../navigation/useGoBack';
import { InjectionForm } from './InjectionForm';

export function InjectionFormScreen(): ReactNode {
  const { id, medicationId } = useLocalSearchParams<{ id?: string; medicationId?: string }>();

  function renderForm(data: InjectionFormData): ReactNode {
    if (data.injection) return <InjectionForm {...data} initialDose={data.injection} />;
    const medication = medicationId
      ? data.medications.find((candidate) => candidate.id === medicationId)
      : data.medications[0];
    if (!medication) return <NoMedicationScreen />;
    return (
      <InjectionForm {...data} initialDose={{ medicationId: medication.id, dose: medication.defaultDose }} />
    );
  }

  return <FormLoader query={useInjectionFormData(id)}>{renderForm}</FormLoader>;
}

function NoMedicationScreen(): ReactNode {
  const { t } = useTranslation('injections');
  const router = useRouter();
  return (
    <ScrollScreen title={t('newTitle')} onClose={useGoBack()}>
      <EmptyState
        icon={Pill}
        accent="injection"
        title={t('noMedication.title')}
        message={t('noMedication.message')}
      >
        <Button label={t('medications.manage')} onPress={() => router.replace('/medications')} />
      </EmptyState>
    </ScrollScreen>
  );
}
