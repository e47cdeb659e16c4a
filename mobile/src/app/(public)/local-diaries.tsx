export { LocalDiariesScreen as default } from '@/features/account/LocalDiariesScreen';
