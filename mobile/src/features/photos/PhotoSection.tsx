import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { QueryState } from '@/design/components/QueryState';
import { TabScrollView } from '@/design/components/TabScrollView';
import type { Photo } from '@/domain/photos';
import { usePhotos } from '@/queries/photos';
import { CompareCard } from './CompareCard';
import { PhotoGrid } from './PhotoGrid';
import { PhotosIllustration } from './PhotosIllustration';
import { UploadFailureBanner } from './UploadFailureBanner';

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
