export { InjectionFormScreen as default } from '@/features/injections/InjectionFormScreen';
