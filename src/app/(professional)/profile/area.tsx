export { AreaScreen as default } from '@/features/profileEditor/AreaScreen';
