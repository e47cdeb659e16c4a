export { DiaryLayout as default } from '@/features/navigation/DiaryLayout';

// A form that a link opens directly closes onto Home.
export const unstable_settings = { anchor: '(tabs)' };
