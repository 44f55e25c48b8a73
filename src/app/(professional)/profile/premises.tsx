export { PremisesScreen as default } from '@/features/profileEditor/PremisesScreen';
