export { CalendarScreen as default } from '@/features/appointments/CalendarScreen';
