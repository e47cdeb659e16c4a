export { FirstPullScreen as default } from '@/features/sync/FirstPullScreen';
