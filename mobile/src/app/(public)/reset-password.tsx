export { PasswordResetScreen as default } from '@/features/account/PasswordResetScreen';
