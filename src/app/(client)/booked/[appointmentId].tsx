export { BookedScreen as default } from '@/features/bookings/BookedScreen';
