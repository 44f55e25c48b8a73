export { WorkingHoursScreen as default } from '@/features/schedule/WorkingHoursScreen';
