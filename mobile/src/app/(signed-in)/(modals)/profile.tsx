export { ProfileFormScreen as default } from '@/features/settings/ProfileFormScreen';
