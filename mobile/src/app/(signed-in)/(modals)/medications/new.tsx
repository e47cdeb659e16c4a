export { NewMedicationScreen as default } from '@/features/medications/MedicationFormScreens';
