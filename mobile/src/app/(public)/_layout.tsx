export { PublicLayout as default } from '@/features/navigation/PublicLayout';

export const unstable_settings = { anchor: 'welcome' };
