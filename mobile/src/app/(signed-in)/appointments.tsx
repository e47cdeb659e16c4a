import { AppointmentsScreen } from '@/features/appointments/AppointmentsScreen';

export default AppointmentsScreen;
