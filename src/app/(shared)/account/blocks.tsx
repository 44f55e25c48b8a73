export { BlocksScreen as default } from '@/features/settings/BlocksScreen';
