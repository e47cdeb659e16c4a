import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findNearestWeightEntry } from '@/db/repositories/nearestWeight';
import type { PhotoInput } from '@/db/repositories/photos';
import {
  deletePhoto,
  findPhoto,
  insertPhoto,
  listPhotos,
  resolvePhotoId,
  retryFailedUploads,
  updatePhoto,
} from '@/db/repositories/photos';
import type { Timestamp } from '@/domain/dates';
import type { WeightEntry } from '@/domain/entities';
import type { Photo } from '@/domain/photos';
import { createPhotoFileName, getPhotoFileName } from '@/domain/photos';
import { useAccount } from '@/providers/account';
import { useServices } from '@/providers/services';
import type { PickedImage } from '@/services/photos/photoPicker';
import { useLocalMutation, useLocalQuery } from './localQueries';

export type PhotoSize = 'thumbnail' | 'full';

/** A switch to device-only needs the file, but neither this phone nor the server has it. */
export class PhotoFileMissingError extends Error {}

const DOWNLOAD_RETRY_INTERVAL_MS = 15_000;
const PENDING_IMAGE_QUERY_KEY = ['pendingImage'];

/** Newest first. */
export function usePhotos(): UseQueryResult<Photo[]> {
  return useLocalQuery({ entities: ['photo'], key: ['photos'], read: listPhotos });
}

export function usePhoto(id: string): UseQueryResult<Photo | null> {
  return useLocalQuery({
    entities: ['photo'],
    key: ['photo', id],
    read: (database) => findPhoto(database, id),
  });
}

export function useNearestWeightEntry(timestamp: Timestamp): UseQueryResult<WeightEntry | null> {
  return useLocalQuery({
    entities: ['weight_entry'],
    key: ['nearestWeightEntry', timestamp],
    read: (database) => findNearestWeightEntry(database, timestamp),
  });
}

/** Downloads the file if necessary. The data is null if the file exists neither here nor on the server. */
export function usePhotoUri(photo: Photo, size: PhotoSize): UseQueryResult<string | null> {
  const { loadPhotoFile, photoFiles } = useAccount();
  const { network } = useServices();
  const query = useQuery({
    queryKey: ['photoUri', getPhotoFileName(photo), size],
    async queryFn() {
      const fileName = await loadPhotoFile(photo);
      if (fileName === null) return null;
      return size === 'thumbnail' ? photoFiles.getThumbnailUri(fileName) : photoFiles.getFileUri(fileName);
    },
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => state.status === 'error' && DOWNLOAD_RETRY_INTERVAL_MS,
  });

  const { isError, refetch } = query;
  useEffect(() => {
    if (isError) return network.addReconnectListener(() => void refetch());
  }, [isError, network, refetch]);
  return query;
}

/** The image of a pick that Android interrupted by restarting the app. */
export function usePendingImage(): {
  pendingImage: PickedImage | null | undefined;
  clearPendingImage: () => void;
} {
  const { photoPicker } = useServices();
  const { queryClient } = useAccount();
  const { data } = useQuery({
    queryKey: PENDING_IMAGE_QUERY_KEY,
    queryFn: photoPicker.takePendingImage,
    staleTime: Infinity,
  });
  return {
    pendingImage: data,
    clearPendingImage: () => void queryClient.setQueryData(PENDING_IMAGE_QUERY_KEY, null),
  };
}

export function useAddPhoto(): UseMutationResult<
  void,
  Error,
  Omit<PhotoInput, 'id'> & { sourceUri: string }
> {
  const { photoFiles } = useAccount();
  return useLocalMutation({
    entities: ['photo'],
    async write({ database, now, createId }, { sourceUri, ...input }) {
      const id = createId();
      const localUri = createPhotoFileName(id);
      await photoFiles.importImage(sourceUri, localUri);
      try {
        await insertPhoto(database, { ...input, id, localUri }, now);
      } catch (error) {
        await photoFiles.deleteFile(localUri);
        throw error;
      }
    },
  });
}

export function useUpdatePhoto(photo: Photo): UseMutationResult<void, Error, Omit<PhotoInput, 'id'>> {
  const { loadPhotoFile } = useAccount();
  return useLocalMutation({
    entities: ['photo'],
    async write({ database, now }, input) {
      const id = await resolvePhotoId(database, photo);
      const currentPhoto = await findPhoto(database, id);
      const isLeavingCloud = currentPhoto?.storageMode === 'cloud' && input.storageMode === 'device';
      if (isLeavingCloud && (await loadPhotoFile(currentPhoto)) === null) {
        throw new PhotoFileMissingError(`photo ${id} has neither a local file nor a remoteKey`);
      }
      await updatePhoto(database, { ...input, id }, now);
    },
  });
}

export function useDeletePhoto(): UseMutationResult<void, Error, Photo> {
  return useLocalMutation({
    entities: ['photo'],
    write: async ({ database, now }, photo) =>
      deletePhoto(database, await resolvePhotoId(database, photo), now),
  });
}

export function useRetryUploads(): UseMutationResult<void, Error, void> {
  return useLocalMutation({ entities: ['photo'], write: ({ database }) => retryFailedUploads(database) });
}
