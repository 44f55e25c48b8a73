export { AboutScreen as default } from '@/features/profileEditor/AboutScreen';
