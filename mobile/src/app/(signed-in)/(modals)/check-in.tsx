export { CheckInFormScreen as default } from '@/features/check-ins/CheckInFormScreen';
