import { NewAppointmentScreen } from '@/features/appointments/AppointmentForm';

export default NewAppointmentScreen;
