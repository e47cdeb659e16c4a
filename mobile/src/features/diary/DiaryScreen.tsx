import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/design/components/IconButton';
import { Screen } from '@/design/components/Screen';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { spacing } from '@/design/tokens';
import { CheckInSection } from '../check-ins/CheckInSection';
import { InjectionSection } from '../injections/InjectionSection';
import { PhotoSection } from '../photos/PhotoSection';
import { WeightSection } from '../weight/WeightSection';
import { ENTRY_KIND_DETAILS } from './entryKinds';

const SECTIONS = [
  { name: 'weight', entryKind: 'weight', Content: WeightSection },
  { name: 'injections', entryKind: 'injection', Content: InjectionSection },
  { name: 'checkIns', entryKind: 'checkIn', Content: CheckInSection },
  { name: 'photos', entryKind: 'photo', Content: PhotoSection },
] as const;

export function DiaryScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find(({ name }) => name === params.section) ?? SECTIONS[0];
  return (
    <Screen
      title={t('tabs.diary')}
      headerAction={
        <IconButton
          label={t(`newEntry.${section.entryKind}.action`)}
          icon={Plus}
          variant="tinted"
          onPress={() => router.navigate(ENTRY_KIND_DETAILS[section.entryKind].formHref)}
        />
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          role="tab"
          label={t('tabs.diary')}
          options={SECTIONS.map(({ name }) => ({ value: name, label: t(`diarySections.${name}`) }))}
          value={section.name}
          onChange={(name) => router.setParams({ section: name })}
        />
      </View>
      <section.Content />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
