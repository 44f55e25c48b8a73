export { NearbyRequestScreen as default } from '@/features/nearby/NearbyRequestScreen';
