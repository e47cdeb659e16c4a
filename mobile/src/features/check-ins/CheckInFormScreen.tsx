import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { createCheckInId } from '@/domain/checkInId';
import type { LocalDate } from '@/domain/dates';
import type { CheckIn, CheckInData } from '@/domain/entities';
import { entryDateSchema } from '@/domain/fieldSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { formatDayLabel } from '@/i18n/relativeDates';
import { useAccount } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useCheckInFormData } from '@/queries/checkIns';
import { FormLoader } from '../forms/FormLoader';
import { FormNoteField } from '../forms/FormNoteField';
import { FormScreen } from '../forms/FormScreen';
import { useEntryActions } from '../forms/useEntryActions';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { checkInFormSchema, type CheckInFormInput } from './checkInFormSchema';
import { ScaleField } from './ScaleField';
import { SymptomsField } from './SymptomsField';

export function CheckInFormScreen(): ReactNode {
  const { today } = useLocale();
  const params = useLocalSearchParams<{ date?: string }>();
  // The form keeps its day when midnight passes or the time zone changes.
  const [openedOn] = useState(today);
  const date = params.date ?? openedOn;
  const canAddCheckIn = v.is(entryDateSchema, date) && date <= openedOn;
  return (
    <FormLoader query={useCheckInFormData(date)}>
      {({ checkIn }) =>
        checkIn || canAddCheckIn ? <CheckInForm date={date} checkIn={checkIn} /> : <NotFoundScreen />
      }
    </FormLoader>
  );
}

function CheckInForm({ date, checkIn }: { date: LocalDate; checkIn: CheckIn | null }): ReactNode {
  const { t } = useTranslation(['common', 'checkIns']);
  const locale = useLocale();
  const { userId } = useAccount();
  const { saveEntry, deleteEntry } = useEntryActions('check_in');
  const form = useForm<CheckInFormInput, unknown, CheckInData>({
    resolver: valibotResolver(checkInFormSchema),
    defaultValues: {
      date,
      mood: checkIn?.mood,
      energy: checkIn?.energy,
      symptoms: checkIn?.symptoms ?? [],
      note: checkIn?.note ?? '',
    },
  });
  const deleteDialog = { title: t('checkIns:deleteTitle'), message: locale.formatDate(date, 'dayMonthYear') };

  return (
    <FormScreen
      title={t('checkIns:title', { day: formatDayLabel(date, 'shortDayMonth', locale, t) })}
      form={form}
      onSave={(data) =>
        saveEntry({ ...data, id: createCheckInId(userId, date) }, checkIn, t('checkIns:saved'))
      }
      onDelete={checkIn ? () => deleteEntry(checkIn, deleteDialog) : undefined}
    >
      <Card>
        <ScaleField control={form.control} name="mood" />
        <Divider />
        <ScaleField control={form.control} name="energy" />
      </Card>
      <SymptomsField control={form.control} />
      <Card>
        <FormNoteField control={form.control} name="note" maxLength={MAX_TEXT_LENGTHS.checkInNote} />
      </Card>
    </FormScreen>
  );
}
