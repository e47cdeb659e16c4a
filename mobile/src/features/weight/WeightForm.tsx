import { valibotResolver } from '@hookform/resolvers/valibot';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/design/components/Card';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { Divider } from '@/design/components/Divider';
import type { WeightEntry } from '@/domain/entities';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { toDisplayWeight } from '@/domain/units';
import { needsTypingCheck } from '@/domain/weightProgress';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import { useProfile } from '@/queries/profile';
import { usePreviousWeightEntry } from '@/queries/weightEntries';
import { FormNoteField } from '../forms/FormNoteField';
import { FormScreen, type ActionResult } from '../forms/FormScreen';
import { FormTimestampField } from '../forms/FormTimestampField';
import { useEntryActions } from '../forms/useEntryActions';
import { useDeleteWeightEntry } from './useDeleteWeightEntry';
import { WeightField } from './WeightField';
import { createWeightFormSchema, type WeightFormOutput } from './weightFormSchema';

interface Props {
  /** Null for a new entry. */
  entry: WeightEntry | null;
  initialKg: number | null;
}

export function WeightForm({ entry, initialKg }: Props): ReactNode {
  const { t } = useTranslation('weight');
  const { clock, random } = useServices();
  const { formatDecimal, formatWeight } = useLocale();
  const confirm = useConfirm();
  const { saveEntry } = useEntryActions('weight_entry');
  const deleteWeightEntry = useDeleteWeightEntry();
  const [id] = useState(() => entry?.id ?? random.createId());
  // A unit that another phone changes meanwhile must not reinterpret the typed number.
  const [unit] = useState(useProfile().weightUnit);
  const [defaultValues] = useState(() => ({
    weightKg: initialKg === null ? '' : formatDecimal(toDisplayWeight(initialKg, unit)),
    measuredAt: entry?.measuredAt ?? clock.now(),
    note: entry?.note ?? '',
  }));
  const form = useForm({ resolver: valibotResolver(createWeightFormSchema(unit, clock.now)), defaultValues });
  const measuredAt = useWatch({ control: form.control, name: 'measuredAt' });
  const previousQuery = usePreviousWeightEntry(id, measuredAt);

  async function confirmTypedWeight(weightKg: number): Promise<boolean> {
    const { data: previousEntry } = await previousQuery.refetch();
    if (!previousEntry || !needsTypingCheck(previousEntry.weightKg, weightKg)) return true;
    return confirm({
      icon: Weight,
      title: t('typingCheck.title', { weight: formatWeight(weightKg, unit) }),
      message: t('typingCheck.message', { previousWeight: formatWeight(previousEntry.weightKg, unit) }),
      confirmLabel: t('typingCheck.confirm'),
      cancelLabel: t('typingCheck.cancel'),
    });
  }

  async function saveWeight(values: WeightFormOutput): Promise<ActionResult> {
    // An unedited weight keeps its second decimal, which the field does not show.
    if (entry && form.getValues('weightKg') === defaultValues.weightKg) {
      return saveEntry({ ...values, id, weightKg: entry.weightKg }, entry, t('saved'));
    }
    if (!(await confirmTypedWeight(values.weightKg))) return 'cancelled';
    return saveEntry({ ...values, id }, entry, t('saved'));
  }

  return (
    <FormScreen
      title={t(entry ? 'editTitle' : 'newTitle')}
      form={form}
      onSave={saveWeight}
      onDelete={entry ? () => deleteWeightEntry(entry) : undefined}
    >
      <WeightField control={form.control} unit={unit} previousEntry={previousQuery.data ?? null} />
      <Card>
        <FormTimestampField control={form.control} name="measuredAt" />
        <Divider />
        <FormNoteField control={form.control} name="note" maxLength={MAX_TEXT_LENGTHS.note} />
      </Card>
    </FormScreen>
  );
}
