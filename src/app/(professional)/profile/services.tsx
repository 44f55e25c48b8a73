export { ServicesScreen as default } from '@/features/profileEditor/ServicesScreen';
