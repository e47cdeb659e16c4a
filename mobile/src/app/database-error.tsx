export { DatabaseErrorScreen as default } from '@/features/account/DatabaseErrorScreen';
