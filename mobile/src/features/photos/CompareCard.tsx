import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { PressableCard } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { Column, Row } from '@/design/components/Layout';
import { radii } from '@/design/tokens';
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import type { Photo } from '@/domain/photos';
import { joinLabels } from '@/i18n/joinLabels';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';
import { useComparison } from './useComparison';

export function CompareCard({
  firstPhoto,
  latestPhoto,
}: {
  firstPhoto: Photo;
  latestPhoto: Photo;
}): ReactNode {
  const { t } = useTranslation('photos');
  const router = useRouter();
  const isCompact = useIsCompactLayout();
  const { duration, weightChange } = useComparison(firstPhoto, latestPhoto);
  const summary = joinLabels([duration, weightChange]);
  return (
    <PressableCard
      label={`${t('compare.title')}, ${summary}`}
      onPress={() => router.navigate('/photos/compare')}
    >
      <Row gap="md">
        <Row gap="xs">
          {[firstPhoto, latestPhoto].map((photo, index) => (
            <PhotoFrame key={index} style={styles.preview}>
              <PhotoImage photo={photo} size="thumbnail" />
            </PhotoFrame>
          ))}
        </Row>
        <Column fill>
          <AppText variant="bodyStrong">{t('compare.title')}</AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </Column>
        {!isCompact && <Chevron />}
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ preview: { width: 42, borderRadius: radii.sm } });
