import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { PressableCard } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { EmptyState } from '@/design/components/EmptyState';
import { Column, Row } from '@/design/components/Layout';
import { QueryState } from '@/design/components/QueryState';
import { TabScrollView } from '@/design/components/TabScrollView';
import { radii } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { joinLabels } from '@/i18n/joinLabels';
import { usePhotos } from '@/queries/photos';
import { PhotoFrame } from './PhotoFrame';
import { PhotoGrid } from './PhotoGrid';
import { PhotoImage } from './PhotoImage';
import { PhotosIllustration } from './PhotosIllustration';
import { UploadFailureBanner } from './UploadFailureBanner';
import { useComparison } from './useComparison';

function CompareCard({ firstPhoto, latestPhoto }: { firstPhoto: Photo; latestPhoto: Photo }): ReactNode {
  const { t } = useTranslation('photos');
  const router = useRouter();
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
        <Chevron />
      </Row>
    </PressableCard>
  );
}

function PhotoOverview({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation('photos');
  const router = useRouter();
  const latestPhoto = photos[0];
  const firstPhoto = photos.at(-1);

  if (!firstPhoto || !latestPhoto) {
    return (
      <TabScrollView>
        <EmptyState
          illustration={<PhotosIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button label={t('empty.action')} icon={Camera} onPress={() => router.navigate('/photos/new')} />
        </EmptyState>
      </TabScrollView>
    );
  }
  return (
    <PhotoGrid
      photos={photos}
      header={
        <>
          <UploadFailureBanner photos={photos} />
          {firstPhoto === latestPhoto ? (
            <Banner accent="photo" icon={Columns2} message={t('compare.needsTwo')} />
          ) : (
            <CompareCard firstPhoto={firstPhoto} latestPhoto={latestPhoto} />
          )}
        </>
      }
    />
  );
}

export function PhotoSection(): ReactNode {
  return <QueryState query={usePhotos()}>{(photos) => <PhotoOverview photos={photos} />}</QueryState>;
}

const styles = StyleSheet.create({ preview: { width: 42, borderRadius: radii.sm } });
