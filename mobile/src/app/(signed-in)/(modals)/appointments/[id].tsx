import { EditAppointmentScreen } from '@/features/appointments/AppointmentForm';

export default EditAppointmentScreen;
