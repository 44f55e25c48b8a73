export { MyOffersScreen as default } from '@/features/offers/MyOffersScreen';
