export { EditPhotoScreen as default } from '@/features/photos/EditPhotoScreen';
