export { RemovePasskeyScreen as default } from '@/features/account/RemovePasskeyScreen';
