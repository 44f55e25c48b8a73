export { StylistsScreen as default } from '@/features/favourites/StylistsScreen';
