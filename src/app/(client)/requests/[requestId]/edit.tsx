export { EditRequestScreen as default } from '@/features/newRequest/EditRequestScreen';
