export { NewWeightScreen as default } from '@/features/weight/WeightFormScreens';
