export { BusyPeriodScreen as default } from '@/features/schedule/BusyPeriodScreen';
