export { CompareScreen as default } from '@/features/bookings/CompareScreen';
