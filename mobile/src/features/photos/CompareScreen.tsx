import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/design/components/Badge';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { Row } from '@/design/components/Layout';
import { QueryState } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { radii } from '@/design/tokens';
import { getPhotoFileName, type Photo } from '@/domain/photos';
import { usePhotos } from '@/queries/photos';
import { useGoBack } from '../navigation/useGoBack';
import { CompareSideTab } from './CompareSideTab';
import { CompareSlider } from './CompareSlider';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';
import { PhotosIllustration } from './PhotosIllustration';
import { PhotoStrip } from './PhotoStrip';
import { useComparison } from './useComparison';

const SIDES = ['left', 'right'] as const;
const LAYOUTS = ['sideBySide', 'slider'] as const;
type Side = (typeof SIDES)[number];

/** `photos` is oldest first. */
function PhotoComparison({
  photos,
  defaultPhotos,
}: {
  photos: Photo[];
  defaultPhotos: Record<Side, Photo>;
}): ReactNode {
  const { t } = useTranslation('photos');
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('sideBySide');
  const [activeSide, setActiveSide] = useState<Side>('left');
  const [fileNames, setFileNames] = useState<Partial<Record<Side, string>>>({});
  const getPhoto = (side: Side): Photo =>
    photos.find((photo) => getPhotoFileName(photo) === fileNames[side]) ?? defaultPhotos[side];
  const { duration, weightChange } = useComparison(getPhoto('left'), getPhoto('right'));

  return (
    <>
      <SegmentedControl
        label={t('compare.layout')}
        options={LAYOUTS.map((value) => ({ value, label: t(`compare.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
      <Row gap="sm" justify="center" wrap>
        <Badge icon={CalendarDays} accent="photo" label={duration} />
        {weightChange !== null && <Badge icon={Weight} label={weightChange} />}
      </Row>
      {layout === 'slider' ? (
        <CompareSlider leftPhoto={getPhoto('left')} rightPhoto={getPhoto('right')} />
      ) : (
        <Row gap="sm">
          {SIDES.map((side) => (
            <PhotoFrame key={side} style={styles.sideFrame}>
              <PhotoImage photo={getPhoto(side)} size="full" />
            </PhotoFrame>
          ))}
        </Row>
      )}
      <Row role="tablist" gap="sm" align="stretch">
        {SIDES.map((side) => (
          <CompareSideTab
            key={side}
            side={side}
            photo={getPhoto(side)}
            isActive={side === activeSide}
            onPress={() => setActiveSide(side)}
          />
        ))}
      </Row>
      <PhotoStrip
        key={activeSide}
        label={t(`compare.${activeSide}`)}
        photos={photos}
        selectedPhoto={getPhoto(activeSide)}
        onSelect={(photo) => setFileNames({ ...fileNames, [activeSide]: getPhotoFileName(photo) })}
      />
    </>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useTranslation('photos');
  const router = useRouter();

  function renderComparison(newestFirstPhotos: Photo[]): ReactNode {
    const left = newestFirstPhotos.at(-1);
    const right = newestFirstPhotos[0];
    if (!left || !right || left === right) {
      return (
        <EmptyState
          illustration={<PhotosIllustration />}
          title={t('compare.emptyTitle')}
          message={t('compare.needsTwo')}
        >
          <Button label={t('newTitle')} icon={Camera} onPress={() => router.navigate('/photos/new')} />
        </EmptyState>
      );
    }
    return <PhotoComparison photos={[...newestFirstPhotos].reverse()} defaultPhotos={{ left, right }} />;
  }

  return (
    <ScrollScreen title={t('compare.title')} onBack={useGoBack()}>
      <QueryState query={usePhotos()}>{renderComparison}</QueryState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ sideFrame: { flex: 1, aspectRatio: 9 / 17, borderRadius: radii.card } });
