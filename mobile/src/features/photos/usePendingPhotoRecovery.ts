import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/providers/services';
import { usePendingImage } from '@/queries/photos';

/** At launch, reopens the form for a pick that Android interrupted, or else clears the picker's cache. */
export function usePendingPhotoRecovery(): void {
  const { photoPicker } = useServices();
  const { pendingImage } = usePendingImage();
  const router = useRouter();
  const openForm = useEffectEvent(() => router.navigate('/photos/new'));

  useEffect(() => {
    if (pendingImage) openForm();
    else if (pendingImage === null) photoPicker.deleteCachedImages();
  }, [pendingImage, photoPicker]);
}
