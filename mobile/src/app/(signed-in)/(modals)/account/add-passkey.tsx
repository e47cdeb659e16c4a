export { AddPasskeyScreen as default } from '@/features/account/AddPasskeyScreen';
