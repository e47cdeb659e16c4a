export { EditWeightScreen as default } from '@/features/weight/WeightFormScreens';
