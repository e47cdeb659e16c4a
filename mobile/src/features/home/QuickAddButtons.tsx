import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { PressableCard } from '@/design/components/Card';
import { IconTile } from '@/design/components/IconTile';
import { Row } from '@/design/components/Layout';
import { spacing } from '@/design/tokens';
import { ENTRY_KIND_DETAILS } from '../diary/entryKinds';

const QUICK_ADD_KINDS = ['weight', 'injection', 'checkIn', 'photo'] as const;
const MIN_BUTTON_WIDTH = 64;

export function QuickAddButtons(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" wrap>
      {QUICK_ADD_KINDS.map((kind) => {
        const { icon, accent, formHref } = ENTRY_KIND_DETAILS[kind];
        return (
          <PressableCard
            key={kind}
            label={t(`newEntry.${kind}.action`)}
            gap="xs"
            onPress={() => router.navigate(formHref)}
            style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
          >
            <IconTile icon={icon} accent={accent} />
            <AppText variant="captionStrong">{t(`newEntry.${kind}.name`)}</AppText>
          </PressableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderRadius: 20,
  },
});
