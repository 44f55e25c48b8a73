export { NewRequestScreen as default } from '@/features/newRequest/NewRequestScreen';
