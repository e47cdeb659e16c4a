import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { Footnote } from '@/design/components/Footnote';
import { addDays } from '@/domain/dates';
import type { AppointmentData } from '@/domain/entities';
import { entryTimeSchema } from '@/domain/fieldSchemas';
import { createNullableTextInputSchema } from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { combineDateAndTime } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import { useAppointment, useAppointments } from '@/queries/appointments';
import { FormLoader } from '../forms/FormLoader';
import { FormNoteField } from '../forms/FormNoteField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { FormTimestampField } from '../forms/FormTimestampField';
import { useEntryActions } from '../forms/useEntryActions';

const formSchema = v.object({
  scheduledAt: entryTimeSchema,
  practiceName: createNullableTextInputSchema(MAX_TEXT_LENGTHS.practiceName),
  note: createNullableTextInputSchema(MAX_TEXT_LENGTHS.note),
});
const DEFAULT_TIME = '09:00';

/** An appointment without an ID is new. */
function AppointmentForm({ appointment }: { appointment: AppointmentData & { id?: string } }): ReactNode {
  const { t } = useTranslation('practice');
  const { random } = useServices();
  const { saveEntry, deleteEntry } = useEntryActions('appointment');
  const { id, scheduledAt, practiceName, note } = appointment;
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { scheduledAt, practiceName: practiceName ?? '', note: note ?? '' },
  });

  const storedEntry = id ? { ...appointment, id } : null;
  const deleteDialog = { title: t('appointment.deleteTitle'), message: t('appointment.deleteMessage') };
  return (
    <FormScreen
      title={t(id ? 'appointment.editTitle' : 'appointment.newTitle')}
      form={form}
      onSave={(values) =>
        saveEntry({ id: id ?? random.createId(), ...values }, storedEntry, t('appointment.saved'))
      }
      onDelete={storedEntry ? () => deleteEntry(storedEntry, deleteDialog) : undefined}
    >
      <Card>
        <FormTimestampField control={form.control} name="scheduledAt" allowFuture />
        <Divider />
        <FormTextField
          control={form.control}
          name="practiceName"
          label={t('appointment.practiceName')}
          maxLength={MAX_TEXT_LENGTHS.practiceName}
          autoCapitalize="words"
        />
        <FormNoteField control={form.control} name="note" maxLength={MAX_TEXT_LENGTHS.note} />
      </Card>
      {!id && <Footnote text={t('appointment.pastHint')} />}
    </FormScreen>
  );
}

export function NewAppointmentScreen(): ReactNode {
  const { today, timeZone } = useLocale();
  const scheduledAt = combineDateAndTime(addDays(today, 1), DEFAULT_TIME, timeZone);
  return (
    <FormLoader query={useAppointments()}>
      {(appointments) => (
        <AppointmentForm
          appointment={{ scheduledAt, practiceName: appointments.at(-1)?.practiceName ?? null, note: null }}
        />
      )}
    </FormLoader>
  );
}

export function EditAppointmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader query={useAppointment(id)}>
      {(appointment) => <AppointmentForm appointment={appointment} />}
    </FormLoader>
  );
}
