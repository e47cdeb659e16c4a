export { SignOutScreen as default } from '@/features/account/SignOutScreen';
