export { NewPhotoScreen as default } from '@/features/photos/NewPhotoScreen';
