import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/queries/profile';
import { useWeightEntry, useWeightPrefill } from '@/queries/weightEntries';
import { FormLoader } from '../forms/FormLoader';
import { WeightForm } from './WeightForm';

export function NewWeightScreen(): ReactNode {
  const { startWeightKg } = useProfile();
  return (
    <FormLoader query={useWeightPrefill()}>
      {({ latestKg }) => <WeightForm entry={null} initialKg={latestKg ?? startWeightKg} />}
    </FormLoader>
  );
}

export function EditWeightScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader query={useWeightEntry(id)}>
      {(entry) => <WeightForm entry={entry} initialKg={entry.weightKg} />}
    </FormLoader>
  );
}
