export { ProfileScreen as default } from '@/features/profileEditor/ProfileScreen';
