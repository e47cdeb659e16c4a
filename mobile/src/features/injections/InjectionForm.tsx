import { valibotResolver } from '@hookform/resolvers/valibot';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/design/components/Card';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { Divider } from '@/design/components/Divider';
import { useToast } from '@/design/components/ToastProvider';
import type { InjectionLogData } from '@/domain/entities';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { suggestSite } from '@/domain/siteRotation';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import {
  useFindSameDayInjection,
  useSaveInjectionAsDefault,
  type InjectionFormData,
} from '@/queries/injectionLogs';
import { FormNoteField } from '../forms/FormNoteField';
import { FormScreen, type ActionResult } from '../forms/FormScreen';
import { FormTimestampField } from '../forms/FormTimestampField';
import { useEntryActions } from '../forms/useEntryActions';
import { createInjectionFormSchema, type InjectionFormOutput } from './injectionFormSchema';
import { MedicationDoseFields } from './MedicationDoseFields';
import { SiteField } from './SiteField';
import { useDeleteInjection } from './useDeleteInjection';

interface Props extends InjectionFormData {
  initialDose: Pick<InjectionLogData, 'medicationId' | 'dose'>;
}

export function InjectionForm({ injection, medications, siteUsage, initialDose }: Props): ReactNode {
  const { t } = useTranslation('injections');
  const { clock, random } = useServices();
  const { formatTime } = useLocale();
  const confirm = useConfirm();
  const showToast = useToast();
  const findSameDayInjection = useFindSameDayInjection();
  const { saveEntry } = useEntryActions('injection_log');
  const { mutateAsync: saveInjectionAsDefault } = useSaveInjectionAsDefault();
  const deleteInjection = useDeleteInjection();
  const [id] = useState(() => injection?.id ?? random.createId());
  const [defaultValues] = useState(() => ({
    medicationId: initialDose.medicationId,
    dose: initialDose.dose,
    injectedAt: injection?.injectedAt ?? clock.now(),
    site: injection ? injection.site : suggestSite(siteUsage),
    note: injection?.note ?? '',
    shouldUpdateDefaultDose: false,
  }));
  const form = useForm({ resolver: valibotResolver(createInjectionFormSchema(clock.now)), defaultValues });

  async function confirmSameDayInjection(data: InjectionLogData): Promise<boolean> {
    const isAlreadyRecorded =
      injection?.medicationId === data.medicationId && injection.injectedAt === data.injectedAt;
    const otherInjection = isAlreadyRecorded ? null : await findSameDayInjection({ ...data, id });
    if (!otherInjection) return true;
    const medicationName = medications.find((medication) => medication.id === data.medicationId)?.name;
    return confirm({
      icon: Syringe,
      title: t('duplicate.title'),
      message: t('duplicate.message', { medicationName, time: formatTime(otherInjection.injectedAt) }),
      confirmLabel: t('duplicate.confirm'),
    });
  }

  async function saveInjection({
    shouldUpdateDefaultDose,
    ...data
  }: InjectionFormOutput): Promise<ActionResult> {
    if (!(await confirmSameDayInjection(data))) return 'cancelled';
    if (!shouldUpdateDefaultDose) return saveEntry({ ...data, id }, injection, t('saved'));
    await saveInjectionAsDefault({ ...data, id });
    showToast({ message: t('savedAsDefault') });
    return 'completed';
  }

  return (
    <FormScreen
      title={t(injection ? 'editTitle' : 'newTitle')}
      form={form}
      onSave={saveInjection}
      onDelete={injection ? () => deleteInjection(injection) : undefined}
    >
      <Card>
        <MedicationDoseFields form={form} medications={medications} />
        <Divider />
        <FormTimestampField control={form.control} name="injectedAt" />
      </Card>
      <SiteField form={form} usage={siteUsage} />
      <Card>
        <FormNoteField control={form.control} name="note" maxLength={MAX_TEXT_LENGTHS.note} />
      </Card>
    </FormScreen>
  );
}
