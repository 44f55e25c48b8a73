export { OverviewScreen as default } from '@/features/desk/OverviewScreen';
