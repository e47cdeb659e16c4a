export { SignedInLayout as default } from '@/features/navigation/SignedInLayout';

// A form that a link opens directly closes onto Home.
export const unstable_settings = { anchor: '(tabs)' };
