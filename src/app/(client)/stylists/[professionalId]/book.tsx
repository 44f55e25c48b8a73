export { DirectRequestScreen as default } from '@/features/newRequest/DirectRequestScreen';
